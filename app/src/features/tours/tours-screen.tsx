import type { Tour } from '@aco/domain/records/tours';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { readTourSchedule } from '../../core/tours/tour-schedule';
import { useAccount, useReadOnly, useToday } from '../../hooks/account';
import { useQuery } from '../../hooks/use-query';
import { useFormats, useTexts } from '../../i18n';
import { Badge, Button, EmptyState, ListRow, LoadingState, Screen, Section } from '../../ui';
import { tourTexts } from './texts';
import { describeTour } from './tour-labels';

const PAGE_SIZE = 20;

function TourRow({ tour }: { tour: Tour }) {
  const t = useTexts(tourTexts);
  const formats = useFormats();
  const navigation = useNavigation();
  const { userId } = useAccount();
  const isComplete = tour.stops.every(({ state }) => state !== 'planned');
  return (
    <ListRow
      title={formats.longDay(tour.date)}
      subtitle={describeTour(t, tour, userId)}
      chevron
      onPress={() => navigation.navigate('Tour', { tour: tour.id })}
    >
      {isComplete && <Badge label={t('complete')} tone="good" icon="circle-check" />}
    </ListRow>
  );
}

export function ToursScreen() {
  const t = useTexts(tourTexts);
  const navigation = useNavigation();
  const { userId } = useAccount();
  const today = useToday();
  const isReadOnly = useReadOnly();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const groups = useQuery((db) => readTourSchedule(db, userId, today, limit), [userId, today, limit]);

  return (
    <Screen
      title={t('tours')}
      footer={
        <Button
          variant="primary"
          icon="plus"
          label={t('newTour')}
          disabled={isReadOnly}
          onPress={() => navigation.navigate('NewTour')}
        />
      }
    >
      {!groups && <LoadingState />}
      {groups?.length === 0 && <EmptyState icon="route" title={t('empty')} message={t('emptyHint')} />}
      {groups?.map(({ period, tours, hasMore }) => (
        <Section key={period} title={t(period)}>
          {tours.map((tour) => (
            <TourRow key={tour.id} tour={tour} />
          ))}
          {hasMore && <ListRow title={t('showMore')} color="accent" onPress={() => setLimit(limit + PAGE_SIZE)} />}
        </Section>
      ))}
    </Screen>
  );
}
