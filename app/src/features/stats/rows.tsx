import type { Decimal } from '@aco/domain/decimal';
import { useState } from 'react';
import { View } from 'react-native';
import { useFormats, useTexts } from '../../i18n';
import {
  Column,
  createFlexStyle,
  createStyles,
  Figure,
  ListRow,
  Row,
  space,
  Text,
  Touchable,
  useColors,
  type ColorName,
} from '../../ui';
import { texts } from './texts';

const INITIAL_ROW_COUNT = 5;
const PAGE_ROW_COUNT = 20;

export function useRowLimit() {
  const [limit, setLimit] = useState(INITIAL_ROW_COUNT);
  return { limit, increaseLimit: () => setLimit(limit + PAGE_ROW_COUNT) };
}

export function ShowMoreRow({ onPress }: { onPress: () => void }) {
  const t = useTexts(texts);
  return <ListRow title={t('showMore')} color="accent" onPress={onPress} />;
}

export function EmptyRow({ message }: { message: string }) {
  return (
    <Column padding="lg">
      <Text color="muted">{message}</Text>
    </Column>
  );
}

interface AmountRowProps {
  title: string;
  amount: Decimal;
  /** The rows that share this row's scale. The largest amount fills the width. */
  siblings: readonly { amount: Decimal }[];
  color?: ColorName;
  onPress?: () => void;
}

/** An amount above its horizontal bar. A negative amount has no bar. */
export function AmountRow({ title, amount, siblings, color = 'accent', onPress }: AmountRowProps) {
  const styles = useStyles();
  const colors = useColors();
  const formats = useFormats();
  const maxAmount = Math.max(...siblings.map((row) => Number(row.amount)));
  const widthPercent = Number(amount) > 0 ? (Number(amount) / maxAmount) * 100 : 0;
  const content = (
    <>
      <Row wrap justify="flex-end" style={styles.texts}>
        <Text style={styles.title}>{title}</Text>
        <Figure>{formats.money(amount)}</Figure>
      </Row>
      <View
        style={[
          styles.bar,
          widthPercent > 0 && styles.positiveBar,
          { width: `${widthPercent}%`, backgroundColor: colors[color] },
        ]}
      />
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const useStyles = createStyles(() => ({
  row: { gap: 6, paddingHorizontal: space.lg, paddingVertical: space.md, outlineOffset: -2 },
  texts: { columnGap: space.md },
  // With large text the amount wraps under the title instead of squeezing it.
  title: createFlexStyle(140),
  bar: { height: 6, borderRadius: 3 },
  positiveBar: { minWidth: 6 },
}));
