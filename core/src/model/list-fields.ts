import { z } from 'zod';

export const MAX_KEPT_BAD_ROWS = 500;

export const LIST_FIELDS = [
  'mark',
  'description',
  'length',
  'width',
  'height',
  'weight',
  'qty',
  'stackable',
] as const;
export type ListField = (typeof LIST_FIELDS)[number];

/** An imported row that failed. Its cells carry their units, so it can be fixed without the file. */
export const badRowSchema = z.object({
  row: z.int(),
  reason: z.string(),
  cells: z.record(z.enum(LIST_FIELDS), z.string()),
});
export type BadRow = z.infer<typeof badRowSchema>;
