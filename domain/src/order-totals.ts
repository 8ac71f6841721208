import Big from 'big.js';
import { canonical, sum, type Decimal } from './decimal';
import { lessChain } from './discount-chain';
import type { OrderLine } from './records/orders';

type Priced = Pick<OrderLine, 'unitPrice' | 'discount'>;
type Counted = Priced & Pick<OrderLine, 'qty'>;

export interface Totals {
  net: Decimal;
  vat: Decimal;
  gross: Decimal;
  /** The VAT summary, highest rate first. */
  byRate: { vatRate: Decimal; net: Decimal; vat: Decimal }[];
}

export const netUnitPrice = (line: Priced): Big => lessChain(line.unitPrice, line.discount);

/** The only rounding on a line. */
export const lineTotal = (line: Counted): Decimal => canonical('money', netUnitPrice(line).times(line.qty));

/** VAT is rounded once per rate, on the sum of that rate's amounts, as e-invoices do. */
export function totalsOf(amounts: readonly { vatRate: Decimal; net: Decimal }[]): Totals {
  const nets = new Map<Decimal, Big>();
  for (const amount of amounts) {
    const rate = canonical('percent', amount.vatRate);
    nets.set(rate, Big(amount.net).plus(nets.get(rate) ?? 0));
  }
  const byRate = [...nets]
    .sort(([a], [b]) => Big(b).cmp(a))
    .map(([vatRate, net]) => ({
      vatRate,
      net: canonical('money', net),
      vat: canonical('money', net.times(vatRate).times('0.01')),
    }));
  const net = sum(byRate.map((rate) => rate.net));
  const vat = sum(byRate.map((rate) => rate.vat));
  return {
    net: canonical('money', net),
    vat: canonical('money', vat),
    gross: canonical('money', net.plus(vat)),
    byRate,
  };
}

export const orderTotals = (lines: readonly (Counted & Pick<OrderLine, 'vatRate'>)[]): Totals =>
  totalsOf(lines.map((line) => ({ vatRate: line.vatRate, net: lineTotal(line) })));
