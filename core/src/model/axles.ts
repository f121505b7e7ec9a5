import { z } from 'zod';

import type { EquipmentType } from './equipment';
import { aboveZero, anyFigure, withoutBlanks } from './fields';
import { IN_PER_FT } from './measures';

const axleFields = z.object(
  {
    /** From the front of the deck; negative where the coupling is ahead of it. */
    kingpinIn: anyFigure.nullish(),
    /** The centre of the trailer's axles, from the front of the deck. */
    trailerAxlesIn: anyFigure.nullish(),
    /** From the empty scale ticket. The drives have the rest of the tare. */
    emptySteerLb: aboveZero.nullish(),
    emptyTrailerLb: aboveZero.nullish(),
    steerLimitLb: aboveZero.nullish(),
    driveLimitLb: aboveZero.nullish(),
    trailerLimitLb: aboveZero.nullish(),
  },
  'must be an object of axle figures',
);

/** The axle figures that a truck's keeper has entered. */
export type AxleEntries = z.infer<typeof axleFields>;
export type AxleField = keyof AxleEntries;
/** Every axle figure, entered or typical. */
export type AxleLayout = Record<AxleField, number>;

const NOT_ENTERED = Object.fromEntries(Object.keys(axleFields.shape).map((field) => [field, null]));
export const axleEntriesSchema = axleFields.overwrite((entries) => withoutBlanks(entries, NOT_ENTERED));

/** What each kind of trailer axle group may carry. */
export const AXLE_GROUP_LIMITS_LB = { tandem: 34_000, spread: 40_000, tridem: 42_000 } as const;
export type AxleGroup = keyof typeof AXLE_GROUP_LIMITS_LB;

const STEER_LIMIT_LB = 12_000;
/** The gross that the typical limits add up to. */
const TYPICAL_GROSS_LB = 80_000;
const TRACTOR = { shareOfTare: 0.62, mostLb: 20_000, shareOnSteer: 0.53 };
const TRAILER_SHARE_ON_OWN_AXLES = 0.7;

/** The figures of a truck that its axles follow from. */
interface Rig {
  type: EquipmentType;
  tareLb: number;
  deckLengthsFt: number[];
  deckHeightsIn: number[];
  axles?: AxleEntries | null;
}

function typicalPositions({ type, deckLengthsFt, deckHeightsIn }: Rig): [kingpin: number, axles: number] {
  const lengthIn = deckLengthsFt.reduce((total, feet) => total + feet * IN_PER_FT, 0);
  switch (type) {
    case 'flatbed':
    case 'stepDeck':
      return [30, lengthIn - 90];
    case 'van':
      return [36, lengthIn - 102];
    case 'container20':
      return [-24, lengthIn];
    case 'container40':
    case 'container40HC':
      return [30, lengthIn - 54];
    case 'doubleDrop': {
      // Where the entry lists only the well, the gooseneck and the axles lie beyond its ends.
      const wellIn = Math.min(...deckHeightsIn);
      const hasNeck = deckHeightsIn[0] > wellIn;
      const hasRearDeck = deckHeightsIn[deckHeightsIn.length - 1] > wellIn;
      return [hasNeck ? 16 : -144, lengthIn + (hasRearDeck ? -54 : 90)];
    }
  }
}

/** Typical figures, not surveyed ones. The limits rise in proportion where the legal gross is higher. */
export function typicalAxles(rig: Rig, legalGrossLb = TYPICAL_GROSS_LB): AxleLayout {
  const [kingpinIn, trailerAxlesIn] = typicalPositions(rig);
  const tractorLb = Math.min(TRACTOR.mostLb, TRACTOR.shareOfTare * rig.tareLb);
  const scale = Math.max(1, legalGrossLb / TYPICAL_GROSS_LB);
  return {
    kingpinIn,
    trailerAxlesIn,
    emptySteerLb: TRACTOR.shareOnSteer * tractorLb,
    emptyTrailerLb: TRAILER_SHARE_ON_OWN_AXLES * (rig.tareLb - tractorLb),
    steerLimitLb: STEER_LIMIT_LB * scale,
    driveLimitLb: AXLE_GROUP_LIMITS_LB.tandem * scale,
    trailerLimitLb: AXLE_GROUP_LIMITS_LB.tandem * scale,
  };
}

export function axleLayoutOf(rig: Rig, legalGrossLb?: number): AxleLayout {
  const layout = typicalAxles(rig, legalGrossLb);
  for (const field of Object.keys(layout) as AxleField[]) layout[field] = rig.axles?.[field] ?? layout[field];
  return layout;
}

/** Told by the limit that was entered, since that is all that a truck's entry holds. */
export function axleGroupOf({ axles }: Pick<Rig, 'axles'>): AxleGroup {
  const limitLb = Math.round(axles?.trailerLimitLb ?? 0);
  if (limitLb >= AXLE_GROUP_LIMITS_LB.tridem) return 'tridem';
  return limitLb > AXLE_GROUP_LIMITS_LB.tandem ? 'spread' : 'tandem';
}

/** The entries that no real rig could have, each with what it must be. */
export function impossibleAxles(rig: Rig): [field: AxleField, message: string][] {
  const entered = (field: AxleField): boolean => typeof rig.axles?.[field] === 'number';
  const layout = axleLayoutOf(rig);
  const faults: [AxleField, string][] = [];
  if (layout.kingpinIn >= layout.trailerAxlesIn) {
    if (entered('kingpinIn')) faults.push(['kingpinIn', "must be ahead of the trailer's axles"]);
    else if (entered('trailerAxlesIn')) faults.push(['trailerAxlesIn', 'must be behind the kingpin']);
  }
  if (layout.emptySteerLb + layout.emptyTrailerLb >= rig.tareLb) {
    const weights = (['emptySteerLb', 'emptyTrailerLb'] as const).filter(entered);
    for (const field of weights) faults.push([field, 'must leave some of the empty weight on the drives']);
  }
  return faults;
}
