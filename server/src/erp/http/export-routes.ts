import { refusal } from '@aco/domain/protocol/endpoint';
import * as f from '@aco/domain/records/fields';
import { z } from 'zod';
import type { StoredCompany } from '../../companies/tables';
import type { Context } from '../../context';
import { HttpRefusal, sendRefusal } from '../../http/refusals';
import type { Server } from '../../http/server-type';
import { getExportChannel } from '../connections/export-channel';
import { buildCustomerDocument, buildOrderDocument } from '../export/export-documents';
import { completeExport, countRecords, listStaged, stageWaiting, type ExportBatch } from '../export/export-steps';
import { createFeedPart } from '../import/connector';
import { buildImportReport, importReport } from '../import/import-report';
import { runImport } from '../import/run-import';
import { erpRouteSchema, getErpCaller } from './require-api-key';

const CHANNEL = 'http';

/** No more records are staged while this many records are unacknowledged, which bounds the response. */
const MAX_UNACKNOWLEDGED = 400;

type ExportedRecord = ExportBatch['orders' | 'customers'][number];

/** Completes the export of the staged records that `isReceived` accepts, and returns how many remain staged. */
async function completeReceived(
  context: Context,
  company: StoredCompany,
  isReceived: (record: ExportedRecord) => boolean,
) {
  const staged = await listStaged(context, company, CHANNEL);
  const received = { orders: staged.orders.filter(isReceived), customers: staged.customers.filter(isReceived) };
  await completeExport(context, company, received);
  return countRecords(staged) - countRecords(received);
}

const isAnswered = ({ status }: ExportedRecord) => status !== 'sent' && status !== 'pending';

const waitingSchema = {
  ...erpRouteSchema,
  summary: 'Fetch the orders and new customers that wait for the ERP',
  description: 'Each is returned by every call until it is acknowledged or answered.',
  response: {
    200: z.object({
      orders: z.array(z.looseObject({ order_id: z.string() })),
      customers: z.array(z.looseObject({ customer_id: z.string() })),
    }),
    '4xx': refusal,
  },
};

const ids = z.array(f.id.schema).default([]);
const acknowledgementSchema = {
  ...erpRouteSchema,
  summary: 'Confirm that fetched orders and new customers are stored in the ERP',
  body: z.strictObject({ order_ids: ids, customer_ids: ids }),
  response: { 200: z.object({ unacknowledged: z.int() }), '4xx': refusal },
};

const replyFields = { status: z.enum(['accepted', 'rejected']), reason: f.note.schema.nullish() };
const repliesSchema = {
  ...erpRouteSchema,
  summary: 'Accept or reject orders and new customers',
  body: z.strictObject({
    orders: z
      .array(z.object({ order_id: f.id.schema, ...replyFields, erp_number: f.code.schema.nullish() }))
      .default([]),
    customers: z
      .array(z.object({ customer_id: f.id.schema, ...replyFields, erp_code: f.code.schema.nullish() }))
      .default([]),
  }),
  response: { 200: importReport, '4xx': refusal },
};

export function registerExportRoutes(server: Server, context: Context): void {
  server.get('/erp/waiting', { schema: waitingSchema, exposeHeadRoute: false }, async (request, reply) => {
    const { company } = getErpCaller(request);
    if ((await getExportChannel(context.db, company.id)) !== CHANNEL) {
      const message = 'Orders go to the ERP another way. Choose HTTP in the office, under ERP connection';
      return sendRefusal(reply, new HttpRefusal(409, 'other-export-channel', message));
    }
    if ((await completeReceived(context, company, isAnswered)) < MAX_UNACKNOWLEDGED)
      await stageWaiting(context, company, CHANNEL);
    const { orders, customers } = await listStaged(context, company, CHANNEL);
    return { orders: orders.map(buildOrderDocument), customers: customers.map(buildCustomerDocument) };
  });

  server.post('/erp/acknowledgements', { schema: acknowledgementSchema }, async (request) => {
    const receivedIds = new Set([...request.body.order_ids, ...request.body.customer_ids]);
    return {
      unacknowledged: await completeReceived(context, getErpCaller(request).company, ({ id }) => receivedIds.has(id)),
    };
  });

  server.post('/erp/replies', { schema: repliesSchema }, async (request) => {
    const { company, keyName } = getErpCaller(request);
    const replyFeeds = { customers: 'customer_replies', orders: 'order_replies' } as const;
    const parts = (['customers', 'orders'] as const)
      .filter((kind) => request.body[kind].length > 0)
      .map((kind) =>
        createFeedPart({ feed: replyFeeds[kind], source: CHANNEL, mode: 'partial', file: kind }, request.body[kind]),
      );
    const result = await runImport(context, company, parts, { channel: CHANNEL, actor: keyName });
    await completeReceived(context, company, isAnswered);
    return buildImportReport(result);
  });
}
