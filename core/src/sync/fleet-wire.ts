import { z } from 'zod';

import { bargeSchema, equipmentSchema, idText } from '../model';

export const MAX_OPS_PER_PUSH = 1000;
const MAX_CHANGED_FIELDS = 100;

export const timeSchema = z.iso.datetime({ offset: true, error: 'must be an ISO 8601 time' });

/** The date of a starter entry, so that every edit beats it. As a stamp, it asks for every row. */
export const BEFORE_ANY_EDIT = '1970-01-01T00:00:00.000Z';

const bookkeeping = { companyId: z.string(), updatedAt: timeSchema, deleted: z.boolean() };

const fleetEquipmentSchema = equipmentSchema.safeExtend({
  ...bookkeeping,
  /** The figures are a starter entry's, not a scale's. */
  typical: z.boolean('must be true or false').default(false),
});
export type FleetEquipment = z.infer<typeof fleetEquipmentSchema>;

export function isHttpsLink(text: string): boolean {
  return /^https:\/\/[^\s/]\S*$/i.test(text);
}

const fleetBargeSchema = bargeSchema
  .safeExtend(bookkeeping)
  .refine((barge) => barge.source === 'company', { path: ['source'], message: 'must be company' })
  .refine((barge) => barge.specSheetUrl === null || isHttpsLink(barge.specSheetUrl), {
    path: ['specSheetUrl'],
    message: 'must be a link that starts with https://',
  });
export type FleetBarge = z.infer<typeof fleetBargeSchema>;

const equipmentEntry = z.object({ entity: z.literal('equipment'), payload: fleetEquipmentSchema });
const bargeEntry = z.object({ entity: z.literal('barge'), payload: fleetBargeSchema });
const UNKNOWN_ENTITY = 'must be equipment or barge';

/** A row, with the name of its table. */
export const fleetEntrySchema = z.discriminatedUnion('entity', [equipmentEntry, bargeEntry], UNKNOWN_ENTITY);
export type FleetEntry = z.infer<typeof fleetEntrySchema>;
export type FleetRow = FleetEntry['payload'];
export type Entity = FleetEntry['entity'];

const opFields = {
  id: idText,
  op: z.enum(['upsert', 'delete'], 'must be upsert or delete'),
  createdAt: timeSchema,
  /** The fields that were edited. Without it, the op sets every field that it carries. */
  changed: z.array(idText, 'must be a list of field names').max(MAX_CHANGED_FIELDS, 'is too long').nullish(),
  /** What the editor saw in those fields. Whoever wrote anything else there is told that it was replaced. */
  was: z.record(z.string(), z.unknown(), 'must be an object of fields').nullish(),
  /** Whom to tell if this edit is replaced by one that was not made in sight of it. */
  device: idText.nullish(),
};

/** One edit. Its payload is the whole row. */
export const syncOpSchema = z.discriminatedUnion(
  'entity',
  [equipmentEntry.extend(opFields), bargeEntry.extend(opFields)],
  UNKNOWN_ENTITY,
);
export type SyncOp = z.infer<typeof syncOpSchema>;

/** An op whose payload has yet to be merged: only the row that results need be valid. */
export const unmergedOpSchema = z.object({
  ...opFields,
  entity: z.enum(['equipment', 'barge'], UNKNOWN_ENTITY),
  payload: z.looseObject({ id: idText, updatedAt: timeSchema }),
});
export type UnmergedOp = z.infer<typeof unmergedOpSchema>;

/** An op as it arrives. Only its id is required here, so that a bad op is answered and the rest go on. */
const sentOpSchema = z.looseObject({ id: idText });
export type SentOp = z.infer<typeof sentOpSchema>;

export const pushRequestSchema = z
  .array(sentOpSchema, 'Send a list of ops.')
  .max(MAX_OPS_PER_PUSH, `Send at most ${MAX_OPS_PER_PUSH} ops at a time.`);

const opResultSchema = z.object({
  id: z.string(),
  /** Superseded: some or all of it lost to a later edit, or to a deletion. Rejected: it is not valid. */
  status: z.enum(['applied', 'superseded', 'rejected']),
  message: z.string().optional(),
  /** Both figures of each field that was lost. */
  conflicts: z.array(z.object({ field: z.string(), yours: z.unknown(), kept: z.unknown() })).optional(),
});
export type OpResult = z.infer<typeof opResultSchema>;

export const pushReplySchema = z.object({ results: z.array(opResultSchema) });
export type PushReply = z.infer<typeof pushReplySchema>;

export const pullReplySchema = z.object({
  equipment: z.array(fleetEquipmentSchema),
  barges: z.array(fleetBargeSchema),
  /** The server's stamp, to send with the next pull. */
  since: timeSchema,
  /** The server never gave out the stamp that was sent, so it has been restored from an earlier backup. */
  restored: z.literal(true).optional(),
  /** The asking device's edits that were applied and then replaced unseen. `changed` names what each lost. */
  lost: z.array(z.object({ opId: z.string(), op: syncOpSchema })).optional(),
});
export type PullReply = z.infer<typeof pullReplySchema>;
export type LostEdit = NonNullable<PullReply['lost']>[number];
export type FleetRows = Pick<PullReply, 'equipment' | 'barges'>;

/** The shared fleet, as one company's device reaches it. Either call throws when it gets no valid reply. */
export interface FleetRemote {
  /** The rows changed after `since`, deleted ones too; with null, all rows. */
  pull(since: string | null, device?: string): Promise<PullReply>;
  push(ops: readonly SyncOp[]): Promise<PushReply>;
}
