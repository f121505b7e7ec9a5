import type { Choices } from '../columns/layout';
import { openPastedList } from '../open/open-list';
import { readList } from '../read-list';
import { isBadRow, isGoodRow } from '../review/totals';
import type { Sheet } from '../sheet';

const PER_INCH = { in: 1, ft: 1 / 12, mm: 25.4, cm: 2.54, m: 0.0254 };
const PER_POUND = { lb: 1, kg: 0.45359237, t: 0.00045359237 };
export type ShownUnits = `${keyof typeof PER_INCH} ${keyof typeof PER_POUND}`;

/** A reading in a few words a row: "A1 144x72x66 8200 q2 stack". */
export function summarize(list: string | Sheet, units: ShownUnits = 'in lb', choices: Choices = {}) {
  const reading = readList(typeof list === 'string' ? openPastedList(list)[0] : list, choices);
  const [length, weight] = units.split(' ');
  const tidy = (figure: number) => Number(figure.toFixed(3));
  const good = reading.rows.filter(isGoodRow);
  return {
    ...reading,
    pieces: good.map(({ piece }) =>
      [
        piece.mark,
        [piece.lengthIn, piece.widthIn, piece.heightIn]
          .map((side) => tidy(side * PER_INCH[length]))
          .join('x'),
        tidy(piece.weightLb * PER_POUND[weight]),
        piece.qty > 1 && `q${piece.qty}`,
        piece.stackable && 'stack',
      ]
        .filter(Boolean)
        .join(' '),
    ),
    good,
    bad: reading.rows.filter(isBadRow),
    asks: reading.questions.map((question) =>
      'field' in question ? `${question.kind} ${question.field}` : question.kind,
    ),
  };
}
