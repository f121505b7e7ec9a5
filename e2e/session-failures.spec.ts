import { readFile } from 'node:fs/promises';

import type { Page, Route } from '@playwright/test';

import { addMember, API_CALLS, field, fill, openSection, signOut } from './support/company';
import { download } from './support/files';
import { expect, expectAccessible, signIn, test } from './support/fixtures';
import { addOwnTruck, announceNetwork, fleetRow, openBrokerTab, serverTruck } from './support/fleet';
import { addJob, button, goToJobs, jobRow, piece } from './support/jobs';

const PORTAL = { contentType: 'text/html', body: '<h1>Guest Wi-Fi</h1>' };

const FAILURES: [name: string, answer: (route: Route) => unknown, reason: string][] = [
  ['no route', (route) => route.abort('internetdisconnected'), "Can't reach the server"],
  ['no answer for 10 s', () => undefined, 'took too long'],
  [
    'a 503',
    (route) => route.fulfill({ status: 503, json: { message: 'Down.' } }),
    'The server has a problem',
  ],
  ["a captive portal's page", (route) => route.fulfill(PORTAL), 'This Wi-Fi may want you to log in'],
  [
    "a captive portal's 401",
    (route) => route.fulfill({ ...PORTAL, status: 401 }),
    'This Wi-Fi may want you to log in',
  ],
];

async function waitForFleet(page: Page) {
  await openBrokerTab(page);
  await expect(fleetRow(page, 'Flatbed 48')).toBeVisible();
}

for (const [name, answer, reason] of FAILURES) {
  test(`with ${name}, the app opens to Jobs and stays signed in with its fleet`, async ({ page }) => {
    await waitForFleet(page);
    await page.route(API_CALLS, answer);
    await page.goto('/');
    await expect(page.getByText('No jobs yet')).toBeVisible({ timeout: 8000 });

    await openSection(page, 'Setup');
    await expect(page.getByText(reason)).toBeVisible({ timeout: 25_000 });
    await expect(page.getByText('Offline', { exact: true })).toBeVisible();
    await waitForFleet(page);
  });
}

test('a removed member is sent to Sign in, even from a half-filled form, and can export their jobs', async ({
  server,
  company,
  newDevice,
}) => {
  const member = await addMember(server, company);
  const page = await newDevice(member);
  await addJob(page, 'Kiln shell', [piece('K1')]);
  await openSection(page, 'Fleet');
  await button(page, 'Add a truck').click();
  await fill(page, { Description: 'Half typed' });

  await server.call('DELETE', `/company/members/${member.id}`, { token: company.token });
  await announceNetwork(page);
  await expect(page).toHaveURL('/sign-in');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.reload();
  await expect(page.getByText(`You were signed out of ${company.companyName}`)).toBeVisible();
  await expect(field(page, 'E-mail')).toHaveValue(member.email);
  await expectAccessible(page);
  await page.setViewportSize({ width: 844, height: 390 });
  await expect(field(page, 'Password')).toBeInViewport({ ratio: 1 });

  // Starting a company of their own first does not strand the jobs.
  await signIn(page, await server.signUp({ email: member.email, companyName: 'Other Haulage' }));
  await expect(page.getByText('No jobs yet')).toBeVisible();
  await signOut(page);
  expect(await readFile((await download(page, 'Export 1 job')).path, 'utf8')).toContain('Kiln shell');
});

test('a member who signed out and was then removed is offered their jobs, for their password alone', async ({
  server,
  company,
  newDevice,
}) => {
  const member = await addMember(server, company);
  const page = await newDevice(member);
  await addJob(page, 'Kiln shell', [piece('K1')]);
  await signOut(page);
  await server.call('DELETE', `/company/members/${member.id}`, { token: company.token });
  await signIn(page, await server.signUp({ email: 'office@example.com', companyName: 'Other Haulage' }));
  await signOut(page);

  await fill(page, { 'E-mail': member.email, Password: 'not-the-one' });
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('Wrong e-mail or password.');
  await expect(button(page, 'Export 1 job')).toBeHidden();

  await fill(page, { Password: member.password });
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText(
    `You are no longer a member of ${company.companyName}.`,
  );
  await expectAccessible(page);
  expect(await readFile((await download(page, 'Export 1 job')).path, 'utf8')).toContain('Kiln shell');

  await signIn(page, await server.signUp({ ...member, companyName: 'Own Haulage' }));
  await openSection(page, 'Setup');
  expect(await readFile((await download(page, 'Export 1 job')).path, 'utf8')).toContain('Kiln shell');
});

test('Setup follows the loss and the return of the signal while it is open', async ({ page }) => {
  await openSection(page, 'Setup');
  await expect(page.getByText('Admin · you')).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await page.context().setOffline(false);
  await expect(page.getByText('Live', { exact: true })).toBeVisible();
});

test('a 401 loses neither jobs nor unsent edits', async ({ page, server, company }) => {
  await addJob(page, 'Kiln shell', [piece('K1')]);
  await goToJobs(page);
  await openSection(page, 'Fleet');
  await page.context().setOffline(true);
  await addOwnTruck(page, 'Yard flatbed');
  const body = { currentPassword: company.password, newPassword: 'a-newer-password' };
  await server.call('POST', '/auth/password', { token: company.token, body });
  await page.context().setOffline(false);
  await expect(page).toHaveURL('/sign-in');
  expect(await serverTruck(server, company, 'Yard flatbed')).toBeUndefined();

  await signIn(page, { ...company, password: body.newPassword });
  await expect(jobRow(page, 'Kiln shell')).toBeVisible();
  await expect.poll(() => serverTruck(server, company, 'Yard flatbed')).toMatchObject({ tareLb: 31_260 });
});

test('signing out offline warns of unsent edits, never sends them, and revokes the token later', async ({
  page,
  server,
  company,
}) => {
  const token = await page.evaluate(() => JSON.parse(localStorage['truckload/session']).session.token);
  await openSection(page, 'Fleet');
  await page.context().setOffline(true);
  await addOwnTruck(page, 'Yard flatbed');
  await signOut(page, 'Sign out anyway');

  await page.context().setOffline(false);
  await expect.poll(() => server.call('GET', '/auth/session', { token }).catch(String)).toContain('401');
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(token);
  expect(await serverTruck(server, company, 'Yard flatbed')).toBeUndefined();
});
