import { useNavigation } from '@react-navigation/native';
import { countAttentionEntries } from '../../core/session/unsent-work';
import { useAccount, useProfile, useStatus } from '../../hooks/account';
import { useAction } from '../../hooks/use-action';
import { useQuery } from '../../hooks/use-query';
import { useFormats, useTexts } from '../../i18n';
import { Banner, Button, Column, ListRow, Section, useToast, ValueRow } from '../../ui';
import { accountTexts } from './texts';

export function SyncSection() {
  const t = useTexts(accountTexts);
  const formats = useFormats();
  const navigation = useNavigation();
  const showToast = useToast();
  const account = useAccount();
  const { role } = useProfile().user;
  const { lastPullAt, dataAsOf, pending, trouble } = useStatus((status) => status);
  const { orderCount = 0, customerCount = 0 } = useQuery((db) => countAttentionEntries(db), []) ?? {};

  const syncNow = useAction(async () => {
    await account.sync();
    const status = account.status.get();
    if (!status.trouble && status.pending === 0) showToast({ message: t('upToDate') });
  });
  const openTab = (screen: 'Orders' | 'MyOrders' | 'Customers') =>
    navigation.navigate('Tabs', { screen }, { pop: true });

  return (
    <Column gap="md">
      <Section title={t('sync')}>
        <ValueRow label={t('lastSync')} value={formats.dateTime(lastPullAt ?? '')} />
        <ValueRow label={t('dataAsOf')} value={formats.dateTime(dataAsOf ?? '')} />
        <ValueRow label={t('pendingUploads')} value={formats.number(pending)} color={pending > 0 ? 'warn' : 'ink'} />
        {orderCount > 0 && (
          <ListRow
            chevron
            icon="circle-alert"
            color="bad"
            title={t('ordersNeedAttention', { count: orderCount })}
            onPress={() => openTab(role === 'customer' ? 'MyOrders' : 'Orders')}
          />
        )}
        {customerCount > 0 && (
          <ListRow
            chevron
            icon="circle-alert"
            color="bad"
            title={t('customersNeedAttention', { count: customerCount })}
            onPress={() => openTab('Customers')}
          />
        )}
      </Section>
      {(trouble === 'offline' || trouble === 'unreachable') && <Banner icon="cloud-off" message={t(trouble)} />}
      <Button
        variant="primary"
        icon="refresh-cw"
        label={t('syncNow')}
        loading={syncNow.isRunning}
        onPress={syncNow.run}
      />
    </Column>
  );
}
