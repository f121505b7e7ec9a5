import { pickFile } from './support/files';
import { expect, test } from './support/fixtures';
import { editOnServer } from './support/fleet';
import { button, choose, stackJob } from './support/jobs';
import { printedPdf } from './support/paper';
import { loadCards, shown } from './support/plan';

// Two sequences, each of 25 beams of 50 ft and a keg of bolts. Unstacked, the beams would take eight trucks.
const BEAMS = Array.from({ length: 50 }, (_, i) => `B${i + 1},W12x26 beam,${(i % 2) + 1},50,12,12,1300`);
const KEGS = [1, 2].map((sequence) => `K${sequence},Bolt keg,${sequence},1,10,12,100`);
const HEADER = 'Mark,Description,Sequence,Length (ft),Width (in),Height (in),Weight (lb)';

test('steel is imported by sequence, marked at once, and rides past the tail of own flatbeds', async ({
  page,
  server,
  company,
}) => {
  const own = { id: 'our-flatbed', ownership: 'own', description: 'Our 48', unitCount: 2, axles: null };
  await editOnServer(server, company, 'Flatbed 48', own);
  await page.goto('/import');
  await pickFile(page, 'Open file', 'Warehouse steel.csv', [HEADER, ...BEAMS, ...KEGS].join('\n'));
  await button(page, 'Group by Sequence (2 groups)').click();
  await button(page, 'Confirm').click();

  await button(page, 'Select pieces').click();
  await page.getByRole('searchbox', { name: 'Search pieces' }).fill('beam');
  await page.getByRole('checkbox', { name: 'Select all shown (50 pieces)' }).click();
  await button(page, 'Edit 50 pieces').click();
  await choose(page, 'Stackable', 'Yes');
  await button(page, 'Apply to 50 pieces').click();
  await expect(shown(page, 'Changed 50 pieces')).toBeVisible();
  await button(page, 'Done').click();

  await stackJob(page);
  await expect(loadCards(page)).toContainText([/Our 48.*26 pieces/, /Our 48.*26 pieces/]);
  await expect(loadCards(page)).toHaveCount(2);

  await button(page, 'Share').click();
  const { pages } = await printedPdf(page, 'Bills of lading');
  const bills = pages.join(' ');
  expect(bills.match(/Overhang 2' 0" past the end of the deck/g)).toHaveLength(2);
  const beamNumbers = [...bills.matchAll(/\bB(\d+) W12x26/g)].map(([, number]) => Number(number));
  expect(beamNumbers.map((number) => 2 - (number % 2)).join('')).toBe('1'.repeat(25) + '2'.repeat(25));
});
