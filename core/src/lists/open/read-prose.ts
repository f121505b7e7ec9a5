import { UNIT_WORDS } from '../figures/units';
import { OWN_HEADER_ROW, type SheetRow } from '../sheet';

const NUMBER = '\\d(?:[\\d.,]*\\d)?';
const AMOUNT = `${NUMBER}(?:[ -]\\d\\d?/\\d\\d?|/\\d\\d?| ?[¼½¾])?`;
const WORD_END = '(?![a-vyz])';
const INCHES = `(?:["”″]|''|in(?:ch(?:es)?|s)?${WORD_END}\\.?)`;
const FEET = `(?:['’′]|(?:ft|feet|foot)${WORD_END}\\.?)(?:[ -]*${AMOUNT} ?${INCHES}|-?\\d\\d?(?![.,]?\\d))?`;
const METRIC = `(?:[mc]?m|mtrs?|met(?:er|re)s?)${WORD_END}`;
const SIDE = `(?:[lwh][ :=]*)?${AMOUNT}(?: ?(?:${INCHES}|${FEET}|${METRIC}))?(?: ?\\(?[lwh]\\b\\)?)?`;
const SIZE = new RegExp(`(^|[^\\w.])(${SIDE}(?: ?(?:[x×*]|by) ?${SIDE}){2,})`, 'i');
const WEIGHT_UNIT =
  '(?:#|(?:lbs?|pounds|kgs?|kilos|kips?|mt|(?:(?:metric|short|long) )?ton(?:ne)?s?|t)\\b\\.?)';
