import { addDays, dayIn, type Day } from '@aco/domain/days';
import type { DateOrder, Readings } from './cell';

const MONTH_NAMES = [
  ['january', 'gennaio'],
  ['february', 'febbraio'],
  ['march', 'marzo'],
  ['april', 'aprile'],
  ['may', 'maggio'],
  ['june', 'giugno'],
  ['july', 'luglio'],
  ['august', 'agosto'],
  ['september', 'settembre'],
  ['october', 'ottobre'],
  ['november', 'novembre'],
  ['december', 'dicembre'],
];

const MAX_LENGTH = 64;
const TIME_SUFFIX = /(?:T|,? +)\d{1,2}[:.]\d\d(?:[:.]\d\d(?:[.,]\d+)?)? ?(?:[ap]m)? ?(?:Z|UTC|[+-]\d\d(?::?\d\d)?)?$/i;
// Midnight UTC is how many systems write a plain day, so it is not treated as an instant.
const UTC_INSTANT = /^\d{4}-\d\d-\d\d[T ](?!00:00(?::00(?:\.0+)?)?[Z+])[\d:.]+(?:Z|\+00(?::?00)?)$/;
const SPREADSHEET_EPOCH = '1899-12-30';
/** The years 1954 to 2119, and 9999-12-31. */
const SPREADSHEET_SERIAL = /^([2-7]\d{4}|2958465)([.,]\d+)?$/;

function parseMonth(text: string): number {
  if (/^\d{1,2}$/.test(text)) return Number(text);
  const prefix = text.toLowerCase();
  return prefix.length < 3 ? 0 : MONTH_NAMES.findIndex((names) => names.some((name) => name.startsWith(prefix))) + 1;
}

function buildDay(yearText: string, monthText: string, dayText: string): Day | null {
  if (!/^(\d\d|[1-9]\d{3})$/.test(yearText) || !/^\d{1,2}$/.test(dayText)) return null;
  const century = yearText.length === 4 ? 0 : Number(yearText) < 70 ? 2000 : 1900;
  const monthIndex = parseMonth(monthText) - 1;
  const date = new Date(Date.UTC(century + Number(yearText), monthIndex, Number(dayText)));
  return date.getUTCMonth() === monthIndex ? date.toISOString().slice(0, 10) : null;
}

const createEqualReadings = (day: Day | null): Readings<DateOrder> => ({ 'day-first': day, 'month-first': day });

/** Reads a date, a timestamp or a spreadsheet's serial number under each order of day and month. */
export function parseDay(text: string, timeZone: string): Readings<DateOrder> {
  if (text.length > MAX_LENGTH) return createEqualReadings(null);
  if (SPREADSHEET_SERIAL.test(text)) return createEqualReadings(addDays(SPREADSHEET_EPOCH, parseInt(text, 10)));

  const dateText = text.replace(/\s/g, ' ').replace(TIME_SUFFIX, '');
  const parts = /^((?:19|20|99)\d\d)(\d\d)(\d\d)$/.exec(dateText)?.slice(1) ?? dateText.split(/[-/., ]+/);
  if (parts.length !== 3) return createEqualReadings(null);
  const [first = '', second = '', third = ''] = parts;
  if (!/^\d{4}$/.test(first)) {
    const [dayFirst, monthFirst] = [buildDay(third, second, first), buildDay(third, first, second)];
    const hasMonthName = /\D/.test(first + second);
    return hasMonthName
      ? createEqualReadings(dayFirst ?? monthFirst)
      : { 'day-first': dayFirst, 'month-first': monthFirst };
  }

  const day = buildDay(first, second, third);
  // East of UTC, the last instant of 9999 would have a year of five digits.
  if (first === '9999') return createEqualReadings(day);
  const instant = day && UTC_INSTANT.test(text) ? Date.parse(text.replace(/\+.*/, 'Z')) : NaN;
  return createEqualReadings(Number.isNaN(instant) ? day : dayIn(timeZone, new Date(instant)));
}
