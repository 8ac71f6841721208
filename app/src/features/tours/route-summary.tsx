import { getRemainingLengthKm, getRouteLengthKm, isOnRoute, shortenRemainingRoute } from '@aco/domain/tour-stops';
import type { CustomerRef } from '../../core/customers/find-customer';
import { reorderStops } from '../../core/tours/edit-tour';
import type { StopDetail, TourDetail } from '../../core/tours/tour-detail';
import { useAccount } from '../../hooks/account';
import { useFormats, useTexts } from '../../i18n';
import { Button, Column, Row, Text, useToast } from '../../ui';
import { tourTexts } from './texts';
import { useTourAction } from './use-tour-action';

/** A smaller saving would be shown as 0.0 km. */
const MIN_SAVING_KM = 0.05;

const listRefs = (stops: StopDetail[]) => stops.map(({ customer }) => customer);

/** The route's length and "Shorten route". Renders nothing for a route of fewer than two stops. */
export function RouteSummary({ tour: { id, stops }, canEdit }: { tour: TourDetail; canEdit: boolean }) {
  const t = useTexts(tourTexts);
  const formats = useFormats();
  const account = useAccount();
  const showToast = useToast();
  const lengthKm = getRouteLengthKm(stops);
  const getSavingKm = (shortened: StopDetail[]) => getRemainingLengthKm(stops) - getRemainingLengthKm(shortened);

  const restoreOrder = useTourAction((refs: CustomerRef[]) => reorderStops(account, id, refs));
  const applyShorterOrder = useTourAction(
    (shortened: StopDetail[]) => reorderStops(account, id, listRefs(shortened)),
    (_id, [shortened]) => {
      const distance = formats.number(getSavingKm(shortened), 1);
      showToast({ message: t('shortened', { distance }), onUndo: () => restoreOrder.run(listRefs(stops)) });
    },
  );

  function handleShorten() {
    const shortened = shortenRemainingRoute(stops);
    if (getSavingKm(shortened) < MIN_SAVING_KM) showToast({ message: t('alreadyShort') });
    else applyShorterOrder.run(shortened);
  }

  const routeStopCount = stops.filter(isOnRoute).length;
  if (routeStopCount < 2) return null;
  return (
    <Row gap="sm" justify="space-between" wrap>
      <Column>
        <Text variant="heading">{t('distance', { distance: formats.number(lengthKm, 1) })}</Text>
        <Text variant="caption" color="muted">
          {t('straightLine')}
        </Text>
      </Column>
      {canEdit && routeStopCount > 2 && (
        <Button variant="soft" icon="route" label={t('shorten')} onPress={handleShorten} />
      )}
    </Row>
  );
}
