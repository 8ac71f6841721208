import type { Page } from '@playwright/test';

export const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

export const clickButton = (page: Page, name: string | RegExp) => getButton(page, name).click();

export const getField = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

export const getVisibleText = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });
