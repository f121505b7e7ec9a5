import compress from '@fastify/compress';
import cors from '@fastify/cors';
import fastify, { LogController, type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';

import { Throttle } from './accounts/throttle';
import { guardRoutes } from './http/access';
import { dropForwardedPorts } from './http/addresses';
import { replyWithError } from './http/errors';
import { describeApi } from './http/openapi';
import { serveWebApp, wantsPage } from './http/web-app';
import { Refusal } from './refusal';
import { authRoutes } from './routes/auth';
import { companyRoutes } from './routes/company';
import { fleetRoutes } from './routes/fleet';
import { logoRoutes } from './routes/logo';
import type { Database } from './store/schema';

const MAX_BODY_BYTES = 16 * 1024;
const REQUEST_TIMEOUT_MS = 120_000;

export interface AppOptions {
  /** A web build to serve beside the API. */
  webDir?: string;
  /** The proxies whose X-Forwarded-For is believed: addresses or ranges, with commas between. */
  trustProxy?: string;
  /** Sign-ups, and failed sign-ins, that one address may make in 15 minutes. */
  attemptsPerAddress?: number;
  /** Takes the log, a line of JSON at a time. Without it nothing is logged. */
  logTo?: { write(line: string): void };
}

/** Many clients declare JSON or a form on every POST, and a logout must not fail for having no body. */
function allowEmptyBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );
  app.addContentTypeParser<string>('*', { parseAs: 'string' }, (_request, body, done) =>
    done(body === '' ? null : new Refusal(415, 'Send JSON, with "Content-Type: application/json".')),
  );
}

/** Logs the route's pattern, never the URL, headers or body, which can hold secrets. */
function logWritesAndRefusals(app: FastifyInstance): void {
  app.addHook('onResponse', async ({ method, routeOptions, ip, log }, { statusCode, elapsedTime }) => {
    if (statusCode < 400 && ['GET', 'HEAD', 'OPTIONS'].includes(method)) return;
    log.info({ method, route: routeOptions.url, status: statusCode, ip, ms: Math.round(elapsedTime) });
  });
}

export async function buildApp(db: Database, options: AppOptions): Promise<FastifyInstance> {
  const { webDir, trustProxy, attemptsPerAddress, logTo } = options;
  const app = fastify({
    logger: logTo ? { stream: logTo } : false,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy,
  });
  app.setValidatorCompiler(validatorCompiler).setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler((request, reply) =>
    webDir && wantsPage(request)
      ? reply.sendFile('index.html')
      : reply.code(404).send({ message: 'Not found.' }),
  );
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('x-content-type-options', 'nosniff');
  });
  if (trustProxy) dropForwardedPorts(app);
  allowEmptyBodies(app);
  logWritesAndRefusals(app);

  // Any origin may call: the token is a header, so a browser never sends it by itself.
  await app.register(cors, { origin: '*', methods: ['GET', 'POST', 'PATCH', 'DELETE'], maxAge: 7200 });
  await app.register(compress, { threshold: 16 * 1024, globalDecompression: false });
  await describeApi(app);
  if (webDir) await serveWebApp(app, webDir);

  const context = { db, throttle: new Throttle(db, attemptsPerAddress) };
  await app.register(async (api) => {
    guardRoutes(api, db);
    for (const routes of [authRoutes, companyRoutes, fleetRoutes, logoRoutes])
      await api.register(routes, context);
  });
  return app;
}
