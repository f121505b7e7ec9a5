import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import { writeJobFile } from '@truckload/core/jobs';

import { draftJob } from '../core/src/jobs/testing/jobs';
import { buildWorkbook } from '../core/src/lists/testing/workbook';
import { download, pickFile } from './support/files';
import { DESKTOP, expect, expectAccessible, test } from './support/fixtures';
import { button, piece, stackJob } from './support/jobs';

const HEADER = 'Mark,Description,Length (in),Width (in),Height (in),Weight (lb),Qty,Stackable';
const ONE_BAD_WEIGHT = `${HEADER}\nA1,Pump skid,144,72,66,8200,1,no\nA2,Motor,60,40,44,abc,1,no\nA3,Duct,120,48,48,900,1,yes`;

const redRows = (page: Page) => page.getByRole('button', { name: /^Fix row/ });
const pieceRows = (page: Page) => page.getByRole('checkbox', { name: /^Include / });
const field = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('textbox', { name, exact: true });

async function startImport(page: Page, name: string, content: string | Uint8Array) {
  await page.goto('/import');
  await pickFile(page, 'Open file', name, content);
}

async function pick(page: Page, dropdown: string, option: string) {
  await page.getByRole('button', { name: new RegExp(`^${dropdown}:`) }).click();
  await page.getByRole('radio', { name: option, exact: true }).click();
}

test('a red row stays out of the job, is kept with it, and can be fixed after a restart', async ({
  page,
}) => {
  await startImport(page, 'Pump house.csv', ONE_BAD_WEIGHT);
  await expect(redRows(page)).toHaveCount(1);
  await expect(redRows(page)).toContainText('Weight “abc” is not a number');
  await expect(page.getByText('9,100 lb')).toBeVisible();
  await button(page, 'Show these rows').click();
  await expect(redRows(page)).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);
  await button(page, 'Confirm').click();
  await expect(page.getByRole('heading', { name: 'Pump house', level: 1 })).toBeVisible();
  await expect(pieceRows(page)).toHaveCount(2);

  await page.reload();
  await page.getByRole('button', { name: /^Fix/ }).click();
  await redRows(page).click();
  await button(page, 'Save piece').click();
  await expect(page.getByText('Weight is not a number')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Weight each').fill('2,400');
  await button(page, 'Save piece').click();
  await button(page, 'Confirm').click();
  await expect(page.getByRole('button', { name: /^Edit A2: 5' 0" × 3' 4" × 3' 8", 2,400 lb/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Fix/ })).toBeHidden();
});

