import type { Db } from '../../db/connect';
import { PROVISIONAL_SOURCE } from '../import/connector';
import { getDocumentKey, type SalesDocument } from '../sales-documents/sales-document';
import { readStoredDocuments } from '../sales-documents/stored-documents';

interface MatchedInvoices {
  /** No stored document has their type, year and number. */
  added: SalesDocument[];
  /** Another source has supplied the document, but perhaps not its lines or its PDF. They take its customer and date. */
  supplied: SalesDocument[];
  /** A different document has their type, year and number. */
  conflicting: SalesDocument[];
}

/** Sorts `invoices` by what is stored under their keys, and leaves out those that were imported before. */
export async function matchStoredDocuments(
  db: Db,
  companyId: number,
  invoices: SalesDocument[],
): Promise<MatchedInvoices> {
  const storedByKey = await readStoredDocuments(db, companyId, invoices);
  const matched: MatchedInvoices = { added: [], supplied: [], conflicting: [] };
  for (const invoice of invoices) {
    const stored = storedByKey.get(getDocumentKey(invoice));
    const hasSameDate = stored?.date === invoice.date;
    const hasSameTotal = stored?.total === invoice.total;
    if (!stored) {
      matched.added.push(invoice);
    } else if (stored.source !== PROVISIONAL_SOURCE && (hasSameDate || hasSameTotal)) {
      matched.supplied.push({ ...invoice, customerCode: stored.customerCode, date: stored.date });
    } else if (!hasSameDate || !hasSameTotal) {
      matched.conflicting.push(invoice);
    }
  }
  return matched;
}
