import { recordType, type RecordName } from '@aco/domain/records/all';
import { snakeCase } from '@aco/domain/records/fields';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { StoredCompany } from '../../companies/tables';
import { currentXid } from '../../db/columns';
import type { Db } from '../../db/connect';
import { customers } from '../../db/tables';
import { deleteRows } from '../../pull/delete-rows';
import { named } from '../../pull/record-sql';
import { PROVISIONAL_SOURCE } from './connector';
import { CustomerIndex, readCustomerIdentities } from './customer-index';
import { listColumns } from './stage-sql';

/** Rows are copied and deleted, because devices learn of a changed key or customer only from a tombstone. */
async function moveRows(db: Db, companyId: number, record: RecordName, merges: SQL): Promise<void> {
  const columns = Object.keys(recordType(record).fields).map(snakeCase);
  const newValues: Record<string, SQL> = {
    customer_code: sql`new_code`,
    id: sql`${Number.MAX_SAFE_INTEGER}::bigint & hashtextextended(gen_random_uuid()::text, 0)`,
  };
  const values = columns.map((column) => newValues[column] ?? listColumns([column]));
  await db.execute(sql`
    insert into ${named(record)} (company_id, source, ${listColumns(columns)})
    select company_id, source, ${sql.join(values, sql`, `)} from ${named(record)} join ${merges} on customer_code = old_code
    where company_id = ${companyId} on conflict do nothing`);
  await deleteRows(db, companyId, record, sql`customer_code in (select old_code from ${merges})`);
}

/**
 * Replaces each provisional customer whose VAT number or tax code another source now lists, and moves its history,
 * orders and users to that customer. Returns how many were replaced.
 */
export async function mergeProvisionalCustomers(db: Db, company: StoredCompany): Promise<number> {
  const isProvisional = and(eq(customers.companyId, company.id), eq(customers.source, PROVISIONAL_SOURCE));
  if ((await db.$count(customers, isProvisional)) === 0) return 0;
  const identities = await readCustomerIdentities(db, company);
  const provisional = identities.filter(({ source }) => source === PROVISIONAL_SOURCE);
  const index = new CustomerIndex(identities.filter(({ source }) => source !== PROVISIONAL_SOURCE));
  const codePairs = provisional
    .map((customer) => ({ old_code: customer.code, new_code: index.findCode(customer) }))
    .filter((pair) => pair.new_code);
  if (codePairs.length === 0) return 0;

  const merges = sql`json_to_recordset(${JSON.stringify(codePairs)}) merges (old_code text, new_code text)`;
  const isMerged = sql`company_id = ${company.id} and customer_code = old_code`;
  // The lines get the agent that they would have had if the customers had been imported first.
  await db.execute(sql`
    update sales_lines line set agent_code = customers.agent_code
    from ${merges} join customers on customers.company_id = ${company.id} and customers.code = new_code
    where line.company_id = ${company.id} and line.customer_code = old_code and line.agent_code = ''`);
  for (const record of ['documents', 'salesLines', 'receivables'] as const)
    await moveRows(db, company.id, record, merges);
  const setNewCode = sql`set customer_code = new_code, xid = ${currentXid} from ${merges} where ${isMerged}`;
  await db.execute(sql`update orders ${setNewCode}`);
  await db.execute(sql`update commissions ${setNewCode}`);
  await db.execute(sql`update users set customer_code = new_code from ${merges} where ${isMerged}`);
  return deleteRows(db, company.id, 'customers', sql`code in (select old_code from ${merges})`);
}
