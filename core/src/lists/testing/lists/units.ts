import { list } from './sample-list';

export const UNIT_LISTS = [
  list(
    'feet and inches in columns of their own',
    'in lb',
    `
Tag,Item,Length,,Width,,Height,,Weight
,,ft,in,ft,in,ft,in,lbs
E-1,Exchanger,40,6,8,,9,11.5,41000
E-2,Saddle,,10,4,2,3,0,350`,
    ['E-1 486x96x119.5 41000', 'E-2 10x50x36 350'],
  ),
  list(
    'the same length in feet and again in inches',
    'in lb',
    `
Tag,Length (ft),Length (in),Width (ft),Width (in),Height (ft),Height (in),Weight (lb)
E-1,40.5,486,8,96,0.5,6,4100`,
    ['E-1 486x96x6 4100'],
  ),
  list(
    'units on a row of their own',
    'm t',
    `
Tag,Description,Length,Width,Height,Weight
,,(m),(m),(m),(MT)
V-101,Column,32.5,3.6,3.8,74.2`,
    ['V-101 32.5x3.6x3.8 74.2'],
  ),
  list(
    'units in a footnote',
    'mm kg',
    `
Mark,Length,Width,Height,Weight
A,5100,2000,2100,4700
"All dimensions are in mm, weights in kg."`,
    ['A 5100x2000x2100 4700'],
    { skipped: [3] },
  ),
  list(
    'units above the header, beside decoy columns',
    'cm kg',
    `
,,,Weights in:,Kilograms,,
,,,Lengths in:,Centimeters,,
SKU,Name,Bundle Length,Length,Width ,Height ,Bundle Weight,Weight ,Quantity,Max load
2,Fan,9,130,130,145,9,350,4,900`,
    ['2 130x130x145 350 q4'],
    { skipped: [1, 2] },
  ),
  list(
    '"in" as a word and as a unit',
    'in lb',
    `
Units: in / lb
Mark,Length,Width,Height,Weight
A,100,50,50,1000`,
    ['A 100x50x50 1000'],
    { skipped: [1] },
  ),
  list(
    '"Length in mm"',
    'mm kg',
    `
Mark,Length in mm,Width in mm,Height in mm,Weight in kg
A,5100,2000,2100,4700`,
    ['A 5100x2000x2100 4700'],
  ),
  list(
    'one unit for three sides',
    'cm kg',
    `
Mark,Length (cm),Width,Height,W (kg)
A,510,200,210,4700`,
    ['A 510x200x210 4700'],
  ),
  list(
    'a unit for each row',
    'in lb',
    `
Part,L,W,H,Dim UOM,Weight,Wt UOM
A,100,50,50,IN,1000,LB
B,254,127,127,CM,453.59237,KG`,
    ['A 100x50x50 1000', 'B 100x50x50 1000'],
  ),
  list(
    'Swiss and Indian thousands',
    'mm kg',
    `
Mark;L mm;W mm;H mm;Weight kg
A;12'000;2'400;2'600;8'400.5
B;12000;4000;4000;1,20,000`,
    ['A 12000x2400x2600 8400.5', 'B 12000x4000x4000 120000'],
  ),
  list(
    'metres with three decimals and a comma',
    'm kg',
    `
Mark;L (m);W (m);H (m);Weight (kg)
A;12,192;2,438;2,591;4.000`,
    ['A 12.192x2.438x2.591 4000'],
  ),
  list(
    'thousands with a point, and nothing else to go by',
    'mm kg',
    `
Mark,L (mm),W (mm),H (mm),Weight (kg)
A,5100,2000,2100,4.700`,
    ['A 5100x2000x2100 4700'],
  ),
  list(
    'a point as both decimal and thousands mark',
    'm kg',
    `
Mark,L (m),W (m),H (m),Weight (kg)
A,6.25,2.4,2.85,12.400
B,1.2,0.8,0.9,350`,
    ['B 1.2x0.8x0.9 350'],
    { red: [2] },
  ),
  list(
    'ft-in and kips',
    'in lb',
    `
Mark,Length (ft-in),Width (ft-in),Height (ft-in),Weight (kips)
A,40-6,8-0,9-6 1/2,41.5`,
    ['A 486x96x114.5 41500'],
  ),
  list(
    'two systems in each cell',
    'mm kg',
    `
Mark,Length mm (in),Width mm (in),Height mm (in),Weight kg (lb)
A,2540 (100),1270 (50),1270 (50),454 (1000)`,
    ['A 2540x1270x1270 454'],
  ),
  list(
    'long tons',
    'ft lb',
    `
Tag,L (ft),W (ft),H (ft),Weight (long tons)
A,40,8,8,10`,
    ['A 40x8x8 22400'],
  ),
  list(
    'metric tons beside feet',
    'ft t',
    `
Tag,L (ft),W (ft),H (ft),Weight tons (metric)
A,40,8,8,10`,
    ['A 40x8x8 10'],
  ),
  list(
    'a second row of units further down',
    'in lb',
    `
Tag,Length,Width,Height,Weight
,in,in,in,lb
A,100,50,50,1000
,(cm),(cm),(cm),(kg)
B,254,127,127,453.59237`,
    ['A 100x50x50 1000', 'B 100x50x50 1000'],
    { skipped: [4] },
  ),

  list(
    'a weight each and for all under one heading, over numbered columns',
    'mm kg',
    `
Марка;Кол-во;Габариты, мм;;;Масса, кг;;Площадь, м2;
;;L;H;W;шт.;всех;шт.;всех
1;2;3;4;5;6;7;8;9
Ф1;2;11800;1900;300;1450;2900;31,5;63`,
    ['Ф1 11800x300x1900 1450 q2'],
    { skipped: [3] },
  ),
  list(
    'notes of units beside other notes',
    'in lb',
    `
,Weight unit:,Pounds (lbs),1=Any side,
,Length unit:,Inches,,2=Keep upright
Name,Length,Width,Height,Weight
Reactor,240,110,140,96000`,
    ['Reactor 240x110x140 96000'],
    { skipped: [1, 2] },
  ),
  list(
    'a unit on the total weight alone',
    'm kg',
    `
Mark,Qty,L m,W m,H m,Unit weight,Total weight (kg)
A,1,2,1,1,3200,3200
B,2,2,1,1,1100,2200`,
    ['A 2x1x1 3200', 'B 2x1x1 1100 q2'],
  ),
  list(
    'a unit on the net weight alone',
    'in lb',
    `
Mark,L in,W in,H in,Net (lb),Gross
A,100,50,50,900,1050`,
    ['A 100x50x50 1050'],
  ),
  list(
    'a note of units beside the header',
    'in lb',
    `
Mark,L,W,H,Weight,,Units: inches / pounds
A,100,50,50,900`,
    ['A 100x50x50 900'],
  ),
];
