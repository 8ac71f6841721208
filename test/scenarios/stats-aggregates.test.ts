import { addDays } from '@aco/domain/days';
import { canonical, unscaleDecimal, sum } from '@aco/domain/decimal';
import { pullLine } from '@aco/domain/protocol/pull';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { openStore } from '../../app/src/core/db/open-store';
import { ALL_TIME, getPeriodRange, LAST_12_MONTHS } from '../../app/src/core/stats/periods';
import { readRanking } from '../../app/src/core/stats/rankings';
import { lastPurchases } from '../../app/src/core/stats/tables';
import { readTurnover } from '../../app/src/core/stats/turnover';
import { openSqlite } from '../support/node-sqlite';
import { applyPullLines, encodePullLine } from '../support/pull-lines';

// The dates lie on both sides of each boundary of the rolling ranges.
const dates = ['2026-01-31', '2026-02-01', '2026-02-28', '2026-03-01', '2026-07-10', '2027-01-31', '2027-02-01'];

const salesLine = fc.record({
  date: fc.constantFrom(...dates),
  id: fc.integer({ min: 1, max: 3 }),
  customerCode: fc.constantFrom('C1', 'C2', 'C3', ''),
  agentCode: fc.constantFrom('A1', 'A2', ''),
  itemCode: fc.constantFrom('I1', 'I2', 'I3', ''),
  amount: fc.integer({ min: -300, max: 900 }).map((cents) => unscaleDecimal('money', cents)),
  docNo: fc.constant(''),
  discount: fc.constant(''),
});
const pullStep = fc.record({
  step: fc.constantFrom('put', 'put', 'put', 'put', 'put', 'delete', 'delete', 'forget', 'reset'),
  rows: fc.array(salesLine, { minLength: 1, maxLength: 8 }),
});
const pull = fc.record({
  today: fc.constantFrom('2027-01-20', '2027-01-21', '2027-01-31', '2027-02-01'),
  steps: fc.array(pullStep, { minLength: 1, maxLength: 2 }),
});

function encodeStep({ step, rows }) {
  if (step === 'reset') return pullLine('reset');
  return step === 'forget' ? pullLine('forget', '', '[["C1"]]') : encodePullLine(step, 'salesLines', rows);
}

const getKey = ({ date, id }) => `${date} ${id}`;

function applyStep(lines, { step, rows }) {
  if (step === 'reset') return [];
  if (step === 'forget') return lines.filter((line) => line.customerCode !== 'C1');
  if (step === 'delete') return lines.filter((line) => !rows.map(getKey).includes(getKey(line)));
  return [...new Map([...lines, ...rows].map((line) => [getKey(line), line])).values()];
}

const sumAmounts = (lines) => canonical('money', sum(lines.map((line) => line.amount)));

const rankLines = (lines, field) =>
  [...new Set(lines.map((line) => line[field]))]
    .sort()
    .map((code) => ({ code, name: null, amount: sumAmounts(lines.filter((line) => line[field] === code)) }))
    .filter((row) => row.amount !== '0.00')
    .sort((first, second) => Number(second.amount) - Number(first.amount));

async function expectPlainSums(db, allLines, period, agentCode, today) {
  const filter = { ...getPeriodRange(period, today), agentCode, category: '' };
  const lines = allLines
    .filter((line) => !agentCode || line.agentCode === agentCode)
    .filter((line) => period === ALL_TIME || (line.date >= filter.from && line.date <= filter.to));
  expect((await readTurnover(db, filter, today)).total).toBe(sumAmounts(lines));
  expect(await readRanking(db, 'customer', filter, 10)).toEqual(rankLines(lines, 'customerCode'));
  expect(await readRanking(db, 'item', filter, 10)).toEqual(rankLines(lines, 'itemCode'));
}

async function expectLastPurchases(db, lines) {
  const toDateMap = (rows) => new Map(rows.map(({ customerCode, date }) => [customerCode, date]));
  const purchases = lines
    .filter((line) => Number(line.amount) > 0)
    .sort((first, second) => first.date.localeCompare(second.date));
  const storedRows = (await db.select().from(lastPurchases)).filter((row) => row.date);
  expect(toDateMap(storedRows)).toEqual(toDateMap(purchases));
}

test('the aggregates agree with the sales lines after any sequence of pulls', async () => {
  const property = fc.asyncProperty(fc.array(pull, { minLength: 4, maxLength: 8 }), async (pulls) => {
    const store = await openStore(openSqlite(':memory:'));
    let lines = [];
    for (const { today, steps } of pulls) {
      await applyPullLines(store, steps.map(encodeStep), today);
      lines = steps.reduce(applyStep, lines);
      await store.read(async (db) => {
        await expectPlainSums(db, lines, LAST_12_MONTHS, '', today);
        await expectPlainSums(db, lines, LAST_12_MONTHS, 'A1', today);
        await expectPlainSums(db, lines, LAST_12_MONTHS, '', addDays(today, 28));
        await expectPlainSums(db, lines, ALL_TIME, 'A2', today);
        await expectLastPurchases(db, lines);
      });
    }
    await store.close();
  });
  await fc.assert(property, { seed: 4, numRuns: 20 });
});
