import * as f from './fields';

/** One instalment. A credit note's amount, and what was paid of it, are negative. */
export const receivable = {
  customerCode: f.code,
  docNo: f.code,
  docDate: f.day,
  dueDate: f.day,
  amount: f.money,
  paid: f.money,
};
export type Receivable = f.RowOf<typeof receivable>;

export const erpDocument = {
  customerCode: f.code,
  date: f.day,
  type: f.oneOf(['invoice', 'delivery_note', 'credit_note']),
  number: f.code,
  total: f.money,
  pdf: f.name,
};
export type ErpDocument = f.RowOf<typeof erpDocument>;

export const salesLine = {
  date: f.day,
  /** Tells the day's lines apart. It changes with the line's customer or agent, yet does not reveal them. */
  id: f.integer,
  /** Empty on an agent's device once the customer has gone to another agent. */
  customerCode: f.code,
  /** Who is credited with it. */
  agentCode: f.code,
  docNo: f.code,
  itemCode: f.code,
  qty: f.orNull(f.qty),
  unitPrice: f.orNull(f.price),
  discount: f.code,
  amount: f.money,
};
export type SalesLine = f.RowOf<typeof salesLine>;

export const commission = {
  agentCode: f.code,
  docDate: f.day,
  docNo: f.code,
  rate: f.percent,
  /** Empty on an agent's device once the customer has gone to another agent. */
  customerCode: f.code,
  base: f.money,
  amount: f.money,
  paid: f.flag,
};
export type Commission = f.RowOf<typeof commission>;
