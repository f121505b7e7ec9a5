import type { Limits, Piece, PlanInput } from '../../model';
import {
  longestSegmentIn,
  memoised,
  OVER_GROSS,
  rulesOf,
  unitsOf,
  type Envelope,
  type Truck,
} from '../../rules';
import { isLegalEmpty, sharedPayloadLb, SLACK, type Deck, type Fleet } from './fleet';
import type { Kind } from './kinds';

/** A way for a piece to leave its segment. It still covers `along - lostIn` of one segment, or `coveredIn`. */
interface Reach {
  fromIn: number;
  toIn: number;
  lostIn: number;
  coveredIn: number;
}

/** A deck under the legal limits, or under the best allowance of the pieces that break one set of them on it. */
export interface Rig {
  deck: Deck;
  deckIndex: number;
  payloadLb: number;
  allowed: Omit<Envelope, 'grossLb'>;
  /** One of them is aboard. None for a legal rig. */
  governors: Kind[];
  /** Past the tail or over levellers, and on a bearing length. */
  reach: Reach;
  bearing: Reach;
  /** Whether a piece of the job may leave its segment. */
  isBridged: boolean;
}

/** A kind that no broker's truck plainly takes may have to ride alone. */
export interface Seating {
  rigs: Rig[];
  awkward: Kind[];
}

interface LegalFloor {
  payloadLb: number;
  alongIn: number;
  acrossIn: number;
  heightIn: number;
  isHired: boolean;
}

/** Each segment on which a piece rides legally, the brokers' first and the roomiest of those first. */
const legalFloorsOf = memoised((input: PlanInput): LegalFloor[] =>
  rulesOf(input)
    .trucks.filter((truck) => isLegalEmpty(truck, input))
    .flatMap((truck) =>
      truck.segments.map(({ startIn, endIn, heightIn }) => ({
        payloadLb: sharedPayloadLb(truck),
        alongIn: endIn - startIn,
        acrossIn: Math.min(input.limits.widthIn, truck.roof ? truck.widthIn : Infinity),
        heightIn: truck.roof ? truck.roof.insideHeightIn : input.limits.heightIn - heightIn,
        isHired: unitsOf(truck) === Infinity,
      })),
    )
    .sort((a, b) => Number(b.isHired) - Number(a.isHired) || b.alongIn - a.alongIn),
);

/** Saves working out the seats of a piece that is plainly legal. */
function plainFloorFor(
  kind: Kind,
  floors: readonly LegalFloor[],
  { truckAirIn }: PlanInput['clearance'],
): LegalFloor | null {
  const { lengthIn, widthIn, mayTurn }: Piece = kind.piece;
  const isTurned = widthIn > lengthIn && mayTurn !== false;
  const alongIn = (isTurned ? widthIn : lengthIn) + 2 * truckAirIn;
  const acrossIn = (isTurned ? lengthIn : widthIn) + 2 * truckAirIn;
  const heightIn = kind.heightIn + SLACK / 2;
  for (let i = 0; i < floors.length; i++) {
    const floor = floors[i];
    if (heightIn > floor.heightIn || acrossIn > floor.acrossIn) continue;
    if (alongIn <= floor.alongIn && kind.weightLb <= floor.payloadLb) return floor;
  }
  return null;
}

function noReach(): Reach {
  return { fromIn: Infinity, toIn: 0, lostIn: 0, coveredIn: Infinity };
}

function rigOf(deck: Deck, deckIndex: number, { widthIn, heightIn, lengthIn }: Limits): Rig {
  return {
    deck,
    deckIndex,
    payloadLb: deck.payloadLb,
    allowed: { widthIn, heightIn, lengthIn, spanIn: lengthIn },
    governors: [],
    reach: noReach(),
    bearing: noReach(),
    isBridged: false,
  };
}

function widen(reach: Reach, fromIn: number, toIn: number, lostIn: number, coveredIn: number): void {
  if (toIn <= fromIn) return;
  if (fromIn < reach.fromIn) reach.fromIn = fromIn;
  if (toIn > reach.toIn) reach.toIn = toIn;
  if (lostIn > reach.lostIn) reach.lostIn = lostIn;
  if (coveredIn < reach.coveredIn) reach.coveredIn = coveredIn;
}

