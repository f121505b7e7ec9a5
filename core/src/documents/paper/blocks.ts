import { drawingToSvg, type Drawing } from '../../drawing';
import { CONTENT_WIDTH_PX, FONTS, SPACE } from './style';
import { heightIn, heightOfLines, markupOf } from './text';

/** Markup that stays on one page, and the most pixels that it takes there. */
export interface Block {
  markup: string;
  height: number;
}

/** Lines that may run over several pages, each part inside its own opening and closing. */
export interface Run {
  open: (isContinued: boolean) => Block;
  lines: Block[];
  close: string;
}

/** A block that shrinks if it is taller than the room on an empty page. */
export type Shrinking = (room: number) => Block;

export type Flow = Block | Run | Shrinking | false | null | readonly Flow[];

export function together(...blocks: Block[]): Block {
  let markup = '';
  let height = 0;
  for (const block of blocks) {
    markup += block.markup;
    height += block.height;
  }
  return { markup, height };
}

export function heading(text: string): Block {
  const height = SPACE.block + heightIn(FONTS.strong, text, CONTENT_WIDTH_PX);
  return { markup: `<h2>${markupOf(text)}</h2>`, height };
}

export function note(text: string): Block {
  const height = SPACE.boxY + heightIn(FONTS.small, text, CONTENT_WIDTH_PX);
  return { markup: `<p class="note">${markupOf(text)}</p>`, height };
}

const NOTICE_WIDTH = CONTENT_WIDTH_PX - 2 * (SPACE.boxX + SPACE.heavyRule);
const NOTICE_BOX: Block = {
  markup: '<div class="notice">',
  height: SPACE.block + 2 * (SPACE.boxY + SPACE.heavyRule),
};

/** Bold lines in a box; nothing if there are none. */
export function notice(lines: readonly string[]): Run {
  return {
    open: () => NOTICE_BOX,
    lines: lines.map((line) => ({
      markup: `<p>${markupOf(line)}</p>`,
      height: heightIn(FONTS.strong, line, NOTICE_WIDTH),
    })),
    close: '</div>',
  };
}

/** An empty value prints as a line to fill in. */
export type Field = readonly [label: string, value: string, caption?: string];

const FIELDS_ABREAST = { halves: 2, thirds: 3, quarters: 4, row: Infinity };

export function fieldGrid(fields: readonly Field[], split: keyof typeof FIELDS_ABREAST): Block {
  const abreast = Math.min(fields.length, FIELDS_ABREAST[split]);
  const width = (CONTENT_WIDTH_PX - SPACE.rule) / abreast - 2 * SPACE.boxX - SPACE.rule;
  let markup = `<dl class="fields ${split}">`;
  let height = SPACE.block + SPACE.rule;
  let tallest = 0;
  for (let i = 0; i < fields.length; i++) {
    // Read by index, since Hermes is slow to destructure an array.
    const label = fields[i][0];
    const value = fields[i][1];
    const caption = fields[i][2];
    markup +=
      `<div><dt>${markupOf(label)}</dt><dd>${value ? markupOf(value) : '<span class="blank"></span>'}` +
      (caption ? `<small>${markupOf(caption)}</small></dd></div>` : '</dd></div>');
    const needed =
      heightIn(FONTS.label, label, width) +
      heightOfLines(FONTS.value, value, width) +
      (caption ? heightIn(FONTS.small, caption, width) : 0);
    if (needed > tallest) tallest = needed;
    if ((i + 1) % abreast > 0 && i + 1 < fields.length) continue;
    height += tallest + 2 * SPACE.boxY + SPACE.rule;
    tallest = 0;
  }
  return { markup: `${markup}</dl>`, height };
}

export function picture(drawing: Drawing, caption?: string): Shrinking {
  const above = caption ? heading(caption) : together();
  // At once, so that a long plan does not keep every shape until its pages are broken.
  const svg = drawingToSvg(drawing);
  const height = above.height + SPACE.block + drawing.height;
  return (room) => {
    if (height <= room) return { markup: above.markup + svg, height };
    const shrunk = svg.replace(
      '<svg',
      `<svg style="width: auto; height: ${room - above.height - SPACE.block}px"`,
    );
    return { markup: above.markup + shrunk, height: room };
  };
}
