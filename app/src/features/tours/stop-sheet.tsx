import { formatAddress } from '@aco/domain/contact-links';
import { limits } from '@aco/domain/limits';
import { tourStop } from '@aco/domain/records/tours';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { recordVisit, removeStop, restoreStop, type Visit } from '../../core/tours/edit-tour';
import type { StopDetail, TourDetail } from '../../core/tours/tour-detail';
import { useAccount, useProfile } from '../../hooks/account';
import { commonTexts, useTexts } from '../../i18n';
import { Button, SegmentedControl, Sheet, Text, TextField, useToast } from '../../ui';
import { CustomerActions } from '../../widgets/map/customer-actions';
import { StopStateBadge, stopStateTexts } from '../../widgets/stop-state-badge';
import { tourTexts } from './texts';
import { getStopName } from './tour-labels';
import { useTourAction } from './use-tour-action';

interface StopSheetProps {
  tour: TourDetail;
  stop: StopDetail;
  canEdit: boolean;
  onClose: () => void;
}

/** The state is saved at once. The note is saved with it, however the sheet closes, and when the app is left. */
export function StopSheet({ tour, stop, canEdit, onClose }: StopSheetProps) {
  const t = useTexts(tourTexts);
  const translateState = useTexts(stopStateTexts);
  const translateCommon = useTexts(commonTexts);
  const account = useAccount();
  const showToast = useToast();
  const { country } = useProfile().company;
  const [typedNote, setTypedNote] = useState<string | null>(null);
  const note = typedNote?.trim() ?? stop.note;
  const name = getStopName(t, stop);
  const address = stop.details ? formatAddress(stop.details, country) : '';

  const saveVisit = (visit: Visit = {}) => recordVisit(account, tour.id, stop.customer, { note, ...visit });
  const save = useTourAction(saveVisit);
  const saveAndClose = useTourAction(() => saveVisit(), onClose);
  const handleClose = note === stop.note ? onClose : saveAndClose.run;

  const restore = useTourAction(() => restoreStop(account, tour.id, { ...stop, note }, tour.stops.indexOf(stop)));
  const remove = useTourAction(
    () => removeStop(account, tour.id, stop.customer),
    () => {
      onClose();
      showToast({ message: t('removed', { name }), onUndo: restore.run });
    },
  );

  const saveChangedNote = useEffectEvent(() => note !== stop.note && save.run());
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => saveChangedNote());
    return () => subscription.remove();
  }, []);

  return (
    <Sheet
      title={name}
      onClose={handleClose}
      footer={canEdit && <Button variant="primary" label={translateCommon('done')} onPress={handleClose} />}
    >
      {!!address && <Text color="muted">{address}</Text>}
      {canEdit ? (
        <>
          <SegmentedControl
            label={t('outcome')}
            options={tourStop.shape.state.options.map((value) => ({ value, label: translateState(value) }))}
            value={stop.state}
            onChange={(state) => save.run({ state })}
          />
          <TextField
            multiline
            label={t('note')}
            hint={t('noteHint')}
            maxLength={limits.noteLength}
            value={typedNote ?? stop.note}
            onChangeText={setTypedNote}
          />
        </>
      ) : (
        <>
          <StopStateBadge state={stop.state} />
          {!!stop.note && <Text>{stop.note}</Text>}
        </>
      )}
      {stop.details && <CustomerActions customer={stop.details} onLeave={handleClose} />}
      {canEdit && tour.stops.length > 1 && (
        <Button variant="plain" icon="trash" label={t('removeStop')} onPress={remove.run} />
      )}
    </Sheet>
  );
}
