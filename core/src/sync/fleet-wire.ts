import { z } from 'zod';

import { bargeSchema, equipmentSchema, idText } from '../model';

export const MAX_OPS_PER_PUSH = 1000;

export const timeSchema = z.iso.datetime({ offset: true, error: 'must be an ISO 8601 time' });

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

const opFields = {
  id: idText,
  op: z.enum(['upsert', 'delete'], 'must be upsert or delete'),
  createdAt: timeSchema,
};

/** One edit. Its payload is the whole row. */
export const syncOpSchema = z.discriminatedUnion(
  'entity',
  [
    z.object({ ...opFields, entity: z.literal('equipment'), payload: fleetEquipmentSchema }),
    z.object({ ...opFields, entity: z.literal('barge'), payload: fleetBargeSchema }),
  ],
  'must be equipment or barge',
);
export type SyncOp = z.infer<typeof syncOpSchema>;

/** An op as it arrives. Only its id is required here, so that a bad op is answered and the rest go on. */
const sentOpSchema = z.looseObject({ id: idText });
export type SentOp = z.infer<typeof sentOpSchema>;

export const pushRequestSchema = z
  .array(sentOpSchema, 'Send a list of ops.')
  .max(MAX_OPS_PER_PUSH, `Send at most ${MAX_OPS_PER_PUSH} ops at a time.`);

const opResultSchema = z.object({
  id: z.string(),
  /** Superseded: the row already had a later edit. Rejected: the op is not valid. */
  status: z.enum(['applied', 'superseded', 'rejected']),
  message: z.string().optional(),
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
});
export type PullReply = z.infer<typeof pullReplySchema>;
export type FleetRows = Pick<PullReply, 'equipment' | 'barges'>;

/** The shared fleet, as one company's device reaches it. Either call throws when it gets no valid reply. */
export interface FleetRemote {
  /** The rows changed after `since`, deleted ones too; with null, all rows. */
  pull(since: string | null): Promise<PullReply>;
  push(ops: readonly SyncOp[]): Promise<PushReply>;
}
