import { z } from 'zod';
import * as f from '../records/fields';
import { erpDocument } from '../records/ledger';

export const DOCUMENT_PDF_PATH = '/documents/pdf';

/** The `Keywords` entry of a courtesy copy's PDF metadata, which jsPDF writes just before the cross-reference table. */
export const COURTESY_COPY_KEYWORD = 'aco-courtesy-copy';

/** Sent as the query string, because document numbers and customer codes may contain slashes. */
export const documentKey = z
  .object(f.shapeOf(erpDocument))
  .pick({ customerCode: true, date: true, type: true, number: true });
export type DocumentKey = z.infer<typeof documentKey>;

export function buildDocumentPdfPath({ customerCode, date, type, number }: DocumentKey): string {
  const parameters = Object.entries({ customerCode, date, type, number });
  return `${DOCUMENT_PDF_PATH}?${parameters.map(([name, value]) => `${name}=${encodeURIComponent(value)}`).join('&')}`;
}