test('a list without units cannot be confirmed until they are chosen, and a fix is in its units', async ({
  page,
}) => {
  const workbook = await buildWorkbook({
    Cover: [['Quote 118']],
    Cases: [
      ['Mill relocation'],
      ['Case no', 'Contents', 'Net', 'Gross', 'L', 'W', 'H'],
      [1, 'Frame', 4100, 4700, 5080, 2032, 2032],
      [2, 'Shaft', 800, 950, '3000-3300', 900, 850],
      ['Total', '', 4900, 5650],
    ],
  });
  await startImport(page, 'mill.xlsx', workbook);
  await expect(
    page.getByText('The list gives no clear unit for length, width, height and weight'),
  ).toBeVisible();
  await expect(button(page, 'Confirm')).toBeDisabled();
  await expectAccessible(page);
  await pick(page, 'Unit of the sizes', 'Millimetres');
  await expect(button(page, 'Confirm')).toBeDisabled();
  await pick(page, 'Unit of the weights', 'Kilograms');
  await expect(page.getByText("The list's own total differs")).toBeVisible();

  await redRows(page).click();
  await field(page, 'Length').fill('3048');
  await button(page, 'Save piece').click();
  await expect(page.getByText("The list's own total agrees")).toBeVisible();
  await page.getByRole('radio', { name: 'Skipped 2' }).click();
  await expect(page.getByText('Row 5 skipped · Total')).toBeVisible();
  await button(page, 'Confirm').click();
  await expect(page.getByRole('button', { name: /^Edit 2: 10' 0" ×/ })).toBeVisible();
});

test('the mapping can be changed, and the preview follows', async ({ page }) => {
  await page.setViewportSize(DESKTOP);
  await startImport(page, 'mats.csv', 'Tag,Lot size,L (ft),W (ft),H (ft),Weight (lb)\nM1,8,20,4,1,32000');
  await expect(page.getByText('There is no quantity column')).toBeVisible();
  await button(page, 'Change columns').click();
  await pick(page, 'Quantity column', 'B: Lot size');
  await page.getByRole('radio', { name: 'The whole line' }).click();
  await pick(page, 'Height unit', 'Inches');
  await expectAccessible(page);
  await button(page, 'Done with columns').click();
  await expect(
    page.getByRole('button', { name: `Edit row 2, M1: 20' 0" × 4' 0" × 1", 4,000 lb, quantity 8` }),
  ).toBeVisible();
});

test("a quantity that may be a case's contents is asked about before Confirm", async ({ page }) => {
  await startImport(
    page,
    'cases.csv',
    'Case no,Contents,Qty,L in,W in,H in,Gross lb\nC1,Bolts,240,40,40,30,860',
  );
  await expect(page.getByRole('alert')).toContainText(
    'Column C (Qty) may count packages, or what is inside one',
  );
  await expect(button(page, 'Confirm')).toBeDisabled();
  await page.getByRole('radio', { name: 'One piece' }).click();
  await expect(page.getByText('1 piece to add')).toBeVisible();
  await expect(button(page, 'Confirm')).toBeEnabled();
});

test('Paste takes the clipboard, then adds to a list or replaces it', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await startImport(page, 'pumps.csv', ONE_BAD_WEIGHT);
  await button(page, 'Confirm').click();
  await page.evaluate(() => navigator.clipboard.writeText('Tag\tSize (m)\tkg\nT1\t5,2 x 2,4 x 2\t3.100'));
  const paste = async () => {
    await page.getByRole('button', { name: /^Import/ }).click();
    await button(page, 'Paste').click();
    await expect(page.getByRole('textbox', { name: 'Pasted rows' })).toHaveValue(/T1/);
    await button(page, 'Read rows').click();
  };

  await paste();
  await button(page, 'Confirm').click();
  await expect(pieceRows(page)).toHaveCount(3);
  await expect(page.getByRole('button', { name: /^Edit T1: .* 6,835 lb/ })).toBeVisible();

  await paste();
  await page.getByRole('radio', { name: 'Replace the list' }).click();
  await button(page, 'Confirm').click();
  await button(page, 'Replace').click();
  await expect(pieceRows(page)).toHaveCount(1);
  await expect(page.getByRole('button', { name: /^Fix/ })).toBeHidden();
});

test('typed pieces are not lost without a question', async ({ page }) => {
  await button(page, 'New job').click();
  await button(page, 'Type').click();
  const typed = { Mark: 'G-1', Length: `40'-6"`, Width: '8 ft', Height: '42', 'Weight each': '12,500#' };
  for (const [name, text] of Object.entries(typed)) await field(page, name).fill(text);
  await button(page, 'Save piece').click();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await page.getByRole('textbox', { name: 'Job name' }).fill('Girder');
  await button(page, 'Confirm').click();
  await expect(page.getByRole('heading', { name: 'Girder', level: 1 })).toBeVisible();
  await expect(
    page.getByRole('button', { name: `Edit G-1: 40' 6" × 8' 0" × 3' 6", 12,500 lb` }),
  ).toBeVisible();
});

test('a file that cannot be used says why, and offers Paste', async ({ page }) => {
  await startImport(page, 'old.xls', new Uint8Array([0xd0, 0xcf, 0x11, 0xe0, 0xa1, 0xb1, 0x1a, 0xe1]));
  await expect(page.getByRole('alert')).toContainText(/Can't read this file.*old \.xls/);
  await expectAccessible(page);
  await pickFile(page, 'Open file', 'huge.csv', new Uint8Array(21 * 1024 * 1024));
  await expect(page.getByRole('alert')).toContainText('larger than 20 MB');
  await pickFile(page, 'Open file', 'empty.xlsx', await buildWorkbook({ Sheet1: [] }));
  await expect(page.getByRole('alert')).toContainText('No rows found');
  await button(page, 'Paste instead').click();
  await expect(page.getByRole('textbox', { name: 'Pasted rows' })).toBeVisible();
});

test("a plan's own workbook imports back as the same pieces", async ({ page }) => {
  await startImport(
    page,
    'pumps.csv',
    `${HEADER}\n007,"=Skid, 90°",144.5,72,66,8200,2,yes\n1.10,Duct,120,48,48,900,1,no`,
  );
  await button(page, 'Confirm').click();
  const labels = () =>
    page
      .getByRole('button', { name: /^Edit .*quantity/ })
      .evaluateAll((rows) => rows.map((row) => `${row.ariaLabel} ${row.textContent}`));
  await expect(pieceRows(page)).toHaveCount(2);
  const before = await labels();
  await stackJob(page);
  await button(page, 'Share').click();
  const { path } = await download(page, 'Excel workbook');

  await startImport(page, 'plan.xlsx', await readFile(path));
  await expect(button(page, 'Sheet: Pieces')).toBeVisible();
  await button(page, 'Confirm').click();
  await expect(pieceRows(page)).toHaveCount(2);
  expect(await labels()).toEqual(before);
});

test('edits outlast a change of columns, and leaving asks first', async ({ page }) => {
  await button(page, 'New job').click();
  await pickFile(page, 'Open file', 'pumps.csv', ONE_BAD_WEIGHT.replace('Stackable', 'OK'));
  await button(page, 'Change columns').click();
  await pick(page, 'Description column', 'No column');
  await page.getByRole('tab', { name: 'Setup' }).click();
  await button(page, 'Keep editing').click();
  await button(page, 'Done with columns').click();

  await page.getByRole('button', { name: /^Edit row 4/ }).click();
  await field(page, 'Weight each').fill('950');
  await button(page, 'Save piece').click();
  await page.getByRole('button', { name: /^Edit row 2/ }).click();
  await button(page, 'Drop this row').click();
  await button(page, 'Change columns').click();
  await pick(page, 'Stackable column', 'H: OK');
  await button(page, 'Done with columns').click();
  await expect(page.getByRole('button', { name: /^Edit row/ })).toHaveText([/A3.*stackable.*950 lb/]);
  await button(page, "It's a piece: row 2").click();
  await expect(page.getByText('2 pieces to add')).toBeVisible();
});

test('a total that differs is on the Confirm bar, a skipped row can be taken, and groups are offered', async ({
  page,
}) => {
  await startImport(
    page,
    'steel.csv',
    'Mark,Sequence,Qty,L (ft),W (in),H (in),Weight (lb),Remarks\nSPARE GIRDER\nB1,1,2,50,12,24,3200,Top load only\nB2,2,1,40,12,24,2700\nTotal,,4,,,,12000',
  );
  await expect(page.getByText("The list's own total is 1 piece more and 2,900 lb more")).toBeInViewport();
  await button(page, 'Group by Sequence (2 groups)').click();
  await expect(page.getByRole('button', { name: /^Edit row 3/ })).toContainText('Group 1 · Top load only');
  await expectAccessible(page);
  await button(page, "It's a piece: row 2").click();
  await redRows(page).click();
  const typed = { Length: '45', Width: '12', Height: '24', 'Weight each': '2900' };
  for (const [name, text] of Object.entries(typed)) await field(page, name).fill(text);
  await button(page, 'Save piece').click();
  await expect(page.getByText("The list's own total agrees")).toBeVisible();
});

test('lines of an e-mail are pasted as one piece each', async ({ page }) => {
  await page.goto('/import');
  await button(page, 'Paste').click();
  await page
    .getByRole('textbox', { name: 'Pasted rows' })
    .fill(`Hi,\nPump skid 20'6" x 8' x 7'4" 12,500 lbs\n2 x Fan 5' x 5' x 6' 900 lbs each`);
  await button(page, 'Read rows').click();
  await expect(page.getByText('3 pieces to add')).toBeVisible();
  await expect(
    page.getByRole('button', { name: /Pump skid: 20' 6" × 8' 0" × 7' 4", 12,500 lb/ }),
  ).toBeVisible();
});

test('the piece form queries a slipped unit, and opens its handling fields on an error', async ({ page }) => {
  await button(page, 'New job').click();
  await button(page, 'Type').click();
  const typed = { Mark: 'EX', Length: '40', Width: '8', Height: '8', 'Weight each': '20,000' };
  for (const [name, text] of Object.entries(typed)) await field(page, name).fill(text);
  await button(page, 'Save piece').click();
  await expect(page.getByText(/Heavier than solid lead/)).toBeVisible();
  await button(page, 'Keep editing').click();
  const handling = page.getByRole('button', { name: /^Handling/ });
  await handling.click();
  await field(page, 'CG from front').fill('200');
  await handling.click();
  await button(page, 'Save piece').click();
  await expect(page.getByText("CG from front must be within the piece's length")).toBeVisible();
  await expectAccessible(page);
});

test('a job file opens under New job', async ({ page }) => {
  const job = draftJob([piece('Drum')], { name: 'Kiln move' });
  await startImport(page, 'kiln.truckload.json', writeJobFile([{ job, setting: null }]));
  await expect(page.getByRole('heading', { name: 'Kiln move', level: 1 })).toBeVisible();
});
