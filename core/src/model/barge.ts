import { z } from 'zod';

import { aboveZero, idText, MAX_NAME_LENGTH, textUpTo, zeroOrMore } from './fields';
import { MM_PER_IN, type Units } from './measures';

export const bargeSchema = z
  .object({
    id: idText,
    source: z.enum(['builtin', 'company'], 'must be builtin or company').default('company'),
    kind: z.enum(['hopper', 'deck'], 'must be hopper or deck'),
    name: textUpTo(MAX_NAME_LENGTH),
    lengthFt: aboveZero,
    widthFt: aboveZero,
    hullDepthFt: aboveZero,
    cargoLengthFt: aboveZero,
    cargoWidthFt: aboveZero,
    lightDraftFt: aboveZero,
    maxDraftFt: aboveZero,
    tonsPerInchImmersion: aboveZero,
    maxTons: aboveZero,
    /** From the main deck down to the cargo floor; null on a deck barge. */
    hopperDepthFt: zeroOrMore.nullable().default(null),
    coamingFt: zeroOrMore.nullable().default(null),
    specSheetUrl: textUpTo(2000).nullable().default(null),
  })
  .refine((barge) => barge.maxDraftFt > barge.lightDraftFt, {
    path: ['maxDraftFt'],
    message: 'must be more than the light draft',
  });
export type Barge = z.infer<typeof bargeSchema>;

export const BARGE_KIND_NAMES: Record<Barge['kind'], string> = { hopper: 'Hopper barge', deck: 'Deck barge' };

/** In fresh water. */
const SQ_FT_PER_TON_INCH = 385;

/** The tons that sink a plain box of this hull's size by an inch. */
export function boxImmersion({ lengthFt, widthFt }: Pick<Barge, 'lengthFt' | 'widthFt'>): number {
  return (lengthFt * widthFt) / SQ_FT_PER_TON_INCH;
}

/** Immersion is given by the inch, or by the centimetre in metric: how many such steps make an inch. */
export function immersionSteps(units: Units): number {
  return units === 'metric' ? MM_PER_IN / 10 : 1;
}
