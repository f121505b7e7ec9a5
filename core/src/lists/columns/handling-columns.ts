import { rulesIn } from '../figures/handling-words';
import { readYesNo } from '../figures/yes-no';
import { type Heading, isAboutWeight, says } from '../header/heading';
import { type Cell, cellAt, isFigure, mostly, type SheetRow } from '../sheet';
import { isMeasure, type Rank } from './column-ranks';

export const HANDLING_COLUMNS = [
  'tier',
  'topOnly',
  'bottomOnly',
  'mayTurn',
  'cribbed',
  'cg',
  'bearing',
  'group',
  'remarks',
] as const;
export type HandlingColumn = (typeof HANDLING_COLUMNS)[number];

/** Whether a yes in the column means that the piece may not stack, may not turn, or takes no cribbing. */
export type Reversals = Record<'stackable' | 'mayTurn' | 'cribbed', boolean>;

const NEGATED_STACKING = /\b(un|non)stack|\bno\b\W*(stack|apil)|不可?堆/i;
const TIER =
  /^(tier|stow|stowage|(stack|stacking|stow|load) (position|tier|level)|top (or )?bottom|bottom (or )?top)$/;
const TURN = /\b(turn|turned|turning|turnable|rotate|rotated|rotation|rotatable|drehbar)\b/;
const CRIB = /\b(crib|cribbed|cribbing|dunnage)\b/;
const CG =
  /\b(l?cg|c g|cog|c o g|cent(er|re) of (gravity|mass)|schwerpunkt|centre de gravite|centro de gravedad)\b|重心/;
const NOT_FROM_FRONT =
  /\b(y|z|rear|back|aft|tail|side|base|bottom|ground|above|vertical|lateral|transverse|offset|cl|middle|from cent\w+)\b/;
const BEARING =
  /\b((bearing|support|supported) (length|len|l)|length on (the )?deck|on deck length|auflagelange)\b/;
const GROUP =
  /\b(group|seq|sequence|lot|batch|phase|stage|destination|dest|deliver to|ship to|drop|stop|release|zone|gruppe|los|bauabschnitt|lote|destino|secuencia)\b|批次|目的地/;
const REMARKS =
  /\b(handling|instructions?|remarks?|notes?|comments?|restrictions?|bemerkung(en)?|hinweise?)\b/;
/** Past this many, even a column headed "Group" is more likely a shipper's own filing. */
const FEW_GROUPS = 10;

const wordsOf = (heading: Heading): string => heading.words.join(' ');
const isAnswer = (cell: Cell): boolean => readYesNo(cell) !== undefined;

/** "Stack no." and "Stack qty" are figures, in which 1 is no yes. */
export const stackableRank: Rank = (heading) => {
  const isCount = isMeasure(heading) || says(heading, 'qty', 'decoy') || /#|\bmax\b|tier/i.test(heading.text);
  return says(heading, 'stackable') && !isCount && !rulesIn(heading.text).tier
    ? 1 / (1 + heading.unknownWords)
    : 0;
};

/** "Do not stack" and "Stacking prohibited", but not "Stackable or not" or "Gerbable (oui/non)". */
function forbidsStacking({ tags, text }: Heading): boolean {
  const [firstChoice] = text.split(/\/| or /i);
  const before = tags.slice(0, tags.indexOf('stackable'));
  return before.includes('not') || tags.includes('forbidden') || NEGATED_STACKING.test(firstChoice);
}

export function reversalsUnder(headingOf: (field: keyof Reversals) => Heading | undefined): Reversals {
  const denies = (field: 'mayTurn' | 'cribbed'): boolean => {
    const heading = headingOf(field);
    const [firstChoice] = heading?.text.split(/\/| or |\(/i) ?? [''];
    return !!heading && (rulesIn(firstChoice)[field] === false || says(heading, 'forbidden'));
  };
  const stackable = headingOf('stackable');
  return {
    stackable: !!stackable && forbidsStacking(stackable),
    mayTurn: denies('mayTurn'),
    cribbed: denies('cribbed'),
  };
}

export function mayHeadGroups(heading: Heading): boolean {
  return GROUP.test(wordsOf(heading)) && !isMeasure(heading) && !says(heading, 'qty', 'decoy', 'item');
}

export function groupsIn(rows: SheetRow[], column: number): number {
  return new Set(rows.map((row) => cellAt(row, column)).filter((cell) => cell !== '')).size;
}

/** Whether a column holds the field, by its heading and a sample of its cells. */
export function handlingTests(
  headings: Heading[],
  body: SheetRow[],
): Record<HandlingColumn, (column: number) => boolean> {
  const words = headings.map(wordsOf);
  const holds = (column: number, test: (cell: Cell) => boolean): boolean =>
    body.every((row) => cellAt(row, column) === '') || mostly(body, column, test);
  const flagsTier = (tier: string) => (column: number) =>
    rulesIn(words[column]).tier === tier && holds(column, isAnswer);
  const answers = (field: 'mayTurn' | 'cribbed', topic: RegExp) => (column: number) =>
    (topic.test(words[column]) || field in rulesIn(words[column])) &&
    !isMeasure(headings[column]) &&
    holds(column, (cell) => isAnswer(cell) || field in rulesIn(String(cell)));
  // A negative figure shows that the column is measured from the piece's middle.
  const holdsReaches = (column: number): boolean =>
    !isAboutWeight(headings[column]) &&
    !headings[column].text.includes('%') &&
    !body.some((row) => /^[-−]\d/.test(String(cellAt(row, column))));
  return {
    tier: (column) => TIER.test(words[column]) && holds(column, (cell) => !isFigure(cell)),
    topOnly: flagsTier('top'),
    bottomOnly: flagsTier('bottom'),
    mayTurn: answers('mayTurn', TURN),
    cribbed: answers('cribbed', CRIB),
    cg: (column) =>
      CG.test(words[column]) &&
      !NOT_FROM_FRONT.test(words[column]) &&
      !says(headings[column], 'height', 'width') &&
      holdsReaches(column) &&
      holds(column, (cell) => isFigure(cell) || !isAnswer(cell)),
    bearing: (column) => BEARING.test(words[column]) && holdsReaches(column),
    group: (column) =>
      words[column] === 'load group' || (words[column] === 'group' && groupsIn(body, column) <= FEW_GROUPS),
    remarks: (column) =>
      REMARKS.test(words[column]) &&
      body.some((row) => Object.keys(rulesIn(String(cellAt(row, column)))).length > 0),
  };
}
