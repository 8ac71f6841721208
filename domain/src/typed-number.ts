import Big from 'big.js';
import { decimalKinds, type Decimal, type DecimalKind } from './decimal';

type TypedNumber =
  | { reads: 'number'; value: Decimal }
  | { reads: 'ambiguous'; asDecimal: Decimal; asThousands: Decimal }
  | { reads: 'too-precise'; decimals: number }
  | { reads: 'nothing' };

const plain = /^(\d+[.,]?\d*|[.,]\d+)$/;
const grouped = /^[1-9]\d{0,2}([.,])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/;

const withPoint = (text: string) => Big(text.replace(',', '.')).toFixed();

/**
 * Reads a positive number as a person types it, with a comma or a point in any language.
 * `groupSeparator` is what their locale puts between thousands.
 */
export function readTypedNumber(typed: string, kind: DecimalKind, groupSeparator: string): TypedNumber {
  const text = typed.trim();
  const separator = grouped.exec(text)?.[1];
  const asDecimal = plain.test(text) ? withPoint(text) : null;
  const asThousands = separator ? withPoint(text.replaceAll(separator, '')) : null;
  if (asDecimal && asThousands && separator === groupSeparator) return { reads: 'ambiguous', asDecimal, asThousands };

  const value = asDecimal ?? asThousands;
  const { whole, scale } = decimalKinds[kind];
  if (!value || Big(value).gte(`1e${whole}`)) return { reads: 'nothing' };
  return Big(value).round(scale).eq(value) ? { reads: 'number', value } : { reads: 'too-precise', decimals: scale };
}
