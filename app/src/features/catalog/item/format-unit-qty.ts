import type { Decimal } from '@aco/domain/decimal';
import type { Formats } from '../../../i18n';

/** `12 pcs`, or `12` if `unit` is empty. */
export const formatUnitQty = (formats: Formats, qty: Decimal, unit: string): string =>
  `${formats.quantity(qty)} ${unit}`.trim();
