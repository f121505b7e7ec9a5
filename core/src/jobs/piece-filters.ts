import { compareNaturally, groupLabel, RULE_FIELDS, type Piece } from '../model';

export interface PieceFilter {
  /** Stays the same while the list changes. */
  key: string;
  label: string;
  matches: (piece: Piece) => boolean;
}

/** Past this many, a group is quicker found by searching. */
const MAX_GROUP_FILTERS = 60;

export const ALL_PIECES: PieceFilter = { key: 'all', label: 'All', matches: () => true };

const KINDS: PieceFilter[] = [
  { key: 'ungrouped', label: 'No group', matches: ({ group }) => !group },
  { key: 'stackable', label: 'Stackable', matches: ({ stackable }) => stackable },
  { key: 'unstackable', label: 'Not stackable', matches: ({ stackable }) => !stackable },
  { key: 'left-out', label: 'Left out', matches: ({ included }) => !included },
  {
    key: 'ruled',
    label: 'With handling rules',
    matches: (piece) => RULE_FIELDS.some((field) => field in piece),
  },
];

/** All, then each group in its natural order, then the kinds that narrow this list. */
export function filtersFor(pieces: readonly Piece[]): PieceFilter[] {
  const groups = [...new Set(pieces.flatMap(({ group }) => group || []))];
  const byGroup = (groups.length > MAX_GROUP_FILTERS ? [] : groups).sort(compareNaturally).map((name) => ({
    key: `group ${name}`,
    label: groupLabel(name),
    matches: ({ group }: Piece) => group === name,
  }));
  const kinds = KINDS.filter(({ matches }) => pieces.some(matches) && !pieces.every(matches));
  return [ALL_PIECES, ...byGroup, ...kinds];
}

/** The pieces with this text in their mark, description or group. */
export function searchPieces(pieces: Piece[], search: string): Piece[] {
  const wanted = search.trim().toLowerCase();
  if (!wanted) return pieces;
  return pieces.filter(({ mark, description, group }) =>
    `${mark} ${description} ${group ? groupLabel(group) : ''}`.toLowerCase().includes(wanted),
  );
}
