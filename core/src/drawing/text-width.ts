/** Helvetica's letters in classes, each at the width of its widest, as a share of the font size. */
const CLASSES: [letters: string, width: number][] = [
  [` .,:;'!|/[]\\·iIjlft`, 0.28],
  ['"()-*r{}`', 0.36],
  ['+<=>~×°FTZL', 0.61],
  ['ABEKPSVXY&', 0.67],
  ['CDHNRUw', 0.73],
  ['GOQ', 0.78],
  ['MmW%@', 0.95],
];
/** Digits, and most small letters. */
const COMMON_WIDTH = 0.56;
/** Other scripts, which may be square. */
export const WIDEST_LETTER = 1;

const WIDTHS = Array.from({ length: 256 }, (_, code) => {
  const letter = String.fromCharCode(code);
  return CLASSES.find(([letters]) => letters.includes(letter))?.[1] ?? (code < 128 ? COMMON_WIDTH : 0.78);
});

/** In regular Helvetica at a size of 1. No font can be measured here, so callers allow for their own. */
export function textWidth(text: string): number {
  let width = 0;
  for (let i = 0, end = text.length; i < end; i++) width += WIDTHS[text.charCodeAt(i)] ?? WIDEST_LETTER;
  return width;
}
