import { clamp } from '../model';
import type { Box, LoadReport } from '../rules';
import { sceneOf } from './scene';
import type { Drawing, Span, ViewOptions } from './shapes';
import { drawTopView } from './top-view';

/** The closest zoom still shows this share of the deck's width, and this much of its length. */
const CLOSEST_SHARE_OF_WIDTH = 0.6;
const CLOSEST_IN = 96;
/** A finger may land this far from a small piece: half of the smallest target that a thumb can hit. */
const TOUCH_SLOP = 22;
const MOST_UNNUMBERED = 0.25;
const ZOOM_STEPS = [1, 1.5, 2, 3, 4, 5, 6];

export function wholeSpan(report: LoadReport): Span {
  return sceneOf(report).whole;
}

export function spanLength(span: Span): number {
  return span.toIn - span.fromIn;
}

/** A span of this length from `fromIn`, held within the vehicle and the closest zoom. */
function spanOf(report: LoadReport, fromIn: (lengthIn: number) => number, wantedIn: number): Span {
  const { whole, top, side } = sceneOf(report);
  const acrossIn = Math.max(top.highIn - top.lowIn, side.highIn - side.lowIn);
  const closestIn = Math.max(CLOSEST_IN, acrossIn * CLOSEST_SHARE_OF_WIDTH);
  const lengthIn = Math.max(closestIn, wantedIn);
  if (lengthIn >= spanLength(whole) * 0.999) return whole;
  const startIn = clamp(fromIn(lengthIn), whole.fromIn, whole.toIn - lengthIn);
  return { fromIn: startIn, toIn: startIn + lengthIn };
}

/** Zooms in by `factor`, holding still the point that lies `share` of the way across. */
export function zoomSpan(report: LoadReport, span: Span, factor: number, share = 0.5): Span {
  const heldIn = span.fromIn + share * spanLength(span);
  return spanOf(report, (lengthIn) => heldIn - share * lengthIn, spanLength(span) / factor);
}

export function centreSpan(report: LoadReport, span: Span, centreIn: number): Span {
  return spanOf(report, (lengthIn) => centreIn - lengthIn / 2, spanLength(span));
}

/** Moves toward the rear by `share` of the span's own length. */
export function panSpan(report: LoadReport, span: Span, share: number): Span {
  return centreSpan(report, span, span.fromIn + (0.5 + share) * spanLength(span));
}

/** The same span if most of the piece is in it; otherwise one centred on the piece. */
export function spanShowing(report: LoadReport, span: Span, box: Box): Span {
  const shownIn = Math.min(span.toIn, box.xIn + box.alongIn) - Math.max(span.fromIn, box.xIn);
  const isShown = shownIn >= 0.6 * Math.min(box.alongIn, spanLength(span));
  return isShown ? span : centreSpan(report, span, box.xIn + box.alongIn / 2);
}

/** The cargo cut into the fewest equal stretches in which the top view numbers every piece. */
export function readableSpans(report: LoadReport, options: ViewOptions): Span[] {
  const whole = wholeSpan(report);
  const firstIn = Math.min(...report.boxes.map((box) => box.xIn));
  const lastIn = Math.max(...report.boxes.map((box) => box.xIn + box.alongIn));
  let spans = [whole];
  for (const zoom of ZOOM_STEPS) {
    const lengthIn = spanLength(zoomSpan(report, whole, zoom));
    const marginIn = lengthIn * 0.04;
    const cargoIn = lastIn - firstIn + 2 * marginIn;
    const count = zoom === 1 ? 1 : Math.ceil(cargoIn / lengthIn);
    const strideIn = count > 1 ? (cargoIn - lengthIn) / (count - 1) : 0;
    const startIn = count > 1 ? firstIn - marginIn : (firstIn + lastIn - lengthIn) / 2;
    spans = Array.from({ length: count }, (_, i) => spanOf(report, () => startIn + i * strideIn, lengthIn));
    if (spans.every((span) => drawTopView(report, { ...options, span }).unnumbered.length === 0)) break;
  }
  return spans;
}

/** The whole vehicle, unless so many numbers are missing from it that its first readable stretch serves better. */
export function openingSpan(report: LoadReport, options: ViewOptions): Span {
  const missing = drawTopView(report, options).unnumbered.length;
  return missing > report.boxes.length * MOST_UNNUMBERED
    ? readableSpans(report, options)[0]
    : wholeSpan(report);
}

/** The piece at a point of the drawing: the one painted last there, or else the nearest within a finger's reach. */
export function pieceAt(drawing: Drawing, x: number, y: number): string | null {
  let found: string | null = null;
  let nearest = TOUCH_SLOP;
  for (const { key, bounds } of drawing.targets) {
    const distance = Math.hypot(
      x - clamp(x, bounds.left, bounds.right),
      y - clamp(y, bounds.top, bounds.bottom),
    );
    if (distance > nearest) continue;
    found = key;
    nearest = distance;
  }
  return found;
}
