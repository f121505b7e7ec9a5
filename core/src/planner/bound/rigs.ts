import type { Limits, PlanInput } from '../../model';
import { OVER_GROSS, rulesOf, type Envelope, type Seat, type Truck } from '../../rules';
import type { Deck, Fleet } from './fleet';
import type { Kind } from './kinds';
import { legalFloorsOf, plainFloorFor } from './legal-floors';
import { noReach, settleReaches, type Reach } from './reach';

/** A deck under the legal limits, or under the best allowance of the pieces that break one set of them on it. */
export interface Rig {
  index: number;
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

export interface Seating {
  rigs: Rig[];
  /** The kinds that no broker's truck plainly takes, which may have to ride alone. */
  awkward: Kind[];
}

function rigOf(index: number, deck: Deck, deckIndex: number, { widthIn, heightIn, lengthIn }: Limits): Rig {
  return {
    index,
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

/** Makes the kind a governor of the rig of each of its seats, and says whether a broker has one of them. */
function govern(
  kind: Kind,
  seats: readonly Seat[],
  fleet: Fleet,
  rigFor: (deckIndex: number, breaks: number) => Rig,
): boolean {
  let isHirable = false;
  let truck: Truck | undefined;
  let deckIndex: number | undefined;
  for (let i = 0; i < seats.length; i++) {
    const seat = seats[i];
    if (seat.truck !== truck) {
      truck = seat.truck;
      deckIndex = fleet.deckIndexOf.get(truck);
      isHirable ||= truck.equipment.ownership === 'broker';
    }
    if (deckIndex === undefined || seat.breaks === 0 || seat.breaks & OVER_GROSS) continue;
    const { index, allowed, governors } = rigFor(deckIndex, seat.breaks);
    if (governors[governors.length - 1] !== kind) {
      governors.push(kind);
      kind.governed.push(index);
    }
    if (seat.widthIn > allowed.widthIn) allowed.widthIn = seat.widthIn;
    if (seat.heightIn > allowed.heightIn) allowed.heightIn = seat.heightIn;
    if (seat.lengthIn > allowed.lengthIn) allowed.lengthIn = seat.lengthIn;
    if (seat.spanIn > allowed.spanIn) allowed.spanIn = seat.spanIn;
  }
  return isHirable;
}

/** Every rig that two or more of these pieces could share. It tells each kind how it may ride on them. */
export function seatingOf(input: PlanInput, fleet: Fleet, kinds: readonly Kind[]): Seating {
  const { decks } = fleet;
  const rigs: Rig[] = [];
  const byBreaks: (Rig | undefined)[][] = decks.map(() => []);
  const rigFor = (deckIndex: number, breaks: number): Rig => {
    let rig = byBreaks[deckIndex][breaks];
    if (!rig) {
      rig = byBreaks[deckIndex][breaks] = rigOf(rigs.length, decks[deckIndex], deckIndex, input.limits);
      rigs.push(rig);
    }
    return rig;
  };
  decks.forEach(({ isLegal }, deckIndex) => isLegal && rigFor(deckIndex, 0));
  const floors = legalFloorsOf(input);
  const awkward: Kind[] = [];
  let unhirable = 0;
  for (const kind of kinds) {
    const floor = plainFloorFor(kind, floors, input.clearance);
    if (floor?.isHired) continue;
    awkward.push(kind);
    if (floor || !govern(kind, rulesOf(input).properSeats(kind.piece), fleet, rigFor))
      unhirable += kind.count;
  }
  // Pieces with no broker to turn to may share a load that has a warning.
  if (!input.acceptWarnings && unhirable < 2) for (const rig of rigs) rig.payloadLb = rig.deck.balancedLb;
  settleReaches(kinds, rigs);
  return { rigs, awkward };
}
