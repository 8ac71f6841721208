import { pin } from '@aco/domain/records/customers';
import { snakeCase } from '@aco/domain/records/fields';
import { sql, type SQL } from 'drizzle-orm';
import Papa from 'papaparse';
import type { Db } from '../db/connect';
import { named } from '../pull/record-sql';
import { FORMULA_PATTERN } from './export/serialize-document';
import { feeds, type SheetFeedName } from './import/feeds';
import { formatStoredValue, type StoredRow } from './import/format-stored-value';
import { listColumns } from './import/stage-sql';

export type DumpName = SheetFeedName | 'pins';

const PAGE_SIZE = 5_000;
const PIN_COLUMNS = Object.entries(pin).map(([name, field]) => ({ name: snakeCase(name), field }));

function selectRows(companyId: number, name: DumpName, columnNames: string[]): SQL {
  if (name === 'order_replies') {
    return sql`select id as order_id, status, erp_number, error as reason from orders
      where company_id = ${companyId} and status in ('accepted', 'rejected') order by id`;
  }
  if (name === 'customer_replies') {
    return sql`select id as customer_id, replace(status, 'synced', 'accepted') as status, erp_code, reason
      from new_customers where company_id = ${companyId} and status in ('synced', 'rejected') order by id`;
  }
  const key = name === 'pins' ? ['customer_code'] : feeds[name].key;
  return sql`select ${listColumns(columnNames)} from ${named(name)} stored
    where company_id = ${companyId} order by ${listColumns(key.length > 0 ? key : columnNames, 'stored')}`;
}

/** Passes a stored feed to `write` as CSV in key order, a page at a time. Importing the result changes nothing. */
export async function dumpFeed(
  db: Db,
  companyId: number,
  name: DumpName,
  write: (text: string) => unknown,
): Promise<void> {
  const columns = name === 'pins' ? PIN_COLUMNS : feeds[name].columns;
  const columnNames = columns.map((column) => column.name);
  const writeRows = (rows: string[][]) =>
    write(`${Papa.unparse(rows, { newline: '\n', escapeFormulae: FORMULA_PATTERN })}\n`);

  await writeRows([columnNames]);
  await db.transaction(async (transaction) => {
    await transaction.execute(sql`declare dumped no scroll cursor for ${selectRows(companyId, name, columnNames)}`);
    while (true) {
      const { rows } = await transaction.execute<StoredRow>(sql.raw(`fetch ${PAGE_SIZE} from dumped`));
      if (rows.length === 0) return;
      await writeRows(rows.map((row) => columns.map((column) => formatStoredValue(row, column))));
    }
  });
}
