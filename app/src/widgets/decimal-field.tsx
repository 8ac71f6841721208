import { canonical, type Decimal, type DecimalKind } from '@aco/domain/decimal';
import { readTypedNumber } from '@aco/domain/typed-number';
import { useState } from 'react';
import { commonTexts, defineTexts, useFormats, useTexts } from '../i18n';
import { Chip, Column, Row, Text, TextField, type TextFieldProps } from '../ui';

const texts = defineTexts({
  en: {
    invalid: 'Type a number, such as {{example}}',
    tooPrecise: 'Use at most {{count}} decimals',
    ambiguous: 'Which do you mean?',
  },
  it: {
    invalid: 'Scrivi un numero, ad esempio {{example}}',
    tooPrecise: 'Usa al massimo {{count}} decimali',
    ambiguous: 'Quale intendi?',
  },
});

interface DecimalFieldProps extends Omit<TextFieldProps, 'value' | 'onChange' | 'onChangeText'> {
  kind: DecimalKind;
  value: Decimal | null;
  /** `value` is null for empty text, and for invalid or ambiguous text, in which case `isValid` is false. */
  onChange: (value: Decimal | null, isValid: boolean) => void;
}

/** Accepts a comma or a point in any language, and asks which was meant when the text also reads as thousands. */
export function DecimalField({ kind, value, onChange, error, style, ...props }: DecimalFieldProps) {
  const t = useTexts(texts);
  const translateCommon = useTexts(commonTexts);
  const formats = useFormats();
  const parseText = (input: string) => readTypedNumber(input, kind, formats.groupSeparator);
  const formatValue = (decimal: Decimal | null) => (decimal ? formats.editable(canonical(kind, decimal)) : '');

  const [text, setText] = useState(formatValue(value));
  const [previousValue, setPreviousValue] = useState(value);
  const parsed = parseText(text);
  if (value !== previousValue) {
    setPreviousValue(value);
    // A `value` that only echoes the typed text must not reformat it under the cursor.
    const typedValue = parsed.reads === 'number' ? parsed.value : null;
    if (formatValue(value) !== formatValue(typedValue)) setText(formatValue(value));
  }

  function handleChangeText(nextText: string) {
    setText(nextText);
    const next = parseText(nextText);
    if (next.reads === 'number') onChange(next.value, true);
    else onChange(null, nextText.trim() === '');
  }

  function getError() {
    if (parsed.reads === 'ambiguous') return undefined;
    if (parsed.reads === 'too-precise') return t('tooPrecise', { count: parsed.decimals });
    const isIncomplete = /^\s*[.,]?$/.test(text);
    return parsed.reads === 'nothing' && !isIncomplete ? t('invalid', { example: formatValue('7.2') }) : error;
  }

  return (
    <Column style={style}>
      <TextField
        inputMode="decimal"
        // The iPhone's decimal keypad has no return key. This adds one above it.
        inputAccessoryViewButtonLabel={translateCommon('done')}
        selectTextOnFocus
        maxLength={24}
        {...props}
        value={text}
        error={getError()}
        onChangeText={handleChangeText}
      />
      {parsed.reads === 'ambiguous' && (
        <Row gap="sm" wrap>
          <Text variant="small" color="warn" role="alert">
            {t('ambiguous')}
          </Text>
          {[parsed.asDecimal, parsed.asThousands].map((choice) => (
            <Chip key={choice} label={formatValue(choice)} onPress={() => handleChangeText(formatValue(choice))} />
          ))}
        </Row>
      )}
    </Column>
  );
}
