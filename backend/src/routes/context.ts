import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { Throttle } from '../accounts/throttle';
import type { Database } from '../store/schema';

export type Routes = FastifyPluginAsyncZod<{ db: Database; throttle: Throttle }>;

export const NO_CONTENT = { 204: z.undefined().describe('Done') };
export const PUBLIC = { access: 'public' } as const;
export const ADMIN_ONLY = { access: 'admin' } as const;
