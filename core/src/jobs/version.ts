import { z } from 'zod';

/** Of stored jobs and of job files. Raise it with any change that this version could not read. */
export const FORMAT_VERSION = 1;

const newerSchema = z.object({ version: z.number().gt(FORMAT_VERSION) });

export function isNewerVersion(data: unknown): boolean {
  return newerSchema.safeParse(data).success;
}
