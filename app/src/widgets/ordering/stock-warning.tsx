import type { Decimal } from '@aco/domain/decimal';
import Big from 'big.js';
import { defineTexts, useFormats, useTexts } from '../../i18n';
import { Badge } from '../../ui';
import { orderTexts } from './order-texts';

const texts = defineTexts({
  en: { lowStock: 'Only {{qty}} available' },
  it: { lowStock: 'Disponibili solo {{qty}}' },
});

/** For an ordered quantity above `availableQty`, which is negative when backorders exceed the stock. */
export function StockWarning({ availableQty }: { availableQty: Decimal }) {
  const t = useTexts(texts);
  const tOrder = useTexts(orderTexts);
  const formats = useFormats();
  const label = Big(availableQty).gt(0) ? t('lowStock', { qty: formats.quantity(availableQty) }) : tOrder('outOfStock');
  return <Badge tone="warn" icon="triangle-alert" label={label} />;
}
