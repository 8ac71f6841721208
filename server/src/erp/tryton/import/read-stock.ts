import { sum } from '@aco/domain/decimal';
import { groupBy } from '@aco/domain/group-by';
import Big from 'big.js';
import { z } from 'zod';
import { listIds, splitIntoChunks } from '../collections';
import { PAGE_SIZE } from '../rpc/client';
import { dayValue, idRecord, textValue } from '../rpc/values';
import type { TrytonSession } from '../session';
import type { Product } from './read-items';
import { createFullEntry, type SnapshotEntry } from './snapshot';
import { convertQuantity } from './units';

const warehouseSchema = idRecord.extend({ code: textValue, name: textValue });
// Both quantities are in the product's stock unit.
const quantitySchema = idRecord.extend({ quantity: z.number() });
const moveSchema = idRecord.extend({
  product: z.int(),
  internal_quantity: z.number(),
  planned_date: dayValue.nullable(),
});

type Warehouse = z.infer<typeof warehouseSchema>;
type Move = z.infer<typeof moveSchema>;

/** Reads the unfinished moves into or out of a warehouse, by product id. */
async function readOpenMoves({ client, company }: TrytonSession, warehouseId: number, direction: 'in' | 'out') {
  const domain = [
    ['company', '=', company.id],
    ['state', 'in', ['staging', 'draft', 'assigned']],
    ['to_location', direction === 'in' ? 'child_of' : 'not child_of', [warehouseId], 'parent'],
    ['from_location', direction === 'out' ? 'child_of' : 'not child_of', [warehouseId], 'parent'],
  ];
  return groupBy(await client.search('stock.move', domain, moveSchema), (move) => move.product);
}

const sumQuantities = (moves: Move[]) => sum(moves.map((move) => Big(move.internal_quantity)));

async function* readWarehouseStock(
  session: TrytonSession,
  warehouse: Warehouse,
  products: Product[],
): AsyncGenerator<SnapshotEntry> {
  const incomingByProduct = await readOpenMoves(session, warehouse.id, 'in');
  const outgoingByProduct = await readOpenMoves(session, warehouse.id, 'out');
  for (const chunk of splitIntoChunks(products, PAGE_SIZE)) {
    const rows = await session.client.read('product.product', listIds(chunk), quantitySchema, {
      locations: [warehouse.id],
    });
    const onHandByProduct = new Map(rows.map((row) => [row.id, row.quantity]));
    const records = chunk.map(({ id, code, stockUnit, saleUnit }) => {
      const formatQuantity = (quantity: number | Big) => convertQuantity(quantity, stockUnit, saleUnit).toFixed(3);
      const incomingMoves = incomingByProduct.get(id) ?? [];
      return {
        item_code: code,
        warehouse_code: warehouse.code,
        on_hand: formatQuantity(onHandByProduct.get(id) ?? 0),
        backordered: formatQuantity(sumQuantities(outgoingByProduct.get(id) ?? [])),
        incoming: formatQuantity(sumQuantities(incomingMoves)),
        incoming_date: incomingMoves.flatMap((move) => move.planned_date ?? []).sort()[0],
      };
    });
    yield createFullEntry('stock', records);
  }
}

export async function* readStock(session: TrytonSession, products: Product[]): AsyncGenerator<SnapshotEntry> {
  const locations = await session.client.search('stock.location', [['type', '=', 'warehouse']], warehouseSchema);
  // A location's code is optional, and need not be unique.
  const isUsableCode = (code: string) => code !== '' && locations.filter((each) => each.code === code).length === 1;
  const warehouses = locations.map(({ id, code, name }) => ({ id, name, code: isUsableCode(code) ? code : `#${id}` }));
  yield createFullEntry(
    'warehouses',
    warehouses.map(({ code, name }) => ({ code, name })),
  );
  // Withdraws the stored rows even if no warehouse or product is left.
  yield createFullEntry('stock', []);
  const stockedProducts = products.filter((product) => product.isStocked);
  for (const warehouse of warehouses) yield* readWarehouseStock(session, warehouse, stockedProducts);
}
