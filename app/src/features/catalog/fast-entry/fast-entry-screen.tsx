import { useState } from 'react';
import { ScrollView } from 'react-native';
import type { Buyer } from '../../../core/customers/find-customer';
import { useTexts } from '../../../i18n';
import { Banner, Column, SegmentedControl, useBreakpoint } from '../../../ui';
import { DiscardGuard } from '../../../widgets/discard-guard';
import { OrderingScreen } from '../ordering-screen';
import { CameraEntry } from './camera-entry';
import { LatestItems } from './latest-items';
import { ListEntry } from './list-entry';
import { ScannerEntry } from './scanner-entry';
import { fastEntryTexts } from './texts';
import { useFastEntry, type EntryFeedback } from './use-fast-entry';

const entryMethods = ['camera', 'scanner', 'list'] as const;

function FastEntry({ customer }: { customer: Buyer }) {
  const t = useTexts(fastEntryTexts);
  const addLines = useFastEntry();
  const isWide = useBreakpoint() === 'wide';
  const [method, setMethod] = useState<(typeof entryMethods)[number]>('camera');
  const [listText, setListText] = useState('');
  const [lastScan, setLastScan] = useState<EntryFeedback>();

  function handleCode(code: string) {
    // A scanner that ends with CR LF also submits an empty line, which has no feedback.
    void addLines(customer.ref, code).then(([feedback]) => feedback && setLastScan(feedback));
  }

  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <Column gap="md" padding="lg">
        <SegmentedControl
          label={t('method')}
          options={entryMethods.map((value) => ({ value, label: t(value) }))}
          value={method}
          onChange={setMethod}
        />
        {method === 'camera' && <CameraEntry showsHint={!lastScan} onCode={handleCode} />}
        {method === 'scanner' && <ScannerEntry onCode={handleCode} />}
        {method === 'list' && <ListEntry customerRef={customer.ref} text={listText} onChangeText={setListText} />}
        {method !== 'list' && lastScan && (
          <Banner tone={lastScan.ok ? 'good' : 'bad'} title={lastScan.title} message={lastScan.message} />
        )}
      </Column>
      {!isWide && <LatestItems customer={customer} />}
      <DiscardGuard isActive={listText.trim() !== ''} title={t('discardTitle')} message={t('discardMessage')} />
    </ScrollView>
  );
}

export function FastEntryScreen() {
  const t = useTexts(fastEntryTexts);
  return <OrderingScreen title={t('title')} renderContent={(customer) => <FastEntry customer={customer} />} />;
}
