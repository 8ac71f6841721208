import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { getCommissionStatement, listCommissionMonths } from '../../app/src/core/stats/commission-statement';
import { readGoals } from '../../app/src/core/stats/goals';
import { listInactiveCustomers } from '../../app/src/core/stats/inactive-customers';
import { ALL_TIME, getPeriodRange, LAST_12_MONTHS } from '../../app/src/core/stats/periods';
import { readRanking } from '../../app/src/core/stats/rankings';
import { listDebtors, readReceivablesAging } from '../../app/src/core/stats/receivables-aging';
import { listSalesYears, readTurnover } from '../../app/src/core/stats/turnover';
import { readUnansweredOrders } from '../../app/src/core/stats/unanswered-orders';
import { parseRows, sampleFeeds } from '../support/sample-feeds';
import { startTestEnvironment } from '../support/test-environment';
import { useTestEnvironment } from '../support/use-test-environment';

const today = '2026-03-15';

const feeds = {
  ...sampleFeeds,
  sales_lines: parseRows(`
    date,customer_code,item_code,amount,doc_no
    2025-03-15,C0042,VT-120,1000.00,FT-1
    2025-03-16,C0043,VT-120,300.00,FT-2
    2025-12-15,C0043,OLD-1,50.00,FT-3
    2026-01-10,C0042,VT-120,2500.00,FT-1
    2026-02-10,C0042,VT-120,-400.00,NC-1
    2026-03-01,C0050,EL-090,700.00,FT-2
    2026-03-02,C0043,OLD-1,-10.00,NC-2`),
  commissions: parseRows(`
    agent_code,doc_no,doc_date,base,rate,amount,customer_code,paid
    A1,FT-1,2025-03-15,1000.00,5,50.00,C0042,yes
    A1,FT-1,2026-01-10,2500.00,5,125.00,C0042,yes
    A1,NC-1,2026-02-10,-400.00,5,-20.00,C0042,no
    A2,FT-2,2026-03-01,700.00,4,28.00,C0050,no`),
  receivables: parseRows(`
    customer_code,doc_no,doc_date,due_date,amount,paid
    C0042,FT-11,2025-11-01,2026-03-15,500.00,0
    C0042,FT-12,2025-11-01,2026-03-14,100.00,40.00
    C0050,FT-13,2025-11-01,2026-02-13,70.00,0
    C0043,FT-14,2025-11-01,2026-02-12,30.00,0
    C0043,FT-15,2025-11-01,2025-12-14,9.00,0
    C0043,FT-16,2025-11-01,2026-01-01,80.00,80.00
    C0042,NC-11,2025-11-01,2025-11-01,-25.00,0`),
};

const createFilter = (period, fields = {}) => ({
  ...getPeriodRange(period, today),
  agentCode: '',
  category: '',
  ...fields,
});

describe("on a manager's offline device", () => {
  let environment;
  let manager;
  beforeAll(async () => {
    environment = await startTestEnvironment({ feeds });
    manager = await environment.signIn('manager');
    manager.goOffline();
  });
  afterAll(() => environment.stop());

  const getTurnover = (period, fields = {}) =>
    manager.read((db) => readTurnover(db, createFilter(period, fields), today));

  test('this year is compared with the same days of last year', async () => {
    expect(await getTurnover('2026')).toMatchObject({
      total: '2790.00',
      comparison: { samePeriodTotal: '1000.00', previousTotal: '1350.00', changePercent: '179' },
    });
  });

  test('the last 12 months end with this month, beside the whole month a year earlier', async () => {
    const { points } = await getTurnover(LAST_12_MONTHS);
    expect(points).toHaveLength(12);
    expect(points.at(-1)).toEqual({ period: '2026-03', amount: '690.00', previousAmount: '1300.00' });
  });

  test('a month with only a credit note is negative', async () => {
    expect((await getTurnover('2026')).points[1]).toMatchObject({ period: '2026-02', amount: '-400.00' });
  });

  test('a year after one without sales has no percentage change', async () => {
    expect((await getTurnover('2025')).comparison.changePercent).toBeNull();
  });

  test('all time is shown by year', async () => {
    expect((await getTurnover(ALL_TIME)).points).toMatchObject([
      { period: '2025', amount: '1350.00' },
      { period: '2026', amount: '2790.00' },
    ]);
  });

  test('the years to choose from are the current one and those with sales', async () => {
    expect(await manager.read((db) => listSalesYears(db, '2028-01-01'))).toEqual(['2028', '2026', '2025']);
  });

  test('turnover can be limited to one category', async () => {
    expect((await getTurnover(ALL_TIME, { category: 'Valves' })).total).toBe('3400.00');
  });

  test('turnover can be limited to one agent', async () => {
    expect((await getTurnover(ALL_TIME, { agentCode: 'A2' })).total).toBe('700.00');
  });

  test('a ranking keeps an item that the catalog no longer has', async () => {
    expect(await manager.read((db) => readRanking(db, 'item', createFilter(ALL_TIME), 5))).toEqual([
      { code: 'VT-120', name: 'Ball valve', amount: '3400.00' },
      { code: 'EL-090', name: 'Elbow 90°', amount: '700.00' },
      { code: 'OLD-1', name: null, amount: '40.00' },
    ]);
  });

  test('a ranking of this year leaves out earlier sales', async () => {
    expect(await manager.read((db) => readRanking(db, 'customer', createFilter('2026'), 1))).toEqual([
      { code: 'C0042', name: 'Rossi Srl', amount: '2100.00' },
    ]);
  });

  test("goals compare this year's turnover with each agent's target", async () => {
    expect(await manager.read((db) => readGoals(db, '', today))).toMatchObject([
      { agentName: 'Anna Ferri', yearToDate: '2090.00', progress: { target: '100000.00', percent: '2' } },
      { agentName: 'Bruno Galli', yearToDate: '700.00', progress: null },
    ]);
  });

  test('an invoice of 2,500 and a credit note of 400 at 5% give a commission of 105.00', async () => {
    const statement = await manager.read((db) => getCommissionStatement(db, createFilter('2026', { agentCode: 'A1' })));
    expect(statement.rows.map((row) => row.docNo)).toEqual(['NC-1', 'FT-1']);
    expect(statement.totals).toEqual({ base: '2100.00', amount: '105.00', paid: '125.00', unpaid: '-20.00' });
  });

  test("the months to choose from are those with the agent's own commissions", async () => {
    expect(await manager.read((db) => listCommissionMonths(db, 'A1'))).toEqual(['2026-02', '2026-01', '2025-03']);
  });

  test('receivables are grouped by days overdue, and a credit note is never overdue', async () => {
    expect(await manager.read((db) => readReceivablesAging(db, { agentCode: '', today }))).toEqual([
      { bucket: 'not-due', amount: '475.00' },
      { bucket: '1-30', amount: '130.00' },
      { bucket: '31-60', amount: '30.00' },
      { bucket: 'over-90', amount: '9.00' },
    ]);
  });

  test('an age group lists its largest debtors first', async () => {
    expect(await manager.read((db) => listDebtors(db, { agentCode: '', today }, '1-30', 5))).toEqual([
      { code: 'C0050', name: 'Verdi Spa', amount: '70.00' },
      { code: 'C0042', name: 'Rossi Srl', amount: '60.00' },
    ]);
  });

  test('a customer has stopped buying after 90 days, whatever it was credited since', async () => {
    expect(await manager.read((db) => listInactiveCustomers(db, { agentCode: '', today }, 5))).toEqual([
      { code: 'C0043', name: 'Bianchi Snc', lastPurchaseDate: '2025-12-15' },
    ]);
  });
});

