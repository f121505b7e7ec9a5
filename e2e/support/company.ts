import { expect, type Page } from '@playwright/test';

import { button } from './jobs';
import type { Company, TestServer } from './server';

export const field = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).and(page.locator('input'));

/** The newest dialog or sheet's own button, where the screen behind has one of the same name. */
export const dialogButton = (page: Page, name: string) =>
  page.getByRole('dialog').last().getByRole('button', { name, exact: true });

export async function fill(page: Page, values: Record<string, string>) {
  for (const [label, text] of Object.entries(values)) await field(page, label).fill(text);
}

export async function openSection(page: Page, name: 'Fleet' | 'Setup' | 'About') {
  await page.getByRole('tab', { name, exact: true }).click();
  await expect(page.getByRole('heading', { name, level: 1 })).toBeVisible();
}

export async function signOut(page: Page, confirmLabel = 'Sign out') {
  await openSection(page, 'Setup');
  await button(page, 'Sign out').click();
  await dialogButton(page, confirmLabel).click();
  await expect(page).toHaveURL('/sign-in');
}

export async function addMember(server: TestServer, { token }: Company, email = 'dispatch@example.com') {
  const account = { email, password: 'chains-and-binders' };
  const { code } = await server.call('POST', '/company/members', { token, body: { email } });
  const session = await server.call('POST', '/auth/join', { body: { ...account, code } });
  return { ...account, id: session.member.id as string, token: session.token as string };
}

/** The app's own calls, which a test can delay, fail or answer for. Pages and their files are left alone. */
export const API_CALLS = /\/(auth\/|company|sync$|fleet(\?|$))/;
