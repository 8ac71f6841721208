import { describe, expect, test } from 'vitest';
import { getChartAxis } from '../../app/src/core/stats/chart-axis';
import { getGoalProgress } from '../../app/src/core/stats/goals';
import { getComparisonRange, getPeriodRange, listCalendarPeriods } from '../../app/src/core/stats/periods';

describe('periods', () => {
  test.each([
    ['last-12-months', '2027-02-01', '2028-01-31'],
    ['all-time', '', ''],
    ['2028', '2028-01-01', '2028-01-08'],
    ['2027', '2027-01-01', '2027-12-31'],
    ['2027-Q2', '2027-04-01', '2027-06-30'],
    ['2024-02', '2024-02-01', '2024-02-29'],
  ])('on 2028-01-08, %s runs from "%s" to "%s"', (period, from, to) => {
    expect(getPeriodRange(period, '2028-01-08')).toEqual({ from, to });
  });

  test('a leap day is compared with 28 February', () => {
    const range = getPeriodRange('2028', '2028-02-29');
    expect(getComparisonRange(range, '2028-02-29')).toEqual({ from: '2027-01-01', to: '2027-02-28' });
  });

  test('each year and quarter is listed once, before its months', () => {
    const expected = ['2027', '2027-Q1', '2027-01', '2026', '2026-Q4', '2026-12', '2026-10'];
    expect(listCalendarPeriods(['2027-01', '2026-12', '2026-10'])).toEqual(expected);
  });
});

describe('goal progress', () => {
  test('99.96% is not shown as reached', () => {
    expect(getGoalProgress('9996.00', '10000.00', '2027-06-01')).toMatchObject({ percent: '99.9', status: 'on-track' });
  });

  test('the percentage may exceed 100', () => {
    expect(getGoalProgress('12500.00', '10000.00', '2027-06-01')).toMatchObject({ percent: '125', status: 'reached' });
  });

  test('the expected amount is the elapsed share of the target', () => {
    const expected = { elapsedFraction: 0.2, expectedAmount: '2000.00', status: 'behind' };
    expect(getGoalProgress('1999.99', '10000.00', '2027-03-14')).toMatchObject(expected);
  });

  test.each([null, '0.00'])('a target of %s is no target', (target) => {
    expect(getGoalProgress('500.00', target, '2027-06-01')).toBeNull();
  });
});

describe('chart axis', () => {
  test('covers the largest value in round steps', () => {
    expect(getChartAxis([120, 8300])).toEqual({ step: 2000, positiveStepCount: 5, negativeStepCount: 0 });
  });

  test('extends below zero for a negative month', () => {
    expect(getChartAxis([700, -250])).toEqual({ step: 200, positiveStepCount: 4, negativeStepCount: 2 });
  });

  test('has one step when every value is zero', () => {
    expect(getChartAxis([0, 0])).toEqual({ step: 1, positiveStepCount: 1, negativeStepCount: 0 });
  });
});
