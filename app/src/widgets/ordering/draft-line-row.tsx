import { stepQty } from '@aco/domain/quantities';
import { toLineTarget } from '../../core/drafts/edit-line';
import { getPacking } from '../../core/drafts/price-line';
import type { ReviewedLine } from '../../core/drafts/review-lines';
import { useReadOnly } from '../../hooks/account';
import { defineTexts, useFormats, useTexts } from '../../i18n';
import {
  Badge,
  Chip,
  Column,
  createFlexStyle,
  createStyles,
  Figure,
  IconButton,
  memoizeRow,
  Row,
  space,
  Stepper,
  Text,
} from '../../ui';
import { formatLinePrice } from './format-line-price';
import { orderTexts } from './order-texts';
import { StockWarning } from './stock-warning';
import { useHoldText } from './use-hold-text';
import { useLineCommands } from './use-line-commands';
import { usePackText } from './use-pack-text';
import { useStaffView } from './use-staff-view';

export interface LineDialog {
  kind: 'quantity' | 'price' | 'explanation' | 'note' | 'free-goods';
  reviewed: ReviewedLine;
}

const texts = defineTexts({
  en: {
    editPrice: 'Edit price: {{name}}, {{price}}',
    explainPrice: 'Price of {{name}}: {{price}}',
    actions: 'More: {{name}}',
    remove: 'Remove',
    typedPrice: 'Typed price',
  },
  it: {
    editPrice: 'Modifica prezzo: {{name}}, {{price}}',
    explainPrice: 'Prezzo di {{name}}: {{price}}',
    actions: 'Altro: {{name}}',
    remove: 'Rimuovi',
    typedPrice: 'Prezzo manuale',
  },
});

interface DraftLineRowProps {
  reviewed: ReviewedLine;
  isExpanded: boolean;
  /** Null collapses the row. */
  onExpand: (lineId: number | null) => void;
  onOpenDialog: (dialog: LineDialog) => void;
}

function LineWarnings({ holds, stockWarning }: ReviewedLine) {
  const getHoldText = useHoldText();
  if (holds.length === 0 && !stockWarning) return null;
  return (
    <Row gap="xs" wrap>
      {holds.map((hold) => (
        <Badge key={hold.code} tone="warn" icon="triangle-alert" label={getHoldText(hold)} />
      ))}
      {stockWarning && <StockWarning availableQty={stockWarning.available} />}
    </Row>
  );
}

export const DraftLineRow = memoizeRow(function DraftLineRow(props: DraftLineRowProps) {
  const { reviewed, isExpanded, onExpand, onOpenDialog } = props;
  const { line, item } = reviewed;
  const styles = useStyles();
  const t = useTexts(texts);
  const tOrder = useTexts(orderTexts);
  const formats = useFormats();
  const getPackText = usePackText();
  const { stepLine, removeLine } = useLineCommands();
  const isReadOnly = useReadOnly();
  const isStaffView = useStaffView();

  const openDialog = (kind: LineDialog['kind']) => onOpenDialog({ kind, reviewed });
  const target = toLineTarget(line);
  const isSale = line.kind === 'sale';
  const isEditable = Boolean(item?.active) && !isReadOnly;
  const canEditPrice = isStaffView && isEditable;
  const isSmallestQty = !!item && stepQty(getPacking(line.kind, item), line.qty, -1) === null;
  const price = formatLinePrice(formats, line);
  const details = [
    line.itemCode,
    (item?.unit === line.unit && getPackText(item, line.qty)) || line.unit,
    line.priceOverridden && t('typedPrice'),
  ];

  return (
    <Column role="group" aria-label={line.name} gap="xs" style={styles.line}>
      <Row gap="md" align="flex-start">
        <Row fill wrap align="flex-start" justify="flex-end" style={styles.summary}>
          <Column style={styles.name}>
            <Text>{line.name}</Text>
            <Text variant="caption" color="muted">
              {details.filter(Boolean).join(' · ')}
            </Text>
          </Column>
          <Figure strong>{formats.money(line.total)}</Figure>
        </Row>
        <IconButton
          icon={isExpanded ? 'chevron-up' : 'ellipsis'}
          label={t('actions', { name: line.name })}
          disabled={isReadOnly}
          style={styles.more}
          onPress={() => onExpand(isExpanded ? null : line.id)}
        />
      </Row>
      <Row wrap justify="flex-end" style={styles.controls}>
        <Row style={styles.price}>
          {isSale ? (
            <Chip
              label={price}
              trailingIcon={canEditPrice ? 'pencil' : 'info'}
              accessibilityLabel={t(canEditPrice ? 'editPrice' : 'explainPrice', { name: line.name, price })}
              onPress={() => openDialog(canEditPrice ? 'price' : 'explanation')}
            />
          ) : (
            <Badge tone="good" icon="gift" label={tOrder('freeGoods')} />
          )}
        </Row>
        <Stepper
          label={isSale ? line.name : `${line.name}, ${tOrder('freeGoods')}`}
          value={formats.quantity(line.qty)}
          isAtMinimum={isSmallestQty}
          disabled={!isEditable}
          onIncrement={() => stepLine(target, 1)}
          onDecrement={() => stepLine(target, -1)}
          onPressValue={() => openDialog('quantity')}
        />
      </Row>
      {isStaffView && <LineWarnings {...reviewed} />}
      {!!line.note && (
        <Text variant="small" color="muted" numberOfLines={3}>
          {line.note}
        </Text>
      )}
      {isExpanded && (
        <Row wrap style={styles.controls}>
          {isSale && <Chip icon="info" label={tOrder('whyPrice')} onPress={() => openDialog('explanation')} />}
          <Chip icon="pencil" label={tOrder('lineNote')} onPress={() => openDialog('note')} />
          {isSale && canEditPrice && (
            <Chip icon="gift" label={tOrder('freeGoods')} onPress={() => openDialog('free-goods')} />
          )}
          <Chip icon="trash" label={t('remove')} onPress={() => removeLine(target)} />
        </Row>
      )}
    </Column>
  );
});

const useStyles = createStyles((colors) => ({
  line: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  summary: { columnGap: space.md },
  name: createFlexStyle(130),
  // The negative margins keep the 48 pt target from making the row taller.
  more: { margin: -space.md },
  price: { flexGrow: 1, flexShrink: 1 },
  controls: { columnGap: space.sm },
}));
