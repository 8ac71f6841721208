// `npm run screenshots [-- SERVER_URL]`: writes the README's images from the demo company of a running `npm run dev`.
import { join } from 'node:path';
import { chromium, type Browser, type Page, type ViewportSize } from '@playwright/test';
import sharp from 'sharp';
import { findChromium } from '../test/browser/support/find-chromium';
import { getButton } from '../test/browser/support/locators';
import { demoAccounts } from './demo/accounts';
import { SAMPLE_CUSTOMER_CODE } from './demo/customers';

const PHONE_VIEWPORT = { width: 390, height: 780 };
const TABLET_VIEWPORT = { width: 1280, height: 800 };
const RENDER_DELAY_MS = 10_000;
const outputDirectory = join(import.meta.dirname, '../docs/images');
const serverUrl = process.argv[2] ?? 'http://localhost:3000';

async function signIn(browser: Browser, role: 'agent' | 'admin', viewport: ViewportSize): Promise<Page> {
  const account = demoAccounts.find((candidate) => candidate.role === role);
  if (!account) throw new Error(`demoAccounts has no account with role "${role}"`);

  const page = await browser.newPage({
    baseURL: serverUrl,
    viewport,
    deviceScaleFactor: 1.5,
    locale: 'en-GB',
    timezoneId: 'Europe/Rome',
  });
  // Disconnects Fast Refresh, so that saving a file does not reload the page.
  await page.routeWebSocket(/\/(hot|message)/, () => {});
  page.setDefaultTimeout(60_000);
  await page.goto(role === 'admin' ? '/office' : '/');
  await page.getByLabel('Email', { exact: true }).fill(account.email);
  await page.getByLabel('Password', { exact: true }).fill(account.password);
  await page.keyboard.press('Enter');
  await page.getByLabel('Password', { exact: true }).waitFor({ state: 'hidden' });
  return page;
}

async function saveScreenshot(page: Page, name: string): Promise<void> {
  await page.mouse.move(0, 0);
  // Thumbnails, transitions and the map's canvas emit no completion event.
  await page.waitForTimeout(RENDER_DELAY_MS);
  const png = await page.screenshot();
  await sharp(png).toFile(join(outputDirectory, `${name}.webp`));
}

async function captureApp(browser: Browser): Promise<void> {
  const page = await signIn(browser, 'agent', TABLET_VIEWPORT);
  await getButton(page, /Choose a customer/).click();
  await page.getByLabel('Search customers').fill(SAMPLE_CUSTOMER_CODE);
  await page.getByRole('dialog').getByText(SAMPLE_CUSTOMER_CODE).click();
  for (const itemIndex of [3, 2, 0])
    await getButton(page, /^Add: /)
      .nth(itemIndex)
      .click();
  await saveScreenshot(page, 'tablet-catalog');

  await page.setViewportSize(PHONE_VIEWPORT);
  await saveScreenshot(page, 'phone-catalog');

  await page.getByRole('tab', { name: 'Stats' }).click();
  await saveScreenshot(page, 'phone-stats');

  await page.getByRole('tab', { name: 'Map' }).click();
  await page.locator('canvas').waitFor();
  await saveScreenshot(page, 'phone-map');

  await page.goto(`/app/customer?customer=${SAMPLE_CUSTOMER_CODE}`);
  await getButton(page, 'New order').waitFor();
  await saveScreenshot(page, 'phone-customer');
}

const browser = await chromium.launch({ executablePath: findChromium(), args: ['--enable-unsafe-swiftshader'] });
try {
  await saveScreenshot(await signIn(browser, 'admin', TABLET_VIEWPORT), 'office');
  await captureApp(browser);
} finally {
  await browser.close();
}
