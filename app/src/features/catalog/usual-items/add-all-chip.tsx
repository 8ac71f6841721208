import type { UsualItem } from '../../../core/catalog/usual-items';
import type { CustomerRef } from '../../../core/customers/find-customer';
import { addItems } from '../../../core/drafts/add-items';
import { toLineTarget } from '../../../core/drafts/edit-line';
import { removeLine } from '../../../core/drafts/remove-line';
import type { DraftLine } from '../../../core/drafts/tables';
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

  const undo = useAction(async (lines: DraftLine[]) => {
    for (const line of lines) await removeLine(account, toLineTarget(line));
  });
  const addAll = useAction(async () => {
    const additions = rows.map(({ item, reorderQty }) => ({ itemCode: item.code, qty: reorderQty }));
    const results = await addItems(account, { customerRef }, additions);
    const refusal = results.find((result) => !result.ok);
    if (refusal) return showToast({ message: getProblemText(refusal.problem), tone: 'bad' });
    const addedLines = results.filter((result) => result.ok).map((result) => result.value);
    showToast({ message: t('added', { count: rows.length }), onUndo: () => undo.run(addedLines) });
  });

  return rows.length > 1 ? <Chip icon="plus" label={t('addAll', { count: rows.length })} onPress={addAll.run} /> : null;
}
