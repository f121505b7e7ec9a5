import { formatLength } from './format';
import type { Units } from './measures';
import { HANDLING_FIELDS, type Handling, type Piece } from './piece';

type Handled = Handling & Pick<Piece, 'stackable'>;

/** "Group 3" for a bare number or letter; a name such as "Seq 2" or "Denver" speaks for itself. */
export function groupLabel(group: string): string {
  return /^([\d.-]+|[a-z])$/i.test(group) ? `Group ${group}` : group;
}

const WORDS: Record<keyof Handling, (piece: Handled, units: Units) => string | false> = {
  tier: ({ tier, stackable }) =>
    stackable && !!tier && (tier === 'top' ? 'Top load only' : 'Bottom load only'),
  mayTurn: ({ mayTurn }) => mayTurn === false && 'Do not turn',
  cribbed: ({ cribbed }) => cribbed === false && 'No cribbing',
  cgIn: ({ cgIn }, units) => typeof cgIn === 'number' && `CG at ${formatLength(cgIn, units)}`,
  bearingIn: ({ bearingIn }, units) => !!bearingIn && `Bears on ${formatLength(bearingIn, units)}`,
  group: ({ group }) => !!group && groupLabel(group),
};

export const RULE_FIELDS = HANDLING_FIELDS.filter((field) => field !== 'group');
const GROUP_FIRST: (keyof Handling)[] = ['group', ...RULE_FIELDS];

/** A few words for each of these fields that says something. Lengths are from the piece's front end. */
export function describeHandling(piece: Handled, units: Units, fields = GROUP_FIRST): string[] {
  return fields.flatMap((field) => WORDS[field](piece, units) || []);
}
