import { defineSample } from './sample';

export const ASPHALT_PLANT = defineSample(
  {
    id: 'asphalt-plant',
    name: 'Asphalt plant',
    summary: 'A 300 ton-an-hour drum plant by road, with wide, tall and heavy permits',
  },
  // prettier-ignore
  [
    ['DR-1', 'Drum mixer on frame', 564, 126, 132, 84_000, 1, { cg: 258 }],
    ['BU-1', 'Burner with blower', 168, 72, 84, 6_800, 1],
    ['BH-1', 'Baghouse, upper section', 456, 138, 122, 38_500, 1],
    ['BH-2', 'Baghouse hopper with screws', 456, 138, 88, 19_400, 1],
    ['FN-1', 'Exhaust fan and motor', 126, 90, 104, 9_200, 1],
    ['SK-1', 'Exhaust stack section', 240, 58, 58, 2_900, 2],
    ['DU-1', 'Duct section', 180, 60, 60, 2_100, 4],
    ['SI-1', 'Storage silo, 200 ton', 552, 144, 144, 41_000, 2],
    ['SL-1', 'Silo leg frame', 168, 96, 24, 4_600, 4, { stackable: true }],
    ['BA-1', 'Silo batcher', 84, 72, 78, 3_300, 2],
    ['DC-1', 'Drag conveyor, head section', 540, 52, 56, 22_500, 1, { cg: 225 }],
    ['DC-2', 'Drag conveyor, boot section', 480, 52, 60, 19_800, 1],
    ['CF-1', 'Cold feed bin with feeder', 168, 120, 98, 8_900, 5],
    ['RB-1', 'Recycle bin with grizzly', 180, 120, 104, 12_400, 1],
    ['CV-1', 'Conveyor truss section', 480, 46, 40, 4_300, 5, { stackable: true }],
    ['SC-1', 'Scalping screen', 170, 78, 66, 7_100, 1],
    ['AC-1', 'Asphalt cement tank, 25,000 gal', 492, 126, 130, 27_000, 2],
    ['HO-1', 'Hot oil heater skid', 156, 72, 80, 6_400, 1, { cribbed: false }],
    ['CH-1', 'Control house', 336, 120, 122, 17_500, 1, { cribbed: false }],
    ['TS-1', 'Truck scale deck', 280, 66, 16, 7_900, 6, { stackable: true }],
    ['WK-1', 'Walkways and stairs, bundled', 240, 48, 36, 2_800, 4, { stackable: true, tier: 'top' }],
    ['EX-1', 'Yard excavator, boom folded', 372, 102, 118, 38_600, 1, { cribbed: false, cg: 125, bearing: 190 }],
    ['CB-1', 'Cable and parts crate', 96, 48, 48, 2_200, 5, { stackable: true, tier: 'top' }],
  ],
);
