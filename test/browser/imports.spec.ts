import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { getErpDirectory } from '@aco/server/erp/erp-directories';
import type { Page } from '@playwright/test';
import { expect, expectAccessible, submitSignInForm, test } from './support/fixtures';
import { clickButton } from './support/locators';

test.use({ environmentOptions: { feeds: {} } });

const expectHeading = (page: Page, name: string) => expect(page.getByRole('heading', { name })).toBeVisible();

async function uploadFiles(page: Page, files: Record<string, string | Buffer>) {
  await page.goto('/office/imports');
  const payloads = Object.entries(files).map(([name, content]) => ({
    name,
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  }));
  await page.getByLabel('Files').setInputFiles(payloads);
  await clickButton(page, 'Upload');
}

test.beforeEach(async ({ page, environment }) => {
  await page.goto('/office');
  await submitSignInForm(page, await environment.createUser('admin'));
  await expectHeading(page, 'Overview');
});

test('from an empty company to an agent’s order in the ERP directory, through the office and the app', async ({
  page,
  environment,
}) => {
  await uploadFiles(page, {
    'Articoli.csv': 'Cod.;Descrizione;Prezzo;Listino 2;IVA\nVT-120;Valvola a sfera;€ 10,00;€ 8,00;22%\n',
    'Clienti.csv': 'Cod.;Denominazione;Città;Listino;Agente\nC0042;Rossi Srl;Bologna;Listino 2;A1\n',
  });
  for (const fileName of ['Articoli.csv', 'Clienti.csv']) {
    await expectHeading(page, `Match the columns of ${fileName}`);
    await clickButton(page, 'Continue');
  }
  await clickButton(page, 'Publish');
  await expectHeading(page, 'What changed');

  await page.goto('/office/accounts/new');
  await page.getByLabel('Email', { exact: true }).fill('anna@acme.example');
  await page.getByLabel('Role').selectOption('Agent');
  await page.getByLabel('Agent in the ERP').selectOption('A1');
  await clickButton(page, 'Create and invite');
  const invitation = new URL(await page.getByLabel('Invitation link').inputValue());

  await page.goto(invitation.pathname + invitation.search);
  await page.getByLabel('New password', { exact: true }).fill('a long enough password', { timeout: 60_000 });
  await page.keyboard.press('Enter');
  await clickButton(page, 'Add: Valvola a sfera');
  await page.getByRole('dialog').getByRole('button', { name: 'Rossi Srl' }).click();
  await clickButton(page, /1 line/);
  await clickButton(page, 'Submit order');
  await expect(page.getByText('Sent', { exact: true })).toBeVisible();

  await page.goto('/office');
  await clickButton(page, 'Run now');
  await expect(page.getByText('The exchange with the ERP has finished.')).toBeVisible();
  const orderDirectory = join(getErpDirectory(environment.context, environment.company, 'out'), 'orders');
  const orders = readdirSync(orderDirectory).map((name) =>
    JSON.parse(readFileSync(join(orderDirectory, name), 'utf8')),
  );
  expect(orders).toMatchObject([{ customer_erp_code: 'C0042', lines: [{ item_code: 'VT-120', unit_price: '8.00' }] }]);
});

test('an admin declares the encoding and number format, and matches an unknown column', async ({ page }) => {
  await uploadFiles(page, { 'export.csv': Buffer.from('Sigla;Nome;Prezzo\nCF-1;Caffè;1.234\n', 'latin1') });
  await expect(page.getByRole('alert')).toContainText('not UTF-8');
  await page.getByLabel('Text encoding').selectOption('windows-1252');
  await clickButton(page, 'Continue');
  await expectHeading(page, 'The file’s first rows');

  await clickButton(page, 'Continue');
  await expect(page.getByLabel('Code', { exact: true })).toHaveAccessibleDescription(/Choose a column/);
  await expectAccessible(page);
  await page.getByLabel('Code', { exact: true }).selectOption('Sigla (CF-1)');
  await clickButton(page, 'Continue');
  await expect(page.getByText('“1.234” is ambiguous')).toBeVisible();

  await page.getByRole('link', { name: 'Match columns' }).click();
  await page.getByLabel('Numbers').selectOption('comma');
  await clickButton(page, 'Continue');
  await expect(page.getByRole('row', { name: 'CF-1 Caffè 1234.00' })).toBeVisible();
  await expectAccessible(page);
});

test('an admin sees what a held batch would do, and publishes it', async ({ page, environment }) => {
  const items = Array.from({ length: 30 }, (_, index) => ({ code: `I${index}`, name: `Item ${index}` }));
  await environment.importFeeds({ items });
  await environment.importFeeds({ items: items.slice(0, 1) });

  await page.goto('/office/imports');
  await page.getByRole('link', { name: 'Review' }).click();
  await expect(page.getByText('It would withdraw 29 of the 30 rows of Items.')).toBeVisible();
  await clickButton(page, 'Publish anyway');
  await expect(page.getByRole('table', { name: 'What changed' })).toContainText('29');
});

test('an API key from the office works until it is revoked', async ({ page, request }) => {
  await page.goto('/office/connections');
  await page.getByLabel('Name of the new key').fill('Accounting');
  await clickButton(page, 'Create key');
  const headers = { authorization: `Bearer ${await page.getByLabel('New API key').inputValue()}` };
  expect((await request.get('/erp/waiting', { headers })).status()).toBe(200);

  await clickButton(page, 'Revoke Accounting');
  await expect(page.getByText('The key no longer works.')).toBeVisible();
  expect((await request.get('/erp/waiting', { headers })).status()).toBe(401);
});
