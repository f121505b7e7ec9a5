import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import { STARTER_EQUIPMENT } from '@truckload/core/catalog';

import { RELEASE_1, RELEASE_1_FLEET } from '../core/src/jobs/testing/release-1-data';
import { download } from './support/files';
import { editOnServer } from './support/fleet';
import { expect, expectAccessible, signIn, test } from './support/fixtures';
import { addJob, button, chooseJobFile, goToJobs, jobRow, piece, stackJob, storedJobs } from './support/jobs';
import { loadCards, shown } from './support/plan';

// Two trucks: each press fills one, and the toolbox rides with either.
const MILL = [
  piece('Press-A'),
  piece('Press-B'),
  piece('Toolbox', { lengthIn: 40, widthIn: 40, weightLb: 500 }),
];

const include = (page: Page, mark: string) => page.getByRole('checkbox', { name: `Include ${mark}` });
const goBack = (page: Page) => button(page, 'Back').click();

async function openLoadOf(page: Page, mark: string) {
  await page.getByRole('searchbox', { name: 'Find a piece by mark' }).fill(mark);
  await page.getByRole('button', { name: new RegExp(`^${mark}`) }).click();
  await expect(page).toHaveURL(/load\/\d+/);
}

async function moveToolboxToANewLoad(page: Page) {
  await openLoadOf(page, 'Toolbox');
  await button(page, 'Move').click();
  await page.getByRole('button', { name: /^New Flatbed 48/ }).click();
  await expect(shown(page, /^Moved Toolbox/)).toBeVisible();
}

test('the browser is asked to keep the store once it holds a job', async ({ page }) => {
  let asked = 0;
  await page.exposeFunction('countAsking', () => ++asked);
  await page.evaluate('void (navigator.storage.persist = countAsking)');
  await addJob(page, 'Mill', MILL);
  await expect.poll(() => asked).toBe(1);
});

test('a reload straight after an edit loses nothing', async ({ page }) => {
  await addJob(page, 'Mill', MILL);
  await stackJob(page);
  await goBack(page);
  await include(page, 'Press-A').click();
  await page.reload();

  await expect(include(page, 'Press-A')).not.toBeChecked();
  await page.getByRole('button', { name: /^View plan/ }).click();
  await expect(shown(page, 'This plan is out of date')).toBeVisible();
  await expect(loadCards(page)).toHaveCount(2);
  await button(page, 'Re-stack').click();
  await expect(loadCards(page)).toHaveCount(1);
});

test('an edit is saved when the page is left before its next frame', async ({ page }) => {
  await addJob(page, 'Mill', MILL);
  await Promise.all([
    page.waitForEvent('load'),
    include(page, 'Press-A').evaluate((box: HTMLElement) => {
      window.requestAnimationFrame = () => 0;
      box.click();
      location.reload();
    }),
  ]);
  await expect(include(page, 'Press-A')).not.toBeChecked();
});

test('a full store is shown, and the job is kept, exported and saved once there is room', async ({
  page,
}) => {
  await addJob(page, 'Old', MILL);
  await goToJobs(page);
  await page.evaluate(() => {
    for (let size = 1 << 22, filler = ''; size >= 1; size >>= 1) {
      try {
        localStorage.setItem('filler', filler + 'x'.repeat(size));
        filler += 'x'.repeat(size);
      } catch {
        // Too much: try half.
      }
    }
  });
  await addJob(page, 'New', MILL.slice(0, 2));
  await expect(page.getByRole('alert')).toContainText('Not saved: New');
  await expectAccessible(page);

  const file = await readFile((await download(page, 'Export unsaved work')).path);
  expect(JSON.parse(file.toString()).jobs[0].job.pieces).toHaveLength(2);

  await goToJobs(page);
  await button(page, 'Actions for Old').click();
  await button(page, 'Delete').click();
  await page.getByRole('dialog', { name: 'Delete Old?' }).getByRole('button', { name: 'Delete' }).click();
  await expect(shown(page, 'Not saved')).toHaveCount(0);
  await page.reload();
  await expect(jobRow(page, 'New')).toContainText('2 pieces');
});

