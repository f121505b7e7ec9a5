import { addMember, dialogButton, field, fill, openSection, signOut } from './support/company';
import { expect, expectAccessible, signIn, test } from './support/fixtures';
import { addJob, button, goToJobs, jobRow, piece } from './support/jobs';

test.describe('signed out', () => {
  test.use({ signedIn: false });

  test('a company is created, with errors beside their fields', async ({ page, company }) => {
    await page.goto('/fleet');
    await expect(page).toHaveURL('/sign-in');
    await expectAccessible(page);
    await fill(page, { 'E-mail': 'office' });
    await button(page, 'Create company').click();
    await expect(field(page, 'E-mail')).toHaveValue('office');
    await expect(field(page, 'Password')).toHaveAttribute('autocomplete', 'new-password');

    await fill(page, { Password: 'short' });
    await button(page, 'Create company').click();
    await expect(page.getByRole('alert')).toHaveText([
      'Enter the company name.',
      'Enter an e-mail address like name@example.com.',
      'Use at least 8 characters.',
    ]);
    await expectAccessible(page);

    await fill(page, {
      'Company name': 'River & Road <Ltd>',
      'E-mail': company.email,
      Password: 'a-long-password',
    });
    await field(page, 'Password').press('Enter');
    await expect(page.getByRole('alert')).toHaveText(/already has an account/);
    await expect(field(page, 'E-mail')).toHaveAttribute('aria-invalid', 'true');

    await fill(page, { 'E-mail': 'office@example.com' });
    await button(page, 'Create company').click();
    await expect(page.getByText('No jobs yet')).toBeVisible();
    await openSection(page, 'Setup');
    await expect(page.getByText('River & Road <Ltd>', { exact: true }).last()).toBeVisible();
  });

  test("a wrong password shows the backend's message, and the e-mail's case does not matter", async ({
    page,
    company,
  }) => {
    await page.goto('/sign-in');
    await expect(field(page, 'E-mail')).toHaveAttribute('autocomplete', 'username');
    await expect(field(page, 'Password')).toHaveAttribute('autocomplete', 'current-password');
    await fill(page, { 'E-mail': ` ${company.email.toUpperCase()} `, Password: 'not-the-one' });
    await button(page, 'Sign in').click();
    await expect(page.getByRole('alert')).toContainText('Wrong e-mail or password.');

    await button(page, 'Show password').click();
    await expect(field(page, 'Password')).not.toHaveAttribute('type', 'password');
    await fill(page, { Password: company.password });
    await button(page, 'Sign in').click();
    await expect(page).toHaveURL('/');
  });

  test('with the server down, signing in says so and keeps what was typed', async ({
    page,
    server,
    company,
  }) => {
    await page.goto('/sign-in');
    await fill(page, { 'E-mail': company.email, Password: company.password });
    await server.stop();
    await button(page, 'Sign in').click();
    await expect(page.getByRole('alert')).toContainText("Can't reach the server");
    await server.restart();
    await button(page, 'Sign in').click();
    await expect(page).toHaveURL('/');
  });

  test('the button stays in view in the room that a keyboard leaves on a small phone', async ({ page }) => {
    await page.goto('/sign-in');
    await button(page, 'Join with a code').click();
    await page.setViewportSize({ width: 320, height: 300 });
    await field(page, 'New password').focus();
    await expect(field(page, 'New password')).toBeInViewport({ ratio: 1 });
    await expect(button(page, 'Join')).toBeInViewport({ ratio: 1 });
  });
});

test('changing the password keeps this device signed in, and no other', async ({
  page,
  company,
  newDevice,
}) => {
  const other = await newDevice(company);
  await openSection(page, 'Setup');
  await button(page, 'Change password').click();
  await fill(page, { 'Current password': 'not-the-one', 'New password': 'a-newer-password' });
  await button(page, 'Save password').click();
  await expect(page.getByRole('alert')).toHaveText('Wrong password.');
  await expectAccessible(page);
  await fill(page, { 'Current password': company.password });
  await button(page, 'Save password').click();
  await expect(page.getByText('Password changed')).toBeVisible();

  await page.reload();
  await expect(page.getByText('Admin · you')).toBeVisible();
  await other.reload();
  await expect(other.getByText('You were signed out')).toBeVisible();
  await signIn(other, { ...company, password: 'a-newer-password' });
});

test("another company on the same device sees none of the first one's jobs, which come back", async ({
  page,
  server,
  company,
}) => {
  await addJob(page, 'Kiln shell', [piece('K1')]);
  await signOut(page);
  await signIn(page, await server.signUp({ email: 'office@example.com', companyName: 'Other Haulage' }));
  await expect(page.getByText('No jobs yet')).toBeVisible();
  await signOut(page);
  await signIn(page, company);
  await expect(jobRow(page, 'Kiln shell')).toBeVisible();
});

test('signing out in one browser tab signs out the others', async ({ page }) => {
  const second = await page.context().newPage();
  await second.goto('/');
  await expect(second.getByText('No jobs yet')).toBeVisible();
  await signOut(page);
  await expect(second).toHaveURL('/sign-in');
});

test('deleting an account offers the jobs first, and the last member takes the company along', async ({
  page,
  server,
  company,
}) => {
  await addJob(page, 'Kiln shell', [piece('K1')]);
  await goToJobs(page);
  await openSection(page, 'Setup');
  await button(page, 'Delete account').click();
  await expect(page.getByText(`This also deletes ${company.companyName}`)).toBeVisible();
  await expectAccessible(page);
  const download = page.waitForEvent('download');
  await button(page, 'Export 1 job').click();
  expect((await download).suggestedFilename()).toMatch(/\.json$/);

  await fill(page, { Password: 'not-the-one' });
  await button(page, 'Delete my account').click();
  await expect(page.getByRole('alert')).toHaveText('Wrong password.');
  await fill(page, { Password: company.password });
  await button(page, 'Delete my account').click();
  await expect(page).toHaveURL('/sign-in');
  await expect(server.call('POST', '/auth/login', { body: company })).rejects.toThrow('401');
});

test('an admin with colleagues is told to hand over before deleting the account', async ({
  page,
  server,
  company,
}) => {
  const { email } = await addMember(server, company);
  await openSection(page, 'Setup');
  await expect(page.getByText(email)).toBeVisible();
  await button(page, 'Delete account').click();
  await expect(page.getByRole('heading', { name: 'Hand over first' })).toBeVisible();
  await dialogButton(page, 'OK').click();
  await expect(button(page, 'Delete my account')).toBeHidden();
});
