import Big from 'big.js';
import { z } from 'zod';
import { ZERO } from '../decimal';
import { limits } from '../limits';
import * as f from '../records/fields';
import { order, orderHeader, orderLine } from '../records/orders';
import type { Endpoint } from './endpoint';

/** The server fills what is left out from its own data, and works out the two `…Overridden` flags from the price. */
const submittedLine = z
  .object(f.shapeOf(orderLine))
  .partial()
  .extend({
    itemCode: f.code.schema.refine(Boolean, 'Expected an item code'),
    qty: f.qty.schema.refine(
      (qty) => Big(qty).gt(ZERO) && Big(qty).lte(limits.orderQty),
      `Expected a quantity above 0 and at most ${limits.orderQty}`,
    ),
    unitPrice: f.price.schema,
  })
  .refine((line) => (line.kind === 'free' ? Big(line.unitPrice).eq(ZERO) : Big(line.unitPrice).gt(ZERO)), {
    path: ['unitPrice'],
    error: 'Expected a price above 0 on a sale line, and 0 on free goods',
  });

export const submittedOrder = z
  .object({
    ...f.shapeOf(orderHeader),
    number: f.code.schema,
    date: f.day.schema,
    customerCode: f.code.schema,
    newCustomerId: f.id.schema,
    /** For the device's own list while the order waits. The server uses the name that it knows. */
    customerName: f.name.schema,
  })
  .partial()
  .extend({ id: f.id.schema, lines: z.array(submittedLine).min(1).max(limits.orderLines) })
  .refine((body) => Boolean(body.customerCode) !== Boolean(body.newCustomerId), {
    path: ['customerCode'],
    error: 'Expected either customerCode or newCustomerId',
  });
export type SubmittedOrder = z.infer<typeof submittedOrder>;

export const submitOrder = {
  path: '/orders',
  summary: 'Submit an order. Sending it again is safe; the same id with other content is a conflict.',
  body: submittedOrder,
  reply: z.object({
    id: z.string(),
    status: order.status.schema,
    /** The code of the first hold; for a customer user only `approval`. */
    heldReason: z.string().nullable(),
    totalNet: f.money.schema,
    totalVat: f.money.schema,
    /** Proves to a restored server that it had stored this order. */
    receipt: z.string(),
  }),
} satisfies Endpoint;

export const takeBackOrder = {
  path: '/orders/take-back',
  summary: 'Cancel an order id for ever, unless the order has gone to the ERP',
  body: z.object({
    id: f.id.schema,
    /** The earliest epoch in which the server may have received the order. */
    orderEpoch: f.code.schema.optional(),
    /** Set when a take-back that the server has granted is offered again after a restore. */
    wasGranted: z.boolean().optional(),
  }),
  reply: z.object({ id: z.string(), takenBack: z.boolean() }),
} satisfies Endpoint;
export type TakeBackRequest = z.output<typeof takeBackOrder.body>;

/**
 * Repeating a decision is safe. Refused with `order-not-held` if another decision or a take-back came first, and with
 * `order-held-for-office` if a restore holds the order.
 */
export const decideOrder = {
  path: '/orders/decide',
  summary: 'Approve or reject a held order',
  body: z.object({
    id: f.id.schema,
    decision: z.enum(['approve', 'reject']),
    /** Shown to whoever placed a rejected order. */
    reason: f.note.schema.default(''),
  }),
  reply: z.object({ id: z.string(), status: order.status.schema }),
} satisfies Endpoint;
