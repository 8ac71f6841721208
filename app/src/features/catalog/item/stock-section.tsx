import { availableStock } from '@aco/domain/stock';
import type { ItemDetail, WarehouseStock } from '../../../core/catalog/item-detail';
import { useFormats, useTexts } from '../../../i18n';
import { Icon, ListRow, Row, Section, Text, ValueRow } from '../../../ui';
import { itemTexts } from './texts';

function WarehouseRow({ level }: { level: WarehouseStock }) {
  const t = useTexts(itemTexts);
  const formats = useFormats();
  const subtitle = [
    t('onHand', { qty: formats.quantity(level.onHand) }),
    t('backordered', { qty: formats.quantity(level.backordered) }),
  ];
  return (
    <ListRow
      title={level.warehouseName}
      subtitle={subtitle.join(' · ')}
      trailing={formats.quantity(availableStock([level]))}
    >
      {level.incoming !== '0' && (
        <Row gap="sm">
          <Icon name="truck" color="accent" size={16} />
          <Text variant="small" color="accent" style={{ flexShrink: 1 }}>
            {t(level.incomingDate ? 'incomingOn' : 'incoming', {
              qty: formats.quantity(level.incoming),
              date: formats.day(level.incomingDate),
            })}
          </Text>
        </Row>
      )}
    </ListRow>
  );
}

export function StockSection({ detail: { item, availability, warehouseStock } }: { detail: ItemDetail }) {
  const t = useTexts(itemTexts);
  const formats = useFormats();
  if (warehouseStock.length === 0) return null;
  return (
    <Section title={t('stock')}>
      <ValueRow
        strong
        label={t('available')}
        value={formats.unitQuantity(availableStock(warehouseStock), item.unit)}
        color={availability.inStock ? 'good' : 'warn'}
      />
      {warehouseStock.map((level) => (
        <WarehouseRow key={level.warehouseCode} level={level} />
      ))}
    </Section>
  );
}
