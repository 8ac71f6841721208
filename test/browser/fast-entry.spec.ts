import { expect, expectAccessible, test } from './support/fixtures';
import { getButton, getVisibleText } from './support/locators';
import { VALVE_BARCODE } from './support/set-up-camera';

test.beforeEach(({ signIn }) => signIn('customer'));

test('the camera adds the item whose barcode it sees', async ({ page, context }) => {
  await context.grantPermissions(['camera']);
  await getButton(page, 'Scan or type codes').click();
  await expect(getVisibleText(page, '1 pcs in the order')).toBeVisible();
  await expectAccessible(page);
  await expect(getButton(page, /^1 line · €8\.00/)).toBeVisible();
});

test('a keyboard-type scanner adds at each scan and reports an unknown barcode', async ({ page }) => {
  await getButton(page, 'Scan or type codes').click();
  await page.getByRole('radio', { name: 'Scanner' }).click();
  await expect(page.getByLabel('Barcode or item code')).toBeFocused();
  await page.keyboard.type(`${VALVE_BARCODE}\n${VALVE_BARCODE}\n4006381333931\n`);
  await expect(
    page.getByRole('alert').filter({ hasText: 'No item has the code or barcode 4006381333931' }),
  ).toBeVisible();
  await expect(getButton(page, /^1 line · €16\.00/)).toBeVisible();
  await expectAccessible(page);
});

test('a barcode scanned into the catalog’s search field is added', async ({ page }) => {
  const searchField = page.getByRole('searchbox', { name: 'Search items' });
  await searchField.pressSequentially(`${VALVE_BARCODE}\n`);
  await expect(getButton(page, /^1 line · €8\.00/)).toBeVisible();
  await expect(searchField).toHaveValue('');
});

test('pasted lines that are not understood stay in the field', async ({ page }) => {
  await getButton(page, 'Scan or type codes').click();
  await page.getByRole('radio', { name: 'Type a list' }).click();
  const linesField = page.getByLabel('Codes and quantities');
  await linesField.fill('VT-120 3\nZZ-1 2\nel090\t10');
  await getButton(page, 'Add to order').click();

  await expect(getButton(page, /^2 lines · €44\.00/)).toBeVisible();
  await expect(linesField).toHaveValue('ZZ-1 2');
  await expectAccessible(page);
  await getButton(page, 'Back').click();
  await expect(page.getByRole('dialog')).toContainText('Discard the typed lines?');
});
