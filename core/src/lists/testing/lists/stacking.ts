import { list } from './sample-list';

export const STACKING_LISTS = [
  list(
    '"Do not stack"',
    'in lb',
    `
Mark,L (in),W (in),H (in),Weight (lb),Do not stack
A,100,50,50,900,yes
B,100,50,50,900,no
C,100,50,50,900,`,
    ['A 100x50x50 900', 'B 100x50x50 900 stack', 'C 100x50x50 900'],
  ),
  list(
    'a heading that offers both answers',
    'm kg',
    `
Repère;L (m);l (m);H (m);Poids (kg);Gerbable (oui/non)
A;6;2;2;4000;oui
B;6;2;2;4000;non`,
    ['A 6x2x2 4000 stack', 'B 6x2x2 4000'],
  ),
  list(
    'a count of tiers, where 1 is no yes',
    'in lb',
    `
Tag,L in,W in,H in,lb,Stacking
A,100,50,50,900,1
B,100,50,50,900,3`,
    ['A 100x50x50 900', 'B 100x50x50 900'],
  ),
];
