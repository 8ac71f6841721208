import { lineTotal } from '@aco/domain/order-totals';
import { resolvePrice, vatRateOf, type Sale } from '@aco/domain/pricing';
import { roundToOrderableQty } from '@aco/domain/quantities';
import type { CustomerPrice, StandingDiscount } from '@aco/domain/records/prices';
import { demoCompany } from './company';
import { SAMPLE_CUSTOMER_CODE, type DemoCustomer } from './customers';
import { createItem, type DemoItem } from './items';
import type { DemoOptions } from './options';
import { createClassDiscounts, createCustomerDiscounts, createPriceListRows, createReservedPrices } from './prices';
import { createRandom } from './random';

export type InvoiceLine = Record<'itemCode' | 'name' | 'qty' | 'unitPrice' | 'discount' | 'vatRate' | 'amount', string>;

interface PurchaseHabits {
  /** What the customer reorders, at its usual quantity and at the price that the feeds give it. */
  usualLines: InvoiceLine[];
  reservedPrices: CustomerPrice[];
  discounts: StandingDiscount[];
}

/** About half of the candidates belong to the customer's sector. */
const CANDIDATE_COUNT = 56;

function pickUsualItems({ seed, itemCount }: DemoOptions, customer: DemoCustomer): DemoItem[] {
  const random = createRandom(seed, 'usual-items', customer.index);
  // Squaring favours low indexes, which makes some items best sellers.
  const indexes = Array.from({ length: CANDIDATE_COUNT }, () => Math.floor(random.nextFloat(0, 1) ** 2 * itemCount));
  if (customer.code === SAMPLE_CUSTOMER_CODE) indexes.unshift(0);
  const items = [...new Set(indexes)]
    .map((index) => createItem(seed, index))
    .filter((item) => item.family.sector === customer.sector && item.basePrice !== null);
  return items.length > 0 ? items : [createItem(seed, 0)];
}

export function createPurchaseHabits(options: DemoOptions, customer: DemoCustomer): PurchaseHabits {
  const random = createRandom(options.seed, 'quantities', customer.index);
  const usualItems = pickUsualItems(options, customer);
  const reservedPrices = createReservedPrices(options.seed, customer, usualItems);
  const discounts = createCustomerDiscounts(customer, usualItems);
  const terms = { reserved: reservedPrices, discounts: [...discounts, ...createClassDiscounts(options.today)] };
  // History is priced on a day that no promotion covers.
  const sale: Sale = { company: demoCompany, customer, role: 'agent', today: '2000-01-01' };
  const typicalLineValue = 30 + random.nextFloat(0, 1) ** 3 * 220;

  const usualLines = usualItems.flatMap((item) => {
    const unitCount = Math.ceil((typicalLineValue * random.nextFloat(0.5, 1.5)) / Number(item.basePrice));
    const qty = roundToOrderableQty(item, String(unitCount));
    const price = resolvePrice({ ...terms, item, tiers: createPriceListRows(options, item) }, sale, qty);
    if (!price) return [];
    const line = { itemCode: item.code, name: item.name, qty, unitPrice: price.unitPrice, discount: price.discount };
    return { ...line, vatRate: vatRateOf(item, sale), amount: lineTotal(line) };
  });
  return { usualLines, reservedPrices, discounts };
}
