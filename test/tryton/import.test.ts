import { addDays } from '@aco/domain/days';
import * as tables from '@aco/server/db/tables';
import { checkConnection } from '@aco/server/erp/tryton/office/check-connection';
import { PAGE_SIZE } from '@aco/server/erp/tryton/rpc/client';
import { encodeDay, encodeDecimal } from '@aco/server/erp/tryton/rpc/values';
import { eq, inArray, like } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { startConnectedEnvironment, type ConnectedEnvironment } from './support/connected-environment';
import { creditWithRefund, payCommission, postInvoice } from './support/seed-transactions';

let environment: ConnectedEnvironment;
beforeAll(async () => {
  environment = await startConnectedEnvironment();
});
afterAll(() => environment?.stop());

const selectByCode = (table, code: string) => environment.selectRows(table, eq(table.code, code));
const selectByCustomer = (table, code: string) => environment.selectRows(table, eq(table.customerCode, code));
const getRelativeDay = (offset: number) => addDays(environment.seed.today, offset);

async function listTiers(listId: number, itemCode: string) {
  const rows = await environment
    .selectRows(tables.priceListRows, eq(tables.priceListRows.itemCode, itemCode))
    .orderBy(tables.priceListRows.minQty);
  return rows.filter((row) => row.priceList === String(listId)).map((row) => [Number(row.minQty), Number(row.price)]);
}

describe('master data', () => {
  test('a product becomes an item', async () => {
    expect(await selectByCode(tables.items, 'VT-120')).toMatchObject([
      {
        name: 'Vite 120',
        category: 'Hardware',
        unit: 'u',
        basePrice: '10.00',
        vatRate: '22',
        barcode: '4006381333931',
      },
    ]);
  });

  test('an item is priced in its sale unit', async () => {
    expect(await selectByCode(tables.items, 'WINE')).toMatchObject([{ unit: 'box', basePrice: '39.9996' }]);
  });

  test('a party becomes a customer', async () => {
    expect(await selectByCode(tables.customers, 'C0042')).toMatchObject([
      {
        name: 'Rossi Srl',
        vatNumber: 'IT12345670017',
        address: 'Via Roma 1',
        province: 'BO',
        country: 'IT',
        email: 'orders@rossi.example',
        agentCode: 'A1',
        paymentTerms: '30/60 days',
        priceList: String(environment.seed.priceLists.wholesale),
        vatRate: null,
      },
    ]);
  });

  test('a party outside the customer category is left out', async () => {
    expect(await selectByCode(tables.customers, 'SUPPLIER')).toEqual([]);
  });

  test('without a customer category, only the company and its agents are left out', async () => {
    await environment.saveSettings({ customerCategory: '' });
    onTestFinished(() => environment.saveSettings());
    await environment.runExchange();
    const codes = (await environment.selectRows(tables.customers)).map((customer) => customer.code);
    expect(['ACME', 'A1', 'SUPPLIER'].filter((code) => codes.includes(code))).toEqual(['SUPPLIER']);
  });

  test('a delivery address becomes a ship-to', async () => {
    const expected = { code: String(environment.seed.shipTo), name: 'Depot', city: 'Imola' };
    expect(await selectByCustomer(tables.shipTos, 'C0042')).toMatchObject([expected]);
  });

  test('a tax rule becomes the customer’s VAT rate', async () => {
    expect(await selectByCode(tables.customers, 'EXPORT')).toMatchObject([{ vatRate: '0' }]);
  });

  test('a formula list is flattened at the quantities where its price changes', async () => {
    expect(await listTiers(environment.seed.priceLists.wholesale, 'VT-120')).toEqual([
      [1, 8],
      [10, 7],
    ]);
  });

  test('a break at 30 pieces starts at 3 boxes of 12', async () => {
    expect(await listTiers(environment.seed.priceLists.wholesale, 'OIL')).toEqual([
      [1, 67.2],
      [3, 49.14],
    ]);
  });

  test('stock is counted in the sale unit', async () => {
    expect(await environment.selectRows(tables.stock, eq(tables.stock.itemCode, 'OIL'))).toMatchObject([
      { warehouseCode: 'WH', onHand: '10', backordered: '4', incoming: '5', incomingDate: getRelativeDay(7) },
    ]);
  });

  test('a set larger than a page is read whole', async () => {
    const { admin, seed, runExchange, selectRows } = environment;
    const parties = Array.from({ length: PAGE_SIZE + 1 }, (_, index) => ({
      code: `PAGED-${index}`,
      categories: [['add', [seed.customerCategory]]],
    }));
    const ids = await admin.call('party.party.create', parties);
    onTestFinished(async () => {
      await admin.call('party.party.write', ids, { active: false });
      await environment.context.db.delete(tables.customers).where(like(tables.customers.code, 'PAGED-%'));
    });
    await runExchange();
    expect(await selectRows(tables.customers, like(tables.customers.code, 'PAGED-%'))).toHaveLength(PAGE_SIZE + 1);
  });
});

