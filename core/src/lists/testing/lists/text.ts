import { list } from './sample-list';

export const TEXT_LISTS = [
  list(
    "a steel detailer's list",
    'in lb',
    `
PC MK,DESCRIPTION,QTY,L,W,H,WT EA,TOTAL WT,STACK?
007,Girder,2,"40'-6""","2'-0""","3' 4 1/2""","12,500#","25,000#",N
1.10,Bin,1,18 ft 3 in,8’ 6”,9',"7,250 lbs","7,250 lbs",Y
,TOTAL,3,,,,,"32,250",`,
    ['007 486x24x40.5 12500 q2', '1.10 219x102x108 7250 stack'],
    { skipped: [4] },
  ),
  list(
    'a database export',
    'in lb',
    `
piece_id,pieceName,lengthIn,width_in,HEIGHT_IN,weightLb,quantity,is_stackable
17,Skid,144,72,66,8200.0,2.0,TRUE`,
    ['17 144x72x66 8200 q2 stack'],
  ),
  list(
    'a thousands comma without quotes',
    'in lb',
    `
Mark,L (in),W (in),H (in),Weight (lb),Qty,Notes
A,100,50,50,900,1,
B,100,50,50,12,500,1,
C,100,50,50,800,1,`,
    ['A 100x50x50 900', 'C 100x50x50 800'],
    { red: [3] },
  ),
  list(
    'a thousands comma without quotes, in every row',
    'in lb',
    `
Mark,L (in),W (in),H (in),Weight (lb),Qty,Notes
B,100,50,50,12,500,1,`,
    [],
    { red: [2] },
  ),
  list(
    'a stray quote',
    'in lb',
    `
Mark,Description,L (in),W (in),H (in),Weight (lb)
A,"Big" tank,100,50,50,900
B,"6 inch pipe,100,50,50,800
C,"Skid, small",100,50,50,700`,
    ['A 100x50x50 900', 'B 100x50x50 800', 'C 100x50x50 700'],
  ),
  list(
    'columns lined up in an e-mail',
    'ft lb',
    `
Hello, here is the list:

Tag    Description    Length ft   Width ft   Height ft   Weight lb   Qty
T1     Crane mat      20          4          1           4,000       8
T2     Hopper         14.5                   9           6,100       1

Thanks`,
    ['T1 20x4x1 4000 q8'],
    { red: [5], skipped: [1, 7] },
  ),
  list(
    'a Markdown table',
    'm kg',
    `
| Tag | L (m) | W (m) | H (m) | kg |
|---|---|---|---|---|
| T1 | 6.1 | 2.4 | 2.6 | 4,000 |`,
    ['T1 6.1x2.4x2.6 4000'],
    { skipped: [2] },
  ),
  list(
    'ditto marks',
    'in lb',
    `
Mark,Description,L (in),W (in),H (in),Weight (lb)
A,Skid,100,50,50,900
B,",110,50,50,950
C,",120,50,50,990
D,",",50,50,990`,
    ['A 100x50x50 900', 'B 110x50x50 950', 'C 120x50x50 990'],
    { red: [5] },
  ),

  list(
    'an open quote that an inch mark closes, beside a cell of two lines',
    'in lb',
    `
Mark,Description,L (in),W (in),H (in),Weight (lb)
A,"Skid, with
two pumps",100,50,50,900
B,"A frame,100,50,50,800
C,Tank,100,50,50,700
D,Pipe 12",100,50,50,600`,
    ['A 100x50x50 900', 'B 100x50x50 800', 'C 100x50x50 700', 'D 100x50x50 600'],
  ),
  list(
    'an open quote that the next row closes',
    'in lb',
    `
Mark;L (in);W (in);H (in);Weight (lb);Description
B;100;50;50;800;"A frame
D;100;50;50;600;Pipe 12"`,
    ['B 100x50x50 800', 'D 100x50x50 600'],
  ),
  list(
    'units in the cells, among many columns of text',
    'in lb',
    `
Mark,Length,Width,Height,Weight${',Vendor,Area,Status'.repeat(5)}
A,100 in,40 in,30 in,1000 lb${',Works,North,Ready'.repeat(5)}
B,100 in,40 in,30 in,1100 lb${',Works,North,Ready'.repeat(5)}`,
    ['A 100x40x30 1000', 'B 100x40x30 1100'],
  ),
  list(
    'a space beside a point or a comma',
    'm kg',
    `
No;Size (m);Gross weight (kg)
1;1.8*1. 25*1 .1;12, 500
2;2*2*2;1200, 1300`,
    ['1 1.8x1.25x1.1 12500'],
    { red: [3] },
  ),
  list(
    'a thousands comma that fills a blank quantity',
    'in lb',
    `
Mark,L (in),W (in),H (in),Weight (lb),Qty
A,246,96,88,12,500`,
    [],
    { red: [2] },
  ),
  list(
    'a code fence, and padding by NUL',
    'in lb',
    '```\nMark,L in,W in,H in,lb\nA\0\0,100,50,50,900\n```',
    ['A 100x50x50 900'],
    { skipped: [1, 4] },
  ),
];
