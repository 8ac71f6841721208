import type { FlashListRef } from '@shopify/flash-list';
import { useState, type ReactElement, type Ref } from 'react';
import { toLineTarget } from '../../core/drafts/edit-line';
import type { ReviewedLine } from '../../core/drafts/review-lines';
import { VirtualList } from '../../ui';
import { PriceEdit } from '../price-edit';
import { PriceExplanation } from '../price-explanation';
import { DraftLineRow, type LineDialog } from './draft-line-row';
import { FreeGoodsSheet } from './free-goods-sheet';
import { LineNoteSheet } from './line-note-sheet';
import { QuantitySheet } from './quantity-sheet';

interface DraftLineListProps {
  ref?: Ref<FlashListRef<ReviewedLine>>;
  lines: readonly ReviewedLine[];
  header?: ReactElement;
  footer?: ReactElement;
  onEndReached?: () => void;
}

function LineSheet({ kind, reviewed: { line, item }, onClose }: LineDialog & { onClose: () => void }) {
  const target = toLineTarget(line);
  switch (kind) {
    case 'quantity':
      return item && <QuantitySheet target={target} item={item} initialQty={line.qty} onClose={onClose} />;
    case 'price':
      return <PriceEdit target={target} onClose={onClose} />;
    case 'explanation':
      return <PriceExplanation target={target} onClose={onClose} />;
    case 'note':
      return <LineNoteSheet line={line} onClose={onClose} />;
    case 'free-goods':
      return <FreeGoodsSheet line={line} onClose={onClose} />;
  }
}

/** Rows are recycled, so the list holds the state of the expanded row and of the open sheet. */
export function DraftLineList({ ref, lines, header, footer, onEndReached }: DraftLineListProps) {
  const [expandedLineId, setExpandedLineId] = useState<number | null>(null);
  const [dialog, setDialog] = useState<LineDialog | null>(null);

  return (
    <>
      <VirtualList
        ref={ref}
        data={lines}
        keyExtractor={({ line }) => String(line.id)}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        onEndReached={onEndReached}
        renderItem={({ item: reviewed }) => (
          <DraftLineRow
            reviewed={reviewed}
            isExpanded={reviewed.line.id === expandedLineId}
            onExpand={setExpandedLineId}
            onOpenDialog={setDialog}
          />
        )}
      />
      {dialog && <LineSheet {...dialog} onClose={() => setDialog(null)} />}
    </>
  );
}
