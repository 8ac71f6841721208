import { addDays, daysBetween, yearOf, type Day } from '@aco/domain/days';
import { canonical } from '@aco/domain/decimal';
import { totalsOf, type Totals } from '@aco/domain/order-totals';
import type { Commission, ErpDocument, Receivable } from '@aco/domain/records/ledger';
import Big from 'big.js';
import type { DemoCustomer } from './customers';
import type { Invoice } from './invoices';

/** Everything that an ERP books for one invoice or credit note. */
export interface LedgerEntry {
  totals: Totals;
  documents: ErpDocument[];
  receivables: Receivable[];
  commission: Commission;
}

const DELIVERY_NOTE_RETENTION_DAYS = 60;

/** Days from an instalment's due date to its payment. */
function getPaymentDelay({ trait, index }: DemoCustomer): number {
  if (trait === 'blocked') return 330;
  if (trait === 'over-limit') return 25;
  return trait === 'overdue' ? 45 + (index % 7) * 12 : 0;
}

function createReceivables(customer: DemoCustomer, invoice: Invoice, gross: string, today: Day): Receivable[] {
  const instalmentDays = invoice.type === 'invoice' ? customer.instalmentDays : [30];
  const instalment = Big(gross).div(instalmentDays.length).round(2, Big.roundDown);
  const remainder = Big(gross).minus(instalment.times(instalmentDays.length));
  return instalmentDays.map((dayCount, index) => {
    const dueDate = addDays(invoice.date, dayCount);
    const amount = canonical('money', index === 0 ? instalment.plus(remainder) : instalment);
    const paid = daysBetween(dueDate, today) >= getPaymentDelay(customer) ? amount : '0.00';
    return { customerCode: customer.code, docNo: invoice.number, docDate: invoice.date, dueDate, amount, paid };
  });
}

export function createLedgerEntry(customer: DemoCustomer, invoice: Invoice, today: Day): LedgerEntry {
  const { date, number, type } = invoice;
  const totals = totalsOf(invoice.lines.map(({ vatRate, amount }) => ({ vatRate, net: amount })));
  const receivables = createReceivables(customer, invoice, totals.gross, today);

  const headers: Pick<ErpDocument, 'type' | 'number'>[] = [{ type, number }];
  if (type === 'invoice' && daysBetween(date, today) <= DELIVERY_NOTE_RETENTION_DAYS) {
    headers.push({ type: 'delivery_note', number: number.replace('FT', 'DDT') });
  }

  return {
    totals,
    receivables,
    documents: headers.map((header) => ({
      ...header,
      customerCode: customer.code,
      date,
      total: totals.gross,
      pdf: `${yearOf(date)}-${header.number}.pdf`,
    })),
    commission: {
      agentCode: customer.agentCode,
      customerCode: customer.code,
      docNo: number,
      docDate: date,
      base: totals.net,
      rate: customer.agent.commissionRate,
      amount: canonical('money', Big(totals.net).times(customer.agent.commissionRate).div(100)),
      // Commission is paid once the invoice has been collected.
      paid: receivables.every(({ amount, paid }) => paid === amount),
    },
  };
}
