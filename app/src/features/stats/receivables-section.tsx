import { sum } from '@aco/domain/decimal';
import { useNavigation } from '@react-navigation/native';
import { Fragment, useState } from 'react';
import { ScrollView } from 'react-native';
import { listDebtors, readReceivablesAging, type AgingBucket } from '../../core/stats/receivables-aging';
import { useToday } from '../../hooks/account';
import { useQuery } from '../../hooks/use-query';
import { useFormats, useTexts } from '../../i18n';
import { Divider, Section, Sheet, ValueRow, type ColorName } from '../../ui';
import { AmountRow, EmptyRow, ShowMoreRow, useRowLimit } from './rows';
import { texts } from './texts';

const bucketColors: Record<AgingBucket, ColorName> = {
  'not-due': 'accent',
  '1-30': 'warn',
  '31-60': 'warn',
  '61-90': 'bad',
  'over-90': 'bad',
};

interface DebtorsSheetProps {
  agentCode: string;
  bucket: AgingBucket;
  onClose: () => void;
}

function DebtorsSheet({ agentCode, bucket, onClose }: DebtorsSheetProps) {
  const t = useTexts(texts);
  const today = useToday();
  const navigation = useNavigation();
  const { limit, increaseLimit } = useRowLimit();
  const debtors =
    useQuery((db) => listDebtors(db, { agentCode, today }, bucket, limit + 1), [agentCode, today, bucket, limit]) ?? [];

  function openCustomer(code: string) {
    onClose();
    navigation.navigate('Customer', { customer: code });
  }

  return (
    <Sheet title={t(bucket)} onClose={onClose} scroll={false}>
      <ScrollView>
        {debtors.slice(0, limit).map(({ code, name, amount }) => (
          <Fragment key={code}>
            <Divider />
            <AmountRow
              title={name ?? code}
              amount={amount}
              siblings={debtors}
              color={bucketColors[bucket]}
              onPress={name === null ? undefined : () => openCustomer(code)}
            />
          </Fragment>
        ))}
        {debtors.length > limit && <ShowMoreRow onPress={increaseLimit} />}
      </ScrollView>
    </Sheet>
  );
}

export function ReceivablesSection({ agentCode }: { agentCode: string }) {
  const t = useTexts(texts);
  const formats = useFormats();
  const today = useToday();
  const [openBucket, setOpenBucket] = useState<AgingBucket | null>(null);
  const rows = useQuery((db) => readReceivablesAging(db, { agentCode, today }), [agentCode, today]);
  if (!rows) return null;
  return (
    <>
      <Section title={t('receivables')}>
        {rows.map(({ bucket, amount }) => (
          <AmountRow
            key={bucket}
            title={t(bucket)}
            amount={amount}
            siblings={rows}
            color={bucketColors[bucket]}
            onPress={() => setOpenBucket(bucket)}
          />
        ))}
        {rows.length > 0 ? (
          <ValueRow strong label={t('total')} value={formats.money(sum(rows.map((row) => row.amount)))} />
        ) : (
          <EmptyRow message={t('noReceivables')} />
        )}
      </Section>
      {openBucket && <DebtorsSheet agentCode={agentCode} bucket={openBucket} onClose={() => setOpenBucket(null)} />}
    </>
  );
}
