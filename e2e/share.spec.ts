import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';

import type { Page } from '@playwright/test';
import { SAMPLES } from '@truckload/core/catalog';
import { readJobFile } from '@truckload/core/jobs';
import { unitLabel } from '@truckload/core/model';
import sharp from 'sharp';

import { download } from './support/files';
import { expect, expectAccessible, test } from './support/fixtures';
import { addJob, button, piece, stackJob } from './support/jobs';
import { printedPdf } from './support/paper';

const THREE_LOADS = [
  piece('=1+1'),
  piece('007', { description: 'Pipe <DN200> & valve' }),
  piece('WIDE', { lengthIn: 300, widthIn: 130 }),
];

const field = (page: Page, name: string) => page.getByRole('textbox', { name });

async function stackAndShare(page: Page) {
  await stackJob(page);
  await button(page, 'Share').click();
  await expect(page.getByRole('heading', { name: 'Share', level: 1 })).toBeVisible();
}

/** Each sheet as LibreOffice saves it to CSV, with text in quotes and numbers bare. */
function openInCalc(path: string) {
  const profile = pathToFileURL(test.info().outputPath('calc-profile'));
  const everySheet = 'csv:Text - txt - csv (StarCalc):44,34,76,1,,0,true,true,false,false,false,-1';
  const convert = ['--headless', '--convert-to', everySheet, '--outdir', test.info().outputDir, path];
  execFileSync('soffice', [`-env:UserInstallation=${profile}`, ...convert]);
  return (sheet: string) => readFileSync(path.replace(/\.xlsx$/, `-${sheet}.csv`), 'utf8');
}

test('with no signal, each bill shows the company, its logo and the parties', async ({
  page,
  server,
  company,
}) => {
  const picture = sharp({ create: { width: 300, height: 120, channels: 3, background: '#036' } });
  const body = new FormData();
  body.set('logo', new Blob([await picture.png().toBuffer()], { type: 'image/png' }), 'logo.png');
  const headers = { authorization: `Bearer ${company.token}` };
  expect((await fetch(`${server.url}/company/logo`, { method: 'POST', headers, body })).ok).toBe(true);
  await Promise.all([page.waitForResponse(/\/company\/logo/), page.reload()]);
  await addJob(page, 'Mill move', THREE_LOADS);
  await stackAndShare(page);

  await field(page, 'Shipper').pressSequentially('Mill & Sons <east>');
  await field(page, 'Destination').fill('Dock 2');
  await page.reload();
  await expect(field(page, 'Shipper')).toHaveValue('Mill & Sons <east>');
  await expectAccessible(page);
  await page.context().setOffline(true);
  const { pages, imagePages, pageSize } = await printedPdf(page, 'Bills of lading');

  expect(pageSize).toContain('letter');
  expect(imagePages).toEqual([1, 2, 3]);
  expect(pages).toHaveLength(3);
  pages.forEach((text, i) => {
    for (const words of [
      company.companyName,
      `Load ${i + 1}`,
      'Mill & Sons <east>',
      'Dock 2',
      'Carrier signature',
    ]) {
      expect(text).toContain(words);
    }
  });
  expect(pages.filter((text) => text.includes('REQUIRED'))).toEqual([expect.stringContaining('WIDE')]);
  expect(pages.join()).toContain('007 Pipe <DN200> & valve');
});

test("the crane's plan draws each barge and lists all 65 pieces", async ({ page }) => {
  await button(page, 'Samples').click();
  await page.getByRole('button', { name: /^Crawler crane/ }).click();
  await stackAndShare(page);
  const { pages, imagePages } = await printedPdf(page, 'Plan PDF');

  expect(pages[0]).toMatch(/Load plan.*Limits and clearances used/);
  expect(pages.filter((text) => /TOP VIEW.*SIDE VIEW/.test(text))).toHaveLength(2);
  const rows = SAMPLES[0].pieces.flatMap((row) =>
    Array.from({ length: row.qty }, (_, i) => `${unitLabel(row, i + 1)} ${row.description.split(' ')[0]}`),
  );
  expect(rows.filter((row) => pages.some((text) => text.includes(row)))).toHaveLength(65);
  expect(imagePages).toEqual([]);
});

test('the tables of a 1,000-piece job have their heads and a number on every page', async ({ page }) => {
  test.slow();
  const size = { lengthIn: 30, widthIn: 20, heightIn: 20, weightLb: 400 };
  const crates = Array.from({ length: 1000 }, (_, i) => piece(`K${i}`, { ...size, description: 'Crate' }));
  await addJob(page, 'Crates', crates, { bargeIds: ['builtin-deck-180'] });
  await stackAndShare(page);

  for (const [document, heads] of [
    ['Plan PDF', /Load \d: pieces in loading order(, continued)? .*No\. Mark Description/],
    ['Bills of lading', /No\. \w+-00\d-.* Freight(, continued)? .*Packages Mark Description/],
  ] as const) {
    const { pages } = await printedPdf(page, document);
    expect(pages.filter((text) => !/Page \d+ of \d+/.test(text))).toEqual([]);
    const listing = pages.filter((text) => /K\d+ Crate/.test(text));
    expect(listing.length).toBeGreaterThan(10);
    expect(listing.filter((text) => heads.test(text)).length).toBe(listing.length);
    expect(new Set(listing.join().match(/K\d+ Crate/g)).size).toBe(1000);
  }
});

