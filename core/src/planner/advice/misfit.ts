import { formatLength, formatWeight, isOver, type Piece, type Units } from '../../model';
import { cribUnder, longestSegmentIn, reachFrom, traitsOf, type Pose, type Truck } from '../../rules';

/** Why no truck can carry a piece, and what kind would. */
export interface Misfit {
  cause: string;
  remedy: string;
}

/** The longest footprint that the truck takes in this pose, with all the overhang that it allows. */
function reachOf(truck: Truck, pose: Pose): number {
  const reaches = truck.segments
    .filter((segment) => reachFrom(truck, segment, pose))
    .map(({ startIn }) => truck.lengthIn + truck.maxOverhangIn - startIn);
  return Math.max(longestSegmentIn(truck), ...reaches);
}

function tooLong(
  piece: Piece,
  pose: Pose,
  trucks: readonly Truck[],
  rated: string,
  units: Units,
): Misfit | null {
  const reaches = trucks.map((truck) => reachOf(truck, pose));
  const mostIn = Math.max(...reaches);
  const truck = trucks[reaches.indexOf(mostIn)];
  const neededIn = pose.alongIn + 2 * truck.airIn;
  if (!isOver(neededIn, mostIn)) return null;
  const deckIn = longestSegmentIn(truck);
  const needs = `${truck.airIn ? 'With its air it' : 'It'} needs ${formatLength(neededIn, units, mostIn)} of deck`;
  const overhang = mostIn > deckIn ? `, with ${formatLength(truck.maxOverhangIn, units)} past its tail` : '';
  const bearing =
    piece.bearingIn && mostIn === deckIn && !truck.roof && isOver(piece.bearingIn + truck.airIn, deckIn)
      ? `. No deck holds its ${formatLength(piece.bearingIn, units, deckIn)} bearing length`
      : '';
  return {
    cause: `${needs}, and the longest trailer${rated} takes ${formatLength(mostIn, units)}${overhang}${bearing}`,
    remedy: 'It needs a longer trailer',
  };
}

function pastTheDoor(piece: Piece, pose: Pose, trucks: readonly Truck[], units: Units): Misfit {
  const boxes = trucks.filter((truck) => truck.roof);
  const highestIn = Math.max(...boxes.map(({ roof }) => roof?.insideHeightIn ?? 0));
  const widestIn = Math.max(...boxes.map(({ widthIn }) => widthIn));
  const [cribIn, airIn] = [cribUnder(piece, trucks[0]), trucks[0].airIn];
  const [highIn, wideIn] = [cribIn + piece.heightIn, pose.acrossIn + 2 * airIn];
  const against = (inches: number, doorIn: number, side: string, door: string): string =>
    `is ${formatLength(inches, units, doorIn)} ${side}, and the ${door} door is ${formatLength(doorIn, units)}`;
  const cause = isOver(highIn, highestIn)
    ? `${cribIn ? 'On its cribbing it' : 'It'} ${against(highIn, highestIn, 'high', 'highest')}`
    : isOver(wideIn, widestIn)
      ? `${airIn ? 'With its air it' : 'It'} ${against(wideIn, widestIn, 'wide', 'widest')}`
      : 'It does not pass the door of any van or container that could hold it';
  return {
    cause,
    remedy: boxes.length < trucks.length ? 'It needs a longer open deck' : 'It needs an open deck',
  };
}

export function misfitOf(piece: Piece, trucks: readonly Truck[], units: Units): Misfit {
  if (!trucks.length)
    return {
      cause: 'No truck is switched on for this job',
      remedy: 'It needs one switched on or added in Fleet',
    };
  const strong = trucks.filter((truck) => !isOver(piece.weightLb, truck.payloadLb));
  if (!strong.length) {
    const mostLb = Math.max(...trucks.map((truck) => truck.payloadLb));
    return {
      cause: `${formatWeight(piece.weightLb, units, mostLb)} is over the largest payload, ${formatWeight(mostLb, units)}`,
      remedy: 'It needs a trailer rated for that',
    };
  }
  const { poses } = traitsOf(piece);
  const pose = poses.find(({ alongIn, acrossIn }) => alongIn >= acrossIn) ?? poses[0];
  const rated = strong.length < trucks.length ? ` rated for its ${formatWeight(piece.weightLb, units)}` : '';
  return tooLong(piece, pose, strong, rated, units) ?? pastTheDoor(piece, pose, strong, units);
}
