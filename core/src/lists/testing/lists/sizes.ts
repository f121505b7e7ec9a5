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
  list(
    'a vessel with and without its saddles',
    'm t',
    `
Tag,Length (m),Width (m),Height (m),Height w/ saddles (m),Weight (t),Weight incl. saddles (t)
V1,20,3.5,3.5,3.9,50,53`,
    ['V1 20x3.5x3.9 53'],
  ),
  list(
    "a skid's own height",
    'm kg',
    `
Tag,Length (m),Width (m),Height (m),Skid height (m),Weight (kg)
A,6,2,3,0.2,9000`,
    ['A 6x2x3 9000'],
  ),
  list(
    'tower sections with two diameters',
    'm t',
    `
Section,Length (m),Top diameter (m),Bottom diameter (m),Weight (t)
T1,22,3.2,4.3,60`,
    ['T1 22x4.3x4.3 60'],
  ),
  list(
    'coils, whose thickness is no height',
    'mm kg',
    `
Coil,Thickness (mm),Width (mm),OD (mm),Weight (kg)
C1,2,1500,1800,21000`,
    ['C1 1800x1500x1800 21000'],
  ),
  list(
    'French initials with the height first',
    'mm kg',
    `
Repère;H x L x P (mm);Poids (kg)
A1;2200 x 3000 x 800;900
A2;W800 x D600 x H2200;400`,
    ['A1 3000x800x2200 900', 'A2 600x800x2200 400'],
  ),
  list(
    'the order of the sides in a note',
    'in lb',
    `
Dimensions are H x W x L in inches
Tag,Dimensions,Weight (lb)
A,90 x 36 x 200,2000`,
    ['A 200x36x90 2000'],
    { skipped: [1] },
  ),
];
