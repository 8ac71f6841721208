import { readFile } from 'node:fs/promises';
import ExcelJS from 'exceljs';
import { readPdfText } from '../support/read-pdf';
import { expect, test } from './support/fixtures';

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

  const file = await downloadFile(page, 'Spreadsheet');

  const [worksheet] = (await new ExcelJS.Workbook().xlsx.load(file.bytes)).worksheets;
  expect([worksheet.getCell('A4').value, worksheet.getCell('G4').value]).toEqual(['VT-120', 8]);
});
