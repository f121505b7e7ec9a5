import { expect, type Locator, type Page } from '@playwright/test';

import { stackJob } from './jobs';

export const topView = (page: Page) => page.getByRole('img', { name: /^Top view/ });
export const sideView = (page: Page) => page.getByRole('img', { name: /^Side view/ });
export const row = (page: Page, mark: string) =>
  page.getByRole('button', { name: new RegExp(`^No\\. \\d+, ${mark},`) });
export const selection = (page: Page) => page.getByRole('region', { name: 'Selected piece' });

export async function openFirstLoad(page: Page) {
  await stackJob(page);
  await page.getByRole('button', { name: /Load 1\s*[A-Z]/ }).click();
  await expect(topView(page)).toBeVisible();
}

export async function middleOf(locator: Locator) {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}
