import { appendFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { recordType, type FieldsOf, type RecordName } from '@aco/domain/records/all';
import { snakeCase, type RowOf } from '@aco/domain/records/fields';
import Papa from 'papaparse';

/** The importer assigns `id` and `position`; no feed has these columns. */
type FeedRow<Name extends RecordName> = Omit<RowOf<FieldsOf<Name>>, 'id' | 'position'>;

export type RowCounts = Partial<Record<RecordName, number>>;

export interface FeedWriter {
  /** Properties that are not columns of the feed are ignored. A feed that gets no rows gets no file. */
  writeRows<Name extends RecordName>(feed: Name, rows: readonly FeedRow<Name>[]): void;
  /** Writes the buffered rows and returns the row count of each feed. */
  close(): RowCounts;
}

const BUFFER_ROW_COUNT = 2000;

const listFields = (feed: RecordName) =>
  Object.keys(recordType(feed).fields).filter((field) => field !== 'id' && field !== 'position');

export function createFeedWriter(outputDirectory: string): FeedWriter {
  const buffers = new Map<RecordName, object[]>();
  const rowCounts: RowCounts = {};

  function flushBuffer(feed: RecordName, rows: object[]): void {
    const path = join(outputDirectory, `${snakeCase(feed)}.csv`);
    const columns = listFields(feed);
    if (!rowCounts[feed]) writeFileSync(path, `${columns.map(snakeCase).join()}\n`);
    appendFileSync(path, `${Papa.unparse(rows, { columns, header: false, newline: '\n' })}\n`);
    rowCounts[feed] = (rowCounts[feed] ?? 0) + rows.length;
    buffers.delete(feed);
  }

  return {
    writeRows(feed, rows) {
      for (const row of rows) {
        const buffer = buffers.get(feed) ?? [];
        buffers.set(feed, buffer);
        buffer.push(row);
        if (buffer.length === BUFFER_ROW_COUNT) flushBuffer(feed, buffer);
      }
    },
    close() {
      for (const [feed, rows] of buffers) flushBuffer(feed, rows);
      return rowCounts;
    },
  };
}
