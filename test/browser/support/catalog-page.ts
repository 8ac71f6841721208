import type { Page } from '@playwright/test';

export const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

export const getVisibleText = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

export const getItemCells = (page: Page) => page.getByTestId('catalog-item').filter({ visible: true });

export async function chooseCustomer(page: Page, name: string) {
  await getButton(page, /Choose a customer/).click();
  await page.getByRole('dialog').getByText(name).click();
  await getButton(page, /^Prices for/).waitFor();
}

export const openItem = (page: Page, name: string) => getButton(page, new RegExp(`^${name}(?!:)`)).click();
