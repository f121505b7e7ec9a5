import { bargeSchema, formatCount, type Barge } from '../../model';
import { LINE_SIZES } from './line-fleet';
import { BARGE_LINE } from './line-inventory';
import typical from './typical-sizes.json';

/** The barge that a job's first slot starts with. */
export const DEFAULT_BARGE_ID: string = typical.defaultId;

export const BUILTIN_BARGES: readonly Barge[] = [
  ...typical.barges.map((barge) => bargeSchema.parse({ ...barge, source: 'builtin' })),
  ...LINE_SIZES.map(({ barge }) => barge),
];

/** A size may fill several slots of a tow. A named hull is one barge. */
export function isNamedHull(barge: Barge): boolean {
  return barge.source === 'company';
}

const LINE_SIZE_BY_ID = new Map(LINE_SIZES.map((size) => [size.barge.id, size]));

export type BargeOrigin = 'company' | 'line' | 'typical';

export function originOf(barge: Barge): BargeOrigin {
  if (barge.source === 'company') return 'company';
  return LINE_SIZE_BY_ID.has(barge.id) ? 'line' : 'typical';
}

export interface BargeGroup {
  origin: BargeOrigin;
  title: string;
  /** Whose figures these are, in a line. */
  note?: string;
  barges: Barge[];
}

const TYPICAL_NOTE = "Typical inland sizes, not any barge line's own figures.";

const GROUP_HEADS: Omit<BargeGroup, 'barges'>[] = [
  { origin: 'company', title: 'Company barges' },
  {
    origin: 'line',
    title: BARGE_LINE.name,
    note: 'From a public inventory. Confirm the figures with the line.',
  },
  { origin: 'typical', title: 'Typical sizes', note: TYPICAL_NOTE },
];

/** The groups that have any of these barges, in the order in which lists show them. */
export function groupBarges(barges: readonly Barge[]): BargeGroup[] {
  return GROUP_HEADS.map((head) => ({
    ...head,
    barges: barges.filter((barge) => originOf(barge) === head.origin),
  })).filter((group) => group.barges.length > 0);
}

export const BARGE_LINE_CREDIT = `${BARGE_LINE.name}'s sizes are from the ${BARGE_LINE.source}. The line has not endorsed them: confirm every figure with the line.`;

export interface Provenance {
  estimated: readonly (keyof Barge)[];
  /** To be shown wherever the barge's figures are. */
  notes: string[];
}

export function provenanceOf(barge: Barge): Provenance {
  if (barge.source === 'company') return { estimated: [], notes: [] };
  const size = LINE_SIZE_BY_ID.get(barge.id);
  if (!size) return { estimated: [], notes: [TYPICAL_NOTE] };
  const basis = `That inventory lists ${formatCount(size.hulls, 'hull')} of this size, and the rated cargo is their median. Figures marked as estimated are not in it.`;
  return { estimated: size.estimated, notes: [BARGE_LINE_CREDIT, basis] };
}
