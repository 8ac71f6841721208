import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { CustomerRef } from '../../core/customers/find-customer';
import { listVisits } from '../../core/tours/list-visits';
import { useAccount } from '../../hooks/account';
import { useQuery } from '../../hooks/use-query';
import { defineTexts, useFormats, useTexts } from '../../i18n';
import { ListRow, Section, Text } from '../../ui';
import { StopStateBadge } from '../../widgets/stop-state-badge';

const INITIAL_VISIT_COUNT = 3;
const PAGE_SIZE = 20;

const texts = defineTexts({
  en: { title: 'Visits', showMore: 'Show more', empty: 'No visits yet' },
  it: { title: 'Visite', showMore: 'Mostra altre', empty: 'Ancora nessuna visita' },
});

export function VisitsSection({ customerRef }: { customerRef: CustomerRef }) {
  const t = useTexts(texts);
  const formats = useFormats();
  const navigation = useNavigation();
  const { userId } = useAccount();
  const [limit, setLimit] = useState(INITIAL_VISIT_COUNT);
  const visits = useQuery((db) => listVisits(db, userId, customerRef, limit + 1), [userId, customerRef, limit]);
  const showMore = { label: t('showMore'), onPress: () => setLimit(limit + PAGE_SIZE) };
  if (!visits) return null;

  return (
    <Section title={t('title')} action={visits.length > limit ? showMore : undefined}>
      {visits.length === 0 && <ListRow title={t('empty')} color="muted" />}
      {visits.slice(0, limit).map(({ tour, customer, state, note }) => (
        <ListRow
          key={`${tour.id} ${customer}`}
          title={formats.day(tour.date)}
          subtitle={tour.createdBy === userId ? undefined : tour.createdByName}
          trailing={<StopStateBadge state={state} />}
          chevron
          onPress={() => navigation.navigate('Tour', { tour: tour.id })}
        >
          {!!note && <Text variant="small">{note}</Text>}
        </ListRow>
      ))}
    </Section>
  );
}
