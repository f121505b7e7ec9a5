import { formatLength, formatWeight, isOver } from '../../model';
import type { Equipment, LegalLimits, Load, Piece, Units } from '../../model';
import { brokenLimits, carrierOf, rulesOf, SUPERLOAD, vehicleUnder } from '../../rules';
import type { LimitName, Seat, Truck } from '../../rules';
import { packedIf } from './beside';
import { curesFor, describeCures, type Cure, type Lever } from './cures';
import { clearanceLevers, handlingLevers, reachLevers, switchLevers, trimLevers } from './levers';
import { isSafe } from './settings';
import { idleUnits, lightestOf, seatsIf, type Situation } from './situation';

/** A piece on a truck, with what the reader wants to know. */
export interface Case {
  situation: Situation;
  load: Load;
  piece: Piece;
  units: Units;
  switchedOff: readonly Equipment[];
}

export interface NearMiss {
  text: string;
  cures: Cure[];
}

const TOO: Record<LimitName, string> = {
  widthIn: 'too wide',
  heightIn: 'too high',
  lengthIn: 'too long',
  grossLb: 'overweight',
};

function leversFor({ situation, piece, units, switchedOff }: Case): Lever[] {
  return [
    ...clearanceLevers(situation.input, units),
    ...switchLevers(switchedOff),
    ...handlingLevers(piece, [], units),
    ...reachLevers(piece, units),
    ...trimLevers(piece, units),
  ];
}

/** The least changes that give the piece such a seat, on a truck that the job could have for it. */
function curesTo(at: Case, isWanted: (seat: Seat) => boolean): Cure[] {
  const { situation, load, piece } = at;
  const isFree = ({ truck }: Seat): boolean =>
    truck.id === load.equipmentId || idleUnits(situation, truck) > 0;
  return curesFor(leversFor(at), (change) =>
    lightestOf(seatsIf(situation.input, piece, change).filter((seat) => isWanted(seat) && isFree(seat))),
  ).filter((cure) => cure.pulls.length > 0 && isSafe(situation, cure));
}

/** `2" too high`, as the piece would be today on the truck of the cure. Null where it could not ride there at all. */
function describeMiss(seats: readonly Seat[], cure: Cure, limits: LegalLimits, units: Units): string | null {
  const near = cure.change.switchOn ? [...seats] : seats.filter(({ truck }) => truck.id === cure.vehicle.id);
  const [seat] = near.sort((a, b) => a.excess - b.excess);
  if (!seat || isOver(seat.truck.lengthIn, limits.lengthIn)) return null;
  const misses = brokenLimits(seat, limits).map(
    (name) =>
      `${(name === 'grossLb' ? formatWeight : formatLength)(seat[name] - limits[name], units)} ${TOO[name]}`,
  );
  return misses.join(' and ') || null;
}

/** What would make a permit piece legal, or failing that, less than a superload. */
export function permitMiss(at: Case): NearMiss | null {
  const { situation, piece, units } = at;
  const { limits } = situation.input;
  const seats = rulesOf(situation.input).seats(piece);
  if (seats.some((seat) => !seat.breaks)) return null;
  const legal = curesTo(at, (seat) => !seat.breaks);
  if (legal.length) {
    const miss = describeMiss(seats, legal[0], limits, units) ?? 'Needs a permit';
    return { text: `${miss}: legal ${describeCures(legal)}.`, cures: legal };
  }
  const isOrdinary = (seat: Seat): boolean => !brokenLimits(seat, SUPERLOAD).length;
  const cures = seats.some(isOrdinary) ? [] : curesTo(at, isOrdinary);
  return cures.length
    ? { text: `A superload: only an ordinary permit ${describeCures(cures)}.`, cures }
    : null;
}

function isSpecial({ equipment, lengthIn }: Truck, limits: LegalLimits): boolean {
  return (
    equipment.type === 'stepDeck' || equipment.type === 'doubleDrop' || isOver(lengthIn, limits.lengthIn)
  );
}

/** What would let a load leave the special trailer hired for this piece, for one that Stack would rather use. */
export function trailerMiss(at: Case): NearMiss | null {
  const { situation, load, piece } = at;
  const { input } = situation;
  const hired = vehicleUnder(input, load);
  if (hired.kind !== 'truck' || carrierOf(hired) !== 'broker' || !isSpecial(hired, input.limits)) return null;
  const seats = rulesOf(input).properSeats(piece);
  const today = seats.find(({ truck }) => truck === hired);
  if (!today) return null;
  const highestIn = Math.max(input.limits.heightIn, load.overallHeightIn);
  const isPlainer = ({ truck, breaks, heightIn, reach }: Seat): boolean =>
    !truck.roof &&
    (!reach || !!today.reach) &&
    truck.tareLb < hired.tareLb &&
    !(breaks & ~today.breaks) &&
    !isOver(heightIn, highestIn);
  if (seats.some(isPlainer)) return null;
  const cures = curesTo(at, isPlainer).filter(({ change, vehicle }) => {
    const packed = packedIf(input, change, vehicle, load.placements);
    return packed !== null && (input.acceptWarnings || !packed.warnings.length);
  });
  return cures.length
    ? { text: `Needs the ${hired.name}, but would ride ${describeCures(cures)}.`, cures }
    : null;
}
