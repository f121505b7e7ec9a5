import type { Page } from '@playwright/test';

import { DESKTOP, expect, expectAccessible, test } from './support/fixtures';
import { addJob, button, piece } from './support/jobs';
import { middleOf, openFirstLoad, row, selection, sideView, topView } from './support/load';
import { fingersOn } from './support/touch';

const heading = (page: Page, name: string) => page.getByRole('heading', { name, level: 1 });

/** The drawing takes taps as a whole, so a label is tapped by its place. */
async function tapLabel(page: Page, view: ReturnType<typeof topView>, text: string) {
  await view.scrollIntoViewIfNeeded();
  const { x, y } = await middleOf(view.getByText(text, { exact: true }));
  await page.mouse.click(x, y);
}

/** Pairs of texts that meet, as the browser really sets them. */
function collisions(view: ReturnType<typeof topView>) {
  return view.locator('text').evaluateAll((texts) => {
    const boxes = texts.map((text) => text.getBoundingClientRect());
    // A text's box includes the room for accents and descenders.
    const meet = (a: DOMRect, b: DOMRect) =>
      a.left < b.right && b.left < a.right && a.top + 3 < b.bottom && b.top + 3 < a.bottom;
    return texts.flatMap((text, i) =>
      texts
        .slice(0, i)
        .flatMap((other, j) => (meet(boxes[i], boxes[j]) ? [[text.textContent, other.textContent]] : [])),
    );
  });
}

const STACK = [
  piece('SKID', { lengthIn: 400, heightIn: 40, weightLb: 20_000, stackable: true }),
  piece('LID', { lengthIn: 200, widthIn: 80, heightIn: 40, weightLb: 4000, stackable: true }),
  piece('PUMP', { lengthIn: 160, heightIn: 60, weightLb: 5000 }),
];

test('goes from the crane sample to its barge, drawn with its figures', async ({ page }) => {
  await button(page, 'Samples').click();
  await page.getByRole('button', { name: /Crawler crane/ }).click();
  await openFirstLoad(page);
  await expect(sideView(page)).toContainText(/Air clearance \d+'.*Draft \d+'/);
  await expect(page.getByText('assumes level trim').filter({ visible: true })).toBeVisible();
  await expect(
    page.getByRole('button', { name: /^No\. 1, .*From\sfront.*From\sleft.*On\stop\sof\sDeck/ }),
  ).toBeVisible();
  await expectAccessible(page);
});

test('lights the row of a tapped piece, and the piece of a tapped row', async ({ page }) => {
  await addJob(page, 'Stack', STACK);
  await openFirstLoad(page);
  await expect(row(page, 'LID')).toHaveAccessibleName(/On\stop\sof\sNo\.\s\d\s\(SKID\)/);

  await tapLabel(page, sideView(page), 'LID');
  await expect(row(page, 'LID')).toHaveAttribute('aria-pressed', 'true');
  await expect(selection(page)).toContainText('LID');

  const ink = () => topView(page).getByText('PUMP').getAttribute('fill');
  const unlit = await ink();
  await row(page, 'PUMP').click();
  await expect.poll(ink).not.toBe(unlit);
  await expect(row(page, 'LID')).toHaveAttribute('aria-pressed', 'false');
  await expectAccessible(page);

  await page.reload();
  await expect(selection(page)).toContainText('PUMP');
  await page.getByRole('radio', { name: 'Tier 2' }).click();
  await expect(topView(page)).toContainText('LID');
  await expect(topView(page)).not.toContainText('PUMP');
});

