import { sql } from 'drizzle-orm';
import type { Db } from '../db/store';

/** A word that starts more trigrams than this is too common for the index to be faster than a scan. */
const MAX_ALTERNATIVE_COUNT = 40;

/** Returns the fewest trigrams that cover `word`; none if it has one or two characters. */
function listCoveringTrigrams(word: string): string[] {
  const characters = [...word];
  if (characters.length < 3) return [];
  return Array.from({ length: Math.ceil(characters.length / 3) }, (_, index) => {
    const start = Math.min(index * 3, characters.length - 3);
    return characters.slice(start, start + 3).join('');
  });
}

const quoteTerm = (term: string) => `"${term}"`;

/** Returns the trigrams that start with the rarest of `shortWords`, or null if every word starts too many. */
async function expandRarestWord(db: Db, shortWords: readonly string[]): Promise<string[] | null> {
  // Folded text has no punctuation, so "???" matches nothing.
  const [row] = await db.values<[string]>(sql`
    select json_group_array(coalesce(trigram, '???')) from json_each(${JSON.stringify(shortWords)}) word
    left join catalog_trigrams on trigram between word.value and word.value || char(0x10ffff)
    group by word.key having count(*) <= ${MAX_ALTERNATIVE_COUNT} order by total(entry_count) limit 1`);
  return row ? (JSON.parse(row[0]) as string[]) : null;
}

/** Builds an FTS5 query that every entry containing all the folded `words` matches; null if the index cannot help. */
export async function buildTrigramQuery(db: Db, words: readonly string[]): Promise<string | null> {
  if (words.length === 0) return null;
  const trigrams = new Set(words.flatMap(listCoveringTrigrams));
  if (trigrams.size > 0) return [...trigrams].map(quoteTerm).join(' AND ');
  const alternatives = await expandRarestWord(db, words);
  return alternatives && alternatives.map(quoteTerm).join(' OR ');
}

export async function hasMoreHits(db: Db, trigramQuery: string, hitCount: number): Promise<boolean> {
  const rows = await db.values(sql`select 1 from catalog_search(${trigramQuery}) limit 1 offset ${hitCount}`);
  return rows.length > 0;
}
