import { groupBy } from '@aco/domain/group-by';
import Big from 'big.js';
import { z } from 'zod';
import type { FeedRecord } from '../../import/connector';
import { splitIntoChunks } from '../collections';
import { PAGE_SIZE } from '../rpc/client';
import { decimalValue, idRecord } from '../rpc/values';
import type { TrytonSession } from '../session';
import type { TaxResolver } from '../taxes';
import type { PriceListVariant } from './price-list-variants';
import { roundPrice, type Product } from './read-items';
import { createFullEntry, type SnapshotEntry } from './snapshot';
import { convertQuantity } from './units';

// A Tryton price list is a sequence of formulas. A product's price can change only at the quantities on the list's
// lines, so Tryton is asked for the price at each of those, and no formula is evaluated here.

const listLineSchema = idRecord.extend({ product: z.int().nullable(), quantity: z.number().nullable() });
const priceSchema = idRecord.extend({ sale_price_uom: decimalValue });

const SMALLEST_QUANTITY = 0.001;

interface PriceQuery {
  productId: number;
  /** In the product's sale unit. */
  quantity: number;
  /** The taxes to take out of a tax-included price. */
  taxes: number[];
}

interface Tier {
  productId: number;
  quantity: number;
  price: Big;
}

/** Converts the quantities on a list's lines into the first sale quantities that reach them. */
function listBreakQuantities(product: Product, { list }: PriceListVariant, lineQuantities: number[]): Set<number> {
  const { saleUnit } = product;
  const listUnit = list.unit === 'product_sale' ? saleUnit : product.stockUnit;
  const step = Big(Math.max(saleUnit.rounding, SMALLEST_QUANTITY));
  const quantities = new Set([step.toNumber()]);
  for (const lineQuantity of lineQuantities.filter((quantity) => quantity > 0)) {
    const quantity = convertQuantity(lineQuantity, listUnit, saleUnit).div(step).round(0, Big.roundUp).times(step);
    quantities.add(quantity.toNumber());
    // Tryton converts units with floats, so it may reach a break one step later.
    if (listUnit.factor !== saleUnit.factor) quantities.add(quantity.plus(step).toNumber());
  }
  return quantities;
}

/** Makes one call for all the queries that share a quantity and taxes. */
async function queryTiers(session: TrytonSession, listId: number, queries: PriceQuery[]): Promise<Tier[]> {
  const tiers: Tier[] = [];
  for (const group of groupBy(queries, ({ quantity, taxes }) => [quantity, ...taxes].join()).values()) {
    const [{ quantity, taxes }] = group;
    const productIds = group.map((query) => query.productId);
    const rows = await session.client.read('product.product', productIds, priceSchema, {
      price_list: listId,
      quantity,
      taxes,
    });
    for (const row of rows) tiers.push({ productId: row.id, quantity, price: roundPrice(row.sale_price_uom, session) });
  }
  return tiers;
}

function buildTierRecords(listCode: string, product: Product, tiers: Tier[]): FeedRecord[] {
  const [first, ...others] = tiers
    .toSorted((left, right) => left.quantity - right.quantity)
    .filter((tier, index, sorted) => !sorted[index - 1]?.price.eq(tier.price));
  if (!first || (others.length === 0 && product.basePrice?.eq(first.price))) return [];
  // A tier from 1 also covers fractions, and reads better than one from 0.01.
  const firstQuantity = others.every((tier) => tier.quantity > 1) ? 1 : first.quantity;
  return [{ ...first, quantity: firstQuantity }, ...others].map(({ quantity, price }) => ({
    price_list: listCode,
    item_code: product.code,
    min_qty: quantity,
    price: price.toFixed(),
  }));
}

async function* readListRows(
  session: TrytonSession,
  variant: PriceListVariant,
  products: Product[],
  resolveTaxes: TaxResolver,
): AsyncGenerator<SnapshotEntry> {
  const { list, party } = variant;
  const lines = await session.client.search('product.price_list.line', [['price_list', '=', list.id]], listLineSchema);
  const linesByProduct = groupBy(lines, (line) => line.product);
  const generalLines = linesByProduct.get(null) ?? [];
  const appliesToAll = list.tax_included || generalLines.length > 0;
  // A formula raises an exception for a product that has no list price.
  const pricedProducts = products.filter(({ id, basePrice }) => basePrice && (appliesToAll || linesByProduct.has(id)));

  for (const chunk of splitIntoChunks(pricedProducts, PAGE_SIZE)) {
    const queries: PriceQuery[] = [];
    for (const product of chunk) {
      const lineQuantities = [...generalLines, ...(linesByProduct.get(product.id) ?? [])].map(
        (line) => line.quantity ?? 0,
      );
      const taxes = list.tax_included ? (await resolveTaxes(product, party)).ids : [];
      for (const quantity of listBreakQuantities(product, variant, lineQuantities)) {
        queries.push({ productId: product.id, quantity, taxes });
      }
    }
    const tiersByProduct = groupBy(await queryTiers(session, list.id, queries), (tier) => tier.productId);
    const records = chunk.flatMap((product) =>
      buildTierRecords(variant.code, product, tiersByProduct.get(product.id) ?? []),
    );
    yield createFullEntry('price_list_rows', records);
  }
}

export async function* readPrices(
  session: TrytonSession,
  variants: PriceListVariant[],
  products: Product[],
  resolveTaxes: TaxResolver,
): AsyncGenerator<SnapshotEntry> {
  yield createFullEntry(
    'price_lists',
    variants.map(({ code, name }) => ({ code, name })),
  );
  // Withdraws the stored rows even if no list is left.
  yield createFullEntry('price_list_rows', []);
  for (const variant of variants) yield* readListRows(session, variant, products, resolveTaxes);
}
