import type { UsualItem } from '../../../core/catalog/usual-items';
import type { CustomerRef } from '../../../core/customers/find-customer';
import { addItems } from '../../../core/drafts/add-items';
import { removeLine } from '../../../core/drafts/remove-line';
import { useAccount } from '../../../hooks/account';
import { useAction } from '../../../hooks/use-action';
import { useTexts } from '../../../i18n';
import { Chip, useToast } from '../../../ui';
import { useProblemText } from '../../../widgets/ordering/use-problem-text';
import { usualItemTexts } from './texts';

/** Adds `rows`, which must not be in the draft yet, at their last quantities. */
export function AddAllChip({ customerRef, rows }: { customerRef: CustomerRef; rows: UsualItem[] }) {
  const t = useTexts(usualItemTexts);
  const account = useAccount();
  const showToast = useToast();
  const getProblemText = useProblemText();

  const undo = useAction(async (itemCodes: string[]) => {
    for (const itemCode of itemCodes) await removeLine(account, { customerRef, itemCode });
  });
  const addAll = useAction(async () => {
    const additions = rows.map(({ item, reorderQty }) => ({ itemCode: item.code, qty: reorderQty }));
    const refusal = (await addItems(account, { customerRef }, additions)).find((result) => !result.ok);
    if (refusal) return showToast({ message: getProblemText(refusal.problem), tone: 'bad' });
    showToast({
      message: t('added', { count: rows.length }),
      onUndo: () => undo.run(rows.map(({ item }) => item.code)),
    });
  });

  return rows.length > 1 ? <Chip icon="plus" label={t('addAll', { count: rows.length })} onPress={addAll.run} /> : null;
}
