import type { Decimal } from '@aco/domain/decimal';
import { resolvePrice } from '@aco/domain/pricing';
import { checkQty } from '@aco/domain/quantities';
import { exceedsStock } from '@aco/domain/stock';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { ItemDetail } from '../../../core/catalog/item-detail';
import type { CustomerRef } from '../../../core/customers/find-customer';
import { setQuantity } from '../../../core/drafts/change-quantity';
import type { DraftLine } from '../../../core/drafts/tables';
import { useAccount, useProfile, useReadOnly } from '../../../hooks/account';
import type { ActiveSale } from '../../../hooks/use-sale';
import { useStaffView } from '../../../widgets/ordering/use-staff-view';
import { useFormats, useTexts } from '../../../i18n';
import { Button, Column, Row, Text } from '../../../ui';
import { DecimalField } from '../../../widgets/decimal-field';
import { ItemStepper } from '../../../widgets/item-stepper';
import { AddForCustomerSheet } from '../../../widgets/ordering/add-for-customer-sheet';
import { formatLinePrice } from '../../../widgets/ordering/format-line-price';
import { orderTexts } from '../../../widgets/ordering/order-texts';
import { PackCaption } from '../../../widgets/ordering/pack-caption';
import { StockWarning } from '../../../widgets/ordering/stock-warning';
import { useSheetCommand } from '../../../widgets/ordering/use-draft-command';
import { usePackText } from '../../../widgets/ordering/use-pack-text';
import { PriceEdit } from '../../../widgets/price-edit';
import { itemTexts } from './texts';

interface AddFormProps {
  detail: ItemDetail;
  sale: ActiveSale;
  /** Null while the field does not hold a number. */
  typedQty: Decimal | null;
  onChangeQty: (qty: Decimal | null) => void;
}

function AddForm({
  detail: { item, terms },
  sale,
  typedQty,
  onChangeQty,
  onAdd,
}: AddFormProps & { onAdd: () => void }) {
  const t = useTexts(itemTexts);
  const tOrder = useTexts(orderTexts);
  const account = useAccount();
  const getPackText = usePackText();
  const isStaffView = useStaffView();
  const isReadOnly = useReadOnly();
  const [openSheet, setOpenSheet] = useState<'customer' | 'price' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const qty = typedQty ?? '0';
  const add = useSheetCommand(
    (customerRef: CustomerRef) => setQuantity(account, { customerRef, itemCode: item.code }, qty),
    closeSheet,
  );

  function addLine(customerRef: CustomerRef) {
    if (isStaffView && !checkQty(item, qty) && !resolvePrice(terms, sale, qty)) setOpenSheet('price');
    else add.run(customerRef);
  }

  function handleAdd() {
    onAdd();
    if (sale.customer) addLine(sale.customer.ref);
    else setOpenSheet('customer');
  }

  // The customer of a presentation may leave the device, and the buyer must not be offered the others.
  if (!sale.customer && !isStaffView) return null;

  const note = add.errorText ?? getPackText(item, qty);
  return (
    <>
      <Row gap="sm" align="flex-end" wrap>
        <DecimalField
          kind="qty"
          label={tOrder('quantity')}
          trailing={item.unit}
          style={styles.quantity}
          value={typedQty}
          onChange={(value) => {
            onChangeQty(value);
            add.clearProblem();
          }}
          onSubmitEditing={handleAdd}
        />
        <Button
          variant="primary"
          label={t('addToOrder')}
          disabled={isReadOnly}
          style={styles.button}
          onPress={handleAdd}
        />
      </Row>
      {note !== '' && (
        <Text variant="small" color={add.errorText ? 'bad' : 'muted'} aria-live="polite">
          {note}
        </Text>
      )}
      {openSheet === 'customer' && <AddForCustomerSheet itemCode={item.code} qty={qty} onClose={closeSheet} />}
      {openSheet === 'price' && sale.customer && (
        <PriceEdit
          target={{ customerRef: sale.customer.ref, itemCode: item.code, newLineQty: qty }}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

/** The quantity field and Add to order, or the draft's `line` with its stepper. */
export function OrderFooter({ line, ...formProps }: AddFormProps & { line: DraftLine | null }) {
  const t = useTexts(itemTexts);
  const formats = useFormats();
  const isStaffView = useStaffView();
  const { hasStock } = useProfile();
  const { item, availability } = formProps.detail;
  const availableQty = isStaffView && hasStock ? availability.availableQty : null;
  const qty = line?.qty ?? formProps.typedQty;
  // The stepper takes over the focus of the form that it replaces.
  const [isAddedByForm, setAddedByForm] = useState(false);

  return (
    <>
      {availableQty !== null && qty !== null && exceedsStock([qty], availableQty) && (
        <StockWarning availableQty={availableQty} />
      )}
      {line ? (
        <Row gap="sm" justify="flex-end" wrap>
          <Column style={styles.summary}>
            <Text strong>
              {t('inOrder')} · {formats.money(line.total)}
            </Text>
            <Text variant="small" color="muted">
              {formats.quantity(line.qty)} × {formatLinePrice(formats, line)}
            </Text>
          </Column>
          <Column gap="xs">
            <ItemStepper item={item} qty={line.qty} autoFocus={isAddedByForm} />
            <PackCaption item={item} qty={line.qty} align="center" />
          </Column>
        </Row>
      ) : (
        <AddForm {...formProps} onAdd={() => setAddedByForm(true)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  quantity: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
  button: { flexGrow: 2 },
  summary: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
