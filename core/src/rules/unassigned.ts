import { formatLength, formatWeight, isOver, type Piece, type PlanInput, type Units } from '../model';
import { rulesOf } from './job-rules';

import { fitsEmpty } from './seats';
import type { Truck } from './vehicle';

function longestDeckIn(trucks: readonly Truck[]): number {
  return Math.max(...trucks.flatMap((truck) => truck.segments.map(({ startIn, endIn }) => endIn - startIn)));
}

function whyNoTruckCarries(piece: Piece, trucks: readonly Truck[], units: Units): string {
  if (!trucks.length) return 'No truck is switched on for this job. Switch one on, or add one in Fleet';
  const weight = formatWeight(piece.weightLb, units);
  const strong = trucks.filter((truck) => !isOver(piece.weightLb, truck.payloadLb));
  if (!strong.length) {
    const mostLb = Math.max(...trucks.map((truck) => truck.payloadLb));
    const over = formatWeight(piece.weightLb, units, mostLb);
    return `${over} is over the largest payload, ${formatWeight(mostLb, units)}. It needs a trailer rated for that`;
  }
  const lengthIn = Math.max(piece.lengthIn, piece.widthIn) + 2 * strong[0].airIn;
  const deckIn = longestDeckIn(strong);
  if (!isOver(lengthIn, deckIn))
    return 'It does not pass the door of any van or container that could hold it. It needs an open deck';
  const rated = strong.length < trucks.length ? ` rated for its ${weight}` : '';
  const needs = `It needs ${formatLength(lengthIn, units, deckIn)} of deck`;
  return `${needs}, and the longest${rated} is ${formatLength(deckIn, units)}. It needs a longer trailer`;
}

/** Why nothing that is left can take the piece, and what would. */
export function explainUnassigned(input: PlanInput, piece: Piece, units: Units): string {
  const rules = rulesOf(input);
  const proper = rules.properSeats(piece);
  if (!proper.length) {
    const barge = !rules.hulls.length
      ? 'a barge'
      : rules.hulls.some((hull) => fitsEmpty(piece, hull))
        ? 'another barge'
        : 'a larger barge';
    return `${whyNoTruckCarries(piece, rules.trucks, units)}, or ${rules.trucks.length ? '' : 'use '}${barge}.`;
  }
  const names = [...new Set(proper.map((seat) => seat.truck.name))].join(' or ');
  const hasOtherSeats = rules.seats(piece).some((seat) => seat.truck.equipment.ownership === 'broker');
  const brokers = hasOtherSeats
    ? 'on the broker trucks it would need a permit that it can avoid'
    : 'no broker truck can carry it';
  return `Every own ${names} is in use, and ${brokers}. Add a unit, or a broker truck like it.`;
}
