import { dayIn, type Day } from '@aco/domain/days';
import { and, eq, gte, inArray, lte, max, sql } from 'drizzle-orm';
import type { StoredCompany } from '../../../companies/tables';
import type { Context } from '../../../context';
import type { Db } from '../../../db/connect';
import { agents, customers, newCustomers, orders, shipTos } from '../../../db/tables';
import { completeExport, listStagedCustomers, stageOrdersWithCustomers } from '../../export/export-steps';
import { PROVISIONAL_SOURCE } from '../../import/connector';
import { serializeElement, serializeOpeningTag, XML_DECLARATION } from '../../xml/write-xml';
import { DOCUMENTS_ROOT, OWN_CREATOR } from '../format';
import { EASYFATT } from '../settings';
import { createCompanyElement, createOrderElement, type OrderWithCustomer } from './order-element';

const PAGE_SIZE = 100;

/** All bounds are inclusive. */
interface OrderRange {
  firstDate: Day;
  lastDate: Day;
  firstNumber: number;
  lastNumber: number;
}

/** Numbers the waiting orders that will fall within `range`. The others keep waiting, and can still be taken back. */
export async function stageRequestedOrders(context: Context, company: StoredCompany, range: OrderRange): Promise<void> {
  const today = dayIn(company.timeZone, context.now());
  if (range.firstDate > today) return;
  // A range that includes today also takes the orders that a device's wrong clock has dated in the future.
  const condition = range.lastDate < today ? lte(orders.date, range.lastDate) : undefined;
  while (true) {
    const [latest] = await context.db
      .select({ number: max(orders.exportNumber) })
      .from(orders)
      .where(eq(orders.companyId, company.id));
    const lastNumber = latest?.number ?? 0;
    const limit = Math.min(range.lastNumber - lastNumber, PAGE_SIZE);
    if (limit <= 0 || range.firstNumber > lastNumber + 1) return;
    const staged = await stageOrdersWithCustomers(context, company, EASYFATT, { condition, limit });
    if (staged.orders.length === 0) return;
  }
}

async function readPage(db: Db, company: StoredCompany, range: OrderRange): Promise<OrderWithCustomer[]> {
  const exportDay = sql`to_char(${orders.exportedAt} at time zone ${company.timeZone}, 'YYYY-MM-DD')`;
  const rows = await db
    .select({ order: orders, customer: customers, newCustomer: newCustomers, shipTo: shipTos, agentName: agents.name })
    .from(orders)
    .leftJoin(customers, and(eq(customers.companyId, company.id), eq(customers.code, orders.customerCode)))
    .leftJoin(newCustomers, and(eq(newCustomers.companyId, company.id), eq(newCustomers.id, orders.newCustomerId)))
    .leftJoin(agents, and(eq(agents.companyId, company.id), eq(agents.code, orders.agentCode)))
    .leftJoin(
      shipTos,
      and(
        eq(shipTos.companyId, company.id),
        eq(shipTos.customerCode, orders.customerCode),
        eq(shipTos.code, orders.shipToCode),
      ),
    )
    .where(
      and(
        eq(orders.companyId, company.id),
        eq(orders.exportTarget, EASYFATT),
        inArray(orders.status, ['sent', 'accepted']),
        gte(orders.exportNumber, range.firstNumber),
        lte(orders.exportNumber, range.lastNumber),
        // Easyfatt asks for the current year, so an order of 31 December also counts for the day of its first download.
        sql`greatest(${orders.date}, ${exportDay}) >= ${range.firstDate}`,
        sql`least(${orders.date}, ${exportDay}) <= ${range.lastDate}`,
      ),
    )
    .orderBy(orders.exportNumber)
    .limit(PAGE_SIZE);

  return rows.map(({ order, customer, newCustomer, shipTo, agentName }) => {
    const code = customer?.source === PROVISIONAL_SOURCE ? '' : order.customerCode;
    return { order, shipTo, agentName, customer: { name: order.customerName, ...(customer ?? newCustomer), code } };
  });
}

async function completeDownloaded(context: Context, company: StoredCompany, page: OrderWithCustomer[]): Promise<void> {
  const stagedOrders = page.map(({ order }) => order).filter((order) => order.exportState === 'staged');
  if (stagedOrders.length === 0) return;
  const customerIds = new Set(stagedOrders.map((order) => order.newCustomerId));
  const stagedCustomers = await listStagedCustomers(context, company, EASYFATT);
  await completeExport(context, company, {
    orders: stagedOrders,
    customers: stagedCustomers.filter(({ id }) => customerIds.has(id)),
  });
}

/** Streams the numbered orders within `range` as Easyfatt-XML. Earlier downloads are repeated, and Easyfatt drops them. */
export async function* serializeOrders(
  context: Context,
  company: StoredCompany,
  range: OrderRange,
): AsyncGenerator<string> {
  const attributes = { AppVersion: '2', Creator: OWN_CREATOR, CreatorUrl: context.publicUrl };
  yield `${XML_DECLARATION}${serializeOpeningTag({ name: DOCUMENTS_ROOT, attributes })}\n`;
  yield `${serializeElement(createCompanyElement(company), 1)}  <Documents>\n`;
  let { firstNumber } = range;
  while (true) {
    const page = await readPage(context.db, company, { ...range, firstNumber });
    const lastNumber = page.at(-1)?.order.exportNumber;
    if (!lastNumber) break;
    await completeDownloaded(context, company, page);
    yield page.map((entry) => serializeElement(createOrderElement(entry), 2)).join('');
    firstNumber = lastNumber + 1;
  }
  yield `  </Documents>\n</${DOCUMENTS_ROOT}>\n`;
}
