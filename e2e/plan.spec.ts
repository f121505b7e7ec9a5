import type { Page } from '@playwright/test';
import { BUILTIN_BARGES } from '@truckload/core/catalog';

import { DESKTOP, expect, expectAccessible, test } from './support/fixtures';
import { addJob, button, piece, stackJob } from './support/jobs';
import { findBox, loadCards, mixedCrates, shown } from './support/plan';

const title = (page: Page, name: string) => page.getByRole('heading', { name, level: 1 });

async function trucksIn(page: Page, text: RegExp) {
  return parseInt(await shown(page, text).innerText());
}

test('a sample goes from Stack to its barge card and on to Load detail', async ({ page }) => {
  await button(page, 'Samples').click();
  await page.getByRole('button', { name: /^Crawler crane/ }).click();
  await button(page, 'Fewer barges').click();
  await stackJob(page);

  await expect(shown(page, /^65 pieces loaded/)).toBeVisible();
  await expect(shown(page, /^The barge saves about \d+ trucks/)).toBeVisible();
  await expect(shown(page, /trucks for the pieces ashore\.$/)).toBeVisible();
  const barge = loadCards(page).first();
  await expect(barge).toContainText(/Barge.*\d+ pieces.*Cargo.*CG from front.*Height.*Draft.*Air clearance/);
  await expectAccessible(page);

  await barge.click();
  await expect(title(page, 'Load 1')).toBeVisible();
});

