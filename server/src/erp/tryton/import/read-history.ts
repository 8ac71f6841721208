import { addDays, dayIn, yearOf, type Day } from '@aco/domain/days';
import type { FeedRecord } from '../../import/connector';
import type { SheetFeedName } from '../../import/feeds';
import type { Domain } from '../rpc/client';
import { dayValue, encodeDay, encodeStartOfDay, idRecord } from '../rpc/values';
import type { TrytonSession } from '../session';
import {
  buildCommissionRecords,
  buildDocumentRecord,
  buildSalesLineRecords,
  invoiceSchema,
  type Invoice,
} from './invoice-records';
import { createFullEntry, type SnapshotEntry } from './snapshot';

const PREVIOUS_YEAR_COUNT = 2;

const IS_CANCELLED = ['state', '=', 'cancelled'];
/** Crediting an invoice "With Refund" cancels it by the move of a credit note, so both count and their sum is 0. */
const IS_REFUNDED = [IS_CANCELLED, ['cancel_move.origin', 'like', 'account.invoice,%']];
const IS_TURNOVER = ['OR', ['state', 'in', ['posted', 'paid']], IS_REFUNDED];

/** Narrows `domain` to whole days, because a history feed replaces every day that it has rows for. */
async function restrictToChangedDays({ client }: TrytonSession, domain: Domain, changedSince: Date): Promise<Domain> {
  // The overlap of at least a day covers clock skew and transactions that commit late.
  const since = encodeStartOfDay(addDays(dayIn('UTC', changedSince), -1));
  const isChanged = [
    'OR',
    ['write_date', '>=', since],
    ['lines.commissions.write_date', '>=', since],
    // A commission is paid when the agent's invoice is, which writes neither it nor the customer's invoice.
    ['lines.commissions.invoice_line.invoice.write_date', '>=', since],
  ];
  const invoices = await client.search(
    'account.invoice',
    [domain, isChanged],
    idRecord.extend({ invoice_date: dayValue }),
  );
  const days = new Set(invoices.map((invoice) => invoice.invoice_date));
  return [domain, ['invoice_date', 'in', [...days].map(encodeDay)]];
}

/** A cancelled invoice is deleted explicitly, because its day may have no other rows. */
function buildDeletions(invoices: Invoice[]): SnapshotEntry[] {
  const buildDeletion = (feed: SheetFeedName, numberColumn: string, dayColumn: string): SnapshotEntry => {
    const records: FeedRecord[] = invoices.map((invoice) => ({
      customer_code: invoice['party.'].code,
      [numberColumn]: invoice.number,
      [dayColumn]: invoice.invoice_date,
    }));
    return { feed, mode: 'delete', records };
  };
  return [
    buildDeletion('documents', 'number', 'date'),
    buildDeletion('sales_lines', 'doc_no', 'date'),
    buildDeletion('commissions', 'doc_no', 'doc_date'),
  ];
}

/** Yields documents, sales lines and commissions: those of the days with changes, or all if `changedSince` is null. */
export async function* readHistory(
  session: TrytonSession,
  today: Day,
  changedSince: Date | null,
): AsyncGenerator<SnapshotEntry> {
  const historyDomain = [
    ['company', '=', session.company.id],
    ['type', '=', 'out'],
    ['number', '!=', null],
    ['invoice_date', '>=', encodeDay(`${yearOf(today) - PREVIOUS_YEAR_COUNT}-01-01`)],
  ];
  const domain = changedSince ? await restrictToChangedDays(session, historyDomain, changedSince) : historyDomain;
  const searchInvoices = (condition: Domain) =>
    session.client.searchPages('account.invoice', [domain, condition], invoiceSchema);

  // A deletion skips the rows that the batch lists: a refunded invoice, or a credit note with a cancelled one's number.
  for await (const invoices of searchInvoices(IS_CANCELLED)) {
    if (invoices.length > 0) yield* buildDeletions(invoices);
  }
  for await (const invoices of searchInvoices(IS_TURNOVER)) {
    yield createFullEntry('documents', invoices.map(buildDocumentRecord));
    yield createFullEntry('sales_lines', invoices.flatMap(buildSalesLineRecords));
    yield createFullEntry('commissions', invoices.flatMap(buildCommissionRecords));
  }
}
