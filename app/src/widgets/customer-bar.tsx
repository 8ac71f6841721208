import { useLayoutEffect, useState, type ReactNode } from 'react';
import { findCustomer } from '../core/customers/find-customer';
import { readCreditStatus } from '../core/orders/credit-status';
import { useActiveCustomerRef, useChooseCustomer } from '../hooks/active-customer';
import { useQuery } from '../hooks/use-query';
import { defineTexts, useTexts } from '../i18n';
import { createStyles, Icon, MAX_BAR_FONT_SCALE, MIN_TARGET_SIZE, Row, space, Text, Touchable } from '../ui';
import { CreditNotice } from './credit-notice';
import { CustomerPicker } from './customer-picker';
import { useDatedAccount } from './ordering/use-dated-account';
import { useStaffView } from './ordering/use-staff-view';

const texts = defineTexts({
  en: {
    pricesFor: 'Prices for {{name}}',
    basePrices: 'Base prices · Choose a customer',
    clear: 'No customer (base prices)',
  },
  it: {
    pricesFor: 'Prezzi per {{name}}',
    basePrices: 'Prezzi base · Scegli un cliente',
    clear: 'Nessun cliente (prezzi base)',
  },
});

/** States whose prices are shown. Staff press it to change the customer, and see any credit warning in it. */
export function CustomerBar({ trailing }: { trailing?: ReactNode }) {
  const styles = useStyles();
  const t = useTexts(texts);
  const customerRef = useActiveCustomerRef();
  const account = useDatedAccount();
  // One query, so that a warning is never shown beside another customer's name.
  const { queriedRef, customer, credit } =
    useQuery(
      async (db) => ({
        queriedRef: customerRef,
        customer: customerRef ? await findCustomer(db, customerRef) : null,
        credit: await readCreditStatus(db, account, customerRef),
      }),
      [account, customerRef],
    ) ?? {};
  const chooseCustomer = useChooseCustomer();
  const isStaffView = useStaffView();
  const [isPickerOpen, setPickerOpen] = useState(false);

  // Otherwise the catalog would show base prices, yet still add to the draft of a customer who has left this device.
  const isCustomerMissing = customerRef !== null && queriedRef === customerRef && customer === null;
  useLayoutEffect(() => {
    // Not in a presentation, where Add would then offer the buyer the list of customers.
    if (isCustomerMissing && isStaffView) chooseCustomer(null);
  }, [isCustomerMissing, isStaffView, chooseCustomer]);

  const content = customer !== undefined && (
    <>
      <Text
        variant="small"
        strong
        color="accent"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.label}
      >
        {customer ? t('pricesFor', { name: customer.name }) : t('basePrices')}
      </Text>
      {isStaffView && <Icon name="chevron-down" color="accent" size={18} />}
    </>
  );
  return (
    <>
      <Row style={styles.bar}>
        {isStaffView ? (
          <Touchable aria-expanded={isPickerOpen} onPress={() => setPickerOpen(true)} style={styles.content}>
            {content}
          </Touchable>
        ) : (
          <Row style={styles.content}>{content}</Row>
        )}
        {credit && <CreditNotice compact credit={credit} />}
        {trailing}
      </Row>
      {isPickerOpen && (
        <CustomerPicker
          selectedRefs={customer ? [customer.ref] : []}
          onSelect={chooseCustomer}
          clearAction={{ label: t('clear'), onPress: () => chooseCustomer(null) }}
          onClose={() => setPickerOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { paddingRight: space.xs, backgroundColor: colors.accentSoft },
  content: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.xs,
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  label: { flexShrink: 1 },
}));
