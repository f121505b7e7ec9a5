import { list } from './sample-list';

export const QUANTITY_LISTS = [
  list(
    "a forwarder's list with packages and their contents",
    'cm kg',
    `
Case No.,Description of Goods,Q'ty,No. of Pkgs,N.W. (KGS),G.W. (KGS),Meas. (L*W*H) CM,CBM
A-1,Bolts,4000,1,800,860,120*100*90,1.08
A-2,Valves,24,1,"1,150","1,260",200*110*100,2.2
,Total: 2 cases,,2,"1,950","2,120",,3.28`,
    ['A-1 120x100x90 860', 'A-2 200x110x100 1260'],
    { skipped: [4] },
  ),
  list(
    '"No." as the count of pieces',
    'in lb',
    `
Mark,No. Req'd,Description,Length (in),Width (in),Height (in),Wt. (lb)
B1,6,Beam,480,12,24,3200`,
    ['B1 480x12x24 3200 q6'],
  ),
  list(
    '"# of pcs" and "Wt/pc"',
    'in lb',
    `
Line #,# Pcs,Commodity,Len ("),Wid ("),Hgt ("),Wt/pc (#),Wt/line (#)
1,6,Beam,480,12,24,3200,19200`,
    ['1 480x12x24 3200 q6'],
  ),
  list(
    'cartons and their contents',
    'cm kg',
    `
Item,Cartons,Pcs/Ctn,Total Qty,L cm,W cm,H cm,G.W./CTN (kg),Total G.W. (kg)
1,4,20,80,100,100,100,55,220`,
    ['1 100x100x100 55 q4'],
  ),
  list(
    'a count that only the weights give away',
    'ft lb',
    `
Mark,No.,L ft,W ft,H ft,Weight each (lb),Total weight (lb)
G1,1,80,2,5,20000,20000
G2,2,60,2,5,15000,30000`,
    ['G1 80x2x5 20000', 'G2 60x2x5 15000 q2'],
  ),
  list(
    'quantities ordered and shipped',
    'in lb',
    `
Part,Qty Ordered,Qty Shipped,L in,W in,H in,lb
A,10,4,100,50,50,900`,
    ['A 100x50x50 900 q4'],
  ),
  list(
    "one machine's quantity beside the job's",
    'm t',
    `
Component,Qty/Unit,Total Q-ty,L (m),W (m),H (m),Weight (t)
Blade,3,12,60,4,3,14`,
    ['Blade 60x4x3 14 q12'],
  ),
  list(
    'a run of cases with its count',
    'cm kg',
    `
Case No.,Qty,L cm,W cm,H cm,Gross kg
1-4,4,200,100,100,500
5,1,200,100,100,700`,
    ['1-4 200x100x100 500 q4', '5 200x100x100 700'],
  ),
  list(
    'numbers that count nothing',
    'cm kg',
    `
No.,Load,Rev,L cm,W cm,H cm,kg
1,2,3,200,100,100,500
2,1,3,200,100,100,700`,
    ['1 200x100x100 500', '2 200x100x100 700'],
  ),

  list(
    'contents, contents a case, and cases',
    'cm kg',
    `
品名,数量,尺寸(cm),单件毛重(kg),总毛重(kg),整箱数量,件数,箱号
阀门,30,160*110*100,900,900,30,1,A1
泵,4,240*120*130,1800,3600,2,2,A2-A3`,
    ['A1 160x110x100 900', 'A2-A3 240x120x130 1800 q2'],
  ),
  list(
    'a count of packages that the weights prove, under an unknown heading',
    'm kg',
    `
Name,Qty,Kiện,L m,W m,H m,Gross each kg,Total gross kg
Valves,30,1,2,1,1,900,900
Pumps,4,2,2,1,1,800,1600`,
    ['Valves 2x1x1 900', 'Pumps 2x1x1 800 q2'],
  ),
  list(
    'packages counted in the packing column',
    'm kg',
    `
Name,Qty,Packing,L m,W m,H m,kg each
Valves,30,1 wooden case,2,1,1,900
Pumps,4,2 crates,2,1,1,800`,
    ['Valves 2x1x1 900', 'Pumps 2x1x1 800 q2'],
  ),
  list(
    'contents under the number of their case',
    'm kg',
    `
Case no,Contents,L m,W m,H m,Gross kg
1,Gearbox,3,2,2,4600
1,Bolts,,,,
2,Motor,,,,`,
    ['1 3x2x2 4600'],
    { skipped: [3], red: [4] },
  ),
  list(
    'months, axles and marks that count nothing',
    'cm kg',
    `
Case No.,L cm,W cm,H cm,kg,Arrival_Month,Lift points,Voltage
1-1,200,100,100,500,6,4,480
1-2,200,100,100,700,9,4,480
2-1,200,100,100,700,9,2,240`,
    ['1-1 200x100x100 500', '1-2 200x100x100 700', '2-1 200x100x100 700'],
  ),
  list(
    'contents below a count of packages',
    'm kg',
    `
Item,Description,Qty,No. of Pkgs,L m,W m,H m,Net kg,Gross kg
1,Bolts,500,1,1,1,1,400,640
,Nuts,500,,,,,200,`,
    ['1 1x1x1 640'],
    { skipped: [3] },
  ),
  list(
    'counts of what a piece has',
    'm kg',
    `
Mark,L m,W m,H m,kg,No. of lift points,Axle count
A,6,2,2,900,4,3`,
    ['A 6x2x2 900'],
  ),
];
