import { sum } from '@aco/domain/decimal';
import { netUnitPrice, orderTotals } from '@aco/domain/order-totals';
import { fitPrices } from '@aco/server/erp/tryton/export/fit-prices';
import Big from 'big.js';
import fc from 'fast-check';
import { expect, test } from 'vitest';

function describeFit(qty: string, unitPrice: string, discount: string, vatRate: string, priceDigits = 4) {
  const [{ parts }] = fitPrices([{ qty, unitPrice, discount, vatRate }], priceDigits);
  return parts.map(({ quantity, price }) => `${quantity} × ${price}`);
}

test('a net price that gives the totals is sent as it is', () => {
  expect(describeFit('3', '8.00', '5', '22')).toEqual(['3 × 7.6']);
});

test('a line total that Tryton would round down to even raises the price by one step', () => {
  expect(describeFit('1', '1.13', '50', '0')).toEqual(['1 × 0.5651']);
});

test('a VAT amount that Tryton would round down to even raises the price by one step', () => {
  expect(describeFit('1', '10.25', '', '10')).toEqual(['1 × 10.2501']);
});

test('a total that no 4-decimal price gives splits the line between adjacent prices', () => {
  expect(describeFit('1000', '12.40', '35+10+5+2', '22')).toEqual(['700 × 6.7535', '300 × 6.7534']);
});

test('the same line is not split where Tryton keeps 6 decimals', () => {
  expect(describeFit('1000', '12.40', '35+10+5+2', '22', 6)).toEqual(['1000 × 6.753474']);
});

test('the VAT of a large quantity is fitted on one unit', () => {
  expect(describeFit('100', '0.0345', '', '10')).toEqual(['1 × 0.0346', '99 × 0.0345']);
});

test('free goods stay free while another line is fitted', () => {
  const line = { qty: '1', discount: '', vatRate: '10' };
  const fitted = fitPrices(
    [
      { ...line, unitPrice: '0' },
      { ...line, unitPrice: '10.25' },
    ],
    4,
  );
  expect(fitted.map(({ parts }) => parts[0].price.toFixed())).toEqual(['0', '10.2501']);
});

const randomLines = fc.array(
  fc.record({
    qty: fc.oneof(fc.integer({ min: 1, max: 30 }), fc.integer({ min: 1, max: 99_999 })).map(String),
    unitPrice: fc.oneof(
      fc.integer({ min: 1, max: 9999 }).map((cents) => `${cents}e-2`),
      fc.integer({ min: 100, max: 999_999 }).map((steps) => `${steps}e-4`),
    ),
    discount: fc.constantFrom('', '5', '50', '35+10+5+2'),
    vatRate: fc.constantFrom('22', '10', '4', '0'),
  }),
  { minLength: 1, maxLength: 8 },
);
const checkProperty = (predicate) => fc.assert(fc.property(randomLines, predicate), { seed: 8, numRuns: 300 });

test('Tryton’s arithmetic on the fitted prices gives the order’s totals', () => {
  const roundToEven = (amount: Big) => amount.round(2, Big.roundHalfEven);
  checkProperty((lines) => {
    const fitted = fitPrices(lines, 4);
    for (const { vatRate, net, vat } of orderTotals(lines).byRate) {
      const amounts = fitted
        .filter(({ line }) => line.vatRate === vatRate)
        .flatMap(({ parts }) => parts.map((part) => part.quantity.times(part.price)));
      expect(sum(amounts.map(roundToEven)).toFixed(2)).toBe(net);
      expect(roundToEven(sum(amounts).times(vatRate).div(100)).toFixed(2)).toBe(vat);
    }
  });
});

test('fitting keeps each line’s position and quantity', () => {
  checkProperty((lines) => {
    const quantities = fitPrices(lines, 4).map(({ parts }) => sum(parts.map((part) => part.quantity)).toFixed());
    expect(quantities).toEqual(lines.map((line) => line.qty));
  });
});

test('a fitted price of a whole quantity is within half a cent of the agreed one', () => {
  checkProperty((lines) => {
    for (const { line, parts } of fitPrices(lines, 4)) {
      for (const { price } of parts) expect(price.minus(netUnitPrice(line)).abs().toNumber()).toBeLessThan(0.005);
    }
  });
});
