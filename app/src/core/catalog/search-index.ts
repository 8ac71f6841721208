import { sql, type SQL } from 'drizzle-orm';
import type { Db } from '../db/store';
import { foldColumn } from './fold-column';

/** The distance between entry ids after a rebuild, which leaves room to insert later items in name order. */
const ID_SPACING = 2 ** 16;

/** With the trailing spaces every character starts a trigram, which is how shorter words are looked up. */
const indexedText = sql`name_key || ' ' || code_key || '  '`;

const trigramIndex = sql`fts5(text, tokenize = 'trigram case_sensitive 1', content = '', detail = none, columnsize = 0)`;

/** Computes the index keys of the active items that meet `condition`, in `catalog_staged_items`. */
async function stageItems(db: Db, condition: SQL): Promise<void> {
  await db.run(sql`
    create temp table catalog_staged_items as
    select code, name as name_key, code as code_key, category,
      nullif(ltrim(barcode, '0'), '') as barcode_key, nullif(ltrim(pack_barcode, '0'), '') as pack_barcode_key
    from items where active and ${condition}`);
  await foldColumn(db, 'catalog_staged_items', 'name_key');
  await foldColumn(db, 'catalog_staged_items', 'code_key');
  await db.run(sql`update catalog_staged_items set code_key = replace(code_key, ' ', '') where instr(code_key, ' ')`);
}

/**
 * Spreads the staged items evenly over the ids that are free between their neighbours in name order.
 * Returns false if a gap has too few free ids.
 */
async function allocateIds(db: Db): Promise<boolean> {
  await db.run(sql`
    create temp table catalog_sorted_items as
    select *, coalesce((
      select id from catalog_entries entry where (entry.name_key, entry.code) < (staged.name_key, staged.code)
      order by entry.name_key desc, entry.code desc limit 1
    ), 0) as previous_id
    from catalog_staged_items staged order by name_key, code`);
  await db.run(sql`
    create temp table catalog_id_gaps as
    select previous_id, min(rowid) as first_rowid, max(rowid) as last_rowid, coalesce(
      ((select min(id) from catalog_entries where id > previous_id) - previous_id) / (count(*) + 1),
      ${sql.raw(String(ID_SPACING))}
    ) as spacing
    from catalog_sorted_items group by previous_id`);
  const fullGaps = await db.values(sql`select 1 from catalog_id_gaps where spacing = 0 limit 1`);
  return fullGaps.length === 0;
}

async function insertEntries(db: Db): Promise<void> {
  const id = sql`gap.previous_id + spacing * (item.rowid - first_rowid + 1)`;
  const from = sql`catalog_id_gaps gap cross join catalog_sorted_items item on item.rowid between first_rowid and last_rowid`;
  const columns = sql`code, name_key, code_key, category, barcode_key, pack_barcode_key`;
  await db.run(sql`insert into catalog_entries (id, ${columns}) select ${id}, ${columns} from ${from}`);
  await db.run(sql`insert into catalog_search (rowid, text) select ${id}, ${indexedText} from ${from}`);
}

/** Adds the terms of an FTS5 table to `catalog_trigrams`. */
async function countTrigrams(db: Db, schema: SQL, table: SQL): Promise<void> {
  await db.run(sql`create virtual table temp.catalog_terms using fts5vocab(${schema}, ${table}, row)`);
  await db.run(sql`
    insert into catalog_trigrams (trigram, entry_count) select term, doc from catalog_terms where true
    on conflict do update set entry_count = entry_count + excluded.entry_count`);
  await db.run(sql`drop table catalog_terms`);
}

/** Indexes the staged items once more on their own, so that the whole of `catalog_search` need not be read. */
async function countStagedTrigrams(db: Db): Promise<void> {
  await db.run(sql`create virtual table temp.catalog_staged_search using ${trigramIndex}`);
  await db.run(sql`
    insert into catalog_staged_search (rowid, text) select rowid, ${indexedText} from catalog_staged_items`);
  await countTrigrams(db, sql`temp`, sql`catalog_staged_search`);
  await db.run(sql`drop table catalog_staged_search`);
}

async function dropTemporaryTables(db: Db): Promise<void> {
  await db.run(sql`drop table catalog_staged_items`);
  await db.run(sql`drop table catalog_sorted_items`);
  await db.run(sql`drop table catalog_id_gaps`);
}

/** Creating an index from all of its rows is several times as fast as updating it for each one. */
async function runWithoutEntryIndexes(db: Db, write: (db: Db) => Promise<void>): Promise<void> {
  const indexes = await db.values<[name: string, definition: string]>(
    sql`select name, sql from sqlite_schema where type = 'index' and tbl_name = 'catalog_entries'`,
  );
  for (const [name] of indexes) await db.run(sql`drop index ${sql.identifier(name)}`);
  await write(db);
  for (const [, definition] of indexes) await db.run(sql.raw(definition));
}

export async function rebuildSearchIndex(db: Db): Promise<void> {
  await db.run(sql`delete from catalog_entries`);
  await db.run(sql`delete from catalog_trigrams`);
  await db.run(sql`drop table if exists catalog_search`);
  await db.run(sql`create virtual table catalog_search using ${trigramIndex}`);
  await stageItems(db, sql`true`);
  await allocateIds(db);
  await runWithoutEntryIndexes(db, insertEntries);
  await db.run(sql`insert into catalog_search (catalog_search) values ('optimize')`);
  await countTrigrams(db, sql`main`, sql`catalog_search`);
  await dropTemporaryTables(db);
}

/** Reindexes the items in the subquery `itemCodes`. Returns false if the index must be rebuilt instead. */
export async function updateSearchIndex(db: Db, itemCodes: SQL): Promise<boolean> {
  await stageItems(db, sql`code in ${itemCodes}`);
  // Most changes, such as a new price, leave an item's entry as it is. `+` makes SQLite look the entry up by code.
  const isChanged = sql`code in ${itemCodes} and code not in (
    select code from catalog_staged_items staged cross join catalog_entries entry using (code)
    where (staged.name_key, staged.category, staged.barcode_key, staged.pack_barcode_key)
      is (+entry.name_key, +entry.category, +entry.barcode_key, +entry.pack_barcode_key))`;
  await db.run(sql`
    insert into catalog_search (catalog_search, rowid, text)
    select 'delete', id, ${indexedText} from catalog_entries where ${isChanged} order by id`);
  await db.run(sql`delete from catalog_entries where ${isChanged}`);
  await db.run(sql`delete from catalog_staged_items where code in (select code from catalog_entries)`);

  const hasFreeIds = await allocateIds(db);
  if (hasFreeIds) {
    await insertEntries(db);
    await countStagedTrigrams(db);
  }
  await dropTemporaryTables(db);
  return hasFreeIds;
}
