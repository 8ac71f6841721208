import { answerNewCustomer } from '../../../customers/answer-new-customer';
import type { StoredNewCustomer } from '../../../customers/find-new-customer';
import { answerOrder } from '../../../orders/answer-order';
import type { StoredOrder } from '../../../orders/find-order';
import { getExportChannel } from '../../connections/export-channel';
import { completeExport, countRecords, listStaged, stageWaiting, type ExportBatch } from '../../export/export-steps';
import { TRYTON, updateTrytonConnection } from '../connections';
import type { Exchange } from '../exchange';
import type { ExportIssue } from '../tables';
import { isTrytonError } from '../tryton-error';
import { collectAnswers } from './collect-answers';
import { sendCustomer } from './send-customer';
import { sendOrder } from './send-order';

// A staged record may have been answered already, by the office or by a run that crashed. It is then not sent.

async function exportCustomer(exchange: Exchange, customer: StoredNewCustomer): Promise<void> {
  const { context, company } = exchange;
  if (customer.status === 'pending')
    await answerNewCustomer(context, company, customer.id, await sendCustomer(exchange, customer));
  await completeExport(context, company, { customers: [customer], orders: [] });
}

async function exportOrder(exchange: Exchange, order: StoredOrder): Promise<void> {
  const { context, company } = exchange;
  const rejection = order.status === 'sent' ? await sendOrder(exchange, order) : null;
  if (rejection) await answerOrder(context, company, order.id, rejection);
  await completeExport(context, company, { customers: [], orders: [order] });
}

/** A record that raises an exception in Tryton stays staged for the next run, and does not block the others. */
async function exportBatch(exchange: Exchange, batch: ExportBatch): Promise<ExportIssue[]> {
  const issues: ExportIssue[] = [];
  const recordFailure = (subject: Omit<ExportIssue, 'cause'>) => (error: unknown) => {
    if (!isTrytonError(error, 'call-failed') && !isTrytonError(error, 'user-error')) throw error;
    issues.push({ ...subject, cause: { code: 'call-failed', detail: error.detail } });
  };
  for (const customer of batch.customers) {
    await exportCustomer(exchange, customer).catch(
      recordFailure({ kind: 'customers', id: customer.id, label: customer.name }),
    );
  }
  for (const order of batch.orders) {
    await exportOrder(exchange, order).catch(recordFailure({ kind: 'orders', id: order.id, label: order.number }));
  }
  return issues;
}

/** Sends what an earlier run left staged and what is waiting, and then collects Tryton's answers. */
export async function exportToTryton(exchange: Exchange): Promise<void> {
  const { context, company } = exchange;
  const exportIssues = await exportBatch(exchange, await listStaged(context, company, TRYTON));
  // A customer's code releases that customer's orders, which the next iteration stages.
  while ((await getExportChannel(context.db, company.id)) === TRYTON) {
    const batch = await stageWaiting(context, company, TRYTON);
    if (countRecords(batch) === 0) break;
    exportIssues.push(...(await exportBatch(exchange, batch)));
  }
  exportIssues.push(...(await collectAnswers(exchange)));
  await updateTrytonConnection(context.db, company.id, { exportIssues });
}
