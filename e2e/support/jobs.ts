import { expect, type Page } from '@playwright/test';

import { draftJob } from '../../core/src/jobs/testing/jobs';
import { writeJobFile } from '@truckload/core/jobs';
import type { Job, Piece } from '@truckload/core/model';
import { pickFile } from './files';

export { piece } from '../../core/src/jobs/testing/jobs';

export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

/** A job's row in the list. Its name is followed by its count of pieces. */
export const jobRow = (page: Page, name: string) =>
  page.getByRole('button').filter({ has: page.getByText(name, { exact: true }) });

export const choose = (page: Page, group: string, option: string) =>
  page.getByRole('radiogroup', { name: group }).getByRole('radio', { name: option, exact: true }).click();

export async function goToJobs(page: Page) {
  await page.getByRole('tab', { name: 'Jobs' }).click();
  await expect(page).toHaveURL('/');
}

export async function chooseJobFile(page: Page, content: string | Buffer) {
  await pickFile(page, 'Open job file', 'job.json', content);
}

/** From Jobs, brings in a draft and lands on its pieces. */
export async function addJob(page: Page, name: string, pieces: Piece[], changes: Partial<Job> = {}) {
  await chooseJobFile(page, writeJobFile([{ job: draftJob(pieces, { name, ...changes }), setting: null }]));
  await expect(page.getByRole('heading', { name, level: 1 })).toBeVisible();
}

/** From Pieces, stacks the job and waits for its plan. */
export async function stackJob(page: Page) {
  await button(page, 'Stack').click();
  await expect(button(page, 'Share')).toBeVisible();
  await expect(button(page, 'Stop')).toBeHidden();
}

export function storedJobs(page: Page) {
  return page.evaluate(() => Object.entries(localStorage).filter(([key]) => key.includes('/job/')));
}
