import type { StatementRow } from '../../core/documents/statement';
import { useFormats, useTexts } from '../../i18n';
import { Badge, Figure, ListRow, Text } from '../../ui';
import { ledgerTexts } from './ledger-texts';

export function ReceivableRow({ row }: { row: StatementRow }) {
  const t = useTexts(ledgerTexts);
  const formats = useFormats();
  return (
    <ListRow
      title={row.docNo}
      subtitle={t('due', { day: formats.nonBreakingDay(row.dueDate) })}
      trailing={<Figure strong>{formats.money(row.outstanding)}</Figure>}
    >
      <Text variant="caption" color="muted">
        {t('issued', { day: formats.nonBreakingDay(row.docDate) })}
      </Text>
      {row.outstanding !== row.amount && (
        <Text variant="caption" color="muted">
          {t('partlyPaid', { paid: formats.money(row.paid), amount: formats.money(row.amount) })}
        </Text>
      )}
      {row.overdueDays > 0 && <Badge tone="bad" icon="clock" label={t('daysOverdue', { count: row.overdueDays })} />}
    </ListRow>
  );
}
