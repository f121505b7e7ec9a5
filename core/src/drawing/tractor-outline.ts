import { slab, symmetric, type Part } from './outline';

export const TRACTOR_AHEAD_OF_KINGPIN_IN = 186;
export const TRACTOR_BEHIND_KINGPIN_IN = 50;
export const STEER_AHEAD_OF_KINGPIN_IN = 154;
export const TRACTOR_HEIGHT_IN = 122;
export const TRACTOR_WIDTH_IN = 96;
export const FIFTH_WHEEL_HEIGHT_IN = 48;
export const TYRE_RADIUS_IN = 20;

// A typical day cab, measured from its kingpin.
const AXLES_IN = [-STEER_AHEAD_OF_KINGPIN_IN, -25, 25];
// prettier-ignore
const CAB = [
  -186, 20, -186, 34, -183, 34, -182, 62, -176, 68, -134, 74, -122, 108, -114, 113,
  -72, 113, -68, 109, -68, 20,
];
const WINDOW = [-126, 77, -117, 104, -90, 104, -90, 77];

function fromKingpin(points: number[], kingpinIn: number): number[] {
  return points.map((value, i) => (i % 2 ? value : value + kingpinIn));
}

/** The tractor's and the trailer's, with the tyres together and the hubs together, so that each are one shape. */
export function wheelsFromSide(kingpinIn: number, trailerAxlesIn: number[], trailerRadius: number): Part[] {
  const wheels = [
    ...AXLES_IN.map((x) => ({ x: kingpinIn + x, radius: TYRE_RADIUS_IN })),
    ...trailerAxlesIn.map((x) => ({ x, radius: trailerRadius })),
  ];
  return [
    ...wheels.map(({ x, radius }): Part => ({ role: 'wheel', x, up: radius, radius })),
    ...wheels.map(({ x, radius }): Part => ({ role: 'hub', x, up: radius, radius: radius * 0.42 })),
  ];
}

export function wheelsFromAbove(x: number, radius: number, centreIn: number): Part[] {
  const half = TRACTOR_WIDTH_IN / 2;
  return [centreIn - half, centreIn + half - 20].map((edge) =>
    slab('wheel', x - radius, x + radius, edge, edge + 20),
  );
}

export function tractorFromSide(kingpinIn: number): Part[] {
  return [
    slab('rig', kingpinIn - 68, kingpinIn + TRACTOR_BEHIND_KINGPIN_IN, 26, 38),
    slab('rig', kingpinIn - 16, kingpinIn + 16, 38, FIFTH_WHEEL_HEIGHT_IN),
    slab('rig', kingpinIn - 66, kingpinIn - 60, 38, TRACTOR_HEIGHT_IN),
    { role: 'rig', points: fromKingpin(CAB, kingpinIn) },
    { role: 'glass', points: fromKingpin(WINDOW, kingpinIn) },
  ];
}

export function tractorFromAbove(kingpinIn: number, centreIn: number): Part[] {
  // prettier-ignore
  return [
    ...AXLES_IN.flatMap((x) => wheelsFromAbove(kingpinIn + x, TYRE_RADIUS_IN, centreIn)),
    slab('rig', kingpinIn - 68, kingpinIn + TRACTOR_BEHIND_KINGPIN_IN, centreIn - 17, centreIn + 17),
    symmetric('rig', centreIn, [
      [kingpinIn - 186, 26], [kingpinIn - 178, 34], [kingpinIn - 136, 38], [kingpinIn - 130, 45], [kingpinIn - 68, 45],
    ]),
    symmetric('glass', centreIn, [[kingpinIn - 132, 34], [kingpinIn - 119, 38]]),
  ];
}
