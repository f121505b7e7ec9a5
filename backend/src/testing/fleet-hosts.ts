import { MemoryRemote, type FleetRemote } from '@truckload/core/sync';
import { afterEach, vi } from 'vitest';

import { ENGINES, type Engine } from './databases';
import { serverForSuite } from './test-server';

export const FLEET_HOSTS = ['the stand-in', ...ENGINES] as const;

export interface HostedCompany {
  id: string;
  /** A new session. Once it is revoked, its calls throw an error whose status is 401. */
  signIn(): Promise<{ remote: FleetRemote; revoke(): Promise<void> }>;
}

async function companyInMemory(): Promise<HostedCompany> {
  const id = 'company';
  const fleet = new MemoryRemote(id, () => Date.now());
  return {
    id,
    async signIn() {
      let revoked = false;
      const refuse = (): Promise<never> =>
        Promise.reject(Object.assign(new Error('Signed out'), { status: 401 }));
      return {
        remote: {
          pull: (since, device) => (revoked ? refuse() : fleet.pull(since, device)),
          push: (ops) => (revoked ? refuse() : fleet.push(ops)),
        },
        revoke: async () => void (revoked = true),
      };
    },
  };
}

/** Makes new companies on the stand-in or a real server, for the enclosing `describe`. */
export function hostForSuite(host: 'the stand-in' | Engine): () => Promise<HostedCompany> {
  if (host === 'the stand-in') {
    afterEach(() => void vi.useRealTimers());
    return companyInMemory;
  }
  const server = serverForSuite(host);
  return async () => {
    const { session, email } = await server.guest.signUp();
    return {
      id: session.company.id,
      async signIn() {
        const remote = await server.guest.logIn(email);
        return { remote, revoke: () => remote.ok('POST', '/auth/logout') };
      },
    };
  };
}
