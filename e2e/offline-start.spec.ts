import { expect, test } from './support/fixtures';

test.use({ serviceWorkers: 'allow' });

test('after one visit, the web app opens at any screen with its server gone', async ({ page, server }) => {
  await page.evaluate(() => navigator.serviceWorker.ready);
  await server.stop();
  await page.context().setOffline(true);

  await page.goto('/');
  await expect(page.getByText('No jobs yet')).toBeVisible();
  await page.goto('/fleet/broker');
  await expect(page.getByText('Flatbed 48')).toBeVisible();
  const fonts = () => page.evaluate(() => [...document.fonts].map(({ status }) => status));
  await expect.poll(fonts).toEqual(['loaded']);
});

test("the browser's copy of the app holds no reply of the API", async ({ page }) => {
  await page.evaluate(() => navigator.serviceWorker.ready);
  const pulled = page.waitForResponse((reply) => new URL(reply.url()).pathname === '/fleet');
  await page.reload();
  expect((await pulled).fromServiceWorker()).toBe(false);

  const kept = await page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(stores.map((store) => store.keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });
  expect(kept).toContain('/index.html');
  expect(kept.filter((path) => /^\/(auth|company|fleet|sync)/.test(path))).toEqual([]);
});
