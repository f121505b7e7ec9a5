import { list } from './sample-list';

export const SIZE_LISTS = [
  list(
    'a header over three rows',
    'mm kg',
    `
,,Shipping data,,,
No,Name,Dimensions,,,Weight
,,L,W,H,
,,mm,mm,mm,kg
1,Fan,1300,1300,1450,350`,
    ['1 1300x1300x1450 350'],
    { skipped: [1] },
  ),
  list(
    'sizes in another order',
    'mm kg',
    `
Panel,H x W x D (mm),Mass (kg)
MCC-1,2300 x 4800 x 600,2100`,
    ['MCC-1 600x4800x2300 2100'],
  ),
  list(
    'sizes with their letters and units',
    'in lb',
    `
Tag,Dims,Weight
A,"120""L x 48""W x 50""H",900 lb
B,H 50 x L 120 x W 48 in,0.45 short tons
C,"10' x 4' x 4'-2""",900#
D,3048x1219.2x1270mm,900 lbs.
E,Ø 48 x 120 in,900 lb`,
    ['A 120x48x50 900', 'B 120x48x50 900', 'C 120x48x50 900', 'D 120x48x50 900'],
    { red: [6] },
  ),
  list(
    '"Dimensions" merged over three columns',
    'cm kg',
    `
No.,Description,Dimensions (cm),,,,,Gross (kg)
1,Crate,520,x,230,x,250,7400`,
    ['1 520x230x250 7400'],
  ),
  list(
    'vessels by diameter',
    'ft lb',
    `
Tag,Length (ft),Diameter (ft),Shipping weight (lb),Operating weight (lb)
V-1,60,10,85000,240000`,
    ['V-1 60x10x10 85000'],
  ),
  list(
    'width, depth and height',
    'in lb',
    `
Model,Width (in),Depth (in),Height (in),Weight (lb)
UPS-1,60,36,80,2200`,
    ['UPS-1 36x60x80 2200'],
  ),
  list(
    'centres of gravity beside the sizes',
    'mm t',
    `
Tag,CoG length (mm),CoG height (mm),Length (mm),Width (mm),Height (mm),Weight (t)
T-1,4100,1900,8200,3400,4300,"96,500"`,
    ['T-1 8200x3400x4300 96.5'],
  ),
  list(
    'bare and packed sizes',
    'm kg',
    `
Tag,Equipment dimensions (mm),,,Packing dimensions (mm),,,Weight (kg),
,L,W,H,L,W,H,Net,Gross
A,5000,2000,2000,5200,2200,2300,4000,4400`,
    ['A 5.2x2.2x2.3 4400'],
  ),
];
