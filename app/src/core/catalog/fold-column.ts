import { foldText } from '@aco/domain/fold-text';
import { sql } from 'drizzle-orm';
import type { Db } from '../db/store';

const ASCII_SEPARATORS = '\t\n\r!"#$%&\'()*+,-./:;<=>?@[\\]^_`{|}~';

/** Bounds the nesting of `replace` calls, which SQLite limits. */
const REPLACEMENTS_PER_STATEMENT = 64;

/** The surrounding letters keep `foldText` from trimming whitespace. */
const foldCharacter = (character: string) => foldText(`a${character}a`).slice(1, -1);

/**
 * Applies `foldText` to every value of a column, except that runs of spaces are kept.
 * JavaScript folds each distinct character once and SQLite rewrites the rows, because phones have no JIT.
 */
export async function foldColumn(db: Db, tableName: string, columnName: string): Promise<void> {
  const table = sql.identifier(tableName);
  const column = sql.identifier(columnName);
  const [row] = await db.values<[string | null]>(
    sql`select group_concat(${column}, '') from ${table} where length(${column}) < octet_length(${column})`,
  );
  const nonAsciiText = (row?.[0] ?? '').replace(/[ -~]+/g, '');
  const characters = [...new Set(ASCII_SEPARATORS + nonAsciiText)].filter((each) => foldCharacter(each) !== each);

  for (let start = 0; start < characters.length; start += REPLACEMENTS_PER_STATEMENT) {
    let folded = sql`${column}`;
    for (const character of characters.slice(start, start + REPLACEMENTS_PER_STATEMENT)) {
      folded = sql`replace(${folded}, ${character}, ${foldCharacter(character)})`;
    }
    await db.run(sql`update ${table} set ${column} = trim(lower(${folded}))`);
  }
}