describe('ledger', () => {
  test('invoices and credit notes become documents', async () => {
    expect(await selectByCustomer(tables.documents, 'LEDGER').orderBy(tables.documents.date)).toMatchObject([
      { type: 'invoice', number: 'FT1', date: getRelativeDay(-40), total: '3050.00' },
      { type: 'credit_note', number: 'NC1', total: '-488.00' },
    ]);
  });

  test('invoice lines become signed sales lines', async () => {
    expect(await selectByCustomer(tables.salesLines, 'LEDGER').orderBy(tables.salesLines.date)).toMatchObject([
      { docNo: 'FT1', itemCode: 'VT-120', agentCode: 'A1', qty: '250', unitPrice: '10.00', amount: '2500.00' },
      { docNo: 'NC1', qty: '-40', amount: '-400.00' },
    ]);
  });

  test('an invoice of 2,500 and a credit of 400 at 5% give commissions of 125 and -20', async () => {
    expect(await selectByCustomer(tables.commissions, 'LEDGER').orderBy(tables.commissions.docDate)).toMatchObject([
      { agentCode: 'A1', base: '2500.00', rate: '5', amount: '125.00', paid: false },
      { agentCode: 'A1', base: '-400.00', rate: '5', amount: '-20.00', paid: false },
    ]);
  });

  test('receivables are instalments, with payments allocated to the earliest', async () => {
    const { receivables } = tables;
    expect(
      await selectByCustomer(receivables, 'LEDGER').orderBy(receivables.docDate, receivables.dueDate),
    ).toMatchObject([
      { docNo: 'FT1', dueDate: getRelativeDay(31), amount: '1525.00', paid: '1525.00' },
      { docNo: 'FT1', dueDate: getRelativeDay(61), amount: '1525.00', paid: '75.00' },
      { docNo: 'NC1', amount: '-488.00', paid: '0.00' },
      { docDate: getRelativeDay(0), amount: '-50.00', paid: '0.00' },
    ]);
  });

  test('an invoice in another currency is converted at its booked rate', async () => {
    const { admin, seed, runExchange, selectRows } = environment;
    const buildRates = (rate: string) => [['create', [{ date: encodeDay('2000-01-01'), rate: encodeDecimal(rate) }]]];
    await admin.write('currency.currency', await admin.getId('currency.currency', 'code', 'EUR'), {
      rates: buildRates('1'),
    });
    const currency = await admin.create('currency.currency', {
      name: 'Dollar',
      code: 'USD',
      symbol: '$',
      rates: buildRates('2'),
    });
    const day = getRelativeDay(-60);
    await postInvoice(admin, seed, { customerCode: 'BASE', quantity: 10, day, currency });
    await runExchange();
    expect(await selectRows(tables.salesLines, eq(tables.salesLines.date, day))).toMatchObject([{ amount: '50.00' }]);
  });

  test('a commission is paid once the agent’s invoice is', async () => {
    const { admin, seed, runExchange, selectRows } = environment;
    const day = getRelativeDay(-80);
    await postInvoice(admin, seed, { customerCode: 'BASE', quantity: 10, day });
    await payCommission(admin, seed, day);
    await runExchange();
    expect(await selectRows(tables.commissions, eq(tables.commissions.docDate, day))).toMatchObject([
      { amount: '5.00', paid: true },
    ]);
  });

  test('a cancelled invoice is withdrawn, even as the only one of its day', async () => {
    const { admin, seed, runExchange, context } = environment;
    const day = getRelativeDay(-70);
    const countRows = async () => [
      await context.db.$count(tables.documents, eq(tables.documents.date, day)),
      await context.db.$count(tables.salesLines, eq(tables.salesLines.date, day)),
      await context.db.$count(tables.commissions, eq(tables.commissions.docDate, day)),
    ];
    const invoice = await postInvoice(admin, seed, { customerCode: 'BASE', quantity: 1, day });
    await runExchange();
    expect(await countRows()).toEqual([1, 1, 1]);

    await admin.call('account.invoice.cancel', [invoice]);
    await runExchange();
    expect(await countRows()).toEqual([0, 0, 0]);
  });
});

