import type { ReactNode } from 'react';
import type { ItemDetail } from '../../../core/catalog/item-detail';
import { Column, Row, Text, useBreakpoint, useIsShortWindow } from '../../../ui';
import { ItemPicture } from '../../../widgets/item-picture';
import { StockLabel } from '../list/item-labels';

export function ItemHeading({
  detail,
  isPane,
  children,
}: {
  detail: ItemDetail;
  isPane: boolean;
  children: ReactNode;
}) {
  const { item, imageHash, availability } = detail;
  const isShort = useIsShortWindow();
  const isSmall = useBreakpoint() === 'compact' || isPane || isShort;
  return (
    <Column gap="md">
      {imageHash !== null && <ItemPicture fullResolution hash={imageHash} size={isSmall ? 180 : 320} width="100%" />}
      <Column gap="xs">
        <Text selectable variant="title" role="heading" aria-level={2}>
          {item.name}
        </Text>
        <Row gap="md" wrap>
          {item.category !== '' && (
            <Text variant="small" color="muted">
              {item.category}
            </Text>
          )}
          <StockLabel availability={availability} />
        </Row>
      </Column>
      {children}
    </Column>
  );
}
