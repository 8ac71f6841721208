import { chainPercent } from '@aco/domain/discount-chain';
import { lineTotal } from '@aco/domain/order-totals';
import type { OrderLine } from '@aco/domain/records/orders';
import type { StoredNewCustomer } from '../../customers/find-new-customer';
import type { StoredOrder } from '../../orders/find-order';

// What an ERP receives. An absent code or day is null; absent text is empty.

const buildLineDocument = (line: OrderLine) => ({
  item_code: line.itemCode,
  // At most 8 significant digits, which a JSON number spells exactly.
  qty: Number(line.qty),
  unit_price: line.unitPrice,
  discount_pct: chainPercent(line.discount),
  discount: line.discount,
  kind: line.kind,
  price_overridden: line.priceOverridden,
  vat_rate: line.vatRate,
  line_total: lineTotal(line),
  item_name: line.name,
  unit: line.unit,
  note: line.note,
});

export const buildOrderDocument = (order: StoredOrder) => ({
  order_id: order.id,
  number: order.number,
  export_number: order.exportNumber,
  date: order.date,
  customer_erp_code: order.customerCode,
  customer_name: order.customerName,
  agent_code: order.agentCode || null,
  created_by: order.createdByName,
  ship_to_code: order.shipToCode || null,
  delivery_date: order.deliveryDate || null,
  reference: order.reference,
  notes: order.notes,
  exception_reason: order.exceptionReason,
  signature: order.signature,
  total_net: order.totalNet,
  total_vat: order.totalVat,
  lines: order.lines.map(buildLineDocument),
});

export const buildCustomerDocument = (customer: StoredNewCustomer) => ({
  customer_id: customer.id,
  replaces_customer_id: customer.replacesId || null,
  name: customer.name,
  vat_number: customer.vatNumber,
  address: customer.address,
  city: customer.city,
  postcode: customer.postcode,
  province: customer.province,
  country: customer.country,
  email: customer.email,
  phone: customer.phone,
  price_list: customer.priceList || null,
  agent_code: customer.agentCode || null,
  lat: customer.lat,
  lng: customer.lng,
});

export type OrderDocument = ReturnType<typeof buildOrderDocument>;
export type CustomerDocument = ReturnType<typeof buildCustomerDocument>;
