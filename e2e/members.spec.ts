import type { Page } from '@playwright/test';

import { addMember, dialogButton, field, fill, openSection } from './support/company';
import { expect, expectAccessible, test } from './support/fixtures';
import { button } from './support/jobs';

const CODE = /^\w{4}(-\w{4}){3}$/;
const EMAIL = 'dispatch@example.com';

async function invite(page: Page) {
  await openSection(page, 'Setup');
  await button(page, 'Invite').click();
  await fill(page, { 'Their e-mail': EMAIL });
  await button(page, 'Make a code').click();
  return page.getByText(CODE).innerText();
}

async function join(page: Page, code: string) {
  await fill(page, { 'E-mail': EMAIL, Code: code, 'New password': 'a-newer-password' });
  await button(page, 'Join').click();
}

async function manage(page: Page, action: string) {
  await button(page, `Manage ${EMAIL}`).click();
  await dialogButton(page, action).click();
}

test("an invited colleague joins with the code, which is shown once, and gets none of the admin's controls", async ({
  page,
  newDevice,
}) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  const code = await invite(page);
  await expectAccessible(page);
  await button(page, 'Copy').click();
  await expect(button(page, 'Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(code);
  await dialogButton(page, 'Close').click();
  await expect(page.getByText(/^Invited · until/)).toBeVisible();
  expect(await page.evaluate(() => document.body.innerText + JSON.stringify(localStorage))).not.toContain(
    code,
  );

  const colleague = await newDevice();
  await colleague.goto('/');
  await button(colleague, 'Join with a code').click();
  await join(colleague, 'AAAA-BBBB-CCCC-DDDD');
  await expect(field(colleague, 'Code')).toHaveAttribute('aria-invalid', 'true');
  await join(colleague, code.toLowerCase());
  await openSection(colleague, 'Setup');
  await expect(colleague.getByText('Member · you')).toBeVisible();
  await expect(colleague.getByRole('button', { name: /^(Invite|Manage|Rename|Upload)/ })).toHaveCount(0);
});

test('a withdrawn invitation lets nobody in', async ({ page, server }) => {
  const code = await invite(page);
  await dialogButton(page, 'Close').click();
  await manage(page, 'Withdraw invitation');
  await expect(page.getByText(EMAIL)).toHaveCount(0);
  const body = { email: EMAIL, code, password: 'a-newer-password' };
  await expect(server.call('POST', '/auth/join', { body })).rejects.toThrow('400');
});

test("a forgotten password is reset with the admin's code", async ({ page, server, company, newDevice }) => {
  const member = await addMember(server, company);
  await openSection(page, 'Setup');
  await manage(page, 'Reset password');
  await expect(page.getByRole('heading', { name: 'Password reset code' })).toBeVisible();

  const colleague = await newDevice();
  await colleague.goto('/');
  await fill(colleague, { 'E-mail': EMAIL, Password: 'a-wrong-guess' });
  await button(colleague, 'Sign in').click();
  await expect(colleague.getByRole('alert')).toContainText('Wrong e-mail or password.');
  await button(colleague, 'Forgot password?').click();
  await button(colleague, 'I have a code').click();
  await expect(field(colleague, 'New password')).toHaveValue('');
  await expect(field(colleague, 'E-mail')).toHaveValue(EMAIL);
  await join(colleague, await page.getByText(CODE).innerText());
  await expect(colleague.getByText('No jobs yet')).toBeVisible();
  await expect(server.call('POST', '/auth/login', { body: member })).rejects.toThrow('401');
});

test('Join and a password change each recover from a lost reply', async ({ page, newDevice }) => {
  const code = await invite(page);
  const colleague = await newDevice();
  for (const path of ['**/auth/join', '**/auth/password']) {
    await colleague.route(path, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  }
  await colleague.goto('/');
  await button(colleague, 'Join with a code').click();
  await join(colleague, code);
  await expect(colleague.getByRole('alert')).toContainText("Can't reach the server");
  await button(colleague, 'Join').click();

  await openSection(colleague, 'Setup');
  await button(colleague, 'Change password').click();
  await fill(colleague, { 'Current password': 'a-newer-password', 'New password': 'the-newest-password' });
  await button(colleague, 'Save password').click();
  await expect(colleague.getByRole('alert')).toContainText("Can't reach the server");
  await button(colleague, 'Save password').click();
  await expect(colleague.getByText('Password changed')).toBeVisible();
});

test('a member is removed after a question', async ({ page, server, company }) => {
  const { token } = await addMember(server, company);
  await openSection(page, 'Setup');
  await manage(page, 'Remove from company');
  await dialogButton(page, 'Remove').click();
  await expect(button(page, `Manage ${EMAIL}`)).toBeHidden();
  await expect(server.call('GET', '/fleet', { token })).rejects.toThrow('401');
});

test('the admin renames the company and hands over', async ({ page, server, company, newDevice }) => {
  const colleague = await newDevice(await addMember(server, company));
  await openSection(page, 'Setup');
  await button(page, 'Rename company').click();
  await fill(page, { 'Company name': 'River & Road' });
  await button(page, 'Save').click();
  await expect(page.getByText('River & Road').last()).toBeVisible();

  await manage(page, 'Make admin');
  await dialogButton(page, 'Hand over').click();
  await expect(page.getByText('Member · you')).toBeVisible();
  await expect(button(page, 'Invite')).toBeHidden();

  await openSection(colleague, 'Setup');
  await expect(colleague.getByText('River & Road').last()).toBeVisible();
  await expect(button(colleague, `Manage ${company.email}`)).toBeVisible();
});
