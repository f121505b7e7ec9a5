import type { Page } from '@playwright/test';

import { DESKTOP, expect, expectAccessible, test } from './support/fixtures';
import { addJob, button, piece } from './support/jobs';
import { middleOf, openFirstLoad, row, selection, sideView, topView } from './support/load';
import { printedPdf } from './support/paper';
import { shown } from './support/plan';
import { fingersOn } from './support/touch';

const handle = (page: Page) => page.getByTestId('drag-handle');
const readout = (page: Page) => page.getByRole('region', { name: 'While dragging' });
const sheet = (page: Page) => page.getByRole('dialog').last();
const axleWarning = (page: Page) => page.getByRole('status').filter({ hasText: /axles carry an estimated/ });

const MILL = [
  piece('PRESS', { lengthIn: 130, weightLb: 36_000 }),
  piece('SKID', { lengthIn: 110, widthIn: 60, heightIn: 30, weightLb: 3000, stackable: true }),
];

/** The drives', the trailer's and the steer axle's weights, as the side view writes them. */
const axleWeights = (page: Page) =>
  sideView(page)
    .getByText(/^[\d,]+ lb$/)
    .allTextContents();

async function typePosition(page: Page, mark: string, fromFront: string) {
  await row(page, mark).click();
  await button(page, 'Position').click();
  await page.getByRole('textbox', { name: 'From front' }).fill(fromFront);
  await button(page, 'Place it').click();
}

