import type { Day } from '@aco/domain/days';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import type { DayInputProps } from '../../hooks/platform';
import { commonTexts, useFormats, useTexts } from '../../i18n';
import { Button, Field, Icon, IconButton, Sheet, Text, Touchable, useFieldStyles } from '../../ui';
import { MIN_TARGET_SIZE, space, useColors } from '../../ui/theme';

/** The pickers work in the device's time zone. Noon exists on every day, whatever daylight saving does. */
const convertToDate = (day: Day) => new Date(`${day}T12:00:00`);

const convertToDay = (date: Date): Day =>
  new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate())).toISOString().slice(0, 10);

function getPickerDates({ value, min }: DayInputProps) {
  const day = value || convertToDay(new Date());
  return { value: convertToDate(min && min > day ? min : day), minimumDate: min ? convertToDate(min) : undefined };
}

/** iOS has no date dialog, only a calendar view, which reports no tap on the day that is already selected. */
function CalendarSheet({ onClose, ...props }: DayInputProps & { onClose: () => void }) {
  const t = useTexts(commonTexts);
  const { language } = useFormats();
  const colors = useColors();
  const { value: initialDate, minimumDate } = getPickerDates(props);
  const [selectedDate, setSelectedDate] = useState(initialDate);

  function confirmSelection() {
    props.onChange(convertToDay(selectedDate));
    onClose();
  }

  return (
    <Sheet
      title={props.label}
      onClose={onClose}
      footer={<Button variant="primary" label={t('done')} onPress={confirmSelection} />}
    >
      <DateTimePicker
        mode="date"
        display="inline"
        locale={language}
        accentColor={colors.accent}
        value={selectedDate}
        minimumDate={minimumDate}
        onValueChange={(_event, date) => setSelectedDate(date)}
        style={styles.calendar}
      />
    </Sheet>
  );
}

export function DayInput(props: DayInputProps) {
  const { label, value, onChange } = props;
  const t = useTexts(commonTexts);
  const formattedDay = useFormats().day(value);
  const fieldStyles = useFieldStyles();
  const [isSheetOpen, setSheetOpen] = useState(false);

  function openPicker() {
    Keyboard.dismiss();
    if (Platform.OS === 'ios') return setSheetOpen(true);
    DateTimePickerAndroid.open({
      mode: 'date',
      ...getPickerDates(props),
      onValueChange: (_event, date) => onChange(convertToDay(date)),
    });
  }

  return (
    <Field label={label}>
      <View style={fieldStyles.box}>
        <Touchable aria-label={label} aria-valuetext={formattedDay} onPress={openPicker} style={styles.button}>
          <Icon name="calendar" color="muted" />
          <Text style={styles.value}>{formattedDay}</Text>
        </Touchable>
        {value !== '' && <IconButton icon="x" label={`${t('clear')}: ${label}`} onPress={() => onChange('')} />}
      </View>
      {isSheetOpen && <CalendarSheet {...props} onClose={() => setSheetOpen(false)} />}
    </Field>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
  },
  value: { flexShrink: 1 },
  calendar: { alignSelf: 'center' },
});
