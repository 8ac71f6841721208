import { limits } from '@aco/domain/limits';
import { useState } from 'react';
import { setLineNote } from '../../core/drafts/change-details';
import { toLineTarget } from '../../core/drafts/edit-line';
import type { DraftLine } from '../../core/drafts/tables';
import { useAccount } from '../../hooks/account';
import { commonTexts, useTexts } from '../../i18n';
import { Button, Sheet, TextField } from '../../ui';
import { orderTexts } from './order-texts';
import { useSheetCommand } from './use-draft-command';

export function LineNoteSheet({ line, onClose }: { line: DraftLine; onClose: () => void }) {
  const account = useAccount();
  const t = useTexts(orderTexts);
  const tCommon = useTexts(commonTexts);
  const [note, setNote] = useState(line.note);
  const save = useSheetCommand(() => setLineNote(account, toLineTarget(line), note), onClose);
  // Dismissing the sheet saves too, so that a tap on the backdrop loses no text.
  const handleClose = note === line.note || save.problem ? onClose : save.run;

  return (
    <Sheet
      title={line.name}
      onClose={handleClose}
      footer={<Button variant="primary" label={tCommon('save')} onPress={save.run} />}
    >
      <TextField
        autoFocus
        multiline
        label={t('lineNote')}
        maxLength={limits.noteLength}
        error={save.errorText}
        value={note}
        onChangeText={(text) => {
          setNote(text);
          save.clearProblem();
        }}
      />
    </Sheet>
  );
}
