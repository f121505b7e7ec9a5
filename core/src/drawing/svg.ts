import { escape } from 'html-escaper';

import type { Drawing, Ink, Palette, Shape } from './shapes';
import { pixels } from './sheet';

const BLACK = '#000';
const WHITE = '#fff';
const GREY = '#555';

/** Greys and dashes alone, so that a black and white print loses nothing. */
const PAPER: Palette = {
  rig: { fill: '#eee', stroke: GREY, strokeWidth: 0.75 },
  glass: { fill: WHITE, stroke: GREY, strokeWidth: 0.5 },
  wheel: { fill: '#444' },
  hub: { fill: '#ddd', stroke: GREY, strokeWidth: 0.5 },
  deck: { fill: '#bbb', stroke: GREY, strokeWidth: 0.75 },
  hold: { fill: '#f6f6f6', stroke: GREY, strokeWidth: 0.75 },
  ground: { stroke: GREY },
  water: { fill: '#f3f3f3' },
  waterline: { stroke: GREY, dash: '8 2 2 2' },
  crib: { fill: BLACK },
  leveller: { fill: '#777', stroke: BLACK, strokeWidth: 0.75 },
  frontEnd: { fill: BLACK },
  piece: { fill: WHITE, stroke: BLACK },
  stackedPiece: { fill: '#dcdcdc', stroke: BLACK },
  otherTier: { stroke: '#999', dash: '2 2' },
  selectedPiece: { fill: BLACK },
  selectedEdge: { stroke: BLACK, strokeWidth: 2 },
  // Only a screen holds a pile.
  faultyPiece: {},
  faultyEdge: {},
  guide: {},
  excess: { fill: '#aaa', stroke: BLACK },
  selectedExcess: { fill: GREY },
  limit: { stroke: BLACK, dash: '6 3' },
  dimension: { stroke: GREY, strokeWidth: 0.75 },
  leader: { stroke: BLACK, strokeWidth: 0.6 },
  band: { fill: '#777' },
  cgDisc: { fill: WHITE, stroke: BLACK },
  cgQuarters: { fill: BLACK },
  backing: { fill: WHITE },
  window: { stroke: BLACK },
  heading: { fill: BLACK, bold: true },
  note: { fill: '#333' },
  figure: { fill: BLACK },
  limitNote: { fill: BLACK, bold: true },
  number: { fill: BLACK, bold: true },
  mark: { fill: BLACK },
  selectedText: { fill: WHITE, bold: true },
};

function inkRules({ fill = 'none', stroke, strokeWidth, dash, bold }: Ink): string {
  return (
    `fill: ${fill};` +
    (stroke ? ` stroke: ${stroke};` : '') +
    (strokeWidth ? ` stroke-width: ${strokeWidth};` : '') +
    (dash ? ` stroke-dasharray: ${dash};` : '') +
    (bold ? ' font-weight: 700;' : '')
  );
}

/** For the page that holds the drawings. Inks on each shape would be a third of a long plan's markup. */
export const SVG_STYLE = Object.entries(PAPER)
  .map(([role, ink]) => `svg .${role} { ${inkRules(ink)} }\n`)
  .join('');

/** Most text has only the quotes of feet and inches, which may stay. */
const NEEDS_ESCAPE = /[&<>]/;

function shapeToSvg(shape: Shape): string {
  if (shape.kind === 'path') return `<path class="${shape.role}" d="${shape.d}"/>`;
  const anchor = shape.anchor === 'middle' ? '' : ` text-anchor="${shape.anchor}"`;
  const place = `x="${pixels(shape.x)}" y="${pixels(shape.baseline)}"${anchor}`;
  return `<text class="${shape.role}" ${place}>${NEEDS_ESCAPE.test(shape.text) ? escape(shape.text) : shape.text}</text>`;
}

/** It takes its inks and its typeface from the page. */
export function drawingToSvg(drawing: Drawing): string {
  const { width, height, fontSize, description, shapes } = drawing;
  return (
    `<svg width="${width}" height="${height}" viewBox="0 0 ${width} ${height}" role="img"` +
    ` aria-label="${escape(description)}" font-size="${fontSize}" text-anchor="middle">` +
    `${shapes.map(shapeToSvg).join('')}</svg>`
  );
}
