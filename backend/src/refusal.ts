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

export class TooManyAttempts extends Refusal {
  constructor(readonly retryAfterSeconds: number) {
    super(429, `Too many attempts. Try again in ${Math.ceil(retryAfterSeconds / 60)} min.`);
  }
}
