import { canonical, sum } from '@aco/domain/decimal';
import { createFeedPart, type FeedPart, type FeedRecord } from '../../import/connector';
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

const getDocumentColumns = ({ customerCode, number, date }: EasyfattDocument): FeedRecord => ({
  customer_code: customerCode,
  doc_no: number,
  doc_date: date,
});

/** Replaces the receivables and commissions of the invoices and credit notes among `documents`. */
export function createLedgerParts(documents: EasyfattDocument[], file: string): FeedPart[] {
  const invoices = documents.filter(({ type }) => type !== 'delivery_note');
  function createParts(feed: 'receivables' | 'commissions', listRecords: (document: EasyfattDocument) => FeedRecord[]) {
    const records = invoices.flatMap((invoice) =>
      listRecords(invoice).map((record) => ({ ...getDocumentColumns(invoice), ...record })),
    );
    return [
      createFeedPart({ feed, file, source: EASYFATT, mode: 'partial' }, records),
      createFeedPart({ feed, file, source: EASYFATT, mode: 'delete' }, invoices.map(getDocumentColumns)),
    ];
  }
  return [...createParts('receivables', listReceivables), ...createParts('commissions', listCommissions)];
}
