import { addDays } from '@aco/domain/days';
import { useState } from 'react';
import { findCustomer } from '../../core/customers/find-customer';
import { displayStatuses, type OrderFilter } from '../../core/orders/list-orders';
import { useToday } from '../../hooks/account';
import { usePlatform } from '../../hooks/platform';
import { useQuery } from '../../hooks/use-query';
import { commonTexts, defineTexts, useFormats, useTexts } from '../../i18n';
import { Button, Chip, ChipRow, OptionSheet, Row, Sheet, space, Text } from '../../ui';
import { CustomerPicker } from '../../widgets/customer-picker';
import { statusTexts } from '../../widgets/order-status-badge';
import { useStaffView } from '../../widgets/ordering/use-staff-view';

const texts = defineTexts({
  en: {
    status: 'Status',
    anyStatus: 'Any status',
    customer: 'Customer',
    allCustomers: 'All customers',
    date: 'Date',
    anyDate: 'Any date',
    lastDays_one: 'Today',
    lastDays_other: 'Last {{count}} days',
    from: 'From',
    to: 'To',
    invalidRange: 'The first day is after the last',
  },
  it: {
    status: 'Stato',
    anyStatus: 'Tutti gli stati',
    customer: 'Cliente',
    allCustomers: 'Tutti i clienti',
    date: 'Data',
    anyDate: 'Tutte le date',
    lastDays_one: 'Oggi',
    lastDays_other: 'Ultimi {{count}} giorni',
    from: 'Dal',
    to: 'Al',
    invalidRange: 'Il primo giorno viene dopo l’ultimo',
  },
});

const PRESET_DAY_COUNTS = [1, 7, 30];

interface OrderFiltersProps {
  filter: OrderFilter;
  onChange: (filter: OrderFilter) => void;
}

function DateRangeSheet({ filter, onChange, onClose }: OrderFiltersProps & { onClose: () => void }) {
  const { from = '', to = '' } = filter;
  const { DayInput } = usePlatform();
  const today = useToday();
  const t = useTexts(texts);
  const tCommon = useTexts(commonTexts);

  function applyPreset(firstDay: string, lastDay: string) {
    onChange({ ...filter, from: firstDay, to: lastDay });
    onClose();
  }

  return (
    <Sheet
      title={t('date')}
      onClose={onClose}
      footer={<Button variant="primary" label={tCommon('done')} onPress={onClose} />}
    >
      <Row wrap style={{ columnGap: space.sm }}>
        {PRESET_DAY_COUNTS.map((count) => (
          <Chip
            key={count}
            label={t('lastDays', { count })}
            onPress={() => applyPreset(addDays(today, 1 - count), today)}
          />
        ))}
        <Chip label={t('anyDate')} onPress={() => applyPreset('', '')} />
      </Row>
      <DayInput label={t('from')} value={from} onChange={(day) => onChange({ ...filter, from: day })} />
      <DayInput label={t('to')} value={to} onChange={(day) => onChange({ ...filter, to: day })} />
      {!!to && from > to && (
        <Text variant="small" color="bad" role="alert">
          {t('invalidRange')}
        </Text>
      )}
    </Sheet>
  );
}

export function OrderFilters({ filter, onChange }: OrderFiltersProps) {
  const { status, customerRef, from = '', to = '' } = filter;
  const t = useTexts(texts);
  const tStatus = useTexts(statusTexts);
  const formats = useFormats();
  const isStaffView = useStaffView();
  const [openSheet, setOpenSheet] = useState<'status' | 'customer' | 'date' | null>(null);
  const customer = useQuery(async (db) => (customerRef ? findCustomer(db, customerRef) : null), [customerRef]);
  const closeSheet = () => setOpenSheet(null);

  const statusOptions = displayStatuses
    .filter((value) => isStaffView || value !== 'draft')
    .map((value) => ({ value, label: tStatus(value) }));
  const dateRange =
    from === to ? formats.shortDay(from) : `${formats.shortDay(from) || '…'} – ${formats.shortDay(to) || '…'}`;

  const renderChip = (name: 'status' | 'customer' | 'date', value: string | undefined) => (
    <Chip
      label={value || t(name)}
      accessibilityLabel={value ? `${t(name)}: ${value}` : t(name)}
      selected={value ? true : undefined}
      trailingIcon="chevron-down"
      onPress={() => setOpenSheet(name)}
    />
  );

  return (
    <>
      <ChipRow>
        {renderChip('status', status && tStatus(status))}
        {isStaffView && renderChip('customer', customerRef && (customer?.name ?? customerRef))}
        {renderChip('date', dateRange)}
      </ChipRow>
      {openSheet === 'status' && (
        <OptionSheet
          label={t('status')}
          options={[{ value: '' as const, label: t('anyStatus') }, ...statusOptions]}
          value={status ?? ''}
          onChange={(value) => onChange({ ...filter, status: value || undefined })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'customer' && (
        <CustomerPicker
          selectedRefs={customerRef ? [customerRef] : []}
          onSelect={(ref) => onChange({ ...filter, customerRef: ref })}
          clearAction={{ label: t('allCustomers'), onPress: () => onChange({ ...filter, customerRef: undefined }) }}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'date' && <DateRangeSheet filter={filter} onChange={onChange} onClose={closeSheet} />}
    </>
  );
}
