import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ALL_TIME, getPeriodRange, LAST_12_MONTHS } from '../../core/stats/periods';
import type { SalesFilter } from '../../core/stats/sales-filter';
import { readTurnover } from '../../core/stats/turnover';
import { useProfile, useToday } from '../../hooks/account';
import { useQuery } from '../../hooks/use-query';
import { useTexts } from '../../i18n';
import { Column, EmptyState, LoadingState, Screen, Section, useBreakpoint } from '../../ui';
import { GoalsSection } from './goals-section';
import { InactiveCustomersSection } from './inactive-customers-section';
import { RankingSection } from './ranking-section';
import { ReceivablesSection } from './receivables-section';
import { StatsFilters, type StatsSelection } from './stats-filters';
import { texts } from './texts';
import { TurnoverSection } from './turnover-section';
import { UnansweredOrdersSection } from './unanswered-orders-section';

const TWO_COLUMN_WIDTH = 1200;

interface TurnoverPanelProps {
  filter: SalesFilter;
  period: string;
  onShowAllTime: () => void;
}

function TurnoverPanel({ filter, period, onShowAllTime }: TurnoverPanelProps) {
  const t = useTexts(texts);
  const today = useToday();
  // The result carries its period, so the previous figures never appear under the next period's labels.
  const result = useQuery(
    async (db) => ({ period, turnover: await readTurnover(db, filter, today) }),
    [period, filter, today],
  );
  if (!result) {
    return (
      <Section title={t('turnover')}>
        <LoadingState />
      </Section>
    );
  }

  const hasSales = result.turnover.points.some((point) => Number(point.amount) || Number(point.previousAmount));
  if (hasSales) return <TurnoverSection {...result} />;
  return (
    <Section title={t('turnover')}>
      {result.period === ALL_TIME ? (
        <EmptyState icon="chart-column" title={t('noSales')} message={t('noSalesYet')} />
      ) : (
        <EmptyState
          icon="chart-column"
          title={t('noSales')}
          action={{ label: t('showAllTime'), onPress: onShowAllTime }}
        />
      )}
    </Section>
  );
}

export function StatsScreen() {
  const t = useTexts(texts);
  const today = useToday();
  const { user } = useProfile();
  const isWide = useBreakpoint() === 'wide';
  const [selection, setSelection] = useState<StatsSelection>({ period: LAST_12_MONTHS, agentCode: '', category: '' });

  const { period, category } = selection;
  const agentCode = user.role === 'agent' ? user.agentCode : selection.agentCode;
  const filter = useMemo(
    () => ({ ...getPeriodRange(period, today), agentCode, category }),
    [period, today, agentCode, category],
  );

  // Both layouts share one tree, so a rotation keeps the state of each section.
  return (
    <Screen title={t('title')} maxContentWidth={isWide ? TWO_COLUMN_WIDTH : undefined}>
      <StatsFilters selection={selection} onChange={setSelection} />
      <Column gap="xl" style={isWide && styles.sideBySide}>
        <Column fill={isWide} gap="xl">
          <TurnoverPanel
            filter={filter}
            period={period}
            onShowAllTime={() => setSelection({ ...selection, period: ALL_TIME })}
          />
          <GoalsSection agentCode={agentCode} />
          <RankingSection dimension="customer" filter={filter} />
          <RankingSection dimension="item" filter={filter} />
        </Column>
        <Column fill={isWide} gap="xl">
          <UnansweredOrdersSection agentCode={selection.agentCode} />
          <ReceivablesSection agentCode={agentCode} />
          <InactiveCustomersSection agentCode={agentCode} />
        </Column>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ sideBySide: { flexDirection: 'row' } });
