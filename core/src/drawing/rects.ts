import type { Rect } from './shapes';

export interface Point {
  x: number;
  y: number;
}

export function widthOf(rect: Rect): number {
  return rect.right - rect.left;
}

export function heightOf(rect: Rect): number {
  return rect.bottom - rect.top;
}

export function centreOf(rect: Rect): Point {
  return { x: (rect.left + rect.right) / 2, y: (rect.top + rect.bottom) / 2 };
}

export function rectAround(x: number, y: number, width: number, height: number): Rect {
  return { left: x - width / 2, top: y - height / 2, right: x + width / 2, bottom: y + height / 2 };
}

export function overlaps(a: Rect, b: Rect): boolean {
  return a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
}

/** Whether a line that is not level passes through the rectangle. */
export function crosses(rect: Rect, from: Point, to: Point): boolean {
  const top = Math.max(rect.top, Math.min(from.y, to.y));
  const bottom = Math.min(rect.bottom, Math.max(from.y, to.y));
  if (top >= bottom) return false;
  const slope = (to.x - from.x) / (to.y - from.y);
  const topX = from.x + slope * (top - from.y);
  const bottomX = from.x + slope * (bottom - from.y);
  return Math.max(topX, bottomX) > rect.left && Math.min(topX, bottomX) < rect.right;
}

function contains(outer: Rect, inner: Rect): boolean {
  return (
    outer.left <= inner.left &&
    outer.right >= inner.right &&
    outer.top <= inner.top &&
    outer.bottom >= inner.bottom
  );
}

/** The largest rectangles within `rect` that no cover from `first` on touches, and that are at least of the size given. */
export function uncoveredParts(
  rect: Rect,
  covers: Rect[],
  first: number,
  width: number,
  height: number,
): Rect[] {
  let parts = widthOf(rect) >= width && heightOf(rect) >= height ? [rect] : [];
  for (let i = first; i < covers.length && parts.length > 0; i++) {
    const cover = covers[i];
    if (!overlaps(rect, cover)) continue;
    const cut: Rect[] = [];
    for (const part of parts) {
      const { left, top, right, bottom } = part;
      if (!overlaps(part, cover)) {
        cut.push(part);
        continue;
      }
      if (cover.left - left >= width) cut.push({ left, top, right: cover.left, bottom });
      if (right - cover.right >= width) cut.push({ left: cover.right, top, right, bottom });
      if (cover.top - top >= height) cut.push({ left, top, right, bottom: cover.top });
      if (bottom - cover.bottom >= height) cut.push({ left, top: cover.bottom, right, bottom });
    }
    parts = cut.filter(
      (part, at) => !cut.some((other, i) => contains(other, part) && (i < at || !contains(part, other))),
    );
  }
  return parts;
}
