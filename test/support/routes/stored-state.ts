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
  function getCompanyFilter({ name, columns }) {
    if (name === 'companies') return 'id = $1';
    if (name === 'mail_queue') return `key like 'order/' || $1::int || '/%'`;
    if (columns.includes('company_id')) return 'company_id = $1';
    return columns.includes('user_id') ? 'user_id in (select id from users where company_id = $1)' : 'true';
  }
  const digests = tables.map(
    (table) => `(select sum(hashtext((to_jsonb(stored) - 'last_used_at')::text)) from "${table.name}" stored
      where ${getCompanyFilter(table)}) as "${table.name}"`,
  );
  const query = { name: 'read_stored_state', text: `select ${digests.join()}` };

  return async (company: StoredCompany) => ({
    ...(await db.$client.query({ ...query, values: [company.id] })).rows[0],
    filePaths: readdirSync(join(dataDir, company.code), { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map((entry) => join(entry.parentPath, entry.name)),
  });
}
