import { z } from 'zod';

import { axleEntriesSchema, impossibleAxles } from './axles';
import { aboveZero, idText, MAX_NAME_LENGTH, textUpTo, yesOrNo, zeroOrMore } from './fields';

const OPEN_TYPES = ['flatbed', 'stepDeck', 'doubleDrop'] as const;
const ENCLOSED_TYPES = ['van', 'container20', 'container40', 'container40HC'] as const;
export const EQUIPMENT_TYPES = [...OPEN_TYPES, ...ENCLOSED_TYPES] as const;
export type EquipmentType = (typeof EQUIPMENT_TYPES)[number];

export const EQUIPMENT_TYPE_NAMES: Record<EquipmentType, string> = {
  flatbed: 'Flatbed',
  stepDeck: 'Step deck',
  doubleDrop: 'Double drop',
  van: 'Van',
  container20: '20 ft container',
  container40: '40 ft container',
  container40HC: '40 ft high cube',
};

export const MAX_SEGMENTS = 8;

export function isEnclosed(equipment: { type: EquipmentType }): boolean {
  return (ENCLOSED_TYPES as readonly string[]).includes(equipment.type);
}

const perSegment = z
  .array(aboveZero, 'must be a list')
  .min(1, 'must have at least one segment')
  .max(MAX_SEGMENTS, `must have at most ${MAX_SEGMENTS} segments`);

export const equipmentSchema = z
  .object({
    id: idText,
    ownership: z.enum(['own', 'broker'], 'must be own or broker'),
    type: z.enum(EQUIPMENT_TYPES, `must be one of ${EQUIPMENT_TYPES.join(', ')}`),
    description: textUpTo(MAX_NAME_LENGTH).default(''),
    /** Limits own equipment, per job. A broker supplies as many as needed. */
    unitCount: zeroOrMore.int('must be a whole number').default(0),
    /** The whole empty rig, tractor included. */
    tareLb: aboveZero,
    /** Segments run front to rear. */
    deckLengthsFt: perSegment,
    deckHeightsIn: perSegment,
    usableWidthIn: aboveZero,
    /** Vans and containers only: the door's height, and the roof's height from the road. */
    insideHeightIn: aboveZero.nullish(),
    roofHeightIn: aboveZero.nullish(),
    maxPayloadLb: aboveZero,
    /** What is absent is typical. */
    axles: axleEntriesSchema.nullish(),
    /** How far a long piece may pass the tail of an open deck. */
    maxOverhangIn: zeroOrMore.nullish(),
    /** Whether it carries stands that bring its lower decks level with the first. */
    levellers: yesOrNo.nullish(),
  })
  .superRefine((equipment, context) => {
    const refuse = (field: string, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    if (equipment.deckHeightsIn.length !== equipment.deckLengthsFt.length) {
      refuse('deckHeightsIn', 'must have one height for each of deckLengthsFt');
    }
    for (const [field, message] of impossibleAxles(equipment)) {
      context.addIssue({ code: 'custom', path: ['axles', field], message });
    }
    if (!isEnclosed(equipment)) return;
    const { insideHeightIn, roofHeightIn } = equipment;
    if (!insideHeightIn) refuse('insideHeightIn', 'is required for a van or container');
    if (!roofHeightIn) refuse('roofHeightIn', 'is required for a van or container');
  });
export type Equipment = z.infer<typeof equipmentSchema>;

/** The overhang allowed where a truck's entry gives none. */
export function typicalOverhangIn(type: EquipmentType): number {
  return type === 'doubleDrop' ? 144 : 84;
}

export function equipmentName(equipment: Equipment): string {
  return equipment.description || EQUIPMENT_TYPE_NAMES[equipment.type];
}
