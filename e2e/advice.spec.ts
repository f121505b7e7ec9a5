import type { Page } from '@playwright/test';
import { BUILTIN_BARGES } from '@truckload/core/catalog';

import { expect, expectAccessible, test } from './support/fixtures';
import { addJob, button, piece, stackJob } from './support/jobs';
import { loadCards, shown } from './support/plan';

const adviceRow = (page: Page) => page.getByRole('button', { name: /^Advice/ });

test('advice that is only a setting saves the permit in a tap, and Undo takes both back', async ({
  page,
}) => {
  await addJob(page, 'Mill', [piece('Tank', { lengthIn: 240, heightIn: 138, weightLb: 20_000 })]);
  await stackJob(page);
  await expect(loadCards(page)).toHaveText([/Permit: height/]);

  await adviceRow(page).click();
  await expect(page.getByRole('dialog')).toContainText(
    '2" too high: legal on the Double drop with 2" of cribbing',
  );
  await expectAccessible(page);
  await button(page, 'Use 2" of cribbing, and re-stack').click();
  await expect(loadCards(page)).toHaveText([/No permit/]);

  await button(page, 'Undo Re-stack').click();
  await expect(loadCards(page)).toHaveText([/Permit: height/]);
  await expect(shown(page, 'This plan is out of date')).toBeHidden();

  await loadCards(page).click();
  await expect(shown(page, /^2" too high: legal/)).toBeVisible();
  await button(page, 'Use 2" of cribbing, and re-stack').click();
  await expect(shown(page, /^2" too high: legal/)).toBeHidden();
  await expect(shown(page, 'Permit: height')).toBeHidden();
});

test('an Unassigned piece is placed by the truck that was switched off', async ({ page }) => {
  const equipmentSwitches = { 'starter-lowboy-19': false };
  await addJob(page, 'Mill', [piece('Kiln', { weightLb: 200_000 })], { equipmentSwitches });
  await stackJob(page);
  await button(page, 'Switch on the Lowboy, 19 axles, and re-stack').click();
  await expect(loadCards(page)).toHaveText([/Lowboy, 19 axles/]);
});

test('the Plan offers fewer trucks with warnings, names them, and has a way back', async ({ page }) => {
  const pieces = [
    piece('Girder', { lengthIn: 480, weightLb: 10_000 }),
    piece('Press', { lengthIn: 90, weightLb: 36_000 }),
  ];
  await addJob(page, 'Mill', pieces);
  await stackJob(page);
  await expect(loadCards(page)).toHaveCount(2);

  await expect(adviceRow(page)).toContainText('1 truck fewer with warnings');
  await adviceRow(page).click();
  await expect(page.getByRole('dialog')).toContainText(/1 truck in place of 2\..*Load 1: The /);
  await button(page, 'Accept warnings').click();
  await expect(loadCards(page)).toHaveText([/axles over|heavy/]);

  await page.reload();
  await button(page, 'Plan without warnings').click();
  await expect(loadCards(page)).toHaveCount(2);
  await expect(shown(page, 'Warnings are accepted for this job')).toBeHidden();
});

test('a piece on a truck says that the bridge keeps it off the barge', async ({ page }) => {
  const pieces = [piece('Tower', { heightIn: 300 }), piece('Press')];
  await addJob(page, 'River', pieces, { bargeIds: [BUILTIN_BARGES[0].id], lowestBridgeFt: 15 });
  await stackJob(page);
  await adviceRow(page).click();
  await expect(page.getByRole('dialog')).toContainText(
    /The lowest bridge keeps Tower off the .* and has 15' 0"/,
  );
});
