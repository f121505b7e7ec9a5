import type { Locator } from '@playwright/test';

import { pickFile } from './support/files';
import { expect, test } from './support/fixtures';
import { addJob, button, goToJobs, jobRow, piece } from './support/jobs';

test.use({ hasTouch: true });

/** Taps one place twice, as a finger does: the second tap waits for nothing, and strays a little. */
async function tapTwice(target: Locator) {
  const page = target.page();
  await target.tap({ trial: true });
  const box = (await target.boundingBox())!;
  const x = box.x + box.width / 2;
  const y = box.y + box.height / 2;
  const browser = await page.context().newCDPSession(page);
  // Each touch carries its own time, so that a busy machine cannot stretch the gap.
  const start = Date.now() / 1000;
  const tap = (stray: number, timestamp: number) =>
    Promise.all([
      browser.send('Input.dispatchTouchEvent', {
        type: 'touchStart',
        touchPoints: [{ x: x + stray, y: y - stray }],
        timestamp,
      }),
      browser.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [], timestamp }),
    ]);
  await Promise.all([tap(0, start), page.waitForTimeout(150).then(() => tap(3, start + 0.15))]);
  // Whatever the second tap set off has had time to show.
  await page.waitForTimeout(700);
}

test('a second tap on Save piece does not press the dock under the sheet', async ({ page }) => {
  await addJob(page, 'Mill', [piece('Press')]);
  await button(page, 'Add piece').click();
  const fields = { Mark: 'Drum', Length: '96', Width: '48', Height: '48', 'Weight each': '4000' };
  for (const [name, text] of Object.entries(fields)) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
  await tapTwice(button(page, 'Save piece'));
  await expect(page).toHaveTitle('Mill · Truckload');
  await expect(page.getByText('Drum', { exact: true })).toHaveCount(1);
});

test('a second tap on Confirm does not press Stack', async ({ page }) => {
  await page.goto('/import');
  await pickFile(page, 'Open file', 'Mill.csv', 'Mark,L (in),W (in),H (in),Weight (lb)\nPress,96,48,48,4000');
  await tapTwice(button(page, 'Confirm'));
  await expect(page).toHaveTitle('Mill · Truckload');
  await expect(button(page, 'Stack')).toBeVisible();
});

test('a second tap on a sample leaves the job as one tap opens it', async ({ page }) => {
  const samples = page.getByRole('dialog').getByRole('button', { name: /\d+ pieces$/ });
  const openSample = async (index: number, tap: (sample: Locator) => Promise<void>) => {
    await button(page, 'Samples').click();
    await tap(samples.nth(index));
    await expect(button(page, 'Stack')).toBeVisible();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(page.locator('input:focus')).toHaveCount(0);
    // The list draws its later rows in its own time.
    const shown = (await page.getByRole('main').ariaSnapshot()).split('\n').slice(0, 35).join('\n');
    await page.evaluate(() => {
      for (const key of Object.keys(localStorage)) if (key.includes('/job')) localStorage.removeItem(key);
    });
    await page.goto('/');
    return shown;
  };
  // Each lies over another part of the job's screen.
  for (const index of [0, 2, 4]) {
    expect(await openSample(index, tapTwice)).toBe(await openSample(index, (sample) => sample.tap()));
  }
});

test('a second tap neither closes the sheet that the first opened nor goes back twice', async ({ page }) => {
  await addJob(page, 'Mill', [piece('Press')]);
  await goToJobs(page);
  await tapTwice(button(page, 'Actions for Mill'));
  await expect(page.getByRole('dialog')).toBeVisible();
  await button(page, 'Close').click();

  await jobRow(page, 'Mill').click();
  await button(page, 'Stack').click();
  await expect(button(page, 'Share')).toBeVisible();
  await tapTwice(button(page, 'Back'));
  await expect(page).toHaveTitle('Mill · Truckload');
});

test('a stepper counts every tap', async ({ page }) => {
  await addJob(page, 'Mill', [piece('Press')]);
  await tapTwice(button(page, 'More barges'));
  await expect(page.getByRole('group', { name: 'Barges' }).getByText('2', { exact: true })).toBeVisible();
});
