import type { LoadReport } from '../rules';
import { notchedPath, pieceRole, Projection } from './projection';
import { sceneOf, type Elevation } from './scene';
import type { Drawing, Role, ViewOptions } from './shapes';
import { Sheet } from './sheet';
import { describeView } from './wording';

const WIDTH = 320;
const HEIGHT = 52;
const GAP = 8;
const FINE_ROLES: Role[] = ['hub', 'glass'];

/** A view without text, with one path for all the pieces of a role, so that long lists of them stay cheap. */
function drawPlain(sheet: Sheet, report: LoadReport, view: Elevation, projection: Projection): void {
  for (const part of view.parts) {
    if (!FINE_ROLES.includes(part.role)) sheet.path(part.role, projection.partPath(part));
  }
  const pathOf = (pieces: Elevation['pieces']): string =>
    pieces.map((piece) => notchedPath(projection.pieceRect(piece), projection.clearingRect(piece))).join('');
  for (const role of ['piece', 'stackedPiece'] as const) {
    sheet.path(role, pathOf(view.pieces.filter((piece) => pieceRole(piece) === role)));
  }
  sheet.path('excess', pathOf(view.pieces.filter(({ box }) => box.key === report.permit?.governing.key)));
}

/** The side view and the top view abreast, with no text. A piece that causes a permit is marked. */
export function drawThumbnail(report: LoadReport): Drawing {
  const { whole, side, top } = sceneOf(report);
  const sheet = new Sheet(WIDTH);
  const cell = (WIDTH - GAP) / 2;
  const lengthIn = whole.toIn - whole.fromIn;
  const tallestIn = Math.max(side.highIn - side.lowIn, top.highIn - top.lowIn);
  const scale = Math.min(cell / lengthIn, (HEIGHT - 2) / tallestIn);
  [side, top].forEach((view, i) => {
    const width = lengthIn * scale;
    const left = i * (cell + GAP) + (cell - width) / 2;
    const frame = { left, width, top: (HEIGHT - (view.highIn - view.lowIn) * scale) / 2 };
    drawPlain(sheet, report, view, new Projection(whole, frame, view.highIn));
  });
  return sheet.finish(HEIGHT, describeView('Sketch', report));
}

/** The whole deck from above, with the selected piece lit and a frame round the span, where they are given. */
export function drawOverview(report: LoadReport, options: Omit<ViewOptions, 'units'>): Drawing {
  const { width, span, selectedKey } = options;
  const { whole, top } = sceneOf(report);
  const sheet = new Sheet(width);
  const projection = new Projection(whole, { left: 0, width, top: GAP / 2 }, top.highIn);
  const height = projection.y(top.lowIn) + GAP / 2;
  drawPlain(sheet, report, top, projection);
  const selected = top.pieces.find(({ box }) => box.key === selectedKey);
  if (selected) sheet.rect('selectedPiece', projection.pieceRect(selected));
  if (span) {
    const left = Math.max(1, projection.x(span.fromIn));
    const right = Math.min(width - 1, projection.x(span.toIn));
    sheet.rect('window', { left, right, top: 1, bottom: height - 1 });
  }
  return sheet.finish(height, describeView('Overview', report));
}
