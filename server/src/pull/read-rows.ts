import { decimalKinds, isDecimalKind, unscaleDecimal } from '@aco/domain/decimal';
import { customerFieldOf, recordType, type RecordName } from '@aco/domain/records/all';
import { and, or, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../db/connect';
import type { Changes } from './changes';
import { keyColumns, listOf, named } from './record-sql';
import { writtenBy, writtenSince, type Snapshot } from './snapshot';
import { shareOf, type Viewer } from './visibility';

export interface Window {
  db: Db;
  viewer: Viewer;
  /** Null in a first download, which takes every row. */
  changes: Changes | null;
  until: Snapshot;
}

/** Rows as the JSON text that goes on the wire, and the sort values of the last one. */
interface Rows {
  json: string;
  count: number;
  last: unknown[];
}

type ReadRows = (window: Window, record: RecordName, after: unknown[] | null, limit: number) => Promise<Rows | null>;

function wireRow(record: RecordName, fieldNames: readonly string[], viewer: Viewer): SQL {
  const { fields } = recordType(record);
  const masks = shareOf(record, viewer.role)?.masks;
  const values = fieldNames.map((name) => {
    const value = masks?.[name]?.(viewer) ?? named(name);
    const kind = fields[name]?.kind ?? '';
    return isDecimalKind(kind) ? sql`((${value}) * ${sql.raw(`1e${decimalKinds[kind].scale}`)})::bigint` : value;
  });
  return sql`json_build_array(${listOf(values)})::text`;
}

const beyond = (order: SQL[], after: unknown[] | null) =>
  after ? sql`(${listOf(order)}) > (${listOf(after.map((value) => sql`${value}`))})` : undefined;

/** PostgreSQL writes the JSON. The server parses only the last row, which follows the last tab: JSON escapes all others. */
async function gather(db: Db, rows: SQL, lastSortValues: SQL) {
  const result = await db.execute<{ lines: string | null; count: number; last: unknown[] }>(
    sql`select string_agg(line, ',' || chr(9)) as lines, count(*)::int as count, ${lastSortValues} as last from (${rows}) page`,
  );
  const [page] = result.rows;
  if (!page?.lines) return null;
  const lastRow = JSON.parse(page.lines.slice(page.lines.lastIndexOf('\t') + 1)) as unknown[];
  return { json: `[${page.lines}]`, count: page.count, last: page.last, lastRow };
}

/** The rows that changed, and all those of customers who moved. Undefined if there can be none. */
function wanted(record: RecordName, { since, lowestXid, moved }: Changes): SQL | undefined {
  const customerField = customerFieldOf(record);
  return or(
    lowestXid[record] ? and(sql`xid >= ${lowestXid[record]}`, writtenSince(since)) : undefined,
    customerField && moved.length > 0 ? sql`${named(customerField)} = any(${sql.param(moved)})` : undefined,
  );
}

export const readPuts: ReadRows = async ({ db, viewer, changes, until }, record, after, limit) => {
  const chosen = changes ? wanted(record, changes) : sql`true`;
  if (!chosen) return null;

  const { fields, key } = recordType(record);
  const fieldNames = Object.keys(fields);
  const order = [sql`xid`, ...keyColumns(record)];
  const visible = shareOf(record, viewer.role)?.rows?.(viewer);
  const rows = await gather(
    db,
    sql`select xid, ${wireRow(record, fieldNames, viewer)} as line from (
          select * from ${named(record)}
          where company_id = ${viewer.companyId} and ${and(chosen, writtenBy(until), visible, beyond(order, after))}
          order by ${listOf(order)} limit ${limit}
        ) chosen`,
    sql`array[max(xid)]`,
  );
  if (!rows) return null;

  const lastKey = key.map((name) => {
    const [value, kind] = [rows.lastRow[fieldNames.indexOf(name)], fields[name]?.kind ?? ''];
    return isDecimalKind(kind) ? unscaleDecimal(kind, Number(value)) : value;
  });
  return { ...rows, last: [...rows.last, ...lastKey] };
};

export const readDeletes: ReadRows = async ({ db, viewer, changes, until }, record, after, limit) => {
  if (!changes?.lowestXid.tombstones) return null;

  const order = [sql`xid`, sql`seq`];
  const visible = shareOf(record, viewer.role)?.rows?.(viewer) ?? sql`true`;
  return gather(
    db,
    sql`select xid, seq, gone.line from tombstones, lateral (
          select ${wireRow(record, recordType(record).key, viewer)} as line
          from jsonb_populate_record(null::${named(record)}, tombstones."row") where ${visible}
        ) gone
        where company_id = ${viewer.companyId} and record = ${record} and xid >= ${changes.lowestXid.tombstones}
          and ${and(writtenSince(changes.since), writtenBy(until), beyond(order, after))}
        order by xid, seq limit ${limit}`,
    sql`max(array[xid, seq])`,
  );
};
