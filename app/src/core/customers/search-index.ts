import { foldText } from '@aco/domain/fold-text';
import { notInArray, sql } from 'drizzle-orm';
import { customers } from '../db/tables';
import { changedValues, type Refresh } from '../sync/changes';
import { customerSearch } from './tables';

interface SearchedFields {
  code: string;
  name: string;
  city: string;
  vatNumber: string;
}

export const buildSearchText = ({ code, name, city, vatNumber }: SearchedFields): string =>
  foldText(`${name} ${code} ${city} ${vatNumber.replace(/\s/g, '')}`);

/** Drops the index rows of changed and removed customers, then indexes every customer that has none. */
export const refreshCustomerSearch: Refresh = async (db, changes) => {
  if (!changes.everything && !changes.forgotCustomers && !changes.records.has('customers')) return;

  const isStale = sql`${customerSearch.code} in ${changedValues('customers', 'code')}
    or ${customerSearch.code} not in (select ${customers.code} from ${customers})`;
  await db.delete(customerSearch).where(changes.everything ? undefined : isStale);

  const { code, name, city, vatNumber } = customers;
  const unindexedCustomers = await db
    .select({ code, name, city, vatNumber })
    .from(customers)
    .where(notInArray(code, db.select({ code: customerSearch.code }).from(customerSearch)));
  const rows = unindexedCustomers.map((customer) => [
    customer.code,
    foldText(customer.name),
    buildSearchText(customer),
  ]);
  await db.run(sql`insert into ${customerSearch} (code, sort_name, search_text)
    select value ->> 0, value ->> 1, value ->> 2 from json_each(${JSON.stringify(rows)})`);
};
