import * as f from '@aco/domain/records/fields';
import { and, eq } from 'drizzle-orm';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { recordAudit } from '../../audit/record-audit';
import type { Context } from '../../context';
import { answerNewCustomer, type NewCustomerAnswer } from '../../customers/answer-new-customer';
import { findCodedCustomer } from '../../customers/find-coded-customer';
import { lockNewCustomer, matchNewCustomer } from '../../customers/find-new-customer';
import { newCustomers, orders } from '../../db/tables';
import type { Server } from '../../http/server-type';
import { journalRejection } from '../../restore/journal';
import { releaseCustomer } from '../../restore/reconcile-customer';
import { listAuditRows } from '../activity/history';
import { sendNotFound } from '../error-page';
import { idParams } from '../id-params';
import { orderFilters } from '../orders/order-state';
import { getTexts, redirectWithNotice, sendPage } from '../send-page';
import { getAdmin, type Admin } from '../session';
import { CustomerPage, type CodeErrors } from './customer-page';
import { customerTexts } from './texts';

const erpCodeField = z.string().trim().pipe(f.code.schema);
const answerForm = z.discriminatedUnion('status', [
  z.object({ status: z.literal('accepted'), erpCode: erpCodeField, repeatedErpCode: erpCodeField }),
  z.object({ status: z.literal('linked'), erpCode: erpCodeField }),
  z.object({ status: z.literal('rejected'), reason: f.note.schema }),
  z.object({ status: z.literal('released') }),
]);

function answerByHand(context: Context, admin: Admin, id: string, answer: NewCustomerAnswer) {
  const { db, now } = context;
  const { company } = admin;
  return db.transaction(async (transaction) => {
    const customer = await lockNewCustomer(transaction, company.id, id);
    if (!customer) return { ok: false, error: 'not-found' } as const;
    // A mistyped code must not silently send the orders to another customer.
    if (
      answer.status === 'accepted' &&
      !customer.erpCode &&
      (await findCodedCustomer(transaction, company.id, answer.erpCode))
    ) {
      return { ok: false, error: 'erp-code-taken' } as const;
    }

    const result = await answerNewCustomer({ db: transaction, now }, company, id, answer);
    if (result.ok && result.changed) {
      const details = answer.status === 'rejected' ? answer.reason : answer.erpCode;
      await recordAudit(transaction, admin, {
        action: `customer-${answer.status}`,
        subjectId: id,
        subjectName: customer.name,
        details,
      });
      if (answer.status === 'rejected') await journalRejection(context, company, 'customers', customer, answer.reason);
    }
    return result;
  });
}

async function sendCustomerPage({ db, now }: Context, reply: FastifyReply, id: string, codeErrors?: CodeErrors) {
  const { company } = getAdmin(reply.request);
  const [customer] = await db.select().from(newCustomers).where(matchNewCustomer(company.id, id));
  if (!customer) return sendNotFound(reply);

  const customerOrders = await db
    .select()
    .from(orders)
    .where(
      and(
        eq(orders.companyId, company.id),
        eq(orders.customerCode, customer.erpCode),
        eq(orders.newCustomerId, id),
        orderFilters.all,
      ),
    )
    .orderBy(orders.receivedAt);
  const auditRows = await listAuditRows(db, company.id, id);
  const page = (
    <CustomerPage
      customer={customer}
      orders={customerOrders}
      auditRows={auditRows}
      codeErrors={codeErrors ?? {}}
      now={now()}
    />
  );
  return sendPage(reply, page, codeErrors ? 422 : 200);
}

export function registerCustomerPage(server: Server, context: Context): void {
  server.get('/customers/:id', { schema: { params: idParams } }, (request, reply) =>
    sendCustomerPage(context, reply, request.params.id),
  );

  server.post('/customers/:id', { schema: { params: idParams, body: answerForm } }, async (request, reply) => {
    const { id } = request.params;
    const answer = request.body;
    const texts = getTexts(request, customerTexts);
    if (answer.status === 'released') {
      const isFound = await releaseCustomer(context.db, getAdmin(request), id);
      return isFound ? redirectWithNotice(reply, `/office/customers/${id}`, texts.released) : sendNotFound(reply);
    }
    if (answer.status === 'accepted' && answer.erpCode !== answer.repeatedErpCode) {
      return sendCustomerPage(context, reply, id, { accepted: { value: answer.erpCode, error: texts.codesDiffer } });
    }

    const result = await answerByHand(context, getAdmin(request), id, answer);
    if (result.ok) return redirectWithNotice(reply, `/office/customers/${id}`, texts.answerSaved);
    if (result.error === 'not-found') return sendNotFound(reply);

    const error = texts.errors[result.error];
    if (result.error === 'already-answered' || answer.status === 'rejected') {
      return redirectWithNotice(reply, `/office/customers/${id}`, error, 'bad');
    }
    return sendCustomerPage(context, reply, id, { [answer.status]: { value: answer.erpCode, error } });
  });
}
