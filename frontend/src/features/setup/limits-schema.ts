import { limitsSchema, type LegalLimits, type Limits, type Units } from '@truckload/core/model';
import { formatFigure } from '@truckload/core/rules';
import type { z } from 'zod';

/** Wide enough for any road. A figure outside it was typed in the wrong unit, and would hide or invent permits. */
const PLAUSIBLE: Record<keyof LegalLimits, [least: number, most: number]> = {
  widthIn: [48, 360],
  heightIn: [72, 360],
  lengthIn: [120, 3600],
  grossLb: [5000, 1_000_000],
};

export function limitsFormSchema(units: Units): z.ZodType<Limits, z.input<typeof limitsSchema>> {
  return limitsSchema.superRefine((limits, context) => {
    for (const name of Object.keys(PLAUSIBLE) as (keyof LegalLimits)[]) {
      const [least, most] = PLAUSIBLE[name];
      if (limits[name] >= least && limits[name] <= most) continue;
      const message = `must be from ${formatFigure(name, least, units)} to ${formatFigure(name, most, units)}`;
      context.addIssue({ code: 'custom', path: [name], message });
    }
  });
}
