import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { signDraft } from '../../core/drafts/change-details';
import type { Draft } from '../../core/drafts/tables';
import { useAccount, useReadOnly } from '../../hooks/account';
import { useTexts } from '../../i18n';
import { Button, Column, Field, IconButton, Row } from '../../ui';
import { useDraftCommand } from '../../widgets/ordering/use-draft-command';
import { editorTexts } from './editor-texts';
import { SignatureImage, SignaturePad } from './signature-pad';

export function DraftSignature({ draft }: { draft: Draft }) {
  const account = useAccount();
  const t = useTexts(editorTexts);
  const runCommand = useDraftCommand();
  const isReadOnly = useReadOnly();
  const [isPadOpen, setPadOpen] = useState(false);
  return (
    <>
      {draft.signature ? (
        <Field label={t('signature')} hint={t('signatureHint')}>
          <Row gap="sm">
            <Column style={styles.preview}>
              <SignatureImage path={draft.signature} label={t('signature')} />
            </Column>
            <IconButton
              icon="trash"
              label={t('removeSignature')}
              disabled={isReadOnly}
              onPress={() => runCommand(signDraft(account, draft.id, ''))}
            />
          </Row>
        </Field>
      ) : (
        <Button icon="signature" label={t('addSignature')} disabled={isReadOnly} onPress={() => setPadOpen(true)} />
      )}
      {isPadOpen && <SignaturePad draftId={draft.id} onClose={() => setPadOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ preview: { width: 200 } });
