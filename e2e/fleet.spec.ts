import type { Page } from '@playwright/test';

import { dialogButton, field, fill, openSection } from './support/company';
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
import { addJob, button, goToJobs, jobRow, piece, stackJob } from './support/jobs';

async function pick(page: Page, label: string, option: string) {
  await page.getByRole('button', { name: `${label}:` }).click();
  await page.getByRole('radio', { name: option, exact: true }).click();
}

test('an own truck is added from a preset with its segments, edited and deleted', async ({
  page,
  server,
  company,
}) => {
  await openSection(page, 'Fleet');
  await expect(page.getByText('No own trucks yet')).toBeVisible();
  await button(page, 'Add a truck').click();
  await fill(page, { 'Empty weight': '36,140' });
  await pick(page, 'Preset', 'Step deck 53');
  await expect(field(page, 'Segment 2 length')).toHaveValue(`42' 0"`);
  await button(page, 'Add a segment').click();
  await fill(page, { Description: 'Step deck 7', 'Number of units': '3', 'Segment 2 length': `37'-6"` });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Segment 3 length is required',
    'Segment 3 height is required',
  ]);
  await expectAccessible(page);
  await fill(page, { 'Segment 3 length': '5', 'Segment 3 height': '36' });
  await saveForm(page);
  await expect(fleetRow(page, 'Step deck 7')).toContainText('3 units');
  await expectAccessible(page);
  const stored = () => serverTruck(server, company, 'Step deck 7');
  await expect.poll(stored).toMatchObject({
    ownership: 'own',
    type: 'stepDeck',
    tareLb: 36_140,
    typical: false,
    maxPayloadLb: 45_000,
    deckLengthsFt: [11, 37.5, 5],
    deckHeightsIn: [60, 40, 36],
  });

  await fleetRow(page, 'Step deck 7').click();
  await button(page, 'Remove segment 1').click();
  await saveForm(page);
  await expect.poll(stored).toMatchObject({ deckLengthsFt: [37.5, 5], deckHeightsIn: [40, 36] });

  await fleetRow(page, 'Step deck 7').click();
  await button(page, 'Delete from the fleet').click();
  await dialogButton(page, 'Delete').click();
  await expect(page.getByText('No own trucks yet')).toBeVisible();
  await expect.poll(stored).toMatchObject({ deleted: true });
});

test('an own truck is a closed tandem until its axles are entered, and impossible ones are refused', async ({
  page,
  server,
  company,
}) => {
  const axles = page.getByRole('button', { name: 'Axles:' });
  const stored = () => serverTruck(server, company, 'Step deck 7');
  await openSection(page, 'Fleet');
  await button(page, 'Add a truck').click();
  await pick(page, 'Preset', 'Step deck 53');
  await expect(axles).toContainText('Closed tandem, typical figures');
  await axles.click();
  await expect(field(page, 'Axle centre')).toHaveAttribute('placeholder', '546');
  await page.getByRole('radio', { name: 'Spread' }).click();
  await page.getByRole('switch', { name: 'Carries load levellers' }).click();
  await fill(page, { Description: 'Step deck 7', Kingpin: '50 ft', 'Rear overhang': '48' });
  await axles.click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText("Kingpin must be ahead of the trailer's axles");
  await expectAccessible(page);
  await fill(page, { Kingpin: '-6' });
  await saveForm(page);
  await expect
    .poll(stored)
    .toMatchObject({ axles: { kingpinIn: -6, trailerLimitLb: 40_000 }, maxOverhangIn: 48, levellers: true });

  await fleetRow(page, 'Step deck 7').click();
  await axles.click();
  await page.getByRole('radio', { name: 'Tandem' }).click();
  await page.getByRole('switch', { name: 'Carries load levellers' }).click();
  await fill(page, { Kingpin: '', 'Rear overhang': '' });
  await saveForm(page);
  const extras = (row) => [row.axles, row.maxOverhangIn, row.levellers].filter(Boolean);
  await expect.poll(() => stored().then(extras)).toEqual([]);
});