describe('an invoice that is credited with refund', () => {
  let numbers: string[];
  beforeAll(async () => {
    const { admin, seed, runExchange } = environment;
    const invoice = await postInvoice(admin, seed, { customerCode: 'BASE', quantity: 100, day: getRelativeDay(-90) });
    await runExchange();
    const creditNote = await creditWithRefund(admin, seed, invoice);
    await runExchange();
    numbers = (await admin.call('account.invoice.read', [invoice, creditNote], ['number'])).map((row) => row.number);
  });

  async function listAmounts(table) {
    const rows = await environment.selectRows(table, inArray(table.docNo, numbers)).orderBy(table.amount);
    return rows.map((row) => row.amount);
  }

  test('stays a document beside its credit note', async () => {
    const { documents } = tables;
    const rows = await environment.selectRows(documents, inArray(documents.number, numbers)).orderBy(documents.total);
    expect(rows.map((row) => row.type)).toEqual(['credit_note', 'invoice']);
  });

  test('leaves no turnover', async () => {
    expect(await listAmounts(tables.salesLines)).toEqual(['-1000.00', '1000.00']);
  });

  test('leaves no commission', async () => {
    expect(await listAmounts(tables.commissions)).toEqual(['-50.00', '50.00']);
  });

  test('leaves no receivable', async () => {
    expect(await listAmounts(tables.receivables)).toEqual([]);
  });
});

test('a second exchange changes nothing', async () => {
  await environment.runExchange();
  expect(await environment.runExchange()).toMatchObject({ status: 'published', added: 0, changed: 0, removed: 0 });
});

describe('connection check', () => {
  const check = (changes = {}, currency = 'EUR') => checkConnection({ ...environment.settings, ...changes }, currency);
  const matchFailure = (text: string) => ({ ok: false, failure: { en: expect.stringContaining(text) } });

  test('names the company in Tryton', async () => {
    expect(await check()).toEqual({ ok: true, companyName: 'Acme Srl', roundsTaxPerLine: false });
  });

  test.each([
    [{ password: 'incorrect' }, 'refused the user name or the password'],
    [{ database: 'aco_missing_database' }, 'no Tryton database'],
    [{ customerCategory: 'Clients' }, 'no party category named “Clients”'],
  ])('explains %o', async (changes, expectedText) => {
    expect(await check(changes)).toMatchObject(matchFailure(expectedText));
  });

  test('refuses a company in another currency', async () => {
    expect(await check({}, 'CHF')).toMatchObject(matchFailure('works in EUR'));
  });

  test('names what a user without groups may not access', async () => {
    const login = { username: 'no-groups', password: 'jumped-lazy456' };
    await environment.admin.create('res.user', { name: 'Guest', login: login.username, password: login.password });
    expect(await check(login)).toMatchObject(matchFailure('sale.sale'));
  });
});
