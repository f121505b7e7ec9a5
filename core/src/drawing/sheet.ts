import { rectAround } from './rects';
import {
  READING_SIZE,
  type Drawing,
  type Rect,
  type Role,
  type Shape,
  type Target,
  type TextShape,
} from './shapes';
import { textWidth } from './text-width';

/** Errs wide for bold system fonts. */
const BOLD_WIDTH = 1.13;

function tenths(value: number): number {
  return Math.round(value * 10) / 10;
}

/** Each tenth of a pixel on a page or a screen, as text once it has been needed. Hermes prints fractions slowly. */
const TENTHS_TEXT = new Array<string | undefined>(20_000);

export function pixels(value: number): string {
  const count = Math.round(value * 10);
  if (count < 0 || count >= TENTHS_TEXT.length) return String(count / 10);
  return (TENTHS_TEXT[count] ??= String(count / 10));
}

/** Collects the shapes of one drawing, in pixels from its top left. */
export class Sheet {
  readonly width: number;
  readonly fontSize: number;
  /** The height of a row of text, with air above and below. */
  readonly rowHeight: number;
  readonly targets: Target[] = [];
  /** The room taken by each text so far. */
  readonly written: Rect[] = [];
  private readonly shapes: Shape[] = [];

  constructor(width: number, fontSize = READING_SIZE) {
    this.width = width;
    this.fontSize = fontSize;
    this.rowHeight = fontSize + 6;
  }

  path(role: Role, d: string): void {
    if (d) this.shapes.push({ kind: 'path', role, d });
  }

  line(role: Role, x1: number, y1: number, x2: number, y2: number): void {
    this.path(role, linePath([x1, y1, x2, y2]));
  }

  rect(role: Role, rect: Rect): void {
    this.path(role, rectPath(rect));
  }

  textWidth(text: string): number {
    return textWidth(text) * BOLD_WIDTH * this.fontSize;
  }

  /** The room that `text` would take, with `y` through its middle. */
  textBounds(text: string, x: number, y: number, anchor: TextShape['anchor']): Rect {
    const width = this.textWidth(text);
    const shift = anchor === 'middle' ? 0 : width / (anchor === 'start' ? 2 : -2);
    return rectAround(x + shift, y, width, this.fontSize);
  }

  text(role: Role, text: string, x: number, y: number, anchor: TextShape['anchor'] = 'middle'): Rect {
    const bounds = this.textBounds(text, x, y, anchor);
    const baseline = tenths(y + this.fontSize * 0.36);
    this.shapes.push({ kind: 'text', role, text, anchor, x: tenths(x), baseline, bounds });
    this.written.push(bounds);
    return bounds;
  }

  finish(height: number, description: string, unnumbered: string[] = []): Drawing {
    const { width, fontSize, shapes, targets } = this;
    return { width, height: Math.ceil(height), fontSize, description, shapes, targets, unnumbered };
  }
}

/** Path data through points given as x, y, x, y... */
export function linePath(points: number[]): string {
  let d = '';
  for (let i = 0; i < points.length; i += 2)
    d += `${i ? 'L' : 'M'}${pixels(points[i])} ${pixels(points[i + 1])}`;
  return d;
}

export function rectPath({ left, top, right, bottom }: Rect): string {
  const x = pixels(left);
  return `M${x} ${pixels(top)}H${pixels(right)}V${pixels(bottom)}H${x}Z`;
}

export function circlePath(x: number, y: number, radius: number): string {
  const r = tenths(radius);
  const across = pixels(2 * r);
  const arc = `a${pixels(r)} ${pixels(r)} 0 1 0 `;
  return `M${pixels(x - r)} ${pixels(y)}${arc}${across} 0${arc}-${across} 0Z`;
}
