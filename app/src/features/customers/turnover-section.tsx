import { yearOf } from '@aco/domain/days';
import Big from 'big.js';
import { readTurnover, type Turnover } from '../../core/customers/customer-card';
import { useToday } from '../../hooks/account';
import { useQuery } from '../../hooks/use-query';
import { useFormats, useTexts } from '../../i18n';
import { Section, ValueRow } from '../../ui';
import { cardTexts } from './card-texts';

const calculateChangePercent = ({ yearToDate, lastYearToDate }: Turnover): Big | null =>
  Big(lastYearToDate).gt(0) ? Big(yearToDate).minus(lastYearToDate).times(100).div(lastYearToDate).round(1) : null;

export function TurnoverSection({ customerCode }: { customerCode: string }) {
  const t = useTexts(cardTexts);
  const formats = useFormats();
  const today = useToday();
  const turnover = useQuery((db) => readTurnover(db, customerCode, today), [customerCode, today]);
  if (!turnover) return null;

  const year = yearOf(today);
  const changePercent = calculateChangePercent(turnover);
  return (
    <Section title={t('turnover')}>
      <ValueRow strong label={t('yearToDate', { year })} value={formats.money(turnover.yearToDate)} />
      <ValueRow label={t('samePeriod', { year: year - 1 })} value={formats.money(turnover.lastYearToDate)} />
      {changePercent && (
        <ValueRow
          label={t('change')}
          value={(changePercent.gt(0) ? '+' : '') + formats.percent(changePercent)}
          color={changePercent.lt(0) ? 'warn' : 'good'}
        />
      )}
      <ValueRow label={t('wholeYear', { year: year - 1 })} value={formats.money(turnover.lastYearTotal)} />
    </Section>
  );
}
