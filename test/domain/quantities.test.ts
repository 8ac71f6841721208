import { checkQty, splitIntoPacks, getSmallestQty, stepQty } from '@aco/domain/quantities';
import { availableStock, exceedsStock } from '@aco/domain/stock';
import { describe, expect, test } from 'vitest';

const looseItem = { minQty: null, qtyMultiple: null, packQty: null };
const sixPack = { ...looseItem, packQty: '6' };

describe('quantity check', () => {
  test.each([
    [looseItem, '99999', null],
    [looseItem, '0.5', null],
    [looseItem, '0', { code: 'qty-not-positive' }],
    [looseItem, '100000', { code: 'qty-too-large', most: '99999' }],
    [sixPack, '7', { code: 'qty-not-a-multiple', multiple: '6', below: '6', above: '12' }],
    [{ ...sixPack, minQty: '10' }, '6', { code: 'qty-below-minimum', least: '12' }],
  ])('%j with quantity %s gives %j', (item, qty, expectedProblem) => {
    expect(checkQty(item, qty)).toEqual(expectedProblem);
  });
});

describe('packs', () => {
  test('the smallest quantity is the minimum rounded up to whole packs', () => {
    expect(getSmallestQty({ ...sixPack, minQty: '10' })).toBe('12');
  });

  test('a step up adds one pack', () => {
    expect(stepQty(sixPack, '6', 1)).toBe('12');
  });

  test('a step below the smallest quantity removes the line', () => {
    expect(stepQty(sixPack, '6', -1)).toBeNull();
  });

  test('36 units are 3 packs of 12', () => {
    expect(splitIntoPacks({ ...looseItem, packQty: '12' }, '36')).toEqual({ packs: '3', loose: '0' });
  });
});

describe('stock', () => {
  test('availability is the signed sum over warehouses', () => {
    const levels = [
      { onHand: '10', backordered: '4' },
      { onHand: '0', backordered: '8' },
    ];
    expect(availableStock(levels)).toBe('-2');
  });

  test("the warning uses the sum of the item's lines", () => {
    expect(exceedsStock(['4', '4'], '6')).toBe(true);
  });

  test('ordering exactly what is available gives no warning', () => {
    expect(exceedsStock(['6'], '6')).toBe(false);
  });
});
