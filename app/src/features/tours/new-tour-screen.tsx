import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { CustomerRef } from '../../core/customers/find-customer';
import { listCustomerSummaries } from '../../core/map/pins';
import { createTour } from '../../core/tours/plan-tour';
import { useAccount, useReadOnly, useToday } from '../../hooks/account';
import { usePlatform } from '../../hooks/platform';
import { useQuery } from '../../hooks/use-query';
import { useTexts } from '../../i18n';
import { Button, IconButton, ListRow, Screen, Section } from '../../ui';
import { DiscardGuard } from '../../widgets/discard-guard';
import { StopPicker } from './stop-picker';
import { tourTexts } from './texts';
import { TourDateField } from './tour-date';
import { useTourAction } from './use-tour-action';

export function NewTourScreen() {
  const t = useTexts(tourTexts);
  const navigation = useNavigation();
  const account = useAccount();
  const platform = usePlatform();
  const today = useToday();
  const isReadOnly = useReadOnly();
  const [date, setDate] = useState(today);
  const [customerRefs, setCustomerRefs] = useState<CustomerRef[]>([]);
  const [isPicking, setPicking] = useState(false);
  const [createdId, setCreatedId] = useState<string | null>(null);
  const summaries = useQuery((db) => listCustomerSummaries(db, customerRefs, today), [customerRefs, today]) ?? [];
  const customers = customerRefs.flatMap((ref) => summaries.filter((summary) => summary.ref === ref));

  const create = useTourAction(
    async () => createTour(account, { date, customerRefs, origin: await platform.locate() }),
    (id) => setCreatedId(id),
  );

  // An effect, so that `DiscardGuard` is inactive before this screen is replaced.
  useEffect(() => {
    if (createdId) navigation.dispatch(StackActions.replace('Tour', { tour: createdId }));
  }, [navigation, createdId]);

  function handlePicked(refs: CustomerRef[]) {
    setPicking(false);
    setCustomerRefs(refs);
  }

  const canCreate = !isReadOnly && date !== '' && customerRefs.length > 0;
  return (
    <Screen
      title={t('newTour')}
      footer={
        <Button
          variant="primary"
          label={t('createTour')}
          disabled={!canCreate}
          loading={create.isRunning}
          onPress={create.run}
        />
      }
    >
      <TourDateField value={date} onChange={setDate} />
      <Section title={t('customers')} footer={t('orderHint')}>
        {customers.map(({ ref, name, city }) => (
          <ListRow
            key={ref}
            title={name}
            subtitle={city}
            trailing={
              <IconButton
                icon="x"
                label={`${t('removeStop')}: ${name}`}
                onPress={() => setCustomerRefs(customerRefs.filter((each) => each !== ref))}
              />
            }
          />
        ))}
        <ListRow icon="plus" color="accent" title={t('chooseCustomers')} onPress={() => setPicking(true)} />
      </Section>
      {isPicking && <StopPicker title={t('chooseCustomers')} initialRefs={customerRefs} onClose={handlePicked} />}
      <DiscardGuard
        isActive={customerRefs.length > 0 && !createdId}
        title={t('discardTitle')}
        message={t('discardMessage')}
      />
    </Screen>
  );
}
