import { and, desc, eq, getTableColumns } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context';
import { orders } from '../../db/tables';
import type { Server } from '../../http/server-type';
import { ListPage } from '../kit/list-page';
import { listQuery, matchSearch, readPage, type ListProps } from '../kit/pagination';
import { useTexts } from '../page-state';
import { sendPage } from '../send-page';
import { getAdmin } from '../session';
import { orderFilters } from './order-state';
import { OrderTable, type OrderSummary } from './order-table';
import { orderTexts } from './texts';

const filterNames = Object.keys(orderFilters) as (keyof typeof orderFilters)[];
const orderListQuery = listQuery.extend({ filter: z.enum(filterNames).catch('all') });

function OrderListPage({ now, ...list }: ListProps<OrderSummary> & { now: Date }) {
  return (
    <ListPage {...list} texts={useTexts(orderTexts)}>
      <OrderTable orders={list.result.rows} now={now} />
    </ListPage>
  );
}

export function registerOrderListPage(server: Server, { db, now }: Context): void {
  const { lines, signature, ...summaryColumns } = getTableColumns(orders);
  const searchedColumns = [
    orders.number,
    orders.erpNumber,
    orders.customerName,
    orders.customerCode,
    orders.createdByName,
  ];

  server.get('/orders', { schema: { querystring: orderListQuery } }, async (request, reply) => {
    const { filter, search, page } = request.query;
    const query = db
      .select(summaryColumns)
      .from(orders)
      .where(
        and(
          eq(orders.companyId, getAdmin(request).company.id),
          orderFilters[filter],
          matchSearch(search, searchedColumns),
        ),
      )
      .orderBy(desc(orders.receivedAt), desc(orders.id));
    return sendPage(reply, <OrderListPage result={await readPage(query, page)} query={request.query} now={now()} />);
  });
}
