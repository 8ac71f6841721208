import type { Day } from '@aco/domain/days';
import { sum } from '@aco/domain/decimal';
import { groupBy } from '@aco/domain/group-by';
import Big from 'big.js';
import { z } from 'zod';
import type { FeedRecord } from '../../import/connector';
import { splitIntoChunks } from '../collections';
import { INCLUDE_INACTIVE, PAGE_SIZE } from '../rpc/client';
import { codeRecord, dayValue, decimalValue, idRecord, textValue } from '../rpc/values';
import type { TrytonSession } from '../session';
import { createFullEntry, type SnapshotEntry } from './snapshot';

// Receivables come from the unreconciled ledger lines, and not from invoices alone, so that opening balances and
// unallocated payments count and a customer's balance is the one in Tryton.

const moveLineSchema = idRecord.extend({
  debit: decimalValue,
  credit: decimalValue,
  maturity_date: dayValue.nullable(),
  'party.': codeRecord,
  'move.': idRecord.extend({ number: textValue, date: dayValue }),
});
const invoiceSchema = idRecord.extend({
  number: textValue,
  invoice_date: dayValue,
  move: z.int().nullable(),
  /** The ledger lines that were entered as payments of this invoice. */
  payment_lines: z.array(z.int()),
});

type MoveLine = z.infer<typeof moveLineSchema>;
type Invoice = z.infer<typeof invoiceSchema>;

interface OpenItem {
  moveId: number;
  key: { customer_code: string; doc_no: string; doc_date: Day; due_date: Day };
  amount: Big;
  paid: Big;
}

function buildOpenItem(line: MoveLine, invoice?: Invoice): OpenItem {
  const move = line['move.'];
  const key = {
    customer_code: line['party.'].code,
    // The prefix keeps a ledger move apart from an invoice with the same number.
    doc_no: invoice?.number ?? `#${move.number}`,
    doc_date: invoice?.invoice_date ?? move.date,
    due_date: line.maturity_date ?? move.date,
  };
  return { moveId: move.id, key, amount: line.debit.minus(line.credit), paid: Big(0) };
}

/** Moves the amount of `payment` into `paid` of the instalments, earliest first. An overpayment stays in `payment`. */
function allocatePayment(payment: OpenItem, instalments: OpenItem[]): void {
  for (const instalment of instalments.toSorted((first, second) =>
    first.key.due_date.localeCompare(second.key.due_date),
  )) {
    const outstanding = instalment.amount.minus(instalment.paid);
    const available = payment.amount.neg();
    const haveSameSign = outstanding.times(available).gt(0);
    if (!haveSameSign) continue;
    const allocated = available.abs().lt(outstanding.abs()) ? available : outstanding;
    instalment.paid = instalment.paid.plus(allocated);
    payment.amount = payment.amount.plus(allocated);
  }
}

/** Two instalments of one document may be due on the same day, and then share the feed's key. */
function mergeOpenItems(items: OpenItem[]): FeedRecord[] {
  return [...groupBy(items, (item) => JSON.stringify(item.key)).values()].map((group) => ({
    ...group[0].key,
    amount: sum(group.map((item) => item.amount)).toFixed(2),
    paid: sum(group.map((item) => item.paid)).toFixed(2),
  }));
}

export async function* readReceivables({ client, company }: TrytonSession): AsyncGenerator<SnapshotEntry> {
  const invoiceDomain = [
    ['company', '=', company.id],
    ['type', '=', 'out'],
    ['state', '=', 'posted'],
  ];
  const invoices = await client.search('account.invoice', invoiceDomain, invoiceSchema);
  const invoicesByMove = new Map(invoices.map((invoice) => [invoice.move, invoice]));

  const lineDomain = [
    ['account.company', '=', company.id],
    ['account.type.receivable', '=', true],
    ['party', '!=', null],
    ['reconciliation', '=', null],
  ];
  const lines = await client.search('account.move.line', lineDomain, moveLineSchema, INCLUDE_INACTIVE);
  const itemsByLine = new Map(
    lines.map((line) => [line.id, buildOpenItem(line, invoicesByMove.get(line['move.'].id))]),
  );

  for (const [moveId, instalments] of groupBy(itemsByLine.values(), (item) => item.moveId)) {
    const payments = invoicesByMove.get(moveId)?.payment_lines.flatMap((lineId) => itemsByLine.get(lineId) ?? []) ?? [];
    for (const payment of payments) allocatePayment(payment, instalments);
  }

  // Withdraws the stored rows even if nothing is owed.
  yield createFullEntry('receivables', []);
  const records = mergeOpenItems([...itemsByLine.values()].filter((item) => !item.amount.eq(0)));
  for (const chunk of splitIntoChunks(records, PAGE_SIZE)) yield createFullEntry('receivables', chunk);
}
