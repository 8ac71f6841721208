import { beforeAll, describe, expect, test } from 'vitest';
import { readCustomerTurnover } from '../../app/src/core/customers/customer-card';
import { readStatement } from '../../app/src/core/documents/statement';
import { listCustomers } from '../support/customer-fixtures';
import { updateRows } from '../support/feed-files';
import { parseRows, sampleFeeds } from '../support/sample-feeds';
import { useCompanyFactory } from '../support/use-company-factory';

const createCompany = useCompanyFactory();

const feeds = {
  ...sampleFeeds,
  customers: [...sampleFeeds.customers, { code: 'C0060', name: 'Èlite Caffè', city: 'Łódź', agent_code: 'A1' }],
  receivables: parseRows(`
    customer_code,doc_no,doc_date,due_date,amount,paid
    C0042,FT-1,2027-03-01,2027-03-31,100.00,40.00
    C0042,NC-1,2027-03-02,2027-03-02,-25.00,0
    C0042,FT-0,2027-01-01,2027-01-31,70.00,70.00
    C0043,NC-2,2027-03-02,2027-03-02,-10.00,0`),
  sales_lines: parseRows(`
    date,customer_code,amount
    2025-04-01,C0042,100.00
    2025-04-02,C0042,900.00
    2026-02-01,C0042,150.00
    2026-03-01,C0042,-30.00
    2026-03-01,C0043,999.00`),
};

const listCodes = async (device, query?) => (await listCustomers(device, query)).map(({ code }) => code);

describe('reading customers', () => {
  let agent;
  beforeAll(async () => {
    ({ agent } = await createCompany(feeds));
  });

  test("the list has the agent's customers by name, ignoring accents", async () => {
    expect(await listCodes(agent)).toEqual(['C0043', 'C0060', 'C0042']);
  });

  test.each([
    ['CAFFE lodz', ['C0060']],
    ['elite-caffe', ['C0060']],
    ['0043', ['C0043']],
    ['12345670017', ['C0042']],
    ['rossi modena', []],
    ['r%i', []],
  ])('searching "%s" finds %j', async (text, expected) => {
    expect(await listCodes(agent, { text })).toEqual(expected);
  });

  test('a credit note lowers the balance', async () => {
    expect(await listCustomers(agent, { text: 'rossi' })).toMatchObject([{ balance: '35.00' }]);
  });

  test.each([
    ['2027-03-31', []],
    ['2027-04-01', ['C0042']],
  ])('on %s the overdue customers are %j', async (today, expected) => {
    expect(await listCodes(agent, { today, overdueOnly: true })).toEqual(expected);
  });

  test('the statement has the open receivables by due date', async () => {
    expect(await agent.read((db) => readStatement(db, 'C0042', '2027-04-03'))).toMatchObject({
      balance: '35.00',
      overdueAmount: '60.00',
      rows: [
        { docNo: 'NC-1', outstanding: '-25.00', overdueDays: 0 },
        { docNo: 'FT-1', outstanding: '60.00', overdueDays: 3 },
      ],
    });
  });

  test('turnover is compared with the same period of last year', async () => {
    expect(await agent.read((db) => readCustomerTurnover(db, 'C0042', '2026-04-01'))).toEqual({
      yearToDate: '120.00',
      lastYearToDate: '100.00',
      lastYearTotal: '1000.00',
    });
  });
});

test('a renamed customer is found by its new name', async () => {
  const { agent, importFeeds } = await createCompany();

  await importFeeds({ customers: updateRows(sampleFeeds.customers, { code: 'C0042' }, { name: 'Neri Srl' }) });
  await agent.sync();

  expect(await listCodes(agent, { text: 'neri' })).toEqual(['C0042']);
});
