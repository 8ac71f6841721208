import { addDays } from '@aco/domain/days';
import { encodeDay, encodeDecimal } from '@aco/server/erp/tryton/rpc/values';
import type { AdminClient } from './admin-client';

async function createAccounts(admin: AdminClient, company: number) {
  async function createAccount(name: string, typeValues: object, values = {}) {
    const type = await admin.create('account.account.type', { name, company, ...typeValues });
    return admin.create('account.account', { name, company, type, ...values });
  }
  const partyAccount = { party_required: true, reconcile: true };
  const accounts = {
    receivable: await createAccount(
      'Receivable',
      { statement: 'balance', assets: true, receivable: true },
      partyAccount,
    ),
    payable: await createAccount('Payable', { statement: 'balance', payable: true }, partyAccount),
    revenue: await createAccount('Revenue', { statement: 'income', revenue: true }),
    expense: await createAccount('Expense', { statement: 'income', expense: true }),
    cash: await createAccount('Cash', { statement: 'balance', assets: true }),
    tax: await createAccount('VAT', { statement: 'balance' }),
  };
  const defaults = { default_account_receivable: accounts.receivable, default_account_payable: accounts.payable };
  await admin.write('account.configuration', 1, defaults);
  return accounts;
}

/** One period around `today`, so that the tests do not depend on the time of year. */
async function createFiscalYear(admin: AdminClient, today: string) {
  const createSequence = async (model: string, typeName: string, prefix: string) =>
    admin.create(model, {
      name: typeName,
      prefix,
      sequence_type: await admin.getId('ir.sequence.type', 'name', typeName),
    });
  const invoiceSequence = await createSequence('ir.sequence.strict', 'Invoice', 'FT');
  const creditNoteSequence = await createSequence('ir.sequence.strict', 'Invoice', 'NC');
  const invoiceSequences = {
    out_invoice_sequence: invoiceSequence,
    in_invoice_sequence: invoiceSequence,
    out_credit_note_sequence: creditNoteSequence,
    in_credit_note_sequence: creditNoteSequence,
  };
  const period = {
    name: 'Current',
    start_date: encodeDay(addDays(today, -200)),
    end_date: encodeDay(addDays(today, 100)),
  };
  const fiscalyear = await admin.create('account.fiscalyear', {
    ...period,
    post_move_sequence: await createSequence('ir.sequence', 'Account Move', ''),
    invoice_sequences: [['create', [invoiceSequences]]],
  });
  await admin.create('account.period', { ...period, fiscalyear });
}

export async function seedAccounting(admin: AdminClient, company: number, today: string) {
  const accounts = await createAccounts(admin, company);
  await createFiscalYear(admin, today);

  const createTax = (name: string, rate: string) =>
    admin.create('account.tax', {
      name,
      description: name,
      type: 'percentage',
      rate: encodeDecimal(rate),
      invoice_account: accounts.tax,
      credit_note_account: accounts.tax,
    });
  const taxes = { standard: await createTax('VAT 22', '0.22'), reduced: await createTax('VAT 10', '0.10') };
  const exemptTax = await createTax('Exempt', '0');
  const exemptRule = await admin.create('account.tax.rule', {
    name: 'Export',
    lines: [['create', [{ tax: exemptTax }]]],
  });

  const buildDueDateRule = (days: number) => ({ relativedeltas: [['create', [{ days }]]] });
  const instalments = [
    { type: 'percent', ratio: encodeDecimal('0.5'), divisor: encodeDecimal('2'), ...buildDueDateRule(30) },
    { type: 'remainder', ...buildDueDateRule(60) },
  ];
  const paymentTerm = await admin.create('account.invoice.payment_term', {
    name: '30/60 days',
    lines: [['create', instalments]],
  });
  return { accounts, taxes, exemptRule, paymentTerm };
}
