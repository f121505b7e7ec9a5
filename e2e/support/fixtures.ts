import { test as base, expect, type Page } from '@playwright/test';

import { startTestServer, type Company, type TestServer } from './server';
import { signIn } from './sign-in';

interface Fixtures {
  /** This test's own backend, which also serves the web app. */
  server: TestServer;
  /** A new company on that backend, with its admin's account and a token for API calls. */
  company: Company;
  /** Whether `page` starts on Jobs as that admin. Turn it off with `test.use({ signedIn: false })`. */
  signedIn: boolean;
  /** Opens another browser with storage of its own, signed in if given an account. */
  newDevice: (account?: Parameters<typeof signIn>[1]) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  signedIn: [true, { option: true }],
  server: async ({}, use) => {
    const server = await startTestServer();
    await use(server);
    await server.discard();
  },
  baseURL: ({ server }, use) => use(server.url),
  company: async ({ server }, use) => use(await server.signUp()),
  page: async ({ page, company, signedIn }, use) => {
    const uncaught: string[] = [];
    page.on('pageerror', (error) => uncaught.push(error.stack ?? error.message));
    if (signedIn) await signIn(page, company);
    await use(page);
    expect(uncaught, 'errors that the app did not catch').toEqual([]);
  },
  newDevice: async ({ browser, baseURL, viewport }, use) => {
    const pages: Page[] = [];
    await use(async (account) => {
      const page = await (await browser.newContext({ baseURL, viewport })).newPage();
      pages.push(page);
      if (account) await signIn(page, account);
      return page;
    });
    // The app refreshes by itself, so a test's route may be in mid-request when its browser closes.
    await Promise.all(pages.map((page) => page.unrouteAll({ behavior: 'ignoreErrors' })));
    await Promise.all(pages.map((page) => page.context().close()));
  },
});

export { expect };
export { expectAccessible } from './accessibility';
export { DESKTOP, PHONE } from './settings';
export { signIn } from './sign-in';
