import { addDays } from '@aco/domain/days';
import type { StockLevel } from '@aco/domain/records/catalog';
import { sampleItem, type DemoItem } from './items';
import { getPartSize, type DemoOptions } from './options';
import { createRandom } from './random';

export const warehouses = [
  { code: 'BO', name: 'Bologna Interporto' },
  { code: 'PO', name: 'Prato' },
  { code: 'VR', name: 'Verona' },
];

const sampleQuantities = [
  { onHand: 10, backordered: 4, incoming: 0 },
  { onHand: 0, backordered: 0, incoming: 5 },
];

export function createStockLevels(options: DemoOptions, item: DemoItem): StockLevel[] {
  const random = createRandom(options.seed, 'stock', item.index);
  const isSample = item.code === sampleItem.code;
  const isSoldOut = random.nextBoolean(0.08);
  const defaultRowCount = isSample ? sampleQuantities.length : random.nextInteger(1, warehouses.length);
  const rowCount =
    options.stockRowCount === undefined
      ? defaultRowCount
      : getPartSize(options.stockRowCount, options.itemCount, item.index);
  const pickQuantity = (min: number, max: number) => random.nextInteger(min, max) * Number(item.packQty ?? 1);
  const pickQuantities = () => ({
    onHand: isSoldOut ? 0 : pickQuantity(8, 120),
    backordered: random.nextBoolean(0.2) ? pickQuantity(1, 7) : 0,
    incoming: random.nextBoolean(isSoldOut ? 0.8 : 0.15) ? pickQuantity(10, 60) : 0,
  });

  return Array.from({ length: rowCount }, (_, index) => {
    const { onHand, backordered, incoming } = (isSample && sampleQuantities[index]) || pickQuantities();
    return {
      itemCode: item.code,
      warehouseCode: warehouses[index]?.code ?? `W${index + 1}`,
      onHand: String(onHand),
      backordered: String(backordered),
      incoming: String(incoming),
      incomingDate: incoming > 0 ? addDays(options.today, random.nextInteger(3, 30)) : '',
    };
  });
}
