import type { Decimal } from '@aco/domain/decimal';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { CatalogRow } from '../../../core/catalog/catalog-rows';
import {
  Column,
  createFlexStyle,
  createStyles,
  memoizeRow,
  Row,
  space,
  Text,
  Touchable,
  useFontScale,
} from '../../../ui';
import { ItemPicture } from '../../../widgets/item-picture';
import { ItemStepper } from '../../../widgets/item-stepper';
import { PackCaption } from '../../../widgets/ordering/pack-caption';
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

export const ItemRow = memoizeRow(function ItemRow({ row, draftQty, firstQty, onOpen, children }: ItemRowProps) {
  const styles = useStyles();
  const fontScale = useFontScale();
  const { item, price } = row;
  const openItem = () => onOpen(item.code);
  // These areas enlarge the name's touch target. One pressable around the whole row would nest the stepper's buttons.
  const extraTarget = { accessible: false, tabIndex: -1, onPress: openItem } as const;
  return (
    <View testID="catalog-item" style={styles.row}>
      <Pressable {...extraTarget} style={styles.picture}>
        <ItemPicture hash={row.imageHash} size={48} />
      </Pressable>
      <Column fill>
        <Touchable onPress={openItem} style={styles.heading}>
          <Row align="flex-start" wrap style={styles.line}>
            <Text numberOfLines={Math.round(3 * fontScale)} style={styles.name}>
              {item.name}
            </Text>
            <PriceLabel price={price} />
          </Row>
          {children}
        </Touchable>
        <Row align="flex-start" justify="flex-end" wrap style={styles.line}>
          <Pressable {...extraTarget} style={styles.facts}>
            <Text variant="caption" color="muted">
              {item.unit ? `${item.code} · ${item.unit}` : item.code}
            </Text>
            <StockLabel variant="caption" availability={row.availability} />
            <PackCaption item={item} qty={draftQty ?? firstQty} />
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
    paddingBottom: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  picture: { paddingTop: space.md, paddingLeft: space.lg, paddingRight: space.md },
  heading: { paddingTop: space.sm, paddingBottom: 2 },
  line: { columnGap: space.sm },
  name: createFlexStyle(130),
  facts: { ...createFlexStyle(90), alignSelf: 'stretch' },
}));
