import { useState } from 'react';
import type { CustomerRef } from '../../core/customers/find-customer';
import { deleteDraft, restoreDraft } from '../../core/drafts/delete-draft';
import { moveDraft } from '../../core/drafts/reprice-draft';
import { useAccount, useReadOnly } from '../../hooks/account';
import { useChooseCustomer } from '../../hooks/active-customer';
import { useTexts } from '../../i18n';
import { IconButton, ListRow, Sheet, useToast } from '../../ui';
import { CustomerPicker } from '../../widgets/customer-picker';
import { useDraftCommand } from '../../widgets/ordering/use-draft-command';
import { useStaffView } from '../../widgets/ordering/use-staff-view';
import { editorTexts } from './editor-texts';

interface DraftMenuProps {
  draftId: string;
  customerRef: CustomerRef;
  onDeleted?: () => void;
}

export function DraftMenu({ draftId, customerRef, onDeleted }: DraftMenuProps) {
  const account = useAccount();
  const t = useTexts(editorTexts);
  const runCommand = useDraftCommand();
  const showToast = useToast();
  const chooseCustomer = useChooseCustomer();
  const isStaffView = useStaffView();
  const isReadOnly = useReadOnly();
  const [openSheet, setOpenSheet] = useState<'menu' | 'customer' | null>(null);
  const closeSheets = () => setOpenSheet(null);

  function handleDelete() {
    closeSheets();
    runCommand(deleteDraft(account, draftId), (deleted) => {
      showToast({
        message: t(isStaffView ? 'draftDeleted' : 'cartCleared'),
        onUndo: () => runCommand(restoreDraft(account, deleted)),
      });
      onDeleted?.();
    });
  }

  function handleMove(newRef: CustomerRef) {
    if (newRef !== customerRef) runCommand(moveDraft(account, draftId, newRef), () => chooseCustomer(newRef));
  }

  return (
    <>
      <IconButton icon="ellipsis" label={t('actions')} disabled={isReadOnly} onPress={() => setOpenSheet('menu')} />
      {openSheet && (
        <Sheet title={t('actions')} scroll={false} onClose={closeSheets}>
          {isStaffView && <ListRow icon="users" title={t('changeCustomer')} onPress={() => setOpenSheet('customer')} />}
          <ListRow
            icon="trash"
            color="bad"
            title={t(isStaffView ? 'deleteDraft' : 'clearCart')}
            onPress={handleDelete}
          />
          {openSheet === 'customer' && (
            <CustomerPicker
              title={t('changeCustomer')}
              selectedRefs={[customerRef]}
              onSelect={handleMove}
              onClose={closeSheets}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
