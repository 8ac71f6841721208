import { canonical, type Decimal } from '@aco/domain/decimal';
import { lessChain, readChain } from '@aco/domain/discount-chain';
import type { SalesLine } from '@aco/domain/records/ledger';
import Big from 'big.js';
import { and, desc, eq, getTableColumns, ne } from 'drizzle-orm';
import type { Db } from '../db/store';
import { customers, salesLines } from '../db/tables';

export interface Purchase extends SalesLine {
  customerName: string;
  netUnitPrice: Decimal | null;
}

/** Uses the ERP's price and discount if they reproduce `amount`, and `amount / qty` otherwise. */
export function getNetUnitPrice(line: Pick<SalesLine, 'unitPrice' | 'discount' | 'qty' | 'amount'>): Decimal | null {
  const discount = readChain(line.discount);
  const statedPrice = line.unitPrice !== null && discount.ok ? lessChain(line.unitPrice, discount.chain) : null;
  if (line.qty === null || Big(line.qty).eq(0)) return statedPrice && canonical('price', statedPrice);

  const isConsistent = statedPrice?.times(line.qty).minus(line.amount).abs().lte('0.01');
  return canonical('price', statedPrice && isConsistent ? statedPrice : Big(line.amount).div(line.qty).abs());
}

/** Returns an item's latest `limit` sales lines, newest first. */
export async function readPurchaseHistory(db: Db, itemCode: string, limit: number): Promise<Purchase[]> {
  const lines = await db
    .select({ ...getTableColumns(salesLines), customerName: customers.name })
    .from(salesLines)
    .leftJoin(customers, eq(customers.code, salesLines.customerCode))
    // An empty `customerCode` marks a customer that has moved to another agent.
    .where(and(eq(salesLines.itemCode, itemCode), ne(salesLines.customerCode, '')))
    .orderBy(desc(salesLines.date))
    .limit(limit);
  return lines.map((line) => ({
    ...line,
    customerName: line.customerName ?? line.customerCode,
    netUnitPrice: getNetUnitPrice(line),
  }));
}
