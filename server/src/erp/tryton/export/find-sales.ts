import { groupBy } from '@aco/domain/group-by';
import { z } from 'zod';
import type { TrytonClient } from '../rpc/client';
import { decimalValue, idRecord, textValue } from '../rpc/values';

export const saleSchema = idRecord.extend({
  /** The id of our order. */
  reference: textValue,
  number: textValue,
  state: z.string(),
  untaxed_amount: decimalValue,
  tax_amount: decimalValue,
});

export type Sale = z.infer<typeof saleSchema>;

export const isConfirmed = (sale: Sale): boolean => ['confirmed', 'processing', 'done'].includes(sale.state);

/** Duplicating a sale in Tryton copies its reference, so the sale that has advanced furthest stands for the order. */
const selectSale = (sales: [Sale, ...Sale[]]) =>
  sales.find(isConfirmed) ?? sales.find((sale) => sale.state !== 'cancelled') ?? sales[0];

/** Returns the sales by order id. */
export async function findSales(client: TrytonClient, orderIds: string[]): Promise<Map<string, Sale>> {
  const sales = await client.search('sale.sale', [['reference', 'in', orderIds]], saleSchema);
  return new Map([...groupBy(sales, (sale) => sale.reference)].map(([orderId, group]) => [orderId, selectSale(group)]));
}
