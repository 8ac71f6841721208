import * as f from '@aco/domain/records/fields';
import { or, sql, type Column, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { usePageState, useTexts } from '../page-state';
import { ButtonLink } from './blocks';
import { kitTexts } from './texts';

const PAGE_SIZE = 50;

/** The query string of a list page. */
export const listQuery = z.object({
  page: z.coerce.number().int().min(1).max(1_000_000).catch(1),
  search: f.name.schema.catch(''),
});

/** Matches rows in which any of `columns` contains `search`, ignoring case. */
export function matchSearch(search: string, columns: Column[]): SQL | undefined {
  const text = search.trim();
  if (!text) return undefined;
  return or(...columns.map((column) => sql`strpos(lower(${column} collate "default"), lower(${text})) > 0`));
}

export interface ResultPage<Row> {
  rows: Row[];
  page: number;
  hasNextPage: boolean;
}

export interface ListProps<Row> {
  query: { search: string; filter?: string };
  result: ResultPage<Row>;
}

/** Runs an ordered drizzle query for one page. */
export async function readPage<Row>(
  query: { limit(count: number): { offset(count: number): PromiseLike<Row[]> } },
  page: number,
): Promise<ResultPage<Row>> {
  const rows = await query.limit(PAGE_SIZE + 1).offset((page - 1) * PAGE_SIZE);
  return { rows: rows.slice(0, PAGE_SIZE), page, hasNextPage: rows.length > PAGE_SIZE };
}

export function Pagination({ page, hasNextPage }: Omit<ResultPage<unknown>, 'rows'>) {
  const { url } = usePageState();
  const texts = useTexts(kitTexts);
  if (page === 1 && !hasNextPage) return null;

  function buildHref(targetPage: number) {
    const parameters = new URLSearchParams(url.searchParams);
    parameters.set('page', String(targetPage));
    return `?${parameters.toString()}`;
  }
  return (
    <nav class="actions" aria-label={texts.pages}>
      {page > 1 && <ButtonLink href={buildHref(page - 1)}>{texts.previousPage}</ButtonLink>}
      <span class="hint">{texts.pageNumber(page)}</span>
      {hasNextPage && <ButtonLink href={buildHref(page + 1)}>{texts.nextPage}</ButtonLink>}
    </nav>
  );
}
