import { sessions } from '@aco/server/auth/tables';
import { failStatements } from './support/fail-statements';
import { expect, expectAccessible, submitSignInForm, test } from './support/fixtures';
import { getButton } from './support/locators';

const HOUR_MS = 3_600_000;

const openAccount = (page) => page.getByRole('button', { name: /^Account:/ }).click();

test('the chosen language applies to texts and numbers, and survives a reload', async ({ page, signIn }) => {
  await signIn('agent');
  await openAccount(page);
  await expectAccessible(page);

  await page.getByRole('button', { name: /^Language/ }).click();
  await page.getByRole('radio', { name: 'Italiano' }).click();
  await expect(page.getByText('Impostazioni')).toBeVisible();
  await page.reload();
  await getButton(page, 'Indietro').click();

  await expect(page.getByTestId('catalog-item').filter({ hasText: 'Ball valve' })).toContainText('10,00');
});

test('a password is changed only with the current one', async ({ page, signIn, environment }) => {
  const user = await signIn('agent');
  await openAccount(page);
  await getButton(page, 'Change password').click();
  await page.getByLabel('New password').fill('another password');

  await page.getByLabel('Current password').fill('incorrect');
  await getButton(page, 'Change password').click();
  await expect(page.getByRole('alert')).toHaveText('This is not your current password');
  await expectAccessible(page);
  await page.getByLabel('Current password').fill(user.password);
  await getButton(page, 'Change password').click();

  await expect(page.getByText('Password changed')).toBeVisible();
  const result = await environment.createDevice().signIn({ ...user, password: 'another password' });
  expect(result.ok).toBe(true);
});

test('sign-out warns of a draft and keeps it for the same user', async ({ page, signIn }) => {
  const user = await signIn('customer');
  await getButton(page, 'Add: Ball valve').click();
  await openAccount(page);

  await getButton(page, 'Sign out').click();
  await expect(page.getByText('1 draft has not been submitted.')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Sign out anyway').click();
  await submitSignInForm(page, user);

  await expect(page.getByRole('tab', { name: 'Cart, 1' })).toBeVisible();
});

test('an ended session is read-only until the user signs in again', async ({ page, signIn, environment }) => {
  const user = await signIn('customer');
  await environment.context.db.delete(sessions);
  await page.reload();
  await expect(page.getByRole('alert')).toContainText('read-only');
  await expectAccessible(page);
  await expect(getButton(page, 'Add: Ball valve')).toBeDisabled();

  await getButton(page, 'Sign in').click();
  await page.getByLabel('Password', { exact: true }).fill(user.password);
  await expectAccessible(page);
  await page.keyboard.press('Enter');

  await expect(getButton(page, 'Add: Ball valve')).toBeEnabled();
});

test('data older than 24 hours shows the stale banner', async ({ page, signIn, goOffline }) => {
  await signIn('agent');
  await page.route('**/pull', (route) => route.abort());

  await page.clock.setFixedTime(Date.now() + 25 * HOUR_MS);
  await goOffline();

  await expect(page.getByText(/Prices and stock are from .* and may have changed/)).toBeVisible();
});

test('an app that is too old for the server is told to update', async ({ page, signIn }) => {
  await signIn('agent');
  await page.route('**/pull', (route) =>
    route.continue({ headers: { ...route.request().headers(), 'app-protocol': '0' } }),
  );

  await openAccount(page);
  await getButton(page, 'Sync now').click();

  await expect(page.getByRole('alert')).toContainText('Update the app');
});

test('a device that cannot save says so until a sync succeeds', async ({ page, signIn, consoleErrors }) => {
  await signIn('agent');
  await openAccount(page);
  const restoreStorage = await failStatements(page, 'commit');

  await getButton(page, 'Sync now').click();
  const banner = page.getByRole('alert');
  await expect(banner).toContainText('Cannot save data');
  await expectAccessible(page);
  await restoreStorage();
  await banner.getByRole('button', { name: 'Try again' }).click();

  await expect(banner).toBeHidden();
  expect(consoleErrors.splice(0)).toContainEqual(expect.stringContaining('Disk I/O error'));
});

test('a button keeps the focus while it is loading', async ({ page, signIn }) => {
  await signIn('agent');
  await openAccount(page);
  await page.route('**/pull', () => {});

  await getButton(page, 'Sync now').press('Enter');

  await expect(getButton(page, 'Sync now')).toHaveAttribute('aria-busy', 'true');
  await expect(getButton(page, 'Sync now')).toBeEnabled();
  await expect(getButton(page, 'Sync now')).toBeFocused();
});
