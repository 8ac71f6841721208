import { canonical, sum } from '@aco/domain/decimal';
import { groupBy } from '@aco/domain/group-by';
import { lineTotal, netUnitPrice, orderTotals } from '@aco/domain/order-totals';
import type { OrderLine } from '@aco/domain/records/orders';
import Big from 'big.js';

// Tryton has no discount field, keeps a unit price to 4 decimals by default, rounds halves to even, and computes tax
// from unrounded amounts. Each of these can move a total by a cent or more from the one that the buyer saw. This module
// chooses the last decimals of the unit prices so that Tryton's arithmetic gives the order's own totals.

type PricedLine = Pick<OrderLine, 'qty' | 'unitPrice' | 'discount' | 'vatRate'>;

/** The quantity and unit price of one sale line in Tryton. */
interface LinePart {
  quantity: Big;
  price: Big;
}

interface FittedLine<Line extends PricedLine = PricedLine> {
  line: Line;
  /** One part, unless no single price gives the totals. */
  parts: LinePart[];
}

/** Fitting the VAT keeps a unit price closer than this to the agreed net price. */
const MAX_PRICE_DEVIATION = '0.005';
const MAX_SPLIT_UNITS = 5;

const roundAsTryton = (amount: Big) => amount.round(2, Big.roundHalfEven);
const getExactAmount = ({ quantity, price }: LinePart) => quantity.times(price);

const matchesLineTotal = (line: PricedLine, parts: LinePart[]) =>
  sum(parts.map((part) => roundAsTryton(getExactAmount(part)))).eq(lineTotal(line));

/** Tries the rounded net price, then its two neighbours, then a split of the quantity between two adjacent prices. */
function fitLineTotal(line: PricedLine, priceStep: Big): LinePart[] {
  const quantity = Big(line.qty);
  const total = Big(lineTotal(line));
  const roundedPrice = netUnitPrice(line).div(priceStep).round().times(priceStep);
  const singlePrices = [roundedPrice, roundedPrice.plus(priceStep), roundedPrice.minus(priceStep)];

  const lowerPrice = total.div(quantity).div(priceStep).round(0, Big.roundDown).times(priceStep);
  const higherQuantity = total.minus(quantity.times(lowerPrice)).div(priceStep).round();
  // The neighbouring quantities cover the case where both parts end on a half cent and round the same way.
  const splits = [higherQuantity, higherQuantity.plus(1), higherQuantity.minus(1)]
    .filter((splitQuantity) => splitQuantity.gt(0) && splitQuantity.lt(quantity))
    .map((splitQuantity) => [
      { quantity: splitQuantity, price: lowerPrice.plus(priceStep) },
      { quantity: quantity.minus(splitQuantity), price: lowerPrice },
    ]);

  const candidates = [...singlePrices.map((price) => [{ quantity, price }]), ...splits];
  return candidates.find((parts) => matchesLineTotal(line, parts)) ?? [{ quantity, price: roundedPrice }];
}

/**
 * Steps the prices of lines that share a VAT rate, without changing any line total, until Tryton's tax equals the
 * order's. Returns the adjusted lines, or null if that is not possible.
 */
function adjustPricesForVat<Line extends PricedLine>(lines: FittedLine<Line>[], vatRate: string, priceStep: Big) {
  const expectedVat = orderTotals(lines.map(({ line }) => line)).vat;
  const adjustedLines = lines.map(({ line, parts }) => ({ line, parts: parts.map((part) => ({ ...part })) }));
  let taxBase = sum(lines.flatMap(({ parts }) => parts.map(getExactAmount)));
  const getVatError = () => roundAsTryton(taxBase.times(vatRate).div(100)).minus(expectedVat);
  const priceChange = getVatError().gt(0) ? priceStep.neg() : priceStep;

  const canChangePrice = (line: Line, part: LinePart) => {
    const price = part.price.plus(priceChange);
    const keepsAmount = roundAsTryton(part.quantity.times(price)).eq(roundAsTryton(getExactAmount(part)));
    const isFree = part.price.eq(0) || price.eq(0);
    return keepsAmount && !isFree && price.minus(netUnitPrice(line)).abs().lt(MAX_PRICE_DEVIATION);
  };

  for (const { line, parts } of adjustedLines) {
    for (const part of parts) {
      while (!getVatError().eq(0) && canChangePrice(line, part)) {
        part.price = part.price.plus(priceChange);
        taxBase = taxBase.plus(part.quantity.times(priceChange));
      }
    }
  }
  return getVatError().eq(0) ? adjustedLines : null;
}

/** One price step on a large quantity changes the line total, whereas on a few units it does not. */
function splitOffUnits<Line extends PricedLine>(
  { line, parts }: FittedLine<Line>,
  unitCount: number,
): FittedLine<Line> {
  const splitParts = parts.flatMap((part) =>
    part.quantity.gt(unitCount)
      ? [Big(unitCount), part.quantity.minus(unitCount)].map((quantity) => ({ ...part, quantity }))
      : [part],
  );
  return { line, parts: matchesLineTotal(line, splitParts) ? splitParts : parts };
}

/** Undoes the splits that turned out to be unnecessary. */
function mergeEqualPrices<Line extends PricedLine>({ line, parts }: FittedLine<Line>): FittedLine<Line> {
  const mergedParts = [...groupBy(parts, (part) => part.price.toFixed()).values()].map((group) => ({
    quantity: sum(group.map((part) => part.quantity)),
    price: group[0].price,
  }));
  return { line, parts: matchesLineTotal(line, mergedParts) ? mergedParts : parts };
}

function fitVat<Line extends PricedLine>(lines: FittedLine<Line>[], vatRate: string, priceStep: Big) {
  let fittedLines = adjustPricesForVat(lines, vatRate, priceStep);
  for (let unitCount = 1; !fittedLines && unitCount <= MAX_SPLIT_UNITS; unitCount += 1) {
    const splitLines = lines.map((line) => splitOffUnits(line, unitCount));
    fittedLines = adjustPricesForVat(splitLines, vatRate, priceStep);
  }
  return fittedLines?.map(mergeEqualPrices) ?? lines;
}

/** Returns the lines in their given order. The fit can fail, so the caller compares the totals that Tryton computes. */
export function fitPrices<Line extends PricedLine>(lines: readonly Line[], priceDigits: number): FittedLine<Line>[] {
  const priceStep = Big(`1e-${priceDigits}`);
  const fittedLines = lines.map((line, index) => ({ line: { ...line, index }, parts: fitLineTotal(line, priceStep) }));
  return [...groupBy(fittedLines, ({ line }) => canonical('percent', line.vatRate))]
    .flatMap(([vatRate, group]) => fitVat(group, vatRate, priceStep))
    .sort((first, second) => first.line.index - second.line.index);
}
