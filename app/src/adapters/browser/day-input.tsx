import { useState, type CSSProperties } from 'react';
import type { DayInputProps } from '../../hooks/platform';
import { Field, MIN_TARGET_SIZE, radius, space, typography, useColors } from '../../ui';

/** While a year is being typed, the browser reports 0002, 0020 and 0202 as valid years. */
const EARLIEST_DAY = '1900-01-01';
/** Limits the year to four digits. */
const LATEST_DAY = '9999-12-31';

export function DayInput({ label, value, onChange, min }: DayInputProps) {
  const colors = useColors();
  const [typedValue, setTypedValue] = useState<string | null>(null);
  const minDay = min || EARLIEST_DAY;
  const style: CSSProperties = {
    boxSizing: 'border-box',
    width: '100%',
    minHeight: MIN_TARGET_SIZE,
    paddingInline: space.md,
    border: `1px solid ${colors.edge}`,
    borderRadius: radius.md,
    outlineColor: colors.accent,
    background: colors.surface,
    color: value ? colors.ink : colors.muted,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  };

  return (
    <Field label={label}>
      <input
        type="date"
        aria-label={label}
        min={minDay}
        max={LATEST_DAY}
        value={typedValue ?? value}
        onChange={({ target }) => {
          setTypedValue(target.value);
          if (target.value === '' || target.value >= minDay) onChange(target.value);
        }}
        onBlur={() => setTypedValue(null)}
        style={style}
      />
    </Field>
  );
}
