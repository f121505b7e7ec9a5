import { DISK_FULL_STATUS } from '@truckload/core/sync';
import type { FastifyBaseLogger, FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { Refusal, RemovedMember, TooManyAttempts } from '../refusal';
import { isDiskFull } from '../store/database';

const DISK_FULL = "The server's disk is full, so it can't save anything. Tell whoever runs it.";

function toRefusal(error: FastifyError): Refusal | undefined {
  if (error instanceof Refusal) return error;
  const [issue] = error.validation ?? [];
  if (issue) {
    const field = issue.instancePath.slice(1).replaceAll('/', '.') || undefined;
    const { message = 'is not valid' } = issue;
    // The model's messages follow the name of their field; the account forms' are whole sentences.
    const isSentence = /^[A-Z]/.test(message);
    return new Refusal(400, isSentence ? message : `${field} ${message}.`, field);
  }
  return error.statusCode && error.statusCode < 500
    ? new Refusal(error.statusCode, error.message)
    : undefined;
}

export function logFailure(log: FastifyBaseLogger, error: Error & { code?: string }): void {
  // The stack and the code alone: a driver's error carries the row that it failed on.
  const { stack, code } = error;
  log.error({ stack, code }, isDiskFull(error) ? "the database's disk is full, or refuses writes" : 'failed');
}

export function replyWithError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = toRefusal(error);
  if (!refusal) {
    logFailure(request.log, error);
    if (isDiskFull(error)) reply.code(DISK_FULL_STATUS).send({ message: DISK_FULL });
    else reply.code(500).send({ message: 'The server had a problem. Try again in a moment.' });
    return;
  }
  if (refusal instanceof TooManyAttempts) reply.header('retry-after', refusal.retryAfterSeconds);
  if (refusal.status === 401) reply.header('www-authenticate', 'Bearer');
  const removedFrom = refusal instanceof RemovedMember ? refusal.removedFrom : undefined;
  reply.code(refusal.status).send({ message: refusal.message, field: refusal.field, removedFrom });
}
