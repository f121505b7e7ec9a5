import { z } from 'zod';

import { aboveZero, id, text, zeroOrMore } from './fields';

const perSegment = z.array(aboveZero, 'must be a list').min(1).max(8);

/** Rules between fields are left to today's schema, which reads the upgraded row. */
export const equipment1Schema = z.object({
  id,
  ownership: z.enum(['own', 'broker']),
  type: z.enum(['flatbed', 'stepDeck', 'doubleDrop', 'van', 'container20', 'container40', 'container40HC']),
  description: text(200).default(''),
  unitCount: zeroOrMore.int().default(0),
  tareLb: aboveZero,
  deckLengthsFt: perSegment,
  deckHeightsIn: perSegment,
  usableWidthIn: aboveZero,
  insideHeightIn: aboveZero.nullish(),
  roofHeightIn: aboveZero.nullish(),
  maxPayloadLb: aboveZero,
});
export type Equipment1 = z.infer<typeof equipment1Schema>;

export const barge1Schema = z.object({
  id,
  source: z.enum(['builtin', 'company']).default('company'),
  kind: z.enum(['hopper', 'deck']),
  name: text(200),
  lengthFt: aboveZero,
  widthFt: aboveZero,
  hullDepthFt: aboveZero,
  cargoLengthFt: aboveZero,
  cargoWidthFt: aboveZero,
  lightDraftFt: aboveZero,
  maxDraftFt: aboveZero,
  tonsPerInchImmersion: aboveZero,
  maxTons: aboveZero,
  hopperDepthFt: zeroOrMore.nullable().default(null),
  coamingFt: zeroOrMore.nullable().default(null),
  specSheetUrl: text(2000).nullable().default(null),
});
export type Barge1 = z.infer<typeof barge1Schema>;
