import { test, type Page } from '@playwright/test';

const tap = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click();

/** Taps a button that opens the file picker, and picks this file. */
export async function pickFile(page: Page, buttonName: string, name: string, content: string | Uint8Array) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, buttonName)]);
  // With no type given, Playwright takes it from the name.
  await chooser.setFiles({ name, mimeType: '', buffer: Buffer.from(content) });
}

/** Taps a button that gives a file, and saves it with the test's results. */
export async function download(page: Page, buttonName: string) {
  const [file] = await Promise.all([page.waitForEvent('download'), tap(page, buttonName)]);
  const name = file.suggestedFilename();
  const path = test.info().outputPath(name);
  await file.saveAs(path);
  return { path, name };
}
