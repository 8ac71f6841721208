import { memo } from 'react';
import type { UsualItem } from '../../../core/catalog/usual-items';
import { useFormats, useTexts } from '../../../i18n';
import { Badge, Row, Text } from '../../../ui';
import { ItemRow, type ItemCellProps } from '../list/item-row';
import { usualItemTexts } from './texts';

export const UsualItemRow = memo(function UsualItemRow(props: ItemCellProps & { row: UsualItem }) {
  const t = useTexts(usualItemTexts);
  const formats = useFormats();
  const { lastDate, lastQty, lastNetPrice, reorderQty, isDue } = props.row;
  const figures = [lastQty && formats.quantity(lastQty), lastNetPrice && formats.price(lastNetPrice)]
    .filter(Boolean)
    .join(' × ');
  return (
    <ItemRow {...props} firstQty={reorderQty}>
      <Row gap="xs" wrap>
        {isDue && <Badge tone="warn" icon="clock" label={t('due')} />}
        <Text variant="caption" color="muted">
          {[t('lastPurchase', { date: formats.day(lastDate) }), figures].filter(Boolean).join(' · ')}
        </Text>
      </Row>
    </ItemRow>
  );
});
