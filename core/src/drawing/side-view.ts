import { formatFeet, formatLength, IN_PER_FT, isOver } from '../model';
import type { LoadReport } from '../rules';
import { drawAxleWeights } from './axle-weights';
import { drawFrontMark } from './front-mark';
import { labelPieces } from './labels';
import { drawCgMark, drawDimension, drawHeading, drawRuler } from './marks';
import { drawParts, drawPiece, Projection, ruleAt, ruleDown, sight, type Sighting } from './projection';
import { sceneOf } from './scene';
import type { Drawing, Rect, ViewOptions } from './shapes';
import { Sheet } from './sheet';
import { cribbingPath, levellersPath } from './underside';
import { describeView } from './wording';

/** A limit more than this many times the load's height is left out, or it would dwarf the load. */
const FARTHEST_LIMIT = 2.5;

/** The heights that the side view marks, in inches up from the road or the cargo floor. */
interface Levels {
  /** The road or the water. */
  datumIn: number;
  peakIn: number;
  figure: string;
  limit: { atIn: number; text: string } | null;
}

function levelsOf(report: LoadReport, { units }: ViewOptions): Levels {
  const { load, limits, envelope, vehicle } = report;
  if (vehicle.kind === 'truck') {
    return {
      datumIn: 0,
      peakIn: envelope.heightIn,
      figure: `Height ${formatLength(envelope.heightIn, units, limits.heightIn)}`,
      limit: { atIn: limits.heightIn, text: `Legal ${formatLength(limits.heightIn, units)}` },
    };
  }
  const datumIn = sceneOf(report).side.lowIn + (load.draftFt ?? 0) * IN_PER_FT;
  const { lowestBridgeFt } = vehicle;
  const airDraftFt = load.airDraftFt ?? 0;
  return {
    datumIn,
    peakIn: datumIn + airDraftFt * IN_PER_FT,
    figure: `Air clearance ${formatFeet(airDraftFt, units)}`,
    limit: Number.isFinite(lowestBridgeFt)
      ? { atIn: datumIn + lowestBridgeFt * IN_PER_FT, text: `Bridge ${formatFeet(lowestBridgeFt, units)}` }
      : null,
  };
}

function drawLimit(sheet: Sheet, text: string, y: number, mayCoverCargo: boolean): Rect {
  const textY = y - sheet.rowHeight / 2;
  sheet.line('limit', 0, y, sheet.width, y);
  if (mayCoverCargo) sheet.rect('backing', sheet.textBounds(text, 0, textY, 'start'));
  return sheet.text('limitNote', text, 0, textY, 'start');
}

function cgHeightIn({ boxes, cargoLb }: LoadReport): number {
  const moment = boxes.reduce((sum, box) => sum + (box.piece.weightLb * (box.bottomIn + box.topIn)) / 2, 0);
  return cargoLb ? moment / cargoLb : 0;
}

/** The vehicle from its left side, with vans, containers and hoppers cut open. */
export function drawSideView(report: LoadReport, options: ViewOptions): Drawing {
  const { units, width } = options;
  const { side: view, whole } = sceneOf(report);
  const { datumIn, peakIn, figure, limit: anyLimit } = levelsOf(report, options);
  const limit =
    anyLimit && anyLimit.atIn - view.lowIn <= FARTHEST_LIMIT * (view.highIn - view.lowIn) ? anyLimit : null;
  const { vehicle } = report;
  const isBarge = vehicle.kind === 'barge';
  const sheet = new Sheet(width, options.fontSize);
  const headingFoot = drawHeading(
    sheet,
    'SIDE VIEW',
    figure,
    limit && isOver(peakIn, limit.atIn) ? 'limitNote' : 'figure',
  );
  const highIn = Math.max(view.highIn, limit?.atIn ?? view.highIn);
  const top = headingFoot + (limit ? sheet.rowHeight : 4);
  const projection = new Projection(options.span ?? whole, { left: 0, width, top }, highIn);
  const datumY = projection.y(datumIn);
  const keelY = projection.y(view.lowIn);
  const foot = keelY + (isBarge ? sheet.rowHeight + 4 : 4);

  if (isBarge) sheet.rect('water', { left: 0, right: width, top: datumY, bottom: foot - 2 });
  drawParts(sheet, projection, view.parts);
  sheet.line(isBarge ? 'waterline' : 'ground', 0, datumY, width, datumY);

  // The chosen piece comes to the front, since others may stand between it and the eye.
  const seen = sight(view, projection, options);
  const isChosen = (piece: Sighting): boolean => piece.role === 'selectedPiece';
  const pieces = seen.filter((piece) => !isChosen(piece)).concat(seen.filter(isChosen));
  const limitY = limit ? projection.y(limit.atIn) : -Infinity;
  const within = { top: limitY, bottom: Infinity, right: projection.x(vehicle.lengthIn) };
  const solids = pieces.filter((piece) => piece.role !== 'otherTier');
  // Cribbing on the deck is one shape, as a pan redraws every shape. Higher up, nearer pieces may hide it.
  const onDeck = solids.filter((piece) => !piece.box.base);
  if (report.usesLevellers)
    sheet.path('leveller', onDeck.map((piece) => levellersPath(piece, vehicle, projection)).join(''));
  sheet.path('crib', onDeck.map((piece) => cribbingPath(piece, vehicle, projection)).join(''));
  const obstacles = [ruleDown(within.right)];
  for (const piece of pieces) {
    drawPiece(sheet, piece, within);
    drawFrontMark(sheet, piece, 'the side', obstacles);
    if (piece.box.base && piece.role !== 'otherTier')
      sheet.path('crib', cribbingPath(piece, vehicle, projection));
  }

  obstacles.push(drawCgMark(sheet, projection.x(report.cgFromFrontIn), projection.y(cgHeightIn(report))));
  if (limit)
    obstacles.push(
      drawLimit(sheet, limit.text, limitY, projection.x(0) < sheet.textWidth(limit.text)),
      ruleAt(sheet, limitY),
    );
  obstacles.push(drawDimension(sheet, projection.y(peakIn), datumY));
  if (isBarge) {
    obstacles.push(drawDimension(sheet, datumY, keelY));
    const draft = `Draft ${formatFeet(report.load.draftFt ?? 0, units)}`;
    sheet.text('figure', draft, width - 2, keelY + 1 + sheet.rowHeight / 2, 'end');
    if (projection.x(0) >= 0) sheet.text('note', 'Bow', 2, keelY + 1 + sheet.rowHeight / 2, 'start');
  }
  const unnumbered = labelPieces(sheet, solids, obstacles, 'the side').flatMap(({ keys }) => keys);
  const rulerTop = options.withAxleWeights ? drawAxleWeights(sheet, projection, report, units, foot) : foot;
  const height = options.withoutRuler ? rulerTop : drawRuler(sheet, projection, report, units, rulerTop);
  return sheet.finish(height, describeView('Side view', report), unnumbered);
}
