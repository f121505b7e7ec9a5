import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import { openListFile } from '@truckload/core/lists';

import project from '../package.json';
import { addMember, fill, openSection } from './support/company';
import { download, pickFile } from './support/files';
import { expect, test } from './support/fixtures';
import { addOwnTruck, bargeRows, fleetRow, openBrokerTab } from './support/fleet';
import { button, goToJobs, jobRow, stackJob } from './support/jobs';
import { printedPdf } from './support/paper';
import { loadCards, shown } from './support/plan';

const HEADER = 'Mark,Length (in),Width (in),Height (in),Weight (lb),Qty';
const TWO_PRESSES = ['PRESS-A,120,96,48,30000,1', 'PRESS-B,120,96,48,30000,1'];

const includeBoxes = (page: Page) => page.getByRole('checkbox', { name: /^Include / });
const marksAboard = (page: Page) => page.getByRole('button', { name: /^Move / });

async function openList(page: Page, rows: string[]) {
  await goToJobs(page);
  await button(page, 'Import').click();
  await pickFile(page, 'Open file', 'Mill.csv', [HEADER, ...rows].join('\n'));
}

async function confirmList(page: Page) {
  await button(page, 'Confirm').click();
  await expect(includeBoxes(page).first()).toBeVisible();
}

async function importList(page: Page, rows: string[]) {
  await openList(page, rows);
  await confirmList(page);
}

async function expectAboard(page: Page, loadNo: number, marks: string[]) {
  await loadCards(page)
    .nth(loadNo - 1)
    .click();
  await expect(marksAboard(page)).toHaveCount(marks.length);
  for (const mark of marks) await expect(button(page, `Move ${mark}`)).toBeVisible();
  await page.goBack();
}

/** From the Plan, switches a piece on or off and comes back. */
async function setIncluded(page: Page, mark: string, included: boolean) {
  await button(page, 'Back').click();
  await page.getByRole('checkbox', { name: `Include ${mark}` }).setChecked(included);
  await page.getByRole('button', { name: /^View plan/ }).click();
}

test('1. a fresh install has no jobs, and the 65-piece sample makes a job of 65 pieces', async ({ page }) => {
  await expect(page.getByText('No jobs yet')).toBeVisible();
  await button(page, 'Samples').click();
  await page.getByRole('button', { name: /^Crawler crane/ }).click();
  await expect(shown(page, /^65 pieces · [\d,]+ lb/)).toBeVisible();

  await goToJobs(page);
  await expect(page.getByText('1 job on this device')).toBeVisible();
  await expect(jobRow(page, 'Crawler crane')).toContainText('65 pieces');
});

test('2. a CSV of 3 pieces, one weighing "abc", shows 1 red row and adds 2 pieces', async ({ page }) => {
  await openList(page, ['PUMP,144,72,66,8200,1', 'MOTOR,60,40,44,abc,1', 'DUCT,120,48,48,900,1']);
  const redRows = page.getByRole('button', { name: /^Fix row/ });
  await expect(redRows).toHaveText([/MOTOR.*Weight “abc” is not a number/]);
  await expect(redRows.getByText(/is not a number/)).toHaveCSS('color', /^rgb\(255, (\d+), \1\)$/);

  await confirmList(page);
  await expect(includeBoxes(page)).toHaveCount(2);
  await expect(shown(page, /^2 pieces · 9,100 lb/)).toBeVisible();
});

test('3. one flatbed of 16,000 lb tare and two 30,000 lb pieces give 2 loads with no permit', async ({
  page,
}) => {
  await openSection(page, 'Fleet');
  await button(page, 'Add a truck').click();
  await fill(page, { Description: 'Light flatbed', 'Empty weight': '16000' });
  await button(page, 'Save').click();
  await button(page, 'Save anyway').click();
  await expect(fleetRow(page, 'Light flatbed')).toBeVisible();
  await importList(page, TWO_PRESSES);
  await stackJob(page);

  await expect(loadCards(page)).toHaveText([/Light flatbed.*Gross46,000 lb.*No permit/, /No permit/]);
});

