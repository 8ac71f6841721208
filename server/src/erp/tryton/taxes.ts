import type { Decimal } from '@aco/domain/decimal';
import { z } from 'zod';
import { decimalValue, encodeDecimal, idRecord } from './rpc/values';
import type { TrytonSession } from './session';

export interface TaxedProduct {
  id: number;
  account_category: number | null;
}

export interface TaxedParty {
  id: number;
  customer_tax_rule: number | null;
}

export interface Taxes {
  ids: number[];
  /** The percentage that the taxes add up to. */
  rate: Decimal;
}

export type TaxResolver = (product: TaxedProduct, party?: TaxedParty) => Promise<Taxes>;

/** How `on_change` reports the records that it added to a Many2Many field: as pairs of an index and a record. */
const addedIds = z
  .object({ add: z.array(z.tuple([z.int(), idRecord])) })
  .transform(({ add }) => add.map(([, { id }]) => id));

/** Large enough that rounding the tax to cents does not affect the rate. */
const SAMPLE_PRICE = '1000000';

/** Uses the calls that Tryton's own sale form makes, so that tax rules, child taxes and validity dates all apply. */
async function computeTaxes(
  { client, company }: TrytonSession,
  productId: number,
  partyId: number | null,
): Promise<Taxes> {
  const sale = { company: company.id, currency: company.currencyId, party: partyId };
  const [{ taxes }] = await client.call(
    'sale.line.on_change',
    [{ product: productId, sale }, ['product']],
    z.tuple([z.object({ taxes: addedIds.default([]) })]),
  );
  const line = { type: 'line', quantity: 1, unit_price: encodeDecimal(SAMPLE_PRICE), taxes };
  const [{ tax_amount: taxAmount }] = await client.call(
    'sale.sale.on_change',
    [{ ...sale, lines: [line] }, ['lines']],
    z.tuple([z.object({ tax_amount: decimalValue })]),
  );
  return { ids: taxes, rate: taxAmount.div(SAMPLE_PRICE).times(100).round(3).toFixed() };
}

/** Caches by account category and tax rule, which together determine the taxes of a sale line. */
export function createTaxResolver(session: TrytonSession): TaxResolver {
  const cache = new Map<string, Taxes>();
  return async (product, party) => {
    const key = [product.account_category, party?.customer_tax_rule].join();
    const taxes = cache.get(key) ?? (await computeTaxes(session, product.id, party?.id ?? null));
    cache.set(key, taxes);
    return taxes;
  };
}
