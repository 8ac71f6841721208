import { useNavigation } from '@react-navigation/native';
import { readStatement } from '../core/documents/statement';
import { useToday } from '../hooks/account';
import { useQuery } from '../hooks/use-query';
import { useTexts } from '../i18n';
import { ListRow, Section } from '../ui';
import { BalanceSummary } from './ledger/balance-summary';
import { ledgerTexts } from './ledger/ledger-texts';

/** A customer user's balance, with links to their statement and documents. */
export function CustomerLedgerLinks({ customerCode }: { customerCode: string }) {
  const t = useTexts(ledgerTexts);
  const navigation = useNavigation();
  const today = useToday();
  const statement = useQuery((db) => readStatement(db, customerCode, today), [customerCode, today]);
  const params = { customer: customerCode };
  return (
    <Section>
      {statement && <BalanceSummary statement={statement} />}
      <ListRow icon="wallet" title={t('statement')} chevron onPress={() => navigation.navigate('Statement', params)} />
      <ListRow
        icon="file-text"
        title={t('documents')}
        chevron
        onPress={() => navigation.navigate('Documents', params)}
      />
    </Section>
  );
}
