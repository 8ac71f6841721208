import { createPasswordLinkByEmail } from '@aco/server/auth/passwords';
import { expect, expectAccessible, submitSignInForm, test } from './support/fixtures';

async function createLinkPath(environment, email) {
  const { pathname, search } = new URL(await createPasswordLinkByEmail(environment.context, email));
  return pathname + search;
}

async function submitNewPassword(page, password) {
  await page.getByLabel('New password').fill(password);
  await page.getByRole('button', { name: 'Save and sign in' }).click();
}

test('only a refused sign-in says "Wrong email or password"', async ({ page, environment, goOffline }) => {
  const user = await environment.createUser('agent');
  await page.goto('/');

  await submitSignInForm(page, { ...user, password: 'incorrect' });
  await expect(page.getByRole('alert')).toHaveText('Wrong email or password');
  await expectAccessible(page);

  await page.route('**/auth/login', (route) =>
    route.fulfill({ status: 401, contentType: 'text/html', body: 'Portal' }),
  );
  await submitSignInForm(page, user);
  await expect(page.getByRole('alert')).toContainText('The server cannot be reached');

  await goOffline();
  await submitSignInForm(page, user);
  await expect(page.getByRole('alert')).toContainText('No connection');
});

test('an interrupted first download continues after a restart', async ({ page, environment }) => {
  await page.route('**/pull', (route) => route.abort());
  await page.goto('/');
  await submitSignInForm(page, await environment.createUser('agent'));
  await expect(page.getByRole('progressbar', { name: 'Downloading your data' })).toBeVisible();
  await expect(page.getByText('The server cannot be reached')).toBeVisible();
  await expectAccessible(page);

  await page.unroute('**/pull');
  await page.reload();

  await expect(page.getByText('Ball valve')).toBeVisible();
});

test('an invitation link sets the password and signs in', async ({ page, environment }) => {
  const { email } = await environment.createUser('agent', { password: undefined });
  await page.goto(await createLinkPath(environment, email));

  await submitNewPassword(page, 'short');
  await expect(page.getByRole('alert')).toHaveText('At least 8 characters');
  await expectAccessible(page);
  await submitNewPassword(page, 'a long enough password');

  await expect(page.getByText('Ball valve')).toBeVisible();
  await expect(page).toHaveURL(/\/app\/catalog$/);
});

test('an invalid reset link says so and leads to requesting another', async ({ page }) => {
  await page.goto('/reset-password?token=unknown');

  await submitNewPassword(page, 'a long enough password');
  await expect(page.getByRole('alert')).toContainText('This link has expired');
  await page.getByRole('button', { name: 'Back to sign in' }).click();
  await page.getByLabel('Email').fill('agent@acme.example');
  await page.getByRole('button', { name: 'Forgot your password?' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Send link' }).click();

  await expect(page.getByText('Ask your office for a reset link')).toBeVisible();
});

test('Try again starts the app after its database worker failed to load', async ({ page, consoleErrors }) => {
  await page.route('**/sqlite-worker.js', (route) => route.abort(), { times: 1 });
  await page.goto('/');
  const retryButton = page.getByRole('button', { name: 'Try again' });
  await expect(retryButton).toBeVisible({ timeout: 60_000 });
  await expectAccessible(page);

  await retryButton.click();

  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  expect(consoleErrors.splice(0)).toContainEqual(expect.stringContaining('Failed to start /vendor/sqlite-worker.js'));
});

test('a second tab waits until the first one closes', async ({ page, context, signIn }) => {
  await signIn('agent');
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expect(secondPage.getByText('Already open in another tab')).toBeVisible();
  await expectAccessible(secondPage);

  await page.close();

  await expect(secondPage.getByText('Ball valve')).toBeVisible();
});
