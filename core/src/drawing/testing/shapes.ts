import type { Drawing, Rect, Role, TextShape } from '../shapes';

export function textsOf(drawing: Drawing, role?: Role) {
  return drawing.shapes.filter(
    (shape): shape is TextShape => shape.kind === 'text' && (!role || shape.role === role),
  );
}

export function wordsOf(drawing: Drawing, role?: Role) {
  return textsOf(drawing, role).map(({ text }) => text);
}

/** The extent of each path of straight lines that has this role. */
export function extentsOf(drawing: Drawing, role: Role): Rect[] {
  return drawing.shapes.flatMap((shape) => {
    if (shape.kind !== 'path' || shape.role !== role) return [];
    const numbers = (pattern: RegExp) => [...shape.d.matchAll(pattern)].map((match) => Number(match[1]));
    const xs = numbers(/[MLH](-?[\d.]+)/g);
    const ys = numbers(/(?:[ML]-?[\d.]+ |V)(-?[\d.]+)/g);
    return [{ left: Math.min(...xs), right: Math.max(...xs), top: Math.min(...ys), bottom: Math.max(...ys) }];
  });
}
