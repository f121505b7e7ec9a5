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
];
