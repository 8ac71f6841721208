import type { BatchEntry } from '../import/connector';
import { quoteValue, type Message } from '../import/problems';
import { InvalidValueError } from '../xml/xml-values';
import { getDocumentKey, type SalesDocument } from './sales-document';

export const numberConflict: Message = {
  en: 'A different document has the same type, year and number. The first one is kept.',
  it: 'Un documento diverso ha lo stesso tipo, anno e numero. Resta il primo.',
};

export function createDocumentProblem(
  { file, number }: Pick<SalesDocument, 'file' | 'number'>,
  reason: Message,
  column: string | null = null,
): BatchEntry {
  const message = {
    en: `Document ${quoteValue(number)} is skipped. ${reason.en}`,
    it: `Il documento ${quoteValue(number)} è escluso. ${reason.it}`,
  };
  return { kind: 'problem', problem: { file, row: null, column, message } };
}

/** Turns an `InvalidValueError` into a problem, and rethrows any other error. */
export function reportInvalidDocument(error: unknown, document: Pick<SalesDocument, 'file' | 'number'>): BatchEntry {
  if (!(error instanceof InvalidValueError)) throw error;
  return createDocumentProblem(document, error.reason, error.elementName);
}

/** Returns a function that compares a document with the earlier ones of its batch, by type, year and number. */
export function createDuplicateDetector(): (document: SalesDocument) => 'new' | 'copy' | 'conflict' {
  const summariesByKey = new Map<string, string>();
  return (document) => {
    const { date, total, customerCode, buyer } = document;
    const key = getDocumentKey(document);
    const summary = [date, total, customerCode || buyer.vatNumber || buyer.taxCode].join();
    const earlierSummary = summariesByKey.get(key);
    if (earlierSummary) return earlierSummary === summary ? 'copy' : 'conflict';
    summariesByKey.set(key, summary);
    return 'new';
  };
}
