import swagger from '@fastify/swagger';
import { errorReplySchema } from '@truckload/core/sync';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

/** Serves /openapi.json, made from the schemas of the routes that are added after it. */
export async function describeApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Truckload Load Planning API', version: '1' },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    transform(document) {
      const { schema = {}, route } = document;
      const access = route.config?.access;
      return jsonSchemaTransform({
        ...document,
        schema: {
          ...schema,
          ...(access === 'admin' && { summary: `${schema.summary} (admin only)` }),
          security: access === 'public' ? [] : [{ token: [] }],
          response: { ...(schema.response as object), default: errorReplySchema },
        },
      });
    },
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
}
