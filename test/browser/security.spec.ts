import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';

/** Returns the content of every file in the origin's private file system, where the database is. */
const readStoredText = (page: Page): Promise<string> =>
  page.evaluate(`(async function readDirectory(directory) {
    let text = '';
    for await (const entry of (await directory).values()) {
      text += await (entry.kind === 'file' ? (await entry.getFile()).text() : readDirectory(entry));
    }
    return text;
  })(navigator.storage.getDirectory())`);

// Every browser test fails on a console error, so this shows that they all run under the policy without violating it.
test('the content security policy blocks an inline script, and reports it as a console error', async ({
  page,
  consoleErrors,
}) => {
  await page.goto('/');
  await expect(page.addScriptTag({ content: 'window.wasInjected = true' })).rejects.toThrow(/Content Security Policy/);
  await expect.poll(() => consoleErrors.splice(0).join()).toContain('Content Security Policy');
});

test('signing out erases the downloaded data from the browser’s files', async ({ page, signIn }) => {
  // A read fails while the database is being written, and is then repeated.
  const expectCustomerStored = (isStored: boolean) =>
    expect(async () => expect((await readStoredText(page)).includes('Rossi Srl')).toBe(isStored)).toPass();

  await signIn('customer');
  await expectCustomerStored(true);
  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expectCustomerStored(false);
});
