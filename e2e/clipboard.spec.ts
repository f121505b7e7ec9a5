import { fill, openSection } from './support/company';
import { expect, test } from './support/fixtures';
import { button } from './support/jobs';

test('a browser with no clipboard, as over plain HTTP, does not claim to have copied a code', async ({
  page,
}) => {
  await page.evaluate(() => Object.defineProperty(navigator, 'clipboard', { value: undefined }));
  await openSection(page, 'Setup');
  await button(page, 'Invite').click();
  await fill(page, { 'Their e-mail': 'dispatch@example.com' });
  await button(page, 'Make a code').click();
  await button(page, 'Copy').click();
  await expect(page.getByText(/^The clipboard can't be used here/)).toBeVisible();
  await expect(button(page, 'Copied')).toBeHidden();
});
