import type { Decimal } from '@aco/domain/decimal';
import { useState } from 'react';
import type { CustomerRef } from '../../core/customers/find-customer';
import { addItems } from '../../core/drafts/add-items';
import { useAccount } from '../../hooks/account';
import { useChooseCustomer } from '../../hooks/active-customer';
import { useAction } from '../../hooks/use-action';
import { useTexts } from '../../i18n';
import { useToast } from '../../ui';
import { CustomerPicker } from '../customer-picker';
import { PriceEdit } from '../price-edit';
import { orderTexts } from './order-texts';
import { useProblemText } from './use-problem-text';

interface AddForCustomerSheetProps {
  itemCode: string;
  /** Defaults to the smallest orderable quantity. */
  qty?: Decimal;
  onClose: () => void;
}

/** Add while no customer is chosen: asks for the customer, and then for a price if the item has none for them. */
export function AddForCustomerSheet({ itemCode, qty, onClose }: AddForCustomerSheetProps) {
  const t = useTexts(orderTexts);
  const account = useAccount();
  const chooseCustomer = useChooseCustomer();
  const getProblemText = useProblemText();
  const showToast = useToast();
  const [unpricedCustomerRef, setUnpricedCustomerRef] = useState<CustomerRef | null>(null);

  // The customer is chosen last, because their prices may reorder the list and unmount the row that shows this sheet.
  function chooseAndClose(customerRef: CustomerRef) {
    chooseCustomer(customerRef);
    onClose();
  }

  const addItem = useAction(async (customerRef: CustomerRef) => {
    const results = await addItems(account, { customerRef }, [{ itemCode, qty }]);
    const problem = results.find((result) => !result.ok)?.problem;
    if (problem?.code === 'price-on-request') return setUnpricedCustomerRef(customerRef);
    chooseAndClose(customerRef);
    if (problem) showToast({ message: getProblemText(problem), tone: 'bad' });
  });

  return (
    <CustomerPicker title={t('askCustomer')} closeOnSelect={false} onSelect={addItem.run} onClose={onClose}>
      {unpricedCustomerRef !== null && (
        <PriceEdit
          target={{ customerRef: unpricedCustomerRef, itemCode, newLineQty: qty }}
          onClose={() => chooseAndClose(unpricedCustomerRef)}
        />
      )}
    </CustomerPicker>
  );
}
