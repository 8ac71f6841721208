import { useState } from 'react';
import { ALL_TIME, LAST_12_MONTHS, type Period } from '../../core/stats/periods';
import { useFormats, useTexts } from '../../i18n';
import { Chip, OptionSheet, type Option } from '../../ui';
import { texts } from './texts';

interface FilterChipProps {
  label: string;
  options: Option<string>[];
  value: string;
  onChange: (value: string) => void;
}

export function FilterChip(props: FilterChipProps) {
  const [isOpen, setOpen] = useState(false);
  const valueLabel = props.options.find((option) => option.value === props.value)?.label ?? props.value;
  return (
    <>
      <Chip
        label={valueLabel}
        accessibilityLabel={`${props.label}: ${valueLabel}`}
        trailingIcon="chevron-down"
        onPress={() => setOpen(true)}
      />
      {isOpen && <OptionSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}

interface PeriodChipProps extends Pick<FilterChipProps, 'value' | 'onChange'> {
  /** Offered after the last 12 months and all time. */
  calendarPeriods: Period[];
}

export function usePeriodFormatter(): (period: Period) => string {
  const t = useTexts(texts);
  const formats = useFormats();
  return (period) => {
    if (period === LAST_12_MONTHS) return t('last12Months');
    if (period === ALL_TIME) return t('allTime');
    const [year = '', part] = period.split('-');
    if (part === undefined) return year;
    return part.startsWith('Q') ? t('quarter', { quarter: part.slice(1), year }) : formats.month(period);
  };
}

export function PeriodChip({ calendarPeriods, ...props }: PeriodChipProps) {
  const t = useTexts(texts);
  const formatPeriod = usePeriodFormatter();
  const options = [LAST_12_MONTHS, ALL_TIME, ...calendarPeriods].map((value) => ({
    value,
    label: formatPeriod(value),
  }));
  return <FilterChip label={t('period')} options={options} {...props} />;
}
