import type { Day } from '@aco/domain/days';
import { canonical, type Decimal, type DecimalKind } from '@aco/domain/decimal';
import type { Locale } from './locale';

type DecimalInput = Parameters<typeof canonical>[1];

export type Formats = ReturnType<typeof createFormats>;

/** Creates the `Intl` formatter on first use, because constructing one is slow on Hermes. */
function createDateFormatter(tag: string, options: Intl.DateTimeFormatOptions) {
  let formatter: Intl.DateTimeFormat | undefined;
  return (instant: Date | number | string) =>
    instant === '' ? '' : (formatter ??= new Intl.DateTimeFormat(tag, options)).format(new Date(instant));
}

/** Italian day and month names are lower case, except at the start of a title. */
const capitalize = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

/**
 * Formatters for one locale and ISO 4217 `currency`. `Intl` supplies only the separators and the currency pattern:
 * the digits stay text, so no amount passes through a float.
 */
export function createFormats({ language, tag }: Locale, currency: string) {
  const [, groupSeparator = ',', decimalSeparator = '.'] =
    /(\D)\d{3}(\D)5$/.exec(new Intl.NumberFormat(tag).format(1_234_567.5)) ?? [];
  const [currencyPrefix = '', currencySuffix = ''] = new Intl.NumberFormat(tag, { style: 'currency', currency })
    .format(1)
    .split(/1(?:\D0+)?/);

  function formatDigits(value: Decimal, prefix = '', suffix = ''): string {
    const [integerPart = '', fractionPart] = value.replace('-', '').split('.');
    const digits =
      integerPart.replace(/\B(?=(\d{3})+$)/g, groupSeparator) + (fractionPart ? decimalSeparator + fractionPart : '');
    const sign = /^-.*[1-9]/.test(value) ? '−' : '';
    return sign + prefix + digits + suffix;
  }

  const createDecimalFormatter = (kind: DecimalKind, prefix?: string, suffix?: string) => (value: DecimalInput) =>
    formatDigits(canonical(kind, value), prefix, suffix);
  const createDayFormatter = (options: Intl.DateTimeFormatOptions): ((day: Day) => string) =>
    createDateFormatter(tag, { ...options, timeZone: 'UTC' });
  const formatDay = createDayFormatter({ day: 'numeric', month: 'short', year: 'numeric' });
  const formatLongDay = createDayFormatter({ weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' });
  const formatMonth = createDayFormatter({ month: 'long', year: 'numeric' });
  const formatQuantity = createDecimalFormatter('qty');
  const formatNumber = (value: number, fractionDigits = 0) => formatDigits(value.toFixed(fractionDigits));

  return {
    language,
    groupSeparator,
    currencySymbol: (currencyPrefix + currencySuffix).trim(),
    /** `€1,234.50` */
    money: createDecimalFormatter('money', currencyPrefix, currencySuffix),
    /** `1,234.50` */
    amount: createDecimalFormatter('money'),
    /** `€0.0345` */
    price: createDecimalFormatter('price', currencyPrefix, currencySuffix),
    /** `0.0345` */
    priceAmount: createDecimalFormatter('price'),
    quantity: formatQuantity,
    /** `12 pcs`, or `12` if `unit` is empty. */
    unitQuantity: (qty: DecimalInput, unit: string) => `${formatQuantity(qty)} ${unit}`.trim(),
    /** `22%` for `22` */
    percent: createDecimalFormatter('percent', '', '%'),
    /** `35+2.5%` for a discount chain, and '' for none. */
    discount: (chain: string) => chain && `${chain.replaceAll('.', decimalSeparator)}%`,
    /** A decimal or discount chain as the text of an input: no grouping. */
    editable: (value: string) => value.replaceAll('.', decimalSeparator),
    /** For counts and distances, never for money. */
    number: formatNumber,
    fileSize: (byteCount: number) =>
      byteCount < 1e6 ? `${formatNumber(Math.ceil(byteCount / 1e3))} kB` : `${formatNumber(byteCount / 1e6, 1)} MB`,
    /** `8 Jan 2027`. Like the other day formatters, it gives '' for ''. */
    day: formatDay,
    /** `day` with no-break spaces, for a line of text that may wrap. */
    nonBreakingDay: (day: Day) => formatDay(day).replaceAll(' ', '\u00a0'),
    /** `8 Jan` */
    shortDay: createDayFormatter({ day: 'numeric', month: 'short' }),
    /** `Friday 8 January 2027` */
    longDay: (day: Day) => capitalize(formatLongDay(day)),
    /** `January 2027`, for a day or `YYYY-MM`. */
    month: (day: Day) => capitalize(formatMonth(day)),
    /** `Jan`, for a day or `YYYY-MM`. */
    shortMonth: createDayFormatter({ month: 'short' }),
    /** In the device's time zone. */
    time: createDateFormatter(tag, { hour: 'numeric', minute: '2-digit' }),
    /** In the device's time zone. */
    dateTime: createDateFormatter(tag, {
      day: 'numeric',
      month: 'short',
      year: 'numeric',
      hour: 'numeric',
      minute: '2-digit',
    }),
  };
}
