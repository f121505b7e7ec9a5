import { expect, it } from 'vitest';

import { billsHtml } from '../bills';
import { planHtml } from '../plan-document';
import { at, oneLoad, paperworkWith, piece } from '../testing/paperwork';
import { sheetTexts } from '../testing/read-html';
import type { Block, Flow, Run } from './blocks';
import { paginate } from './pages';

const pagesOf = (flow: Flow, room: number) => paginate(flow, room).map((blocks) => blocks.join(''));
const block = (markup: string, height: number): Block => ({ markup, height });
const run = (...heights: number[]): Run => ({
  open: (isContinued) => block(isContinued ? '[again ' : '[', 10),
  lines: heights.map((height, i) => block(String(i), height)),
  close: ']',
});

it('fills each page, and opens a run again on the next', () => {
  expect(pagesOf([block('A', 30), run(30, 30, 30, 30), block('B', 31)], 100)).toEqual([
    'A[01]',
    '[again 23]',
    'B',
  ]);
});

it('leaves no head without a line, no empty page and no line behind', () => {
  expect(pagesOf([block('A', 70), run(30), run()], 100)).toEqual(['A', '[0]']);
  expect(pagesOf([block('A', 500), run(500, 1)], 100)).toEqual(['A', '[0]', '[again 1]']);
});

const crates = Array.from({ length: 150 }, (_, i) =>
  piece(`K${i}`, [30, 20, 20], 400, { description: 'Crate' }),
);
const placements = crates.map(({ id }, i) => at(id, 12 + 60 * Math.floor(i / 5), 12 + 60 * (i % 5), 12));
const paperwork = paperworkWith({ stacked: oneLoad('builtin-rake-hopper', crates, placements) });

// WebKit prints no margin box and repeats no table's head, so each page is read as the plain HTML that it has.
it.each([
  ['the plan', planHtml, /Load 1: pieces in loading order(, continued)? No\. Mark Description/],
  ['a bill', billsHtml, /No\. 3F9A1C2E-001-.* Load 1 .* Freight(, continued)? Packages Mark Description/],
])('gives every page of %s its number, and a long table its heads and its load', (_, make, heads) => {
  const pages = sheetTexts(make(paperwork));
  pages.forEach((page, i) => expect(page).toContain(`Page ${i + 1} of ${pages.length}`));
  const listing = pages.filter((page) => /K\d+ Crate/.test(page));
  for (const page of listing) {
    expect(page).toMatch(heads);
    // No more rows of 19 px than a page of 960 px holds under its head.
    expect(page.match(/K\d+ Crate/g).length).toBeLessThanOrEqual(44);
  }
  expect(listing.join().match(/K\d+ Crate/g)).toEqual(crates.map(({ mark }) => `${mark} Crate`));
});
