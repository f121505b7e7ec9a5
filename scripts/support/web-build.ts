import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { lock } from 'proper-lockfile';
import { generateSW } from 'workbox-build';

import { exportApp } from './expo';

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

/** Lets the app open with no network after a first visit. It keeps the build's files, never an API reply. */
async function addServiceWorker(folder: string): Promise<void> {
  const { warnings } = await generateSW({
    swDest: join(folder, 'service-worker.js'),
    globDirectory: folder,
    globPatterns: ['**/*'],
    // The default leaves out the icon font, which Expo puts under a node_modules folder.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 20_000_000,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/openapi\.json/],
    inlineWorkboxRuntime: true,
    skipWaiting: true,
    sourcemap: false,
    mode: 'production',
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

/** Replaces `folder` with the web app. */
export async function buildWeb(folder: string): Promise<void> {
  const release = await takeBuildSlot();
  try {
    await exportApp('web', folder);
    await addServiceWorker(folder);
  } finally {
    await release();
  }
}
