import { defineSample } from './sample';

export const STRUCTURAL_STEEL = defineSample(
  {
    id: 'structural-steel',
    name: 'Structural steel',
    summary: 'Columns, girders, joists and deck for a mill building, where weight sets the count',
  },
  // prettier-ignore
  [
    ['C-1', 'Column W14x176, 42 ft, with base plate', 506, 28, 28, 8_050, 12, { stackable: true, group: 'Sequence 1' }],
    ['C-2', 'Column W14x90, 30 ft, with base plate', 362, 22, 22, 2_980, 10, { stackable: true, group: 'Sequence 1' }],
    ['G-1', 'Plate girder, 72 ft', 864, 24, 72, 21_600, 4, { group: 'Sequence 1' }],
    ['G-2', 'Crane runway girder W36x194, 40 ft', 480, 18, 38, 8_200, 10, { stackable: true, group: 'Sequence 1' }],
    ['B-1', 'Beams W24x76, 40 ft, bundle of 3', 480, 28, 24, 9_300, 10, { stackable: true, group: 'Sequence 2' }],
    ['B-2', 'Beams W18x50, 30 ft, bundle of 4', 360, 31, 18, 6_100, 8, { stackable: true, group: 'Sequence 2' }],
    ['B-3', 'Beams W12x26, 20 ft, bundle of 6', 240, 40, 13, 3_200, 6, { stackable: true, group: 'Sequence 2' }],
    ['TR-1', 'Roof truss half, laid flat', 540, 96, 16, 5_400, 8, { stackable: true, group: 'Sequence 3' }],
    ['J-1', 'Open-web joists, 45 ft, bundle of 10', 540, 46, 30, 5_850, 6, { stackable: true, group: 'Sequence 3' }],
    ['BR-1', 'Bracing tubes, 24 ft, bundled', 288, 32, 24, 4_700, 4, { stackable: true, group: 'Sequence 2' }],
    ['D-1', 'Roof deck, 30 ft, bundle of 25', 360, 37, 18, 4_050, 10, { stackable: true, group: 'Sequence 3' }],
    ['S-1', 'Stair flight with rails', 216, 48, 54, 1_900, 4, { group: 'Sequence 2' }],
    ['K-1', 'Bolts and clips on pallet', 48, 42, 32, 2_600, 6],
  ],
);
