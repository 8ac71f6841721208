import { stepQuantity } from '../../core/drafts/change-quantity';
import type { LineTarget } from '../../core/drafts/edit-line';
import { removeLine, restoreLine, type RemovedLine } from '../../core/drafts/remove-line';
import { useAccount } from '../../hooks/account';
import { useTexts } from '../../i18n';
import { useToast } from '../../ui';
import { orderTexts } from './order-texts';
import { useDraftCommand } from './use-draft-command';

/** Steps or removes a line. Either offers Undo when the line is removed. */
export function useLineCommands() {
  const account = useAccount();
  const t = useTexts(orderTexts);
  const runCommand = useDraftCommand();
  const showToast = useToast();

  function offerUndo(removed: RemovedLine) {
    showToast({
      message: t('lineRemoved', { name: removed.line.name }),
      onUndo: () => runCommand(restoreLine(account, removed)),
    });
  }

  return {
    removeLine: (target: LineTarget) => runCommand(removeLine(account, target), offerUndo),
    stepLine: (target: LineTarget, direction: 1 | -1) =>
      runCommand(stepQuantity(account, target, direction), ({ removed }) => {
        if (removed) offerUndo(removed);
      }),
  };
}
