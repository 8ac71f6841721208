import type { Decimal } from '@aco/domain/decimal';
import { getSmallestQty } from '@aco/domain/quantities';
import { Text } from '../../ui';
import { usePackText, type PackedItem } from './use-pack-text';

interface PackCaptionProps {
  item: PackedItem;
  /** Defaults to the smallest orderable quantity. */
  qty: Decimal | undefined;
  align?: 'center';
}

/** `qty` in packs, or the pack size if `qty` fills no pack. Renders nothing for an item without packs. */
export function PackCaption({ item, qty, align }: PackCaptionProps) {
  const getPackText = usePackText();
  const text = getPackText(item, qty ?? getSmallestQty(item)) || getPackText(item, item.packQty ?? '0');
  if (text === '') return null;
  return (
    <Text variant="caption" color="muted" align={align}>
      {text}
    </Text>
  );
}
