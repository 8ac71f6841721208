import Papa from 'papaparse';
import type { StoredCompany } from '../../companies/tables';
import type { CustomerDocument, OrderDocument } from './export-documents';

/** What a spreadsheet would evaluate. A sign followed only by digits and separators, like a phone number, is harmless. */
export const FORMULA_PATTERN = /^(?:[=@\t\r]|[+-](?![\d ()./-]*$))/;

/** One row for each line, repeating the header. The signature is a drawing, and exceeds a spreadsheet's cell size. */
const flattenOrder = ({ lines, signature, ...header }: OrderDocument) =>
  lines.map((line, index) => ({ ...header, line_number: index + 1, ...line }));

export function serializeDocument(
  document: OrderDocument | CustomerDocument,
  format: StoredCompany['exportFormat'],
): string {
  if (format === 'json') return `${JSON.stringify(document, null, 2)}\n`;
  const rows: object[] = 'lines' in document ? flattenOrder(document) : [document];
  return `${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}
