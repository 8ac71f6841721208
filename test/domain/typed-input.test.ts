import { chainPercent, readChain } from '@aco/domain/discount-chain';
import { foldText, splitSearchWords } from '@aco/domain/fold-text';
import { chain, price } from '@aco/domain/records/fields';
import { readTypedNumber } from '@aco/domain/typed-number';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const numericText = fc.string({ unit: fc.constantFrom(...'0123456789.,+% -e'), maxLength: 12 });

describe('typed number', () => {
  test.each([
    ['7,20', '.', '7.2'],
    ['7.20', '.', '7.2'],
    ['7,20', ',', '7.2'],
    ['1.234,50', '.', '1234.5'],
    ['1,234.50', '.', '1234.5'],
    ['1.000', ',', '1'],
    ['0.125', '.', '0.125'],
  ])('"%s" with group separator "%s" is %s', (text, groupSeparator, value) => {
    expect(readTypedNumber(text, 'price', groupSeparator)).toEqual({ reads: 'number', value });
  });

  test('"1.000" is ambiguous in Italian', () => {
    expect(readTypedNumber('1.000', 'qty', '.')).toEqual({ reads: 'ambiguous', asDecimal: '1', asThousands: '1000' });
  });

  test('a quantity with four decimals is too precise', () => {
    expect(readTypedNumber('1.2345', 'qty', ',')).toEqual({ reads: 'too-precise', decimals: 3 });
  });

  test.each(['', 'abc', '-1', '1e3', '1,2,3', '9999999999'])('"%s" is not a price', (text) => {
    expect(readTypedNumber(text, 'price', ',')).toEqual({ reads: 'nothing' });
  });

  test('every accepted text is a valid price field', () => {
    const property = fc.property(numericText, (text) => {
      const result = readTypedNumber(text, 'price', '.');
      return result.reads !== 'number' || price.schema.safeParse(result.value).success;
    });
    fc.assert(property, { seed: 1, numRuns: 2_000 });
  });
});

describe('discount chain', () => {
  test.each([
    ['35 + 10', '35+10'],
    ['20%+5,5%', '20+5.5'],
    [' ', ''],
  ])('"%s" is read as "%s"', (text, expectedChain) => {
    expect(readChain(text)).toEqual({ ok: true, chain: expectedChain });
  });

  test.each([
    ['35++', 'not-a-chain'],
    ['-5', 'not-a-chain'],
    ['120%', 'step-too-large'],
    ['100', 'step-too-large'],
    ['1+1+1+1+1+1+1+1+1', 'too-many-steps'],
  ])('"%s" is refused as %s', (text, problem) => {
    expect(readChain(text)).toEqual({ ok: false, problem });
  });

  test('has an exact single equivalent', () => {
    expect(chainPercent('35+10+5+2')).toBe('45.5365');
  });

  test('every accepted text is a valid chain field', () => {
    const property = fc.property(numericText, (text) => {
      const result = readChain(text);
      return !result.ok || chain.schema.safeParse(result.chain).success;
    });
    fc.assert(property, { seed: 1, numRuns: 2_000 });
  });
});

describe('search text', () => {
  test.each([
    ['Caffè', 'caffe'],
    ['VT-120', 'vt120'],
    ['  Łódź   Straße ', 'lodz strasse'],
  ])('"%s" is folded to "%s"', (text, expectedText) => {
    expect(foldText(text)).toBe(expectedText);
  });

  test.each([
    ['coca-cola 33', ['coca', 'cola', '33']],
    ['S.Giovanni', ['s', 'giovanni']],
    ["sant'angelo", ['sant', 'angelo']],
    ['post-it', ['post', 'it']],
  ])('the query "%s" is split into %j', (text, expectedWords) => {
    expect(splitSearchWords(text)).toEqual(expectedWords);
  });

  test.each(['VT-120', 'AB-CD1', 'ABC-D1', 'C.M.B.'])('the code or acronym "%s" stays one word', (text) => {
    expect(splitSearchWords(text)).toEqual([foldText(text)]);
  });
});
