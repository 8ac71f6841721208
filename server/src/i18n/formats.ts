import type { Day } from '@aco/domain/days';
import type { Decimal } from '@aco/domain/decimal';
import type { Company } from '@aco/domain/records/company';
import { LRUCache } from 'lru-cache';
import type { Language } from './languages';

const locales: Record<Language, string> = { en: 'en-GB', it: 'it-IT' };

export type Formats = ReturnType<typeof createFormats>;

type FormatSettings = Pick<Company, 'currency' | 'timeZone'>;

function createFormats(language: Language, { currency, timeZone }: FormatSettings) {
  const locale = locales[language];
  // Intl formats a decimal string exactly, without converting it to a float.
  const createNumberFormatter = (options: Intl.NumberFormatOptions) => {
    const format = new Intl.NumberFormat(locale, { useGrouping: 'always', ...options });
    return (value: Decimal | number) => format.format(value as `${number}`);
  };
  const dayFormat = new Intl.DateTimeFormat(locale, { dateStyle: 'medium', timeZone: 'UTC' });
  const instantFormat = new Intl.DateTimeFormat(locale, { dateStyle: 'medium', timeStyle: 'short', timeZone });
  const ageFormat = new Intl.RelativeTimeFormat(locale, { numeric: 'auto' });

  return {
    formatNumber: createNumberFormatter({ maximumFractionDigits: 4 }),
    formatPrice: createNumberFormatter({ minimumFractionDigits: 2, maximumFractionDigits: 6 }),
    formatMoney: createNumberFormatter({ style: 'currency', currency, minimumFractionDigits: 2 }),
    formatDay: (day: Day) => (day ? dayFormat.format(new Date(day)) : ''),
    formatInstant: (instant: Date | string) => instantFormat.format(new Date(instant)),
    /** Such as `3 hours ago`. */
    formatAge: (instant: Date, now: Date) => {
      const minutes = Math.floor((now.getTime() - instant.getTime()) / 60_000);
      if (minutes < 1) return ageFormat.format(0, 'second');
      if (minutes < 60) return ageFormat.format(-minutes, 'minute');
      const hours = Math.floor(minutes / 60);
      return hours < 48 ? ageFormat.format(-hours, 'hour') : ageFormat.format(-Math.floor(hours / 24), 'day');
    },
  };
}

// Intl formatters are slow to construct, and hold native memory until they are collected.
const formatsCache = new LRUCache<string, Formats>({ max: 100 });

export function getFormats(language: Language, settings: FormatSettings): Formats {
  const key = [language, settings.currency, settings.timeZone].join();
  const formats = formatsCache.get(key) ?? createFormats(language, settings);
  formatsCache.set(key, formats);
  return formats;
}
