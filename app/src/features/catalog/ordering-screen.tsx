import { useState, type ReactNode } from 'react';
import type { Buyer } from '../../core/customers/find-customer';
import { useActiveCustomer, useChooseCustomer } from '../../hooks/active-customer';
import { defineTexts, useTexts } from '../../i18n';
import { Column, EmptyState, ListDetail, Screen, useBreakpoint } from '../../ui';
import { CustomerBar } from '../../widgets/customer-bar';
import { CustomerPicker } from '../../widgets/customer-picker';
import { DraftBar } from '../../widgets/draft-bar';
import { DraftPane } from '../../widgets/draft-pane';
import { orderTexts } from '../../widgets/ordering/order-texts';

const texts = defineTexts({
  en: { chooseCustomer: 'Choose a customer' },
  it: { chooseCustomer: 'Scegli un cliente' },
});

interface OrderingScreenProps {
  title: string;
  actions?: ReactNode;
  renderContent: (customer: Buyer) => ReactNode;
}

/** The frame of a screen that adds to the active customer's draft. It asks for a customer while there is none. */
export function OrderingScreen({ title, actions, renderContent }: OrderingScreenProps) {
  const t = useTexts(texts);
  const tOrder = useTexts(orderTexts);
  const customer = useActiveCustomer();
  const chooseCustomer = useChooseCustomer();
  const isWide = useBreakpoint() === 'wide';
  const [isPickerOpen, setPickerOpen] = useState(false);

  const list = (
    <Screen title={title} actions={actions} scroll={false}>
      {customer !== null && <CustomerBar />}
      <Column fill>
        {customer && renderContent(customer)}
        {customer === null && (
          <EmptyState
            scroll
            icon="store"
            title={tOrder('askCustomer')}
            action={{ label: t('chooseCustomer'), onPress: () => setPickerOpen(true) }}
          />
        )}
      </Column>
      {!isWide && <DraftBar />}
      {isPickerOpen && <CustomerPicker onSelect={chooseCustomer} onClose={() => setPickerOpen(false)} />}
    </Screen>
  );
  return <ListDetail narrowPane="detail" list={list} detail={<DraftPane />} />;
}
