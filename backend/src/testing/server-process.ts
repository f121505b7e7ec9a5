import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

import type { DatabaseLocation } from '../store/database';

export const MAIN_ARGS = ['--import', 'tsx', fileURLToPath(new URL('../main.ts', import.meta.url))];

export function environmentFor({ dataDir, databaseUrl }: DatabaseLocation): NodeJS.ProcessEnv {
  return {
    ...process.env,
    PORT: '0',
    HOST: '',
    DATA_DIR: dataDir,
    DATABASE_URL: databaseUrl,
    ATTEMPTS_PER_ADDRESS: '1000000',
  };
}

/** The backend in a process of its own, as `npm run backend` runs it. `kill` gives its exit code. */
export async function spawnServer(
  location: DatabaseLocation,
): Promise<{ url: string; kill(signal: NodeJS.Signals): Promise<number | null> }> {
  const child = spawn(process.execPath, MAIN_ARGS, {
    env: environmentFor(location),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const found = /is running at (\S+)/.exec(line);
      if (found) resolve(found[1]);
    });
    void exit.then(() => reject(new Error('The server did not start.')));
  });
  return {
    url,
    async kill(signal) {
      child.kill(signal);
      return (await exit)[0];
    },
  };
}
