import { dialogButton, fill } from './support/company';
import { expect, expectAccessible, test } from './support/fixtures';
import { bargeRows, fleetRow, openBrokerTab, saveForm } from './support/fleet';
import { button } from './support/jobs';
import { printedHtml } from './support/paper';

test('each barge is one line, and a tap shows draft, tons and a spec sheet that opens offline', async ({
  page,
}) => {
  await openBrokerTab(page);
  await page.context().setOffline(true);
  await page.getByRole('radio', { name: 'Barges' }).click();
  const rows = bargeRows(page);
  await expect(rows).toHaveCount(26);
  for (const row of await rows.all()) {
    const [name, size] = await Promise.all(
      [/^[A-Z]/, /^\d+ × \d+ ft$/].map((text) => row.getByText(text).boundingBox()),
    );
    expect([name.y, name.height]).toEqual([size.y, size.height]);
  }
  await expectAccessible(page);

  await fleetRow(page, 'Rake hopper').click();
  await expect(page.getByText(`9' 0"`)).toBeVisible();
  await expect(page.getByText('1,500 tons', { exact: true })).toBeVisible();
  await expect(button(page, 'Edit')).toBeHidden();
  await expectAccessible(page);

  await page.getByRole('link', { name: 'Spec sheet' }).click();
  // 5 ft is 40.8 in below the light draft of 1.6 ft, at 17 tons an inch.
  await expect(page.getByRole('row').filter({ hasText: '693.6 tons' }).getByRole('cell')).toHaveText([
    `5' 0"`,
    `7' 0"`,
    '693.6 tons',
  ]);
  await expectAccessible(page);
  expect(await printedHtml(page, 'PDF')).toContain('693.6 tons');
});

test("the line's barges are found by size, and their sheets say whose figures they are", async ({ page }) => {
  await openBrokerTab(page);
  await page.context().setOffline(true);
  await page.getByRole('searchbox').fill('hopper 195x35');
  await expect(page.getByRole('heading', { name: 'McDonough Marine Service' })).toBeVisible();
  await expect(bargeRows(page)).toHaveText([/Hopper, 1,630 tons/, /Hopper, 1,934 tons/, /Rake hopper/]);

  await fleetRow(page, 'Hopper, 1,630 tons').click();
  await expect(page.getByRole('heading', { name: 'McDonough hopper 195×35×12' })).toBeVisible();
  await page.getByRole('link', { name: 'Spec sheet' }).click();
  const credit = /Corps of Engineers.*2023.*has not endorsed/;
  await expect(page.getByText(credit).last()).toBeVisible();
  await expect(page.getByText('Coaming (estimated)')).toBeVisible();
  await expectAccessible(page);
  expect(await printedHtml(page, 'PDF')).toMatch(credit);
});

test("a company's barge takes only an https link, which is opened without the token", async ({
  page,
  company,
  newDevice,
}) => {
  const link = 'https://barges.example.com/rr-140.pdf';
  await openBrokerTab(page);
  await button(page, 'Add').click();
  await dialogButton(page, 'A barge').click();
  await fill(page, {
    Name: 'RR 140',
    'Link to its spec sheet': 'http://barges.example.com/rr-140.pdf',
    'Hull length': '140',
    'Hull width': '40',
    'Hull depth': '9',
    'Cargo length': '135',
    'Cargo width': '36',
    'Light draft': `1' 9"`,
    'Greatest draft': '7',
    'Rated cargo': '850',
    'Tons per inch': '13.8',
  });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText(/must start with https/);
  await expectAccessible(page);
  await fill(page, { 'Link to its spec sheet': link, 'Tons per inch': '165' });
  await button(page, 'Save').click();
  await expect(page.getByText('one inch for about 14.6 tons, not 165 tons')).toBeVisible();
  await dialogButton(page, 'Keep editing').click();
  await fill(page, { 'Tons per inch': '13.8' });
  await saveForm(page);
  await expect(page.getByText('27 barges · synced')).toBeVisible();

  const other = await newDevice(company);
  await other.context().route(link, (route) => route.fulfill({ body: 'sheet' }));
  await openBrokerTab(other);
  await fleetRow(other, 'RR 140').click();
  await expect(other.getByText('850 tons')).toBeVisible();
  const opened = other.context().waitForEvent('request', (request) => request.url() === link);
  await other.getByRole('link', { name: "The owner's sheet" }).click();
  expect((await opened).headers()).not.toHaveProperty('authorization');

  await button(other, 'Edit').click();
  await button(other, 'Delete from the fleet').click();
  await dialogButton(other, 'Delete').click();
  await expect(other.getByText('26 barges · synced')).toBeVisible();
});
