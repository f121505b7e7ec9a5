import { STARTER_EQUIPMENT } from '@truckload/core/catalog';
import { isEnclosed, type Equipment, type EquipmentType } from '@truckload/core/model';
import { dequal } from 'dequal';

import {
  axleEntriesOf,
  axleValuesOf,
  toEquipmentValues,
  type EquipmentRow,
  type EquipmentValues,
} from './equipment-values';

type Ownership = Equipment['ownership'];

/** These describe one trailer, so a change of preset or type takes all of them or none. */
const DECK_FIELDS = [
  'segments',
  'usableWidthIn',
  'insideHeightIn',
  'roofHeightIn',
  'maxOverhangIn',
  'levellers',
  'kingpinIn',
  'trailerAxlesIn',
  'trailerLimitLb',
] as const;
type Deck = Pick<EquipmentValues, (typeof DECK_FIELDS)[number]>;

function deckOf(values: EquipmentValues): Deck {
  return Object.fromEntries(DECK_FIELDS.map((field) => [field, values[field]])) as Deck;
}

/** A broker can be asked for a spread. An own truck is a closed tandem until its keeper says otherwise. */
export function presetRow(preset: Equipment, ownership: Ownership): EquipmentRow {
  return { ...preset, ownership, unitCount: 1, typical: true, ...(ownership === 'own' && { axles: null }) };
}

function presetValues(preset: Equipment, ownership: Ownership): EquipmentValues {
  return toEquipmentValues(presetRow(preset, ownership));
}

export function usualPresetOf(type: EquipmentType): Equipment {
  return STARTER_EQUIPMENT.find((preset) => preset.type === type)!;
}

/** The preset that a saved truck still follows, told by its typical empty weight. */
export function presetBehind({ type, tareLb, typicalTareLb }: EquipmentValues): Equipment | undefined {
  if (tareLb !== typicalTareLb) return undefined;
  return STARTER_EQUIPMENT.find((preset) => preset.type === type && preset.tareLb === tareLb);
}

/** Whether the deck holds a figure that somebody entered, which another preset's would replace. */
export function hasEnteredDeck(values: EquipmentValues): boolean {
  const deck = deckOf(values);
  return !STARTER_EQUIPMENT.some((preset) => dequal(deck, deckOf(presetValues(preset, values.ownership))));
}

interface Switch {
  from: Equipment | undefined;
  to: Equipment;
  keepsDeck: boolean;
}

/** Takes another preset's type and deck, and those of its other figures that were not typed over. */
export function switchPreset(values: EquipmentValues, { from, to, keepsDeck }: Switch): EquipmentValues {
  const before = from && presetValues(from, values.ownership);
  const after = presetValues(to, values.ownership);
  const typed = Object.entries(values).filter(
    ([field, value]) => !before || !dequal(value, before[field as keyof EquipmentValues]),
  );
  const deck = deckOf(keepsDeck ? values : after);
  if (isEnclosed(to)) {
    deck.insideHeightIn ??= after.insideHeightIn;
    deck.roofHeightIn ??= after.roofHeightIn;
  }
  return { ...after, ...Object.fromEntries(typed), ...deck, type: to.type };
}

/** A preset's spread goes when the truck becomes an own one, and comes back to a new truck that is a broker's again. */
export function switchOwnership(
  values: EquipmentValues,
  ownership: Ownership,
  preset?: Equipment,
): EquipmentValues {
  if (ownership === values.ownership) return values;
  const hasSpreadOf = ({ axles }: Equipment): boolean =>
    !!axles &&
    Object.entries(axles).every(([field, figure]) => values[field as keyof typeof axles] === figure);
  if (ownership === 'own') {
    const spread = Object.assign({}, ...STARTER_EQUIPMENT.filter(hasSpreadOf).map(({ axles }) => axles));
    return { ...values, ownership, ...Object.fromEntries(Object.keys(spread).map((field) => [field, null])) };
  }
  const axles = { ...preset?.axles, ...axleEntriesOf(values) };
  return { ...values, ownership, ...axleValuesOf({ axles }) };
}
