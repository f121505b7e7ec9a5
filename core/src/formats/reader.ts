import { z } from 'zod';

import { describeIssues } from '../model';

/** Takes data in one version of a format to the next. Throws a `ZodError` where it is damaged. */
export type Upgrade = (data: unknown) => unknown;

/** Something stored, in every version that was ever released. Versions count from 1. */
export interface Format<Value> {
  /** The first takes version 1 to 2, and the last ends in today's. */
  upgrades: readonly Upgrade[];
  schema: z.ZodType<Value>;
}

export type Reading<Value> = { value: Value } | { problem: 'newer' } | { problem: 'damaged'; cause: string };

/** `frozen` is the schema that the old version was written by, and never changes again. */
export function upgradeFrom<Old>(frozen: z.ZodType<Old>, step: (old: Old) => unknown): Upgrade {
  return (data) => step(frozen.parse(data));
}

/** The version that is written today. */
export function versionOf(format: Format<unknown>): number {
  return format.upgrades.length + 1;
}

const versionedSchema = z.object({ version: z.unknown() });

/** The version is the data's own `version` field, unless it is given. */
export function readFormat<Value>(
  format: Format<Value>,
  data: unknown,
  version: unknown = versionedSchema.safeParse(data).data?.version,
): Reading<Value> {
  if (typeof version === 'number' && version > versionOf(format)) return { problem: 'newer' };
  if (typeof version !== 'number' || !Number.isInteger(version) || version < 1) {
    return { problem: 'damaged', cause: `version must be a whole number from 1 to ${versionOf(format)}` };
  }
  try {
    const upgraded = format.upgrades.slice(version - 1).reduce((old, upgrade) => upgrade(old), data);
    return { value: format.schema.parse(upgraded) };
  } catch (error) {
    if (error instanceof z.ZodError) return { problem: 'damaged', cause: describeIssues(error) };
    throw error;
  }
}
