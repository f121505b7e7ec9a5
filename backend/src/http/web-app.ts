import { existsSync } from 'node:fs';
import { join, relative, resolve } from 'node:path';

import serveStatic from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';

/** Expo puts a hash of the content in the name of every file under these folders. */
const HASHED_FILES = /^(_expo|assets)[\\/]/;

/** A browser that opens a page asks for HTML and sends no token. */
export function wantsPage({ method, headers }: FastifyRequest): boolean {
  const isRead = method === 'GET' || method === 'HEAD';
  return isRead && !headers.authorization && (headers.accept ?? '').includes('text/html');
}

export async function serveWebApp(app: FastifyInstance, webDir: string): Promise<void> {
  const root = resolve(webDir);
  if (!existsSync(join(root, 'index.html'))) throw new Error(`There is no web build in ${root}.`);
  await app.register(serveStatic, {
    root,
    cacheControl: false,
    // Both are made from a file's date, which npm sets to one fixed day in every release.
    etag: false,
    lastModified: false,
    setHeaders(reply, path) {
      const isHashed = HASHED_FILES.test(relative(root, path));
      reply.header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
  // /fleet is both a screen and a call.
  app.addHook('onRequest', async (request, reply) => {
    if (request.routeOptions.url !== '/fleet') return;
    reply.header('vary', 'accept');
    if (wantsPage(request)) return reply.sendFile('index.html');
  });
}
