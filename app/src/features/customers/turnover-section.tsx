import { yearOf } from '@aco/domain/days';
import type { CustomerTurnover } from '../../core/customers/customer-card';
import { getChangePercent } from '../../core/stats/turnover';
import { useToday } from '../../hooks/account';
import { useFormats, useTexts } from '../../i18n';
import { Section, ValueRow } from '../../ui';
import { cardTexts } from './card-texts';

export function TurnoverSection({ turnover }: { turnover: CustomerTurnover }) {
  const t = useTexts(cardTexts);
  const formats = useFormats();
  const year = yearOf(useToday());
  const changePercent = getChangePercent(turnover.yearToDate, turnover.lastYearToDate);
  return (
    <Section title={t('turnover')}>
      <ValueRow strong label={t('yearToDate', { year })} value={formats.money(turnover.yearToDate)} />
      <ValueRow label={t('samePeriod', { year: year - 1 })} value={formats.money(turnover.lastYearToDate)} />
      {changePercent !== null && (
        <ValueRow
          label={t('change')}
          value={(Number(changePercent) > 0 ? '+' : '') + formats.percent(changePercent)}
          color={Number(changePercent) < 0 ? 'warn' : 'good'}
        />
      )}
      <ValueRow label={t('wholeYear', { year: year - 1 })} value={formats.money(turnover.lastYearTotal)} />
    </Section>
  );
}
