import { and, eq, lt, ne, type SQL } from 'drizzle-orm';
import { users } from '../../auth/tables';
import type { StoredCompany } from '../../companies/tables';
import type { Context } from '../../context';
import { newCustomers, orders } from '../../db/tables';
import { addMilliseconds, DAY_MS } from '../../durations';
import { feedNames } from '../../erp/import/feeds';
import { feedStates } from '../../erp/import/tables';
import { listImportAlerts } from '../../erp/list-import-alerts';
import { customerFilters } from '../customers/customer-state';
import { matchOverdueOrders, orderFilters } from '../orders/order-state';

export type Overview = Awaited<ReturnType<typeof readOverview>>;

export async function readOverview(context: Context, company: StoredCompany) {
  const { db } = context;
  const now = context.now();
  const dayAgo = addMilliseconds(now, -DAY_MS);
  const countOrders = (condition?: SQL) => db.$count(orders, and(eq(orders.companyId, company.id), condition));
  const countCustomers = (condition?: SQL) =>
    db.$count(newCustomers, and(eq(newCustomers.companyId, company.id), condition));

  const feeds = await db
    .select({ name: feedStates.feed, importedAt: feedStates.importedAt })
    .from(feedStates)
    .where(eq(feedStates.companyId, company.id));
  const importedNames = feeds.map((feed) => feed.name);
  const [exportedOrder] = await db
    .select({ id: orders.id })
    .from(orders)
    .where(and(eq(orders.companyId, company.id), eq(orders.exported, true)))
    .limit(1);

  return {
    now,
    feeds: feeds.toSorted((first, second) => feedNames.indexOf(first.name) - feedNames.indexOf(second.name)),
    alerts: await listImportAlerts(context, company),
    completedSteps: {
      company: company.address !== '',
      imports: importedNames.includes('items') && importedNames.includes('customers'),
      accounts: (await db.$count(users, and(eq(users.companyId, company.id), ne(users.role, 'admin')))) > 0,
      connections: exportedOrder !== undefined,
    },
    counts: {
      heldOrders: await countOrders(orderFilters.held),
      overdueOrders: await countOrders(matchOverdueOrders(now)),
      waitingOrders: await countOrders(orderFilters.waiting),
      uncollectedOrders: await countOrders(and(orderFilters.waiting, lt(orders.receivedAt, dayAgo.toISOString()))),
      pendingCustomers: await countCustomers(customerFilters.pending),
      blockedCustomers: await countCustomers(customerFilters.blocked),
    },
  };
}
