import { mkdirSync } from 'node:fs';
import { dayIn } from '@aco/domain/days';
import { sum } from '@aco/domain/decimal';
import { balanceOf } from '@aco/domain/receivables';
import Big from 'big.js';
import { demoAgents, demoCompany } from './company';
import { createContacts, createCustomer, createShipTos, type DemoCustomer } from './customers';
import { createFeedWriter, type FeedWriter, type RowCounts } from './feed-writer';
import { createInvoices, HISTORY_YEAR_COUNT, type Invoice } from './invoices';
import { createItem, createItemSpecs } from './items';
import { createLedgerEntry } from './ledger';
import { writeDocumentPdfs, writeItemMedia } from './media';
import { defaultOptions, type DemoOptions } from './options';
import { createClassDiscounts, createPriceListRows, priceLists } from './prices';
import { createPurchaseHabits } from './purchase-habits';
import { createStockLevels, warehouses } from './stock';

interface Output {
  options: DemoOptions;
  writer: FeedWriter;
  directory: string;
}

function writeCatalog({ options, writer, directory }: Output): void {
  writer.writeRows('priceLists', priceLists);
  writer.writeRows('warehouses', warehouses);
  writer.writeRows('discounts', createClassDiscounts(options.today));
  for (let index = 0; index < options.itemCount; index++) {
    const item = createItem(options.seed, index);
    writer.writeRows('items', [item]);
    writer.writeRows('priceListRows', createPriceListRows(options, item));
    writer.writeRows('stock', createStockLevels(options, item));
    if (options.includeItemSpecs) writer.writeRows('itemSpecs', createItemSpecs(item));
    if (options.includeMedia) writeItemMedia(directory, item);
  }
}

/** Returns the customer's balance. */
function writeLedger({ options, writer, directory }: Output, customer: DemoCustomer, invoices: Invoice[]): Big {
  let balance = Big(0);
  for (const invoice of invoices) {
    const entry = createLedgerEntry(customer, invoice, options.today);
    const documents = options.includeMedia ? entry.documents : entry.documents.map((row) => ({ ...row, pdf: '' }));
    writer.writeRows('documents', documents);
    writer.writeRows('receivables', entry.receivables);
    writer.writeRows('commissions', [entry.commission]);
    if (options.includeMedia) writeDocumentPdfs(directory, customer, invoice.lines, entry);
    balance = balance.plus(balanceOf(entry.receivables));
  }
  return balance;
}

function getCreditLimit({ trait }: DemoCustomer, balance: Big): string {
  const limit = trait === 'over-limit' ? balance.times(0.8).round(-1, Big.roundDown) : balance.plus(30_000).round(-4);
  return limit.toFixed(2);
}

/** Returns the customer's turnover. */
function writeCustomer(output: Output, customer: DemoCustomer): Big {
  const { options, writer } = output;
  const habits = createPurchaseHabits(options, customer);
  const invoices = createInvoices(options, customer, habits.usualLines);
  const salesLines = invoices.flatMap(({ date, number, lines }) =>
    lines.map((line) => ({ date, docNo: number, customerCode: customer.code, agentCode: customer.agentCode, ...line })),
  );
  const balance = options.includeLedger ? writeLedger(output, customer, invoices) : Big(0);

  writer.writeRows('customers', [{ ...customer, creditLimit: getCreditLimit(customer, balance) }]);
  writer.writeRows('contacts', createContacts(options.seed, customer));
  writer.writeRows('shipTos', createShipTos(options.seed, customer));
  writer.writeRows('customerPrices', habits.reservedPrices);
  writer.writeRows('discounts', habits.discounts);
  writer.writeRows('salesLines', salesLines);
  return sum(salesLines.map((line) => line.amount));
}

function writeAgents({ writer }: Output, turnoverByAgent: Map<string, Big>): void {
  const agents = demoAgents.map((agent, index) => {
    const yearlyTurnover = Big(turnoverByAgent.get(agent.code) ?? 0).div(HISTORY_YEAR_COUNT);
    return {
      ...agent,
      yearlyTarget: yearlyTurnover.times(agent.targetRatio).prec(2).toFixed(2),
      email: `${agent.name.toLowerCase().replace(' ', '.')}@duetorri.example`,
      phone: `+39 051 000 010${index + 1}`,
    };
  });
  writer.writeRows('agents', agents);
}

/** Writes the demo company's ERP export in constant memory. Equal options give identical files. */
export function writeDemoFeeds(outputDirectory: string, overrides: Partial<DemoOptions> = {}): RowCounts {
  const options = { ...defaultOptions, today: dayIn(demoCompany.timeZone, new Date()), ...overrides };
  if (options.itemCount < 1) throw new RangeError(`itemCount must be at least 1, got ${options.itemCount}`);
  mkdirSync(outputDirectory, { recursive: true });
  const output = { options, writer: createFeedWriter(outputDirectory), directory: outputDirectory };

  writeCatalog(output);
  const turnoverByAgent = new Map<string, Big>();
  for (let index = 0; index < options.customerCount; index++) {
    const customer = createCustomer(options.seed, index);
    const turnover = writeCustomer(output, customer);
    turnoverByAgent.set(customer.agentCode, turnover.plus(turnoverByAgent.get(customer.agentCode) ?? 0));
  }
  writeAgents(output, turnoverByAgent);
  return output.writer.close();
}
