import type { FormerCompany } from '@truckload/core/sync';

/** A request that the server will not carry out. The message is fit to show to the user. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }
}

/** The e-mail and password were those of a member who has been removed. */
export class RemovedMember extends Refusal {
  constructor(readonly removedFrom: FormerCompany[]) {
    super(401, `You are no longer a member of ${removedFrom[0].companyName}.`);
  }
}

export class TooManyAttempts extends Refusal {
  constructor(
    readonly retryAfterSeconds: number,
    reason = 'Too many attempts.',
  ) {
    super(429, `${reason} Try again in ${Math.ceil(retryAfterSeconds / 60)} min.`);
  }
}
