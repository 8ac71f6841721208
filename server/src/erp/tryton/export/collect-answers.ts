import { addDays, dayIn } from '@aco/domain/days';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import { orders } from '../../../db/tables';
import { answerOrder } from '../../../orders/answer-order';
import type { StoredOrder } from '../../../orders/find-order';
import { listIds, splitIntoChunks } from '../collections';
import { TRYTON } from '../connections';
import type { Exchange } from '../exchange';
import { PAGE_SIZE } from '../rpc/client';
import { encodeStartOfDay, idRecord, textValue } from '../rpc/values';
import type { ExportIssue, IssueCause } from '../tables';
import { findSales, isConfirmed, type Sale } from './find-sales';
import { hasSameTotals } from './send-order';
import { exportTexts } from './texts';

/** A cancellation is noticed if any run succeeds within this many days after it. */
const CANCELLATION_WINDOW_DAYS = 90;

const selectExportedOrders = ({ context, company }: Exchange, condition?: SQL) =>
  context.db
    .select()
    .from(orders)
    .where(and(eq(orders.companyId, company.id), eq(orders.exportState, 'done'), condition));

/** Records the answer that the state of `sale` amounts to, if any. Returns what a person must look at, if anything. */
async function applySaleState(
  { context, company, session }: Exchange,
  order: StoredOrder,
  sale?: Sale,
): Promise<IssueCause | null> {
  // Not a rejection: the sale may still be delivered, with its reference edited.
  if (!sale) return order.exportTarget === TRYTON ? { code: 'sale-missing' } : null;
  if (isConfirmed(sale)) {
    await answerOrder(context, company, order.id, { status: 'accepted', erpNumber: sale.number });
  } else if (sale.state === 'cancelled') {
    await answerOrder(context, company, order.id, {
      status: 'rejected',
      reason: exportTexts[session.language].cancelled,
    });
  } else if (!hasSameTotals(sale, order)) {
    return {
      code: 'totals-differ',
      saleNumber: sale.number,
      expected: { net: order.totalNet, vat: order.totalVat },
      actual: { net: sale.untaxed_amount.toFixed(2), vat: sale.tax_amount.toFixed(2) },
    };
  }
  return null;
}

async function applySaleStates(exchange: Exchange, exportedOrders: StoredOrder[]): Promise<ExportIssue[]> {
  const issues: ExportIssue[] = [];
  for (const chunk of splitIntoChunks(exportedOrders, PAGE_SIZE)) {
    const sales = await findSales(exchange.session.client, listIds(chunk));
    for (const order of chunk) {
      const cause = await applySaleState(exchange, order, sales.get(order.id));
      if (cause) issues.push({ kind: 'orders', id: order.id, label: order.number, cause });
    }
  }
  return issues;
}

/** Starts from Tryton's recent cancellations, which are far fewer than our accepted orders. */
async function applyLateCancellations(exchange: Exchange): Promise<void> {
  const since = addDays(dayIn('UTC', exchange.context.now()), -CANCELLATION_WINDOW_DAYS);
  const domain = [
    ['state', '=', 'cancelled'],
    ['write_date', '>=', encodeStartOfDay(since)],
  ];
  for await (const sales of exchange.session.client.searchPages(
    'sale.sale',
    domain,
    idRecord.extend({ reference: textValue }),
  )) {
    const references = sales.map((sale) => sale.reference);
    const isCancelled = and(eq(orders.status, 'accepted'), inArray(orders.id, references));
    await applySaleStates(exchange, await selectExportedOrders(exchange, isCancelled));
  }
}

/** Accepts or rejects orders by the state of their sales. Returns the unanswered ones that need a person. */
export async function collectAnswers(exchange: Exchange): Promise<ExportIssue[]> {
  await applyLateCancellations(exchange);
  return applySaleStates(exchange, await selectExportedOrders(exchange, eq(orders.status, 'sent')));
}
