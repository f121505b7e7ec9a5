import { cgWindowOf, memoised, type Box, type CgWindow, type LoadReport, type Vehicle } from '../rules';
import { bargeOutline } from './barge-outline';
import type { Outline, Profile } from './outline';
import type { Span } from './shapes';
import { truckOutline } from './truck-outline';
import { clearingOf, type Clearing } from './underside';

/** Room at each end of the vehicle, as a share of its length. The rear holds the height's dimension line. */
const FRONT_MARGIN = 0.01;
const REAR_MARGIN = 0.035;
/** Keeps a short rig from being drawn far larger than the other loads of its plan. */
const SHORTEST_IN = 560;

/** A piece as one view sees it, in inches up that view. */
export interface Silhouette {
  box: Box;
  /** Its place in the loading order, from 1. */
  number: number;
  lowIn: number;
  highIn: number;
  /** From the side only. */
  clearing: Clearing | null;
}

export interface Elevation extends Profile {
  /** Farthest from the eye first. */
  pieces: Silhouette[];
}

/** The vehicle and its cargo, from above and from the left. */
export interface Scene {
  whole: Span;
  /** Of the vehicle, or of the cargo if that passes it. */
  tailIn: number;
  axleGroupsIn: Outline['axleGroupsIn'];
  /** Where the centre of gravity raises no warning. */
  balanced: CgWindow;
  top: Elevation;
  side: Elevation;
}

function withCargo(profile: Profile, pieces: Silhouette[]): Elevation {
  return {
    parts: profile.parts,
    pieces,
    lowIn: Math.min(profile.lowIn, ...pieces.map((piece) => piece.lowIn)),
    highIn: Math.max(profile.highIn, ...pieces.map((piece) => piece.highIn)),
  };
}

/** By the fleet's row, which many loads of a plan share. */
const outlines = new WeakMap<object, Outline>();

function outlineOf(vehicle: Vehicle): Outline {
  if (vehicle.kind === 'barge') return bargeOutline(vehicle);
  const outline = outlines.get(vehicle.equipment) ?? truckOutline(vehicle);
  outlines.set(vehicle.equipment, outline);
  return outline;
}

function buildScene({ vehicle, boxes, overhangIn, cargoLb, cgAboveFloorIn }: LoadReport): Scene {
  const outline = outlineOf(vehicle);
  const top = withCargo(
    outline.top,
    boxes
      .map((box, i) => ({
        box,
        number: i + 1,
        lowIn: box.yIn,
        highIn: box.yIn + box.acrossIn,
        clearing: null,
      }))
      .sort((a, b) => a.box.tier - b.box.tier || a.number - b.number),
  );
  const side = withCargo(
    outline.side,
    boxes
      .map((box, i) => ({
        box,
        number: i + 1,
        lowIn: box.bottomIn,
        highIn: box.topIn,
        clearing: clearingOf(box, outline.frame),
      }))
      .sort((a, b) => b.box.yIn - a.box.yIn || a.number - b.number),
  );
  const tailIn = Math.max(outline.toIn, vehicle.lengthIn + overhangIn);
  // However tall or wide the cargo, neither view comes out higher than it is long.
  const lengthIn = Math.max(
    SHORTEST_IN,
    tailIn - outline.fromIn,
    top.highIn - top.lowIn,
    side.highIn - side.lowIn,
  );
  const fromIn = (outline.fromIn + tailIn - lengthIn) / 2;
  const whole = { fromIn: fromIn - lengthIn * FRONT_MARGIN, toIn: fromIn + lengthIn * (1 + REAR_MARGIN) };
  const balanced = cgWindowOf(vehicle, cargoLb, cgAboveFloorIn);
  return { whole, tailIn, axleGroupsIn: outline.axleGroupsIn, balanced, top, side };
}

/** Remembered, since zooming and panning draw the same report many times a second. */
export const sceneOf = memoised(buildScene);
