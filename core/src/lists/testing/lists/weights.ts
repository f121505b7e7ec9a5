import { list } from './sample-list';

export const WEIGHT_LISTS = [
  list(
    'empty and operating weights',
    'ft lb',
    `
Tag,L (ft),W (ft),H (ft),Operating weight (lb),Empty weight (lb)
V-1,60,10,10,240000,85000`,
    ['V-1 60x10x10 85000'],
  ),
  list(
    'a gross weight for the line beside a net weight each',
    'cm kg',
    `
Item,Qty,L cm,W cm,H cm,Unit net weight kg,Gross weight kg
1,4,200,100,100,500,2200
2,1,200,100,100,700,760`,
    ['1 200x100x100 550 q4', '2 200x100x100 760'],
  ),
  list(
    'line weights that the total and the volumes give away',
    'cm kg',
    `
Item,Qty,L cm,W cm,H cm,Gross weight kg,CBM
1,4,200,100,100,2200,8
2,1,200,100,100,760,2
Total,5,,,,2960,10`,
    ['1 200x100x100 550 q4', '2 200x100x100 760'],
    { skipped: [4] },
  ),
  list(
    'weights each that the total confirms',
    'cm kg',
    `
Item,Qty,L cm,W cm,H cm,Weight kg
1,4,200,100,100,550
2,1,200,100,100,760
,5,,,,2960`,
    ['1 200x100x100 550 q4', '2 200x100x100 760'],
    { skipped: [4] },
  ),
  list(
    'a line total headed by its unit alone',
    'in lb',
    `
Mark,Pieces,L in,W in,H in,Total lbs
B1,6,480,12,24,19200`,
    ['B1 480x12x24 3200 q6'],
  ),
  list(
    'weight per foot beside the weight',
    'ft lb',
    `
Mark,Length (ft),Width (ft),Height (ft),Weight per ft (lb),Weight (lb)
B1,40,1,2,80,3200`,
    ['B1 40x1x2 3200'],
  ),
  list(
    'a total for each piece',
    'in lb',
    `
Item,Qty,Total weight each (lb),L (in),W (in),H (in)
1,2,1000,100,50,50`,
    ['1 100x50x50 1000 q2'],
  ),
  list(
    "a careless sum of weights each, beside the lines' weights",
    'cm kg',
    `
Item,Qty,L cm,W cm,H cm,Gross kg,Sum
1,4,200,100,100,550,2200
2,2,200,100,100,300,600
Total,6,,,,850,2800`,
    ['1 200x100x100 550 q4', '2 200x100x100 300 q2'],
    { skipped: [4] },
  ),
  list(
    "the packing's own weight beside the total",
    'm kg',
    `
Tag;L (m);W (m);H (m);Equipment weight (kg);Packing weight (kg);Total weight (kg)
A;6,5;2;2;4.000;500;4.500`,
    ['A 6.5x2x2 4500'],
  ),
  list(
    "a packed crate's weight beside its line's",
    'in lb',
    `
Tag,Qty,L in,W in,H in,Net lb,Crate weight lb,Total weight lb
A,3,100,50,50,900,1000,3000`,
    ['A 100x50x50 1000 q3'],
  ),
  list(
    '"N. Weight" before "G. Weight"',
    'm kg',
    `
Tag,L (m),W (m),H (m),N. Weight (kg),G. Weight (kg)
A,6,2,2,4000,4500`,
    ['A 6x2x2 4500'],
  ),
  list(
    'estimated and actual weights',
    'm kg',
    `
Tag,L (m),W (m),H (m),Est. weight (kg),Actual weight (kg)
A,6,2,2,4000,4650`,
    ['A 6x2x2 4650'],
  ),
];
