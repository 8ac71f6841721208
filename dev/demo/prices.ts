import { addDays, type Day } from '@aco/domain/days';
import type { CustomerPrice, PriceListRow, StandingDiscount } from '@aco/domain/records/prices';
import { SAMPLE_CUSTOMER_CODE, type DemoCustomer } from './customers';
import { formatPrice, sampleItem, type DemoItem } from './items';
import { getPartSize, type DemoOptions } from './options';
import { createRandom, getCyclic } from './random';

/** `priceRatio` is the list price divided by the base price. */
export const priceLists = [
  { code: 'RIV', name: 'Rivenditori', priceRatio: 0.95 },
  { code: 'HORECA', name: 'Bar e ristoranti', priceRatio: 0.97 },
  { code: 'GROSS', name: 'Grandi clienti', priceRatio: 0.9 },
];

const noExpiry = { validFrom: '', validTo: '' };

/** Rows cycle through the price lists; each cycle is the next quantity break. */
function createTier(item: DemoItem, rowIndex: number): PriceListRow {
  const list = getCyclic(priceLists, rowIndex);
  const breakIndex = Math.floor(rowIndex / priceLists.length);
  const breakRatio = 1 - (0.2 * breakIndex) / (breakIndex + 3);
  return {
    priceList: list.code,
    itemCode: item.code,
    minQty: String(Math.max(1, breakIndex * 5 * Number(item.packQty ?? 2))),
    price: formatPrice(Number(item.basePrice ?? item.family.price) * list.priceRatio * breakRatio),
    ...noExpiry,
  };
}

const createTiers = (item: DemoItem, rowCount: number) =>
  Array.from({ length: rowCount }, (_, rowIndex) => createTier(item, rowIndex));

const createPromotion = (tiers: PriceListRow[], validFrom: Day) =>
  tiers.map((tier) => ({
    ...tier,
    price: formatPrice(Number(tier.price) * 0.85),
    validFrom,
    validTo: addDays(validFrom, 27),
  }));

export function createPriceListRows(options: DemoOptions, item: DemoItem): PriceListRow[] {
  if (options.priceRowCount !== undefined) {
    return createTiers(item, getPartSize(options.priceRowCount, options.itemCount, item.index));
  }
  if (item.basePrice === null) return [];

  const tiers = createTiers(item, priceLists.length * (item.index % 3 === 1 ? 3 : 1));
  if (item.index % 23 === 3) return [...tiers, ...createPromotion(tiers, addDays(options.today, -7))];
  if (item.index % 47 === 5) return [...tiers, ...createPromotion(tiers, addDays(options.today, 7))];
  return tiers;
}

function createDiscount(fields: Partial<StandingDiscount> & Pick<StandingDiscount, 'discount'>): StandingDiscount {
  return { customerCode: '', discountClass: '', itemCode: '', category: '', ...noExpiry, ...fields };
}

export const createClassDiscounts = (today: Day): StandingDiscount[] =>
  [
    { discountClass: 'FER', discount: '10' },
    { discountClass: 'FER', category: 'Viteria', discount: '35+10' },
    { discountClass: 'FER', category: 'Utensili', discount: '20+5' },
    { discountClass: 'FER', category: 'Materiale elettrico', discount: '30+5+2' },
    { discountClass: 'GDO', discount: '5+2' },
    { discountClass: 'BAR', category: 'Vini e birre', discount: '10+5' },
    {
      discountClass: 'BAR',
      category: 'Bevande',
      discount: '12',
      validFrom: addDays(today, -3),
      validTo: addDays(today, 18),
    },
  ].map(createDiscount);

export function createCustomerDiscounts(customer: DemoCustomer, usualItems: DemoItem[]): StandingDiscount[] {
  const item = usualItems.at(-1);
  if (!item || customer.index % 5 !== 1) return [];
  return [createDiscount({ customerCode: customer.code, itemCode: item.code, discount: '35+10+5' })];
}

export function createReservedPrices(seed: number, customer: DemoCustomer, usualItems: DemoItem[]): CustomerPrice[] {
  if (customer.index % 3 !== 2) return [];
  const random = createRandom(seed, 'reserved-prices', customer.index);
  return usualItems.slice(0, 6).map((item) => {
    const isSample = customer.code === SAMPLE_CUSTOMER_CODE && item.code === sampleItem.code;
    return {
      customerCode: customer.code,
      itemCode: item.code,
      price: isSample ? '8.00' : formatPrice(Number(item.basePrice) * (customer.sector === 'food' ? 0.8 : 0.55)),
      maxDiscountPct: isSample ? '10' : random.pickOne(['0', '5', '10']),
      ...noExpiry,
    };
  });
}
