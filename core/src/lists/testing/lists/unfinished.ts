import { list } from './sample-list';

const NAMED = 'Mark,Description,Qty,L (m),W (m),H (m),Weight (kg)';
const CRATES = 'Package,Description,L (m),W (m),H (m),Gross weight (kg)';
const BARE = 'Description,L (m),W (m),H (m),Weight (kg)';

/** Sent before every piece was measured. Such a piece is red, never skipped. */
export const UNFINISHED_LISTS = [
  list(
    'unmeasured pieces whose marks end in L, W or H',
    'm kg',
    `
${NAMED}
CR-L,Left crawler frame,,TBD,TBD,TBD,TBD
UW-1,Upperworks,1,13,3,3,40000
CW-W,West weight tray,1,TBA,TBA,TBA,
H,Hook block long,,,,,`,
    ['UW-1 13x3x3 40000'],
    { red: [2, 4, 5] },
  ),
  list(
    'an unmeasured first row that speaks of a size',
    'm kg',
    `
${CRATES}
Crate A,Wide hopper,,,,
Crate B,Fan,2,2,2,900`,
    ['Crate B 2x2x2 900'],
    { red: [2] },
  ),
  list(
    'crates with no figures yet',
    'm kg',
    `
${CRATES}
Crate 1,Counterweight,2,1,1,10000
Crate 2,Carbody,dims to follow,,,
Crate 3,Hook block,,,,
Crate 4,,,,,
,Jib,?,?,?,?
Crate 6,Boom butt,9,2,2,4200
TOTAL,,,,,14200
Signed,Shipping desk,,,,`,
    ['Crate 1 2x1x1 10000', 'Crate 6 9x2x2 4200'],
    { red: [3, 4, 5, 6], skipped: [8, 9] },
  ),
  list(
    'names alone among the pieces and after them',
    'm kg',
    `
${BARE}
Counterweight,2,1,1,10000
Hook block,,,,
Boom butt,9,2,2,4200
Carbody - dims to follow,,,,
Jib,,,,
All weights are approximate,,,,`,
    ['Counterweight 2x1x1 10000', 'Boom butt 9x2x2 4200'],
    { red: [3, 5, 6], skipped: [7] },
  ),
  list(
    'headings set off from the pieces',
    'm kg',
    `
${BARE}
BASIC CRANE,,,,
Upperworks,13,3,3,40000
,,,,
Boom parts,,,,
Boom butt,9,2,2,4200`,
    ['Upperworks 13x3x3 40000', 'Boom butt 9x2x2 4200'],
    { skipped: [2, 5] },
  ),
  list(
    'weights that happen to be sums',
    'm kg',
    `
Description,Qty,L (m),W (m),H (m),Weight (kg)
Left,1,2,1,1,10000
Right,1,2,1,1,10000
Carbody,1,TBD,TBD,TBD,20000
Upperworks,,,,,40000
Total flow meter,1,,,,900
Shipment,5,,,,80900`,
    ['Left 2x1x1 10000', 'Right 2x1x1 10000'],
    { red: [4, 5, 6], skipped: [7] },
  ),
  list(
    'pieces to follow below the total',
    'm kg',
    `
${NAMED}
A1,Skid,1,6,2,2,4000
,Total,1,,,,4000

To follow:
A2,Motor,,,,,
,Guard,2,,,,`,
    ['A1 6x2x2 4000'],
    { red: [6, 7], skipped: [3, 5] },
  ),
  ...['Total shipment', 'Crane total', 'Overall', 'Tổng cộng', ''].map((label) =>
    list(
      `a total of every column, called "${label}"`,
      'm kg',
      `
${NAMED}
A1,Beam,1,6,1,1,2000
A2,Plate,1,3,2,1,4000
A3,Pump,1,1,1,1,approx. 500
,${label},3,10,4,3,6000`,
      ['A1 6x1x1 2000', 'A2 3x2x1 4000', 'A3 1x1x1 500'],
      { skipped: [5] },
    ),
  ),
  list(
    'a total of every column that took a line number',
    'm kg',
    `
${NAMED}
1,Beam,1,6,1,1,2000
2,Plate,1,3,2,1,4000
3,TOTAL,2,9,3,2,6000`,
    ['1 6x1x1 2000', '2 3x2x1 4000'],
    { skipped: [4] },
  ),
];
