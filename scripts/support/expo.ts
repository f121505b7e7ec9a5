import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { FRONTEND } from './paths';

/** Runs the Expo command line in the app's folder, without its account and telemetry calls. */
export async function runExpo(args: string[], env: NodeJS.ProcessEnv = {}): Promise<void> {
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: FRONTEND,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    stdio: 'inherit',
  });
  const [code] = await once(expo, 'exit');
  if (code !== 0) throw new Error(`expo ${args[0]} failed. Its own messages are above.`);
}
