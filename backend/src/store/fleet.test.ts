import { describe, expect, test } from 'vitest';

import { MemberClient } from '../testing/client';
import { ENGINES } from '../testing/databases';
import { newTrailerOps } from '../testing/ops';
import { serverForSuite, serverForTest } from '../testing/test-server';

describe.each(ENGINES)('pushes at the same moment on %s', (engine) => {
  const server = serverForSuite(engine);

  test('never make a pull skip a row', async () => {
    const admin = await server.guest.signUp();
    // Only PostgreSQL is shared between instances.
    const { url } = engine === 'PostgreSQL' ? await serverForTest(server.location) : admin;
    const clients = [admin, new MemberClient(url, admin.session)];
    const start = (await admin.pull(null)).since;
    const sent: string[] = [];
    let pushing = true;

    // Large and small pushes are mixed, so that one begun later tends to finish first.
    async function keepPushing(writer: number) {
      for (let round = 0; round < 15; round++) {
        const ops = newTrailerOps(writer % 3 ? 1 : 60);
        await clients[writer % 2].push(ops);
        sent.push(...ops.map(({ payload }) => payload.id));
      }
    }
    async function keepPulling(client: MemberClient) {
      const seen = new Set<string>();
      for (let since = start, isLast = false; !isLast;) {
        isLast = !pushing;
        const pulled = await client.pull(since);
        for (const { id } of pulled.equipment) seen.add(id);
        since = pulled.since;
      }
      return seen;
    }

    const pulls = Promise.all(clients.map(keepPulling));
    await Promise.all([0, 1, 2, 3, 4, 5].map(keepPushing)).finally(() => (pushing = false));
    expect(sent).toHaveLength(1860);
    for (const seen of await pulls) expect(sent.filter((id) => !seen.has(id))).toEqual([]);
  });
});
