import { addDays, type Day } from '@aco/domain/days';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { CustomerRef } from '../../core/customers/find-customer';
import { changeTourDate, deleteTour } from '../../core/tours/edit-tour';
import { addStops, repeatTour } from '../../core/tours/plan-tour';
import type { TourDetail } from '../../core/tours/tour-detail';
import { useAccount, useReadOnly, useToday } from '../../hooks/account';
import { useGoBack } from '../../hooks/use-go-back';
import { commonTexts, useTexts } from '../../i18n';
import { ConfirmSheet, ListRow, Section } from '../../ui';
import { StopPicker } from './stop-picker';
import { tourTexts } from './texts';
import { TourDateSheet } from './tour-date';
import { useTourAction } from './use-tour-action';

const DAYS_PER_WEEK = 7;

export function TourOptions({ tour, canEdit }: { tour: TourDetail; canEdit: boolean }) {
  const t = useTexts(tourTexts);
  const translateCommon = useTexts(commonTexts);
  const navigation = useNavigation();
  const goBack = useGoBack();
  const account = useAccount();
  const today = useToday();
  const isReadOnly = useReadOnly();
  const [openSheet, setOpenSheet] = useState<'add' | 'date' | 'repeat' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const nextWeek = addDays(tour.date, DAYS_PER_WEEK);
  const stopRefs = tour.stops.flatMap(({ details }) => details?.ref ?? []);

  const add = useTourAction((refs: CustomerRef[]) => addStops(account, tour.id, refs));
  const changeDate = useTourAction((date: Day) => changeTourDate(account, tour.id, date));
  const repeat = useTourAction(
    (date: Day) => repeatTour(account, tour.id, date),
    (id) => navigation.dispatch(StackActions.replace('Tour', { tour: id })),
  );
  const remove = useTourAction(() => deleteTour(account, tour.id), goBack);

  function handlePicked(refs: CustomerRef[]) {
    closeSheet();
    if (refs.length > 0) add.run(refs);
  }

  function handleDelete() {
    closeSheet();
    remove.run();
  }

  return (
    <>
      <Section>
        {canEdit && <ListRow icon="plus" title={t('addStops')} onPress={() => setOpenSheet('add')} />}
        {canEdit && <ListRow icon="calendar" title={t('changeDate')} onPress={() => setOpenSheet('date')} />}
        <ListRow icon="repeat" title={t('repeat')} disabled={isReadOnly} onPress={() => setOpenSheet('repeat')} />
        {canEdit && <ListRow icon="trash" color="bad" title={t('delete')} onPress={() => setOpenSheet('delete')} />}
      </Section>
      {openSheet === 'add' && <StopPicker title={t('addStops')} lockedRefs={stopRefs} onClose={handlePicked} />}
      {openSheet === 'date' && (
        <TourDateSheet
          title={t('changeDate')}
          confirmLabel={translateCommon('save')}
          initialDate={tour.date}
          onConfirm={changeDate.run}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'repeat' && (
        <TourDateSheet
          title={t('repeat')}
          confirmLabel={t('createTour')}
          initialDate={nextWeek > today ? nextWeek : today}
          onConfirm={repeat.run}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          destructive
          title={t('deleteTitle')}
          message={t('deleteMessage')}
          confirmLabel={t('delete')}
          onConfirm={handleDelete}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
