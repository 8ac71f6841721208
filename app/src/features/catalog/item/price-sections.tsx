import type { Decimal } from '@aco/domain/decimal';
import { nextBreak, resolvePrice, vatRateOf } from '@aco/domain/pricing';
import { useState } from 'react';
import type { ItemDetail } from '../../../core/catalog/item-detail';
import { useReadOnly } from '../../../hooks/account';
import { useIsPresenting } from '../../../hooks/presentation-mode';
import type { ActiveSale } from '../../../hooks/use-sale';
import { useStaffView } from '../../../widgets/ordering/use-staff-view';
import { useFormats, useTexts } from '../../../i18n';
import { Badge, Chip, Column, ListRow, Row, Section, space, Text } from '../../../ui';
import { formatLinePrice } from '../../../widgets/ordering/format-line-price';
import { orderTexts } from '../../../widgets/ordering/order-texts';
import { PriceEdit, type PriceEditProps } from '../../../widgets/price-edit';
import { PriceExplanation } from '../../../widgets/price-explanation';
import { PriceFigure } from '../../../widgets/ordering/price-figure';
import { itemTexts } from './texts';

function PriceActions({ target, hasPrice }: Pick<PriceEditProps, 'target'> & { hasPrice: boolean }) {
  const t = useTexts(itemTexts);
  const tOrder = useTexts(orderTexts);
  const isStaffView = useStaffView();
  const isReadOnly = useReadOnly();
  const [openSheet, setOpenSheet] = useState<'edit' | 'explanation' | null>(null);
  return (
    <Row wrap style={{ columnGap: space.sm }}>
      {isStaffView && !isReadOnly && <Chip icon="pencil" label={t('editPrice')} onPress={() => setOpenSheet('edit')} />}
      {hasPrice && <Chip icon="info" label={tOrder('whyPrice')} onPress={() => setOpenSheet('explanation')} />}
      {openSheet === 'edit' && <PriceEdit target={target} onClose={() => setOpenSheet(null)} />}
      {openSheet === 'explanation' && <PriceExplanation target={target} onClose={() => setOpenSheet(null)} />}
    </Row>
  );
}

/** The customer's net price for `qty`, and the next quantity break. */
export function PriceSummary({
  detail: { item, terms },
  sale,
  qty,
}: {
  detail: ItemDetail;
  sale: ActiveSale;
  qty: Decimal;
}) {
  const t = useTexts(itemTexts);
  const tOrder = useTexts(orderTexts);
  const formats = useFormats();
  const isPresenting = useIsPresenting();
  const isStaffView = useStaffView();
  const price = resolvePrice(terms, sale, qty);
  const nextTier = nextBreak(terms, sale, qty);
  const priceBasis = [
    item.unit && t('perUnit', { unit: item.unit }),
    t('plusVat', { rate: formats.percent(vatRateOf(item, sale)) }),
  ];

  return (
    <Column gap="xs">
      {price ? (
        <Row gap="sm" align="baseline" wrap>
          <PriceFigure large price={price.net} />
          <Text variant="small" color="muted">
            {priceBasis.join(' ').trim()}
          </Text>
        </Row>
      ) : (
        <Text variant="heading">{tOrder('priceOnRequest')}</Text>
      )}
      {!price && !isStaffView && <Text color="muted">{t('askAgent')}</Text>}
      {!!price?.discount && <Text color="muted">{formatLinePrice(formats, price)}</Text>}
      {!!price?.promotionEnds && (
        <Badge tone="accent" icon="tag" label={tOrder('promotionUntil', { date: formats.day(price.promotionEnds) })} />
      )}
      {nextTier && (
        <Text variant="small" strong color="accent">
          {tOrder('nextBreak', {
            qty: formats.unitQuantity(nextTier.qty, item.unit),
            price: formats.price(nextTier.price.net),
          })}
        </Text>
      )}
      {sale.customer && item.active && !isPresenting && (
        <PriceActions
          hasPrice={price !== null}
          target={{ customerRef: sale.customer.ref, itemCode: item.code, newLineQty: qty }}
        />
      )}
    </Column>
  );
}

/** Absent if the price does not depend on the quantity. */
export function PriceTierSection({ detail: { item, priceTiers } }: { detail: ItemDetail }) {
  const t = useTexts(itemTexts);
  const tOrder = useTexts(orderTexts);
  const formats = useFormats();
  if (priceTiers.length < 2) return null;
  return (
    <Section title={t('quantityPrices')}>
      {priceTiers.map(({ qty, price }) => (
        <ListRow
          key={qty}
          title={tOrder('fromQty', { qty: formats.unitQuantity(qty, item.unit) })}
          trailing={<PriceFigure price={price.net} />}
        />
      ))}
    </Section>
  );
}
