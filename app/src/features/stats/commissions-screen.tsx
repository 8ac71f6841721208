import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  getCommissionStatement,
  listCommissionMonths,
  type CommissionFilter,
  type CommissionRow,
  type CommissionStatement,
} from '../../core/stats/commission-statement';
import { listAgents } from '../../core/stats/filter-options';
import { ALL_TIME, getPeriodRange, LAST_12_MONTHS, listCalendarPeriods } from '../../core/stats/periods';
import { useProfile, useToday } from '../../hooks/account';
import { useQuery } from '../../hooks/use-query';
import { useRouteParams } from '../../hooks/use-route-params';
import { useFormats, useTexts } from '../../i18n';
import {
  Badge,
  ChipRow,
  Column,
  ContentColumn,
  Divider,
  EmptyState,
  Figure,
  ListRow,
  LoadingState,
  Screen,
  Text,
  VirtualList,
} from '../../ui';
import { CommissionStatementButton } from '../../widgets/exports/commission-statement-button';
import { FigureRow } from '../../widgets/figure-row';
import { FilterChip, PeriodChip } from './filter-chips';
import { texts } from './texts';

const PAGE_ROW_COUNT = 200;

function Totals({ totals }: Pick<CommissionStatement, 'totals'>) {
  const t = useTexts(texts);
  const formats = useFormats();
  const details = [
    { label: t('paid'), amount: totals.paid },
    { label: t('unpaid'), amount: totals.unpaid },
    { label: t('commissionBase'), amount: totals.base },
  ];
  return (
    <>
      <Column gap="xs" padding="lg">
        <FigureRow label={<Text strong>{t('commissionTotal')}</Text>}>
          <Figure variant="title">{formats.money(totals.amount)}</Figure>
        </FigureRow>
        {details.map(({ label, amount }) => (
          <FigureRow key={label} label={<Text color="muted">{label}</Text>}>
            <Figure>{formats.money(amount)}</Figure>
          </FigureRow>
        ))}
      </Column>
      <Divider />
    </>
  );
}

function InvoiceRow({ row }: { row: CommissionRow }) {
  const t = useTexts(texts);
  const formats = useFormats();
  return (
    <ListRow
      title={row.customerName || row.docNo}
      subtitle={row.customerName ? `${row.docNo} · ${formats.nonBreakingDay(row.docDate)}` : formats.day(row.docDate)}
      trailing={
        <Column gap="xs" align="flex-end">
          <Figure strong>{formats.money(row.amount)}</Figure>
          {row.paid ? <Badge label={t('paid')} tone="good" icon="check" /> : <Badge label={t('unpaid')} icon="clock" />}
        </Column>
      }
    >
      <Text variant="small" color="muted">
        {t('commissionFormula', { rate: formats.percent(row.rate), base: formats.money(row.base) })}
      </Text>
    </ListRow>
  );
}

function StatementList({ agentCode, from, to, onShowAllTime }: CommissionFilter & { onShowAllTime: () => void }) {
  const t = useTexts(texts);
  const [limit, setLimit] = useState(PAGE_ROW_COUNT);
  const statement = useQuery(
    (db) => getCommissionStatement(db, { agentCode, from, to }, limit),
    [agentCode, from, to, limit],
  );
  if (!statement) return <LoadingState />;
  if (statement.rows.length === 0) {
    const action = from ? { label: t('showAllTime'), onPress: onShowAllTime } : undefined;
    return <EmptyState scroll icon="wallet" title={t('noCommissions')} action={action} />;
  }
  return (
    <VirtualList
      // The rows are not focusable, so a keyboard scrolls the list through the list itself.
      tabIndex={0}
      data={statement.rows}
      keyExtractor={(row) => `${row.docDate} ${row.rate} ${row.docNo}`}
      renderItem={({ item }) => <InvoiceRow row={item} />}
      ListHeaderComponent={<Totals totals={statement.totals} />}
      ItemSeparatorComponent={Divider}
      onEndReached={() => setLimit(statement.rows.length + PAGE_ROW_COUNT)}
    />
  );
}

export function CommissionsScreen() {
  const t = useTexts(texts);
  const today = useToday();
  const { user } = useProfile();
  const navigation = useNavigation();
  const params = useRouteParams<'Commissions'>();
  const [period, setPeriod] = useState(LAST_12_MONTHS);

  const agents = useQuery(listAgents, []) ?? [];
  const agentCode = params?.agent || user.agentCode || agents[0]?.code || '';
  const months = useQuery((db) => listCommissionMonths(db, agentCode), [agentCode]) ?? [];
  const filter = { agentCode, ...getPeriodRange(period, today) };

  return (
    <Screen title={t('commissions')} actions={<CommissionStatementButton {...filter} iconOnly />} scroll={false}>
      <ContentColumn>
        <ChipRow>
          <PeriodChip calendarPeriods={listCalendarPeriods(months)} value={period} onChange={setPeriod} />
          {user.role === 'manager' && agents.length > 0 && (
            <FilterChip
              label={t('agent')}
              options={agents.map(({ code, name }) => ({ value: code, label: name }))}
              value={agentCode}
              onChange={(agent) => navigation.navigate('Commissions', { agent })}
            />
          )}
        </ChipRow>
        <Divider />
        <StatementList key={`${period} ${agentCode}`} {...filter} onShowAllTime={() => setPeriod(ALL_TIME)} />
      </ContentColumn>
    </Screen>
  );
}
