import { yearEarlier, yearOf, type Day } from '@aco/domain/days';

/** `YYYY-MM`. */
export type Month = string;

/** Inclusive. '' leaves that end unbounded. */
export interface DateRange {
  from: Day;
  to: Day;
}

/** `last-12-months`, `all-time`, or a year, quarter or month: `2026`, `2026-Q3`, `2026-07`. */
export type Period = string;

export const LAST_12_MONTHS = 'last-12-months';
export const ALL_TIME = 'all-time';

export const getMonth = (day: Day): Month => day.slice(0, 7);

export function addMonths(month: Month, monthCount: number): Month {
  const date = new Date(`${month}-01`);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return getMonth(date.toISOString());
}

function getLastDay(month: Month): Day {
  const date = new Date(`${month}-01`);
  date.setUTCMonth(date.getUTCMonth() + 1, 0);
  return date.toISOString().slice(0, 10);
}

/** `monthCount` whole calendar months that end with `lastMonth`. */
export function getMonthRange(lastMonth: Month, monthCount: number): DateRange {
  return { from: `${addMonths(lastMonth, 1 - monthCount)}-01`, to: getLastDay(lastMonth) };
}

export function getPeriodRange(period: Period, today: Day): DateRange {
  if (period === ALL_TIME) return { from: '', to: '' };
  if (period === LAST_12_MONTHS) return getMonthRange(getMonth(today), 12);
  if (period === String(yearOf(today))) return { from: `${period}-01-01`, to: today };

  const [year, part] = period.split('-');
  if (part === undefined) return getMonthRange(`${year}-12`, 12);
  if (part.startsWith('Q')) return getMonthRange(addMonths(`${year}-01`, Number(part.slice(1)) * 3 - 1), 3);
  return getMonthRange(period, 1);
}

/** The elapsed part of a bounded `range`, one year earlier. */
export function getComparisonRange({ from, to }: DateRange, today: Day): DateRange {
  return { from: yearEarlier(from), to: yearEarlier(to < today ? to : today) };
}

/** The years, quarters and months that contain `months`. Each period precedes its parts. */
export function listCalendarPeriods(months: Month[]): Period[] {
  const periods = months.flatMap((month) => {
    const year = month.slice(0, 4);
    return [year, `${year}-Q${Math.ceil(Number(month.slice(5)) / 3)}`, month];
  });
  return [...new Set(periods)];
}
