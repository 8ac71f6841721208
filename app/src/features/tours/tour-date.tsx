import type { Day } from '@aco/domain/days';
import { useState } from 'react';
import { usePlatform, type DayInputProps } from '../../hooks/platform';
import { useTexts } from '../../i18n';
import { Button, Column, Sheet, Text } from '../../ui';
import { tourTexts } from './texts';

export function TourDateField({ value, onChange }: Pick<DayInputProps, 'value' | 'onChange'>) {
  const t = useTexts(tourTexts);
  const { DayInput } = usePlatform();
  return (
    <Column gap="xs">
      <DayInput label={t('date')} value={value} onChange={onChange} />
      {value === '' && (
        <Text variant="small" color="bad" role="alert">
          {t('dateRequired')}
        </Text>
      )}
    </Column>
  );
}

interface TourDateSheetProps {
  title: string;
  confirmLabel: string;
  initialDate: Day;
  onConfirm: (date: Day) => void;
  onClose: () => void;
}

export function TourDateSheet({ title, confirmLabel, initialDate, onConfirm, onClose }: TourDateSheetProps) {
  const [date, setDate] = useState(initialDate);

  function handleConfirm() {
    onClose();
    onConfirm(date);
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button variant="primary" label={confirmLabel} disabled={date === ''} onPress={handleConfirm} />}
    >
      <TourDateField value={date} onChange={setDate} />
    </Sheet>
  );
}
