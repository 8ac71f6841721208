import type { Statement } from '../../core/documents/statement';
import { useStatus } from '../../hooks/account';
import { useFormats, useTexts } from '../../i18n';
import { Column, Figure, Text } from '../../ui';
import { OverdueBadge } from '../customer-status';
import { FigureRow } from '../figure-row';
import { ledgerTexts } from './ledger-texts';

/** The balance, its overdue part, and the time that the figures date from. */
export function BalanceSummary({ statement }: { statement: Statement }) {
  const t = useTexts(ledgerTexts);
  const formats = useFormats();
  const asOf = useStatus(({ dataAsOf, clockOffset }) => (dataAsOf === null ? null : dataAsOf + clockOffset));
  return (
    <Column role="group" aria-label={t('balance')} padding="lg" gap="sm">
      <FigureRow label={<Text strong>{t('balance')}</Text>}>
        <Figure variant="display">{formats.money(statement.balance)}</Figure>
      </FigureRow>
      {statement.hasOverdue && (
        <FigureRow label={<OverdueBadge />}>
          <Figure strong color="bad">
            {formats.money(statement.overdueAmount)}
          </Figure>
        </FigureRow>
      )}
      {asOf !== null && (
        <Text variant="caption" color="muted">
          {t('asOf', { time: formats.dateTime(asOf) })}
        </Text>
      )}
    </Column>
  );
}
