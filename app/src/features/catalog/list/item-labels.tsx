import type { Price } from '@aco/domain/pricing';
import { StyleSheet } from 'react-native';
import type { Availability } from '../../../core/catalog/availability';
import { useProfile } from '../../../hooks/account';
import { useStaffView } from '../../../widgets/ordering/use-staff-view';
import { useFormats, useTexts } from '../../../i18n';
import { Badge, Text } from '../../../ui';
import { orderTexts } from '../../../widgets/ordering/order-texts';
import { PriceFigure } from '../../../widgets/ordering/price-figure';
import { catalogTexts } from '../texts';

export function PriceLabel({ price }: { price: Price | null }) {
  const t = useTexts(orderTexts);
  if (price) return <PriceFigure price={price.net} />;
  return (
    <Text variant="small" color="muted" style={styles.priceOnRequest}>
      {t('priceOnRequest')}
    </Text>
  );
}

export function PromotionBadge({ price }: { price: Price | null }) {
  const t = useTexts(catalogTexts);
  return price?.promotionEnds ? <Badge tone="accent" icon="tag" label={t('promotion')} /> : null;
}

interface StockLabelProps {
  availability: Availability;
  variant?: 'small' | 'caption';
}

/** The available quantity for staff, and only in or out of stock for a buyer. */
export function StockLabel({ availability: { inStock, availableQty }, variant = 'small' }: StockLabelProps) {
  const t = useTexts(catalogTexts);
  const tOrder = useTexts(orderTexts);
  const formats = useFormats();
  const isStaffView = useStaffView();
  if (!useProfile().hasStock) return null;

  const showsQty = isStaffView && availableQty !== null;
  const inStockText = showsQty ? t('availableQty', { qty: formats.quantity(availableQty) }) : t('inStock');
  return (
    <Text variant={variant} color={inStock ? 'good' : 'warn'}>
      {inStock ? inStockText : tOrder('outOfStock')}
    </Text>
  );
}

const styles = StyleSheet.create({ priceOnRequest: { flexShrink: 1 } });