describe('after a customer moves to another agent', () => {
  let environment;
  let formerAgent;
  let newAgent;
  beforeAll(async () => {
    environment = await startTestEnvironment({ feeds });
    formerAgent = await environment.signIn('agent');
    newAgent = await environment.signIn('agent', { agentCode: 'A2' });
    const customers = feeds.customers.map((row) => (row.code === 'C0042' ? { ...row, agent_code: 'A2' } : row));
    await environment.importFeeds({ ...feeds, customers });
    await formerAgent.sync();
    await newAgent.sync();
  });
  afterAll(() => environment.stop());

  test('neither goal changes', async () => {
    expect(await formerAgent.read((db) => readGoals(db, 'A1', today))).toMatchObject([{ yearToDate: '2090.00' }]);
    expect(await newAgent.read((db) => readGoals(db, 'A2', today))).toMatchObject([{ yearToDate: '700.00' }]);
  });

  test('the former agent keeps the turnover, with the customer unnamed', async () => {
    const filter = createFilter('2026', { agentCode: 'A1' });
    const ranking = await formerAgent.read((db) => readRanking(db, 'customer', filter, 1));
    expect(ranking).toEqual([{ code: '', name: null, amount: '2100.00' }]);
  });

  test('the former agent keeps the commissions, with the customer unnamed', async () => {
    const filter = createFilter('2026-01', { agentCode: 'A1' });
    const { rows } = await formerAgent.read((db) => getCommissionStatement(db, filter));
    expect(rows).toMatchObject([{ amount: '125.00', customerCode: '', customerName: '' }]);
  });
});

test('unanswered orders are the sent and the queued ones', async () => {
  const { signIn, erp } = await useTestEnvironment();
  const agent = await signIn('agent');
  const acceptedId = await agent.submitOrder('C0042', [['VT-120', '1']]);
  const sentId = await agent.submitOrder('C0042', [['VT-120', '2']]);
  await agent.sync();
  await erp.receiveOrders();
  await erp.acceptOrder(acceptedId);
  await agent.sync();
  const queuedId = await agent.submitOrder('C0042', [['VT-120', '3']]);

  expect(await agent.read((db) => readUnansweredOrders(db, agent.account, '', 5))).toMatchObject({
    orders: [{ id: sentId }, { id: queuedId }],
    totalNet: '40.00',
  });
});

test('the count and total of unanswered orders include those past the limit', async () => {
  const agent = await (await useTestEnvironment()).signIn('agent');
  const oldestId = await agent.submitOrder('C0042', [['VT-120', '1']]);
  await agent.submitOrder('C0042', [['VT-120', '2']]);
  await agent.sync();
  await agent.submitOrder('C0042', [['VT-120', '3']]);

  expect(await agent.read((db) => readUnansweredOrders(db, agent.account, '', 1))).toMatchObject({
    orders: [{ id: oldestId }],
    orderCount: 3,
    totalNet: '48.00',
  });
});
