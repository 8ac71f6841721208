import type { FeedRow, Feeds } from '../feed-files';
import { createPng, createRows } from '../import-fixtures';
import { getRelativeDay } from '../sample-feeds';
import { appCallerKinds, type MarkerFactory } from './markers';

export const DOCUMENT_DAY = getRelativeDay(-10);
export const staffKinds = ['manager', 'agent', 'otherAgent'] as const;

/** Both companies use these codes. */
export const territories = [
  { agentKind: 'agent', customerKind: 'customer', agentCode: 'A1', customerCode: 'C1', priceList: 'L1' },
  { agentKind: 'otherAgent', customerKind: 'otherCustomer', agentCode: 'A2', customerCode: 'C2', priceList: 'L2' },
] as const;
export type Territory = (typeof territories)[number];

/** Returns the rows that belong to one agent and their customer, by feed name. */
function createTerritoryRows({ createText, createDecimal }: MarkerFactory, territory: Territory) {
  const { agentKind, customerKind, agentCode: agent_code, customerCode: customer_code, priceList } = territory;
  const ownStaff = ['manager', agentKind] as const;
  const staffAndCustomer = [...staffKinds, customerKind];
  const ownStaffAndCustomer = [...ownStaff, customerKind];
  const createCustomerText = (name: string) => createText(`${customer_code} ${name}`, ownStaffAndCustomer);
  const dates = { date: DOCUMENT_DAY, doc_date: DOCUMENT_DAY, due_date: DOCUMENT_DAY };
  const ledgerFields = { ...dates, agent_code, customer_code, amount: '10.00' };
  return {
    agents: {
      code: agent_code,
      name: agent_code,
      commission_rate: createDecimal(`${agent_code} commission rate`, ownStaff, 4, 6),
      yearly_target: createDecimal(`${agent_code} target`, ownStaff, 2),
    },
    customers: {
      code: customer_code,
      name: createCustomerText('name'),
      city: 'Bologna',
      agent_code,
      price_list: priceList,
      discount_class: priceList,
      credit_limit: createDecimal(`${customer_code} credit limit`, ownStaff, 2),
    },
    contacts: { customer_code, name: createCustomerText('contact') },
    ship_tos: { customer_code, code: createCustomerText('ship-to code') },
    price_lists: { code: priceList, name: createText(`${priceList} name`, staffKinds) },
    price_list_rows: {
      price_list: priceList,
      item_code: 'LISTED',
      price: createDecimal(`${priceList} price`, staffAndCustomer, 6),
    },
    customer_prices: {
      customer_code,
      item_code: 'RESERVED',
      price: createDecimal(`${customer_code} reserved price`, ownStaffAndCustomer, 6),
      max_discount_pct: createDecimal(`${customer_code} floor`, ownStaff, 4, 6),
    },
    discounts: [
      { discount_class: priceList, category: createText(`${priceList} discount`, staffAndCustomer), discount: '5' },
      { customer_code, category: createCustomerText('discount'), discount: '5' },
    ],
    receivables: { ...ledgerFields, doc_no: createCustomerText('receivable') },
    documents: {
      ...ledgerFields,
      type: 'invoice',
      number: `FT-${customer_code}`,
      total: createDecimal(`${customer_code} document total`, ownStaffAndCustomer, 2),
      pdf: `${customer_code}.pdf`,
    },
    sales_lines: { ...ledgerFields, item_code: 'RESERVED', qty: '1', doc_no: createCustomerText('sales line') },
    commissions: {
      ...ledgerFields,
      base: '10.00',
      rate: '5',
      doc_no: createText(`${agent_code} commission`, ownStaff),
    },
  };
}

/** Creates an ERP export with a marker in every feed, and in every field that some role may not see. */
export async function createMarkedFeeds(factory: MarkerFactory, pictureColor: string): Promise<Feeds> {
  const { createText, createDecimal } = factory;
  const rowsByFeed: Record<string, FeedRow[]> = {
    items: ['RESERVED', 'LISTED'].map((code) => ({
      code,
      name: createText(`${code} item name`, appCallerKinds),
      base_price: '900.00',
    })),
    // More than 20 rows, so that withdrawing them holds a batch.
    item_specs: createRows(25, (index) => ({ item_code: 'LISTED', label: `Label ${index}`, value: 'Value' })),
    warehouses: [{ code: 'W1', name: createText('warehouse name', staffKinds) }],
    stock: [{ item_code: 'RESERVED', warehouse_code: 'W1', on_hand: createDecimal('stock quantity', staffKinds, 3) }],
  };
  const files: Feeds = {
    'images/RESERVED.png': await createPng(8, 8, pictureColor),
    'attachments/RESERVED/sheet.txt': createText('attachment content', appCallerKinds),
  };
  for (const territory of territories) {
    const { agentKind, customerKind, customerCode } = territory;
    for (const [feed, rows] of Object.entries(createTerritoryRows(factory, territory))) {
      rowsByFeed[feed] = (rowsByFeed[feed] ?? []).concat(rows);
    }
    const pdfText = createText(`${customerCode} PDF content`, ['manager', agentKind, customerKind]);
    files[`documents/${customerCode}.pdf`] = `%PDF-1.4 ${pdfText}`;
  }
  return { ...rowsByFeed, ...files };
}
