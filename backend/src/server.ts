import type { AddressInfo } from 'node:net';

import { buildApp, type AppOptions } from './app';
import { logFailure } from './http/errors';
import { deleteExpired, openDatabase, type DatabaseLocation } from './store/database';

const SWEEP_EVERY_MS = 3_600_000;
const CLOSE_GRACE_MS = 2_000;

export interface ServerOptions extends AppOptions, DatabaseLocation {
  /** 0 takes any free port. */
  port: number;
  host: string;
}

export interface RunningServer {
  url: string;
  close(): Promise<void>;
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { port, host } = options;
  const db = await openDatabase(options);
  try {
    const app = await buildApp(db, options);
    await app.listen({ port, host });
    const sweep = setInterval(
      () => deleteExpired(db).catch((error: Error) => logFailure(app.log, error)),
      SWEEP_EVERY_MS,
    );
    const address = app.server.address() as AddressInfo;
    return {
      url: `http://${host.includes(':') ? `[${host}]` : host}:${address.port}`,
      async close(): Promise<void> {
        clearInterval(sweep);
        // Browsers hold connections open that they never use, and closing would wait for them.
        const grace = setTimeout(() => app.server.closeAllConnections(), CLOSE_GRACE_MS);
        await app.close();
        clearTimeout(grace);
        await db.destroy();
      },
    };
  } catch (error) {
    await db.destroy();
    const isPortTaken = (error as NodeJS.ErrnoException).code === 'EADDRINUSE';
    throw isPortTaken
      ? new Error(`Port ${port} is in use. Stop what uses it, or set PORT to another.`)
      : error;
  }
}

/** Serves until SIGINT or SIGTERM, logging to standard output. */
export async function runServer(options: ServerOptions): Promise<void> {
  // A log on a full disk loses its lines. Unheard, that error would end the process.
  process.stdout.on('error', () => {});
  const server = await startServer({ logTo: process.stdout, ...options });
  console.log(`Truckload Load Planning${options.webDir ? '' : ' API'} is running at ${server.url}`);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
}
