import { expect, test } from './support/fixtures';

test.use({ serviceWorkers: 'allow' });

test.beforeEach(async ({ page, signIn }) => {
  await signIn('customer');
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state), { timeout: 60_000 })
    .toBe('activated');
});

test('with the server stopped, the app reloads and queues the draft', async ({ page, environment }) => {
  await page.getByRole('button', { name: 'Add: Ball valve' }).click();
  await page.getByRole('button', { name: /1 line · €8\.00/ }).click();
  await environment.server.close();

  await page.reload();
  await page.getByRole('button', { name: 'Submit order' }).click();

  await expect(page.getByText('Saved on this device').filter({ visible: true })).toBeVisible();
});

test('the service worker leaves the office and the API to the server', async ({ page }) => {
  for (const path of ['/office', '/health', '/openapi.json']) {
    const response = await page.goto(path);

    expect(response.fromServiceWorker(), path).toBe(false);
  }
});
