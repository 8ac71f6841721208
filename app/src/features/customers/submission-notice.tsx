import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { deleteNewCustomer } from '../../core/customers/delete-new-customer';
import type { UncodedCustomer } from '../../core/customers/uncoded-customers';
import { useAccount, useReadOnly } from '../../hooks/account';
import { useAction } from '../../hooks/use-action';
import { defineTexts, useTexts } from '../../i18n';
import { Banner, Button, Column, ConfirmSheet, Row, Text, useToast } from '../../ui';
import { useRejectionText } from '../../widgets/customer-status';

const texts = defineTexts({
  en: {
    pending: 'Pending',
    queuedMessage: 'Saved on this device. It is sent as soon as there is a connection. You can order already.',
    pendingMessage: 'Waiting for a code from the office. You can order already: orders follow once it has one.',
    rejected: 'Rejected',
    noReason: 'No reason was given.',
    rejectedHint: 'Any orders are kept. Correct the details, or ask the office to link them to an existing customer.',
    correct: 'Correct',
    delete: 'Delete',
    confirmTitle: 'Delete {{name}}?',
    confirmMessage: 'This cannot be undone. Draft orders are kept and can be moved to another customer.',
    confirmDelete: 'Delete customer',
    deleted: 'Customer deleted',
    'has-orders': 'A customer with submitted orders cannot be deleted.',
    'not-pending': 'This customer is no longer pending and cannot be deleted.',
    'read-only': 'Your session has ended. Sign in again.',
  },
  it: {
    pending: 'In attesa',
    queuedMessage: 'Salvato sul dispositivo. Parte appena c’è connessione. Puoi già ordinare.',
    pendingMessage: 'Aspetta il codice dall’ufficio. Puoi già ordinare: gli ordini partono quando lo riceve.',
    rejected: 'Rifiutato',
    noReason: 'Nessun motivo indicato.',
    rejectedHint: 'Gli ordini restano. Correggi i dati, o chiedi all’ufficio di collegarli a un cliente esistente.',
    correct: 'Correggi',
    delete: 'Elimina',
    confirmTitle: 'Eliminare {{name}}?',
    confirmMessage: 'Non si può annullare. Le bozze d’ordine restano e si possono spostare su un altro cliente.',
    confirmDelete: 'Elimina cliente',
    deleted: 'Cliente eliminato',
    'has-orders': 'Un cliente con ordini inviati non si può eliminare.',
    'not-pending': 'Questo cliente non è più in attesa e non si può eliminare.',
    'read-only': 'La sessione è scaduta. Accedi di nuovo.',
  },
});

/** The status of a pending or rejected customer, with Correct and Delete. */
export function SubmissionNotice({ submission, onDeleted }: { submission: UncodedCustomer; onDeleted: () => void }) {
  const { id, name, status } = submission;
  const t = useTexts(texts);
  const rejectionText = useRejectionText(submission.reason);
  const navigation = useNavigation();
  const account = useAccount();
  const isReadOnly = useReadOnly();
  const showToast = useToast();
  const [isConfirming, setConfirming] = useState(false);

  const deleteCustomer = useAction(async () => {
    setConfirming(false);
    const result = await deleteNewCustomer(account, id);
    showToast({ message: t(result.ok ? 'deleted' : result.error) });
    if (result.ok) onDeleted();
  });

  return (
    <Column gap="sm">
      {status === 'queued' && (
        <Banner tone="warn" icon="cloud-upload" title={t('pending')} message={t('queuedMessage')} />
      )}
      {status === 'pending' && <Banner tone="accent" icon="clock" title={t('pending')} message={t('pendingMessage')} />}
      {status === 'rejected' && (
        <>
          <Banner tone="bad" title={t('rejected')} message={rejectionText || t('noReason')} />
          <Text variant="small" color="muted">
            {t('rejectedHint')}
          </Text>
        </>
      )}
      <Row gap="sm" wrap>
        <Button
          icon="pencil"
          label={t('correct')}
          disabled={isReadOnly}
          onPress={() => navigation.navigate('NewCustomer', { customer: id })}
          style={styles.button}
        />
        <Button
          icon="trash"
          label={t('delete')}
          disabled={isReadOnly}
          onPress={() => setConfirming(true)}
          style={styles.button}
        />
      </Row>
      {isConfirming && (
        <ConfirmSheet
          destructive
          title={t('confirmTitle', { name })}
          message={t('confirmMessage')}
          confirmLabel={t('confirmDelete')}
          onConfirm={deleteCustomer.run}
          onClose={() => setConfirming(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