test('a damaged record and a newer one are listed, and left as they are', async ({ page }) => {
  await addJob(page, 'Mill', MILL);
  const [[key, text]] = await storedJobs(page);
  const odd = [
    [`${key}-cut`, text.slice(0, -40)],
    [`${key}-newer`, text.replace('"version":2', '"version":3')],
  ];
  await page.evaluate((records) => records.forEach(([at, value]) => localStorage.setItem(at, value)), odd);

  await page.goto(`${page.url()}-cut`);
  await expect(shown(page, 'Its saved data is damaged')).toBeVisible();
  await button(page, 'Go to Jobs').click();
  await expect(shown(page, "Can't read this job")).toHaveCount(2);
  await expect(shown(page, 'A newer version of the app')).toBeVisible();
  await expectAccessible(page);

  await jobRow(page, 'Mill').click();
  await include(page, 'Toolbox').click();
  expect(await storedJobs(page)).toEqual(expect.arrayContaining(odd));
});

test("release 1's jobs open as drawn, and are stale only where they break one of today's rules", async ({
  page,
  server,
  company,
}) => {
  // A company of that release has none of the starter entries that came later.
  const known = new Set(RELEASE_1_FLEET.equipment.map(({ id }) => id));
  for (const { description } of STARTER_EQUIPMENT.filter(({ id }) => !known.has(id))) {
    await editOnServer(server, company, description, { deleted: true });
  }
  await addJob(page, 'Mill', MILL);
  const [[key]] = await storedJobs(page);
  const { Sound, Unstable } = RELEASE_1.records;
  const records = Object.entries({ Sound, Unstable }).map(([name, text]) => [`${key}-${name}`, text]);
  await page.evaluate((all) => all.forEach(([at, text]) => localStorage.setItem(at, text)), records);
  await page.goto('/');
  await expect(jobRow(page, 'Unstable')).toContainText('Out of date');

  await jobRow(page, 'Unstable').click();
  await page.getByRole('button', { name: /^View plan/ }).click();
  await expect(shown(page, /Load 1 breaks a rule. The barge is top-heavy/)).toBeVisible();
  await expect(loadCards(page)).toHaveCount(1);
  await goToJobs(page);
  await expect(jobRow(page, 'Sound')).toContainText('Stacked');
});

test("a second company on the device sees none of the first one's jobs", async ({
  page,
  server,
  company,
}) => {
  await addJob(page, 'Mill', MILL);
  const jobUrl = page.url();
  const switchTo = async (account: typeof company) => {
    await page.getByRole('tab', { name: 'Setup' }).click();
    await button(page, 'Sign out').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
    await expect(page).toHaveURL('/sign-in');
    await signIn(page, account);
  };

  await switchTo(await server.signUp({ email: 'dispatch@example.com', companyName: 'Other Haul' }));
  await expect(shown(page, 'No jobs yet')).toBeVisible();
  await page.goto(jobUrl);
  await expect(shown(page, 'Job not found')).toBeVisible();
  await switchTo(company);
  await expect(jobRow(page, 'Mill')).toBeVisible();
});

test("two tabs keep each other's jobs and edits", async ({ page, context }) => {
  const other = await context.newPage();
  await other.goto('/');
  await addJob(page, 'Mill', MILL);
  await addJob(other, 'Kiln', MILL);
  await goToJobs(other);
  await jobRow(other, 'Mill').click();

  await include(other, 'Press-A').click();
  await expect(include(page, 'Press-A')).not.toBeChecked();
  await include(page, 'Press-B').click();
  await expect(include(other, 'Press-B')).not.toBeChecked();
  await expect(include(other, 'Press-A')).not.toBeChecked();
  expect(await storedJobs(page)).toHaveLength(2);
});

test('an exported job opens on another device, with its plan', async ({ page, company, newDevice }) => {
  await addJob(page, 'Mill A/B', MILL);
  await stackJob(page);
  await goToJobs(page);
  await button(page, 'Actions for Mill A/B').click();
  const file = await readFile((await download(page, 'Export job file')).path);

  const other = await newDevice(company);
  await chooseJobFile(other, file.subarray(0, 500));
  await expect(other.getByRole('dialog', { name: "Can't read this file" })).toBeVisible();
  await button(other, 'OK').click();
  await chooseJobFile(other, file);
  await goToJobs(other);
  await expect(jobRow(other, 'Mill A/B')).toContainText(/3 pieces.*Stacked\s*2\s*loads/);
});

