import { z } from 'zod';

import { BEFORE_ANY_EDIT, pulledRowsSchema, queuedOpSchema, sessionSchema, syncNoticeSchema } from '../sync';
import { upgradeFrom, type Format } from './reader';
import { fleetEditRecord1Schema, fleetRowsRecord1Schema, sessionRecord1Schema } from './release-1/sync';
import { withSpreadAxles } from './spread-axles';

const fleetRowsRecordSchema = z.object({ rows: pulledRowsSchema });
export type FleetRowsRecord = z.infer<typeof fleetRowsRecordSchema>;

/** The fleet as last pulled. */
export const FLEET_ROWS_FORMAT: Format<FleetRowsRecord> = {
  upgrades: [
    // Release 1 dropped the fields that it did not know from each pull, so every row is pulled again.
    upgradeFrom(fleetRowsRecord1Schema, ({ rows }) => ({
      rows: { ...rows, equipment: rows.equipment.map(withSpreadAxles), since: BEFORE_ANY_EDIT },
    })),
  ],
  schema: fleetRowsRecordSchema,
};

const fleetEditRecordSchema = z.object({
  /** Its place in the queue. A device's clock can go back, so a time would not do. */
  position: z.number(),
  op: queuedOpSchema,
  /** Null while the edit waits to be sent. */
  outcome: syncNoticeSchema.omit({ op: true }).nullable(),
});
export type FleetEditRecord = z.infer<typeof fleetEditRecordSchema>;

/** One edit, waiting or lost. Release 1's names no fields, and so sets those that it carries. */
export const FLEET_EDIT_FORMAT: Format<FleetEditRecord> = {
  upgrades: [upgradeFrom(fleetEditRecord1Schema, (edit) => edit)],
  schema: fleetEditRecordSchema,
};

const endedSessionSchema = z.object({ companyId: z.string(), companyName: z.string(), email: z.string() });
export type EndedSession = z.infer<typeof endedSessionSchema>;

const sessionRecordSchema = z.object({
  session: sessionSchema.nullable(),
  /** The session that a 401 ended, for as long as Sign in offers to export its jobs. */
  ended: endedSessionSchema.nullable(),
  /** Signed out here, but not yet at the backend. */
  tokensToRevoke: z.array(z.string()),
});
export type SessionRecord = z.infer<typeof sessionRecordSchema>;

export const SESSION_FORMAT: Format<SessionRecord> = {
  upgrades: [upgradeFrom(sessionRecord1Schema, (record) => record)],
  schema: sessionRecordSchema,
};

const logoRecordSchema = z.object({
  logoUrl: z.string(),
  dataUri: z.string().regex(/^data:image\/(png|jpeg);base64,[\w+/=]+$/),
});

export const LOGO_FORMAT: Format<z.infer<typeof logoRecordSchema>> = {
  upgrades: [],
  schema: logoRecordSchema,
};
