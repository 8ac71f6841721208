import { z } from 'zod';
import { getFormats } from '../../../i18n/formats';
import type { OrderAnswer } from '../../../orders/answer-order';
import type { StoredOrder } from '../../../orders/find-order';
import type { Exchange } from '../exchange';
import { isTrytonError } from '../tryton-error';
import { buildSale } from './build-sale';
import { createRecord } from './create-record';
import { findSales, isConfirmed, saleSchema, type Sale } from './find-sales';
import { exportTexts } from './texts';

export const hasSameTotals = (sale: Sale, order: StoredOrder): boolean =>
  sale.untaxed_amount.eq(order.totalNet) && sale.tax_amount.eq(order.totalVat);

/** Tryton ignores a transition that the sale's state does not allow, so each is safe to repeat. */
const applyTransition = ({ session }: Exchange, sale: Sale, transition: 'quote' | 'confirm' | 'cancel') =>
  session.client.call(`sale.sale.${transition}`, [[sale.id]], z.unknown());

/** Warns whoever opens the sale in Tryton. */
async function markTotalsMismatch({ session, company }: Exchange, sale: Sale, order: StoredOrder): Promise<void> {
  const texts = exportTexts[session.language];
  const { formatPrice } = getFormats(session.language, company);
  const warning = texts.checkTotals(formatPrice(order.totalNet), formatPrice(order.totalVat));
  const description = `${warning} ${texts.description(order.number, order.reference)}`;
  await session.client.call('sale.sale.write', [[sale.id], { description }], z.unknown());
}

async function advanceSale(exchange: Exchange, sale: Sale, order: StoredOrder): Promise<OrderAnswer | null> {
  if (isConfirmed(sale) || sale.state === 'cancelled') return null;
  const totalsMatch = hasSameTotals(sale, order);
  try {
    if (!totalsMatch && sale.state === 'draft') await markTotalsMismatch(exchange, sale, order);
    await applyTransition(exchange, sale, 'quote');
    if (totalsMatch && exchange.connection.confirmsOrders) await applyTransition(exchange, sale, 'confirm');
    return null;
  } catch (error) {
    if (!isTrytonError(error, 'user-error')) throw error;
    // A rejected order may be submitted again as a new one, so its sale must not stay open.
    await applyTransition(exchange, sale, 'cancel');
    return { status: 'rejected', reason: error.detail };
  }
}

/**
 * Creates the order's sale unless it exists, and advances it. Safe to repeat after a failure at any point.
 * Returns a rejection, or null if the sale is in Tryton.
 */
export async function sendOrder(exchange: Exchange, order: StoredOrder): Promise<OrderAnswer | null> {
  const { client } = exchange.session;
  const existingSale = (await findSales(client, [order.id])).get(order.id);
  if (existingSale) return advanceSale(exchange, existingSale, order);

  const built = await buildSale(exchange, order);
  const created = built.ok ? await createRecord(client, 'sale.sale', built.values) : built;
  if (!created.ok) return { status: 'rejected', reason: created.reason };
  return advanceSale(exchange, await client.readOne('sale.sale', created.id, saleSchema), order);
}
