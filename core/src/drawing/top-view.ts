import { formatLength, isOver } from '../model';
import { MAX_SIDE_OFFSET, type LoadReport } from '../rules';
import { drawCallouts } from './callouts';
import { labelPieces } from './labels';
import { BAND_THICKNESS, drawCgMark, drawHeading, drawRuler } from './marks';
import { drawParts, drawPiece, Projection, ruleAt, sight } from './projection';
import { sceneOf } from './scene';
import type { Drawing, ViewOptions } from './shapes';
import { linePath, Sheet } from './sheet';
import { describeView, sideOverhangOf } from './wording';

const LANE_GAP = 3;

/** The sideways twin of the ruler's band, behind the tail. */
function drawSideBand(sheet: Sheet, projection: Projection, report: LoadReport): void {
  const { widthIn } = report.vehicle;
  const x = projection.x(sceneOf(report).tailIn) + LANE_GAP;
  const [top, bottom] = [1, -1].map((side) => projection.y(widthIn * (0.5 + side * MAX_SIDE_OFFSET)));
  const y = projection.y(report.cgFromLeftIn);
  sheet.rect('band', { left: x, right: x + BAND_THICKNESS, top, bottom });
  sheet.line('dimension', x, projection.y(widthIn), x, projection.y(0));
  sheet.path('cgDisc', `${linePath([x, y, x + 7, y - 3.5, x + 7, y + 3.5])}Z`);
}

/** The deck from above with its front at the left, which puts the vehicle's left side at the foot. */
export function drawTopView(report: LoadReport, options: ViewOptions, heading = 'TOP VIEW'): Drawing {
  const { units, width } = options;
  const { top: view, whole } = sceneOf(report);
  const { vehicle, envelope, limits } = report;
  const sheet = new Sheet(width, options.fontSize);
  const overhangIn = sideOverhangOf(report);
  const isTooWide = vehicle.kind === 'truck' && isOver(envelope.widthIn, limits.widthIn);
  const headingFoot = drawHeading(
    sheet,
    options.tier ? `${heading}, TIER ${options.tier}` : heading,
    overhangIn
      ? `Overhang ${formatLength(overhangIn, units)} a side`
      : `Deck ${formatLength(vehicle.lengthIn, units)} × ${formatLength(vehicle.widthIn, units)}`,
    overhangIn && isTooWide ? 'limitNote' : 'figure',
  );
  const top = headingFoot + sheet.rowHeight + LANE_GAP;
  const projection = new Projection(options.span ?? whole, { left: 0, width, top }, view.highIn);
  const foot = projection.y(view.lowIn) + LANE_GAP + sheet.rowHeight;

  drawParts(sheet, projection, view.parts);
  const pieces = sight(view, projection, options);
  const edges = [projection.y(vehicle.widthIn), projection.y(0)];
  for (const piece of pieces) drawPiece(sheet, piece, edges[0], edges[1]);
  // What rests on the selected piece may cover all of it.
  const selected = pieces.find((piece) => piece.role === 'selectedPiece');
  if (selected) sheet.rect('selectedEdge', selected.rect);
  const cg = drawCgMark(sheet, projection.x(report.cgFromFrontIn), projection.y(report.cgFromLeftIn));
  drawSideBand(sheet, projection, report);

  const lanesY = [headingFoot + sheet.rowHeight / 2, foot - sheet.rowHeight / 2];
  sheet.text('note', 'Right', 0, lanesY[0], 'start');
  sheet.text('note', 'Left', 0, lanesY[1], 'start');
  const solids = pieces.filter((piece) => piece.role !== 'otherTier');
  const obstacles = [cg, ...edges.map((y) => ruleAt(sheet, y))];
  const unnumbered = drawCallouts(sheet, labelPieces(sheet, solids, obstacles, 'above'), lanesY);
  const height = drawRuler(sheet, projection, report, units, foot);
  return sheet.finish(height, describeView('Top view', report), unnumbered);
}
