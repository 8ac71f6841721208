import { waitFor } from '@testing-library/react-native/pure';
import { File } from 'expo-file-system';
import { fakeSharingModule } from '../support/fake-sharing-module';
import { launchApp, pressButton, resetPhone, signInAs } from '../support/phone';

beforeAll(() => signInAs('agent'));
beforeEach(() => launchApp());
afterAll(resetPhone);

/** Returns the shared file's bytes as latin1 text. */
async function exportCatalog(format: RegExp) {
  fakeSharingModule.shareAsync.mockClear();
  await pressButton('Export');
  await pressButton(format);
  await waitFor(() => expect(fakeSharingModule.shareAsync).toHaveBeenCalled());
  const [uri] = fakeSharingModule.shareAsync.mock.lastCall;
  return Buffer.from(await new File(uri).bytes()).toString('latin1');
}

test('the price list is shared as a PDF with the bundled font', async () => {
  expect(await exportCatalog(/^Price list/)).toMatch(/^%PDF-.*\/FontFile2/s);
});

test('the spreadsheet is shared as an XLSX archive', async () => {
  expect(await exportCatalog(/^Spreadsheet/)).toMatch(/^PK.*xl\/worksheets\/sheet1\.xml/s);
});
