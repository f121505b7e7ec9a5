import { once } from 'node:events';

import { FRONTEND } from './paths';
import { startNode } from './start-node';

/** Runs the Expo command line in the app's folder. */
export async function runExpo(args: string[], env: Record<string, string>): Promise<void> {
  const expo = startNode([require.resolve('expo/bin/cli'), ...args], {
    cwd: FRONTEND,
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', ...env },
    // Standard output is left to the caller: `npm pack` prints the tarball's name there.
    stdio: ['inherit', process.stderr, 'inherit'],
  });
  const [code] = await once(expo, 'exit');
  if (code !== 0) throw new Error(`expo ${args[0]} failed. Its own messages are above.`);
}

/** Replaces `folder` with the app's bundle and assets for one platform. */
export function exportApp(platform: 'web' | 'ios' | 'android', folder: string): Promise<void> {
  // On Linux, Hermes ships its compiler for x64 only.
  const noCompiler = process.platform === 'linux' && process.arch !== 'x64';
  const args = ['--platform', platform, '--output-dir', folder, ...(noCompiler ? ['--no-bytecode'] : [])];
  // An .env file holds the phones' live server, which neither `npm start` nor the browser tests should call.
  const EXPO_NO_DOTENV = platform === 'web' ? '1' : '0';
  return runExpo(['export', ...args], { EXPO_OFFLINE: '1', EXPO_NO_DOTENV });
}
