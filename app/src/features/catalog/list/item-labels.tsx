import type { Price } from '@aco/domain/pricing';
import { StyleSheet } from 'react-native';
import type { Availability } from '../../../core/catalog/availability';
import { useProfile } from '../../../hooks/account';
import { useStaffView } from '../../../widgets/ordering/use-staff-view';
import { useFormats, useTexts } from '../../../i18n';
import { Badge, Figure, Text } from '../../../ui';
import { orderTexts } from '../../../widgets/ordering/order-texts';
import { catalogTexts } from '../texts';

/** Digits after the second decimal are smaller, so that a net price of 1.593 is not misread as thousands. */
export function PriceLabel({ price, large }: { price: Price | null; large?: boolean }) {
  const t = useTexts(orderTexts);
  const formats = useFormats();
  if (!price) {
    return (
      <Text variant="small" color="muted" style={styles.priceOnRequest}>
        {t('priceOnRequest')}
      </Text>
    );
  }

  const text = formats.price(price.net);
  const [, leadingText = text, extraDigits, suffix] = /^(.*[.,]\d\d)(\d+)(\D*)$/.exec(text) ?? [];
  return (
    <Figure variant={large ? 'display' : 'heading'}>
      {leadingText}
      {!!extraDigits && (
        <Text variant={large ? 'heading' : 'caption'} strong>
          {extraDigits}
        </Text>
      )}
      {suffix}
    </Figure>
  );
}

export function PromotionBadge({ price }: { price: Price | null }) {
  const t = useTexts(catalogTexts);
  return price?.promotionEnds ? <Badge tone="accent" icon="tag" label={t('promotion')} /> : null;
}

/** The available quantity for staff, and only in or out of stock for a buyer. */
export function StockLabel({ availability: { inStock, availableQty } }: { availability: Availability }) {
  const t = useTexts(catalogTexts);
  const tOrder = useTexts(orderTexts);
  const formats = useFormats();
  const isStaffView = useStaffView();
  if (!useProfile().hasStock) return null;

  const showsQty = isStaffView && availableQty !== null;
  const inStockText = showsQty ? t('availableQty', { qty: formats.quantity(availableQty) }) : t('inStock');
  return (
    <Text variant="small" color={inStock ? 'good' : 'warn'}>
      {inStock ? inStockText : tOrder('outOfStock')}
    </Text>
  );
}

const styles = StyleSheet.create({ priceOnRequest: { flexShrink: 1 } });
