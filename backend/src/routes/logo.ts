import multipart from '@fastify/multipart';
import { logoReplySchema, MAX_LOGO_BYTES, MAX_LOGO_MB } from '@truckload/core/sync';
import type { FastifyRequest } from 'fastify';
import pLimit from 'p-limit';
import { z } from 'zod';

import { writeAs } from '../accounts/caller';
import { Refusal, TooManyAttempts } from '../refusal';
import { scaleLogo } from '../scale-logo';
import { findLogo, saveLogo } from '../store/logos';
import { ADMIN_ONLY, type Routes } from './context';

/** The others wait unread, in their senders' hands. More than one, so that a weak signal holds nobody up. */
const UPLOADS_IN_MEMORY = 4;
const MAX_UPLOADS_WAITING = 100;
const BUSY_RETRY_SECONDS = 60;

async function readUpload(request: FastifyRequest): Promise<Buffer> {
  const unreadable = new Refusal(400, 'Send the logo as one file in a multipart form.');
  // The sender may have given up while it waited, and then no part would ever come.
  if (request.raw.destroyed) throw unreadable;
  const upload = await request
    .file()
    .then((part) => part?.toBuffer())
    .catch((error: unknown) => {
      const isTooLarge = error instanceof request.server.multipartErrors.RequestFileTooLargeError;
      throw isTooLarge ? new Refusal(413, `The logo must be at most ${MAX_LOGO_MB} MB.`) : unreadable;
    });
  if (!upload) throw unreadable;
  return upload;
}

export const logoRoutes: Routes = async (api, { db }) => {
  await api.register(multipart, {
    limits: { fileSize: MAX_LOGO_BYTES, files: 1, parts: 10, fieldSize: 1024 },
  });

  const inTurn = pLimit(UPLOADS_IN_MEMORY);

  api.post(
    '/company/logo',
    {
      config: ADMIN_ONLY,
      schema: {
        summary: 'Replace the logo',
        description: `A multipart form with one PNG or JPEG file, of at most ${MAX_LOGO_MB} MB.`,
        response: { 200: logoReplySchema },
      },
    },
    async (request) => {
      if (inTurn.pendingCount >= MAX_UPLOADS_WAITING) {
        throw new TooManyAttempts(BUSY_RETRY_SECONDS, 'The server is busy with other logos.');
      }
      const logo = await inTurn(async () => scaleLogo(await readUpload(request)));
      return {
        logoUrl: await writeAs(db, request.caller, (tx, { company }) => saveLogo(tx, company.id, logo)),
      };
    },
  );

  api.get(
    '/company/logo',
    { schema: { summary: 'The logo', response: { 200: z.unknown().describe('A PNG or JPEG picture') } } },
    async ({ caller }, reply) => {
      const logo = await findLogo(db, caller.company.id);
      if (!logo) throw new Refusal(404, 'Your company has no logo.');
      return reply.type(logo.mimeType).send(logo.image);
    },
  );
};
