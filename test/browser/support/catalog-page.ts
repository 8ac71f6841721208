import type { Page } from '@playwright/test';
import { expect, expectAccessible } from './fixtures';
import { getButton } from './locators';

export const getItemCells = (page: Page) => page.getByTestId('catalog-item').filter({ visible: true });

export async function chooseCustomer(page: Page, name: string) {
  await getButton(page, /Choose a customer/).click();
  await page.getByRole('dialog').getByText(name).click();
  await getButton(page, /^Prices for/).waitFor();
}

export const openItem = (page: Page, name: string) => getButton(page, new RegExp(`^${name}(?!:)`)).click();

/** Opens the sheet of each button in turn, checks it with axe and closes it with Escape. */
export async function expectAccessibleSheets(page: Page, buttonNames: (string | RegExp)[]) {
  for (const name of buttonNames) {
    await getButton(page, name).click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await expectAccessible(page);
    await page.keyboard.press('Escape');
    await expect(getButton(page, name)).toBeFocused();
  }
}
