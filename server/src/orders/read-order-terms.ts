import { isDecimalKind } from '@aco/domain/decimal';
import type { CheckedTerms } from '@aco/domain/order-check';
import { recordType, type FieldsOf, type RecordName } from '@aco/domain/records/all';
import type { Item } from '@aco/domain/records/catalog';
import type { Customer } from '@aco/domain/records/customers';
import type { RowOf } from '@aco/domain/records/fields';
import { groupTermsByItem } from '@aco/domain/terms-by-item';
import { sql, type SQL } from 'drizzle-orm';
import type { Db } from '../db/connect';
import { prepareOnce } from '../db/prepare-once';
import { listOf, named } from '../pull/record-sql';
import { installation } from '../pull/tables';
import { creditUsage, type CreditUsage } from './credit-usage';

const customerFields = [
  'code',
  'name',
  'agentCode',
  'priceList',
  'discountClass',
  'vatRate',
  'creditLimit',
  'blocked',
] as const;

export type OrderCustomer = Pick<Customer, (typeof customerFields)[number]>;

interface OrderTermsQuery {
  companyId: number;
  orderId: string;
  customerCode: string;
  /** The price list to read if no customer has `customerCode`. */
  fallbackPriceList: string;
  shipToCode: string;
  itemCodes: string[];
}

/** The server's own data for checking one order. */
export interface OrderTerms {
  epoch: string;
  customer: OrderCustomer | undefined;
  credit: CreditUsage | null;
  hasShipTo: boolean;
  itemTerms: ReadonlyMap<string, CheckedTerms & { item: Pick<Item, 'name'> }>;
}

const bindParameter = (name: keyof OrderTermsQuery) => sql.placeholder(name);

/** A subquery that yields the company's matching rows as a JSON array, with decimals as text. */
function selectJsonRows<Name extends RecordName, Field extends keyof FieldsOf<Name> & string>(
  record: Name,
  fieldNames: readonly Field[],
  condition: SQL,
): SQL<Pick<RowOf<FieldsOf<Name>>, Field>[]> {
  const columns = fieldNames.map((name) => {
    const isDecimal = isDecimalKind(recordType(record).fields[name]?.kind ?? '');
    return sql`${named(name)}${sql.raw(isDecimal ? '::text' : '')} as ${sql.identifier(name)}`;
  });
  return sql`(select coalesce(json_agg(matching), '[]') from (
    select ${listOf(columns)} from ${named(record)} where company_id = ${bindParameter('companyId')} and ${condition}
  ) matching)`;
}

const selectCustomerField = (field: keyof Customer) =>
  sql`(select ${named(field)} from customers where company_id = ${bindParameter('companyId')} and code = ${bindParameter('customerCode')})`;

const itemCodes = sql`${bindParameter('itemCodes')}::text[]`;
const isForCustomer = sql`customer_code = ${bindParameter('customerCode')}`;
const priceList = sql`coalesce(${selectCustomerField('priceList')}, ${bindParameter('fallbackPriceList')})`;

// One statement: one round trip, and one snapshot even while an import commits.
const prepareQuery = prepareOnce((db) =>
  db
    .select({
      epoch: installation.epoch,
      customers: selectJsonRows('customers', customerFields, sql`code = ${bindParameter('customerCode')}`),
      credit: creditUsage,
      shipTos: selectJsonRows('shipTos', ['code'], sql`${isForCustomer} and code = ${bindParameter('shipToCode')}`),
      items: selectJsonRows(
        'items',
        ['code', 'name', 'unit', 'category', 'basePrice', 'vatRate', 'active', 'minQty', 'qtyMultiple', 'packQty'],
        sql`code = any(${itemCodes})`,
      ),
      reserved: selectJsonRows(
        'customerPrices',
        ['customerCode', 'itemCode', 'validFrom', 'validTo', 'price', 'maxDiscountPct'],
        sql`${isForCustomer} and item_code = any(${itemCodes})`,
      ),
      tiers: selectJsonRows(
        'priceListRows',
        ['priceList', 'itemCode', 'minQty', 'validFrom', 'validTo', 'price'],
        sql`price_list = ${priceList} and item_code = any(${itemCodes})`,
      ),
      discounts: selectJsonRows(
        'discounts',
        ['customerCode', 'discountClass', 'itemCode', 'category', 'validFrom', 'validTo', 'discount'],
        sql`customer_code in ('', ${bindParameter('customerCode')})
          and discount_class in ('', ${selectCustomerField('discountClass')})
          and item_code = any(array_append(${itemCodes}, ''))`,
      ),
    })
    .from(installation)
    .limit(1)
    .prepare('read_order_terms'),
);

export async function readOrderTerms(db: Db, query: OrderTermsQuery): Promise<OrderTerms> {
  const [row] = await prepareQuery(db).execute({ ...query });
  if (!row) throw new Error('Table installation has no row');
  return {
    epoch: row.epoch,
    customer: row.customers[0],
    credit: row.credit,
    hasShipTo: row.shipTos.length > 0,
    itemTerms: groupTermsByItem(row.items, row),
  };
}
