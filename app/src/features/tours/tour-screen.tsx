import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { CustomerRef } from '../../core/customers/find-customer';
import { readTourDetail } from '../../core/tours/tour-detail';
import { useAccount, useReadOnly } from '../../hooks/account';
import { useQuery } from '../../hooks/use-query';
import { useRouteParams } from '../../hooks/use-route-params';
import { useFormats, useTexts } from '../../i18n';
import { Banner, createStyles, EmptyState, LoadingState, Screen, useBreakpoint } from '../../ui';
import { useBaseMap } from '../../widgets/map/use-base-map';
import { NextStopBar } from './next-stop-bar';
import { getStopBounds, RouteMap } from './route-map';
import { RouteSummary } from './route-summary';
import { StopList } from './stop-list';
import { StopSheet } from './stop-sheet';
import { tourTexts } from './texts';
import { describeTour } from './tour-labels';
import { TourOptions } from './tour-options';

export function TourScreen() {
  const t = useTexts(tourTexts);
  const formats = useFormats();
  const styles = useStyles();
  const account = useAccount();
  const isReadOnly = useReadOnly();
  const breakpoint = useBreakpoint();
  const isCompact = breakpoint === 'compact';
  const { width } = useWindowDimensions();
  const baseMap = useBaseMap();
  const [openStopRef, setOpenStopRef] = useState<CustomerRef | null>(null);
  const id = useRouteParams<'Tour'>()?.tour ?? '';
  const tour = useQuery((db) => readTourDetail(db, account, id), [account, id]);

  if (!tour) {
    return (
      <Screen title={t('tour')}>
        {tour === null ? <EmptyState icon="route" title={t('not-found')} /> : <LoadingState />}
      </Screen>
    );
  }

  const isOwn = tour.createdBy === account.userId;
  const canEdit = isOwn && !isReadOnly;
  const bounds = getStopBounds(tour.stops);
  const nextStop = tour.stops.find(({ state }) => state === 'planned');
  const openStop = tour.stops.find(({ customer }) => customer === openStopRef);
  const header = (
    <>
      {!bounds && <Banner icon="map-pin-off" message={t('noPins')} />}
      {!nextStop && <Banner tone="good" message={t('allDone')} />}
      <RouteSummary tour={tour} canEdit={canEdit && nextStop !== undefined} />
    </>
  );
  return (
    <Screen
      title={formats.longDay(tour.date)}
      subtitle={describeTour(t, tour, account.userId)}
      scroll={false}
      maxContentWidth={width}
      footer={isOwn && nextStop && <NextStopBar tourId={tour.id} stop={nextStop} />}
    >
      <View style={[styles.body, !isCompact && styles.sideBySide]}>
        {bounds && !baseMap.isUnavailable && (
          <View style={isCompact ? styles.mapAbove : styles.mapBeside}>
            <RouteMap
              key={breakpoint}
              baseMap={baseMap}
              stops={tour.stops}
              bounds={bounds}
              onOpenStop={setOpenStopRef}
            />
          </View>
        )}
        {/* Not at the app's root, where it would load Gesture Handler and Reanimated at start-up. */}
        <GestureHandlerRootView style={styles.body}>
          <StopList
            tour={tour}
            canEdit={canEdit}
            header={header}
            footer={<TourOptions tour={tour} canEdit={canEdit} />}
            onOpenStop={setOpenStopRef}
          />
        </GestureHandlerRootView>
      </View>
      {openStop && <StopSheet tour={tour} stop={openStop} canEdit={canEdit} onClose={() => setOpenStopRef(null)} />}
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  body: { flex: 1, backgroundColor: colors.canvas },
  sideBySide: { flexDirection: 'row-reverse' },
  mapAbove: { height: '36%', borderBottomWidth: 1, borderBottomColor: colors.rule },
  mapBeside: { flex: 1, borderLeftWidth: 1, borderLeftColor: colors.rule },
}));
