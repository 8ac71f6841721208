// A stand-in ERP that reads `erp/out` and writes its replies to `erp/in`, as a real one does.
import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import type { StoredCompany } from '@aco/server/companies/tables';
import type { Context } from '@aco/server/context';
import { getErpDirectory } from '@aco/server/erp/erp-directories';
import { runErpExchange } from '@aco/server/erp/run-erp-exchange';
import Papa from 'papaparse';
import { z } from 'zod';

const POLL_INTERVAL_MS = 3000;
const MIN_REJECTED_QTY = 10_000;
const REJECTION_KEYWORD = /reject|rifiuta/i;

const exportedOrder = z.object({
  order_id: z.string(),
  export_number: z.coerce.number(),
  notes: z.string(),
  lines: z.array(z.object({ item_code: z.string(), qty: z.coerce.number() })),
});
const exportedCustomer = z.object({ customer_id: z.string(), name: z.string() });

function createOrderReply(document: unknown) {
  const { order_id, export_number, notes, lines } = exportedOrder.parse(document);
  const rejection = { order_id, status: 'rejected', erp_number: '' };
  const oversizedLine = lines.find((line) => line.qty >= MIN_REJECTED_QTY);
  if (oversizedLine) return { ...rejection, reason: `Quantità non disponibile per ${oversizedLine.item_code}.` };
  if (REJECTION_KEYWORD.test(notes)) return { ...rejection, reason: "Ordine respinto dall'ufficio commerciale." };
  return { order_id, status: 'accepted', erp_number: `OV-${1000 + export_number}`, reason: '' };
}

function createCustomerReply(document: unknown) {
  const { customer_id, name } = exportedCustomer.parse(document);
  return REJECTION_KEYWORD.test(name)
    ? { customer_id, status: 'rejected', erp_code: '', reason: 'Cliente non affidabile: contattare la contabilità.' }
    : { customer_id, status: 'accepted', erp_code: `N${customer_id.slice(-6).toUpperCase()}`, reason: '' };
}

/** A CSV export repeats the header's columns on each line. */
function readDocument(path: string): unknown {
  const text = readFileSync(path, 'utf8');
  if (path.endsWith('.json')) return JSON.parse(text);
  const lines = Papa.parse<object>(text, { header: true, skipEmptyLines: true }).data;
  return { ...lines[0], lines };
}

const exchanges = [
  { exportDirectoryName: 'orders', replyFileName: 'order_replies.csv', createReply: createOrderReply },
  { exportDirectoryName: 'customers', replyFileName: 'customer_replies.csv', createReply: createCustomerReply },
];

function answerExports(context: Context, company: StoredCompany): void {
  const inputDirectory = getErpDirectory(context, company, 'in');
  mkdirSync(inputDirectory, { recursive: true });
  for (const { exportDirectoryName, replyFileName, createReply } of exchanges) {
    const exportDirectory = join(getErpDirectory(context, company, 'out'), exportDirectoryName);
    mkdirSync(exportDirectory, { recursive: true });
    const replyPath = join(inputDirectory, replyFileName);
    const paths = readdirSync(exportDirectory).map((fileName) => join(exportDirectory, fileName));
    // Replies that the server has not taken yet must not be overwritten.
    if (paths.length === 0 || existsSync(replyPath)) continue;

    const temporaryPath = join(inputDirectory, '..', `${replyFileName}.tmp`);
    writeFileSync(temporaryPath, `${Papa.unparse(paths.map((path) => createReply(readDocument(path))))}\r\n`);
    renameSync(temporaryPath, replyPath);
    for (const path of paths) rmSync(path);
  }
}

/**
 * Accepts everything except an order with a line of `MIN_REJECTED_QTY` units or more, an order whose notes match
 * `REJECTION_KEYWORD`, and a customer whose name does. It triggers the server's exchange itself, which otherwise
 * runs every 15 minutes.
 */
export function startFakeErp(context: Context, company: StoredCompany, pollIntervalMs = POLL_INTERVAL_MS) {
  const abortController = new AbortController();
  const { signal } = abortController;

  async function pollUntilStopped(): Promise<void> {
    while (!signal.aborted) {
      try {
        answerExports(context, company);
        await runErpExchange(context, company, { settleMs: 0 });
      } catch (error) {
        context.log.error({ err: error }, 'The stand-in ERP failed, and will retry');
      }
      // Rejects only when aborted.
      await setTimeout(pollIntervalMs, undefined, { signal }).catch(() => undefined);
    }
  }

  const polling = pollUntilStopped();
  return {
    async stop(): Promise<void> {
      abortController.abort();
      await polling;
    },
  };
}