function addReaches(rig: Rig, truck: Truck): void {
  if (truck.roof) return;
  const { segments, lengthIn, equipment } = truck;
  const fromIn = longestSegmentIn(truck);
  const endIn = Math.min(rig.allowed.lengthIn, lengthIn + truck.maxOverhangIn) + SLACK;
  widen(rig.bearing, fromIn, endIn, 0, Infinity);
  if (equipment.type === 'doubleDrop') return;
  widen(rig.reach, fromIn, endIn - segments[segments.length - 1].startIn, endIn - lengthIn, Infinity);
  if (equipment.levellers && segments.length > 1)
    widen(
      rig.reach,
      fromIn,
      endIn,
      segments[0].endIn + SLACK,
      segments[1].endIn - segments[1].startIn - SLACK,
    );
}

/** Sets how much of each kind is sure to lie on one segment, and marks the rigs on which that is not all of it. */
function settleReaches(kinds: readonly Kind[], rigs: readonly Rig[]): void {
  const reachesFromIn = Math.min(...rigs.map((rig) => rig.reach.fromIn));
  for (let k = 0; k < kinds.length; k++) {
    const kind = kinds[k];
    const { alongIn, bearingIn } = kind;
    const wholeIn = alongIn + kind.playIn;
    kind.onDeckIn = alongIn;
    if (wholeIn <= reachesFromIn && bearingIn === Infinity) continue;
    for (let i = 0; i < rigs.length; i++) {
      const { reach, bearing } = rigs[i];
      const reaches = wholeIn > reach.fromIn && alongIn <= reach.toIn;
      const bears = bearingIn < Infinity && wholeIn > bearing.fromIn && alongIn <= bearing.toIn;
      if (reaches)
        kind.onDeckIn = Math.max(0, Math.min(kind.onDeckIn, alongIn - reach.lostIn, reach.coveredIn));
      if (bears) kind.onDeckIn = Math.max(0, Math.min(kind.onDeckIn, bearingIn - 2 * SLACK));
      if (reaches || bears) rigs[i].isBridged = kind.overhangs = true;
    }
  }
}

/** Every rig that two or more of these pieces could share. */
export function seatingOf(input: PlanInput, fleet: Fleet, kinds: readonly Kind[]): Seating {
  const { decks } = fleet;
  const { limits } = input;
  const floors = legalFloorsOf(input);
  const rigs = decks.map((deck, i) => rigOf(deck, i, limits)).filter(({ deck }) => deck.isLegal);
  const governed: (Rig | undefined)[][] = decks.map(() => []);
  const awkward: Kind[] = [];
  let unhirable = 0;
  for (const kind of kinds) {
    const floor = plainFloorFor(kind, floors, input.clearance);
    if (floor?.isHired) continue;
    awkward.push(kind);
    let isHirable = false;
    let deckIndex: number | undefined;
    let truck: Truck | undefined;
    for (const seat of floor ? [] : rulesOf(input).properSeats(kind.piece)) {
      if (seat.truck !== truck) {
        truck = seat.truck;
        deckIndex = fleet.deckIndexOf.get(truck);
        isHirable ||= truck.equipment.ownership === 'broker';
      }
      if (deckIndex === undefined || !seat.breaks || seat.breaks & OVER_GROSS) continue;
      let rig = governed[deckIndex][seat.breaks];
      if (!rig)
        rigs.push((rig = governed[deckIndex][seat.breaks] = rigOf(decks[deckIndex], deckIndex, limits)));
      const { allowed, governors } = rig;
      if (governors[governors.length - 1] !== kind) {
        governors.push(kind);
        kind.governed.push(rigs.indexOf(rig));
      }
      if (seat.widthIn > allowed.widthIn) allowed.widthIn = seat.widthIn;
      if (seat.heightIn > allowed.heightIn) allowed.heightIn = seat.heightIn;
      if (seat.lengthIn > allowed.lengthIn) allowed.lengthIn = seat.lengthIn;
      if (seat.spanIn > allowed.spanIn) allowed.spanIn = seat.spanIn;
    }
    if (!isHirable) unhirable += kind.count;
  }
  // Pieces with no broker to turn to may share a load that has a warning.
  const isBalanced = !input.acceptWarnings && unhirable < 2;
  for (const rig of rigs) {
    if (isBalanced) rig.payloadLb = rig.deck.balancedLb;
    for (const truck of rig.deck.trucks) addReaches(rig, truck);
  }
  settleReaches(kinds, rigs);
  return { rigs, awkward };
}
