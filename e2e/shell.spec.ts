import { DESKTOP, expect, expectAccessible, PHONE, test } from './support/fixtures';
import { addJob, button, piece, stackJob } from './support/jobs';

test('after a reload on a load, Back climbs through Plan and Pieces to Jobs', async ({ page }) => {
  await addJob(page, 'Mill', [piece('Press')]);
  const piecesUrl = page.url();
  await stackJob(page);
  await page.goto(`${piecesUrl}/load/1`);
  await expect(page).toHaveTitle('Load 1 · Truckload');

  for (const title of ['Plan', 'Mill', 'Jobs']) {
    await button(page, 'Back').click();
    await expect(page).toHaveTitle(`${title} · Truckload`);
  }
});

test('the dock reaches each section from inside a job, and shows one screen at a time', async ({ page }) => {
  await addJob(page, 'Mill', [piece('Press')]);
  await expect(page.getByRole('tab', { name: 'Jobs', selected: true })).toBeVisible();

  for (const name of ['Fleet', 'Setup', 'About', 'Jobs']) {
    await page.getByRole('tab', { name, exact: true }).click();
    await expect(page.getByRole('tab', { name, exact: true, selected: true })).toBeVisible();
    await expect(page.locator('h1:visible')).toHaveText([name]);
  }
});

test('a sheet keeps the focus and its place, and asks before Escape or Back loses what was typed', async ({
  page,
}) => {
  await addJob(page, 'Mill', [piece('Press')]);
  await button(page, 'Add piece').click();
  const mark = page.getByRole('textbox', { name: 'Mark', exact: true });
  await mark.fill('Drum');
  for (let i = 0; i < 15; i++) await page.keyboard.press('Tab');
  await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);

  await expect
    .poll(async () => (await button(page, 'Save piece').boundingBox())?.y)
    .toBeCloseTo(PHONE.height - 56, -1);

  await page.keyboard.press('Escape');
  await button(page, 'Keep editing').click();
  await expect(mark).toHaveValue('Drum');
  await page.goBack();
  await button(page, 'Keep editing').click();
  await expect(mark).toHaveValue('Drum');
  await page.keyboard.press('Escape');
  await button(page, 'Discard').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('the space bar works a switch', async ({ page }) => {
  await addJob(page, 'Mill', [piece('Press')]);
  await page.getByRole('switch').press('Space');
  await expect(page.getByRole('switch')).toBeChecked();
});

test('a screen that crashes leaves the dock, the screens under it and the job', async ({ page }) => {
  await addJob(page, 'Mill', [piece('Press')]);
  await stackJob(page);
  await page.evaluate(() => {
    const { toLowerCase } = String.prototype;
    // eslint-disable-next-line no-extend-native -- no input makes a screen throw, so a fault is planted
    String.prototype.toLowerCase = function () {
      if (this.valueOf() === 'TRIP') throw new Error('Planted fault');
      return toLowerCase.call(this);
    };
  });
  await page.getByRole('searchbox').fill('TRIP');
  await expect(page.getByText('Planted fault')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Jobs' })).toBeVisible();

  await button(page, 'Try again').click();
  await expect(page.getByRole('button', { name: /^Load 1/ })).toBeVisible();
  await button(page, 'Back').click();
  await expect(page).toHaveTitle('Mill · Truckload');
});

test('the dock asks before it leaves a form with unsaved input', async ({ page }) => {
  await page.goto('/equipment/new');
  const description = page.getByRole('textbox', { name: 'Description' });
  await description.fill('Unit 12');
  await page.getByRole('tab', { name: 'Jobs' }).click();
  await button(page, 'Keep editing').click();
  await expect(description).toHaveValue('Unit 12');
  await page.getByRole('tab', { name: 'Jobs' }).click();
  await button(page, 'Discard').click();
  await expect(page).toHaveURL('/');
});

test("the browser's Back asks too, and the address follows the answer", async ({ page }) => {
  await page.getByRole('tab', { name: 'Fleet' }).click();
  await button(page, 'Add a truck').click();
  const description = page.getByRole('textbox', { name: 'Description' });
  await description.fill('Unit 12');
  await page.goBack();
  await button(page, 'Keep editing').click();
  await expect(description).toHaveValue('Unit 12');
  await expect(page).toHaveURL(/equipment\/new/);

  await page.goBack();
  await button(page, 'Discard').click();
  await expect(page).toHaveTitle('Fleet · Truckload');
  await expect(page).toHaveURL('/fleet');
});

test('the sidebar takes over from the dock on a wide window, and collapses', async ({ page }) => {
  await page.setViewportSize(DESKTOP);
  const sidebar = page.getByRole('navigation');
  await expect(sidebar).toContainText('Example Heavy Haul');
  await button(page, 'Collapse sidebar').click();
  await expect(sidebar).not.toContainText('Fleet');
  await page.getByRole('tab', { name: 'Fleet' }).click();
  await expect(page).toHaveURL('/fleet');
  await expectAccessible(page);
});

test('an unknown address offers the way back', async ({ page }) => {
  await page.goto('/nowhere');
  await button(page, 'Go to Jobs').click();
  await expect(page).toHaveTitle('Jobs · Truckload');
});

test('someone signed out who opens a job is sent to Sign in', async ({ newDevice }) => {
  const page = await newDevice();
  await page.goto('/job/any/plan');
  await expect(page).toHaveURL('/sign-in');
  await expect(page.getByRole('navigation')).toHaveCount(0);
});
