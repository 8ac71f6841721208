import { sum } from '@aco/domain/decimal';
import { groupBy } from '@aco/domain/group-by';
import Big from 'big.js';
import { z } from 'zod';
import type { FeedRecord } from '../../import/connector';
import { codeRecord, dayValue, decimalValue, idRecord, textValue } from '../rpc/values';
import { unitSchema } from './units';

const agentSchema = z.object({ type_: textValue, 'party.': codeRecord });

const lineSchema = z.object({
  type: z.string(),
  quantity: z.number().nullable(),
  unit_price: decimalValue.nullable(),
  amount: decimalValue,
  'unit.': unitSchema.nullable(),
  'product.': z.object({ code: textValue, 'sale_uom.': unitSchema.nullable() }).nullable(),
  'commissions.': z.array(z.object({ amount: decimalValue, invoice_state: textValue, 'agent.': agentSchema })),
});

export const invoiceSchema = idRecord.extend({
  number: textValue,
  invoice_date: dayValue,
  total_amount: decimalValue,
  'party.': codeRecord,
  'agent.': agentSchema.nullable(),
  'lines.': z.array(lineSchema),
  /** The instalments in the ledger, which is in the company's currency. */
  'lines_to_pay.': z.array(z.object({ debit: decimalValue, credit: decimalValue })),
});

export type Invoice = z.infer<typeof invoiceSchema>;
type InvoiceLine = z.infer<typeof lineSchema>;

/** The rate at which the invoice was booked. It is 1 for an invoice in the company's currency. */
function getExchangeRate({ total_amount: total, 'lines_to_pay.': instalments }: Invoice): Big {
  if (total.eq(0) || instalments.length === 0) return Big(1);
  return sum(instalments.map((line) => line.debit.minus(line.credit))).div(total);
}

/** How many of the product's sale units make one unit of the line. */
function getUnitRatio({ 'unit.': unit, 'product.': product }: InvoiceLine): Big {
  const saleUnit = product?.['sale_uom.'];
  return unit && saleUnit && unit.factor !== saleUnit.factor ? Big(unit.factor).div(saleUnit.factor) : Big(1);
}

export const buildDocumentRecord = (invoice: Invoice): FeedRecord => ({
  type: invoice.total_amount.lt(0) ? 'credit_note' : 'invoice',
  number: invoice.number,
  date: invoice.invoice_date,
  customer_code: invoice['party.'].code,
  total: invoice.total_amount.times(getExchangeRate(invoice)).toFixed(2),
});

export function buildSalesLineRecords(invoice: Invoice): FeedRecord[] {
  const exchangeRate = getExchangeRate(invoice);
  return invoice['lines.']
    .filter((line) => line.type === 'line')
    .map((line) => ({
      date: invoice.invoice_date,
      doc_no: invoice.number,
      customer_code: invoice['party.'].code,
      agent_code: invoice['agent.']?.['party.'].code,
      item_code: line['product.']?.code,
      qty: getUnitRatio(line)
        .times(line.quantity ?? 0)
        .toFixed(3),
      unit_price: line.unit_price?.times(exchangeRate).div(getUnitRatio(line)).toFixed(6),
      amount: line.amount.times(exchangeRate).toFixed(2),
    }));
}

/** Tryton stores an amount for each invoice line, and no rate. The feed has one row for each agent and rate. */
export function buildCommissionRecords(invoice: Invoice): FeedRecord[] {
  const exchangeRate = getExchangeRate(invoice);
  const commissions = invoice['lines.'].flatMap((line) => {
    const base = line.amount.times(exchangeRate);
    return line['commissions.']
      .filter((commission) => commission['agent.'].type_ === 'agent')
      .map(({ amount, invoice_state: invoiceState, 'agent.': agent }) => ({
        agentCode: agent['party.'].code,
        rate: base.eq(0) ? '0' : amount.div(base).times(100).toFixed(2),
        base,
        amount,
        isPaid: invoiceState === 'paid',
      }));
  });
  return [...groupBy(commissions, ({ agentCode, rate }) => `${agentCode} ${rate}`).values()].map((group) => ({
    agent_code: group[0].agentCode,
    doc_no: invoice.number,
    doc_date: invoice.invoice_date,
    customer_code: invoice['party.'].code,
    rate: group[0].rate,
    base: sum(group.map((commission) => commission.base)).toFixed(2),
    amount: sum(group.map((commission) => commission.amount)).toFixed(2),
    paid: group.every((commission) => commission.isPaid) ? 'yes' : 'no',
  }));
}
