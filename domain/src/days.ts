/** A calendar day as `YYYY-MM-DD`, which sorts and compares as text. */
export type Day = string;

const DAY_MS = 86_400_000;
const formats = new Map<string, Intl.DateTimeFormat>();

/** The day that `instant` falls on in a time zone. */
export function dayIn(timeZone: string, instant: Date): Day {
  const format =
    formats.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' });
  formats.set(timeZone, format);
  // Not formatToParts, which Hermes implements differently on each platform.
  return format.format(instant).replace(/^(\d\d)\/(\d\d)\/(\d+)$/, '$3-$1-$2');
}

export const addDays = (day: Day, days: number): Day =>
  new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);

export const daysBetween = (from: Day, to: Day): number => (Date.parse(to) - Date.parse(from)) / DAY_MS;

export const yearOf = (day: Day): number => Number(day.slice(0, 4));

export const yearEarlier = (day: Day): Day => `${yearOf(day) - 1}${day.slice(4).replace('-02-29', '-02-28')}`;
