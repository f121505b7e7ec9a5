import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';

import { resetPassword, runServer, settingsFromEnv } from '@truckload/backend';

// This file and the packaged command both lie two folders below the root.
const WEB_DIR = fileURLToPath(new URL('../../dist/web', import.meta.url));

const USAGE = `Usage: truckload serve [options]

Runs the backend and the web app.

  --port N                 PORT, 8080 by default; 0 takes any free port
  --host ADDRESS           HOST, 127.0.0.1 by default
  --data-dir FOLDER        DATA_DIR, ./data by default; unused when DATABASE_URL is set
  --reset-password EMAIL   print a code that resets this member's password, and exit`;

export async function serve(args: string[]): Promise<void> {
  const { values } = parseArgs({
    args,
    options: {
      port: { type: 'string', default: process.env.PORT },
      host: { type: 'string', default: process.env.HOST },
      'data-dir': { type: 'string', default: process.env.DATA_DIR },
      'reset-password': { type: 'string' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (values.help) return console.log(USAGE);

  const { port: PORT, host: HOST, 'data-dir': DATA_DIR, 'reset-password': email } = values;
  const settings = settingsFromEnv({ ...process.env, PORT, HOST, DATA_DIR });
  if (email !== undefined) return console.log(await resetPassword(email, settings));
  await runServer({ ...settings, webDir: WEB_DIR });
}
