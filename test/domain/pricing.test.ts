import { nextBreak, resolvePrice, vatRateOf } from '@aco/domain/pricing';
import { describe, expect, test } from 'vitest';
import { createSale, createTerms } from './pricing-fixtures';

const sale = createSale();
const tiers = [
  { minQty: '1', price: '8.00' },
  { minQty: '10', price: '7.00' },
  { minQty: '100', price: '6.00' },
];

describe('price source', () => {
  test('a reserved price takes precedence over a cheaper tier', () => {
    const price = resolvePrice(createTerms({ reserved: [{ price: '9.00' }], tiers }), sale, '100');
    expect(price).toMatchObject({ source: { kind: 'reserved' }, unitPrice: '9.00' });
  });

  test.each([
    ['0.5', '8.00'],
    ['9.999', '8.00'],
    ['10', '7.00'],
    ['250', '6.00'],
  ])('quantity %s takes the tier priced %s', (qty, expectedPrice) => {
    const price = resolvePrice(createTerms({ tiers }), sale, qty);
    expect(price).toMatchObject({ source: { kind: 'list' }, unitPrice: expectedPrice });
  });

  test('a quantity below every tier takes the base price', () => {
    const price = resolvePrice(createTerms({ tiers: tiers.slice(1) }), sale, '5');
    expect(price).toMatchObject({ source: { kind: 'base' }, unitPrice: '10.00' });
  });

  test("other customers' rows are ignored", () => {
    const terms = createTerms({
      reserved: [{ customerCode: 'C2', price: '1.00' }],
      tiers: [{ priceList: 'L2', price: '2.00' }],
      discounts: [{ discountClass: 'K2', discount: '50' }],
    });
    expect(resolvePrice(terms, sale)?.net).toBe('10');
  });

  test.each([null, '0'])('base price %s means price on request', (basePrice) => {
    expect(resolvePrice(createTerms({ item: { basePrice } }), sale)).toBeNull();
  });
});

describe('validity dates', () => {
  const terms = createTerms({
    tiers: [{ price: '8.00' }, { price: '6.50', validFrom: '2027-04-01', validTo: '2027-04-30' }],
  });

  test.each([
    ['2027-03-31', '8.00'],
    ['2027-04-01', '6.50'],
    ['2027-04-30', '6.50'],
    ['2027-05-01', '8.00'],
  ])('on %s the price is %s', (today, expectedPrice) => {
    expect(resolvePrice(terms, createSale({ today }))?.unitPrice).toBe(expectedPrice);
  });

  test('a price with an end date is a promotion', () => {
    expect(resolvePrice(terms, createSale({ today: '2027-04-10' }))?.promotionEnds).toBe('2027-04-30');
  });
});

describe('standing discounts', () => {
  const mostSpecificFirst = [
    { customerCode: 'C1', itemCode: 'I1', discount: '1' },
    { customerCode: 'C1', category: 'Valves', discount: '2' },
    { discountClass: 'K1', itemCode: 'I1', discount: '3' },
    { discountClass: 'K1', category: 'Valves', discount: '4' },
    { customerCode: 'C1', discount: '5' },
    { discountClass: 'K1', discount: '6' },
  ];

  test.each([...mostSpecificFirst.entries()])('rank %i, %j, takes precedence over broader ones', (index, row) => {
    const terms = createTerms({ discounts: mostSpecificFirst.slice(index).toReversed() });
    expect(resolvePrice(terms, sale)?.discount).toBe(row.discount);
  });

  test('the net price keeps every decimal of a chain', () => {
    const terms = createTerms({ item: { basePrice: '12.40' }, discounts: [{ customerCode: 'C1', discount: '35+10' }] });
    expect(resolvePrice(terms, sale)).toMatchObject({ unitPrice: '12.40', discount: '35+10', net: '7.254' });
  });

  test('a reserved price takes no standing discount', () => {
    const terms = createTerms({ reserved: [{ price: '8.00' }], discounts: mostSpecificFirst });
    expect(resolvePrice(terms, sale)).toMatchObject({ discount: '', net: '8' });
  });
});

describe('next quantity break', () => {
  test('is the next cheaper tier', () => {
    expect(nextBreak(createTerms({ tiers }), sale, '3')).toMatchObject({ qty: '10', price: { net: '7' } });
  });

  test('is rounded up to whole packs', () => {
    expect(nextBreak(createTerms({ item: { packQty: '6' }, tiers }), sale, '6')?.qty).toBe('12');
  });

  test('does not exist for a reserved price', () => {
    expect(nextBreak(createTerms({ reserved: [{ price: '9.00' }], tiers }), sale, '1')).toBeNull();
  });
});

describe('VAT rate', () => {
  test("the customer's rate replaces the item's", () => {
    const exemptSale = createSale({ customer: { ...sale.customer, vatRate: '0' } });
    expect(vatRateOf({ vatRate: '22' }, exemptSale)).toBe('0');
  });

  test("an item without a rate takes the company's default", () => {
    expect(vatRateOf({ vatRate: null }, sale)).toBe('22');
  });
});
