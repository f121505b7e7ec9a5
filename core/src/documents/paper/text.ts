import { escape } from 'html-escaper';

import { textWidth, WIDEST_LETTER } from '../../drawing';
import { ISOLATE_END, ISOLATE_START } from '../../model';
import type { Font } from './style';

const SPECIAL = new RegExp(`[&<>${ISOLATE_START}${ISOLATE_END}]`);
const SPACES = /[ \t\r\n]+/;
/** Roboto, which Android prints in, is about as wide as Helvetica. */
const REGULAR_WIDTH = 1.02;
const BOLD_WIDTH = 1.1;

/** Text as an element's content. All text reaches a page through here. */
export function markupOf(text: string): string {
  if (!SPECIAL.test(text)) return text;
  return escape(text).split(ISOLATE_START).join('<bdi>').split(ISOLATE_END).join('</bdi>');
}

export function widthIn(font: Font, text: string): number {
  return textWidth(text) * font.size * (font.isBold ? BOLD_WIDTH : REGULAR_WIDTH);
}

/** Breaks only at spaces and within a word too long for a line, so a browser takes no more lines than this. */
function countLines(font: Font, text: string, width: number): number {
  if (widthIn(font, text) <= width) return 1;
  const widest = WIDEST_LETTER * font.size * BOLD_WIDTH;
  const space = widthIn(font, ' ');
  let lines = 0;
  let left = 0;
  for (const word of text.split(SPACES)) {
    const needed = widthIn(font, word);
    if (space + needed <= left) {
      left -= space + needed;
      continue;
    }
    const filled = Math.max(widest, width - widest);
    const broken = needed > width ? Math.floor(needed / filled) : 0;
    lines += 1 + broken;
    left = width - (needed - broken * filled);
  }
  return lines;
}

/** The height of the text when it is wrapped to `width`, taking a line break as a space. */
export function heightIn(font: Font, text: string, width: number): number {
  const surelyFits = text.length * WIDEST_LETTER * font.size * BOLD_WIDTH <= width;
  return surelyFits ? font.line : font.line * countLines(font, text, width);
}

/** The same, where line breaks are kept. */
export function heightOfLines(font: Font, text: string, width: number): number {
  if (!text.includes('\n')) return heightIn(font, text, width);
  let height = 0;
  for (const line of text.split('\n')) height += heightIn(font, line, width);
  return height;
}
