import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import type { StoredCompany } from '@aco/server/companies/tables';
import type { Context } from '@aco/server/context';

/** These record attempts, including refused ones. */
const LOG_TABLES = ['sign_in_failures', 'import_runs'];

/** Creates a function that returns a digest of each table's rows for one company, and the company's file paths. */
export async function createStateReader({ db, dataDir }: Context) {
  const { rows: tables } = await db.$client.query(
    `select table_name as name, array_agg(column_name::text) as columns from information_schema.columns
     where table_schema = 'public' and table_name <> all($1) group by table_name`,
    [LOG_TABLES],
  );
  function getCompanyFilter({ name, columns }, companyId: number) {
    if (name === 'companies') return `id = ${companyId}`;
    if (name === 'mail_queue') return `key like 'order/${companyId}/%'`;
    if (columns.includes('company_id')) return `company_id = ${companyId}`;
    return columns.includes('user_id') ? `user_id in (select id from users where company_id = ${companyId})` : 'true';
  }
  function selectDigest(table, companyId: number) {
    const columns = table.columns.filter((name) => name !== 'last_used_at').map((name) => `"${name}"`);
    return `(select sum(hashtext(row(${columns.join()})::text)) from "${table.name}"
      where ${getCompanyFilter(table, companyId)}) as "${table.name}"`;
  }
  // PostgreSQL plans a named statement without parameters only once for each connection.
  const buildQuery = (companyId: number) => ({
    name: `read_stored_state_${companyId}`,
    text: `select ${tables.map((table) => selectDigest(table, companyId)).join()}`,
  });

  return async (company: StoredCompany) => ({
    ...(await db.$client.query(buildQuery(company.id))).rows[0],
    filePaths: readdirSync(join(dataDir, company.code), { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map((entry) => join(entry.parentPath, entry.name)),
  });
}
