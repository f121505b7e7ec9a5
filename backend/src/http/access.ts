import type { FastifyInstance } from 'fastify';

import { authorize, type Caller, type Role } from '../accounts/caller';
import { digest } from '../accounts/secrets';
import type { Database } from '../store/schema';
import { renewSession } from '../store/sessions';
import { logFailure } from './errors';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** A route that does not say is for members. */
    access?: Role | 'public';
  }
  interface FastifyRequest {
    /** Set on every route that is not public. */
    caller: Caller;
  }
}

/** Checks the bearer token before a body is read. The company comes from it and from nowhere else. */
export function guardRoutes(api: FastifyInstance, db: Database): void {
  api.decorateRequest('caller');
  api.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    const { access = 'member' } = request.routeOptions.config;
    if (access === 'public') return;
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
    request.caller = await authorize(db, digest(token), access);
    if (!request.caller.isRenewalDue) return;
    // The token is good for most of a year yet, so a database that can't be written to can still be read.
    await renewSession(db, request.caller.tokenHash).catch((error: Error) => logFailure(request.log, error));
  });
}
