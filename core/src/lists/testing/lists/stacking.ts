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
];
