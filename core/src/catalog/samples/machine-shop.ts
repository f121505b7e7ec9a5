import { STARTER_EQUIPMENT } from '../starter-equipment';
import { defineSample } from './sample';

export const MACHINE_SHOP = defineSample(
  {
    id: 'machine-shop',
    name: 'Machine shop',
    summary: 'Machine tools, skidded and crated for export in ocean containers',
    equipmentSwitches: Object.fromEntries(
      STARTER_EQUIPMENT.map(({ id, type }) => [id, type.startsWith('container')]),
    ),
  },
  // prettier-ignore
  [
    ['VMC-1', 'Vertical machining centre, head lowered', 122, 88, 96, 14_800, 2, { cribbed: false }],
    ['HMC-1', 'Horizontal machining centre', 178, 90, 95, 24_500, 1, { cribbed: false }],
    ['TC-1', 'CNC turning centre', 148, 74, 80, 11_600, 3, { cribbed: false }],
    ['LA-1', 'Engine lathe, 24 x 120 in', 196, 52, 62, 8_900, 1, { cg: 76 }],
    ['LA-2', 'Toolroom lathe', 84, 38, 58, 2_700, 2],
    ['ML-1', 'Knee mill, head inverted', 68, 64, 76, 2_900, 3],
    ['GR-1', 'Surface grinder', 104, 72, 78, 6_200, 1],
    ['GR-2', 'Cylindrical grinder', 132, 66, 70, 9_400, 1],
    ['PB-1', 'Press brake, 135 ton', 150, 68, 94, 19_800, 1, { cribbed: false }],
    ['SH-1', 'Plate shear, 10 ft', 146, 78, 70, 15_200, 1, { cribbed: false }],
    ['RD-1', 'Radial drill', 98, 44, 92, 7_700, 1],
    ['SW-1', 'Band saw', 92, 56, 60, 2_400, 2],
    ['CM-1', 'Measuring machine, crated', 86, 68, 92, 4_300, 1],
    ['AC-1', 'Screw compressor with dryer', 78, 42, 68, 1_900, 1],
    ['CC-1', 'Chip conveyor', 124, 30, 56, 850, 5],
    ['SP-1', 'Granite surface plate, crated', 78, 54, 20, 3_900, 2, { stackable: true, tier: 'bottom' }],
    ['TL-1', 'Tooling and fixtures crate', 48, 44, 38, 1_600, 14, { stackable: true, cribbed: false }],
    ['WB-1', 'Benches, knocked down', 74, 38, 30, 700, 6, { stackable: true, tier: 'top' }],
  ],
);
