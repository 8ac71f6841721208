import Big from 'big.js';

/** A decimal number as text with a point, such as `8.00`. No float ever holds money or a quantity. */
export type Decimal = string;

/** Digits kept before and after the point. Fifteen in all, so that the scaled integer is exact in JavaScript too. */
export const decimalKinds = {
  money: { whole: 13, scale: 2, shown: 2 },
  price: { whole: 9, scale: 6, shown: 2 },
  qty: { whole: 12, scale: 3, shown: 0 },
  percent: { whole: 3, scale: 4, shown: 0 },
} as const;

export type DecimalKind = keyof typeof decimalKinds;

// big.js would parse a literal again on every call.
export const ZERO = Big(0);
export const ONE = Big(1);

export const isDecimalKind = (kind: string): kind is DecimalKind => kind in decimalKinds;

/** The one spelling of a value, rounded half away from zero: `22.80`, `0.0345`, `3`, `22`. */
export function canonical(kind: DecimalKind, value: Decimal | Big): Decimal {
  const { scale, shown } = decimalKinds[kind];
  const rounded = Big(value).round(scale, Big.roundHalfUp);
  const decimals = rounded.c.length - rounded.e - 1;
  return rounded.toFixed(Math.max(decimals, shown));
}

export const sum = (values: readonly (Decimal | Big)[]): Big =>
  values.reduce<Big>((total, value) => total.plus(value), ZERO);

/** SQLite has no decimal type, so it filters, sorts and sums these integers. */
export const toScaled = (kind: DecimalKind, value: Decimal | Big): number =>
  Number(Big(value).times(`1e${decimalKinds[kind].scale}`).toFixed(0, Big.roundHalfUp));

/** Returns the canonical spelling. It runs for every decimal that a device reads, so it avoids big.js. */
export function unscaleDecimal(kind: DecimalKind, scaled: number): Decimal {
  const { scale, shown } = decimalKinds[kind];
  const digits = String(Math.abs(scaled)).padStart(scale + 1, '0');
  const fraction = digits.slice(-scale).replace(/0+$/, '').padEnd(shown, '0');
  return `${scaled < 0 ? '-' : ''}${digits.slice(0, -scale)}${fraction && '.'}${fraction}`;
}
