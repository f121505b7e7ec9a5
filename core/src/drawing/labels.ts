import { isolate, unisolated } from '../model';
import type { Box } from '../rules';
import type { Sighting } from './projection';
import { centreOf, heightOf, uncoveredParts, widthOf } from './rects';
import type { Rect } from './shapes';
import type { Sheet } from './sheet';

const PADDING = 1;
const TWO_LINES = 2.2;
const MARK_GAP = 5;
const MARK_MARGIN = 4;
/** Less of a mark than this is too easily taken for another. */
const SHORTEST_TAIL = 9;

/** A piece whose number found no room on the piece itself. */
export interface Unlabelled {
  piece: Sighting;
  text: string;
  /** Its own key, and those of the covered pieces that the text also names. */
  keys: string[];
}

/** "5/4" is piece 5 over piece 4. */
function stackText(stack: Sighting[]): string {
  const numbers = stack.map((piece) => piece.number);
  return numbers.length > 3 ? `${numbers[0]}/…/${numbers[numbers.length - 1]}` : numbers.join('/');
}

/** The end of a mark, since long marks begin with an order number that they share. Null if too little fits. */
function tailOf(sheet: Sheet, mark: string, width: number): string | null {
  const letters = Array.from(mark);
  let tail: string | null = null;
  for (let count = SHORTEST_TAIL; count < letters.length; count++) {
    const longer = `…${isolate(letters.slice(-count).join(''))}`;
    if (sheet.textWidth(longer) + MARK_MARGIN > width) break;
    tail = longer;
  }
  return tail;
}

/** Writes the number, with the mark where there is room for it, in the largest part that holds most. */
function writeLabel(sheet: Sheet, piece: Sighting, number: string, parts: Rect[]): void {
  const isSelected = piece.role === 'selectedPiece';
  const numberRole = isSelected ? 'selectedText' : 'number';
  const markRole = isSelected ? 'selectedText' : 'mark';
  const mark = piece.box.label;
  const numberWidth = sheet.textWidth(number);
  const markWidth = sheet.textWidth(mark);
  const lineWidth = numberWidth + MARK_GAP + markWidth;
  const lineHeight = sheet.fontSize + PADDING;
  const bySize = parts.sort((a, b) => widthOf(b) * heightOf(b) - widthOf(a) * heightOf(a));
  const roomFor = (width: number, lines: number): Rect | undefined =>
    mark
      ? bySize.find((room) => widthOf(room) >= width + MARK_MARGIN && heightOf(room) >= lines * lineHeight)
      : undefined;

  const twoLines = roomFor(markWidth, TWO_LINES);
  const oneLine = twoLines ? undefined : roomFor(lineWidth, 1);
  const part = twoLines ?? oneLine ?? bySize[0];
  const { x, y } = centreOf(part);
  const isCut =
    !twoLines && !oneLine && mark.length > SHORTEST_TAIL && heightOf(part) >= TWO_LINES * lineHeight;
  const secondLine = twoLines ? mark : isCut && tailOf(sheet, unisolated(mark), widthOf(part));
  if (secondLine) {
    sheet.text(numberRole, number, x, y - lineHeight / 2);
    sheet.text(markRole, secondLine, x, y + lineHeight / 2);
  } else if (oneLine) {
    const split = x - lineWidth / 2 + numberWidth;
    sheet.text(numberRole, number, split, y, 'end');
    sheet.text(markRole, mark, split + MARK_GAP, y, 'start');
  } else {
    sheet.text(numberRole, number, x, y);
  }
}

/**
 * Labels each piece on a part of it that shows, so no two labels can meet. Seen from above, a base with no
 * room hands its number up to a piece on it. Returns the pieces that are left.
 */
export function labelPieces(
  sheet: Sheet,
  pieces: Sighting[],
  obstacles: Rect[],
  from: 'above' | 'the side',
): Unlabelled[] {
  const rects = pieces.map((piece) => piece.rect).concat(obstacles);
  const bases = new Set(from === 'above' ? pieces.map((piece) => piece.box.base) : []);
  const handedUp = new Map<Box | null, Sighting[]>();
  const unlabelled: Unlabelled[] = [];
  pieces.forEach((piece, i) => {
    const stack = [piece, ...(handedUp.get(piece.box.base) ?? [])];
    handedUp.delete(piece.box.base);
    const text = stackText(stack);
    const { left, top, right, bottom } = piece.rect;
    const inView = { left: Math.max(0, left), top, right: Math.min(sheet.width, right), bottom };
    const width = sheet.textWidth(text) + 2 * PADDING;
    const covers = piece.notch ? rects.concat(piece.notch) : rects;
    const parts = uncoveredParts(inView, covers, i + 1, width, sheet.fontSize + PADDING);
    if (parts.length > 0) writeLabel(sheet, piece, text, parts);
    else if (bases.has(piece.box) && piece.role !== 'selectedPiece') handedUp.set(piece.box, stack);
    else unlabelled.push({ piece, text, keys: stack.map(({ box }) => box.key) });
  });
  return unlabelled;
}
