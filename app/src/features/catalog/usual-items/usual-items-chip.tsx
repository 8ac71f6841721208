import { useNavigation } from '@react-navigation/native';
import { hasPurchases } from '../../../core/catalog/purchase-summaries';
import type { Buyer } from '../../../core/customers/find-customer';
import { useAccount } from '../../../hooks/account';
import { useQuery } from '../../../hooks/use-query';
import { useTexts } from '../../../i18n';
import { Chip } from '../../../ui';
import { catalogTexts } from '../texts';

/** Absent for a customer with no purchases. */
export function UsualItemsChip({ customer }: { customer: Buyer }) {
  const t = useTexts(catalogTexts);
  const navigation = useNavigation();
  const account = useAccount();
  const isAvailable = useQuery((db) => hasPurchases(db, account, customer), [account, customer]);
  return isAvailable ? (
    <Chip icon="repeat" label={t('usualItems')} onPress={() => navigation.navigate('UsualItems')} />
  ) : null;
}
