import type { OrderLine } from '@aco/domain/records/orders';
import { z } from 'zod';
import { getFormats } from '../../../i18n/formats';
import type { StoredOrder } from '../../../orders/find-order';
import type { Exchange } from '../exchange';
import { encodeDay, encodeDecimal, idRecord, textValue } from '../rpc/values';
import type { TaxedParty } from '../taxes';
import { fitPrices } from './fit-prices';
import { exportTexts } from './texts';

/** The values to create a record with, or the reason why it cannot be created. */
export type BuildResult<Values = object> = { ok: true; values: Values } | { ok: false; reason: string };

const partySchema = idRecord.extend({ customer_tax_rule: z.int().nullable(), addresses: z.array(z.int()) });
const productSchema = idRecord.extend({
  code: textValue,
  account_category: z.int().nullable(),
  'sale_uom.': idRecord.extend({ symbol: textValue }),
});

/** What Tryton's sale form fills in when a party is chosen. */
const partyDefaultsSchema = z.object({
  invoice_address: z.int().nullish(),
  payment_term: z.int().nullish(),
  price_list: z.int().nullish(),
});

async function buildLines(
  { session, company, resolveTaxes }: Exchange,
  lines: OrderLine[],
  party: TaxedParty,
): Promise<BuildResult<object[]>> {
  const texts = exportTexts[session.language];
  const { formatPrice } = getFormats(session.language, company);
  const describeLine = ({ kind, unitPrice, discount, note }: OrderLine) => {
    const priceNote =
      kind === 'free' ? texts.freeGoods : discount && texts.discountedPrice(formatPrice(unitPrice), discount);
    return [priceNote, note].filter(Boolean).join('\n');
  };

  const productDomain = [
    ['code', 'in', lines.map((line) => line.itemCode)],
    ['salable', '=', true],
  ];
  const products = await session.client.search('product.product', productDomain, productSchema);
  const productsByCode = new Map(products.map((product) => [product.code, product]));

  const values: object[] = [];
  for (const { line, parts } of fitPrices(lines, session.priceDigits)) {
    const product = productsByCode.get(line.itemCode);
    if (!product) return { ok: false, reason: texts.unknownItem(line.itemCode) };
    const unit = product['sale_uom.'];
    if (line.unit && line.unit !== unit.symbol)
      return { ok: false, reason: texts.changedUnit(line.itemCode, unit.symbol) };
    const taxes = await resolveTaxes(product, party);
    for (const { quantity, price } of parts) {
      values.push({
        sequence: values.length + 1,
        product: product.id,
        unit: unit.id,
        quantity: quantity.toNumber(),
        unit_price: encodeDecimal(price),
        taxes: [['add', taxes.ids]],
        description: describeLine(line),
      });
    }
  }
  return { ok: true, values };
}

/** Prefers the agent record that Tryton has selected for the party, since that decides the commission plan. */
function findAgentId({ agentIndex }: Exchange, agentCode: string, partyId: number): number | undefined {
  const selectedAgent = agentIndex.findByCustomer(partyId);
  return selectedAgent?.['party.'].code === agentCode ? selectedAgent.id : agentIndex.findByCode(agentCode)?.id;
}

export async function buildSale(exchange: Exchange, order: StoredOrder): Promise<BuildResult> {
  const { client, company, warehouseId, language } = exchange.session;
  const texts = exportTexts[language];
  const [party] = await client.search('party.party', [['code', '=', order.customerCode]], partySchema);
  if (!party) return { ok: false, reason: texts.unknownCustomer(order.customerCode) };
  const shipToId = party.addresses.find((addressId) => String(addressId) === order.shipToCode);
  if (order.shipToCode && !shipToId) return { ok: false, reason: texts.unknownShipTo };
  const lines = await buildLines(exchange, order.lines, party);
  if (!lines.ok) return lines;

  const header = { company: company.id, party: party.id };
  const [defaults] = await client.call('sale.sale.on_change', [header, ['party']], z.tuple([partyDefaultsSchema]));
  const values = {
    ...header,
    ...defaults,
    // Without a ship-to the app shows the main address, whereas Tryton would default to the first delivery address.
    shipment_address: shipToId ?? defaults.invoice_address,
    warehouse: warehouseId,
    agent: findAgentId(exchange, order.agentCode, party.id),
    reference: order.id,
    description: texts.description(order.number, order.reference),
    comment: order.notes,
    sale_date: encodeDay(order.date),
    shipping_date: order.deliveryDate ? encodeDay(order.deliveryDate) : null,
    lines: [['create', lines.values]],
  };
  return { ok: true, values };
}
