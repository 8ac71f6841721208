import { headers } from '@aco/domain/protocol/endpoint';
import { decideOrder, submitOrder, takeBackOrder } from '@aco/domain/protocol/orders';
import { roles, type Role } from '@aco/domain/records/company';
import type { Order } from '@aco/domain/records/orders';
import type { Context } from '../context';
import { HttpRefusal } from '../http/refusals';
import { serveEndpoint } from '../http/serve-endpoint';
import type { Server } from '../http/server-type';
import { isRecoveringFromRestore } from '../restore/epochs';
import { cancelOrder } from './cancel-order';
import { decideHeldOrder } from './decide-held-order';
import { readReceiptSecret, signReceipt, verifyReceipt } from './order-receipts';
import { receiveOrder } from './receive-order';

const refusals = {
  'id-conflict': [409, 'id: an order with this id and other content exists'],
  'customer-not-found': [404, 'customerCode or newCustomerId names no customer of this user'],
  'total-too-large': [422, 'lines: the order total has more than 13 integer digits'],
  'order-not-found': [404, 'id: no order has this id'],
  'order-not-held': [409, 'id: the order is not waiting for approval'],
  'order-held-for-office': [409, 'id: the order is held after a restore, and only the office may decide it'],
} as const;

function createRefusal(error: keyof typeof refusals, options?: HttpRefusal['options']): HttpRefusal {
  const [statusCode, message] = refusals[error];
  return new HttpRefusal(statusCode, error, message, options);
}

function getHeldReason({ held, holds }: Order, role: Role): string | null {
  if (!held) return null;
  return role === 'customer' ? 'approval' : (holds[0]?.code ?? 'approval');
}

export async function registerOrderRoutes(server: Server, context: Context): Promise<void> {
  const receiptSecret = await readReceiptSecret(context.db);

  serveEndpoint(server, context, submitOrder, roles, async (caller, body, request) => {
    const previousReceipt = request.headers[headers.orderReceipt]?.toString();
    const result = await receiveOrder(context, caller, body, {
      firstTriedIn: request.headers[headers.firstTriedIn]?.toString(),
      receiptHash: previousReceipt && verifyReceipt(previousReceipt, receiptSecret),
    });
    if (!result.ok) {
      // The restore may have lost the customer. A final refusal would invite the user to enter the order twice.
      const isTemporary =
        result.error === 'customer-not-found' && (await isRecoveringFromRestore(context.db, context.now()));
      return createRefusal(result.error, { isTemporary });
    }
    const { id, status, totalNet, totalVat, contentHash } = result.order;
    const heldReason = getHeldReason(result.order, caller.user.role);
    return { id, status, heldReason, totalNet, totalVat, receipt: signReceipt(contentHash, receiptSecret) };
  });

  serveEndpoint(server, context, takeBackOrder, roles, async (caller, body) => ({
    id: body.id,
    takenBack: await cancelOrder(context, caller, body),
  }));

  serveEndpoint(server, context, decideOrder, ['manager'], async (caller, body) => {
    const result = await decideHeldOrder(context, caller, body);
    return result.ok ? { id: body.id, status: result.status } : createRefusal(result.error);
  });
}
