import { describe, expect, test } from 'vitest';
import { createFormats } from '../../app/src/i18n/formats';
import { resolveLocale } from '../../app/src/i18n/locale';
import { defineTexts, getTranslator } from '../../app/src/i18n/texts';

describe('formats', () => {
  const english = createFormats({ language: 'en', tag: 'en-GB' }, 'EUR');
  const italian = createFormats({ language: 'it', tag: 'it-IT' }, 'EUR');

  test('an Italian day or month that is a title starts with a capital', () => {
    expect(italian.longDay('2027-01-09')).toBe('Sabato 9 gennaio 2027');
    expect(italian.month('2027-01')).toBe('Gennaio 2027');
  });

  test.each([
    ['money', '24999750', '€24,999,750.00', '24.999.750,00\u00a0€'],
    ['money', '-25', '−€25.00', '−25,00\u00a0€'],
    ['amount', '-0.001', '0.00', '0,00'],
    ['amount', '1.005', '1.01', '1,01'],
    ['amount', '90071992547409931.01', '90,071,992,547,409,931.01', '90.071.992.547.409.931,01'],
    ['priceAmount', '0.0345', '0.0345', '0,0345'],
    ['quantity', '2.500', '2.5', '2,5'],
    ['discount', '35+2.5', '35+2.5%', '35+2,5%'],
    ['day', '2027-03-31', '31 Mar 2027', '31 mar 2027'],
    ['day', '', '', ''],
  ])('%s of "%s"', (formatter, value, expectedEnglish, expectedItalian) => {
    expect([english[formatter](value), italian[formatter](value)]).toEqual([expectedEnglish, expectedItalian]);
  });
});

test.each([
  [['it-CH', 'en-US'], null, { language: 'it', tag: 'it-CH' }],
  [['de-DE', 'it-IT'], null, { language: 'it', tag: 'it-IT' }],
  [['de-DE'], null, { language: 'en', tag: 'en-GB' }],
  [['en-US'], 'it', { language: 'it', tag: 'it-IT' }],
  [['en-US-u-nu-arab'], null, { language: 'en', tag: 'en-US' }],
])('device locales %j with preference %s resolve to %j', (deviceTags, preference, expected) => {
  expect(resolveLocale(deviceTags, preference)).toEqual(expected);
});

describe('texts', () => {
  const texts = defineTexts({
    en: { lines_one: '{{count}} line', lines_other: '{{count, number}} lines', pair: '{{first}} and {{second}}' },
    it: { lines_one: '{{count}} riga', lines_other: '{{count, number}} righe', pair: '{{first}} e {{second}}' },
  });

  test.each([
    [1, '1 riga'],
    [2, '2 righe'],
    [1_000_000, '1.000.000 righe'],
  ])('the Italian plural of %i', (count, expected) => {
    expect(getTranslator(texts, 'it')('lines', { count })).toBe(expected);
  });

  test.each(['<b> & "50%"', '$& $1', '$t(lines)', '{{other}}'])('the value %s is interpolated verbatim', (first) => {
    expect(getTranslator(texts, 'en')('pair', { first, second: 'x' })).toBe(`${first} and x`);
  });
});
