import { addDays } from '@aco/domain/days';
import { encodeDay, encodeDecimal } from '@aco/server/erp/tryton/rpc/values';
import type { AdminClient } from './admin-client';

/** Posts an invoice for `quantity` × VT-120 at 10.00. A negative `quantity` makes a credit note. */
export async function postInvoice(admin: AdminClient, seed, { customerCode, quantity, day, ...values }) {
  const invoice = await admin.create('account.invoice', {
    type: 'out',
    party: seed.parties[customerCode],
    invoice_address: await admin.getId('party.address', 'party.code', customerCode),
    invoice_date: encodeDay(day),
    // Tryton numbers invoices only in the order of their accounting dates.
    accounting_date: encodeDay(seed.today),
    // Tryton warns of an instalment that is due in the past.
    payment_term_date: encodeDay(addDays(seed.today, 1)),
    account: seed.accounts.receivable,
    journal: await admin.getId('account.journal', 'type', 'revenue'),
    agent: seed.agent,
    ...values,
  });
  await admin.create('account.invoice.line', {
    invoice,
    currency: values.currency,
    product: seed.products['VT-120'],
    unit: seed.units.piece,
    quantity,
    unit_price: encodeDecimal('10'),
    account: seed.accounts.revenue,
    taxes: [['add', [seed.taxes.standard]]],
  });
  await admin.call('account.invoice.post', [invoice]);
  return invoice;
}

/** Runs the Credit wizard on `invoice` with its option "With Refund", and returns the id of the credit note. */
export async function creditWithRefund(admin: AdminClient, { today }, invoice: number): Promise<number> {
  const context = { active_model: 'account.invoice', active_id: invoice, active_ids: [invoice] };
  const form = { start: { with_refund: true, with_agent: true, invoice_date: encodeDay(today) } };
  const [sessionId] = await admin.callWizard('account.invoice.credit.create', [], context);
  const { actions } = await admin.callWizard('account.invoice.credit.execute', [sessionId, form, 'credit'], context);
  const [[, { res_id: creditNoteIds }]] = actions;
  return creditNoteIds[0];
}

/** Books a payment by LEDGER, and returns the id of its receivable line. */
async function bookPayment(admin: AdminClient, { accounts, parties, today }, amount: string) {
  const lines = [
    { account: accounts.receivable, party: parties.LEDGER, credit: encodeDecimal(amount) },
    { account: accounts.cash, debit: encodeDecimal(amount) },
  ];
  const journal = await admin.getId('account.journal', 'type', 'cash');
  const move = await admin.create('account.move', { journal, date: encodeDay(today), lines: [['create', lines]] });
  const [line] = await admin.search('account.move.line', [
    ['move', '=', move],
    ['party', '!=', null],
  ]);
  return line.id;
}

/** Has the agent invoice the commission of `day`, and pays that invoice. */
export async function payCommission(admin: AdminClient, { accounts, today }, day: string) {
  const domain = [['date', '=', encodeDay(day)]];
  await admin.call('commission.invoice', [(await admin.search('commission', domain))[0].id]);
  const [commission] = await admin.search('commission', domain, ['invoice_line.invoice']);
  const invoiceId = commission['invoice_line.'].invoice;
  await admin.write('account.invoice', invoiceId, {
    invoice_date: encodeDay(today),
    payment_term_date: encodeDay(addDays(today, 1)),
  });
  await admin.call('account.invoice.post', [invoiceId]);

  const [invoice] = await admin.search('account.invoice', [['id', '=', invoiceId]], ['party', 'total_amount']);
  const lines = [
    { account: accounts.payable, party: invoice.party, debit: invoice.total_amount },
    { account: accounts.cash, credit: invoice.total_amount },
  ];
  const journal = await admin.getId('account.journal', 'type', 'cash');
  await admin.create('account.move', { journal, date: encodeDay(today), lines: [['create', lines]] });
  const payableLines = await admin.search('account.move.line', [['account', '=', accounts.payable]]);
  await admin.create('account.move.reconciliation', {
    date: encodeDay(today),
    lines: [['add', payableLines.map((line) => line.id)]],
  });
}

async function seedLedger(admin: AdminClient, seed) {
  const { today, paymentTerm } = seed;
  const invoice = await postInvoice(admin, seed, {
    customerCode: 'LEDGER',
    quantity: 250,
    day: addDays(today, -40),
    payment_term: paymentTerm,
  });
  await postInvoice(admin, seed, { customerCode: 'LEDGER', quantity: -40, day: addDays(today, -20) });
  await admin.write('account.invoice', invoice, { payment_lines: [['add', [await bookPayment(admin, seed, '1600')]]] });
  await bookPayment(admin, seed, '50');
}

async function seedStock(admin: AdminClient, { products, units, today }) {
  const createMove = async (from: string, to: string, quantity: number, day: string) =>
    admin.create('stock.move', {
      product: products.OIL,
      uom: units.piece,
      quantity,
      from_location: await admin.getId('stock.location', 'code', from),
      to_location: await admin.getId('stock.location', 'code', to),
      planned_date: encodeDay(day),
      unit_price: encodeDecimal('5'),
    });
  await admin.write('stock.location', await admin.getId('stock.location', 'type', 'lost_found'), { code: 'FOUND' });
  await admin.call('stock.move.do', [await createMove('FOUND', 'STO', 120, today)]);
  await createMove('OUT', 'CUS', 48, today);
  await createMove('SUP', 'IN', 60, addDays(today, 7));
}

export async function seedTransactions(admin: AdminClient, seed) {
  await seedLedger(admin, seed);
  await seedStock(admin, seed);
}
