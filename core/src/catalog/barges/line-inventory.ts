import type { Barge } from '../../model';

export const BARGE_LINE = {
  name: 'McDonough Marine Service',
  shortName: 'McDonough',
  /** In the public domain. */
  source: 'US Army Corps of Engineers, Waterborne Transportation Lines of the United States, 2023',
};

export type InventorySize = [
  kind: Barge['kind'],
  lengthFt: number,
  widthFt: number,
  highestFixedPointFt: number,
  lightDraftFt: number,
  loadedDraftFt: number,
  medianTons: number,
  hulls: number,
];

/**
 * The line's deck and open dry barges of up to 210 ft, in each size that has three hulls or more: 273 of its 573.
 * Left out are rows whose tons are not 75 to 100 % of what a box displaces between the two drafts, or whose highest
 * fixed point is not 1 to 3 ft above the loaded draft.
 */
export const INVENTORY: readonly InventorySize[] = [
  ['deck', 110, 30, 7, 1.5, 5.5, 400, 19],
  ['deck', 110, 40, 7.5, 1.5, 6, 590, 9],
  ['deck', 120, 30, 7, 1.5, 5.5, 440, 79],
  ['deck', 120, 50, 7, 1.5, 5.5, 690, 3],
  ['deck', 120, 55, 7, 1.5, 5.5, 720, 16],
  ['deck', 140, 39, 9, 1.5, 7.5, 885, 5],
  ['deck', 140, 40, 9, 1.5, 7.5, 915, 8],
  ['deck', 140, 45, 9, 1.5, 7.5, 1_150, 12],
  ['deck', 150, 55, 9, 1.5, 7.5, 1_500, 6],
  ['deck', 150, 60, 10, 1.5, 8.5, 1_500, 10],
  ['deck', 180, 54, 12.5, 1.5, 11, 2_330, 14],
  ['deck', 195, 35, 9.5, 1.5, 8, 1_232, 7],
  ['deck', 195, 35, 10.5, 1.5, 9, 1_485, 40],
  ['deck', 200, 35, 10.5, 1.5, 9, 1_500, 3],
  ['hopper', 175, 26, 11, 1.5, 9.5, 1_000, 3],
  ['hopper', 195, 35, 12, 1.5, 10.5, 1_630, 12],
  ['hopper', 195, 35, 13, 1.5, 11.5, 1_934, 18],
  ['hopper', 200, 35, 13, 1.5, 11.5, 1_885, 9],
];
