import { useNavigation } from '@react-navigation/native';
import { readCurrentDraft, type DraftSummary } from '../core/drafts/read-draft';
import { useProfile } from './account';
import { useActiveCustomerRef } from './active-customer';
import { useQuery } from './use-query';

/** The active customer's current draft; null if there is none, and undefined while it is read. */
export function useCurrentDraft(): DraftSummary | null | undefined {
  const customerRef = useActiveCustomerRef();
  return useQuery((db) => readCurrentDraft(db, customerRef), [customerRef]);
}

/** Returns a function that opens the current draft: in the Cart for a customer user, in the editor for staff. */
export function useOpenDraft(): (draftId: string) => void {
  const navigation = useNavigation();
  const { user } = useProfile();
  return (draftId) => {
    if (user.role === 'customer') navigation.navigate('Tabs', { screen: 'Cart' }, { pop: true });
    else navigation.navigate('Order', { order: draftId }, { pop: true });
  };
}
