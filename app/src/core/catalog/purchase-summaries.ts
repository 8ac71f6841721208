import type { Day } from '@aco/domain/days';
import { canonical, unscaleDecimal, sum, type Decimal } from '@aco/domain/decimal';
import { lessChain } from '@aco/domain/discount-chain';
import type { Order } from '@aco/domain/records/orders';
import { and, desc, ne, sql } from 'drizzle-orm';
import type { Buyer } from '../customers/find-customer';
import type { Db } from '../db/store';
import { orders } from '../db/tables';
import { isNotTakenBack, readOutboxOrders } from '../orders/outbox-orders';
import type { Account } from '../session/account';
import { getNetUnitPrice } from './purchase-history';

/** Older orders have long been invoiced, so the sales lines cover them. */
const MAX_RECENT_ORDERS = 50;

/** One customer's purchases of one item. */
export interface PurchaseSummary {
  /** The number of distinct days with a purchase. */
  purchaseCount: number;
  firstDate: Day;
  lastDate: Day;
  /** Null if the ERP's sales lines have no quantity. */
  lastQty: Decimal | null;
  /** Deferred, because decimal arithmetic is slow without a JIT and most summaries of a large account are not shown. */
  getLastNetPrice: () => Decimal | null;
}

type SalesRow = [string, number, Day, Day, number | null, number | null, number | null, string, number];

async function summarizeSales(db: Db, customer: Buyer): Promise<Map<string, PurchaseSummary>> {
  // In a query with one max(), SQLite takes the other columns from the row that has the maximum.
  const rows = await db.values<SalesRow>(sql`
    with daily as (
      select item_code, date, sum(qty) as day_qty, qty, unit_price, discount, max(amount) as amount
      from sales_lines where customer_code = ${customer.code || null} and amount > 0 group by +item_code, date
    ), dated as (
      select *, min(date) over (partition by item_code) as first_date from daily
    )
    select item_code, count(*), first_date, max(date), day_qty, qty, unit_price, discount, amount
    from dated group by item_code`);

  return new Map(
    rows.map(([itemCode, purchaseCount, firstDate, lastDate, dayQty, qty, unitPrice, discount, amount]) => {
      const getLastNetPrice = () =>
        getNetUnitPrice({
          qty: qty === null ? null : unscaleDecimal('qty', qty),
          unitPrice: unitPrice === null ? null : unscaleDecimal('price', unitPrice),
          amount: unscaleDecimal('money', amount),
          discount,
        });
      const lastQty = dayQty !== null && dayQty > 0 ? unscaleDecimal('qty', dayQty) : null;
      return [itemCode, { purchaseCount, firstDate, lastDate, lastQty, getLastNetPrice }];
    }),
  );
}

/** Returns the customer's latest `limit` orders in the mirror and all in the outbox, oldest first, except rejected ones. */
async function readRecentOrders(db: Db, account: Account, customer: Buyer, limit: number) {
  const unsentOrders = await readOutboxOrders(db, account, { customerRef: customer.ref });
  const receivedOrders = await db
    .select({ date: orders.date, lines: orders.lines })
    .from(orders)
    .where(and(sql`${orders.customerCode} = ${customer.code || null}`, ne(orders.status, 'rejected'), isNotTakenBack))
    .orderBy(desc(orders.date), desc(orders.receivedAt))
    .limit(limit);
  return [...unsentOrders.filter((order) => order.status !== 'rejected'), ...receivedOrders].reverse();
}

function mergeOrder(summaries: Map<string, PurchaseSummary>, { date, lines }: Pick<Order, 'date' | 'lines'>): void {
  const orderedQtyByCode = new Map<string, Decimal>();
  for (const { itemCode, kind, qty, unitPrice, discount } of lines) {
    const previous = summaries.get(itemCode);
    // An order that precedes the item's last sale is assumed to be invoiced, and would otherwise count twice.
    if (kind !== 'sale' || (previous && previous.lastDate > date)) continue;
    const lastQty = canonical('qty', sum([qty, orderedQtyByCode.get(itemCode) ?? '0']));
    orderedQtyByCode.set(itemCode, lastQty);
    summaries.set(itemCode, {
      purchaseCount: (previous?.purchaseCount ?? 0) + (previous?.lastDate === date ? 0 : 1),
      firstDate: previous?.firstDate ?? date,
      lastDate: date,
      lastQty,
      getLastNetPrice: () => canonical('price', lessChain(unitPrice, discount)),
    });
  }
}

/** Summarizes the customer's sales lines and recent orders, by item code. */
export async function readPurchaseSummaries(
  db: Db,
  account: Account,
  customer: Buyer,
): Promise<Map<string, PurchaseSummary>> {
  const summaries = await summarizeSales(db, customer);
  for (const order of await readRecentOrders(db, account, customer, MAX_RECENT_ORDERS)) mergeOrder(summaries, order);
  return summaries;
}

export async function hasPurchases(db: Db, account: Account, customer: Buyer): Promise<boolean> {
  const salesRows = await db.values(
    sql`select 1 from sales_lines where customer_code = ${customer.code || null} and item_code != '' and amount > 0 limit 1`,
  );
  return salesRows.length > 0 || (await readRecentOrders(db, account, customer, 1)).length > 0;
}
