import type { ItemTerms, PricedCustomer, Sale } from '@aco/domain/pricing';
import type { Item } from '@aco/domain/records/catalog';
import { groupTermsByItem } from '@aco/domain/terms-by-item';
import { and, eq, or } from 'drizzle-orm';
import { among } from '../db/among';
import type { Db } from '../db/store';
import { customerPrices, discounts, items, priceListRows } from '../db/tables';
import type { Account } from '../session/account';

export function saleTo(account: Account, customer: PricedCustomer | null): Sale {
  const { company, user } = account.profile();
  return { company, customer, role: user.role, today: account.today() };
}

/** All that `resolvePrice` needs for these items, by item code. A withdrawn item is missing. */
export async function readTerms(
  db: Db,
  customer: PricedCustomer | null,
  itemCodes: readonly string[],
): Promise<Map<string, ItemTerms<Item>>> {
  const found = await db.select().from(items).where(among(items.code, itemCodes));
  if (!customer) return groupTermsByItem(found, { reserved: [], tiers: [], discounts: [] });

  const forCustomerOrClass = or(
    and(eq(discounts.customerCode, customer.code), eq(discounts.discountClass, '')),
    and(eq(discounts.customerCode, ''), eq(discounts.discountClass, customer.discountClass)),
  );
  return groupTermsByItem(found, {
    reserved: await db
      .select()
      .from(customerPrices)
      .where(and(eq(customerPrices.customerCode, customer.code), among(customerPrices.itemCode, itemCodes))),
    tiers: await db
      .select()
      .from(priceListRows)
      .where(and(eq(priceListRows.priceList, customer.priceList), among(priceListRows.itemCode, itemCodes))),
    discounts: await db
      .select()
      .from(discounts)
      .where(and(forCustomerOrClass, among(discounts.itemCode, ['', ...itemCodes]))),
  });
}
