import { z } from 'zod';

import { id } from './fields';
import { barge1Schema, equipment1Schema } from './fleet';

const time = z.iso.datetime({ offset: true });
const bookkeeping = { companyId: z.string(), updatedAt: time, deleted: z.boolean() };
const equipment = equipment1Schema.extend({ ...bookkeeping, typical: z.boolean().default(false) });
const barge = barge1Schema.extend(bookkeeping);

/** What a release 1 phone accepts from a pull, and keeps. */
export const pulledRows1Schema = z.object({
  equipment: z.array(equipment),
  barges: z.array(barge),
  since: time,
});

export const fleetRowsRecord1Schema = z.object({ rows: pulledRows1Schema });

const opFields = { id, op: z.enum(['upsert', 'delete']), createdAt: time };

export const fleetEditRecord1Schema = z.object({
  position: z.number(),
  op: z.discriminatedUnion('entity', [
    z.object({ ...opFields, entity: z.literal('equipment'), payload: equipment }),
    z.object({ ...opFields, entity: z.literal('barge'), payload: barge }),
  ]),
  outcome: z.object({ status: z.enum(['superseded', 'rejected']), message: z.string() }).nullable(),
});

export const sessionRecord1Schema = z.object({
  session: z
    .object({
      token: z.string(),
      company: z.object({
        id: z.string(),
        name: z.string(),
        logoUrl: z.string().nullable(),
        createdAt: time,
      }),
      member: z.object({ id: z.string(), companyId: z.string(), email: z.string(), isAdmin: z.boolean() }),
    })
    .nullable(),
  ended: z.object({ companyId: z.string(), companyName: z.string(), email: z.string() }).nullable(),
  tokensToRevoke: z.array(z.string()),
});
