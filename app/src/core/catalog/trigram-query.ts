import { sql } from 'drizzle-orm';
import type { Db } from '../db/store';

/** A word that starts more trigrams than this is too common for the index to be faster than a scan. */
const MAX_ALTERNATIVE_COUNT = 32;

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

/** Matches every trigram that starts with `shortWord`. Returns '' if there are too many. */
async function expandShortWord(db: Db, shortWord: string): Promise<string> {
  const trigrams = await db.values<[string]>(sql`
    select term from catalog_trigrams where term >= ${shortWord} and term <= ${`${shortWord}\u{10ffff}`}
    limit ${MAX_ALTERNATIVE_COUNT + 1}`);
  if (trigrams.length > MAX_ALTERNATIVE_COUNT) return '';
  // Folded text has no punctuation, so "???" matches nothing.
  return `(${trigrams.flat().map(quoteTerm).join(' OR ') || '"???"'})`;
}

/** Builds an FTS5 query that every entry containing all the folded `words` matches; '' if none has three characters. */
export function buildTrigramQuery(words: readonly string[]): string {
  return [...new Set(words.flatMap(listCoveringTrigrams))].map(quoteTerm).join(' AND ');
}

/** The same for `words` of one or two characters; '' if they are too common for the index to help. */
export async function buildShortWordQuery(db: Db, words: readonly string[]): Promise<string> {
  const maxLength = Math.max(...words.map((word) => word.length));
  const clauses: string[] = [];
  for (const word of new Set(words)) if (word.length === maxLength) clauses.push(await expandShortWord(db, word));
  return clauses.filter(Boolean).join(' AND ');
}

export async function hasMoreHits(db: Db, trigramQuery: string, hitCount: number): Promise<boolean> {
  const rows = await db.values(sql`select 1 from catalog_search(${trigramQuery}) limit 1 offset ${hitCount}`);
  return rows.length > 0;
}
