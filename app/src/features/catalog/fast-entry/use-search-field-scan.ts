import { Keyboard } from 'react-native';
import { findExactMatches } from '../../../core/catalog/exact-match';
import { useAccount } from '../../../hooks/account';
import { useActiveCustomerRef } from '../../../hooks/active-customer';
import { useAction } from '../../../hooks/use-action';
import { useToast } from '../../../ui';
import { useFastEntry } from './use-fast-entry';

/**
 * Returns the search field's submit handler. A keyboard-type scanner ends each barcode with Enter, so a submitted
 * barcode is added to the draft, and `onScan` clears the field for the next one.
 */
export function useSearchFieldScan(onScan: () => void): (text: string) => void {
  const { store } = useAccount();
  const customerRef = useActiveCustomerRef();
  const addLines = useFastEntry();
  const showToast = useToast();

  return useAction(async (text: string) => {
    const matches = await store.read((db) => findExactMatches(db, text));
    const isBarcode = matches.some(({ kind }) => kind === 'barcode' || kind === 'packBarcode');
    if (!customerRef || !isBarcode) return Keyboard.dismiss();

    onScan();
    // Not awaited, so that `useAction` does not drop a scan that arrives during the write.
    void addLines(customerRef, text).then(([feedback]) => {
      if (feedback)
        showToast({ message: `${feedback.title}: ${feedback.message}`, tone: feedback.ok ? undefined : 'bad' });
    });
  }).run;
}
