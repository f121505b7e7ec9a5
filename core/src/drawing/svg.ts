import { escape } from 'html-escaper';

import { memoised } from '../rules';
import type { Drawing, Ink, Palette, Shape } from './shapes';
import { pixels } from './sheet';

const SVG_FONT = 'Helvetica, Arial, sans-serif';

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

function inkAttributes({ fill = 'none', stroke, strokeWidth, dash, bold }: Ink): string {
  return (
    `fill="${fill}"` +
    (stroke ? ` stroke="${stroke}"` : '') +
    (strokeWidth ? ` stroke-width="${strokeWidth}"` : '') +
    (dash ? ` stroke-dasharray="${dash}"` : '') +
    (bold ? ' font-weight="700"' : '')
  );
}

const attributesOf = memoised(inkAttributes);

function shapeToSvg(shape: Shape): string {
  const ink = attributesOf(PAPER[shape.role]);
  if (shape.kind === 'path') return `<path d="${shape.d}" ${ink}/>`;
  const place = `x="${pixels(shape.x)}" y="${pixels(shape.baseline)}" text-anchor="${shape.anchor}"`;
  return `<text ${place} ${ink}>${escape(shape.text)}</text>`;
}

export function drawingToSvg(drawing: Drawing): string {
  const { width, height, fontSize, description, shapes } = drawing;
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}"` +
    ` role="img" aria-label="${escape(description)}" font-family="${SVG_FONT}" font-size="${fontSize}">` +
    `${shapes.map(shapeToSvg).join('')}</svg>`
  );
}