const WEIGHT = new RegExp(
  `(\\(|\\b(?:gross|net|total)\\W*(?:weight|wt)?\\W*|^|[^\\w.])(${NUMBER}(?: ?(?:-|to) ?${NUMBER})? ?${WEIGHT_UNIT})( ?/? ?(?:each|ea|gross|net|total|in all)\\b)?`,
  'gi',
);
const COUNT_WORD = '(?:pcs?|pieces?|ea|off|units?|nos)\\b\\.?';
const COUNTS = [
  /\b(?:qty|quantity)\W{0,3}(\d+)/i,
  new RegExp(`^(\\d+) ?(?:[x×](?![a-z\\d])|${COUNT_WORD})(?: of\\b)?`, 'i'),
  new RegExp(`\\((?:[x×] ?)?(\\d+) ?(?:[x×]|${COUNT_WORD})?\\)`, 'i'),
  new RegExp(`[\\s,](\\d+) ?${COUNT_WORD}`, 'i'),
  /\s[x×] ?(\d+)(?=\s*(?:[,;\t]|$))/i,
];
const BULLET = /^(?:[>\-–•*·]+|\d+[.)])\s+/;
const SIDE_WORD =
  /(\d ?(?:[^\s\d]{1,6})?) (l(?=ong)|w(?=ide)|h(?=igh)|t(?=all))[a-z]{3}\b(?:,? (?:x |by |and )?(?=\d+[^#]{0,12}\b(?:long|wide|high|tall)\b)())?/gi;
const LABELLED_SIDE = new RegExp(
  `\\b([lwh][ :=]*${AMOUNT}(?: ?(?:${INCHES}|${FEET}|${METRIC}))?)[,; ]+(?=[lwh][ :=]*\\d)`,
  'gi',
);
const LABELS = /\b(?:dim(?:ension)?s?|size|weight|wt|weighs|weighing|approx|about|at)\b\W*(?=\t|$)|@/gi;
const STACKABLE = /\b(?:not? |non-? ?)?stackable\b/i;
const MAX_LINE_LENGTH = 400;

interface Line {
  name: string;
  qty: string;
  /** A number that may be the quantity, or only the line's. */
  number: string;
  size: string;
  weight: string;
  stackable: string;
  remark: string;
}

const tidy = (text: string): string =>
  text
    .replace(LABELS, '')
    .replace(/\(\s*\)|\t\)/g, '\t')
    .replace(/[\s,;:]*\t[\s,;:]*/g, ' ')
    .replace(/^[\s,;:.–)-]+|[\s,;:–(-]+$/g, '');

/** Of several, the gross one or that of one piece. Where that leaves two, both stand, and the row is red. */
function weightIn(text: string, isOnePiece: boolean): string {
  const all = [...text.matchAll(WEIGHT)];
  const rankOf = ([whole, before]: RegExpMatchArray, i: number): number =>
    /gross|each|ea\b/i.test(whole)
      ? 2
      : /net|total|in all/i.test(whole) || (i > 0 && /[(/]/.test(before))
        ? 0
        : 1;
  const best = Math.max(...all.map(rankOf));
  return all
    .filter((match, i) => rankOf(match, i) === best)
    .map(([whole, , weight]) => (!isOnePiece && /total|in all/i.test(whole) ? `${weight} in all` : weight))
    .join(', ');
}

/** "20' long, 8' wide" and "Length 20', width 8'" as sides with an x between them. */
function withTimes(line: string): string {
  return line
    .replace(
      SIDE_WORD,
      (_, figure, letter, goesOn) =>
        `${figure} ${letter.replace(/t/i, 'h')}${goesOn === undefined ? '' : ' x '}`,
    )
    .replace(/\b(?:(l)ength|(w)idth|(h)eight)[ :=]*(?=\d)/gi, '$1$2$3 ')
    .replace(LABELLED_SIDE, '$1 x ');
}

function readLine(written: string): Line {
  const text = withTimes(written.replace(/\s+/g, ' ').replace(BULLET, ''));
  const found = text.length > MAX_LINE_LENGTH ? null : SIZE.exec(text);
  const line = {
    name: written,
    qty: '',
    number: '',
    size: found?.[2] ?? '',
    weight: '',
    stackable: '',
    remark: '',
  };
  if (!found && text.search(WEIGHT) < 0) return line;

  // A tab stands where each part was taken out.
  let rest = found ? text.replace(found[0], () => `${found[1]}\t`) : text;
  const count = COUNTS.map((pattern) => pattern.exec(rest)).find(Boolean);
  if (count) [line.qty, rest] = [count[1], rest.replace(count[0], ' ')];
  let [head, tail = ''] = rest.split('\t');
  // Only after the size is 12 500 surely one figure. Before it, "10 ton hoist" may be a name.
  tail = tail.replace(/^(\W*\d{1,3}) (?=\d{3}\b)/, '$1');
  const isInTail = tail.search(WEIGHT) >= 0;
  line.weight = weightIn(isInTail ? tail : head, Number(line.qty) <= 1);
  if (isInTail) tail = tail.replace(WEIGHT, '\t');
  else head = head.replace(WEIGHT, (whole) => (/total/i.test(whole) && !found ? 'Total' : '\t'));
  [head, tail] = [tidy(head), tidy(tail)];

  if (!line.weight && new RegExp(`^${NUMBER}$`).test(tail)) [line.weight, tail] = [tail, ''];
  const [, number, word = ''] =
    /^(\d{1,3})(?: +(?:- )?([a-z]\S*).*)?$/i.exec(/^\d+$/.test(tail) ? tail : head) ?? [];
  if (number && !line.qty && !UNIT_WORDS.has(word.toLowerCase())) {
    line.number = number;
    if (word) head = tidy(head.slice(number.length));
  }
  return { ...line, name: head || tail, stackable: STACKABLE.exec(text)?.[0] ?? '', remark: head && tail };
}

/** Whether the text gives its pieces as an e-mail does: `Pump skid 20'6" x 8' x 7'4" 12,500 lbs`. */
export function isProse(sample: string): boolean {
  const sized = sample
    .split('\n')
    .filter((line) => line.length <= MAX_LINE_LENGTH && SIZE.test(withTimes(line)));
  const isCells = (line: string): boolean => line.split(/[\t;|]|,(?=\D)(?! )|\D,(?=\d)/).length > 2;
  return sized.filter((line) => !isCells(line)).length * 2 > sized.length;
}

/** Lines of prose as a table under a header of the app's own, so that every later step serves them too. */
export function proseRows(rows: SheetRow[]): SheetRow[] {
  const lines = rows.map(({ cells }) => readLine(String(cells[0])));
  const hasCounts = lines.some(({ qty }) => qty);
  return [
    {
      number: OWN_HEADER_ROW,
      cells: ['Description', hasCounts ? 'Qty' : '', 'Size', 'Weight', 'Stackable', 'Remarks'],
    },
    ...lines.map(({ name, qty, number, size, weight, stackable, remark }, i) => ({
      number: rows[i].number,
      cells: [name, qty || number, size, weight, stackable, remark],
    })),
  ];
}
