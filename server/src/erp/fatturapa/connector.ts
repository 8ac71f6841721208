import { PROVISIONAL_SOURCE, type FileConnector } from '../import/connector';
import { createCustomerResolver } from '../sales-documents/customer-resolver';
import { convertDocumentGroups, createDocumentEntries } from '../sales-documents/document-entries';
import { createDocumentProblem, numberConflict } from '../sales-documents/document-problems';
import { createItemMatcher } from './item-matcher';
import { matchStoredDocuments } from './match-stored-documents';
import { readInvoices } from './read-invoices';

/** Takes every XML file that no earlier connector accepts, so that an unrelated one is named with the reason. */
export const fatturaPaConnector: FileConnector = {
  acceptsFile: (file) => /\.(xml|p7m)$/i.test(file.name),
  async *readEntries(files, { db }, company) {
    const matchItem = await createItemMatcher(db, company.id);
    const customers = await createCustomerResolver(db, company, PROVISIONAL_SOURCE);

    yield* convertDocumentGroups(readInvoices(files, { company, matchItem }), async function* (invoices, file) {
      const { added, supplied, conflicting } = await matchStoredDocuments(db, company.id, invoices);
      yield* conflicting.map((invoice) => createDocumentProblem(invoice, numberConflict));
      const resolved = added.map((invoice) => ({ ...invoice, customerCode: customers.resolveCode(invoice) }));
      yield* customers.takeParts(file);
      yield* createDocumentEntries({ source: PROVISIONAL_SOURCE, mode: 'add-only', file }, [...resolved, ...supplied]);
    });
  },
};