test('cards carry their permit flags, and a piece that nothing carries says why', async ({ page }) => {
  const wide = piece('Tank', { widthIn: 144, lengthIn: 240 });
  await addJob(page, 'Mill', [piece('Press'), wide, piece('Kiln', { weightLb: 400_000, qty: 2 })]);
  await stackJob(page);

  await expect(shown(page, 'The fewest possible trucks for the pieces placed.')).toBeVisible();
  await expect(button(page, 'Search longer')).toBeHidden();
  await expect(loadCards(page).filter({ hasText: 'No permit' })).toContainText('62,000 lb');
  await expect(shown(page, '2 × Flatbed 48')).toBeVisible();
  await page.getByRole('radio', { name: 'Permits 1' }).click();
  await expect(loadCards(page)).toHaveText([/12' 0".*Permit: width/]);

  await button(page, 'Show why').click();
  await expect(loadCards(page)).toHaveCount(0);
  await expect(shown(page, '2 × Kiln')).toBeVisible();
  await expect(shown(page, /^400,000 lb is over the largest payload, 300,000 lb/)).toBeInViewport();
  await button(page, 'Move Kiln #1').click();
  await expect(page.getByRole('dialog')).toContainText('Nothing else can take this piece');
  await expectAccessible(page);
});

test('the move picker offers the lightest rig first, and names the permit that a move would bring', async ({
  page,
}) => {
  await addJob(page, 'Mill', [piece('Tank', { widthIn: 144, lengthIn: 240 })]);
  await stackJob(page);

  await loadCards(page).click();
  await button(page, 'Move Tank').click();
  await expect(page.getByRole('button', { name: /^New / }).first()).toContainText('Flatbed 48');
  await expect(page.getByRole('button', { name: /^New Flatbed 53/ })).toContainText('Permit: width');
});

test('Fill barges on a draft loads what it can, and what it leaves can be placed by hand', async ({
  page,
}) => {
  const [hopper] = BUILTIN_BARGES;
  const pieces = [piece('Tower', { heightIn: 300 }), piece('Pad', { lengthIn: 400, widthIn: 400 })];
  await addJob(page, 'River', pieces, { bargeIds: [hopper.id] });
  await button(page, 'Fill barges').click();

  await expect(loadCards(page)).toHaveText([/Barge.*1 piece/]);
  await expect(shown(page, 'This plan is out of date')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Not planned yet · 1' })).toBeVisible();

  await button(page, 'Move Pad').click();
  await page.getByRole('button', { name: /^New Flatbed 48/ }).click();
  await button(page, 'Move it').click();
  await expect(loadCards(page)).toHaveCount(2);
  await expect(shown(page, 'This plan is out of date')).toBeHidden();
  await button(page, 'Undo move').click();
  await expect(button(page, 'Move Pad')).toBeVisible();
});

test('a load that Fill barges leaves over its payload is flagged, in figures', async ({ page }) => {
  await addJob(page, 'Mill', [piece('Press')]);
  await stackJob(page);
  await button(page, 'Back').click();
  await page.getByRole('button', { name: /^Edit Press/ }).click();
  await page.getByRole('textbox', { name: 'Weight' }).fill('48,900');
  await button(page, 'Save piece').click();
  await button(page, 'More barges').click();
  await button(page, 'Fill barges').click();
  await button(page, 'Leave on trucks').click();

  await expect(shown(page, 'Load 1 breaks a rule.')).toBeVisible();
  await loadCards(page).filter({ hasText: 'Breaks a rule' }).click();
  await expect(page.getByRole('alert')).toContainText('48,900 lb is over the 48,000 lb payload.');
});

test('a longer search shows its count, and Stop keeps the best plan so far', async ({ page }) => {
  await addJob(page, 'Crates', mixedCrates(400));
  await stackJob(page);
  const stacked = await trucksIn(page, /^\d+ trucks$/);
  await expect(shown(page, /^Any plan takes at least \d+ trucks\.$/)).toBeVisible();
  await expect(shown(page, /fewest possible/)).toBeHidden();

  await button(page, 'Search longer').click();
  await expect(page.getByRole('progressbar', { name: 'Searching longer' })).toBeVisible();
  const soFar = await trucksIn(page, /^\d+ trucks so far$/);
  expect(soFar).toBeLessThanOrEqual(stacked);
  await button(page, 'Stop').click();

  await expect(shown(page, /^The longer search found/)).toBeVisible();
  expect(await trucksIn(page, /^\d+ trucks$/)).toBeLessThanOrEqual(soFar);
  await expect(shown(page, /^400 pieces loaded/)).toBeVisible();
});

test('a move or an export during a longer search waits for it, or stops it', async ({ page }) => {
  await addJob(page, 'Crates', [...mixedCrates(400), piece('Kiln', { weightLb: 400_000 })]);
  await stackJob(page);
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Emulation.setCPUThrottlingRate', { rate: 4 });
  await button(page, 'Search longer').click();
  await button(page, 'Show why').click();
  await button(page, 'Move Kiln').click();
  await expect(shown(page, 'Stop Search longer?')).toBeVisible();
  await button(page, 'Let it run').click();

  await button(page, 'Share').click();
  await expect(shown(page, 'The plan may still change')).toBeVisible();
  await button(page, 'Stop').click();
  await expect(page.getByRole('button', { name: /^Plan PDF/ })).toBeVisible();
});

test('a first Stack that is stopped still gives a whole plan', async ({ page }) => {
  await addJob(page, 'Crates', mixedCrates(1000));
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Emulation.setCPUThrottlingRate', { rate: 8 });
  await button(page, 'Stack').click();
  await button(page, 'Stop').press('Enter');
  await devtools.send('Emulation.setCPUThrottlingRate', { rate: 1 });

  await expect(shown(page, /^1,000 pieces loaded/)).toBeVisible();
  await expect(shown(page, 'This plan is out of date')).toBeHidden();
});

test('a piece is found by its mark among 150 loads, of which only some are drawn', async ({ page }) => {
  await addJob(page, 'Presses', [piece('PR-1', { qty: 150 }), piece('Spare', { included: false })]);
  await stackJob(page);
  await expect(shown(page, /^150 trucks$/)).toBeVisible();
  expect(await loadCards(page).count()).toBeLessThan(50);

  await findBox(page).fill('spare');
  await expect(shown(page, /^Left out$/)).toBeVisible();
  await findBox(page).fill('boiler');
  await expect(shown(page, 'No piece matches')).toBeVisible();

  await findBox(page).fill('pr1 #140');
  const found = page.getByRole('button', { name: /^PR-1 #140/ });
  const [load] = /Load \d+/.exec(await found.innerText()) ?? [];
  await found.click();
  await expect(title(page, load)).toBeVisible();
  expect(new URL(page.url()).searchParams.get('unit')).toBe('PR-1#140');

  await button(page, 'Move').click();
  await page.getByRole('radio', { name: /^Cannot take it 1[45]\d$/ }).click();
  await expect(shown(page, '60,000 lb is over the 48,000 lb payload.').first()).toBeInViewport();
});

test('Back from a load returns to its card', async ({ page }) => {
  await addJob(page, 'Presses', [piece('PR-1', { qty: 150 })]);
  await stackJob(page);
  const card = page.getByRole('button', { name: /^Load 60 / });
  for (let index = 5; index < 60; index += 5) {
    await page.getByRole('button', { name: `Load ${index} Broker` }).scrollIntoViewIfNeeded();
  }
  await card.click();
  await expect(title(page, 'Load 60')).toBeVisible();
  await button(page, 'Back').click();
  await expect(card).toBeInViewport();
});

test.describe('on a wide window', () => {
  test.use({ viewport: DESKTOP });

  test('the cards stay beside Load detail, at the open load', async ({ page }) => {
    await addJob(page, 'Presses', [piece('PR-1', { qty: 150 })]);
    const piecesUrl = page.url();
    await stackJob(page);
    await expectAccessible(page);

    await page.goto(`${piecesUrl}/load/140`);
    await expect(page.getByRole('button', { name: /^Load 140 / })).toBeInViewport();
    await page.getByRole('button', { name: /^Load 141 / }).click();
    await expect(title(page, 'Load 141')).toBeVisible();
    await expect(page.getByRole('button', { name: /^Load 141 / })).toHaveAttribute('aria-current', 'true');
    await expectAccessible(page);

    await button(page, 'Back').click();
    await expect(title(page, 'Plan')).toBeVisible();
  });
});
