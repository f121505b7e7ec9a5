import { STARTER_EQUIPMENT } from '@truckload/core/catalog';

import { addMember, API_CALLS, field, fill, openSection } from './support/company';
import { expect, expectAccessible, test } from './support/fixtures';
import {
  addOwnTruck,
  announceNetwork,
  editOnServer,
  fleetRow,
  openBrokerTab,
  saveForm,
  serverTruck,
} from './support/fleet';
import { button } from './support/jobs';

test('a trailer added offline reaches a second device after reconnecting, and no other company', async ({
  page,
  server,
  company,
  newDevice,
}) => {
  const colleague = await newDevice(await addMember(server, company));
  const stranger = await newDevice(
    await server.signUp({ email: 'office@example.com', companyName: 'Other Haulage' }),
  );
  await openSection(page, 'Fleet');
  await page.context().setOffline(true);
  await addOwnTruck(page, 'Yard flatbed');
  await expect(page.getByText('1 edit saved here, not yet sent')).toBeVisible();
  await expect(fleetRow(page, 'Yard flatbed')).toContainText('Waiting to sync');
  await expectAccessible(page);

  // The colleague pulls between the edit and its push, which a stamp from the device's clock would lose.
  await openSection(colleague, 'Fleet');
  await expect(colleague.getByText('0 own trucks · synced')).toBeVisible();
  await page.context().setOffline(false);
  await expect(page.getByText('1 own truck · synced')).toBeVisible();
  await announceNetwork(colleague);
  await expect(fleetRow(colleague, 'Yard flatbed')).toBeVisible();
  await openBrokerTab(colleague);
  await expect(colleague.getByText(`${STARTER_EQUIPMENT.length} broker trucks`)).toBeVisible();

  await stranger.goto('/fleet');
  await expect(stranger.getByText('0 own trucks · synced')).toBeVisible();
  await openBrokerTab(stranger);
  await expect(fleetRow(stranger, 'Flatbed 48')).toBeVisible();
  await expect(stranger.getByText('Yard flatbed')).toHaveCount(0);
});

test('after a 5xx, the queue outlives a restart and is sent again by itself', async ({
  page,
  server,
  company,
}) => {
  await page.route('**/sync', (route) => route.fulfill({ status: 500, json: { message: 'Sorry.' } }));
  await openSection(page, 'Fleet');
  await addOwnTruck(page, 'Yard flatbed');
  await page.reload();
  await expect(page.getByText('The server has a problem')).toBeVisible();
  await page.unroute('**/sync');
  await expect(page.getByText('1 own truck · synced')).toBeVisible();
  expect(await serverTruck(server, company, 'Yard flatbed')).toBeDefined();
});

test("a colleague's later edit wins, and the lost one can be reopened", async ({ page, server, company }) => {
  await openBrokerTab(page);
  await fleetRow(page, 'Flatbed 48').click();
  await page.context().setOffline(true);
  await fill(page, { 'Empty weight': '30,100' });
  await saveForm(page);
  await editOnServer(server, company, 'Flatbed 48', { tareLb: 30_900 });
  await page.context().setOffline(false);
  await expect(page.getByText('A colleague changed Flatbed 48 after you')).toBeVisible();
  await expect(fleetRow(page, 'Flatbed 48')).toContainText('30,900 lb');
  await expectAccessible(page);

  await button(page, 'Open my version').click();
  await expect(field(page, 'Empty weight')).toHaveValue('30,100 lb');
  await saveForm(page);
  await expect(button(page, 'Open my version')).toBeHidden();
  await expect.poll(() => serverTruck(server, company, 'Flatbed 48')).toMatchObject({ tareLb: 30_100 });
});

test('an edit that the server rejects is kept and shown, and blocks none behind it', async ({
  page,
  server,
  company,
}) => {
  // The form lets nothing invalid through, so the edit is spoiled on its way.
  await page.route('**/sync', (route) => {
    const ops = route.request().postDataJSON();
    for (const { payload } of ops) if (payload.description === 'Spoiled') payload.tareLb = -1;
    return route.continue({ postData: JSON.stringify(ops) });
  });
  await openSection(page, 'Fleet');
  await button(page, 'Add a truck').click();
  await fill(page, { Description: 'Spoiled' });
  await saveForm(page);
  await addOwnTruck(page, 'Sound');
  await expect.poll(() => serverTruck(server, company, 'Sound')).toBeDefined();

  await page.reload();
  await expect(page.getByRole('alert')).toContainText(/Your edit of Spoiled was rejected.*greater than 0/);
  await button(page, 'Open my version').click();
  await fill(page, { Description: 'Mended' });
  await saveForm(page);
  await expect.poll(() => serverTruck(server, company, 'Mended')).toBeDefined();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test("two browser tabs keep each other's queued edits", async ({ page, server, company }) => {
  const second = await page.context().newPage();
  await second.goto('/');
  await page.context().route(API_CALLS, (route) => route.abort());
  const tabs = [page, second];
  for (const [i, tab] of tabs.entries()) {
    await openSection(tab, 'Fleet');
    await button(tab, 'Add a truck').click();
    await fill(tab, { Description: `From tab ${i}` });
  }
  await Promise.all(tabs.map(saveForm));
  for (const tab of tabs) await expect(tab.getByText('2 own trucks · 2 edits waiting')).toBeVisible();

  await second.close();
  await page.context().unroute(API_CALLS);
  await announceNetwork(page);
  for (const i of [0, 1])
    await expect.poll(() => serverTruck(server, company, `From tab ${i}`)).toBeDefined();
});

test('a save that the device refuses is shown, and the form keeps what was typed', async ({ page }) => {
  await openSection(page, 'Fleet');
  await button(page, 'Add a truck').click();
  await fill(page, { Description: 'Yard flatbed' });
  await page.evaluate(() => {
    for (let size = 2 ** 22, i = 0; size >= 1; i++) {
      try {
        localStorage.setItem(`filler-${i}`, 'x'.repeat(size));
      } catch {
        size /= 2;
      }
    }
  });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('storage is full');
  await page.evaluate(() => localStorage.removeItem('filler-0'));
  await saveForm(page);
  await expect(fleetRow(page, 'Yard flatbed')).toBeVisible();
});

test('a full device is not taken for a lost signal', async ({ page, server, company }) => {
  await openSection(page, 'Fleet');
  await expect(page.getByText('0 own trucks · synced')).toBeVisible();
  await editOnServer(server, company, 'Flatbed 48', { tareLb: 31_000 });
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await announceNetwork(page);
  await expect(page.getByText("0 own trucks · can't save")).toBeVisible();
  await expect(page.getByText(/storage is full/)).toBeVisible();
  await openSection(page, 'Setup');
  await expect(page.getByText("Can't save", { exact: true })).toBeVisible();
});
