import { z } from 'zod';

const MAX_ID_LENGTH = 200;
export const MAX_NAME_LENGTH = 200;
export const MAX_DESCRIPTION_LENGTH = 500;
/** Far past any real cargo, and low enough that sums and products stay exact to the tolerance. */
const MAX_FIGURE = 1e9;

const figure = z.number('must be a number').max(MAX_FIGURE, 'is too large');

export const anyFigure = figure.min(-MAX_FIGURE, 'is too small');
export const aboveZero = figure.gt(0, 'must be greater than 0');
export const zeroOrMore = figure.min(0, 'must be 0 or more');

export const yesOrNo = z.boolean('must be true or false');

export function textUpTo(length: number): z.ZodString {
  return z.string('must be text').max(length, `must be at most ${length} characters`);
}

export const idText = textUpTo(MAX_ID_LENGTH).min(1, 'must not be empty');

/** Drops the optional fields that say nothing, so that rows which mean the same are equal. */
export function withoutBlanks<Row extends object>(
  row: Row,
  blanks: Partial<Record<keyof Row, unknown>>,
): Row {
  const kept = { ...row };
  for (const field in blanks) {
    const value = kept[field];
    if (value === undefined || value === null || value === blanks[field]) delete kept[field];
  }
  return kept;
}

/** Names the field of each problem, as in "pieces[3].widthIn must be greater than 0". */
export function describeIssues(error: z.ZodError, most = 5): string {
  const lines = error.issues
    .slice(0, most)
    .map((issue) => `${z.core.toDotPath(issue.path)} ${issue.message}`.trim());
  const more = error.issues.length - lines.length;
  return lines.join('; ') + (more > 0 ? `; and ${more} more` : '');
}
