import { unscaleDecimal, toScaled } from '@aco/domain/decimal';
import { lineTotal, orderTotals } from '@aco/domain/order-totals';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createLine } from './pricing-fixtures';

describe('line total', () => {
  test.each([
    ['3', '8.00', '5', '22.80'],
    ['1000', '0.0345', '', '34.50'],
    ['1000', '0.35', '15', '297.50'],
    ['2.5', '4.20', '35', '6.83'],
    ['1', '1.13', '50', '0.57'],
    ['0.5', '8.00', '', '4.00'],
    ['99999', '250.00', '', '24999750.00'],
    ['1000', '12.40', '35+10+5+2', '6753.47'],
  ])('%s × %s less "%s" is %s', (qty, unitPrice, discount, expectedTotal) => {
    expect(lineTotal({ qty, unitPrice, discount })).toBe(expectedTotal);
  });

  test('equals the same calculation in integer arithmetic', () => {
    const property = fc.property(
      fc.integer({ min: 1, max: 99_999_000 }),
      fc.integer({ min: 1, max: 999_000_000 }),
      fc.integer({ min: 0, max: 99 }),
      (scaledQty, scaledPrice, percent) => {
        const divisor = 10n ** 9n;
        const expectedCents =
          (BigInt(scaledQty) * BigInt(scaledPrice) * BigInt(100 - percent) + divisor / 2n) / divisor;
        const total = lineTotal({
          qty: unscaleDecimal('qty', scaledQty),
          unitPrice: unscaleDecimal('price', scaledPrice),
          discount: String(percent),
        });
        expect(toScaled('money', total)).toBe(Number(expectedCents));
      },
    );
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe('VAT', () => {
  test('22.80 at 22% is 5.02', () => {
    const totals = orderTotals([createLine({ qty: '3', unitPrice: '8.00', discount: '5' })]);
    expect(totals).toMatchObject({ net: '22.80', vat: '5.02', gross: '27.82' });
  });

  test("is rounded on the sum of a rate's lines", () => {
    const lines = Array.from({ length: 10 }, () => createLine({ unitPrice: '1.02' }));
    expect(orderTotals(lines).vat).toBe('2.24');
  });

  test('is rounded separately for each rate', () => {
    const lines = [createLine({ unitPrice: '10.02' }), createLine({ unitPrice: '10.04', vatRate: '10' })];
    expect(orderTotals(lines).vat).toBe('3.20');
  });

  test('treats 22 and 22.00 as one rate', () => {
    const lines = [createLine({ vatRate: '22' }), createLine({ vatRate: '22.00' })];
    expect(orderTotals(lines).byRate).toEqual([{ vatRate: '22', net: '20.00', vat: '4.40' }]);
  });
});
