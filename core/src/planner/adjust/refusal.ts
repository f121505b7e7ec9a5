import {
  formatLength,
  formatSize,
  isOver,
  unitLabel,
  type Piece,
  type Placement,
  type PlanInput,
  type UnitRef,
  type Units,
} from '../../model';
import {
  allowanceOf,
  boxesOf,
  brokenLimits,
  envelopeOf,
  describeViolation,
  doorFault,
  fitsEmpty,
  formatFigure,
  LIMIT_WORDS,
  payloadFault,
  rulesOf,
  type LimitName,
  type Vehicle,
} from '../../rules';

function pieceOf(input: PlanInput, unit: UnitRef): Piece {
  return rulesOf(input).pieces.get(unit.pieceId) as Piece;
}

function whyNotOnDeck(input: PlanInput, vehicle: Vehicle, unit: UnitRef, units: Units): string {
  const piece = pieceOf(input, unit);
  const label = unitLabel(piece, unit.unitNo);
  const door = doorFault(vehicle, { placement: unit }, vehicle.cribIn + piece.heightIn);
  if (door) return describeViolation(input, door, units);
  const deckIn = Math.max(...vehicle.segments.map(({ startIn, endIn }) => endIn - startIn));
  const longIn = Math.max(piece.lengthIn, piece.widthIn) + 2 * vehicle.airIn;
  if (isOver(longIn, deckIn)) {
    return `${label} needs ${formatLength(longIn, units, deckIn)} of deck, over the ${formatLength(deckIn, units)} here`;
  }
  const shortIn = Math.min(piece.lengthIn, piece.widthIn) + 2 * vehicle.airIn;
  const width = formatLength(shortIn, units, vehicle.widthIn);
  return `${label} needs ${width} of width, over the ${formatLength(vehicle.widthIn, units)} here`;
}

/** The rule that stops the units going aboard however they are packed, in figures; null if only packing can tell. */
export function plainRefusal(
  input: PlanInput,
  vehicle: Vehicle,
  aboard: readonly UnitRef[],
  arrivals: readonly UnitRef[],
  units: Units,
): string | null {
  const cargoLb = [...aboard, ...arrivals].reduce(
    (weight, unit) => weight + pieceOf(input, unit).weightLb,
    0,
  );
  const payload = payloadFault(vehicle, cargoLb);
  if (payload) return describeViolation(input, payload, units);
  const misfit = arrivals.find((unit) => !fitsEmpty(pieceOf(input, unit), vehicle));
  if (misfit) return whyNotOnDeck(input, vehicle, misfit, units);
  const grossLb = vehicle.tareLb + cargoLb;
  const isShared = aboard.length + arrivals.length > 1;
  if (vehicle.kind === 'barge' || !isShared || !isOver(grossLb, input.limits.grossLb)) return null;
  return `A gross weight of ${formatFigure('grossLb', grossLb, units, input.limits.grossLb)} is over the legal ${formatFigure('grossLb', input.limits.grossLb, units)}, and an overweight load is one piece`;
}

/** Why no packing was found: a permit that the load may not have, or else want of room. */
export function packingRefusal(
  input: PlanInput,
  vehicle: Vehicle,
  aboard: readonly Placement[],
  arrival: UnitRef,
  units: Units,
): string {
  const rules = rulesOf(input);
  const piece = pieceOf(input, arrival);
  const label = unitLabel(piece, arrival.unitNo);
  const boxes = boxesOf(vehicle, aboard, rules.pieces);
  const allowed = boxes.length ? allowanceOf(envelopeOf(vehicle, boxes), input.limits) : input.limits;
  const seats =
    vehicle.kind === 'truck' ? rules.seats(piece).filter((seat) => seat.truck.id === vehicle.id) : [];
  const [mildest] = seats.sort((a, b) => a.excess - b.excess);
  const noRoom = `There is no room for ${label} (${formatSize(piece, units)}) within the deck and the legal size`;
  if (!mildest || seats.some((seat) => !brokenLimits(seat, allowed).length)) {
    return vehicle.kind === 'barge' ? `There is no room for ${label} (${formatSize(piece, units)})` : noRoom;
  }
  const broken = brokenLimits(mildest, allowed);
  const excess = (name: LimitName): string =>
    `${label} would make the ${LIMIT_WORDS[name]} ${formatFigure(name, mildest[name], units, allowed[name])}, over ${formatFigure(name, allowed[name], units)}`;
  const proper = rules.properSeats(piece).filter((seat) => seat.truck.id === vehicle.id);
  if (!proper.length) {
    const spared = broken.find((name) =>
      rules.properSeats(piece).some((seat) => !isOver(seat[name], input.limits[name])),
    );
    return spared
      ? `${excess(spared)}, and another truck spares it that permit`
      : `${excess(broken.includes('heightIn') ? 'heightIn' : broken[0])}, and another truck carries it with less`;
  }
  const envelope = envelopeOf(vehicle, boxes);
  const clashes = proper.every(
    (seat) => brokenLimits({ ...envelope, lengthIn: 0 }, allowanceOf(seat, input.limits)).length,
  );
  return clashes ? `${excess(broken[0])}, and no one piece would need all of that permit` : noRoom;
}
