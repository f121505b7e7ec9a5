import type { Part } from './outline';
import { overlaps } from './rects';
import type { Elevation, Silhouette } from './scene';
import type { Rect, Role, Span, ViewOptions } from './shapes';
import { circlePath, linePath, rectPath, type Sheet } from './sheet';

const HAIRLINE = 0.05;

/** Turns inches into pixels at one scale along and up, with the span across the width and `highIn` at `top`. */
export class Projection {
  readonly scale: number;
  private readonly zeroX: number;
  private readonly zeroY: number;

  constructor(span: Span, frame: { left: number; width: number; top: number }, highIn: number) {
    this.scale = frame.width / (span.toIn - span.fromIn);
    this.zeroX = frame.left - span.fromIn * this.scale;
    this.zeroY = frame.top + highIn * this.scale;
  }

  equals(other: Projection): boolean {
    return this.scale === other.scale && this.zeroX === other.zeroX && this.zeroY === other.zeroY;
  }

  x(inches: number): number {
    return this.zeroX + inches * this.scale;
  }

  y(inches: number): number {
    return this.zeroY - inches * this.scale;
  }

  rect(fromIn: number, toIn: number, lowIn: number, highIn: number): Rect {
    return { left: this.x(fromIn), top: this.y(highIn), right: this.x(toIn), bottom: this.y(lowIn) };
  }

  pieceRect({ box, lowIn, highIn }: Silhouette): Rect {
    return this.rect(box.xIn, box.xIn + box.alongIn, lowIn, highIn);
  }

  /** The room under a piece's boom. */
  clearingRect({ clearing, lowIn }: Silhouette): Rect | null {
    return clearing && this.rect(clearing.fromIn, clearing.toIn, lowIn, clearing.highIn);
  }

  partPath(part: Part): string {
    if ('radius' in part) return circlePath(this.x(part.x), this.y(part.up), part.radius * this.scale);
    return `${linePath(part.points.map((value, i) => (i % 2 ? this.y(value) : this.x(value))))}Z`;
  }
}

/** A piece in view, in pixels. */
export interface Sighting extends Silhouette {
  rect: Rect;
  /** The corner of `rect` that is clear, under a boom. */
  notch: Rect | null;
  role: Role;
}

/** The rectangle, less what the notch takes from its foot at one end or all along. */
export function notchedPath(rect: Rect, notch: Rect | null): string {
  if (!notch || !overlaps(rect, notch)) return rectPath(rect);
  const { left, top, right, bottom } = rect;
  const y = Math.max(top, notch.top);
  if (notch.left > left + HAIRLINE)
    return `${linePath([left, top, right, top, right, y, notch.left, y, notch.left, bottom, left, bottom])}Z`;
  if (notch.right < right - HAIRLINE)
    return `${linePath([left, top, right, top, right, bottom, notch.right, bottom, notch.right, y, left, y])}Z`;
  return rectPath({ left, top, right, bottom: y });
}

export function pieceRole({ box }: Silhouette): Role {
  return box.tier > 1 ? 'stackedPiece' : 'piece';
}

/** The pieces within the width, in painting order: other tiers first, so that they hide nothing. */
export function sight(view: Elevation, projection: Projection, options: ViewOptions): Sighting[] {
  const ghosts: Sighting[] = [];
  const solids: Sighting[] = [];
  for (const piece of view.pieces) {
    const rect = projection.pieceRect(piece);
    if (rect.right <= 0 || rect.left >= options.width) continue;
    const { box, number, lowIn, highIn, clearing } = piece;
    const notch = clearing && projection.clearingRect(piece);
    const isGhost = options.tier && box.tier !== options.tier;
    const role = isGhost ? 'otherTier' : box.key === options.selectedKey ? 'selectedPiece' : pieceRole(piece);
    (isGhost ? ghosts : solids).push({ box, number, lowIn, highIn, clearing, rect, notch, role });
  }
  return ghosts.concat(solids);
}

/** Draws a piece, and marks the parts of it that pass the top, the foot or the rear of `within` as excess. */
export function drawPiece(
  sheet: Sheet,
  { box, rect, notch, role }: Sighting,
  within: Omit<Rect, 'left'>,
): void {
  sheet.path(role, notchedPath(rect, notch));
  if (role === 'otherTier') return;
  sheet.targets.push({ key: box.key, bounds: rect });
  const excess = role === 'selectedPiece' ? 'selectedExcess' : 'excess';
  const { top, bottom, right } = within;
  if (rect.right > right + HAIRLINE)
    sheet.path(excess, notchedPath({ ...rect, left: Math.max(rect.left, right) }, notch));
  if (rect.top < top - HAIRLINE)
    sheet.path(excess, notchedPath({ ...rect, bottom: Math.min(rect.bottom, top) }, notch));
  if (rect.bottom > bottom + HAIRLINE) sheet.rect(excess, { ...rect, top: Math.max(rect.top, bottom) });
}

/** A level line across the drawing, for labels to keep off. */
export function ruleAt(sheet: Sheet, y: number): Rect {
  return { left: 0, right: sheet.width, top: y - HAIRLINE, bottom: y + HAIRLINE };
}

/** The line where cargo passes the tail, for labels to keep off. */
export function ruleDown(x: number): Rect {
  return { left: x - HAIRLINE, right: x + HAIRLINE, top: 0, bottom: Infinity };
}

interface PartsDrawn {
  projection: Projection;
  paths: { role: Role; d: string }[];
}

/** Page after page of a plan shows the same truck in the same place. */
const lastDrawn = new WeakMap<Part[], PartsDrawn>();

/** Neighbours in these roles never overlap, so they can be one shape. */
const JOINED_ROLES: Role[] = ['rig', 'wheel', 'hub', 'hold'];

function pathsOf(parts: Part[], projection: Projection): PartsDrawn['paths'] {
  const paths: PartsDrawn['paths'] = [];
  for (const part of parts) {
    const last = paths[paths.length - 1];
    const d = projection.partPath(part);
    if (last?.role === part.role && JOINED_ROLES.includes(part.role)) last.d += d;
    else paths.push({ role: part.role, d });
  }
  return paths;
}

export function drawParts(sheet: Sheet, projection: Projection, parts: Part[]): void {
  let drawn = lastDrawn.get(parts);
  if (!drawn?.projection.equals(projection)) {
    drawn = { projection, paths: pathsOf(parts, projection) };
    lastDrawn.set(parts, drawn);
  }
  for (const { role, d } of drawn.paths) sheet.path(role, d);
}
