import { clamp, formatLength, isOver, type Units } from '../model';
import type { LoadReport } from '../rules';
import { drawCallouts } from './callouts';
import { drawFrontMark } from './front-mark';
import { labelPieces } from './labels';
import { formatOverhang, needsFlags } from './load-notes';
import { BAND_THICKNESS, drawCgMark, drawHeading, drawRuler } from './marks';
import { drawParts, drawPiece, Projection, ruleAt, ruleDown, sight } from './projection';
import { sceneOf } from './scene';
import type { Drawing, ViewOptions } from './shapes';
import { linePath, Sheet } from './sheet';
import { describeView, sideOverhangOf } from './wording';

const LANE_GAP = 3;

export interface TopView extends Drawing {
  projection: Projection;
}

/** The sideways twin of the ruler's band, behind the tail. */
function drawSideBand(sheet: Sheet, projection: Projection, report: LoadReport): void {
  const { widthIn } = report.vehicle;
  const { tailIn, balanced } = sceneOf(report);
  const x = projection.x(tailIn) + LANE_GAP;
  const sideIn = clamp(balanced.sideIn, 0, widthIn / 2);
  const top = projection.y(widthIn / 2 + sideIn);
  const bottom = projection.y(widthIn / 2 - sideIn);
  const y = projection.y(report.cgFromLeftIn);
  sheet.rect('band', { left: x, right: x + BAND_THICKNESS, top, bottom });
  sheet.line('dimension', x, projection.y(widthIn), x, projection.y(0));
  sheet.path('cgDisc', `${linePath([x, y, x + 7, y - 3.5, x + 7, y + 3.5])}Z`);
}

/** How far the cargo passes the tail, in the lane above it, while the tail is in view. */
function drawOverhang(
  sheet: Sheet,
  projection: Projection,
  report: LoadReport,
  units: Units,
  y: number,
): void {
  const { overhangIn, vehicle } = report;
  if (overhangIn === 0 || projection.x(vehicle.lengthIn) > sheet.width) return;
  const text = `Rear overhang ${formatOverhang(report, units)}`;
  const endX = clamp(
    projection.x(vehicle.lengthIn + overhangIn),
    sheet.textWidth(`Right ${text}`),
    sheet.width,
  );
  sheet.text(needsFlags(report) ? 'limitNote' : 'figure', text, endX, y, 'end');
}

/** The deck from above with its front at the left, which puts the vehicle's left side at the foot. */
export function drawTopView(report: LoadReport, options: ViewOptions, heading = 'TOP VIEW'): TopView {
  const { units, width } = options;
  const { top: view, whole } = sceneOf(report);
  const { vehicle, envelope, limits } = report;
  const sheet = new Sheet(width, options.fontSize);
  const sidewaysIn = sideOverhangOf(report);
  const isTooWide = vehicle.kind === 'truck' && isOver(envelope.widthIn, limits.widthIn);
  const headingFoot = drawHeading(
    sheet,
    options.tier ? `${heading}, TIER ${options.tier}` : heading,
    sidewaysIn
      ? `Overhang ${formatLength(sidewaysIn, units)} a side`
      : `Deck ${formatLength(vehicle.lengthIn, units)} × ${formatLength(vehicle.widthIn, units)}`,
    sidewaysIn && isTooWide ? 'limitNote' : 'figure',
  );
  const top = headingFoot + sheet.rowHeight + LANE_GAP;
  const projection = new Projection(options.span ?? whole, { left: 0, width, top }, view.highIn);
  const foot = projection.y(view.lowIn) + LANE_GAP + sheet.rowHeight;

  drawParts(sheet, projection, view.parts);
  const pieces = sight(view, projection, options);
  const edges = [projection.y(vehicle.widthIn), projection.y(0)];
  const within = { top: edges[0], bottom: edges[1], right: projection.x(vehicle.lengthIn) };
  const obstacles = [ruleAt(sheet, edges[0]), ruleAt(sheet, edges[1]), ruleDown(within.right)];
  for (const piece of pieces) {
    drawPiece(sheet, piece, within);
    drawFrontMark(sheet, piece, 'above', obstacles);
  }
  // What rests on the selected piece may cover all of it.
  const selected = pieces.find((piece) => piece.role === 'selectedPiece');
  if (selected) sheet.rect('selectedEdge', selected.rect);
  obstacles.push(drawCgMark(sheet, projection.x(report.cgFromFrontIn), projection.y(report.cgFromLeftIn)));
  drawSideBand(sheet, projection, report);

  const lanesY = [headingFoot + sheet.rowHeight / 2, foot - sheet.rowHeight / 2];
  sheet.text('note', 'Right', 0, lanesY[0], 'start');
  sheet.text('note', 'Left', 0, lanesY[1], 'start');
  drawOverhang(sheet, projection, report, units, lanesY[0]);
  const solids = pieces.filter((piece) => piece.role !== 'otherTier');
  const unnumbered = drawCallouts(sheet, labelPieces(sheet, solids, obstacles, 'above'), lanesY);
  const height = drawRuler(sheet, projection, report, units, foot);
  return { ...sheet.finish(height, describeView('Top view', report), unnumbered), projection };
}
