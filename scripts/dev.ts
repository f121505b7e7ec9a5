import { join } from 'node:path';

import { settingsFromEnv, startServer } from '@truckload/backend';

import { runExpo } from './support/expo';
import { ROOT } from './support/paths';
import { runScript } from './support/run-script';
import { startNode } from './support/start-node';

const HOST = '127.0.0.1';

/** The watcher outlives a server that can't start, so a trial run reports a taken port or a bad setting. */
async function tryApi(): Promise<URL> {
  const api = await startServer({ ...settingsFromEnv(process.env), host: HOST });
  await api.close();
  return new URL(api.url);
}

runScript(async () => {
  const { origin, port } = await tryApi();
  const api = startNode(
    [require.resolve('tsx/cli'), 'watch', '--clear-screen=false', join(ROOT, 'backend/src/main.ts')],
    {
      env: { ...process.env, HOST, PORT: port },
      stdio: ['ignore', 'inherit', 'inherit'],
    },
  );
  try {
    await runExpo(['start', '--localhost', ...process.argv.slice(2)], {
      EXPO_PUBLIC_API_URL: origin,
      EXPO_OFFLINE: '1',
      // Otherwise Expo announces itself to the local network, and downloads the phones' debugger.
      EXPO_UNSTABLE_HEADLESS: '1',
    });
  } finally {
    api.kill();
  }
});
