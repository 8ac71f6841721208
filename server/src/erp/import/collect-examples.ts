import { recordType } from '@aco/domain/records/all';
import { snakeCase } from '@aco/domain/records/fields';
import { sql } from 'drizzle-orm';
import { currentXid } from '../../db/columns';
import type { Db } from '../../db/connect';
import { listOf, named } from '../../pull/record-sql';
import { tombstones } from '../../pull/tables';
import { feeds, type FeedName } from './feeds';
import { formatStoredValue, type StoredRow } from './format-stored-value';
import type { RowExample } from './import-result';
import { listColumns } from './stage-sql';

const EXAMPLE_COUNT = 5;
const SCANNED_ROW_COUNT = 200;
const MAX_VALUE_LENGTH = 80;

/**
 * Returns a few of the rows that `transaction` has added, changed and withdrawn in `feed`. `committed` is any other
 * connection, which still sees the rows as they were.
 */
export async function collectExamples(
  transaction: Db,
  committed: Db,
  companyId: number,
  feed: FeedName,
): Promise<RowExample[]> {
  const { record, columns } = feeds[feed];
  if (!record) return [];
  const key = recordType(record).key.map(snakeCase);
  const isWrittenNow = sql`company_id = ${companyId} and xid = (select ${currentXid})`;
  const { rows: written } = await transaction.execute<StoredRow>(sql`
    select * from ${named(record)} where ${isWrittenNow} order by ${listColumns(key)} limit ${SCANNED_ROW_COUNT}`);
  const { rows: deleted } = await transaction.execute<{ row: StoredRow }>(sql`
    select "row" from ${tombstones} where ${isWrittenNow} and record = ${record} limit ${EXAMPLE_COUNT}`);

  const getKeyValues = (row: StoredRow) => key.map((column) => String(row[column]));
  const keyTuples = [...written, ...deleted.map(({ row }) => row)].map((row) => sql`${getKeyValues(row)}`);
  if (keyTuples.length === 0) return [];
  const { rows: previous } = await committed.execute<StoredRow>(sql`
    select * from ${named(record)} where company_id = ${companyId} and (${listColumns(key)}) in (${listOf(keyTuples)})`);

  const formatRow = (row: StoredRow) =>
    columns.map((column) => [...formatStoredValue(row, column)].slice(0, MAX_VALUE_LENGTH).join(''));
  const findSameRow = (rows: StoredRow[], row: StoredRow) =>
    rows.find((other) => key.every((column) => other[column] === row[column]));
  const examples = written.map((row): RowExample => {
    const previousRow = findSameRow(previous, row);
    return previousRow
      ? { change: 'changed', values: formatRow(row), previousValues: formatRow(previousRow) }
      : { change: 'added', values: formatRow(row) };
  });
  for (const row of previous)
    if (!findSameRow(written, row)) examples.push({ change: 'removed', values: formatRow(row) });
  return ['added', 'changed', 'removed'].flatMap((change) =>
    examples.filter((example) => example.change === change).slice(0, EXAMPLE_COUNT),
  );
}
