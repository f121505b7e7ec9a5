import { z } from 'zod';

/** Of stored jobs and of job files. Raise it with any change that this version could not read. */
export const FORMAT_VERSION = 1;

const versionedSchema = z.object({ version: z.number() });

export function isNewerVersion(data: unknown): boolean {
  const parsed = versionedSchema.safeParse(data);
  return parsed.success && parsed.data.version > FORMAT_VERSION;
}
