import { TIER_WORDS } from '../../lists/figures/handling-words';
import { HANDLING_FIELDS, unisolated, type Handling, type Piece, type Units } from '../../model';
import type { StrandedUnit, UnreadRow } from '../paperwork';
import { exact, measuresIn, yesNo, type Column, type Measures } from './measures';

function pieceColumns({ inches, pounds }: Measures): Column<Piece>[] {
  return [
    ['Mark', (piece) => piece.mark],
    ['Description', (piece) => piece.description],
    inches('Length', (piece) => piece.lengthIn),
    inches('Width', (piece) => piece.widthIn),
    inches('Height', (piece) => piece.heightIn),
    pounds('Weight each', (piece) => piece.weightLb),
    ['Qty', (piece) => piece.qty],
    ['Stackable', (piece) => yesNo(piece.stackable)],
    ['Included', (piece) => yesNo(piece.included)],
  ];
}

/** Under the heads that the importer takes without asking. */
function handlingColumns({ inches }: Measures): Record<keyof Handling, Column<Piece>> {
  return {
    tier: ['Tier', ({ tier }) => (tier ? TIER_WORDS[tier] : null)],
    mayTurn: ['May turn', ({ mayTurn }) => yesNo(mayTurn !== false)],
    cribbed: ['Cribbed', ({ cribbed }) => yesNo(cribbed !== false)],
    cgIn: inches('CG from front', ({ cgIn }) => cgIn),
    bearingIn: inches('Bearing length', ({ bearingIn }) => bearingIn),
    group: ['Load group', ({ group }) => group ?? null],
  };
}

/** A handling column that no piece uses is left out. */
export function listColumns(pieces: readonly Piece[], units: Units): Column<Piece>[] {
  const measures = measuresIn(units, exact);
  const handling = handlingColumns(measures);
  const used = HANDLING_FIELDS.filter((field) => pieces.some((piece) => piece[field] !== undefined));
  return [...pieceColumns(measures), ...used.map((field) => handling[field])];
}

export const STRANDED_COLUMNS: Column<StrandedUnit>[] = [
  ['Piece', ({ label }) => unisolated(label)],
  ['Description', ({ piece }) => piece.description],
  ['Reason', ({ reason }) => reason],
];

export const UNREAD_COLUMNS: Column<UnreadRow>[] = [
  ['Row', ({ row }) => row],
  ['Mark', ({ cells }) => cells?.mark ?? null],
  ['Description', ({ cells }) => cells?.description ?? null],
  ['Reason', ({ reason }) => reason],
];
