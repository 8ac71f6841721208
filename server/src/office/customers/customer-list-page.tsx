import { and, desc, eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context';
import type { StoredNewCustomer } from '../../customers/find-new-customer';
import { newCustomers } from '../../db/tables';
import type { Server } from '../../http/server-type';
import { Hint } from '../kit/blocks';
import { ListPage } from '../kit/list-page';
import { listQuery, matchSearch, readPage, type ListProps } from '../kit/pagination';
import { Table, type Column } from '../kit/table';
import { useFormats, useTexts } from '../page-state';
import { sendPage } from '../send-page';
import { getAdmin } from '../session';
import { CustomerBadge, customerFilters } from './customer-state';
import { customerTexts } from './texts';

const filterNames = Object.keys(customerFilters) as (keyof typeof customerFilters)[];
const customerListQuery = listQuery.extend({ filter: z.enum(filterNames).catch('all') });

function CustomerListPage({ now, ...list }: ListProps<StoredNewCustomer> & { now: Date }) {
  const texts = useTexts(customerTexts);
  const { formatInstant } = useFormats();
  const columns: Column<StoredNewCustomer>[] = [
    {
      header: texts.name,
      render: (customer) => (
        <>
          <a href={`/office/customers/${customer.id}`}>{customer.name}</a>
          <Hint>{customer.city}</Hint>
        </>
      ),
    },
    { header: texts.vatNumber, render: (customer) => customer.vatNumber },
    { header: texts.agent, render: (customer) => customer.agentCode },
    { header: texts.received, render: (customer) => formatInstant(customer.receivedAt) },
    { header: texts.status, render: (customer) => <CustomerBadge customer={customer} now={now} /> },
    { header: texts.erpCode, render: (customer) => customer.erpCode },
  ];
  return (
    <ListPage {...list} texts={texts}>
      <Table label={texts.title} columns={columns} rows={list.result.rows} />
    </ListPage>
  );
}

export function registerCustomerListPage(server: Server, { db, now }: Context): void {
  server.get('/customers', { schema: { querystring: customerListQuery } }, async (request, reply) => {
    const { filter, search, page } = request.query;
    const matchesSearch = matchSearch(search, [newCustomers.name, newCustomers.vatNumber, newCustomers.city]);
    const query = db
      .select()
      .from(newCustomers)
      .where(and(eq(newCustomers.companyId, getAdmin(request).company.id), customerFilters[filter], matchesSearch))
      .orderBy(desc(newCustomers.receivedAt), newCustomers.id);
    return sendPage(reply, <CustomerListPage query={request.query} result={await readPage(query, page)} now={now()} />);
  });
}
