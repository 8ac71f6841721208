import { and, desc, eq, getTableColumns } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context';
import { orders } from '../../db/tables';
import type { Server } from '../../http/server-type';
import { ButtonLink, EmptyState, Section, Tabs } from '../kit/blocks';
import { SearchForm } from '../kit/form';
import { Page } from '../kit/page';
import { listQuery, matchSearch, Pagination, readPage, type ResultPage } from '../kit/pagination';
import { useTexts } from '../page-state';
import { sendPage } from '../send-page';
import { getAdmin } from '../session';
import { orderFilters } from './order-state';
import { OrderTable, type OrderSummary } from './order-table';
import { orderTexts } from './texts';

const filterNames = Object.keys(orderFilters) as (keyof typeof orderFilters)[];
const orderListQuery = listQuery.extend({ filter: z.enum(filterNames).catch('all') });

interface OrderListProps {
  result: ResultPage<OrderSummary>;
  query: z.infer<typeof orderListQuery>;
  now: Date;
}

function OrderListPage({ result, query, now }: OrderListProps) {
  const texts = useTexts(orderTexts);
  const isFiltered = query.filter !== 'all' || query.search !== '';
  const tabs = filterNames.map((name) => ({
    href: `?filter=${name}`,
    label: texts.filters[name],
    isCurrent: name === query.filter,
  }));
  return (
    <Page title={texts.title} actions={<SearchForm label={texts.searchLabel} />}>
      <Tabs label={texts.status} tabs={tabs} />
      <Section>
        {result.rows.length > 0 ? (
          <OrderTable orders={result.rows} now={now} />
        ) : (
          <EmptyState text={isFiltered ? texts.noMatch : texts.empty}>
            {isFiltered && <ButtonLink href="/office/orders">{texts.showAll}</ButtonLink>}
          </EmptyState>
        )}
        <Pagination {...result} />
      </Section>
    </Page>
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
