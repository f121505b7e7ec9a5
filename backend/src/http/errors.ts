import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { Refusal, TooManyAttempts } from '../refusal';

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

export function replyWithError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = toRefusal(error);
  if (!refusal) {
    // The stack alone: a driver's error carries the row that it failed on.
    request.log.error({ stack: error.stack }, 'request failed');
    reply.code(500).send({ message: 'The server had a problem. Try again in a moment.' });
    return;
  }
  if (refusal instanceof TooManyAttempts) reply.header('retry-after', refusal.retryAfterSeconds);
  if (refusal.status === 401) reply.header('www-authenticate', 'Bearer');
  reply.code(refusal.status).send({ message: refusal.message, field: refusal.field });
}