test('numbers all 80 pieces of a barge on a phone, with no labels meeting', async ({ page }) => {
  const crates = Array.from({ length: 80 }, (_, i) =>
    piece(`CR-${i}`, { lengthIn: 50 + ((i * 7) % 40), widthIn: 36 + ((i * 11) % 22), weightLb: 4000 }),
  );
  await addJob(page, 'Crates', crates, { bargeIds: ['builtin-rake-hopper'] });
  await openFirstLoad(page);

  const seen = new Set<string>();
  const onward = button(page, 'Pan toward the rear');
  for (;;) {
    for (const text of await topView(page).locator('text').allTextContents()) seen.add(text);
    expect([...(await collisions(topView(page))), ...(await collisions(sideView(page)))]).toEqual([]);
    if (await onward.isDisabled()) break;
    await onward.click();
  }
  expect(crates.map((_, i) => `${i + 1}`).filter((number) => !seen.has(number))).toEqual([]);

  await row(page, 'CR-\\d+').first().click();
  await expect(topView(page).getByText('1', { exact: true })).toBeAttached();
  await button(page, 'Show the whole load').click();
  await expect(page.getByText(/Zoom in for \d+ more numbers/)).toBeVisible();
});

test.describe('by touch', () => {
  test.use({ hasTouch: true });

  test('zooms on a pinch, pans on a drag, and still scrolls the page', async ({ page }) => {
    await addJob(page, 'Stack', STACK);
    await openFirstLoad(page);
    const { swipe } = await fingersOn(page);
    const y = (await topView(page).boundingBox())!.y + 70;

    await swipe((step) => [-1, 1].map((side) => ({ x: 200 + side * (40 + 8 * step), y })));
    await expect(button(page, 'Pan toward the rear')).toBeEnabled();
    await swipe((step) => [{ x: 350 - 32 * step, y: y + 60 }]);
    await expect(button(page, 'Pan toward the rear')).toBeDisabled();
    await expect(selection(page)).toBeHidden();

    const before = (await topView(page).boundingBox())!.y;
    await swipe((step) => [{ x: 200, y: y + 100 - 15 * step }]);
    await expect.poll(async () => (await topView(page).boundingBox())!.y).toBeLessThan(before - 50);
  });
});

test('gives the reason for a permit, in the units of the job', async ({ page }) => {
  await addJob(page, 'Drum', [piece('DRUM', { lengthIn: 300, widthIn: 140 })], { units: 'metric' });
  await openFirstLoad(page);
  await expect(
    page.getByText('Over-width: 3.556 m against the legal 2.591 m, because of DRUM.'),
  ).toBeVisible();
  await expect(topView(page)).toContainText('Overhang 0.483 m a side');
  await expect(page.getByText(/^Drive axles, limit [\d,]+ kg/)).toBeAttached();
});

test('says when the plan is out of date, and when a load is not in it', async ({ page }) => {
  await addJob(page, 'Stack', STACK);
  await openFirstLoad(page);
  const address = page.url();
  await page.goto(address.replace(/\/load.*/, ''));
  await page.getByLabel('Include PUMP').click();
  await page.goto(address);
  await expect(page.getByText('This plan is out of date')).toBeVisible();
  await expect(topView(page)).toContainText('PUMP');
  await button(page, 'Re-stack').click();
  await expect(topView(page)).toHaveAccessibleName(/2 pieces/);

  await page.goto(address.replace(/1$/, '9'));
  await button(page, 'Open the plan').click();
  await expect(page).toHaveURL(/\/plan$/);
});

test('steps between loads, locks one, moves a piece and undoes it', async ({ page }) => {
  await page.setViewportSize(DESKTOP);
  await addJob(page, 'Two trucks', [piece('A'), piece('B')]);
  await openFirstLoad(page);
  await expect(button(page, 'Previous load')).toBeDisabled();
  await button(page, 'Next load').click();
  await expect(heading(page, 'Load 2')).toBeVisible();
  await expectAccessible(page);

  const move = page.getByRole('button', { name: /^Move [AB]$/ });
  await button(page, 'Lock load').click();
  await expect(move).toBeDisabled();
  await button(page, 'Unlock load').click();
  await move.click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Flatbed 53/ })
    .click();
  await expect(page.getByText('Load 2 is left empty, and leaves the plan.').last()).toBeVisible();
  await button(page, 'Move it').click();
  await expect(topView(page)).toHaveAccessibleName(/on Flatbed 53$/);

  await page.getByRole('button', { name: /^Undo move/ }).click();
  await expect(topView(page)).toHaveAccessibleName(/on Flatbed 48$/);
});
