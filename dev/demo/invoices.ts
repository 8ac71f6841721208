import { addDays, daysBetween, yearOf, type Day } from '@aco/domain/days';
import { SAMPLE_CUSTOMER_CODE, type DemoCustomer } from './customers';
import { getPartSize, type DemoOptions } from './options';
import type { InvoiceLine } from './purchase-habits';
import { createRandom, getCyclic } from './random';

/** A credit note's quantities and amounts are negative. */
export interface Invoice {
  type: 'invoice' | 'credit_note';
  number: string;
  date: Day;
  lines: InvoiceLine[];
}

export const HISTORY_YEAR_COUNT = 2;

/** Weeks are counted from a fixed Monday, so a run on a later day repeats the history and appends to it. */
const EPOCH = '2001-01-01';

/** By month: the probability that an item due for reordering is ordered. */
const seasonality = [0.72, 0.74, 0.84, 0.86, 0.93, 0.96, 0.9, 0.5, 0.88, 0.9, 0.95, 1];

function listPurchaseDates({ seed, today }: DemoOptions, customer: DemoCustomer) {
  const random = createRandom(seed, 'schedule', customer.index);
  const intervalDays = 7 * (customer.code === SAMPLE_CUSTOMER_CODE ? 2 : random.nextInteger(3, 6));
  const offsetDays = 7 * random.nextInteger(0, 5) + random.nextInteger(0, 4);
  const idleDays = customer.trait === 'inactive' || customer.trait === 'blocked' ? random.nextInteger(100, 240) : 0;
  const elapsedDays = daysBetween(EPOCH, today) - offsetDays;
  const firstCycle = Math.ceil((elapsedDays - 365 * HISTORY_YEAR_COUNT) / intervalDays);
  const lastCycle = Math.floor((elapsedDays - idleDays) / intervalDays);
  return Array.from({ length: lastCycle - firstCycle + 1 }, (_, index) => {
    const cycle = firstCycle + index;
    return { cycle, date: addDays(EPOCH, offsetDays + cycle * intervalDays) };
  });
}

/** Unique within a year, and independent of the other customers' documents. */
function formatNumber(prefix: string, date: Day, customer: DemoCustomer): string {
  const dayOfYear = daysBetween(`${yearOf(date)}-01-01`, date) + 1;
  return `${prefix}-${String(dayOfYear).padStart(3, '0')}${customer.code.slice(1)}`;
}

function createCreditNote(customer: DemoCustomer, date: Day, returnedLine: InvoiceLine): Invoice {
  const line = { ...returnedLine, qty: `-${returnedLine.qty}`, amount: `-${returnedLine.amount}` };
  return { type: 'credit_note', number: formatNumber('NC', date, customer), date, lines: [line] };
}

/** A customer's invoices and credit notes, oldest first. */
export function createInvoices(options: DemoOptions, customer: DemoCustomer, usualLines: InvoiceLine[]): Invoice[] {
  const { seed, today, salesLineCount, customerCount } = options;
  const purchases = listPurchaseDates(options, customer);

  function selectLines(cycle: number, date: Day): InvoiceLine[] {
    if (salesLineCount !== undefined) {
      const customerLineCount = getPartSize(salesLineCount, customerCount, customer.index);
      const lineCount = getPartSize(customerLineCount, purchases.length, (cycle + customer.index) % purchases.length);
      return Array.from({ length: lineCount }, (_, index) => getCyclic(usualLines, cycle * lineCount + index));
    }
    const random = createRandom(seed, 'invoice', customer.index, cycle);
    const probability = getCyclic(seasonality, Number(date.slice(5, 7)) - 1);
    // An item is due every 1, 2, 3 or 4 cycles.
    const dueLines = usualLines.filter((_, index) => (cycle + Math.floor(index / 4)) % (1 + (index % 4)) === 0);
    return dueLines.filter(() => random.nextBoolean(probability));
  }

  return purchases.flatMap(({ cycle, date }) => {
    const lines = selectLines(cycle, date);
    if (lines.length === 0) return [];
    const invoice: Invoice = { type: 'invoice', number: formatNumber('FT', date, customer), date, lines };
    const random = createRandom(seed, 'return', customer.index, cycle);
    const returnDate = addDays(date, 7);
    const hasReturn = salesLineCount === undefined && returnDate <= today && random.nextBoolean(0.05);
    return hasReturn ? [invoice, createCreditNote(customer, returnDate, random.pickOne(lines))] : [invoice];
  });
}
