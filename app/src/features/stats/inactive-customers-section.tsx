import { useNavigation } from '@react-navigation/native';
import { INACTIVE_AFTER_DAYS, listInactiveCustomers } from '../../core/stats/inactive-customers';
import { useToday } from '../../hooks/account';
import { useQuery } from '../../hooks/use-query';
import { useFormats, useTexts } from '../../i18n';
import { ListRow, Section } from '../../ui';
import { EmptyRow, ShowMoreRow, useRowLimit } from './rows';
import { texts } from './texts';

export function InactiveCustomersSection({ agentCode }: { agentCode: string }) {
  const t = useTexts(texts);
  const formats = useFormats();
  const today = useToday();
  const navigation = useNavigation();
  const { limit, increaseLimit } = useRowLimit();
  const customers = useQuery(
    (db) => listInactiveCustomers(db, { agentCode, today }, limit + 1),
    [agentCode, today, limit],
  );
  if (!customers) return null;
  return (
    <Section title={t('inactiveCustomers')} footer={t('inactiveRule', { count: INACTIVE_AFTER_DAYS })}>
      {customers.slice(0, limit).map(({ code, name, lastPurchaseDate }) => (
        <ListRow
          key={code}
          title={name}
          subtitle={t('lastPurchase', { date: formats.nonBreakingDay(lastPurchaseDate) })}
          chevron
          onPress={() => navigation.navigate('Customer', { customer: code })}
        />
      ))}
      {customers.length > limit && <ShowMoreRow onPress={increaseLimit} />}
      {customers.length === 0 && <EmptyRow message={t('noInactiveCustomers')} />}
    </Section>
  );
}
