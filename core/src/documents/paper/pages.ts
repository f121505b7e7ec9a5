import type { Block, Flow, Run } from './blocks';

/** Fills pages from the top, and starts another when the next block or line would not fit. */
class Pages {
  readonly bodies: string[][] = [[]];
  private readonly room: number;
  private left: number;

  constructor(room: number) {
    this.room = this.left = room;
  }

  add(flow: Flow): void {
    if (!flow) return;
    if (typeof flow === 'function') this.addBlock(flow(this.room));
    else if ('markup' in flow) this.addBlock(flow);
    else if ('lines' in flow) this.addRun(flow);
    else for (const part of flow) this.add(part);
  }

  private makeRoom(height: number): void {
    if (height <= this.left || this.left === this.room) return;
    this.bodies.push([]);
    this.left = this.room;
  }

  private addBlock({ markup, height }: Block): void {
    this.makeRoom(height);
    this.bodies[this.bodies.length - 1].push(markup);
    this.left -= height;
  }

  private addRun({ open, lines, close }: Run): void {
    for (let i = 0; i < lines.length;) {
      let { markup, height } = open(i > 0);
      this.makeRoom(height + lines[i].height);
      do {
        markup += lines[i].markup;
        height += lines[i].height;
      } while (++i < lines.length && height + lines[i].height <= this.left);
      this.addBlock({ markup: markup + close, height });
    }
  }
}

/**
 * The markup of each page's blocks, where a page has `room` pixels under its head. WebKit, which prints on iOS, repeats no
 * table's head and numbers no page, so no break is left to the printer.
 */
export function paginate(flow: Flow, room: number): string[][] {
  const pages = new Pages(room);
  pages.add(flow);
  return pages.bodies;
}
