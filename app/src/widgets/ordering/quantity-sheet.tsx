import type { Decimal } from '@aco/domain/decimal';
import { useState } from 'react';
import { setQuantity } from '../../core/drafts/change-quantity';
import type { DraftProblem } from '../../core/drafts/draft-result';
import type { LineTarget } from '../../core/drafts/edit-line';
import { useAccount } from '../../hooks/account';
import { useFormats, useTexts } from '../../i18n';
import { Button, Chip, Row, Sheet } from '../../ui';
import { DecimalField } from '../decimal-field';
import { orderTexts } from './order-texts';
import { useSheetCommand } from './use-draft-command';
import { useLineCommands } from './use-line-commands';
import { usePackText, type PackedItem } from './use-pack-text';

interface QuantitySheetProps {
  target: LineTarget;
  item: PackedItem & { name: string };
  initialQty: Decimal;
  onClose: () => void;
}

function getSuggestions(problem: DraftProblem | null): Decimal[] {
  if (problem?.code === 'qty-not-a-multiple') return [problem.below, problem.above];
  return problem?.code === 'qty-below-minimum' ? [problem.least] : [];
}

/** Typing 0 removes the line. */
export function QuantitySheet({ target, item, initialQty, onClose }: QuantitySheetProps) {
  const account = useAccount();
  const t = useTexts(orderTexts);
  const formats = useFormats();
  const getPackText = usePackText();
  const { removeLine } = useLineCommands();
  const [qty, setQty] = useState<Decimal | null>(initialQty);
  const save = useSheetCommand((newQty: Decimal) => setQuantity(account, target, newQty), onClose);

  function handleSubmit() {
    if (qty !== '0') return save.run(qty ?? '0');
    onClose();
    removeLine(target);
  }

  return (
    <Sheet
      title={item.name}
      onClose={onClose}
      footer={<Button variant="primary" label={t('apply')} onPress={handleSubmit} />}
    >
      <DecimalField
        autoFocus
        kind="qty"
        label={t('quantity')}
        trailing={item.unit}
        hint={getPackText(item, qty ?? '0') || getPackText(item, item.packQty ?? '0')}
        error={save.errorText}
        value={qty}
        onChange={(value) => {
          setQty(value);
          save.clearProblem();
        }}
        submitBehavior="submit"
        onSubmitEditing={handleSubmit}
      />
      {getSuggestions(save.problem).length > 0 && (
        <Row gap="sm" wrap>
          {getSuggestions(save.problem).map((suggestion) => (
            <Chip
              key={suggestion}
              label={getPackText(item, suggestion) || formats.unitQuantity(suggestion, item.unit)}
              onPress={() => save.run(suggestion)}
            />
          ))}
        </Row>
      )}
    </Sheet>
  );
}
