import {
  createFeedPart,
  FILE_RANGE_SEPARATOR,
  type BatchEntry,
  type FeedPart,
  type FeedRecord,
} from '../import/connector';
import { createDocumentProblem, createDuplicateDetector, numberConflict } from './document-problems';
import type { SalesDocument } from './sales-document';

/** Bounds the memory of an import, however many documents it has. */
const MAX_GROUP_ROWS = 5_000;

/** Passes entries on, and hands the distinct documents among `input` to `createEntries` in groups. `file` names a group. */
export async function* convertDocumentGroups<Document extends SalesDocument>(
  input: AsyncIterable<Document | BatchEntry>,
  createEntries: (documents: Document[], file: string) => AsyncIterable<BatchEntry> | Iterable<BatchEntry>,
): AsyncGenerator<BatchEntry> {
  const detectDuplicate = createDuplicateDetector();
  const group: Document[] = [];
  let rowCount = 0;
  function flushGroup() {
    const file = [...new Set([group[0]?.file, group.at(-1)?.file])].join(FILE_RANGE_SEPARATOR);
    rowCount = 0;
    return createEntries(group.splice(0), file);
  }

  for await (const item of input) {
    if ('kind' in item) {
      yield item;
      continue;
    }
    const occurrence = detectDuplicate(item);
    if (occurrence === 'conflict') yield createDocumentProblem(item, numberConflict);
    if (occurrence !== 'new') continue;
    group.push(item);
    rowCount += 1 + item.content.lines.length;
    if (rowCount >= MAX_GROUP_ROWS) yield* flushGroup();
  }
  if (group.length > 0) yield* flushGroup();
}

/** A delivery note is not turnover, and a line with neither an item nor an amount is a comment. */
function listSalesLines({ type, date, number, customerCode, agentCode, content }: SalesDocument): FeedRecord[] {
  if (type === 'delivery_note') return [];
  return content.lines
    .filter((line) => line.itemCode || Number(line.amount) !== 0)
    .map((line) => ({
      date,
      doc_no: number,
      customer_code: customerCode,
      agent_code: agentCode,
      item_code: line.itemCode,
      qty: line.qty,
      unit_price: line.unitPrice,
      discount: line.discount,
      amount: line.amount,
    }));
}

/** Returns the documents, their sales lines and their details. Each document must have its `customerCode`. */
export function createDocumentEntries(
  origin: Pick<FeedPart, 'source' | 'mode' | 'file'>,
  documents: SalesDocument[],
): BatchEntry[] {
  const records = documents.map(({ type, number, date, total, pdf, customerCode }) => ({
    type,
    number,
    date,
    total,
    pdf,
    customer_code: customerCode,
  }));
  return [
    createFeedPart({ ...origin, feed: 'documents' }, records),
    createFeedPart({ ...origin, feed: 'sales_lines' }, documents.flatMap(listSalesLines)),
    { kind: 'document-details', origin: { ...origin, feed: 'documents' }, details: documents },
  ];
}