test('long marks print whole beside long descriptions, and no page runs over', async ({ page }) => {
  const marks = ['4500123456-PKG-0012-A', 'CONVEYORDRIVE0012A'];
  const words = 'Drive section with GEARBOX, coupling guards and loose anchor bolts packed inside. ';
  const size = { lengthIn: 60, widthIn: 40, heightIn: 30, weightLb: 900, stackable: true };
  const pieces = Array.from({ length: 40 }, (_, i) =>
    piece(`p${i}`, { ...size, mark: marks[i % 2], description: words.repeat(1 + (i % 6)), group: 'Denver' }),
  );
  await addJob(page, 'مصنع جدة', pieces);
  await stackAndShare(page);
  await field(page, 'Reference').fill('4500-12');

  for (const document of ['Plan PDF', 'Bills of lading']) {
    const { pages } = await printedPdf(page, document);
    expect(pages.length).toBeGreaterThan(3);
    expect(pages.filter((text) => !/Page \d+ of \d+/.test(text))).toEqual([]);
    for (const mark of marks) expect(pages.join().split(mark).length - 1).toBeGreaterThanOrEqual(20);
    expect(pages[0]).toContain('4500-12');
  }
});

test('the workbook downloads with no signal and opens in LibreOffice', async ({ page }) => {
  await addJob(page, 'A/B', THREE_LOADS);
  await page.context().setOffline(true);
  await stackAndShare(page);
  const { name, path } = await download(page, 'Excel workbook');

  expect(name).toBe('A-B load plan.xlsx');
  const sheet = openInCalc(path);
  expect(sheet('Pieces').split('\n').slice(0, 3)).toEqual([
    '"Mark","Description","Length (in)","Width (in)","Height (in)","Weight each (lb)","Qty","Stackable","Included"',
    '"=1+1",,120,96,48,30000,1,"No","Yes"',
    '"007","Pipe <DN200> & valve",120,96,48,30000,1,"No","Yes"',
  ]);
  expect(sheet('Loads').match(/^\d,"Broker truck",/gm)).toHaveLength(3);
  expect(sheet('Placements')).toContain(',1,"WIDE",1,,30000,');
});

test('only the chosen loads are printed', async ({ page }) => {
  await addJob(page, 'Mill move', THREE_LOADS);
  await stackAndShare(page);
  await page.getByRole('button', { name: /^All 3 loads/ }).click();
  await page.getByRole('checkbox', { name: 'Load 3' }).check();
  await page.getByRole('checkbox', { name: 'Load 1' }).check();
  await expectAccessible(page);
  await button(page, 'Done').click();
  await expect(page.getByRole('button', { name: /^2 of 3 loads/ })).toBeVisible();

  const { pages } = await printedPdf(page, 'Bills of lading');
  expect(pages.map((text) => /Load \d/.exec(text)[0])).toEqual(['Load 1', 'Load 3']);
  expect(pages).toEqual(Array(2).fill(expect.stringContaining('Printed for loads 1, 3 only')));
  expect((await download(page, 'Excel workbook')).name).toBe('Mill move load plan (loads 1, 3 only).xlsx');
});

test('a stale plan prints no bills, and its documents say that it is out of date', async ({ page }) => {
  await addJob(page, 'Mill move', THREE_LOADS);
  const piecesUrl = page.url();
  await stackJob(page);
  await page.goto(piecesUrl);
  await page.getByRole('checkbox', { name: 'Include WIDE' }).uncheck();
  await page.goto(`${piecesUrl}/share`);

  await expect(page.getByText('This plan is out of date')).toBeVisible();
  await expect(button(page, 'Bills of lading')).toBeDisabled();
  await expectAccessible(page);
  const { pages } = await printedPdf(page, 'Plan PDF');
  expect(pages).toEqual(Array(4).fill(expect.stringContaining('OUT OF DATE')));
  expect((await download(page, 'Excel workbook')).name).toBe('Mill move load plan (out of date).xlsx');
});

test('a draft shares only its job file, and a failed share says why and can be tried again', async ({
  page,
}) => {
  await addJob(page, 'Mill move', THREE_LOADS);
  await page.goto(`${page.url()}/share`);
  await expect(page.getByText('No plan yet')).toBeVisible();
  await expect(button(page, 'Plan PDF')).toBeHidden();
  await field(page, 'Reference').fill('PO 4471');

  await page.evaluate(() => {
    const working = URL.createObjectURL;
    URL.createObjectURL = () => {
      URL.createObjectURL = working;
      throw new Error('Downloads are blocked.');
    };
  });
  await button(page, 'Job file').click();
  await expect(page.getByRole('alert')).toContainText('Downloads are blocked.');

  const { path } = await download(page, 'Job file');
  await expect(page.getByRole('alert')).toBeHidden();
  expect(readJobFile(readFileSync(path, 'utf8'))).toMatchObject([
    { pieces: THREE_LOADS, shipping: { reference: 'PO 4471' } },
  ]);
});
