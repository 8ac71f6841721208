import { foldText } from '@aco/domain/fold-text';
import { sql, type Name } from 'drizzle-orm';
import type { Db } from '../db/store';

const ROWS_PER_SCAN = 10_000;

/** Bounds the nesting of `replace` calls, which SQLite limits. */
const REPLACEMENTS_PER_STATEMENT = 64;

/** The surrounding letters keep `foldText` from trimming whitespace. */
const foldCharacter = (character: string) => foldText(`a${character}a`).slice(1, -1);

/** Returns the distinct characters in `column` that `foldText` changes, except ASCII capitals. */
async function listFoldableCharacters(db: Db, table: Name, column: Name): Promise<string[]> {
  const characters = new Set<string>();
  for (let lastRowid = 0; ; lastRowid += ROWS_PER_SCAN) {
    const [row] = await db.values<[string | null]>(
      sql`select group_concat(${column} || ' ', '') from ${table} where rowid > ${lastRowid} and rowid <= ${lastRowid + ROWS_PER_SCAN}`,
    );
    if (!row?.[0]) return [...characters].filter((character) => foldCharacter(character) !== character);
    for (const character of new Set(row[0].replace(/[a-zA-Z0-9 ]+/g, ''))) characters.add(character);
  }
}

/**
 * Applies `foldText` to a column of a table with consecutive rowids, except that runs of spaces are kept.
 * JavaScript folds each distinct character once and SQLite rewrites the rows, because phones have no JIT.
 */
export async function foldColumn(db: Db, tableName: string, columnName: string): Promise<void> {
  const table = sql.identifier(tableName);
  const column = sql.identifier(columnName);
  const pendingCharacters = await listFoldableCharacters(db, table, column);
  do {
    let folded = sql`${column}`;
    for (const character of pendingCharacters.splice(0, REPLACEMENTS_PER_STATEMENT)) {
      folded = sql`replace(${folded}, ${character}, ${foldCharacter(character)})`;
    }
    await db.run(sql`update ${table} set ${column} = trim(lower(${folded}))`);
  } while (pendingCharacters.length > 0);
}
