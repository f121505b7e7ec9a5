import { AXLE_GROUP_LIMITS_LB, isEnclosed, type Equipment, type EquipmentType } from '../model';

type Deck = [lengthsFt: number[], heightsIn: number[]];
type Door = [widthIn: number, insideHeightIn: number, roofHeightIn: number];

function typical(
  id: string,
  description: string,
  type: EquipmentType,
  [deckLengthsFt, deckHeightsIn]: Deck,
  tareLb: number,
  maxPayloadLb: number,
  door?: Door,
): Equipment {
  return {
    id: `starter-${id}`,
    ownership: 'broker',
    type,
    description,
    unitCount: 0,
    tareLb,
    deckLengthsFt,
    deckHeightsIn,
    usableWidthIn: door?.[0] ?? 102,
    insideHeightIn: door?.[1] ?? null,
    roofHeightIn: door?.[2] ?? null,
    maxPayloadLb,
  };
}

function withSpread(entry: Equipment, position?: { trailerAxlesIn: number }): Equipment {
  return { ...entry, axles: { ...position, trailerLimitLb: AXLE_GROUP_LIMITS_LB.spread } };
}

/** Typical figures, not any maker's, chosen so that no heavy rig beats an ordinary one for a legal load. */
// prettier-ignore
export const STARTER_EQUIPMENT: readonly Equipment[] = [
  withSpread(typical('flatbed-48', 'Flatbed 48', 'flatbed', [[48], [60]], 32_000, 48_000)),
  withSpread(typical('flatbed-53', 'Flatbed 53', 'flatbed', [[53], [60]], 33_000, 47_000), { trailerAxlesIn: 516 }),
  withSpread(typical('step-deck-53', 'Step deck 53', 'stepDeck', [[11, 42], [60, 40]], 35_000, 45_000)),
  typical('double-drop', 'Double drop', 'doubleDrop', [[10, 29, 9], [60, 22, 42]], 39_000, 41_000),
  typical('stretch-flatbed', 'Stretch flatbed', 'flatbed', [[80], [60]], 36_000, 43_000),
  typical('heavy-stretch-flatbed', 'Heavy stretch flatbed', 'flatbed', [[80], [60]], 45_000, 80_000),
  typical('double-stretch-flatbed', 'Double stretch flatbed', 'flatbed', [[120], [60]], 50_000, 90_000),
  typical('stretch-double-drop', 'Stretch double drop', 'doubleDrop', [[10, 60, 9], [60, 26, 44]], 52_000, 70_000),
  typical('lowboy-3', 'Lowboy, 3 axles', 'doubleDrop', [[28], [24]], 48_000, 85_000),
  typical('lowboy-9', 'Lowboy, 9 axles', 'doubleDrop', [[29], [24]], 70_000, 120_000),
  typical('stretch-lowboy-11', 'Stretch lowboy, 11 axles', 'doubleDrop', [[50], [26]], 82_000, 120_000),
  typical('lowboy-13', 'Lowboy, 13 axles', 'doubleDrop', [[40], [28]], 100_000, 170_000),
  typical('lowboy-19', 'Lowboy, 19 axles', 'doubleDrop', [[50], [30]], 180_000, 300_000),
  typical('van-53', 'Van 53', 'van', [[52.5], [50]], 33_000, 45_000, [98, 108, 162]),
  typical('container-20', '20 ft container', 'container20', [[19.3], [48]], 31_000, 39_000, [92, 90, 150]),
  typical('container-40', '40 ft container', 'container40', [[39.4], [48]], 33_500, 44_500, [92, 90, 150]),
  typical('container-40-hc', '40 ft high cube', 'container40HC', [[39.4], [48]], 34_000, 44_000, [92, 101, 162]),
];

/** In a new job, own equipment and open broker decks are on; broker vans and containers are off. */
export function isOnByDefault(equipment: Equipment): boolean {
  return equipment.ownership === 'own' || !isEnclosed(equipment);
}
