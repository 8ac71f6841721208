import type { Decimal } from '@aco/domain/decimal';
import { stepQty } from '@aco/domain/quantities';
import type { Item } from '@aco/domain/records/catalog';
import { useState } from 'react';
import type { CustomerRef } from '../core/customers/find-customer';
import { setQuantity } from '../core/drafts/change-quantity';
import { useAccount, useReadOnly } from '../hooks/account';
import { useActiveCustomerRef } from '../hooks/active-customer';
import { defineTexts, useFormats, useTexts } from '../i18n';
import { Stepper } from '../ui';
import { AddForCustomerSheet } from './ordering/add-for-customer-sheet';
import { QuantitySheet } from './ordering/quantity-sheet';
import { useDraftCommand } from './ordering/use-draft-command';
import { useLineCommands } from './ordering/use-line-commands';
import type { PackedItem } from './ordering/use-pack-text';
import { useStaffView } from './ordering/use-staff-view';
import { PriceEdit } from './price-edit';

const texts = defineTexts({
  en: { add: 'Add', addQty: 'Add {{qty}}' },
  it: { add: 'Aggiungi', addQty: 'Aggiungi {{qty}}' },
});

interface ItemStepperProps {
  item: PackedItem & Pick<Item, 'code' | 'name'>;
  /** From `useDraftQuantities`; undefined while the item is not in the draft. */
  qty: Decimal | undefined;
  priceOnRequest?: boolean;
  /** The orderable quantity that Add puts in the draft. Defaults to the smallest. */
  firstQty?: Decimal;
  autoFocus?: boolean;
}

/** Add, which turns into a stepper on the active customer's draft. */
export function ItemStepper({ item, qty, priceOnRequest, firstQty, autoFocus }: ItemStepperProps) {
  const account = useAccount();
  const t = useTexts(texts);
  const formats = useFormats();
  const runCommand = useDraftCommand();
  const { stepLine } = useLineCommands();
  const customerRef = useActiveCustomerRef();
  const isReadOnly = useReadOnly();
  const isStaffView = useStaffView();
  // The state names its item, because a list may recycle this component for another one.
  const [dialog, setDialog] = useState<{ kind: 'customer' | 'quantity' | 'price'; itemCode: string } | null>(null);

  const itemCode = item.code;
  const dialogKind = dialog?.itemCode === itemCode ? dialog.kind : null;
  const target = customerRef ? { customerRef, itemCode } : null;
  const closeDialog = () => setDialog(null);

  function addFirstLine(ref: CustomerRef) {
    if (priceOnRequest) setDialog({ kind: 'price', itemCode });
    else if (firstQty) runCommand(setQuantity(account, { customerRef: ref, itemCode }, firstQty));
    else stepLine({ customerRef: ref, itemCode }, 1);
  }

  function handleIncrement() {
    if (!target) setDialog({ kind: 'customer', itemCode });
    else if (qty) stepLine(target, 1);
    else addFirstLine(target.customerRef);
  }

  if (priceOnRequest && !isStaffView && qty === undefined) return null;
  return (
    <>
      <Stepper
        label={item.name}
        value={qty && formats.quantity(qty)}
        addLabel={firstQty ? t('addQty', { qty: formats.quantity(firstQty) }) : t('add')}
        isAtMinimum={!!qty && stepQty(item, qty, -1) === null}
        autoFocus={autoFocus}
        disabled={isReadOnly}
        onIncrement={handleIncrement}
        onDecrement={() => target && stepLine(target, -1)}
        onPressValue={() => setDialog({ kind: 'quantity', itemCode })}
      />
      {dialogKind === 'customer' && <AddForCustomerSheet itemCode={itemCode} qty={firstQty} onClose={closeDialog} />}
      {dialogKind === 'price' && target && <PriceEdit target={target} onClose={closeDialog} />}
      {dialogKind === 'quantity' && target && !!qty && (
        <QuantitySheet target={target} item={item} initialQty={qty} onClose={closeDialog} />
      )}
    </>
  );
}
