import { formatLength, unitKey, type UnitRef, type Units } from '../model';
import type { Box, Evaluation, LoadReport, Violation } from '../rules';
import { axleFigures, breaks, offCentre, type Figure } from './figures';
import { drawCgMark } from './marks';
import type { Drawing, Rect } from './shapes';
import { Sheet } from './sheet';
import { surveyFigures } from './survey';
import type { TopView } from './top-view';

/** A load with one pile where the user is holding it. */
export interface HeldPile {
  /** Its foot first. */
  pile: readonly UnitRef[];
  evaluation: Evaluation;
  breaches: readonly Violation[];
  /** The lines that it has snapped to. */
  guides?: { xIn: number | null; yIn: number | null };
}

export function rectOf({ projection }: TopView, box: Box): Rect {
  return projection.rect(box.xIn, box.xIn + box.alongIn, box.yIn, box.yIn + box.acrossIn);
}

/**
 * To lay over the top view, which then need not be drawn again for each step of a drag. `lifted` is the piece as that
 * view shows it, to be blanked out.
 */
export function drawHeldPile(top: TopView, held: HeldPile, lifted: Box | null): Drawing {
  const { pile, evaluation, breaches, guides } = held;
  const { projection, width, height } = top;
  const sheet = new Sheet(width, top.fontSize);
  const inPile = new Set(pile.map(unitKey));
  const concerned = new Set(breaches.flatMap(({ units }) => units.map(unitKey)));
  const boxes = evaluation.boxes.filter(({ key }) => inPile.has(key));

  if (lifted) sheet.rect('backing', rectOf(top, lifted));
  const [xIn, yIn] = [guides?.xIn ?? null, guides?.yIn ?? null];
  if (xIn !== null) sheet.line('guide', projection.x(xIn), sheet.rowHeight, projection.x(xIn), height);
  if (yIn !== null) sheet.line('guide', 0, projection.y(yIn), width, projection.y(yIn));
  for (const box of boxes) {
    const role = box === boxes[0] ? 'selectedPiece' : 'stackedPiece';
    sheet.rect(breaches.length ? 'faultyPiece' : role, rectOf(top, box));
  }
  for (const box of evaluation.boxes) {
    if (concerned.has(box.key) && !inPile.has(box.key)) sheet.rect('faultyEdge', rectOf(top, box));
  }
  const [cgX, cgY] = [projection.x(evaluation.cgFromFrontIn), projection.y(evaluation.cgFromLeftIn)];
  // Down to the ruler, which shows the band that it should lie in.
  sheet.line('leader', cgX, cgY, cgX, height - sheet.rowHeight);
  drawCgMark(sheet, cgX, cgY);
  return sheet.finish(height, '');
}

/** The figures that follow the finger: the centre of gravity, and the axle weights or the list and trim. */
export function heldFigures(report: LoadReport, { evaluation }: HeldPile, units: Units): Figure[] {
  const now = { ...report, ...evaluation };
  const cg: Figure = {
    label: 'CG from front',
    value: formatLength(now.cgFromFrontIn, units),
    caption: offCentre(now, units),
    isOver: breaks(now, 'lengthwise') || breaks(now, 'sideways'),
  };
  const level = surveyFigures(now, units).filter(({ label }) => label === 'List' || label === 'Trim');
  return [cg, ...axleFigures(now, units), ...level];
}
