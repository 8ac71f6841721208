import { hasPurchases } from '../../core/catalog/purchase-summaries';
import { findCustomer, type CustomerRef } from '../../core/customers/find-customer';
import { useAccount } from '../../hooks/account';
import { useQuery } from '../../hooks/use-query';
import { useTexts } from '../../i18n';
import { Chip } from '../../ui';
import { orderTexts } from './order-texts';

/** Renders nothing for a customer with no purchases. */
export function UsualItemsChip({ customerRef, onPress }: { customerRef: CustomerRef; onPress: () => void }) {
  const t = useTexts(orderTexts);
  const account = useAccount();
  const isAvailable = useQuery(
    async (db) => {
      const customer = await findCustomer(db, customerRef);
      return customer !== null && hasPurchases(db, account, customer);
    },
    [account, customerRef],
  );
  return isAvailable ? <Chip icon="repeat" label={t('usualItems')} onPress={onPress} /> : null;
}
