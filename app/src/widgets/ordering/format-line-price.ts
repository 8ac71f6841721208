import type { OrderLine } from '@aco/domain/records/orders';
import type { Formats } from '../../i18n';

/** `€12.40 −35+10%` */
export function formatLinePrice(
  formats: Formats,
  { unitPrice, discount }: Pick<OrderLine, 'unitPrice' | 'discount'>,
): string {
  return formats.price(unitPrice) + (discount && ` −${formats.discount(discount)}`);
}
