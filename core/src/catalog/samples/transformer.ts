import { defineSample } from './sample';

export const TRANSFORMER = defineSample(
  {
    id: 'transformer',
    name: 'Power transformer',
    summary: 'A 90 MVA transformer and its accessories, listed in metric',
    units: 'metric',
  },
  // prettier-ignore
  [
    ['T-01', 'Main tank, drained, under dry air', 6_900, 2_950, 3_650, 71_500, 1, { cg: 3_250 }],
    ['T-02', 'Conservator', 4_600, 1_350, 1_550, 1_450, 1],
    ['T-03', 'Radiator bank in frame', 3_300, 1_180, 1_150, 2_100, 8, { stackable: true }],
    ['T-04', 'HV bushing, crated', 4_400, 720, 760, 390, 3, { mayTurn: false }],
    ['T-05', 'LV bushing, crated', 1_900, 560, 600, 140, 3, { stackable: true, tier: 'top' }],
    ['T-06', 'Neutral bushing, crated', 1_700, 520, 560, 110, 1, { stackable: true, tier: 'top' }],
    ['T-07', 'Bushing turret', 1_150, 950, 1_250, 480, 3],
    ['T-08', 'Cooling fans, case of 4', 2_050, 1_100, 1_050, 420, 3, { stackable: true }],
    ['T-09', 'Control cabinet', 1_650, 900, 2_150, 620, 1],
    ['T-10', 'Surge arrester, crated', 2_700, 620, 640, 210, 3, { stackable: true, tier: 'top', mayTurn: false }],
    ['T-11', 'Header pipes and supports', 5_200, 1_100, 850, 1_650, 2, { stackable: true, tier: 'bottom' }],
    ['T-12', 'Insulating oil, 1,000 l tote', 1_200, 1_000, 1_160, 940, 18, { cribbed: false }],
    ['T-13', 'Gaskets, gauges and spares', 1_600, 1_100, 950, 380, 2, { stackable: true }],
  ],
);
