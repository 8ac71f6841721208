import type { Day } from '@aco/domain/days';
import type { Decimal } from '@aco/domain/decimal';
import { splitSearchWords } from '@aco/domain/fold-text';
import { and, eq, sql } from 'drizzle-orm';
import type { Db } from '../db/store';
import { customers } from '../db/tables';
import { hasOverdue, selectBalance } from '../documents/open-receivables';
import type { CustomerRef } from './find-customer';
import { buildSearchText } from './search-index';
import { customerSearch } from './tables';
import { listUncodedCustomers, type UncodedCustomer } from './uncoded-customers';

const MAX_WORD_COUNT = 12;

export interface CustomerListRow {
  ref: CustomerRef;
  /** '' unless `status` is `synced`. */
  code: string;
  name: string;
  city: string;
  status: UncodedCustomer['status'] | 'synced';
  reason: string;
  blocked: boolean;
  balance: Decimal;
  overdue: boolean;
}

interface CustomerQuery {
  /** Every word must occur in the name, code, city or VAT number. */
  text: string;
  today: Day;
  overdueOnly?: boolean;
  /** Applies to coded customers. */
  limit: number;
}

async function searchUncodedCustomers(db: Db, words: string[]): Promise<CustomerListRow[]> {
  const noErpData = { code: '', blocked: false, balance: '0.00', overdue: false };
  return (await listUncodedCustomers(db))
    .map((customer) => ({ ...customer, ...noErpData, ref: customer.id }))
    .filter((customer) => words.every((word) => buildSearchText(customer).includes(word)))
    .sort((first, second) => first.name.localeCompare(second.name) || first.ref.localeCompare(second.ref));
}

async function searchCodedCustomers(db: Db, words: string[], query: CustomerQuery): Promise<CustomerListRow[]> {
  const overdue = hasOverdue(customerSearch.code, query.today);
  const wordMatches = words.map((word) => sql`instr(${customerSearch.searchText}, ${word})`);

  const { code, name, city, blocked } = customers;
  // A cross join fixes the join order: SQLite scans the name index and stops at `limit`, so it sums only those rows.
  const rows = await db
    .select({ code, name, city, blocked, balance: selectBalance(customerSearch.code), overdue })
    .from(customerSearch)
    .crossJoin(customers)
    .where(and(eq(code, customerSearch.code), ...wordMatches, query.overdueOnly ? overdue : undefined))
    .orderBy(customerSearch.sortName, customerSearch.code)
    .limit(query.limit);
  return rows.map((row) => ({ ...row, ref: row.code, status: 'synced', reason: '' }));
}

/** Pending and rejected customers first, then coded ones, each group by name. */
export async function searchCustomers(db: Db, query: CustomerQuery): Promise<CustomerListRow[]> {
  const words = splitSearchWords(query.text).slice(0, MAX_WORD_COUNT);
  const uncodedRows = query.overdueOnly ? [] : await searchUncodedCustomers(db, words);
  return [...uncodedRows, ...(await searchCodedCustomers(db, words, query))];
}
