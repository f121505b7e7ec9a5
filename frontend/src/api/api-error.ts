import { errorReplySchema } from '@truckload/core/sync';
import { isAxiosError } from 'axios';

/** `unauthorized` and `refused` are the backend's own answers. The rest mean that it gave none. */
type ApiFailure = 'unauthorized' | 'refused' | NoAnswer;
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
  if (status >= 500) return noAnswer('server');
  // A captive portal may answer 401 too, and that must not end the session.
  const refusal = errorReplySchema.safeParse(data);
  if (!refusal.success) return noAnswer('foreign-reply');
  return new ApiError(status === 401 ? 'unauthorized' : 'refused', refusal.data.message, refusal.data.field);
}

export function isUnauthorized(error: unknown): boolean {
  return error instanceof ApiError && error.kind === 'unauthorized';
}
