import type { Decimal } from '@aco/domain/decimal';
import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { CatalogRow } from '../../../core/catalog/catalog-rows';
import { Column, createStyles, Row, space, Text, Touchable } from '../../../ui';
import { ItemPicture } from '../../../widgets/item-picture';
import { ItemStepper } from '../../../widgets/item-stepper';
import { PriceLabel, PromotionBadge, StockLabel } from './item-labels';

export interface ItemCellProps {
  row: CatalogRow;
  /** Undefined while the item is not in the current draft. */
  draftQty: Decimal | undefined;
  isSelected?: boolean;
  onOpen: (itemCode: string) => void;
}

interface ItemRowProps extends ItemCellProps {
  /** The quantity that Add puts in the draft. */
  firstQty?: Decimal;
  /** Shown under the name. */
  children?: ReactNode;
}

export const ItemRow = memo(function ItemRow({ row, draftQty, firstQty, onOpen, children }: ItemRowProps) {
  const styles = useStyles();
  const { item, price } = row;
  const openItem = () => onOpen(item.code);
  // These areas enlarge the name's touch target. One pressable around the whole row would nest the stepper's buttons.
  const extraTarget = { accessible: false, tabIndex: -1, onPress: openItem } as const;
  return (
    <View testID="catalog-item" style={styles.row}>
      <Pressable {...extraTarget} style={styles.picture}>
        <ItemPicture hash={row.imageHash} size={56} />
      </Pressable>
      <Column fill>
        <Touchable onPress={openItem} style={styles.heading}>
          <Row align="flex-start" wrap style={styles.line}>
            <Text numberOfLines={3} style={styles.name}>
              {item.name}
            </Text>
            <PriceLabel price={price} />
          </Row>
          {children}
        </Touchable>
        <Row align="flex-start" justify="flex-end" wrap style={styles.line}>
          <Pressable {...extraTarget} style={styles.facts}>
            <Text variant="small" color="muted">
              {item.unit ? `${item.code} · ${item.unit}` : item.code}
            </Text>
            <StockLabel availability={row.availability} />
            <PromotionBadge price={price} />
          </Pressable>
          <ItemStepper item={item} qty={draftQty} firstQty={firstQty} priceOnRequest={!price} />
        </Row>
      </Column>
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    paddingRight: space.lg,
    paddingBottom: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  picture: { paddingTop: space.md, paddingLeft: space.lg, paddingRight: space.md },
  heading: { gap: 2, paddingTop: space.md, paddingBottom: space.xs },
  line: { columnGap: space.sm },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
  facts: { flexGrow: 1, flexShrink: 1, flexBasis: 90, alignSelf: 'stretch', gap: 2 },
}));
