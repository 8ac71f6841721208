import { test as base, expect, type Page } from '@playwright/test';
import { proxyToMetro } from '../../../dev/proxy-to-metro';
import {
  startTestEnvironment,
  type TestEnvironment,
  type TestEnvironmentOptions,
  type TestRole,
} from '../../support/test-environment';
import { findAxeViolations } from './find-axe-violations';

export { expect };

type TestUser = Awaited<ReturnType<TestEnvironment['createUser']>>;

interface Fixtures {
  /** Set with `test.use`, for other feeds or context fields. */
  environmentOptions: TestEnvironmentOptions;
  /** Set to false with `test.use` where a test does not need the map, which is slow to draw in software. */
  hasWebGl: boolean;
  /** This test's own server, database and company. */
  environment: TestEnvironment;
  /** Adds a user, signs in through the form and waits for the first download. `fields` overrides the user's links. */
  signIn: (role: Exclude<TestRole, 'admin'>, fields?: object) => Promise<TestUser>;
  goOffline: () => Promise<void>;
  goOnline: () => Promise<void>;
  /** Must be empty when the test ends. A test that expects an error asserts it and removes it. */
  consoleErrors: string[];
}

/** Chromium itself logs these for a request that fails offline or that the API refuses. */
const handledRequestFailure = /^Failed to load resource: (net::ERR_|.* status of 4(?!04))/;

/** Runs in the page. axe needs 2D contexts, so those remain. */
function disableWebGl() {
  const { prototype } = globalThis.HTMLCanvasElement;
  const { getContext } = prototype;
  prototype.getContext = function (type, options) {
    return type.startsWith('webgl') ? null : getContext.call(this, type, options);
  };
}

export async function submitSignInForm(page: Page, { email, password }: { email: string; password: string }) {
  await page.getByLabel('Email', { exact: true }).fill(email, { timeout: 60_000 });
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.keyboard.press('Enter');
}

/** Fails if axe finds a serious or critical violation on the current screen. */
export async function expectAccessible(page: Page) {
  // react-native-web gives a modal its role only when it has faded in.
  await expect(page.locator('[aria-modal]:not([role])')).toHaveCount(0);
  const violations = await findAxeViolations(page);
  expect(violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')).toEqual([]);
}

export const test = base.extend<Fixtures>({
  environmentOptions: [{}, { option: true }],
  hasWebGl: [true, { option: true }],

  async environment({ environmentOptions }, use) {
    const { APP_DIRECTORY, METRO_URL } = process.env;
    const environment = await startTestEnvironment({
      appDirectory: APP_DIRECTORY,
      configureServer: (server) => METRO_URL && proxyToMetro(server, METRO_URL),
      ...environmentOptions,
    });
    await use(environment);
    await environment.stop();
  },

  baseURL: ({ environment }, use) => use(environment.serverUrl),

  async context({ context, hasWebGl }, use) {
    if (!hasWebGl) await context.addInitScript(disableWebGl);
    // Disconnects Fast Refresh, so that saving a file does not reload a running test.
    if (process.env.METRO_URL) await context.routeWebSocket(/\/(hot|message)/, () => {});
    await use(context);
  },

  signIn: ({ page, environment }, use) =>
    use(async (role, fields) => {
      const user = await environment.createUser(role, fields);
      await page.goto('/');
      await submitSignInForm(page, user);
      await expect(page.getByRole('tablist').first()).toBeVisible({ timeout: 60_000 });
      return user;
    }),

  goOffline: ({ context }, use) => use(() => context.setOffline(true)),
  goOnline: ({ context }, use) => use(() => context.setOffline(false)),

  consoleErrors: [
    async ({ context }, use) => {
      const errors: string[] = [];
      context.on('weberror', (error) => errors.push(error.error().stack ?? error.error().message));
      context.on('console', (message) => {
        if (message.type() !== 'error' || handledRequestFailure.test(message.text())) return;
        errors.push(`${message.text()} (${message.location().url})`);
      });
      await use(errors);
      expect(errors, 'console errors').toEqual([]);
    },
    { auto: true },
  ],
});
