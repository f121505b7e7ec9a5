import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import { STARTER_EQUIPMENT } from '@truckload/core/catalog';

import { addMember, API_CALLS, field, fill, openSection } from './support/company';
import { pickFile } from './support/files';
import { expect, expectAccessible, signIn, test } from './support/fixtures';
import {
  addOwnTruck,
  announceNetwork,
  editOnServer,
  fleetRow,
  openBrokerTab,
  saveForm,
  serverTruck,
} from './support/fleet';
import { addJob, button, goToJobs, piece, stackJob } from './support/jobs';
import { printedPdf } from './support/paper';
import type { Company, TestServer } from './support/server';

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

async function saveFlatbed(page: Page, figures: Record<string, string>) {
  await fleetRow(page, 'Flatbed 48').click();
  await fill(page, figures);
  await saveForm(page);
}

/** Opens the broker trucks on a device that will hear nothing more until `reconnect`. */
async function cutOff(page: Page) {
  await openBrokerTab(page);
  await expect(fleetRow(page, 'Flatbed 48')).toBeVisible();
  await page.context().setOffline(true);
}

async function weighUnseenBy(colleague: Page, page: Page, server: TestServer, company: Company) {
  await cutOff(colleague);
  await openBrokerTab(page);
  await saveFlatbed(page, { 'Empty weight': '31,260' });
  await expect.poll(() => serverTruck(server, company, 'Flatbed 48')).toMatchObject({ tareLb: 31_260 });
}

async function reconnect(page: Page) {
  await page.context().setOffline(false);
  await announceNetwork(page);
  await expect(page.getByText(/ · synced$/)).toBeVisible();
}

test("one keeper's scale weight and another's payload both hold", async ({
  page,
  server,
  company,
  newDevice,
}) => {
  const colleague = await newDevice(await addMember(server, company));
  await weighUnseenBy(colleague, page, server, company);
  await saveFlatbed(colleague, { Payload: '46,500' });

  for (const device of [colleague, page]) {
    await reconnect(device);
    await expect(fleetRow(device, 'Flatbed 48')).toContainText(/31,260\slb.*46,500\slb/);
    await expect(button(device, 'Dismiss')).toHaveCount(0);
  }
});

test('whoever saved first and is overwritten unseen is told, wherever they are in the app', async ({
  page,
  server,
  company,
  newDevice,
}) => {
  const colleague = await newDevice(await addMember(server, company));
  await weighUnseenBy(colleague, page, server, company);
  await saveFlatbed(colleague, { 'Empty weight': '30,900' });
  await reconnect(colleague);

  await page.goto('/');
  await expect(page.getByText('The fleet did not keep 1 edit of yours')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Review').click();
  await expect(page.getByText('Empty weight: yours 31,260 lb, now 30,900 lb')).toBeVisible();
  await button(page, 'Dismiss').click();
  await page.goto('/');
  await expect(page.getByText('No jobs yet')).toBeVisible();
  await expect(button(page, 'Review')).toBeHidden();
});

test('a deleted trailer stays deleted, and whoever edited it unawares is told', async ({
  page,
  server,
  company,
}) => {
  await cutOff(page);
  await editOnServer(server, company, 'Flatbed 48', { deleted: true });
  await saveFlatbed(page, { Payload: '46,500' });
  await reconnect(page);
  await expect(page.getByText('A colleague deleted Flatbed 48')).toBeVisible();
  await expect(fleetRow(page, 'Flatbed 48')).toHaveCount(0);
  expect(await serverTruck(server, company, 'Flatbed 48')).toMatchObject({ deleted: true });

  await button(page, 'Open my version').click();
  await saveForm(page);
  await expect
    .poll(() => serverTruck(server, company, 'Flatbed 48'))
    .toMatchObject({ deleted: false, maxPayloadLb: 46_500 });
});

test("someone who stays in a job stacks and prints with today's trailer and logo", async ({
  page,
  server,
  company,
  newDevice,
}) => {
  const planner = await newDevice();
  await planner.clock.install();
  await signIn(planner, await addMember(server, company));
  await addJob(planner, 'Kiln shell', [piece('K1')]);
  await editOnServer(server, company, 'Flatbed 48', { tareLb: 30_000, description: 'Weighed flatbed' });
  const pulled = planner.waitForResponse(
    async (reply) => /\/fleet\?/.test(reply.url()) && (await reply.text()).includes('Weighed'),
  );
  await planner.clock.fastForward(30_000);
  await pulled;
  await stackJob(planner);

  // No timer runs out here: opening Share is what fetches the logo.
  await openSection(page, 'Setup');
  await pickFile(page, 'Upload logo', 'logo.png', await readFile('frontend/assets/icon.png'));
  await expect(page.getByRole('img', { name: 'Company logo' })).toBeVisible();
  await button(planner, 'Share').click();
  await expect.poll(() => planner.evaluate(() => JSON.stringify(localStorage))).toContain('data:image/png');
  const { pages, imagePages } = await printedPdf(planner, 'Bills of lading');
  expect([pages, imagePages]).toEqual([[expect.stringContaining('Weighed flatbed')], [1]]);
});

test('Stack does not wait for a server that never answers', async ({ page }) => {
  await openBrokerTab(page);
  await expect(fleetRow(page, 'Flatbed 48')).toBeVisible();
  await page.route(API_CALLS, () => undefined);
  await goToJobs(page);
  await addJob(page, 'Kiln shell', [piece('K1')]);
  await button(page, 'Stack').click();
  await expect(button(page, 'Share')).toBeVisible({ timeout: 8000 });
});

test("a server's full disk is named, and the edit waits for room", async ({ page, server, company }) => {
  const full = { status: 507, json: { message: "The server's disk is full." } };
  await page.route('**/sync', (route) => route.fulfill(full));
  await openSection(page, 'Fleet');
  await addOwnTruck(page, 'Yard flatbed');
  await expect(page.getByText(full.json.message)).toBeVisible();
  await openSection(page, 'Setup');
  await expect(page.getByText('Server full', { exact: true })).toBeVisible();
  await page.unroute('**/sync');
  await announceNetwork(page);
  await expect.poll(() => serverTruck(server, company, 'Yard flatbed')).toBeDefined();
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
  await expect(page.getByText('Empty weight: yours 30,100 lb, now 30,900 lb')).toBeVisible();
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
