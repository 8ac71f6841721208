import { stat } from 'node:fs/promises';
import type { StoredCompany } from '../../companies/tables';
import type { Context } from '../../context';
import { storeFile } from '../../media/media-store';
import { storeImage } from '../../media/store-image';
import { createFeedPart, type BatchEntry, type FeedRecord, type MediaEntry } from './connector';
import type { Problem } from './problems';

const CONCURRENCY = 8;

const messages = {
  empty: { en: 'The file is empty.', it: 'Il file è vuoto.' },
  'not-an-image': {
    en: 'The file is not a complete JPEG, PNG, WebP or GIF image.',
    it: 'Il file non è un’immagine JPEG, PNG, WebP o GIF completa.',
  },
  'too-many-pixels': { en: 'The image is over 50 megapixels.', it: 'L’immagine supera i 50 megapixel.' },
};

/**
 * Stores the media among `entries`, and passes the other entries on, followed by the rows that refer to the media.
 * Document PDFs have no rows of their own: their hashes are added to `pdfHashesByName`.
 */
export async function* storeMedia(
  context: Context,
  company: StoredCompany,
  entries: AsyncIterable<BatchEntry> | Iterable<BatchEntry>,
  pdfHashesByName: Map<string, string>,
  onFile: (file: string) => void,
): AsyncGenerator<Exclude<BatchEntry, MediaEntry>> {
  const records = { images: [] as FeedRecord[], attachments: [] as FeedRecord[] };
  const problems: Problem[] = [];

  async function storeEntry(entry: MediaEntry): Promise<keyof typeof messages | undefined> {
    const { content } = entry;
    const bytes = typeof content === 'string' ? (await stat(content)).size : content.length;
    if (bytes === 0) return 'empty';
    if (entry.kind === 'image') {
      const image = await storeImage(context, company, content);
      if (!image.ok) return image.problem;
      records.images.push({ item_code: entry.itemCode, hash: image.hash });
    } else if (entry.kind === 'attachment') {
      const hash = await storeFile(context, company, 'attachments', content);
      records.attachments.push({ item_code: entry.itemCode, name: entry.name, hash, bytes });
    } else {
      pdfHashesByName.set(entry.name, await storeFile(context, company, 'documents', content));
    }
  }

  async function storeOrReport(entry: MediaEntry): Promise<void> {
    const problem = await storeEntry(entry);
    if (problem) problems.push({ file: entry.file, row: null, column: null, message: messages[problem] });
    onFile(entry.file);
  }

  const queue: MediaEntry[] = [];
  const flushQueue = () => Promise.all(queue.splice(0).map(storeOrReport));
  for await (const entry of entries) {
    if (!('content' in entry)) yield entry;
    else if (queue.push(entry) === CONCURRENCY) await flushQueue();
  }
  await flushQueue();

  for (const problem of problems) yield { kind: 'problem', problem };
  for (const feed of ['images', 'attachments'] as const) {
    if (records[feed].length === 0) continue;
    yield createFeedPart({ feed, source: 'media', mode: 'partial', file: `${feed}/` }, records[feed]);
  }
}
