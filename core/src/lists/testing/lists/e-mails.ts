import { list } from './sample-list';

export const E_MAIL_LISTS = [
  list(
    'one piece a line, between a greeting and a name',
    'in lb',
    `
Hi,

Pump skid 20'6" x 8' x 7'4" 12,500 lbs
Control house 30 ft x 10 ft x 11 ft, 18,000#
Gearbox 4,000 lbs, dims to follow
Hook block - dims to follow

Thanks
Shipping desk`,
    ['Pump skid 246x96x88 12500', 'Control house 360x120x132 18000'],
    { red: [5, 6], skipped: [1, 8, 9] },
  ),
  list(
    'counts, bullets and remarks in an e-mail',
    'in lb',
    `
- 2 x Crawler frame 31’ x 4’6” x 4’ – 44,100 lbs each
- (8) Slab: 84 x 84 x 18 in @ 22,000 lb, stackable
1. Beam W24x68 40'x1'x2' 2720 lbs qty 6
2) 10 ton hoist 48"L x 36"W x 30"H weight 850 lbs x3
Tank, 20' long, 8' wide, 9' high, 7,000 lbs
Mat 20' x 4' x 1' 4 pcs 16,000 lbs total
Total 310,000 lbs`,
    [
      'Crawler frame 372x54x48 44100 q2',
      'Slab 84x84x18 22000 q8 stack',
      'Beam W24x68 480x12x24 2720 q6',
      '10 ton hoist 48x36x30 850 q3',
      'Tank 240x96x108 7000',
    ],
    { red: [6], skipped: [7] },
  ),
  list(
    'metric lines with two weights',
    'm kg',
    `
Mixer 3,4 x 2,1 x 2,6 m 4 200 kg
Blower 1800x1250x1100mm net 600 kg, gross 650 kg
Crate 3 12,5 t (27,558 lbs) 6m x 2m x 2m`,
    ['Mixer 3.4x2.1x2.6 4200', 'Blower 1.8x1.25x1.1 650', 'Crate 3 6x2x2 12500'],
  ),
  list(
    'typed commas beside a thousands comma',
    'in lb',
    `
Name, Length, Width, Height, Weight (lb), Qty
Pump skid, 20'6", 8', 7'4", 12,500, 2
Fan, 5', 5', 5', 9,000`,
    ['Pump skid 246x96x88 12500 q2', 'Fan 60x60x60 9000'],
  ),
  list(
    'sides named one by one',
    'in lb',
    `
Excavator 320 - L 31'3" W 10'5" H 9'11" - 49,600 lbs
Dozer D6: Length 18 ft, Width 10 ft, Height 10.5 ft, Weight 48,000 lb`,
    ['Excavator 320 375x125x119 49600', 'Dozer D6 216x120x126 48000'],
  ),
];
