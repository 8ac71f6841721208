import { foldText } from '@aco/domain/fold-text';
import { and, eq } from 'drizzle-orm';
import type { StoredCompany } from '../../../companies/tables';
import type { Db } from '../../../db/connect';
import { agents, orders } from '../../../db/tables';
import { createFeedPart, type BatchEntry, type BatchFile, type FeedRecord } from '../../import/connector';
import { quoteValue } from '../../import/problems';
import { createCustomerResolver, type CustomerResolver } from '../../sales-documents/customer-resolver';
import { convertDocumentGroups, createDocumentEntries } from '../../sales-documents/document-entries';
import { reportInvalidDocument } from '../../sales-documents/document-problems';
import { findEmbeddedPdf } from '../../sales-documents/embedded-pdf';
import { getDocumentKey } from '../../sales-documents/sales-document';
import { readStoredDocuments, type StoredDocuments } from '../../sales-documents/stored-documents';
import { readXmlRecords, type XmlRecord } from '../../xml/read-xml-records';
import { getText } from '../../xml/xml-element';
import { createFileSource } from '../../xml/xml-source';
import { ORDER_ID_ELEMENT, ORDER_TYPE, OWN_CREATOR } from '../format';
import { EASYFATT } from '../settings';
import { createLedgerParts } from './ledger-parts';
import {
  getDocumentNumber,
  parseCustomer,
  parseDocument,
  type AgentMatcher,
  type EasyfattDocument,
} from './parse-document';

const typesByCode = new Map<string, EasyfattDocument['type']>([
  ['D', 'delivery_note'],
  ['N', 'credit_note'],
  ...['I', 'F', 'J', 'O', 'P'].map((code) => [code, 'invoice'] as const),
]);

interface BatchState {
  matchAgent: AgentMatcher;
  customers: CustomerResolver;
  unansweredOrderIds: Set<string>;
  orderReplies: FeedRecord[];
}

async function createBatchState(db: Db, company: StoredCompany): Promise<BatchState> {
  const agentRows = await db.select().from(agents).where(eq(agents.companyId, company.id));
  const agentCodes = new Map(agentRows.flatMap(({ code, name }) => [code, name].map((text) => [foldText(text), code])));
  const unansweredOrders = await db
    .select({ id: orders.id })
    .from(orders)
    .where(and(eq(orders.companyId, company.id), eq(orders.status, 'sent'), eq(orders.exportTarget, EASYFATT)));
  return {
    matchAgent: (name) => name && (agentCodes.get(foldText(name)) ?? ''),
    customers: await createCustomerResolver(db, company, EASYFATT),
    unansweredOrderIds: new Set(unansweredOrders.map((order) => order.id)),
    orderReplies: [],
  };
}

function reportSkippedType(file: string, typeCode: string): BatchEntry {
  const message = {
    en: `Documents of type ${quoteValue(typeCode)} are skipped: only customers’ orders, delivery notes, invoices and credit notes are read.`,
    it: `I documenti di tipo ${quoteValue(typeCode)} sono esclusi: si leggono solo ordini cliente, DDT, fatture e note di credito.`,
  };
  return { kind: 'problem', problem: { file, row: null, column: 'DocumentType', message } };
}

async function readDocument(file: string, { element, root }: XmlRecord, state: BatchState) {
  const number = getDocumentNumber(element);
  const typeCode = getText(element, 'DocumentType') || ORDER_TYPE;
  const type = typesByCode.get(typeCode);
  if (!type && typeCode !== ORDER_TYPE) return [reportSkippedType(file, typeCode)];

  // Only a document that Easyfatt wrote proves that it has taken the order.
  const orderId = getText(element, ORDER_ID_ELEMENT);
  if (root.attributes.Creator !== OWN_CREATOR && state.unansweredOrderIds.delete(orderId)) {
    state.orderReplies.push({ order_id: orderId, status: 'accepted', erp_number: number });
  }
  try {
    if (!type) {
      const customer = parseCustomer(element, state.matchAgent);
      if (customer.customerCode) state.customers.resolveCode(customer);
      return [];
    }
    const document = parseDocument(element, { file, type }, state.matchAgent);
    const pdf = await findEmbeddedPdf(file, [getText(element, 'Pdf')]);
    return [
      { ...document, customerCode: state.customers.resolveCode(document), pdf: pdf?.name ?? '' },
      ...(pdf ? [pdf] : []),
    ];
  } catch (error) {
    return [reportInvalidDocument(error, { file, number })];
  }
}

/** An export may omit the PDFs. A stored PDF applies while the document's customer and total are unchanged. */
function keepStoredPdf(document: EasyfattDocument, storedByKey: StoredDocuments): EasyfattDocument {
  const stored = storedByKey.get(getDocumentKey(document));
  const isUnchanged = stored?.customerCode === document.customerCode && stored.total === document.total;
  return isUnchanged && !document.pdf ? { ...document, pdf: stored.pdf } : document;
}

/** An export is a selection of documents, so it replaces those that it has and withdraws no others. */
export async function* readDocuments(files: BatchFile[], db: Db, company: StoredCompany): AsyncGenerator<BatchEntry> {
  const state = await createBatchState(db, company);
  async function* readFiles(): AsyncGenerator<EasyfattDocument | BatchEntry> {
    for (const file of files) {
      for await (const record of readXmlRecords(createFileSource(file), ['Document'])) {
        yield* await readDocument(file.name, record, state);
      }
      yield* state.customers.takeParts(file.name);
      if (state.orderReplies.length === 0) continue;
      yield createFeedPart(
        { feed: 'order_replies', source: EASYFATT, mode: 'partial', file: file.name },
        state.orderReplies.splice(0),
      );
    }
  }
  yield* convertDocumentGroups<EasyfattDocument>(readFiles(), async function* (group, file) {
    const storedByKey = await readStoredDocuments(db, company.id, group);
    const documents = group.map((document) => keepStoredPdf(document, storedByKey));
    yield* createDocumentEntries({ source: EASYFATT, mode: 'partial', file }, documents);
    yield* createLedgerParts(documents, storedByKey, file);
  });
}
