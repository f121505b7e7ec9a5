import { describeIssues } from '@truckload/core/model';
import { z } from 'zod';

import { isProxyList } from './http/addresses';
import type { ServerOptions } from './server';

function wholeNumber(min: number, max: number): z.ZodType<number> {
  const rule = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(rule).int(rule).min(min, rule).max(max, rule);
}

const environmentSchema = z.object({
  PORT: wholeNumber(0, 65_535).default(8080),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  TRUST_PROXY: z
    .string()
    .refine(isProxyList, "must list the proxies' addresses or ranges, as in loopback,10.0.0.0/8")
    .optional(),
  ATTEMPTS_PER_ADDRESS: wholeNumber(1, 1e9).optional(),
});

/** A variable that is empty counts as unset, so that an empty HOST does not open every interface. */
export function settingsFromEnv(env: NodeJS.ProcessEnv): ServerOptions {
  const parsed = environmentSchema.safeParse(
    Object.fromEntries(Object.entries(env).filter(([, value]) => value)),
  );
  if (!parsed.success) throw new Error(describeIssues(parsed.error));
  const { data } = parsed;
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: data.DATA_DIR,
    databaseUrl: data.DATABASE_URL,
    trustProxy: data.TRUST_PROXY,
    attemptsPerAddress: data.ATTEMPTS_PER_ADDRESS,
  };
}
