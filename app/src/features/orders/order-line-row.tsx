import { lineTotal } from '@aco/domain/order-totals';
import type { OrderLine } from '@aco/domain/records/orders';
import { StyleSheet } from 'react-native';
import { useFormats, useTexts } from '../../i18n';
import { Badge, Column, Figure, Row, space, Text } from '../../ui';
import { formatLinePrice } from '../../widgets/ordering/format-line-price';
import { orderTexts } from '../../widgets/ordering/order-texts';

export function OrderLineRow({ line }: { line: OrderLine }) {
  const t = useTexts(orderTexts);
  const formats = useFormats();
  const quantity = formats.unitQuantity(line.qty, line.unit);
  return (
    <Row accessible gap="md" align="flex-start" style={styles.row}>
      <Column fill gap="xs">
        <Text>{line.name}</Text>
        <Text variant="small" color="muted">
          {line.itemCode} · {line.kind === 'sale' ? `${quantity} × ${formatLinePrice(formats, line)}` : quantity}
        </Text>
        {line.kind === 'free' && <Badge tone="good" icon="gift" label={t('freeGoods')} />}
        {!!line.note && <Text variant="small">{line.note}</Text>}
      </Column>
      <Figure strong>{formats.money(lineTotal(line))}</Figure>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: space.lg, paddingVertical: space.md } });
