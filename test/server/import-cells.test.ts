import { createCellReader } from '@aco/server/erp/cells/cell-readers';
import { feeds, sheetFeedNames } from '@aco/server/erp/import/feeds';
import Big from 'big.js';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const seed = 20270104;
const columns = sheetFeedNames.flatMap((feed) => feeds[feed].columns);
const readCell = (columnName, cell, format = {}) =>
  createCellReader(
    columns.find(({ name }) => name === columnName),
    'Europe/Rome',
  )(cell, format);

test.each([
  ['price', '4,20', '4.20'],
  ['price', '1.234,50', '1234.5'],
  ['price', '1,234.50', '1234.5'],
  ['price', '1\u202f234,5', '1234.5'],
  ['price', "CHF 1'234.50", '1234.5'],
  ['price', '€ 8,00', '8'],
  ['price', '0.345', '0.345'],
  ['price', '126.83999999999999', '126.84'],
  ['price', 1.234, '1.234'],
  ['amount', '(25.50)', '-25.5'],
  ['amount', '25,50-', '-25.5'],
  ['amount', '-€ 0,005', '-0.01'],
  ['on_hand', "'-1.0", '-1'],
  ['on_hand', '5.55e-17', '0'],
  ['vat_rate', '22%', '22'],
  ['vat_rate', '0', '0'],
  ['vat_rate', '22.000', '22'],
  ['lat', '45.464', '45.464'],
  ['date', '31/01/2027', '2027-01-31'],
  ['date', '1/31/27', '2027-01-31'],
  ['date', '31 gen 2027', '2027-01-31'],
  ['date', 'March 4, 2027', '2027-03-04'],
  ['date', '20270131', '2027-01-31'],
  ['date', '2027-01-31 18:56:11.97', '2027-01-31'],
  ['date', '2027-03-31T22:30:00Z', '2027-04-01'],
  ['date', '46418', '2027-01-31'],
  ['valid_to', '30/12/1899', ''],
  ['valid_to', '0000-00-00 00:00:00', ''],
  ['valid_to', '/  /', ''],
  ['valid_to', '99991231', ''],
  ['valid_to', '9999-12-31', ''],
  ['valid_to', '9999-12-31T23:59:59Z', ''],
  ['valid_to', '31/12/9999', ''],
  ['valid_to', '12/31/9999 11:59 PM', ''],
  ['valid_to', '31 dic 9999', ''],
  ['valid_to', '31/12/99', ''],
  ['valid_to', '31-DEC-99', ''],
  ['valid_to', 2958465, ''],
  ['valid_to', '31/12/1999', '1999-12-31'],
  ['due_date', '31/12/99', '1999-12-31'],
  ['due_date', '9999-12-31T23:59:59Z', '9999-12-31'],
  ['active', 'Sì', 'yes'],
  ['active', 'FALSE', 'no'],
  ['discount', '35 + 10,5%', '35+10.5'],
  ['discount', '5.00000000', '5'],
  ['barcode', '8001234567897.0', '8001234567897'],
  ['country', 'Italia', 'IT'],
  ['country', 'germany', 'DE'],
  ['country', 'UK', 'GB'],
])('%s %j is read as %s', (column, cell, expected) => {
  expect(readCell(column, cell)).toBe(expected);
});

test.each([
  ['price', '1.234', /ambiguous.*--decimal-mark/],
  ['price', '1,2,3', /not a number/],
  ['price', '12 5', /not a number/],
  ['price', '22%', /not a number/],
  ['price', 'NaN', /not a number/],
  ['price', '999999999.9999999', /out of range/],
  ['vat_rate', '0.22', /Write 22 for 22%/],
  ['vat_rate', '122', /out of range/],
  ['date', '03/04/2027', /ambiguous.*--date-order/],
  ['date', '2027-02-29', /not a date/],
  ['date', '1900-01-01', /not a date/],
  ['barcode', '2.00123E+12', /spreadsheet has ruined/],
  ['barcode', '8,001,234,567,897', /spreadsheet has ruined/],
  ['country', 'Atlantis', /not a known country/],
  ['code', 'x'.repeat(101), /longer than 100/],
])('%s %j is a problem', (column, cell, expectedMessage) => {
  expect(readCell(column, cell).en).toMatch(expectedMessage);
});

test('4,20 is not 420 even where the point is the declared decimal mark', () => {
  expect(readCell('price', '4,20', { decimalMark: 'point' })).toBe('4.20');
});

describe('properties', () => {
  const locale = fc.constantFrom(['en-US', 'point'], ['de-CH', 'point'], ['it-IT', 'comma'], ['fr-FR', 'comma']);
  const quantity = fc.integer().map((thousandths) => Big(thousandths).div(1000).toFixed());
  const formatNumber = (value, localeName, useGrouping) =>
    new Intl.NumberFormat(localeName, { useGrouping }).format(value);
  const day = fc.date({ min: new Date('1990-01-01'), max: new Date('2060-01-01'), noInvalidDate: true });

  test('a number in a declared format is read exactly', () => {
    const property = fc.property(quantity, locale, fc.boolean(), (value, [localeName, decimalMark], useGrouping) => {
      expect(readCell('qty', formatNumber(value, localeName, useGrouping), { decimalMark })).toBe(value);
    });
    fc.assert(property, { seed, numRuns: 500 });
  });

  test('a number in an undeclared format is read exactly or reported as ambiguous', () => {
    const property = fc.property(quantity, locale, fc.boolean(), (value, [localeName], useGrouping) => {
      const result = readCell('qty', formatNumber(value, localeName, useGrouping));
      return result === value || result.isAmbiguous === true;
    });
    fc.assert(property, { seed, numRuns: 500 });
  });

  test('a date in a declared order is read exactly', () => {
    const dateLocale = fc.constantFrom(['it-IT', 'day-first'], ['en-GB', 'day-first'], ['en-US', 'month-first']);
    const property = fc.property(
      day,
      dateLocale,
      fc.constantFrom('short', 'medium', 'long'),
      (date, [localeName, dateOrder], dateStyle) => {
        const text = date.toLocaleDateString(localeName, { dateStyle, timeZone: 'UTC' });
        expect(readCell('date', text, { dateOrder })).toBe(date.toISOString().slice(0, 10));
      },
    );
    fc.assert(property, { seed, numRuns: 300 });
  });

  test('any text gives a problem or a value that its field accepts', () => {
    const column = fc.constantFrom(...columns.filter(({ field }) => !['flag', 'degrees'].includes(field.kind)));
    const text = fc.string({ minLength: 1, unit: fc.constantFrom(..."00112359.,-+/ eE%€()'\0", '\ud83d', '2027') });
    const property = fc.property(column, text, (feedColumn, cell) => {
      const result = createCellReader(feedColumn, 'Europe/Rome')(cell, undefined);
      return typeof result !== 'string' || feedColumn.field.schema.safeParse(result).success;
    });
    fc.assert(property, { seed, numRuns: 3000 });
  });
});