test('4. a small piece rides with a 14 ft piece, and raises neither height nor width', async ({ page }) => {
  await importList(page, ['TOWER,120,96,168,20000,1', 'BOX,48,40,36,900,1']);
  await page.getByRole('checkbox', { name: 'Include BOX' }).uncheck();
  await stackJob(page);
  // The tower's own width, and its height over 4 in of cribbing in the double drop's 22 in well.
  await expect(loadCards(page)).toHaveText([/1 piece.*Height16' 2"Width8' 0"/]);

  await setIncluded(page, 'BOX', true);
  await button(page, 'Re-stack').click();
  await expect(loadCards(page)).toHaveText([/2 pieces.*Height16' 2"Width8' 0"/]);
  await expectAboard(page, 1, ['TOWER', 'BOX']);
});

test('5. with one barge, the heaviest oversize piece is aboard, with draft and air clearance', async ({
  page,
}) => {
  // Only one of the two vessels fits, so the barge has to choose.
  await importList(page, ['LIGHT,1200,200,100,60000,1', 'HEAVY,1200,200,100,102000,1']);
  await button(page, 'More barges').click();
  await stackJob(page);

  // 51 tons at 17 an inch sink the rake hopper 3 in, to 22.2 in. Its hull and coaming stand 16 ft above its keel.
  const barge = loadCards(page).filter({ hasText: 'Barge' });
  await expect(barge).toHaveText([/Rake hopper.*1 piece.*51 tons.*Draft1' 10\.2"Air clearance14' 1\.8"/]);
  await expectAboard(page, 1, ['HEAVY']);
});

test('6. turning off a placed piece makes the plan stale, and Re-stack removes it', async ({ page }) => {
  await importList(page, TWO_PRESSES);
  await stackJob(page);
  await expect(loadCards(page)).toHaveCount(2);

  await setIncluded(page, 'PRESS-A', false);
  await expect(shown(page, 'This plan is out of date')).toBeVisible();
  await button(page, 'Re-stack').click();
  await expect(loadCards(page)).toHaveCount(1);
  await expect(shown(page, 'This plan is out of date')).toBeHidden();
  await expectAboard(page, 1, ['PRESS-B']);
});

test('7. with one own flatbed and two oversize loads, the second is under broker trucks', async ({
  page,
}) => {
  await openSection(page, 'Fleet');
  await addOwnTruck(page, 'Yard flatbed');
  await importList(page, ['TANK,360,144,60,30000,2']);
  await stackJob(page);

  const groups = page.getByRole('heading', { name: /^(Own|Broker) trucks/ });
  await expect(groups.or(loadCards(page))).toHaveText([
    'Own trucks · 1',
    /Load 1Own truck · Yard flatbed.*Permit: width/,
    'Broker trucks · 1',
    /Load 2Broker truck.*Permit: width/,
  ]);
});

test('8. offline, Stack and Excel work, and a new trailer reaches a second device later', async ({
  page,
  server,
  company,
  newDevice,
}) => {
  const colleague = await newDevice(await addMember(server, company));
  await openSection(page, 'Fleet');
  await expect(page.getByText('0 own trucks · synced')).toBeVisible();
  await page.context().setOffline(true);

  await addOwnTruck(page, 'Yard flatbed');
  await importList(page, TWO_PRESSES);
  await stackJob(page);
  await expect(loadCards(page)).toHaveCount(2);
  await button(page, 'Share').click();
  const { path } = await download(page, 'Excel workbook');
  const placements = (await openListFile(await readFile(path))).find(({ name }) => name === 'Placements');
  expect(placements.rows.flatMap(({ cells }) => cells)).toEqual(
    expect.arrayContaining(['PRESS-A', 'PRESS-B']),
  );

  await openSection(colleague, 'Fleet');
  await expect(colleague.getByText('0 own trucks · synced')).toBeVisible();
  await page.context().setOffline(false);
  await openSection(page, 'Fleet');
  await expect(page.getByText('1 own truck · synced')).toBeVisible();
  await colleague.reload();
  await expect(fleetRow(colleague, 'Yard flatbed')).toBeVisible();
});

test("9. each load's bill of lading shows the company's name and logo", async ({ page, company }) => {
  await openSection(page, 'Setup');
  await pickFile(page, 'Upload logo', 'logo.png', await readFile('frontend/assets/icon.png'));
  await expect(page.getByRole('img', { name: 'Company logo' })).toBeVisible();
  await importList(page, TWO_PRESSES);
  await stackJob(page);
  await button(page, 'Share').click();

  const { pages, imagePages } = await printedPdf(page, 'Bills of lading');
  expect(pages).toEqual([expect.stringContaining('Load 1'), expect.stringContaining('Load 2')]);
  for (const text of pages) expect(text).toContain(company.companyName);
  expect(imagePages).toEqual([1, 2]);
});

test("10. another company's fleet shows none of this company's trailers", async ({
  page,
  server,
  newDevice,
}) => {
  await openSection(page, 'Fleet');
  await addOwnTruck(page, 'Yard flatbed');
  await expect(page.getByText('1 own truck · synced')).toBeVisible();

  const other = await server.signUp({ email: 'office@example.com', companyName: 'Other Haulage' });
  const stranger = await newDevice(other);
  await openSection(stranger, 'Fleet');
  await expect(stranger.getByText('0 own trucks · synced')).toBeVisible();
  await openBrokerTab(stranger);
  await expect(fleetRow(stranger, 'Flatbed 48')).toBeVisible();
  await expect(stranger.getByText('Yard flatbed')).toHaveCount(0);
});

test('11. each barge is one line, and a tap shows draft, tons and a spec sheet link', async ({ page }) => {
  await openBrokerTab(page);
  await page.getByRole('radio', { name: 'Barges' }).click();
  const rows = bargeRows(page);
  await expect(rows).toHaveCount(26);
  for (const row of await rows.all()) {
    const name = await row.getByText(/^[A-Z]/).boundingBox();
    const { y, height } = await row.getByText(/^\d+ × \d+ ft$/).boundingBox();
    expect(name).toMatchObject({ y, height });
  }

  await fleetRow(page, 'Box hopper').click();
  await expect(page.getByRole('main')).toContainText(/draft/i);
  await expect(shown(page, `9' 0"`)).toBeVisible();
  await expect(shown(page, '1,650 tons')).toBeVisible();
  await page.getByRole('link', { name: 'Spec sheet' }).click();
  await expect(page.getByRole('table')).toContainText('1,650 tons');
});

test('12. Setup shows the version and build number at the bottom', async ({ page }) => {
  await openSection(page, 'Setup');
  const line = `Version ${project.version} · Build ${project.buildNumber}`;
  await shown(page, line).scrollIntoViewIfNeeded();
  await expect(shown(page, line)).toBeInViewport();
  expect((await page.getByRole('main').innerText()).trim().split('\n').pop()).toBe(line);
});
