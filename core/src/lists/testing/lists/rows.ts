import { list } from './sample-list';

export const ROW_LISTS = [
  list(
    "a crane maker's transport sheet",
    'ft lb',
    `
TRANSPORT DATA - CRAWLER CRANE
Component,Qty,Length ft,Width ft,Height ft,Weight lb
Basic crane,,,,,
Upperworks,1,38.5,9.8,10.5,"88,200"
Crawler frame,2,31,4.5,4.6,"44,100"
Counterweights,,,,,
Slab,8,7,7,1.5,"22,000"
* Weights may vary by 3%`,
    ['Upperworks 38.5x9.8x10.5 88200', 'Crawler frame 31x4.5x4.6 44100 q2', 'Slab 7x7x1.5 22000 q8'],
    { skipped: [1, 3, 6, 8] },
  ),
  list(
    'subtotals, a repeated header and a signature',
    'in lb',
    `
Mark,Description,L (in),W (in),H (in),Weight (lb)
A1,Total station crate,40,30,30,200
A2,Skid,100,50,50,1000
,Subtotal area A,,,,1200
Page 1 of 2,,,,,
Mark,Description,L (in),W (in),H (in),Weight (lb)
B1,Skid,100,50,50,3000
3 pieces,,,,,4200
Prepared by:,Shipping desk,,Date:,2026-03-02,`,
    ['A1 40x30x30 200', 'A2 100x50x50 1000', 'B1 100x50x50 3000'],
    { skipped: [4, 5, 6, 8, 9] },
  ),
  list(
    'a total that adds up the sizes too',
    'in lb',
    `
Mark,L (in),W (in),H (in),Weight (lb)
A,100,50,50,1000
B,120,40,30,500
,220,90,80,1500`,
    ['A 100x50x50 1000', 'B 120x40x30 500'],
    { skipped: [4] },
  ),
  list(
    'a second table in other units and another order',
    'in lb',
    `
Mark,Length (in),Width (in),Height (in),Weight (lb)
A,100,50,50,1000

Parts from Europe
Mark,Weight (kg),Height (cm),Width (cm),Length (cm)
B,453.59237,127,127,254`,
    ['A 100x50x50 1000', 'B 100x50x50 1000'],
    { skipped: [4, 5] },
  ),
  list(
    'pieces whose figures are still to come',
    'in lb',
    `
Mark,Description,Qty,L (in),W (in),H (in),Weight (lb)
A,Skid,1,100,50,50,1000
B-2,Gearbox,,,,,
C,Hood,1,TBD,TBD,TBD,TBD
D,Motor,1,,,,1000
E,Fan,1,100,50,50,#REF!`,
    ['A 100x50x50 1000'],
    { red: [3, 4, 5, 6] },
  ),
  list(
    'an address block that mentions weight and size',
    'cm kg',
    `
Shipper:,Example Works,,Gross weight:,"7,750 kg"
Consignee:,Example Mill,,Max length:,5.2 m
Item No,Qty,Description,Length (cm),Width (cm),Height (cm),Weight (kg),Unit price
1,1,Tank,520,230,250,7400,"12,000.00"
2,1 set,Fan,130,130,145,approx. 350,900.00`,
    ['1 520x230x250 7400', '2 130x130x145 350'],
    { skipped: [1, 2] },
  ),
  list(
    'a total that gives the largest sizes',
    'm kg',
    `
Item,L (m),W (m),H (m),Weight (kg)
1,6,2,2,4000
2,8,2,3,5000
,8,2,3,9000
Max,8,2,3,5000`,
    ['1 6x2x2 4000', '2 8x2x3 5000'],
    { skipped: [4, 5] },
  ),
  list(
    'cases with their contents listed below them',
    'cm kg',
    `
Kolli;Inhalt;Menge;L cm;B cm;H cm;Netto kg;Brutto kg
1;Getriebe;1;300;200;200;4000;4600
;Schrauben;200;;;;50;
2;Motor;1;250;150;150;2400;2600`,
    ['1 300x200x200 4600', '2 250x150x150 2600'],
    { skipped: [3] },
  ),
  list(
    'a row filled in only in the other system of units',
    'in lb',
    `
Tag,L (in),L (mm),W (in),W (mm),H (in),H (mm),Wt (lb),Wt (kg)
A,100,2540,50,1270,50,1270,1000,454
B,,2540,,1270,,1270,,454`,
    ['A 100x50x50 1000'],
    { red: [3] },
  ),
  list(
    'a piece with no size yet and "total" in its name',
    'm kg',
    `
Tag,Description,L (m),W (m),H (m),Weight (kg)
A,Skid,6,2,2,4000
B,Total flow meter,TBA,TBA,TBA,900`,
    ['A 6x2x2 4000'],
    { red: [3] },
  ),
];
