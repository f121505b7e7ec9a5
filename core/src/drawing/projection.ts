import type { Part } from './outline';
import type { Elevation, Silhouette } from './scene';
import type { Rect, Role, Span, ViewOptions } from './shapes';
import { circlePath, linePath, type Sheet } from './sheet';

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

  partPath(part: Part): string {
    if ('radius' in part) return circlePath(this.x(part.x), this.y(part.up), part.radius * this.scale);
    return `${linePath(part.points.map((value, i) => (i % 2 ? this.y(value) : this.x(value))))}Z`;
  }
}

/** A piece in view, in pixels. */
export interface Sighting extends Silhouette {
  rect: Rect;
  role: Role;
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
    const { box, number, lowIn, highIn } = piece;
    const role = box.key === options.selectedKey ? 'selectedPiece' : pieceRole(piece);
    if (options.tier && box.tier !== options.tier) {
      ghosts.push({ box, number, lowIn, highIn, rect, role: 'otherTier' });
    } else {
      solids.push({ box, number, lowIn, highIn, rect, role });
    }
  }
  return ghosts.concat(solids);
}

/** Draws a piece, and marks the parts of it above `top` or below `bottom` as excess. */
export function drawPiece(sheet: Sheet, { box, rect, role }: Sighting, top: number, bottom = Infinity): void {
  sheet.rect(role, rect);
  if (role === 'otherTier') return;
  sheet.targets.push({ key: box.key, bounds: rect });
  const excess = role === 'selectedPiece' ? 'selectedExcess' : 'excess';
  if (rect.top < top - HAIRLINE) sheet.rect(excess, { ...rect, bottom: Math.min(rect.bottom, top) });
  if (rect.bottom > bottom + HAIRLINE) sheet.rect(excess, { ...rect, top: Math.max(rect.top, bottom) });
}

/** A level line across the drawing, for labels to keep off. */
export function ruleAt(sheet: Sheet, y: number): Rect {
  return { left: 0, right: sheet.width, top: y - HAIRLINE, bottom: y + HAIRLINE };
}

/** Page after page of a plan shows the same truck in the same place. */
const lastDrawn = new WeakMap<Part[], { projection: Projection; paths: string[] }>();

export function drawParts(sheet: Sheet, projection: Projection, parts: Part[]): void {
  const last = lastDrawn.get(parts);
  const paths = last?.projection.equals(projection)
    ? last.paths
    : parts.map((part) => projection.partPath(part));
  lastDrawn.set(parts, { projection, paths });
  parts.forEach((part, i) => sheet.path(part.role, paths[i]));
}
