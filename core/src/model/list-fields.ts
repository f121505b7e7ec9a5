import { z } from 'zod';

export const MAX_KEPT_BAD_ROWS = 500;

const cell = z.string();

/** An imported row that failed. Its cells carry their units, so it can be fixed without the file. */
export const badRowSchema = z.object({
  row: z.int(),
  reason: z.string(),
  cells: z.object({
    mark: cell,
    description: cell,
    length: cell,
    width: cell,
    height: cell,
    weight: cell,
    qty: cell,
    stackable: cell,
    // These are present only where they say something.
    included: cell.optional(),
    tier: cell.optional(),
    mayTurn: cell.optional(),
    cribbed: cell.optional(),
    cg: cell.optional(),
    bearing: cell.optional(),
    group: cell.optional(),
  }),
});
export type BadRow = z.infer<typeof badRowSchema>;
export type ListField = keyof BadRow['cells'];
