import { StyleSheet } from 'react-native';
import { readCustomerCard } from '../../core/customers/customer-card';
import type { CustomerRef } from '../../core/customers/find-customer';
import { useAccount, useReadOnly, useToday } from '../../hooks/account';
import { useQuery } from '../../hooks/use-query';
import { useStartOrder } from '../../hooks/use-start-order';
import { useTexts } from '../../i18n';
import { Banner, Button, Column, createFlexStyle, LoadingState, Row, Screen } from '../../ui';
import { ContactActions } from '../../widgets/contact-actions';
import { CustomerNotFound } from '../../widgets/customer-not-found';
import { cardTexts } from './card-texts';
import { AddressesSection, ContactsSection, TermsSection } from './detail-sections';
import { BalanceSections, DocumentsSection } from './ledger-sections';
import { OrdersSection } from './orders-section';
import { SubmissionNotice } from './submission-notice';
import { TurnoverSection } from './turnover-section';
import { VisitsSection } from './visits-section';

const MAX_CARD_WIDTH = 1040;

export function CustomerCard({ customerRef, onDeleted }: { customerRef: CustomerRef; onDeleted: () => void }) {
  const t = useTexts(cardTexts);
  const account = useAccount();
  const today = useToday();
  const isReadOnly = useReadOnly();
  const startOrder = useStartOrder();
  const card = useQuery((db) => readCustomerCard(db, account, customerRef, today), [account, customerRef, today]);
  if (card === null) return <CustomerNotFound title={t('customer')} />;
  if (card === undefined) {
    return (
      <Screen title={t('customer')}>
        <LoadingState />
      </Screen>
    );
  }

  const { customer, submission, exactPosition } = card;
  const { ref, code, name, city, phone, email } = customer;
  return (
    <Screen
      title={name}
      subtitle={[code, city].filter(Boolean).join(' · ')}
      maxContentWidth={MAX_CARD_WIDTH}
      footer={
        <Button
          variant="primary"
          icon="plus"
          label={t('newOrder')}
          disabled={isReadOnly}
          onPress={() => startOrder(ref)}
        />
      }
    >
      <Row gap="xl" align="flex-start" wrap>
        <Column gap="xl" style={styles.column}>
          {submission && <SubmissionNotice submission={submission} onDeleted={onDeleted} />}
          <Column gap="sm">
            <ContactActions name={name} phone={phone} email={email} address={customer} exactPosition={exactPosition} />
            {customer.blocked && <Banner tone="bad" icon="ban" title={t('blocked')} message={t('blockedHint')} />}
          </Column>
          {!submission && <BalanceSections card={card} />}
          <OrdersSection card={card} />
          {!submission && <DocumentsSection card={card} />}
        </Column>
        <Column gap="xl" style={styles.column}>
          {!submission && <TurnoverSection turnover={card.turnover} />}
          <VisitsSection customerRef={ref} />
          <TermsSection card={card} />
          <ContactsSection card={card} />
          <AddressesSection card={card} />
        </Column>
      </Row>
    </Screen>
  );
}

// The two columns stand side by side where both fit, and stack otherwise.
const styles = StyleSheet.create({ column: createFlexStyle(330) });