test('a move is refused in figures, or made and undone', async ({ page }) => {
  await addJob(page, 'Mill', MILL);
  await stackJob(page);
  const planUrl = page.url();
  await openLoadOf(page, 'Press-A');
  await button(page, 'Move').click();
  await expect(shown(page, /60,[05]00 lb is over the 48,000 lb payload/)).toBeVisible();

  await page.goto(planUrl);
  await moveToolboxToANewLoad(page);
  await button(page, 'Show').click();
  await expect(page.getByRole('heading', { name: 'Load 3', level: 1 })).toBeVisible();
  await expect(page.getByRole('region', { name: 'Selected piece' })).toContainText('Toolbox');
  await goBack(page);
  await expect(page).toHaveURL(/load\/[12]/);
  await goBack(page);
  await button(page, 'Clear search').click();
  await expect(loadCards(page)).toHaveCount(3);
  await button(page, 'Undo move').click();
  await expect(loadCards(page)).toHaveCount(2);
});

test('Re-stack asks before it discards a move, and plans around a lock until its piece changes', async ({
  page,
}) => {
  await addJob(page, 'Mill', MILL);
  const piecesUrl = page.url();
  await stackJob(page);
  await moveToolboxToANewLoad(page);

  await page.goto(piecesUrl);
  await button(page, 'Stack').click();
  await button(page, 'Keep my moves').click();
  await page.goto(`${piecesUrl}/load/3`);
  await page.getByRole('button', { name: /^Lock/ }).click();

  await page.goto(piecesUrl);
  await include(page, 'Press-A').click();
  await button(page, 'Stack').click();
  await button(page, 'Re-stack').click();
  await expect(loadCards(page)).toHaveCount(2);
  await expect(loadCards(page).filter({ hasText: 'Locked' })).toContainText('Load 3');

  await page.goto(piecesUrl);
  await page.getByRole('button', { name: /^Edit Toolbox/ }).click();
  await page.getByRole('textbox', { name: 'Weight' }).fill('600');
  await button(page, 'Save piece').click();
  await page.getByRole('button', { name: /^View plan/ }).click();
  await expect(shown(page, 'Load 3 will be unlocked: Toolbox changed.')).toBeVisible();
  await button(page, 'Re-stack').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Re-stack' }).click();
  await expect(shown(page, 'Load 3 was unlocked: Toolbox changed.')).toBeVisible();
  await expect(loadCards(page)).toHaveCount(1);
});

test('Fill barges adds what has no place, and moves truck pieces only when told to', async ({ page }) => {
  await addJob(page, 'Mill', [...MILL, piece('Drum', { included: false })]);
  await stackJob(page);
  await goBack(page);
  await button(page, 'More barges').click();
  await include(page, 'Drum').click();
  await button(page, 'Fill barges').click();
  await button(page, 'Leave on trucks').click();
  await expect(shown(page, 'Added 1 piece to the barges.')).toBeVisible();
  await expect(loadCards(page)).toHaveCount(3);
  await expect(shown(page, 'This plan is out of date')).toBeHidden();

  await goBack(page);
  await button(page, 'Fill barges').click();
  await expect(page.getByRole('dialog')).toContainText('3 pieces now on trucks. That saves 2 trucks.');
  await button(page, 'Move aboard').click();
  await expect(loadCards(page)).toHaveCount(1);
});

test('no request carries a job', async ({ page }) => {
  const sent: string[] = [];
  page.on('request', (request) => {
    if (!/^https?:/.test(request.url())) return;
    sent.push(JSON.stringify([request.method(), request.url(), request.postData(), request.headers()]));
  });
  await addJob(page, 'Mill', MILL);
  const jobId = page.url().split('/').pop()!;
  await stackJob(page);
  await moveToolboxToANewLoad(page);

  // Coming back online makes the app send whatever it has to send.
  const pull = page.waitForResponse(/\/fleet/);
  await page.context().setOffline(true);
  await page.context().setOffline(false);
  await pull;
  expect(sent.length).toBeGreaterThan(0);
  expect(
    sent.filter((request) => new RegExp(`^\\["(?!GET)|Mill|Press|Toolbox|${jobId}`).test(request)),
  ).toEqual([]);
});