test("a preset or a new type brings its trailer's deck, and asks before it replaces an entered one", async ({
  page,
  server,
  company,
}) => {
  const stored = () => serverTruck(server, company, 'No. 4');
  await openSection(page, 'Fleet');
  await button(page, 'Add a truck').click();
  await fill(page, { Description: 'No. 4', 'Deck length': '26' });
  await pick(page, 'Preset', 'Lowboy, 3 axles');
  await dialogButton(page, 'Take the typical deck').click();
  await expect(field(page, 'Deck height')).toHaveValue('24 in');
  await pick(page, 'Preset', 'Flatbed 48');
  await fill(page, { 'Empty weight': '31,260', 'Deck height': '58' });
  await saveForm(page);

  await fleetRow(page, 'No. 4').click();
  await pick(page, 'Type', 'Step deck');
  await dialogButton(page, 'Cancel').click();
  await expect(page.getByRole('button', { name: 'Type: Flatbed' })).toBeVisible();
  await pick(page, 'Type', 'Step deck');
  await dialogButton(page, 'Take the typical deck').click();
  await saveForm(page);
  await expect
    .poll(stored)
    .toMatchObject({ type: 'stepDeck', tareLb: 31_260, deckLengthsFt: [11, 42], deckHeightsIn: [60, 40] });
});

test('a door of 9 in is queried once', async ({ page }) => {
  await openBrokerTab(page);
  await page.getByRole('searchbox').fill('van');
  await fleetRow(page, 'Van 53').click();
  await fill(page, { 'Door height': '9' });
  await button(page, 'Save').click();
  await expect(page.getByText('A door height of 9" is very small')).toBeVisible();
  await dialogButton(page, 'Save anyway').click();
  await fleetRow(page, 'Van 53').click();
  await fill(page, { Description: 'Van 54' });
  await saveForm(page);
  await expect(fleetRow(page, 'Van 54')).toBeVisible();
});

test('an older company is offered the starters that it never had, but not one that it deleted', async ({
  server,
  company,
  newDevice,
}) => {
  await editOnServer(server, company, 'Lowboy, 19 axles', { deleted: true });
  const neverHad = ['Double stretch flatbed', 'Stretch double drop'];
  async function olderDevice() {
    const page = await newDevice();
    await page.route('**/sync', (route) => route.abort());
    await page.route(
      ({ pathname }) => pathname === '/fleet',
      async (route) => {
        if (route.request().isNavigationRequest()) return route.continue();
        const json = await (await route.fetch()).json();
        json.equipment = json.equipment.filter(({ description }) => !neverHad.includes(description));
        await route.fulfill({ json });
      },
    );
    await signIn(page, company);
    await openBrokerTab(page);
    return page;
  }

  const keen = await olderDevice();
  await expect(keen.getByText(`${neverHad.join(' · ')}. Adding`)).toBeVisible();
  await expectAccessible(keen);
  await button(keen, 'Add 2 trucks').click();
  await expect(keen.getByText('16 broker trucks')).toBeVisible();
  await expect(keen.getByText('More typical broker trucks')).toBeHidden();

  const other = await olderDevice();
  await button(other, 'Dismiss').click();
  await expect(other.getByText('More typical broker trucks')).toBeHidden();
  await other.reload();
  await expect(other.getByText('14 broker trucks')).toBeVisible();
  await expect(other.getByText('More typical broker trucks')).toBeHidden();
});

test('each of the seven types can be added', async ({ page, server, company }) => {
  const presets = [
    'Flatbed 53',
    'Step deck 53',
    'Double drop',
    'Van 53',
    '20 ft container',
    '40 ft container',
    '40 ft high cube',
  ];
  await openSection(page, 'Fleet');
  for (const preset of presets) {
    await button(page, 'Add a truck').click();
    await pick(page, 'Preset', preset);
    await saveForm(page);
    await expect(fleetRow(page, preset)).toContainText('Typical: enter the scale weight');
  }
  await expect(page.getByText('7 own trucks · synced')).toBeVisible();
  const { equipment } = await server.call('GET', '/fleet', { token: company.token });
  expect(new Set(equipment.filter(({ ownership }) => ownership === 'own').map(({ type }) => type)).size).toBe(
    7,
  );
});

