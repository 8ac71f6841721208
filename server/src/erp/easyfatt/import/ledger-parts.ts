import { canonical, sum } from '@aco/domain/decimal';
import type { ErpDocument } from '@aco/domain/records/ledger';
import { createFeedPart, type FeedPart, type FeedRecord } from '../../import/connector';
import { getDocumentKey } from '../../sales-documents/sales-document';
import type { StoredDocuments } from '../../sales-documents/stored-documents';
import { EASYFATT } from '../settings';
import type { EasyfattDocument } from './parse-document';

/** Payments that fall due on one day are one receivable. */
function listReceivables({ type, payments }: EasyfattDocument): FeedRecord[] {
  const sumAmounts = (selected: typeof payments) => sum(selected.map((payment) => payment.amount));
  const sign = type === 'credit_note' && sumAmounts(payments).gt(0) ? -1 : 1;
  return [...new Set(payments.map((payment) => payment.dueDate))].map((dueDate) => {
    const due = payments.filter((payment) => payment.dueDate === dueDate);
    return {
      due_date: dueDate,
      amount: canonical('money', sumAmounts(due).times(sign)),
      paid: canonical('money', sumAmounts(due.filter((payment) => payment.isPaid))),
    };
  });
}

/** The file does not say whether a commission was paid, so that column keeps its stored value. */
function listCommissions({ agentCode, content, commissionRates }: EasyfattDocument): FeedRecord[] {
  return [...new Set(commissionRates)].flatMap((rate) => {
    if (!agentCode || rate === null || rate === '0') return [];
    const base = sum(content.lines.filter((_, index) => commissionRates[index] === rate).map((line) => line.amount));
    const amount = canonical('money', base.times(rate).div(100));
    return [{ agent_code: agentCode, rate, base: canonical('money', base), amount }];
  });
}

const getDocumentColumns = ({ customerCode, number, date }: ErpDocument): FeedRecord => ({
  customer_code: customerCode,
  doc_no: number,
  doc_date: date,
});

/** The stored versions of the `invoices` whose date or customer has been corrected. */
function listOutdatedVersions(invoices: EasyfattDocument[], storedByKey: StoredDocuments): ErpDocument[] {
  return invoices.flatMap((invoice) => {
    const stored = storedByKey.get(getDocumentKey(invoice));
    return stored && (stored.date !== invoice.date || stored.customerCode !== invoice.customerCode) ? stored : [];
  });
}

/** Partial sales lines replace an earlier version only if it has the same date or the same customer. */
function createSalesDeletion(outdatedVersions: ErpDocument[], file: string): FeedPart {
  const records = outdatedVersions.map(({ customerCode, number, date }) => ({
    customer_code: customerCode,
    doc_no: number,
    date,
  }));
  return createFeedPart({ feed: 'sales_lines', file, source: EASYFATT, mode: 'delete' }, records);
}

/** Replaces the receivables and commissions of the invoices and credit notes among `documents`, and their outdated sales lines. */
export function createLedgerParts(
  documents: EasyfattDocument[],
  storedByKey: StoredDocuments,
  file: string,
): FeedPart[] {
  const invoices = documents.filter(({ type }) => type !== 'delivery_note');
  const outdatedVersions = listOutdatedVersions(invoices, storedByKey);
  const deletions = [...invoices, ...outdatedVersions].map(getDocumentColumns);
  function createParts(feed: 'receivables' | 'commissions', listRecords: (document: EasyfattDocument) => FeedRecord[]) {
    const records = invoices.flatMap((invoice) =>
      listRecords(invoice).map((record) => ({ ...getDocumentColumns(invoice), ...record })),
    );
    return [
      createFeedPart({ feed, file, source: EASYFATT, mode: 'partial' }, records),
      createFeedPart({ feed, file, source: EASYFATT, mode: 'delete' }, deletions),
    ];
  }
  const parts = [...createParts('receivables', listReceivables), ...createParts('commissions', listCommissions)];
  if (outdatedVersions.length > 0) parts.push(createSalesDeletion(outdatedVersions, file));
  return parts;
}
