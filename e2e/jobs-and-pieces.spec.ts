import type { Page } from '@playwright/test';

import { DESKTOP, expect, expectAccessible, test } from './support/fixtures';
import { addJob, button, choose, goToJobs, jobRow, piece, stackJob } from './support/jobs';
import { loadCards, shown } from './support/plan';

const PIECES = [piece('B-10'), piece('B-2', { weightLb: 31_000 }), piece('A-1', { weightLb: 500 })];

const field = (page: Page, name: string) => page.getByRole('textbox', { name });
const starting = (page: Page, name: string) => page.getByRole('button', { name: new RegExp(`^${name}`) });
const marks = (page: Page) =>
  page
    .getByRole('checkbox')
    .evaluateAll((boxes) => boxes.map((box) => box.ariaLabel?.replace('Include ', '')));

test('a new company opens one of six samples', async ({ page }) => {
  await expect(page.getByText('No jobs yet')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Samples').click();
  await expect(page.getByRole('button', { name: /\d+ pieces$/ })).toHaveCount(6);
  await expectAccessible(page);
  await starting(page, 'Crawler crane').click();
  await expect(page.getByText(/^65 pieces · [\d,]+ lb/)).toBeVisible();
  await expectAccessible(page);
});

test('jobs are renamed, duplicated, searched, and deleted by a swipe after a question', async ({ page }) => {
  await addJob(page, 'Mill', PIECES);
  await goToJobs(page);
  await button(page, 'Actions for Mill').click();
  await expectAccessible(page);
  await button(page, 'Duplicate').click();
  await button(page, 'Actions for Mill (2)').click();
  await button(page, 'Rename').click();
  await field(page, 'Job name').fill('Kiln');
  await field(page, 'Job name').press('Enter');

  await page.getByRole('searchbox', { name: 'Search jobs' }).fill('kil');
  await expect(jobRow(page, 'Mill')).toBeHidden();
  await expectAccessible(page);

  const swipe = async () => {
    await jobRow(page, 'Kiln').hover({ position: { x: 280, y: 20 } });
    const box = (await jobRow(page, 'Kiln').boundingBox())!;
    await page.mouse.down();
    await page.mouse.move(box.x + 80, box.y + 20, { steps: 10 });
    await page.mouse.up();
  };
  await swipe();
  await button(page, 'Cancel').click();
  await expect(page).toHaveURL('/');
  await swipe();
  await button(page, 'Delete').click();
  await expect(page.getByText('1 job on this device')).toBeVisible();
});

test('the piece form takes feet and inches, names its errors and asks before losing text', async ({
  page,
}) => {
  await addJob(page, 'Mill', PIECES);
  await button(page, 'Add piece').click();
  const typed = { Mark: 'Beam', Length: `40'-6"`, Width: '24', Height: '2 ft', Weight: 'abc' };
  for (const [name, text] of Object.entries(typed)) await field(page, name).fill(text);
  await button(page, 'Save piece').click();
  await expect(page.getByRole('alert')).toContainText('Weight');
  await expectAccessible(page);
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();

  await field(page, 'Weight').fill('4000');
  await field(page, 'Quantity').fill('998');
  await button(page, 'Save piece').click();
  await expect(page.getByRole('alert')).toContainText('at most 1,000 pieces');
  await field(page, 'Quantity').fill('2');
  await button(page, 'Save piece').click();
  await starting(page, `Edit Beam: 40' 6" × 2' 0" × 2' 0", 4,000 lb, quantity 2`).click();

  await button(page, 'Delete piece').click();
  await button(page, 'Delete').click();
  await expect(starting(page, 'Edit Beam')).toBeHidden();
});

test('sorting, units and an unedited form leave a plan current; a clearance does not', async ({ page }) => {
  await addJob(page, 'Mill', PIECES);
  await stackJob(page);
  await button(page, 'Back').click();
  await page.getByRole('radio', { name: 'Mark' }).click();
  expect(await marks(page)).toEqual(['A-1', 'B-2', 'B-10']);
  await page.getByRole('radio', { name: 'Weight' }).click();
  expect(await marks(page)).toEqual(['B-2', 'B-10', 'A-1']);

  await button(page, 'Units: Imperial').click();
  await starting(page, 'Edit B-2: 3.048').click();
  await button(page, 'Save piece').click();
  await starting(page, 'Clearance').click();
  await expectAccessible(page);
  await button(page, 'Save clearance').click();
  await expect(starting(page, 'View plan')).toContainText('Stacked');

  await starting(page, 'Clearance').click();
  await field(page, 'Truck cribbing').fill('0.15');
  await button(page, 'Save clearance').click();
  await expect(starting(page, 'Clearance: Truck crib 0.15 m')).toBeVisible();
  await expect(starting(page, 'View plan')).toContainText('Out of date');
});

test('the tow, the bridge and the truck switches reach the plan', async ({ page }) => {
  await addJob(page, 'Mill', PIECES);
  await starting(page, 'Trucks').click();
  await button(page, 'All off: Broker trucks').click();
  await page.getByRole('switch', { name: 'Van 53' }).click();
  await expectAccessible(page);
  await button(page, 'Done').click();
  await stackJob(page);
  await expect(page.getByRole('button', { name: /Van 53/ })).toHaveCount(2);

  await button(page, 'Back').click();
  await button(page, 'More barges').click();
  await starting(page, 'Tow and river').click();
  await starting(page, 'Barge 1').click();
  await page.getByRole('searchbox', { name: 'Search barges' }).fill('200x35');
  await expectAccessible(page);
  await page.getByRole('radio', { name: /^Box hopper/ }).click();
  await field(page, 'Lowest bridge').fill('10');
  await field(page, 'Deepest draft').fill('84');
  await button(page, 'Done').click();
  await expect(page.getByText(`A draft of 84' 0" is very large`)).toBeVisible();
  await button(page, 'Keep editing').click();
  await field(page, 'Deepest draft').fill('7');
  await expectAccessible(page);
  await button(page, 'Done').click();

  await expect(page.getByText(/^Box hopper can't sail.*lowest bridge is 10' 0"/)).toBeVisible();
  await button(page, 'Stack').click();
  await page
    .getByRole('dialog', { name: 'No barge can sail' })
    .getByRole('button', { name: 'Change the tow' })
    .click();
  await field(page, 'Lowest bridge').fill('20');
  await button(page, 'Done').click();
  await stackJob(page);
  await expect(page.getByRole('button', { name: /^Load 1.*Box hopper/ })).toBeVisible();
});

test("a job's own limits decide its permits", async ({ page }) => {
  await addJob(page, 'Mill', [piece('Wide', { widthIn: 110, lengthIn: 200 })]);
  await stackJob(page);
  await expect(loadCards(page)).not.toContainText('No permit');
  await button(page, 'Back').click();
  await starting(page, 'Limits and warnings').click();
  await page.getByRole('switch', { name: 'Its own legal limits' }).click();
  await field(page, 'Width').fill('10');
  await button(page, 'Save').click();
  await button(page, 'Keep editing').click();
  await field(page, 'Width').fill('10 ft');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(starting(page, 'View plan')).toContainText('Out of date');
  await stackJob(page);
  await expect(loadCards(page)).toContainText('No permit');
});

test('a phone shows pieces in the first view of a job with a plan and a red row', async ({ page }) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await addJob(page, 'Mill', PIECES, { badRowCount: 1 });
  await stackJob(page);
  await button(page, 'Back').click();
  await expect(button(page, 'Fix rows')).toBeInViewport();
  await expect(starting(page, 'Edit B-10')).toBeInViewport({ ratio: 1 });
});

test('many pieces are filtered, changed and deleted at once, and each edit is undone', async ({ page }) => {
  const crates = Array.from({ length: 200 }, (_, i) =>
    piece(`C-${i}`, { weightLb: 500, group: `${(i % 4) + 1}` }),
  );
  await addJob(page, 'Crates', crates);
  const selectGroup = async (name: string) => {
    await page.getByRole('radio', { name }).click();
    await page.getByRole('checkbox', { name: 'Select all shown (50 pieces)' }).click();
  };
  await button(page, 'Select pieces').click();
  await selectGroup('Group 1');
  await selectGroup('Group 2');
  await page.getByRole('checkbox', { name: /^Select C-1:/ }).click();
  await expectAccessible(page);
  await button(page, 'Edit 99 pieces').click();
  await choose(page, 'Included', 'No');
  await starting(page, 'More handling rules').click();
  await choose(page, 'Centre of gravity', 'Set');
  await field(page, 'CG from the front end').fill('11 ft');
  await button(page, 'Apply to 99 pieces').click();
  await expect(page.getByRole('alert')).toContainText(`C-0 is 10' 0" long`);
  await expectAccessible(page);
  await field(page, 'CG from the front end').fill('4 ft');
  await button(page, 'Apply to 99 pieces').click();
  await selectGroup('Group 3');
  await button(page, 'Delete 50 pieces').click();
  await button(page, 'Done').click();

  await expect(shown(page, '150 pieces · 25,500 lb · 99 left out')).toBeVisible();
  await expect(starting(page, 'Edit C-0:')).toContainText(`Group 1 · CG at 4' 0"`);
  await button(page, 'Undo').click();
  await expect(shown(page, '200 pieces · 50,500 lb · 99 left out')).toBeVisible();
  await button(page, 'Undo').click();
  await page.reload();
  await expect(shown(page, /^200 pieces · 100,000 lb$/)).toBeVisible();
  await expect(starting(page, 'Edit C-0:')).not.toContainText('CG');
});

test('on a wide window the list stays beside the open job', async ({ page }) => {
  await page.setViewportSize(DESKTOP);
  await addJob(page, 'Mill', PIECES);
  await addJob(page, 'Kiln', [piece('Shell')]);
  expect(await marks(page)).toEqual(['Shell']);
  await jobRow(page, 'Mill').click();
  await expect(page.getByRole('heading', { name: 'Mill', level: 1 })).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Actions for Mill').click();
  await button(page, 'Delete').click();
  await page.getByRole('dialog', { name: 'Delete Mill?' }).getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('Choose a job')).toBeVisible();
});
