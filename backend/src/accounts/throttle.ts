import pLimit from 'p-limit';

import { networkOf } from '../http/addresses';
import { TooManyAttempts } from '../refusal';
import { countAttempt, findAttempts } from '../store/attempts';
import type { Database, Tables } from '../store/schema';
import { digest } from './secrets';

const WINDOW_MS = 15 * 60_000;
const FAILURES_PER_PERSON = 10;
const FAILURES_PER_ACCOUNT = 100;
const DEFAULT_ATTEMPTS_PER_ADDRESS = 200;
/** As many as Node has threads to hash with. The rest wait, so a burst of guesses meets its own count. */
const CHECKS_AT_ONCE = 4;

export interface Guess {
  secret: 'password' | 'former password' | 'code';
  email: string;
  /** The hash that is guessed at. Failures are counted against it, so a new password starts afresh. */
  passwordHash?: string;
  address: string;
}

function refusalUntil({ expiresAt }: Tables['attempts']): TooManyAttempts {
  return new TooManyAttempts(Math.ceil((expiresAt - Date.now()) / 1000));
}

/** Rate limits. They are counted in the database, so every instance shares them and a restart keeps them. */
export class Throttle {
  private readonly inTurn = pLimit(CHECKS_AT_ONCE);

  constructor(
    private readonly db: Database,
    private readonly perAddress = DEFAULT_ATTEMPTS_PER_ADDRESS,
  ) {}

  async signUp(address: string): Promise<void> {
    await this.spend(digest(`sign-up ${networkOf(address)}`), this.perAddress);
  }

  /**
   * Runs a check of a password or a code, which gives undefined where it is wrong. Only that is counted, and the
   * narrowest limit comes first, so that someone who is shut out stops drawing on what the office shares.
   */
  guess<T>(guess: Guess, check: () => Promise<T | undefined>): Promise<T | undefined> {
    const { secret, email, passwordHash, address } = guess;
    const network = networkOf(address);
    const limits = new Map([
      [digest(`${secret} person ${email} ${passwordHash} ${network}`), FAILURES_PER_PERSON],
      [digest(`${secret} address ${network}`), this.perAddress],
      [digest(`${secret} account ${email} ${passwordHash}`), FAILURES_PER_ACCOUNT],
    ]);
    return this.inTurn(async () => {
      const counts = await findAttempts(this.db, [...limits.keys()]);
      const spent = counts.find(({ key, count }) => count >= (limits.get(key) ?? Infinity));
      if (spent) throw refusalUntil(spent);
      const found = await check();
      if (found === undefined) for (const [key, limit] of limits) await this.spend(key, limit);
      return found;
    });
  }

  private async spend(key: string, limit: number): Promise<void> {
    const attempts = await countAttempt(this.db, key, WINDOW_MS);
    if (attempts.count > limit) throw refusalUntil(attempts);
  }
}

/** What a call that checks a password or a code works with. */
export interface Attempt {
  db: Database;
  throttle: Throttle;
  address: string;
}
