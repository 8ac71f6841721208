import * as f from './fields';

export const item = {
  code: f.code,
  name: f.name,
  description: f.longText,
  category: f.name,
  unit: f.name,
  basePrice: f.orNull(f.price),
  /** Null takes the company's default. */
  vatRate: f.orNull(f.percent),
  active: f.flag,
  minQty: f.orNull(f.qty),
  qtyMultiple: f.orNull(f.qty),
  packName: f.name,
  packQty: f.orNull(f.qty),
  barcode: f.code,
  packBarcode: f.code,
};
export type Item = f.RowOf<typeof item>;

/** A line of an item's technical sheet. `position` counts within the item. */
export const itemSpec = { itemCode: f.code, label: f.name, value: f.note, position: f.integer };
export type ItemSpec = f.RowOf<typeof itemSpec>;

/** Pictures and attachments are stored, served and cached under the hash of their content. */
export const itemImage = { itemCode: f.code, hash: f.code };

export const attachment = { itemCode: f.code, name: f.name, hash: f.code, bytes: f.integer };
export type Attachment = f.RowOf<typeof attachment>;

export const warehouse = { code: f.code, name: f.name };

export const stockLevel = {
  itemCode: f.code,
  warehouseCode: f.code,
  onHand: f.qty,
  backordered: f.qty,
  incoming: f.qty,
  incomingDate: f.day,
};
export type StockLevel = f.RowOf<typeof stockLevel>;

/** All that a customer user learns of stock: the item has a row while some is available. */
export const itemInStock = { itemCode: f.code };
