import type { Decimal } from '@aco/domain/decimal';
import { useState } from 'react';
import { addFreeGoods } from '../../core/drafts/add-free-goods';
import { toLineTarget } from '../../core/drafts/edit-line';
import type { DraftLine } from '../../core/drafts/tables';
import { useAccount } from '../../hooks/account';
import { defineTexts, useTexts } from '../../i18n';
import { Button, Text } from '../../ui';
import { DecimalField } from '../decimal-field';
import { ExceptionField } from './exception-field';
import { GuardedSheet } from './guarded-sheet';
import { orderTexts } from './order-texts';
import { useSheetCommand } from './use-draft-command';

const texts = defineTexts({
  en: { add: 'Add free goods', hint: 'They count as a discount on this item.' },
  it: { add: 'Aggiungi omaggio', hint: 'Conta come uno sconto su questo articolo.' },
});

export function FreeGoodsSheet({ line, onClose }: { line: DraftLine; onClose: () => void }) {
  const account = useAccount();
  const t = useTexts(texts);
  const tOrder = useTexts(orderTexts);
  const [qty, setQty] = useState<Decimal | null>('1');
  /** Undefined until the user asks for an exception. */
  const [exceptionReason, setExceptionReason] = useState<string>();
  const save = useSheetCommand(
    () => addFreeGoods(account, toLineTarget(line), { qty: qty ?? '0', exceptionReason }),
    onClose,
  );

  return (
    <GuardedSheet
      hasUnsavedText={Boolean(exceptionReason)}
      title={tOrder('freeGoods')}
      onClose={onClose}
      footer={<Button variant="primary" label={t('add')} onPress={save.run} />}
    >
      <Text>{line.name}</Text>
      <DecimalField
        autoFocus
        kind="qty"
        label={tOrder('quantity')}
        trailing={line.unit}
        hint={t('hint')}
        error={exceptionReason && save.problem?.code === 'free-goods-over-limit' ? undefined : save.errorText}
        value={qty}
        onChange={(value) => {
          setQty(value);
          save.clearProblem();
        }}
        submitBehavior="submit"
        onSubmitEditing={() => save.run()}
      />
      {exceptionReason === undefined && save.problem?.code === 'free-goods-over-limit' && (
        <Button label={tOrder('askException')} onPress={() => setExceptionReason('')} />
      )}
      {exceptionReason !== undefined && (
        <ExceptionField autoFocus value={exceptionReason} onChangeText={setExceptionReason} />
      )}
    </GuardedSheet>
  );
}
