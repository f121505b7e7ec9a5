import { idText } from '@truckload/core/model';
import { pullReplySchema, pushReplySchema, pushRequestSchema, timeSchema } from '@truckload/core/sync';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';

import { writeAs } from '../accounts/caller';
import { pullFleet, pushOps } from '../store/fleet';
import type { Routes } from './context';

const MAX_PUSH_BYTES = 2 * 1024 * 1024;

export const fleetRoutes: Routes = async (api, { db }) => {
  api.get(
    '/fleet',
    {
      schema: {
        summary: 'The rows changed after a stamp, deleted ones too',
        querystring: z.object({
          since: timeSchema.optional().describe('From the last pull. Without it, every row.'),
          device: idText
            .optional()
            .describe("The ops' `device`, to learn which of them were replaced unseen."),
        }),
        response: { 200: pullReplySchema },
      },
    },
    async ({ query: { since, device }, caller }, reply) =>
      (reply as FastifyReply)
        .type('application/json')
        .send(await pullFleet(db, caller.company.id, since ? Date.parse(since) : null, device)),
  );

  api.post(
    '/sync',
    {
      bodyLimit: MAX_PUSH_BYTES,
      schema: {
        summary: 'Apply fleet edits in order, and answer each',
        description:
          'An op is {id, entity: "equipment" or "barge", op: "upsert" or "delete", payload, createdAt}. ' +
          'Its payload is the whole row, as GET /fleet returns it. With `changed`, a list of fields, it sets no others.',
        body: pushRequestSchema,
        response: { 200: pushReplySchema },
      },
    },
    async ({ body, caller }) => ({
      results: await writeAs(db, caller, (tx) => pushOps(tx, caller.company.id, body)),
    }),
  );
};
