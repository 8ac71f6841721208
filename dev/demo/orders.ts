import { randomUUID } from 'node:crypto';
import { addDays } from '@aco/domain/days';
import type { SubmittedOrder } from '@aco/domain/protocol/orders';
import type { StoredUser } from '@aco/server/auth/tables';
import type { StoredCompany } from '@aco/server/companies/tables';
import type { Context } from '@aco/server/context';
import { answerOrder, type OrderAnswer } from '@aco/server/orders/answer-order';
import { receiveOrder } from '@aco/server/orders/receive-order';
import { createCustomer } from './customers';
import { sampleItem } from './items';
import type { DemoOptions } from './options';
import { createPurchaseHabits } from './purchase-habits';

interface DemoOrder {
  /** Must be a customer with reserved prices, which are the default lines. */
  customerIndex: number;
  ageDays: number;
  fields?: Partial<SubmittedOrder>;
  /** Omitted for an order that the server holds. */
  answer?: OrderAnswer;
}

const demoOrders: DemoOrder[] = [
  { customerIndex: 5, ageDays: 9, answer: { status: 'accepted', erpNumber: 'OV-0981' } },
  {
    customerIndex: 41,
    ageDays: 7,
    fields: { shipToCode: 'D1', reference: 'ODA 114', notes: 'Consegnare al mattino, ingresso sul retro.' },
    answer: { status: 'accepted', erpNumber: 'OV-0984' },
  },
  { customerIndex: 2, ageDays: 4, answer: { status: 'accepted', erpNumber: 'OV-0990' } },
  { customerIndex: 17, ageDays: 3, answer: { status: 'rejected', reason: 'Ordine già ricevuto per telefono.' } },
  { customerIndex: 29, ageDays: 2, answer: { status: 'accepted', erpNumber: 'OV-0997' } },
  // Over the credit limit.
  { customerIndex: 101, ageDays: 1 },
  {
    customerIndex: 41,
    ageDays: 0,
    fields: {
      lines: [{ itemCode: sampleItem.code, qty: '120', unitPrice: '6.90' }],
      exceptionReason: 'Fornitura per un cantiere: un concorrente offre 7,00.',
    },
  },
];

/** Submits recent orders through the server's own check, so that every status and the approvals have an example. */
export async function addDemoOrders(
  context: Context,
  company: StoredCompany,
  users: StoredUser[],
  options: DemoOptions,
) {
  for (const [index, { customerIndex, ageDays, fields, answer }] of demoOrders.entries()) {
    if (customerIndex >= options.customerCount) continue;
    const customer = createCustomer(options.seed, customerIndex);
    const user = users.find(({ agentCode }) => agentCode === customer.agentCode);
    if (!user) throw new Error(`No demo user has agentCode ${customer.agentCode}`);

    const { usualLines, reservedPrices } = createPurchaseHabits(options, customer);
    const order = {
      id: randomUUID(),
      number: `DEMO-${index + 1}`,
      date: addDays(options.today, -ageDays),
      customerCode: customer.code,
      lines: usualLines.slice(0, reservedPrices.length),
      ...fields,
    };
    const result = await receiveOrder(context, { company, user: { ...user, role: 'agent' }, sessionId: '' }, order);
    if (!result.ok) throw new Error(`Demo order ${order.number} was refused: ${result.error}`);
    if (answer) await answerOrder(context, company, order.id, answer);
  }
}
