import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { getChartAxis } from '../../core/stats/chart-axis';
import type { TurnoverPoint } from '../../core/stats/turnover';
import { useFormats, useTexts } from '../../i18n';
import { Row, space, Text, typography, useColors } from '../../ui';
import { texts } from './texts';

const PLOT_HEIGHT = 168;
/** Reserved before the width is known, so that drawing the chart moves nothing. */
const LABELS_HEIGHT = 30;
const AXIS_LABEL_WIDTH = 42;
const MAX_BAR_WIDTH = 40;
const MIN_PERIOD_LABEL_WIDTH = 34;

function Bars({ points, plotWidth }: { points: TurnoverPoint[]; plotWidth: number }) {
  const colors = useColors();
  const formats = useFormats();
  const { fontFamily, fontSize } = typography.caption;

  const groupWidth = plotWidth / points.length;
  const barsPerGroup = points[0]?.previousAmount === null ? 1 : 2;
  const barWidth = Math.min(MAX_BAR_WIDTH, (groupWidth * 0.72) / barsPerGroup);
  const groupGap = groupWidth - barWidth * barsPerGroup;
  const bars = points.flatMap(({ amount, previousAmount }) => {
    const bar = { value: Number(amount), frontColor: colors.accent, spacing: groupGap };
    if (previousAmount === null) return [bar];
    return [{ value: Number(previousAmount), frontColor: colors.edge, spacing: 0 }, bar];
  });
  // An empty bar, because a browser applies `initialSpacing` twice.
  const leadingGap = { value: 0, barWidth: groupGap / 2, spacing: 0, frontColor: 'transparent' };
  const { step, positiveStepCount, negativeStepCount } = getChartAxis(bars.map((bar) => bar.value));
  const stepHeight = PLOT_HEIGHT / (positiveStepCount + negativeStepCount);

  function formatAxisLabel(label: string): string {
    const value = Number(label);
    if (Math.abs(value) >= 1e6) return `${formats.quantity(String(value / 1e6))}M`;
    return Math.abs(value) >= 1e3 ? `${formats.quantity(String(value / 1e3))}k` : formats.number(value);
  }

  return (
    <BarChart
      data={[leadingGap, ...bars]}
      width={plotWidth}
      barWidth={barWidth}
      initialSpacing={0}
      endSpacing={0}
      stepValue={step}
      stepHeight={stepHeight}
      noOfSections={positiveStepCount}
      negativeStepValue={step}
      negativeStepHeight={stepHeight}
      noOfSectionsBelowXAxis={negativeStepCount}
      rulesType="solid"
      rulesColor={colors.rule}
      xAxisColor={colors.edge}
      xAxisLabelsHeight={0}
      yAxisThickness={0}
      yAxisLabelWidth={AXIS_LABEL_WIDTH}
      yAxisLabelContainerStyle={styles.axisLabel}
      // The axis has a fixed width.
      allowFontScaling={false}
      yAxisTextStyle={{ fontFamily, fontSize, color: colors.muted }}
      formatYLabel={formatAxisLabel}
      disablePress
      disableScroll
    />
  );
}

/** Drawn outside `BarChart`, which puts the label of a negative bar above the axis. */
function PeriodLabels({ points, plotWidth }: { points: TurnoverPoint[]; plotWidth: number }) {
  const formats = useFormats();
  const isNarrow = plotWidth / points.length < MIN_PERIOD_LABEL_WIDTH;

  function formatLabel({ period, previousAmount }: TurnoverPoint): string {
    if (previousAmount === null) return isNarrow ? period.slice(2) : period;
    const monthName = formats.shortMonth(period);
    return isNarrow ? monthName.charAt(0).toUpperCase() : monthName;
  }

  return (
    <Row style={styles.periodLabels}>
      {points.map((point) => (
        <Text
          key={point.period}
          variant="caption"
          color="muted"
          align="center"
          maxFontSizeMultiplier={1.2}
          style={styles.periodLabel}
        >
          {formatLabel(point)}
        </Text>
      ))}
    </Row>
  );
}

export function TurnoverChart({ points }: { points: TurnoverPoint[] }) {
  const t = useTexts(texts);
  const [plotWidth, setPlotWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={t('chartLabel')}
      onLayout={(event) => setPlotWidth(event.nativeEvent.layout.width - AXIS_LABEL_WIDTH)}
      style={styles.chart}
    >
      {plotWidth > 0 && <Bars points={points} plotWidth={plotWidth} />}
      {plotWidth > 0 && <PeriodLabels points={points} plotWidth={plotWidth} />}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { minHeight: PLOT_HEIGHT + LABELS_HEIGHT, overflow: 'hidden' },
  axisLabel: { justifyContent: 'flex-end', paddingRight: space.xs },
  periodLabels: { marginLeft: AXIS_LABEL_WIDTH },
  periodLabel: { flex: 1 },
});
