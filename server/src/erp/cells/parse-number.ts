import type { DecimalMark, Readings } from './cell';

const CURRENCY = /\p{Sc}|(?<![a-z])(?:euro?|usd|gbp|chf)(?![a-z])/iu;

const PATTERNS = {
  point: /^(\d*|[1-9]\d{0,2}([, '])\d{3}(?:\2\d{3})*)(?:\.(\d*))?(e[+-]?\d{1,2})?$/i,
  comma: /^(\d*|[1-9]\d{0,2}([. '])\d{3}(?:\2\d{3})*)(?:,(\d*))?(e[+-]?\d{1,2})?$/i,
};

/** What may stand around the digits, shown as `#`, once the unit is removed. Odoo writes a negative as `'-1.0`. */
const SIGNS = new Map([
  ['#', ''],
  ['+#', ''],
  ["'#", ''],
  ['-#', '-'],
  ["'-#", '-'],
  ['#-', '-'],
  ['(#)', '-'],
]);

function parseDigits(digits: string, mark: DecimalMark): string | null {
  const match = PATTERNS[mark].exec(digits);
  if (!match) return null;
  const [, whole = '', , fraction = '', exponent = ''] = match;
  if (whole === '' && fraction === '') return null;
  return `${whole.replace(/\D/g, '') || '0'}${fraction && `.${fraction}`}${exponent}`;
}

const MAX_LENGTH = 64;

/** Reads `1.234,50`, `€ 8,00`, `22%` or `(5.00)` under each decimal mark. Only `unit` may accompany the digits. */
export function parseNumber(text: string, unit: 'currency' | 'percent' | 'none'): Readings<DecimalMark> {
  if (text.length > MAX_LENGTH) return { point: null, comma: null };
  const normalized = text.replace(/\s/g, ' ').replaceAll('’', "'").replace(/[−–]/, '-');
  const [, prefix = '', digits = '', suffix = ''] = /^([^\d.,]*)(.*\d[.,]?)(\D*)$/.exec(normalized) ?? [];
  const unitPattern = { currency: CURRENCY, percent: '%', none: '' }[unit];
  const sign = SIGNS.get(`${prefix}#${suffix}`.replace(unitPattern, '').replaceAll(' ', ''));
  // `8,-` is a whole amount in German, and a negative one to a mainframe.
  if (sign === undefined || /[.,]-/.test(normalized)) return { point: null, comma: null };

  const point = parseDigits(digits, 'point');
  const comma = parseDigits(digits, 'comma');
  return { point: point && sign + point, comma: comma && sign + comma };
}
