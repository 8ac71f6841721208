import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import type { CustomerRef } from '../../core/customers/find-customer';
import { reorderStops } from '../../core/tours/edit-tour';
import type { StopDetail, TourDetail } from '../../core/tours/tour-detail';
import { useAccount } from '../../hooks/account';
import { MAX_CONTENT_WIDTH, space } from '../../ui';
import { StopRow } from './stop-row';
import { useTourAction } from './use-tour-action';

interface StopListProps {
  tour: TourDetail;
  canEdit: boolean;
  header: ReactNode;
  footer: ReactNode;
  onOpenStop: (ref: CustomerRef) => void;
}

const getStopRef = (stop: StopDetail) => stop.customer;

/** Owns the scroll view, which the sortable grid scrolls while a stop is dragged near an edge. */
export function StopList({ tour, canEdit, header, footer, onOpenStop }: StopListProps) {
  const account = useAccount();
  const scrollableRef = useAnimatedRef<Animated.ScrollView>();
  const reorder = useTourAction((stops: StopDetail[]) => reorderStops(account, tour.id, stops.map(getStopRef)));
  const canReorder = canEdit && tour.stops.length > 1;

  function moveStop(stop: StopDetail, toIndex: number) {
    const stops = tour.stops.filter(({ customer }) => customer !== stop.customer);
    stops.splice(toIndex, 0, stop);
    reorder.run(stops);
  }

  return (
    <Animated.ScrollView ref={scrollableRef} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {header}
      <Sortable.Grid
        data={tour.stops}
        keyExtractor={getStopRef}
        renderItem={({ item: stop, index }) => (
          <StopRow
            stop={stop}
            index={index}
            isLast={index === tour.stops.length - 1}
            canReorder={canReorder}
            onOpen={() => onOpenStop(stop.customer)}
            onMove={(toIndex) => moveStop(stop, toIndex)}
          />
        )}
        rowGap={space.sm}
        customHandle
        sortEnabled={canReorder}
        dragActivationDelay={0}
        activeItemScale={1.02}
        overDrag="vertical"
        scrollableRef={scrollableRef}
        onDragEnd={({ data, fromIndex, toIndex }) => fromIndex !== toIndex && reorder.run(data)}
      />
      {footer}
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', gap: space.lg, padding: space.lg },
});
