import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { lock } from 'proper-lockfile';

import { runExpo } from './expo';

const BUILD_SLOTS = [1, 2].map((slot) => join(tmpdir(), `truckload-web-build-${slot}`));

/** A build takes every core, so test runs that start together take turns. */
async function takeBuildSlot(): Promise<() => Promise<void>> {
  for (;;) {
    for (const slot of BUILD_SLOTS) {
      try {
        return await lock(slot, { realpath: false, stale: 60_000 });
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code !== 'ELOCKED') throw error;
      }
    }
    await sleep(500);
  }
}

/** Replaces `folder` with the web app. */
export async function buildWeb(folder: string): Promise<void> {
  const release = await takeBuildSlot();
  try {
    await runExpo(['export', '--platform', 'web', '--output-dir', folder]);
  } finally {
    await release();
  }
}
