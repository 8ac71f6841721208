import { useNavigation } from '@react-navigation/native';
import type { Statement } from '../../core/documents/statement';
import { useTexts } from '../../i18n';
import { ListRow, Section } from '../../ui';
import { BalanceSummary } from '../../widgets/ledger/balance-summary';
import { ledgerTexts } from '../../widgets/ledger/ledger-texts';

/** A customer user's balance, with links to their statement and documents. */
export function LedgerSection({ customerCode, statement }: { customerCode: string; statement: Statement }) {
  const t = useTexts(ledgerTexts);
  const navigation = useNavigation();
  const params = { customer: customerCode };
  return (
    <Section>
      <BalanceSummary statement={statement} />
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
