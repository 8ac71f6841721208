import { useNavigation } from '@react-navigation/native';
import { readRanking } from '../../core/stats/rankings';
import type { RankingDimension, SalesFilter } from '../../core/stats/sales-filter';
import { useQuery } from '../../hooks/use-query';
import { useTexts } from '../../i18n';
import { Section } from '../../ui';
import { AmountRow, ShowMoreRow, useRowLimit } from './rows';
import { texts } from './texts';

const textKeys = {
  customer: { title: 'topCustomers', noCode: 'formerCustomers' },
  item: { title: 'topProducts', noCode: 'noItem' },
} as const;

export function RankingSection({ dimension, filter }: { dimension: RankingDimension; filter: SalesFilter }) {
  const t = useTexts(texts);
  const navigation = useNavigation();
  const { limit, increaseLimit } = useRowLimit();
  const rows = useQuery((db) => readRanking(db, dimension, filter, limit + 1), [dimension, filter, limit]);
  if (!rows?.length) return null;

  function openRecord(code: string) {
    if (dimension === 'customer') navigation.navigate('Customer', { customer: code });
    else navigation.navigate('Item', { item: code });
  }

  return (
    <Section title={t(textKeys[dimension].title)}>
      {rows.slice(0, limit).map(({ code, name, amount }) => (
        <AmountRow
          key={code}
          title={name || code || t(textKeys[dimension].noCode)}
          amount={amount}
          siblings={rows}
          onPress={name === null ? undefined : () => openRecord(code)}
        />
      ))}
      {rows.length > limit && <ShowMoreRow onPress={increaseLimit} />}
    </Section>
  );
}
