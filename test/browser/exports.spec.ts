import { readFile } from 'node:fs/promises';
import ExcelJS from 'exceljs';
import { readPdfText } from '../support/read-pdf';
import { getRelativeDay } from '../support/sample-feeds';
import { expect, expectAccessible, test } from './support/fixtures';

async function downloadFile(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: buttonName }).click(),
  ]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

test.describe('offline', () => {
  test.use({ serviceWorkers: 'allow' });

  test('acceptance 11: the PDF of a filtered catalog has only the filtered items and is shared', async ({
    page,
    signIn,
    environment,
    goOffline,
  }) => {
    await signIn('customer');
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await goOffline();
    // A service worker's own requests ignore the browser's offline emulation.
    environment.server.server.close().closeAllConnections();
    await page.getByRole('button', { name: 'Filters' }).click();
    await page.getByLabel('Min price').fill('5');
    await page.getByLabel('Max price').fill('9');
    await page.getByRole('button', { name: 'Show items' }).click();

    await page.getByRole('button', { name: 'Export' }).click();
    const file = await downloadFile(page, 'Price list (PDF)');

    const text = await readPdfText(file.bytes);
    expect(file.name).toMatch(/^Price list - Rossi Srl - \d{4}-\d\d-\d\d\.pdf$/);
    expect(text.match(/\b[A-Z]{2}-\d{3}\b/g)).toEqual(['VT-120', 'TE-100']);
    expect(text).toMatch(/Ball valve.*8\.00.*Tee.*6\.00/);
  });
});

test('the spreadsheet has the prices of the customer', async ({ page, signIn }) => {
  await signIn('customer');
  await page.getByRole('button', { name: 'Export' }).click();

  await expectAccessible(page);
  const file = await downloadFile(page, 'Spreadsheet');

  const [worksheet] = (await new ExcelJS.Workbook().xlsx.load(file.bytes)).worksheets;
  expect([worksheet.getCell('A4').value, worksheet.getCell('G4').value]).toEqual(['VT-120', 8]);
});

test('a customer user shares their statement', async ({ page, signIn }) => {
  await signIn('customer');
  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByRole('button', { name: 'Statement' }).click();

  const file = await downloadFile(page, 'Statement PDF');

  expect(await readPdfText(file.bytes)).toMatch(/Rossi Srl.*Balance €60\.00/);
  await expectAccessible(page);
});

test('an agent shares their commission statement', async ({ page, signIn, environment }) => {
  const commission = { agent_code: 'A1', doc_no: 'FT-1', base: '2500.00', rate: '5', amount: '125.00' };
  await environment.importFeeds({ commissions: [{ ...commission, doc_date: getRelativeDay(0) }] });
  await signIn('agent');
  await page.getByRole('tab', { name: 'Stats' }).click();
  await page.getByRole('button', { name: 'Commission statement' }).click();

  const file = await downloadFile(page, 'Share as PDF');

  expect(await readPdfText(file.bytes)).toMatch(/FT-1.*2,500\.00 5% 125\.00/);
});
