import { View } from 'react-native';
import {
  Column,
  createStyles,
  memoizeRow,
  MIN_TARGET_SIZE,
  radius,
  Row,
  space,
  Text,
  Touchable,
  typography,
  useFontScale,
} from '../../../ui';
import { ItemPicture } from '../../../widgets/item-picture';
import { ItemStepper } from '../../../widgets/item-stepper';
import { PackCaption } from '../../../widgets/ordering/pack-caption';
import { PriceLabel, PromotionBadge, StockLabel } from './item-labels';
import type { ItemCellProps } from './item-row';

export const ItemCard = memoizeRow(function ItemCard({ row, draftQty, isSelected, onOpen }: ItemCellProps) {
  const styles = useStyles();
  const fontScale = useFontScale();
  const { item, price } = row;
  // Reserves the stepper and the pack caption, so that the prices in a row of cards align.
  const stepperHeight = Math.max(MIN_TARGET_SIZE, typography.body.lineHeight * fontScale + 2 * space.sm);
  const footerHeight = stepperHeight + space.xs + typography.caption.lineHeight * fontScale;
  return (
    <View testID="catalog-item" style={[styles.card, isSelected && styles.selected]}>
      <Touchable onPress={() => onOpen(item.code)} style={styles.summary}>
        <ItemPicture hash={row.imageHash} size={136} width="100%" />
        <Column style={styles.texts}>
          <Text numberOfLines={3}>{item.name}</Text>
          <Text variant="small" color="muted">
            {item.unit ? `${item.code} · ${item.unit}` : item.code}
          </Text>
        </Column>
        <Row align="baseline" justify="space-between" wrap style={styles.figures}>
          <PriceLabel price={price} />
          <StockLabel variant="caption" availability={row.availability} />
        </Row>
        <View style={styles.badge}>
          <PromotionBadge price={price} />
        </View>
      </Touchable>
      <Column gap="xs" style={{ minHeight: footerHeight }}>
        <ItemStepper item={item} qty={draftQty} priceOnRequest={!price} />
        <PackCaption item={item} qty={draftQty} align="center" />
      </Column>
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  card: {
    flexGrow: 1,
    gap: space.sm,
    padding: space.sm - 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.lg,
  },
  selected: { borderColor: colors.accent },
  summary: { flexGrow: 1, gap: space.sm },
  texts: { flexGrow: 1 },
  figures: { columnGap: space.sm },
  badge: { position: 'absolute', top: space.sm, left: space.sm, right: space.sm },
}));
