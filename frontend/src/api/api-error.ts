import { DISK_FULL_STATUS, errorReplySchema, type FormerCompany } from '@truckload/core/sync';
import { isAxiosError } from 'axios';

/** The first three are the backend's own answers. The rest mean that it gave none. */
type ApiFailure = 'unauthorized' | 'refused' | 'server-full' | NoAnswer;
type NoAnswer = 'no-address' | 'unreachable' | 'timeout' | 'server' | 'foreign-reply';

const NO_ANSWER_MESSAGES: Record<NoAnswer, string> = {
  'no-address': 'This build of the app has no server address. Ask whoever gave it to you.',
  unreachable: "Can't reach the server. Check your connection and try again.",
  timeout: 'The server took too long to answer. Try again.',
  server: 'The server has a problem. Try again in a moment.',
  'foreign-reply': 'Something other than the server answered. This Wi-Fi may want you to log in first.',
};

/** Its message is fit to show. */
export class ApiError extends Error {
  constructor(
    readonly kind: ApiFailure,
    message: string,
    /** The part of the request at fault, where the backend names one. */
    readonly field?: string,
    /** The companies that the e-mail and password were once good for. */
    readonly removedFrom: FormerCompany[] = [],
  ) {
    super(message);
  }
}

export function noAnswer(kind: NoAnswer): ApiError {
  return new ApiError(kind, NO_ANSWER_MESSAGES[kind]);
}

/** The axios error is left behind, because it holds the token and the request's body. */
export function toApiError(error: unknown): ApiError {
  if (!isAxiosError(error)) return noAnswer('unreachable');
  if (!error.response) return noAnswer(error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable');
  const { status, data } = error.response;
  const refusal = errorReplySchema.safeParse(data).data;
  if (refusal && status === DISK_FULL_STATUS) return new ApiError('server-full', refusal.message);
  if (status >= 500) return noAnswer('server');
  // A captive portal may answer 401 too, and that must not end the session.
  if (!refusal) return noAnswer('foreign-reply');
  const { message, field, removedFrom } = refusal;
  return new ApiError(status === 401 ? 'unauthorized' : 'refused', message, field, removedFrom);
}

export function isUnauthorized(error: unknown): boolean {
  return error instanceof ApiError && error.kind === 'unauthorized';
}
