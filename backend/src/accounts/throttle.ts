import ipaddr from 'ipaddr.js';

import { TooManyAttempts } from '../refusal';
import { countAttempt, refundAttempt } from '../store/attempts';
import type { Database } from '../store/schema';
import { digest } from './secrets';

const WINDOW_MS = 15 * 60_000;
const FAILURES_PER_PERSON = 10;
const FAILURES_PER_ACCOUNT = 100;
const DEFAULT_ATTEMPTS_PER_ADDRESS = 200;

/** One IPv6 subscriber holds a whole /64, so that counts as one address. */
function networkOf(address: string): string {
  if (!ipaddr.isValid(address)) return address;
  const parsed = ipaddr.process(address);
  return parsed instanceof ipaddr.IPv6 ? parsed.parts.slice(0, 4).join(':') : parsed.toString();
}

/** Rate limits. They are counted in the database, so every instance shares them and a restart keeps them. */
export class Throttle {
  constructor(
    private readonly db: Database,
    private readonly perAddress = DEFAULT_ATTEMPTS_PER_ADDRESS,
  ) {}

  async signUp(address: string): Promise<void> {
    await this.spend(['sign-up', networkOf(address)], this.perAddress);
  }

  /**
   * Runs a check of a password or a code. Only failures use up the allowance, and the narrowest limit comes
   * first, so that someone who is shut out stops drawing on what the rest of the office shares.
   */
  async guess<T>(
    secret: 'password' | 'code',
    email: string,
    address: string,
    check: () => Promise<T>,
  ): Promise<T> {
    const network = networkOf(address);
    const spent = [
      await this.spend([secret, 'person', email, network], FAILURES_PER_PERSON),
      await this.spend([secret, 'address', network], this.perAddress),
      await this.spend([secret, 'account', email], FAILURES_PER_ACCOUNT),
    ];
    const result = await check();
    for (const key of spent) await refundAttempt(this.db, key);
    return result;
  }

  private async spend(counter: string[], limit: number): Promise<string> {
    const { key, count, expiresAt } = await countAttempt(this.db, digest(counter.join(' ')), WINDOW_MS);
    if (count > limit) throw new TooManyAttempts(Math.ceil((expiresAt - Date.now()) / 1000));
    return key;
  }
}