test('a large fleet is listed by name, a screen at a time, and is searched by name or type', async ({
  page,
  server,
  company,
}) => {
  const [flatbed, van] = await Promise.all(
    ['Flatbed 48', 'Van 53'].map((name) => serverTruck(server, company, name)),
  );
  const body = Array.from({ length: 300 }, (_, i) => {
    const id = `Unit ${i + 1}`;
    const payload = {
      ...(i === 250 ? van : flatbed),
      id,
      description: id,
      ownership: 'own',
      unitCount: 1,
      tareLb: 35_000 - i,
    };
    return { id, entity: 'equipment', op: 'upsert', payload, createdAt: payload.updatedAt };
  });
  await server.call('POST', '/sync', { token: company.token, body });
  await openSection(page, 'Fleet');
  await expect(page.getByText('300 own trucks · synced')).toBeVisible();
  const names = page.getByText(/^Unit \d+$/);
  expect((await names.allInnerTexts()).slice(0, 3)).toEqual(['Unit 1', 'Unit 2', 'Unit 3']);
  expect(await names.count()).toBeLessThan(100);
  await page.getByRole('searchbox').fill('unit 299');
  await expect(names).toHaveText(['Unit 299']);
  await page.getByRole('searchbox').fill('van');
  await expect(names).toHaveText(['Unit 251']);
});

test('an empty weight under 20,000 lb is queried, not refused', async ({ page, server, company }) => {
  await openBrokerTab(page);
  await fleetRow(page, 'Flatbed 48').click();
  await fill(page, { 'Empty weight': '16000' });
  await button(page, 'Save').click();
  await expect(page.getByText('Does it include the tractor?')).toBeVisible();
  await dialogButton(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await dialogButton(page, 'Save anyway').click();
  await expect(page).toHaveURL('/fleet/broker');
  await expect(fleetRow(page, 'Flatbed 48')).not.toContainText('Typical');
  await expect.poll(() => serverTruck(server, company, 'Flatbed 48')).toMatchObject({ tareLb: 16_000 });
});

test("a save in metric rewrites only the edited field, and keeps a colleague's change", async ({
  page,
  server,
  company,
}) => {
  await openSection(page, 'Setup');
  await page.getByRole('radio', { name: 'Metric' }).click();
  await openBrokerTab(page);
  await fleetRow(page, 'Van 53').click();
  await expect(field(page, 'Empty weight')).toHaveValue('14,969 kg');
  await fill(page, { 'Door width': '2.54' });

  await editOnServer(server, company, 'Van 53', { maxPayloadLb: 44_123 });
  const before = await serverTruck(server, company, 'Van 53');
  await announceNetwork(page);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('44123');
  await saveForm(page);
  await expect
    .poll(() => serverTruck(server, company, 'Van 53'))
    .toEqual({ ...before, usableWidthIn: expect.closeTo(100, 6), updatedAt: expect.any(String) });
});

test('leaving a form with typed text asks first', async ({ page }) => {
  await openSection(page, 'Fleet');
  await button(page, 'Add a truck').click();
  await fill(page, { Description: 'Half typed' });
  await button(page, 'Back').click();
  await dialogButton(page, 'Keep editing').click();
  await expect(field(page, 'Description')).toHaveValue('Half typed');
  await button(page, 'Back').click();
  await dialogButton(page, 'Discard').click();
  await expect(page.getByText('No own trucks yet')).toBeVisible();
});

test("a colleague's deletion of a trailer makes a plan stale, and the plan still opens", async ({
  page,
  server,
  company,
}) => {
  await openSection(page, 'Fleet');
  await addOwnTruck(page, 'Yard flatbed');
  await goToJobs(page);
  await addJob(page, 'Kiln shell', [piece('K1')]);
  await stackJob(page);
  await expect(page.getByText('This plan is out of date')).toBeHidden();

  await editOnServer(server, company, 'Yard flatbed', { deleted: true });
  await announceNetwork(page);
  await expect(page.getByText('This plan is out of date').last()).toBeVisible();
  await page.reload();
  await expect(page.getByText('Yard flatbed').first()).toBeVisible();
  await goToJobs(page);
  await expect(jobRow(page, 'Kiln shell')).toBeVisible();
});

test('a link to a truck that is gone leads back to the fleet', async ({ page }) => {
  await page.goto('/equipment/gone');
  await expect(page.getByText('This truck is not in the fleet')).toBeVisible();
  await button(page, 'Show the fleet').click();
  await expect(page).toHaveURL('/fleet');
});
