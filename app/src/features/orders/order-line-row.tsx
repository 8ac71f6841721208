import { lineTotal } from '@aco/domain/order-totals';
import type { OrderLine } from '@aco/domain/records/orders';
import { StyleSheet } from 'react-native';
import { useFormats, useTexts } from '../../i18n';
import { Badge, Column, createFlexStyle, Figure, Row, space, Text } from '../../ui';
import { formatLinePrice } from '../../widgets/ordering/format-line-price';
import { orderTexts } from '../../widgets/ordering/order-texts';

export function OrderLineRow({ line }: { line: OrderLine }) {
  const t = useTexts(orderTexts);
  const formats = useFormats();
  const quantity = formats.unitQuantity(line.qty, line.unit);
  return (
    <Row accessible wrap align="flex-start" justify="flex-end" style={styles.row}>
      <Column gap="xs" style={styles.description}>
        <Text>{line.name}</Text>
        <Text variant="small" color="muted">
          {line.itemCode}
        </Text>
        <Text variant="small">
          {line.kind === 'sale' ? `${quantity} × ${formatLinePrice(formats, line)}` : quantity}
        </Text>
        {line.kind === 'free' && <Badge tone="good" icon="gift" label={t('freeGoods')} />}
        {!!line.note && <Text variant="small">{line.note}</Text>}
      </Column>
      <Figure strong>{formats.money(lineTotal(line))}</Figure>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: space.md, paddingHorizontal: space.lg, paddingVertical: space.md },
  description: createFlexStyle(130),
});