test.describe('by touch', () => {
  test.use({ hasTouch: true });

  /** A piece's number, which the top view always has room for. */
  async function spotOf(page: Page, mark: string) {
    const [number] = /\d+/.exec((await row(page, mark).getAttribute('aria-label'))!)!;
    return middleOf(topView(page).getByText(number, { exact: true }));
  }

  async function pickUp(page: Page, mark: string) {
    const { x, y } = await spotOf(page, mark);
    await page.touchscreen.tap(x, y);
    await expect(selection(page)).toContainText(mark);
    return middleOf(handle(page));
  }

  test('drags until an axle is over, balances, changes the trailer, and bills the same figures', async ({
    page,
  }) => {
    await addJob(page, 'Mill', [MILL[0]]);
    await openFirstLoad(page);
    const planned = await axleWeights(page);
    const finger = await fingersOn(page);
    const from = await pickUp(page, 'PRESS');

    await finger.slide((step) => [{ x: from.x - step, y: from.y }]);
    await expect(readout(page)).toContainText(/Drive axles[\d,]+ lb/);
    await expect(readout(page)).not.toContainText('carry an estimated');
    for (let x = from.x - 10; !/drive axles carry/.test((await readout(page).textContent())!); x -= 4) {
      expect(x).toBeGreaterThan(0);
      await finger.move({ x, y: from.y });
    }
    const [, dragged] = /Drive axles([\d,]+ lb)/.exec((await readout(page).textContent())!)!;
    await finger.lift();
    await expect(axleWarning(page)).toContainText(dragged);
    await expectAccessible(page);

    await button(page, 'Balance load').tap();
    await expect(axleWarning(page)).toBeHidden();
    await button(page, 'Change trailer').tap();
    await expect(sheet(page)).toContainText(/Stretch flatbed.*A length of 80' 0" is over 53' 0"/);
    await sheet(page)
      .getByRole('button', { name: /^Step deck 53/ })
      .click();
    await expect(topView(page)).toHaveAccessibleName(/on Step deck 53$/);
    const weights = await axleWeights(page);
    const position = /From\sfront\s(.*?) ·/.exec((await row(page, 'PRESS').getAttribute('aria-label'))!)![1];
    expect(weights).toHaveLength(3);
    expect(weights).not.toEqual(planned);

    await page.reload();
    await expect(topView(page)).toHaveAccessibleName(/on Step deck 53$/);
    expect(await axleWeights(page)).toEqual(weights);
    await page.goto(page.url().replace(/\/load.*/, '/share'));
    const [bill] = (await printedPdf(page, 'Bills of lading')).pages;
    for (const figure of ['Step deck 53', ...weights]) expect(bill).toContain(figure);
    expect((await printedPdf(page, 'Plan PDF')).pages.join()).toContain(position);
  });

  test('shows a spot that breaks a rule in red, and does not keep it', async ({ page }) => {
    await addJob(page, 'Mill', MILL);
    await openFirstLoad(page);
    const before = await row(page, 'SKID').getAttribute('aria-label');
    const finger = await fingersOn(page);
    const from = await pickUp(page, 'SKID');
    const press = await spotOf(page, 'PRESS');

    await finger.slide((step) => [{ x: from.x + ((press.x - from.x) * step) / 10, y: from.y }]);
    await expect(readout(page)).toContainText(/(SKID overlaps PRESS|PRESS overlaps SKID)/);
    await expect(page.getByTestId('held-pile').locator('path[stroke="#FF4444"]')).toHaveCount(1);
    await finger.lift();
    await expect(selection(page).getByRole('alert')).toContainText(/Not kept\. \w+ overlaps/);
    await expect(row(page, 'SKID')).toHaveAttribute('aria-label', before!);
    await expect(page.getByRole('button', { name: /^Undo/ })).toBeHidden();
  });

  test('drags across the deck without scrolling, and leaves pans and scrolls beside the piece', async ({
    page,
  }) => {
    await addJob(page, 'Mill', MILL);
    await openFirstLoad(page);
    const finger = await fingersOn(page);
    await pickUp(page, 'SKID');
    await button(page, 'Zoom in').click();
    await expect(button(page, 'Show the whole load')).toBeVisible();
    const from = await middleOf(handle(page));
    const top = async () => (await topView(page).boundingBox())!.y;
    const before = await top();

    await finger.slide((step) => [{ x: from.x, y: from.y - 6 * step }]);
    await expect(readout(page)).toContainText(`From left 3' 6"`);
    expect(await top()).toBe(before);
    await finger.lift();
    await expect(selection(page)).toContainText(`From left 3' 6"`);

    const side = await middleOf(sideView(page));
    const { x } = await middleOf(handle(page));
    await finger.swipe((step) => [{ x: 200 + (x < 195 ? 5 : -5) * step, y: side.y }]);
    await expect.poll(async () => (await middleOf(handle(page))).x).not.toBe(x);
    await finger.swipe((step) => [{ x: 200, y: side.y - 15 * step }]);
    await expect.poll(top).toBeLessThan(before - 50);
    await expect(selection(page)).toContainText(`From left 3' 6"`);
    await button(page, 'Undo drag').click();
    await expect(selection(page)).not.toContainText(`From left 3' 6"`);
  });
});

test('turns, stacks and places a piece with no drag at all', async ({ page }) => {
  await page.setViewportSize(DESKTOP);
  const lid = piece('LID', { lengthIn: 50, widthIn: 30, heightIn: 20, weightLb: 400, stackable: true });
  await addJob(page, 'Mill', [...MILL, lid]);
  await openFirstLoad(page);

  await typePosition(page, 'LID', '60');
  await expect(sheet(page).getByRole('alert')).toContainText('LID does not lie on one level of the deck.');
  await expectAccessible(page);
  await page.getByRole('textbox', { name: 'From front' }).fill(`1' 6"`);
  await button(page, 'Place it').click();
  await expect(selection(page)).toContainText(`From front 1' 6"`);

  await button(page, 'Turn').click();
  await button(page, 'End for end').click();
  await expect(row(page, 'LID')).toHaveAccessibleName(/End for end/);
  await button(page, 'Rest on').click();
  await expect(sheet(page)).toContainText('LID rests on PRESS, and they are not both stackable.');
  await sheet(page).getByRole('button', { name: /SKID/ }).click();
  await expect(selection(page)).toContainText(/On top of No\. \d \(SKID\)/);
  for (const action of ['new position', 'end for end', 'turn']) await button(page, `Undo ${action}`).click();
  await expect(selection(page)).toContainText(`From front 1' 6"`);
});

test('moves nothing on figures that have changed since the plan was made', async ({ page }) => {
  await addJob(page, 'Mill', MILL);
  await openFirstLoad(page);
  const address = page.url();
  await page.goto(address.replace(/\/load.*/, ''));
  await page.getByLabel('Include PRESS').click();
  await page.goto(address);
  await row(page, 'SKID').click();
  await expect(shown(page, 'Re-stack before you change this plan by hand.')).toBeVisible();
  await expect(handle(page)).toBeHidden();
  await button(page, 'Move').click();
  await expect(sheet(page)).toContainText('Changed since this plan was made: the pieces.');
  await expect(sheet(page).getByRole('button', { name: /Flatbed/ })).toBeHidden();
});
