import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import Papa from 'papaparse';

export type FeedRow = Record<string, string | number>;

/** Rows by feed name (`items`, `items.partial`), or raw content by relative path (`images/VT-120.png`). */
export type Feeds = Record<string, FeedRow[] | string | Uint8Array>;

function formatCsv(rows: FeedRow[]): string {
  const columns = [...new Set(rows.flatMap((row) => Object.keys(row)))];
  return `${Papa.unparse(rows, { columns, newline: '\n' })}\n`;
}

/** Writes `feeds` as an ERP export. An empty feed has no columns to infer, so pass its header as raw content. */
export function writeFeedFiles(directory: string, feeds: Feeds): void {
  for (const [name, content] of Object.entries(feeds)) {
    const path = join(directory, Array.isArray(content) ? `${name}.csv` : name);
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, Array.isArray(content) ? formatCsv(content) : content);
  }
}

/** Returns a copy of `rows` with `changes` applied to each row that has all the values of `filter`. */
export function updateRows(rows: FeedRow[], filter: FeedRow, changes: FeedRow): FeedRow[] {
  const matchesFilter = (row: FeedRow) => Object.entries(filter).every(([column, value]) => row[column] === value);
  return rows.map((row) => (matchesFilter(row) ? { ...row, ...changes } : row));
}
