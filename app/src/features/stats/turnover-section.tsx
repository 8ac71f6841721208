import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LAST_12_MONTHS, type Period } from '../../core/stats/periods';
import type { Turnover, TurnoverPoint } from '../../core/stats/turnover';
import { useFormats, useTexts } from '../../i18n';
import { Badge, Column, Figure, ListRow, Row, Section, Text, useColors, type ColorName } from '../../ui';
import { FigureRow } from '../../widgets/figure-row';
import { usePeriodFormatter } from './filter-chips';
import { texts } from './texts';
import { TurnoverChart } from './turnover-chart';

interface TurnoverProps {
  turnover: Turnover;
  period: Period;
}

function ChangeBadge({ percent }: { percent: string }) {
  const formats = useFormats();
  if (percent.startsWith('-')) return <Badge label={formats.percent(percent)} tone="warn" icon="trending-down" />;
  return <Badge label={`+${formats.percent(percent)}`} tone="good" icon="trending-up" />;
}

function ComparisonRow({ label, amount }: { label: string; amount: string }) {
  const formats = useFormats();
  return (
    <FigureRow
      label={
        <Text variant="small" color="muted">
          {label}
        </Text>
      }
    >
      <Figure variant="small" color="muted">
        {formats.money(amount)}
      </Figure>
    </FigureRow>
  );
}

function TurnoverSummary({ turnover: { total, comparison }, period }: TurnoverProps) {
  const t = useTexts(texts);
  const formats = useFormats();
  return (
    <Column gap="xs" padding="lg">
      <Row wrap gap="sm" justify="space-between">
        <Figure variant="display">{formats.money(total)}</Figure>
        {!!comparison?.changePercent && <ChangeBadge percent={comparison.changePercent} />}
      </Row>
      {comparison && <ComparisonRow label={t('samePeriod')} amount={comparison.samePeriodTotal} />}
      {comparison && period !== LAST_12_MONTHS && comparison.previousTotal !== comparison.samePeriodTotal && (
        <ComparisonRow label={t('yearTotal', { year: Number(period) - 1 })} amount={comparison.previousTotal} />
      )}
    </Column>
  );
}

function LegendEntry({ label, color }: { label: string; color: ColorName }) {
  const colors = useColors();
  return (
    <Row gap="sm">
      <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </Row>
  );
}

function PointRow({ point: { period, amount, previousAmount } }: { point: TurnoverPoint }) {
  const t = useTexts(texts);
  const formats = useFormats();
  const formatPeriod = usePeriodFormatter();
  const subtitle = previousAmount === null ? '' : t('yearEarlierAmount', { amount: formats.money(previousAmount) });
  return <ListRow title={formatPeriod(period)} subtitle={subtitle} trailing={formats.money(amount)} />;
}

export function TurnoverSection({ turnover, period }: TurnoverProps) {
  const t = useTexts(texts);
  const formatPeriod = usePeriodFormatter();
  const [isTableShown, setTableShown] = useState(false);
  const toggleAction = {
    label: t(isTableShown ? 'showChart' : 'showFigures'),
    onPress: () => setTableShown(!isTableShown),
  };
  return (
    <Section title={t('turnover')} action={toggleAction}>
      <TurnoverSummary turnover={turnover} period={period} />
      {isTableShown ? (
        turnover.points.map((point) => <PointRow key={point.period} point={point} />)
      ) : (
        <Column gap="md" padding="lg">
          <TurnoverChart points={turnover.points} />
          {turnover.comparison && (
            <Row wrap gap="lg" justify="center">
              <LegendEntry label={t('yearEarlier')} color="edge" />
              <LegendEntry label={formatPeriod(period)} color="accent" />
            </Row>
          )}
        </Column>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ swatch: { width: 10, height: 10, borderRadius: 2 } });
