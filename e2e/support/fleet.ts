import { expect, type Page } from '@playwright/test';

import { fill, openSection } from './company';
import { button, jobRow } from './jobs';
import type { Company, TestServer } from './server';

/** The lists share one kind of row. */
export const fleetRow = jobRow;

export const bargeRows = (page: Page) => page.getByRole('button', { name: / × \d+ ft/ });

export async function openBrokerTab(page: Page) {
  await openSection(page, 'Fleet');
  await page.getByRole('tab', { name: 'Broker & barges' }).click();
  await expect(page).toHaveURL('/fleet/broker');
}

export async function saveForm(page: Page) {
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Fleet', level: 1 })).toBeVisible();
}

/** From the Own trucks tab, adds a flatbed. */
export async function addOwnTruck(page: Page, name: string) {
  await button(page, 'Add a truck').click();
  await fill(page, { Description: name, 'Empty weight': '31,260' });
  await saveForm(page);
  await expect(fleetRow(page, name)).toBeVisible();
}

export async function serverTruck(server: TestServer, { token }: Company, name: string) {
  const { equipment } = await server.call('GET', '/fleet', { token });
  return equipment.find(({ description }) => description === name);
}

/** Changes a truck as a colleague's device would. */
export async function editOnServer(server: TestServer, company: Company, name: string, changes: object) {
  const now = new Date().toISOString();
  const payload = { ...(await serverTruck(server, company, name)), ...changes, updatedAt: now };
  const op = { id: `op-${now}`, entity: 'equipment', op: 'upsert', payload, createdAt: now };
  const { results } = await server.call('POST', '/sync', { token: company.token, body: [op] });
  expect(results).toMatchObject([{ status: 'applied' }]);
}

/** Tells the app that the network has returned, which makes it sync. */
export function announceNetwork(page: Page) {
  return page.evaluate(() => window.dispatchEvent(new Event('online')));
}
