import multipart from '@fastify/multipart';
import { logoReplySchema, MAX_LOGO_BYTES, MAX_LOGO_MB } from '@truckload/core/sync';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import { writeAs } from '../accounts/caller';
import { Refusal } from '../refusal';
import { scaleLogo } from '../scale-logo';
import { findLogo, saveLogo } from '../store/logos';
import { ADMIN_ONLY, type Routes } from './context';

async function readUpload(request: FastifyRequest): Promise<Buffer> {
  const unreadable = new Refusal(400, 'Send the logo as one file in a multipart form.');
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
      const logo = await scaleLogo(await readUpload(request));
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
