import { z } from 'zod';
import { formatPriceListCode } from '../price-list-codes';
import { INCLUDE_INACTIVE } from '../rpc/client';
import { idRecord, textValue } from '../rpc/values';
import type { TrytonSession } from '../session';
import type { TaxedParty } from '../taxes';

const priceListSchema = idRecord.extend({
  name: textValue,
  active: z.boolean(),
  tax_included: z.boolean(),
  /** The unit of the quantities on the list's lines. */
  unit: z.string(),
});

/** One of the app's price lists: a Tryton list, as it applies to customers with the tax rule of `party`. */
export interface PriceListVariant {
  code: string;
  name: string;
  list: z.infer<typeof priceListSchema>;
  party?: TaxedParty;
}

interface PricedParty extends TaxedParty {
  sale_price_list: number | null;
  'customer_tax_rule.': { name: string } | null;
}

export interface PriceListVariants {
  /** Returns the code of the party's price list, and adds that list to those that are imported. */
  assignTo: (party: PricedParty) => string;
  /** The active lists, and every other one that `assignTo` has returned. */
  listAll: () => PriceListVariant[];
}

export async function readPriceListVariants({ client, company }: TrytonSession): Promise<PriceListVariants> {
  const lists = await client.search(
    'product.price_list',
    [['company', '=', company.id]],
    priceListSchema,
    INCLUDE_INACTIVE,
  );
  const defaults = await client.readOne('sale.configuration', 1, z.object({ sale_price_list: z.int().nullable() }));
  const listsById = new Map(lists.map((list) => [list.id, list]));
  const variantsByCode = new Map<string, PriceListVariant>();

  function addVariant(list: PriceListVariant['list'], party?: PricedParty): string {
    const code = formatPriceListCode(list.id, party?.customer_tax_rule);
    const taxRule = party?.['customer_tax_rule.'];
    variantsByCode.set(code, { code, name: taxRule ? `${list.name} (${taxRule.name})` : list.name, list, party });
    return code;
  }

  for (const list of lists) if (list.active) addVariant(list);
  return {
    assignTo(party) {
      const listId = party.sale_price_list ?? defaults.sale_price_list;
      const list = listId === null ? undefined : listsById.get(listId);
      return list ? addVariant(list, list.tax_included ? party : undefined) : '';
    },
    listAll: () => [...variantsByCode.values()],
  };
}
