import * as f from './fields';

const validity = { validFrom: f.day, validTo: f.day };
export type Validity = f.RowOf<typeof validity>;

export const priceList = { code: f.code, name: f.name };

export const priceListRow = { priceList: f.code, itemCode: f.code, minQty: f.qty, ...validity, price: f.price };
export type PriceListRow = f.RowOf<typeof priceListRow>;

/** A reserved price. */
export const customerPrice = {
  customerCode: f.code,
  itemCode: f.code,
  ...validity,
  price: f.price,
  maxDiscountPct: f.percent,
};
export type CustomerPrice = f.RowOf<typeof customerPrice>;

/** A standing discount for a customer or else a class, on an item, or else a category, or else everything. */
export const standingDiscount = {
  customerCode: f.code,
  discountClass: f.code,
  itemCode: f.code,
  category: f.name,
  ...validity,
  discount: f.chain,
};
export type StandingDiscount = f.RowOf<typeof standingDiscount>;
