import { isValidVatNumber, normalizeVatNumber } from '@aco/domain/vat-number';
import { expect, test } from 'vitest';

test.each([
  ['12345670017', 'IT', 'IT12345670017'],
  ['it 123.456-700 17', 'FR', 'IT12345670017'],
  ['U12345675', 'AT', 'ATU12345675'],
  ['GR 12345670', 'IT', 'EL012345670'],
  ['12345670', 'GR', 'EL012345670'],
  ['BE 123.456.749', 'IT', 'BE0123456749'],
  ['NL 1234567 B01', 'IT', 'NL001234567B01'],
  ['CHE-123.456.788 IVA', 'IT', 'CHE123456788'],
  ['SM 12345', 'SM', 'SM12345'],
  [' - ', 'IT', ''],
])('"%s" in %s normalizes to "%s"', (text, country, expected) => {
  expect(normalizeVatNumber(text, country)).toBe(expected);
});

test.each([
  ['an Italian number', 'IT12345670017'],
  ['an Austrian number', 'ATU12345675'],
  ['a Belgian number', 'BE0123456749'],
  ['a Swiss number', 'CHE123456788'],
  ['a number of a country without known rules', 'SM12345'],
])('%s is valid', (_description, vatNumber) => {
  expect(isValidVatNumber(vatNumber)).toBe(true);
});

test.each([
  ['a wrong checksum', 'IT12345670018'],
  ['ten digits', 'IT1234567001'],
  ['an unknown office code', 'IT12345678903'],
  ['a doubled prefix', 'ITIT12345670017'],
  ['no characters', ''],
])('a number with %s is invalid', (_description, vatNumber) => {
  expect(isValidVatNumber(vatNumber)).toBe(false);
});
