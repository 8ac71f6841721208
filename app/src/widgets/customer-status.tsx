import { rejectionReasons } from '@aco/domain/protocol/customers';
import type { CustomerListRow } from '../core/customers/search-customers';
import { defineTexts, useTexts } from '../i18n';
import { Badge, Row } from '../ui';
import { useDescribeRefusal } from './use-describe-refusal';

const texts = defineTexts({
  en: { pending: 'Pending', rejected: 'Rejected', blocked: 'Blocked', overdue: 'Overdue', ...rejectionReasons },
  it: {
    pending: 'In attesa',
    rejected: 'Rifiutato',
    blocked: 'Bloccato',
    overdue: 'Scaduto',
    duplicateVat: 'Esiste già un cliente con questa partita IVA',
    priceListNotAllowed: 'Questo listino non può essere assegnato a un nuovo cliente',
  },
});

/** Translates the server's own rejection reasons. The ERP's and the office's are returned as written. */
export function useRejectionText(reason: string): string {
  const t = useTexts(texts);
  const describeRefusal = useDescribeRefusal();
  if (reason === rejectionReasons.duplicateVat) return t('duplicateVat');
  return reason === rejectionReasons.priceListNotAllowed ? t('priceListNotAllowed') : describeRefusal(reason);
}

export function OverdueBadge() {
  return <Badge label={useTexts(texts)('overdue')} tone="bad" icon="triangle-alert" />;
}

export function CustomerStatusBadges({ status, blocked }: Pick<CustomerListRow, 'status' | 'blocked'>) {
  const t = useTexts(texts);
  if (status === 'synced' && !blocked) return null;
  return (
    <Row gap="xs" wrap>
      {status === 'queued' && <Badge label={t('pending')} tone="warn" icon="cloud-upload" />}
      {status === 'pending' && <Badge label={t('pending')} tone="accent" icon="clock" />}
      {status === 'rejected' && <Badge label={t('rejected')} tone="bad" icon="circle-x" />}
      {blocked && <Badge label={t('blocked')} tone="bad" icon="ban" />}
    </Row>
  );
}
