import { defineSample } from './sample';

export const CRAWLER_CRANE = defineSample(
  {
    id: 'crawler-crane',
    name: 'Crawler crane',
    summary: 'A 330-ton crawler crane with its luffing jib, on two barges',
    bargeIds: ['builtin-rake-hopper', 'builtin-deck-195'],
  },
  // prettier-ignore
  [
    ['UW-1', 'Upperworks with carbody and drums', 528, 118, 128, 88_400, 1, { cg: 300 }],
    ['CR-L', 'Crawler frame, left', 388, 62, 61, 56_200, 1, { cribbed: false }],
    ['CR-R', 'Crawler frame, right', 388, 62, 61, 56_200, 1, { cribbed: false }],
    ['LM-1', 'Live mast with boom hoist', 412, 98, 54, 21_300, 1],
    ['CT-1', 'Counterweight tray', 324, 86, 38, 42_800, 1],
    ['CW-1', 'Upper counterweight slab', 100, 94, 21, 17_600, 16, { stackable: true }],
    ['CW-2', 'Carbody counterweight', 138, 68, 36, 29_500, 2, { stackable: true }],
    ['CW-3', 'Carbody side block', 84, 36, 34, 14_200, 4, { stackable: true }],
    ['BB-1', 'Boom butt with luffing drum', 318, 116, 104, 24_700, 1, { cg: 130 }],
    ['BT-1', 'Boom top with sheave nest', 352, 116, 102, 12_900, 1, { cg: 215 }],
    ['BI-40', 'Boom insert, 40 ft', 488, 116, 100, 8_650, 4],
    ['BI-20', 'Boom insert, 20 ft', 248, 116, 100, 5_150, 2],
    ['BI-10', 'Boom insert, 10 ft', 128, 116, 100, 3_050, 1],
    ['JB-1', 'Luffing jib butt', 278, 100, 82, 4_700, 1],
    ['JT-1', 'Luffing jib top', 304, 100, 88, 7_600, 1],
    ['JI-40', 'Luffing jib insert, 40 ft', 486, 100, 68, 3_850, 4, { stackable: true }],
    ['JI-20', 'Luffing jib insert, 20 ft', 246, 100, 68, 2_150, 2, { stackable: true }],
    ['ST-1', 'Jib strut', 604, 82, 48, 7_750, 2],
    ['HB-1', 'Hook block, 330 ton', 112, 46, 42, 9_800, 1],
    ['HB-2', 'Hook block, 110 ton', 88, 36, 28, 4_400, 1],
    ['OB-1', 'Overhaul ball, 20 ton', 46, 22, 22, 1_250, 1],
    ['WR-1', 'Wire rope on reel', 68, 50, 68, 6_300, 2, { mayTurn: false }],
    ['PR-1', 'Pendant bars in rack', 484, 26, 20, 4_200, 3, { stackable: true }],
    ['PB-1', 'Pins and rigging box', 96, 48, 46, 3_400, 3, { stackable: true, tier: 'top' }],
    ['MT-1', 'Timber mats, bundle of 3', 240, 48, 36, 11_500, 8, { stackable: true, tier: 'bottom', cribbed: false }],
  ],
);
