import { createWriteStream } from 'node:fs';
import { open } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { limits } from '@aco/domain/limits';
import * as f from '@aco/domain/records/fields';
import { z } from 'zod';
import { createFeedPart, type BatchEntry, type FeedRecord, type FileConnector } from '../../import/connector';
import { sheetFeedNames, type SheetFeedName } from '../../import/feeds';
import { BrokenFileError } from '../../import/problems';
import { TRYTON } from '../connections';

// Tryton's data is written to a file of JSON lines, and then imported like any other file. So a slow Tryton does not
// hold the import lock, and confirming a held batch publishes exactly the data that was reviewed.

export const SNAPSHOT_FILE_NAME = 'tryton-snapshot.jsonl';

/** Names Tryton in problems and in the log. */
export const TRYTON_LABEL = 'Tryton';

const messageText = f.storableText(limits.noteLength);

const entrySchema = z.union([
  z.object({
    feed: z.enum(sheetFeedNames),
    mode: z.enum(['full', 'partial', 'delete']),
    records: z.array(z.record(z.string(), z.union([z.string(), z.number()]).nullish())),
  }),
  z.object({ feed: z.enum(sheetFeedNames), problem: z.object({ en: messageText, it: messageText }) }),
]);

export type SnapshotEntry = z.infer<typeof entrySchema>;

export const createFullEntry = (feed: SheetFeedName, records: FeedRecord[]): SnapshotEntry => ({
  feed,
  mode: 'full',
  records,
});

export async function writeSnapshot(path: string, entries: AsyncIterable<SnapshotEntry>): Promise<void> {
  async function* serializeEntries() {
    for await (const entry of entries) yield `${JSON.stringify(entry)}\n`;
  }
  await pipeline(serializeEntries, createWriteStream(path));
}

function parseEntry(line: string): SnapshotEntry {
  try {
    return entrySchema.parse(JSON.parse(line));
  } catch {
    throw new BrokenFileError(SNAPSHOT_FILE_NAME, { en: 'The file is damaged.', it: 'Il file è danneggiato.' });
  }
}

async function* readSnapshot(path: string): AsyncGenerator<BatchEntry> {
  const rowCounts = new Map<SheetFeedName, number>();
  const handle = await open(path);
  try {
    for await (const line of handle.readLines()) {
      const entry = parseEntry(line);
      const file = `${TRYTON_LABEL} ${entry.feed}`;
      if ('problem' in entry) {
        yield { kind: 'problem', problem: { file, row: null, column: null, message: entry.problem } };
      } else {
        const rowCount = rowCounts.get(entry.feed) ?? 0;
        rowCounts.set(entry.feed, rowCount + entry.records.length);
        yield createFeedPart({ feed: entry.feed, mode: entry.mode, source: TRYTON, file }, entry.records, rowCount + 1);
      }
    }
  } finally {
    await handle.close();
  }
}

export const trytonSnapshotConnector: FileConnector = {
  acceptsFile: (file) => file.name === SNAPSHOT_FILE_NAME,
  async *readEntries(files) {
    yield { kind: 'container', name: TRYTON_LABEL };
    for (const file of files) yield* readSnapshot(file.path);
  },
};
