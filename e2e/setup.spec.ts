import type { Page } from '@playwright/test';
import sharp from 'sharp';

import project from '../package.json';
import { addMember, API_CALLS, dialogButton, field, fill, openSection } from './support/company';
import { DESKTOP, expect, expectAccessible, test } from './support/fixtures';
import { button } from './support/jobs';

const picture = (background: string) =>
  sharp({ create: { width: 2400, height: 1200, channels: 3, background } });
const logo = (page: Page) => page.getByRole('img', { name: 'Company logo' });

async function uploadLogo(page: Page, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Upload logo').click();
  await (await chooser).setFiles({ name: 'logo.png', mimeType: 'image/png', buffer });
}

test('Setup ends with the version and build, and About shows them too', async ({ page }) => {
  await openSection(page, 'Setup');
  const line = page.getByText(`Version ${project.version} · Build ${project.buildNumber}`);
  await line.scrollIntoViewIfNeeded();
  await expect(line).toBeInViewport();
  expect((await line.boundingBox()).y).toBeGreaterThan(
    (await button(page, 'Delete account').boundingBox()).y,
  );
  await expectAccessible(page);

  await page.setViewportSize(DESKTOP);
  await openSection(page, 'About');
  await expect(page.getByRole('main')).toContainText(`Version${project.version}Build${project.buildNumber}`);
  await expectAccessible(page);
});

test('units, clearances and limits are kept, and switching units drifts no figure', async ({ page }) => {
  await openSection(page, 'Setup');
  await page.getByRole('radio', { name: 'Metric' }).click();
  await button(page, 'Edit legal limits').click();
  await expect(field(page, 'Width')).toHaveValue('2.591 m');
  await fill(page, { 'Overall height': '4300' });
  await button(page, 'Save').click();
  await expect(page.getByText('A legal height of 4,300.00 m is very large')).toBeVisible();
  await dialogButton(page, 'Keep editing').click();
  await fill(page, { 'Overall height': '14 ft', 'Barge stack height': '' });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Barge stack height is required');
  await expectAccessible(page);
  await fill(page, { 'Barge stack height': '7.62' });
  await button(page, 'Save').click();
  await button(page, 'Edit default clearances').click();
  await fill(page, { 'Truck air': '50.8' });
  await button(page, 'Save').click();
  await expect(page.getByText('Truck air of 50.80 m is very large')).toBeVisible();
  await dialogButton(page, 'Keep editing').click();
  await expect(field(page, 'Truck cribbing')).toHaveValue('0.102 m');
  await fill(page, { 'Truck air': '50.8 mm', 'Truck cribbing': '0.2' });
  await button(page, 'Save').click();

  await page.getByRole('radio', { name: 'Imperial' }).click();
  await expect(page.getByRole('radio', { name: 'Imperial' })).toBeChecked();
  await page.reload();
  await expect(page.getByRole('main')).toContainText(`Truck cribbing7.9"Truck air2"`);
  await expect(page.getByRole('main')).toContainText(
    `Width8' 6"Overall height14' 0"Length53' 0"Gross weight80,000 lbBarge stack height25' 0"`,
  );
});

test('the logo reaches members and shows offline; a failed upload leaves the old one', async ({
  page,
  server,
  company,
  newDevice,
}) => {
  await openSection(page, 'Setup');
  await uploadLogo(page, await picture('navy').png().toBuffer());
  const first = await logo(page).getAttribute('src');
  expect(first).toMatch(/^data:image\//);
  await expectAccessible(page);

  const colleague = await newDevice(await addMember(server, company));
  await expect.poll(() => colleague.evaluate(() => JSON.stringify(localStorage))).toContain(first);
  await colleague.route(API_CALLS, (route) => route.abort());
  await colleague.goto('/setup');
  await expect(logo(colleague)).toHaveAttribute('src', first);

  const refusals = [
    [Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'), 'PNG or JPEG'],
    [Buffer.alloc(10 * 1024 * 1024 + 1), '10 MB'],
  ] as const;
  for (const [file, reason] of refusals) {
    await uploadLogo(page, file);
    await expect(page.getByRole('alert')).toContainText(reason);
  }
  await page.route('**/company/logo', (route) => route.abort(), { times: 1 });
  await uploadLogo(page, await picture('maroon').jpeg().toBuffer());
  await expect(page.getByRole('alert')).toContainText(/The logo was not changed.*Can't reach the server/);
  await expect(logo(page)).toHaveAttribute('src', first);
  await button(page, 'Try again').click();
  await expect(logo(page)).not.toHaveAttribute('src', first);
});

test('damaged settings are reported until the legal limits have been checked', async ({ page }) => {
  await openSection(page, 'Setup');
  await page.getByRole('radio', { name: 'Metric' }).click();
  await expect(page.getByRole('radio', { name: 'Metric' })).toBeChecked();
  await page.evaluate(() => {
    const key = Object.keys(localStorage).find((name) => name.endsWith('/settings'));
    localStorage[key] = localStorage[key].slice(0, 40);
  });
  await page.reload();
  await expect(page.getByRole('alert')).toContainText("The saved settings can't be read");
  await button(page, 'Check the legal limits').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('radio', { name: 'Imperial' })).toBeChecked();
});
