import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { fakeVatNumbers } from '../../dev/fake-vat-registry';
import { sampleFeeds } from '../support/sample-feeds';
import { expect, expectAccessible, test } from './support/fixtures';
import { getButton, getField } from './support/locators';

const openCustomersTab = (page: Page) => page.getByRole('tab', { name: 'Customers' }).click();

async function openForm(page: Page) {
  await openCustomersTab(page);
  await getButton(page, 'New customer').click();
}

test('acceptance 5: Fill from VAT prefills name and address, and a second customer with the number is refused', async ({
  page,
  signIn,
}) => {
  await signIn('agent');
  await openForm(page);

  await getField(page, 'VAT number').fill(fakeVatNumbers.found);
  await getButton(page, 'Fill from VAT').click();
  await expect(getField(page, 'Name')).toHaveValue('TRATTORIA DEL PONTE SRL');
  await expect(getField(page, 'Address')).toHaveValue('VIA GIUSEPPE GARIBALDI 12');
  await getButton(page, 'Save customer').click();
  await expect(page.getByRole('heading', { name: 'TRATTORIA DEL PONTE SRL' })).toBeVisible();

  await getButton(page, 'Back').click();
  await getButton(page, 'New customer').click();
  await expect(getField(page, 'Name')).toBeEmpty();
  await getField(page, 'VAT number').fill(fakeVatNumbers.found.slice(2));
  await getField(page, 'Name').fill('Second customer');
  await getButton(page, 'Save customer').click();
  await expect(page.getByText('TRATTORIA DEL PONTE SRL already has this VAT number.')).toBeVisible();
  await expectAccessible(page);
});

test('acceptance 7: a receivable of 100, paid 40 and due yesterday shows a balance of 60 and the overdue flag', async ({
  page,
  signIn,
}) => {
  await signIn('agent');
  await openCustomersTab(page);

  await page.getByRole('button', { name: 'Rossi Srl' }).waitFor();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Rossi Srl' }).click();

  await expect(page.getByRole('group', { name: 'Balance' })).toContainText(/Balance\s*€60\.00\s*Overdue/);
  await expectAccessible(page);
});

test('offline, Fill from VAT says "Check later" and the customer is saved anyway', async ({
  page,
  signIn,
  goOffline,
}) => {
  await signIn('agent');
  await openForm(page);
  await goOffline();
  await getField(page, 'VAT number').fill(fakeVatNumbers.found);
  await getField(page, 'Name').fill('<b>Bar</b> =1+1');

  await getButton(page, 'Fill from VAT').click();
  await expect(page.getByText('Check later')).toBeVisible();
  await getButton(page, 'Save customer').click();

  await expect(page.getByRole('heading', { name: '<b>Bar</b> =1+1' })).toBeVisible();
  await expectAccessible(page);
});

test('Call, Email and Navigate open their links', async ({ page, signIn, environment }) => {
  const contactDetails = { phone: '051 123456', email: 'info@rossi.example', lat: 44.5, lng: 11.3 };
  await environment.importFeeds({ customers: sampleFeeds.customers.map((row) => ({ ...row, ...contactDetails })) });
  await signIn('agent');
  await openCustomersTab(page);
  await page.getByRole('button', { name: 'Rossi Srl' }).click();
  const openedUrls = await page.evaluateHandle(() => {
    const urls = [];
    window.open = (url) => void urls.push(url);
    window.navigation.addEventListener('navigate', (event) => {
      if (event.destination.sameDocument) return;
      event.preventDefault();
      urls.push(event.destination.url);
    });
    return urls;
  });

  for (const action of ['Call', 'Email', 'Navigate']) await getButton(page, `${action}: Rossi Srl`).press('Enter');

  expect(await openedUrls.jsonValue()).toEqual([
    'tel:051123456',
    'mailto:info@rossi.example',
    'https://www.google.com/maps/dir/?api=1&destination=44.5,11.3',
  ]);
});

test('Space selects the Overdue only filter', async ({ page, signIn }) => {
  await signIn('agent');
  await openCustomersTab(page);

  await page.getByRole('checkbox', { name: 'Overdue only' }).press('Space');

  await expect(page.getByRole('button', { name: /C00\d\d/ })).toHaveText([/Rossi Srl/]);
});

test('a customer user opens an invoice from Account', async ({ page, environment, signIn }) => {
  await environment.importFeeds({
    documents: [
      { type: 'invoice', number: '12/A', date: '2026-05-04', customer_code: 'C0042', total: 100, pdf: '12.pdf' },
    ],
    'documents/12.pdf': '%PDF-1.4 invoice',
  });
  await signIn('customer');
  await page.getByRole('tab', { name: 'Account' }).click();
  await expectAccessible(page);
  await getButton(page, 'Documents').click();
  await page.getByRole('button', { name: '12/A Invoice' }).waitFor();
  await expectAccessible(page);

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: '12/A Invoice' }).click();

  expect(await readFile(await (await download).path(), 'utf8')).toBe('%PDF-1.4 invoice');
});
