import type { StatementRow } from '../../core/documents/statement';
import { useFormats, useTexts } from '../../i18n';
import { Badge, Column, Figure, Row, Text } from '../../ui';
import { ledgerTexts } from './ledger-texts';

export function ReceivableRow({ row }: { row: StatementRow }) {
  const t = useTexts(ledgerTexts);
  const formats = useFormats();
  const details = [t('issued', { day: formats.day(row.docDate) })];
  if (row.outstanding !== row.amount) {
    details.push(t('partlyPaid', { paid: formats.money(row.paid), amount: formats.money(row.amount) }));
  }
  return (
    <Column accessible padding="lg" gap="xs">
      <Row justify="space-between" gap="sm">
        <Column fill>
          <Text>{row.docNo}</Text>
        </Column>
        <Figure strong>{formats.money(row.outstanding)}</Figure>
      </Row>
      <Row justify="space-between" gap="xs" wrap>
        <Text variant="small">{t('due', { day: formats.day(row.dueDate) })}</Text>
        {row.overdueDays > 0 && <Badge tone="bad" icon="clock" label={t('daysLate', { count: row.overdueDays })} />}
      </Row>
      <Text variant="caption" color="muted">
        {details.join(' · ')}
      </Text>
    </Column>
  );
}
