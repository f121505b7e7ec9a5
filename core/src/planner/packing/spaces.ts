/** A largest empty rectangle of a surface. Spaces overlap; they are linked, since arrays are slow on Hermes. */
export interface Space {
  x0: number;
  y0: number;
  x1: number;
  y1: number;
  next: Space | null;
}

/**
 * The spaces that are left once a rectangle is taken, without slivers under `minSide`.
 * This is the planner's hot loop: it reuses `spaces`, and calls nothing.
 */
export function carve(
  spaces: Space | null,
  x0: number,
  y0: number,
  x1: number,
  y1: number,
  minSide: number,
): Space | null {
  let kept: Space | null = null;
  let cut: Space | null = null;
  // Only a space that touches the rectangle can cover a new one, so the others are set apart.
  let far: Space | null = null;
  let lastFar: Space | null = null;
  while (spaces !== null) {
    const space: Space = spaces;
    spaces = space.next;
    const left = space.y0;
    const right = space.y1;
    const front = space.x0;
    const rear = space.x1;
    if (front > x1 || rear < x0 || left > y1 || right < y0) {
      if (far === null) lastFar = space;
      space.next = far;
      far = space;
      continue;
    }
    if (front >= x1 || rear <= x0 || left >= y1 || right <= y0) {
      space.next = kept;
      kept = space;
      continue;
    }
    if (x0 - front >= minSide) cut = { x0: front, y0: left, x1: x0, y1: right, next: cut };
    if (y0 - left >= minSide) cut = { x0: front, y0: left, x1: rear, y1: y0, next: cut };
    if (right - y1 >= minSide) cut = { x0: front, y0: y1, x1: rear, y1: right, next: cut };
    if (rear - x1 >= minSide) {
      space.x0 = x1;
      space.next = cut;
      cut = space;
    }
  }
  while (cut !== null) {
    const space: Space = cut;
    cut = space.next;
    const left = space.y0;
    const right = space.y1;
    const front = space.x0;
    const rear = space.x1;
    let cover = cut;
    while (cover !== null && (cover.x0 > front || cover.y0 > left || cover.x1 < rear || cover.y1 < right))
      cover = cover.next;
    if (cover !== null) continue;
    cover = kept;
    while (cover !== null && (cover.x0 > front || cover.y0 > left || cover.x1 < rear || cover.y1 < right))
      cover = cover.next;
    if (cover !== null) continue;
    space.next = kept;
    kept = space;
  }
  if (lastFar === null) return kept;
  lastFar.next = kept;
  return far;
}
