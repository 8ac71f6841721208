import { checkCredit, checkLines } from '@aco/domain/order-check';
import { describe, expect, test } from 'vitest';
import { createLine, createSale, createTerms } from './pricing-fixtures';

const reservedTerms = createTerms({ reserved: [{ price: '8.00', maxDiscountPct: '10' }] });

function getHoldCodes(lines, terms = reservedTerms, sale = createSale()) {
  return checkLines(lines.map(createLine), new Map([['I1', terms]]), sale).map((hold) => hold.code);
}

describe('floor', () => {
  test.each([
    ['7.20', '', []],
    ['7.19', '', ['below-floor']],
    ['7.00', '', ['below-floor']],
    ['7.20', '10', ['below-floor']],
    ['9.00', '20', []],
  ])('typed price %s less "%s" on 8.00 with at most 10%% off gives %j', (unitPrice, discount, expectedCodes) => {
    expect(getHoldCodes([{ unitPrice, discount, priceOverridden: true }])).toEqual(expectedCodes);
  });

  test('is compared unrounded', () => {
    const terms = createTerms({ reserved: [{ price: '9.99', maxDiscountPct: '15' }] });
    expect(getHoldCodes([{ unitPrice: '8.49', priceOverridden: true }], terms)).toEqual(['below-floor']);
  });

  test('applies to a typed discount', () => {
    expect(getHoldCodes([{ unitPrice: '8.00', discount: '5+6', discountOverridden: true }])).toEqual(['below-floor']);
  });

  test("comes from the company's limit for a base price", () => {
    const sale = createSale({ company: { defaultVatRate: '22', maxDiscountPct: '20' } });
    expect(getHoldCodes([{ unitPrice: '7.99', priceOverridden: true }], createTerms(), sale)).toEqual(['below-floor']);
  });

  test('excludes a net price of zero even with a 100% limit', () => {
    expect(getHoldCodes([{ unitPrice: '0', priceOverridden: true }], createTerms())).toEqual(['below-floor']);
  });
});

describe('customer user', () => {
  const sale = createSale({ role: 'customer' });

  test('may order at the resolved price', () => {
    expect(getHoldCodes([{ unitPrice: '8.00' }], reservedTerms, sale)).toEqual([]);
  });

  test('cannot override the price', () => {
    const lines = [{ unitPrice: '7.99', priceOverridden: true }];
    expect(getHoldCodes(lines, reservedTerms, sale)).toEqual(['price-changed']);
  });

  test('has no free goods', () => {
    const lines = [{ kind: 'free', unitPrice: '0' }];
    expect(getHoldCodes(lines, createTerms(), sale)).toEqual(['free-goods-over-limit']);
  });
});

describe('free goods', () => {
  test.each([
    ['9', []],
    ['8', ['free-goods-over-limit']],
  ])('one free unit with %s paid units under a 10%% limit gives %j', (qty, expectedCodes) => {
    const lines = [
      { qty, unitPrice: '8.00' },
      { kind: 'free', unitPrice: '0' },
    ];
    expect(getHoldCodes(lines)).toEqual(expectedCodes);
  });
});

describe('outdated line', () => {
  test('is held when the resolved price differs', () => {
    expect(getHoldCodes([{ unitPrice: '8.50' }])).toEqual(['price-changed']);
  });

  test('is held when the VAT rate differs', () => {
    expect(getHoldCodes([{ unitPrice: '8.00', vatRate: '10' }])).toEqual(['vat-rate-changed']);
  });

  test.each([
    ['a typed price', { unitPrice: '0.45', priceOverridden: true }],
    ['free goods', { unitPrice: '0.00', kind: 'free' }],
  ])('with %s is held when the unit differs', (_, line) => {
    expect(getHoldCodes([line], createTerms({ item: { unit: 'box' } }))).toEqual(['unit-changed']);
  });

  test('is held when the item is inactive', () => {
    expect(getHoldCodes([{}], createTerms({ item: { active: false } }))).toEqual(['item-withdrawn']);
  });

  test('is held when the item no longer exists', () => {
    expect(getHoldCodes([{ itemCode: 'I2' }])).toEqual(['item-withdrawn']);
  });

  test('is held when the quantity is not a multiple of the pack', () => {
    expect(getHoldCodes([{ qty: '7' }], createTerms({ item: { packQty: '6' } }))).toEqual(['quantity-not-orderable']);
  });
});

describe('credit', () => {
  test.each([
    [{ blocked: false, creditLimit: '100.00' }, '100.00', []],
    [{ blocked: false, creditLimit: '100.00' }, '100.01', ['over-credit-limit']],
    [{ blocked: false, creditLimit: '0' }, '5000.00', []],
    [{ blocked: true, creditLimit: null }, '0', ['customer-blocked']],
  ])('%j with %s used gives %j', (customer, usedCredit, expectedCodes) => {
    expect(checkCredit(customer, usedCredit).map((hold) => hold.code)).toEqual(expectedCodes);
  });
});
