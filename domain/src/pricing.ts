import Big from 'big.js';
import type { Day } from './days';
import { canonical, ONE, ZERO, type Decimal } from './decimal';
import { lessChain, subtractPercent, type DiscountChain } from './discount-chain';
import { roundToOrderableQty, getSmallestQty, type Packing } from './quantities';
import type { Item } from './records/catalog';
import type { Company, Role } from './records/company';
import type { Customer } from './records/customers';
import type { CustomerPrice, PriceListRow, StandingDiscount, Validity } from './records/prices';

export type PricedCustomer = Pick<Customer, 'code' | 'priceList' | 'discountClass' | 'vatRate'>;
export type PricedItem = Pick<Item, 'code' | 'category' | 'basePrice' | 'vatRate'> & Packing;

/** Who buys, who enters the order, and when. Without a customer, prices are base prices. */
export interface Sale {
  company: Pick<Company, 'defaultVatRate' | 'maxDiscountPct'>;
  customer: PricedCustomer | null;
  role: Role;
  today: Day;
}

/** An item with the rows that may price it. Rows for other customers, lists, items or days do no harm. */
export interface ItemTerms<I extends PricedItem = PricedItem> {
  item: I;
  reserved: readonly CustomerPrice[];
  tiers: readonly PriceListRow[];
  discounts: readonly StandingDiscount[];
}

export type PriceSource =
  { kind: 'reserved'; row: CustomerPrice } | { kind: 'list'; row: PriceListRow } | { kind: 'base'; row?: never };

export interface Price {
  source: PriceSource;
  /** The standing discount that gave `discount`. */
  standing: StandingDiscount | null;
  unitPrice: Decimal;
  discount: DiscountChain;
  /** The unit price less the discount, unrounded. */
  net: Decimal;
  /** The lowest net unit price that needs no approval, unrounded. */
  floor: Decimal;
  /** The last day of a price or discount that ends, which makes it a promotion; otherwise ''. */
  promotionEnds: Day;
}

const isValidOn = (day: Day, { validFrom, validTo }: Validity): boolean =>
  validFrom <= day && (validTo === '' || day <= validTo);

const compareDays = (a: Day, b: Day) => Number(a > b) - Number(a < b);

/** Among otherwise equal rows, the one that started last comes first, and then the one that ends first. */
const byValidity = (a: Validity, b: Validity) =>
  compareDays(b.validFrom, a.validFrom) || compareDays(a.validTo || 'never', b.validTo || 'never');

const tiersOf = ({ item, tiers }: ItemTerms, { customer, today }: Sale) =>
  tiers
    .filter((row) => row.itemCode === item.code && row.priceList === customer?.priceList && isValidOn(today, row))
    .sort((a, b) => Big(b.minQty).cmp(a.minQty) || byValidity(a, b));

function findPriceSource(terms: ItemTerms, sale: Sale, qty: Decimal): PriceSource {
  const [reserved] = terms.reserved
    .filter((row) => row.itemCode === terms.item.code && row.customerCode === sale.customer?.code)
    .filter((row) => isValidOn(sale.today, row))
    .sort(byValidity);
  if (reserved) return { kind: 'reserved', row: reserved };

  const tiers = tiersOf(terms, sale);
  // A tier from 1 also covers fractions.
  const tier = tiers.find((row) => Big(row.minQty).lte(qty)) ?? tiers.find((row) => Big(row.minQty).eq(ONE));
  return tier ? { kind: 'list', row: tier } : { kind: 'base' };
}

/** Lower is more specific: customer + item, customer + category, class + item, class + category, customer, class. */
function breadth(row: StandingDiscount): number {
  const forClass = Number(row.customerCode === '');
  if (row.itemCode) return forClass * 2;
  return row.category ? 1 + forClass * 2 : 4 + forClass;
}

function standingDiscountOf({ item, discounts }: ItemTerms, { customer, today }: Sale): StandingDiscount | null {
  if (!customer) return null;
  const [row] = discounts
    .filter((row) => (row.itemCode ? row.itemCode === item.code : !row.category || row.category === item.category))
    .filter((row) =>
      row.customerCode ? row.customerCode === customer.code : row.discountClass === customer.discountClass,
    )
    .filter((row) => isValidOn(today, row))
    .sort((a, b) => breadth(a) - breadth(b) || byValidity(a, b));
  return row ?? null;
}

/** The customer's price for a quantity of an item, or null for "price on request". */
export function resolvePrice(terms: ItemTerms, sale: Sale, qty: Decimal = getSmallestQty(terms.item)): Price | null {
  const source = findPriceSource(terms, sale, qty);
  const unitPrice = source.row?.price ?? terms.item.basePrice;
  if (unitPrice === null || Big(unitPrice).lte(ZERO)) return null;

  const standing = source.kind === 'reserved' ? null : standingDiscountOf(terms, sale);
  const discount = standing?.discount ?? '';
  const net = lessChain(unitPrice, discount);
  const { maxDiscountPct } = source.kind === 'reserved' ? source.row : sale.company;
  const floor = sale.role === 'customer' ? net : subtractPercent(net, maxDiscountPct);
  const [promotionEnds = ''] = [source.row?.validTo, standing?.validTo].filter(Boolean).sort();
  return {
    source,
    standing,
    unitPrice: canonical('price', unitPrice),
    discount,
    net: net.toFixed(),
    floor: floor.toFixed(),
    promotionEnds,
  };
}

/** The smallest larger quantity that costs less per unit. */
export function nextBreak(terms: ItemTerms, sale: Sale, qty: Decimal): { qty: Decimal; price: Price } | null {
  const current = resolvePrice(terms, sale, qty);
  for (const tier of tiersOf(terms, sale).reverse()) {
    if (Big(tier.minQty).lte(qty)) continue;
    const breakQty = roundToOrderableQty(terms.item, tier.minQty);
    const price = resolvePrice(terms, sale, breakQty);
    if (price && (!current || Big(price.net).lt(current.net))) return { qty: breakQty, price };
  }
  return null;
}

export const vatRateOf = (item: Pick<Item, 'vatRate'>, { customer, company }: Sale): Decimal =>
  canonical('percent', customer?.vatRate ?? item.vatRate ?? company.defaultVatRate);
