import type { Position } from '@aco/domain/contact-links';
import { yearEarlier, yearOf, type Day } from '@aco/domain/days';
import type { Decimal } from '@aco/domain/decimal';
import type { Contact, ShipTo } from '@aco/domain/records/customers';
import { and, between, eq, gte, sql } from 'drizzle-orm';
import type { Db } from '../db/store';
import { agents, contacts, priceLists, salesLines, shipTos } from '../db/tables';
import { listDocuments, type ListedDocument } from '../documents/list-documents';
import { readStatement, type Statement } from '../documents/statement';
import { getExactPosition, readPin } from '../map/pins';
import { readCreditStatus, type CreditStatus } from '../orders/credit-status';
import { listOrders, type OrderListRow } from '../orders/list-orders';
import type { Account } from '../session/account';
import { findCustomer, type Buyer, type CustomerRef } from './find-customer';
import { findUncodedCustomer, type UncodedCustomer } from './uncoded-customers';

const RECENT_ORDER_COUNT = 5;
const RECENT_DOCUMENT_COUNT = 3;

export interface CustomerTurnover {
  yearToDate: Decimal;
  lastYearToDate: Decimal;
  lastYearTotal: Decimal;
}

export interface CustomerCardData {
  customer: Buyer;
  /** Set while the customer is pending or rejected. */
  submission: UncodedCustomer | null;
  priceListName: string;
  agentName: string;
  contacts: Contact[];
  shipTos: ShipTo[];
  exactPosition: Position | null;
  statement: Statement;
  credit: CreditStatus | null;
  turnover: CustomerTurnover;
  recentOrders: OrderListRow[];
  hasMoreOrders: boolean;
  recentDocuments: ListedDocument[];
}

export async function readCustomerTurnover(db: Db, customerCode: string, today: Day): Promise<CustomerTurnover> {
  const { amount, date } = salesLines;
  const sumBetween = (from: Day, to: Day) =>
    sql`coalesce(sum(${amount}) filter (where ${between(date, from, to)}), 0)`.mapWith(amount);
  const year = yearOf(today);
  const [turnover] = await db
    .select({
      yearToDate: sumBetween(`${year}-01-01`, today),
      lastYearToDate: sumBetween(`${year - 1}-01-01`, yearEarlier(today)),
      lastYearTotal: sumBetween(`${year - 1}-01-01`, `${year - 1}-12-31`),
    })
    .from(salesLines)
    .where(and(eq(salesLines.customerCode, customerCode), gte(date, `${year - 1}-01-01`)));
  if (!turnover) throw new Error('The turnover aggregate returned no row');
  return turnover;
}

/** Reads the sections together, so that none of them moves the others by arriving later. */
export async function readCustomerCard(
  db: Db,
  account: Account,
  ref: CustomerRef,
  today: Day,
): Promise<CustomerCardData | null> {
  const customer = await findCustomer(db, ref);
  if (!customer) return null;

  const [priceList] = await db.select().from(priceLists).where(eq(priceLists.code, customer.priceList));
  const [agent] = await db.select().from(agents).where(eq(agents.code, customer.agentCode));
  const orders = await listOrders(db, account, { customerRef: customer.ref }, RECENT_ORDER_COUNT + 1);
  return {
    customer,
    submission: customer.newCustomerId ? await findUncodedCustomer(db, customer.newCustomerId) : null,
    priceListName: priceList?.name || customer.priceList,
    agentName: agent?.name || customer.agentCode,
    contacts: await db.select().from(contacts).where(eq(contacts.customerCode, customer.ref)).orderBy(contacts.name),
    shipTos: await db.select().from(shipTos).where(eq(shipTos.customerCode, customer.ref)).orderBy(shipTos.code),
    exactPosition: getExactPosition(await readPin(db, customer.ref)),
    statement: await readStatement(db, customer.ref, today),
    credit: await readCreditStatus(db, account, customer.ref),
    turnover: await readCustomerTurnover(db, customer.ref, today),
    recentOrders: orders.slice(0, RECENT_ORDER_COUNT),
    hasMoreOrders: orders.length > RECENT_ORDER_COUNT,
    recentDocuments: await listDocuments(db, { customerCode: customer.ref, limit: RECENT_DOCUMENT_COUNT }),
  };
}
