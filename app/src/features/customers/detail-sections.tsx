import { formatAddress } from '@aco/domain/contact-links';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import type { CustomerCardData } from '../../core/customers/customer-card';
import { useProfile } from '../../hooks/account';
import { useFormats, useTexts } from '../../i18n';
import { Column, createFlexStyle, ListRow, Row, Section, space, Text, ValueRow } from '../../ui';
import { ContactActions } from '../../widgets/contact-actions';
import { cardTexts } from './card-texts';

export function TermsSection({ card: { customer, priceListName, agentName } }: { card: CustomerCardData }) {
  const t = useTexts(cardTexts);
  const formats = useFormats();
  const isManager = useProfile().user.role === 'manager';
  return (
    <Section title={t('details')}>
      <ValueRow label={t('name')} value={customer.name} />
      <ValueRow label={t('priceList')} value={priceListName || t('basePrices')} />
      {!!customer.paymentTerms && <ValueRow label={t('paymentTerms')} value={customer.paymentTerms} />}
      {!!customer.vatNumber && <ValueRow label={t('vatNumber')} value={customer.vatNumber} />}
      {!!customer.taxCode && <ValueRow label={t('taxCode')} value={customer.taxCode} />}
      {customer.vatRate !== null && <ValueRow label={t('vatRate')} value={formats.percent(customer.vatRate)} />}
      {isManager && !!agentName && <ValueRow label={t('agent')} value={agentName} />}
    </Section>
  );
}

export function ContactsSection({ card: { customer, contacts } }: { card: CustomerCardData }) {
  const t = useTexts(cardTexts);
  const mainContact = { name: t('mainContact'), role: '', phone: customer.phone, email: customer.email };
  const allContacts = customer.phone || customer.email ? [mainContact, ...contacts] : contacts;
  if (allContacts.length === 0) return null;
  return (
    <Section title={t('contacts')}>
      {allContacts.map(({ name, role, phone, email }, index) => (
        <Column key={index} style={styles.contact}>
          <Row justify="flex-end" wrap>
            <Column style={styles.contactName}>
              <Text>{name}</Text>
              {!!role && (
                <Text variant="small" color="muted">
                  {role}
                </Text>
              )}
            </Column>
            <ContactActions compact name={name} phone={phone} email={email} />
          </Row>
          {!!(phone || email) && (
            <Text selectable variant="small" color="muted">
              {[phone, email].filter(Boolean).join('\n')}
            </Text>
          )}
        </Column>
      ))}
    </Section>
  );
}

export function AddressesSection({ card: { customer, shipTos, exactPosition } }: { card: CustomerCardData }) {
  const t = useTexts(cardTexts);
  const navigation = useNavigation();
  const homeCountry = useProfile().company.country;
  const mainAddress = formatAddress(customer, homeCountry);
  const openMap = () =>
    navigation.navigate('Tabs', { screen: 'Map', params: { customer: customer.ref } }, { pop: true });
  return (
    <Section title={t('addresses')}>
      {!!mainAddress && (
        <ListRow
          icon="store"
          title={t('mainAddress')}
          subtitle={mainAddress}
          trailing={<ContactActions compact name={t('mainAddress')} address={customer} exactPosition={exactPosition} />}
        />
      )}
      {shipTos.map(({ lat, lng, ...shipTo }) => {
        const name = shipTo.name || shipTo.code;
        const position = lat === null || lng === null ? null : { lat, lng };
        return (
          <ListRow
            key={shipTo.code}
            icon="truck"
            title={name}
            subtitle={formatAddress(shipTo, homeCountry)}
            trailing={<ContactActions compact name={name} address={shipTo} exactPosition={position} />}
          />
        );
      })}
      <ListRow icon="map-pin" title={t('showOnMap')} chevron onPress={openMap} />
    </Section>
  );
}

const styles = StyleSheet.create({
  contact: { paddingHorizontal: space.lg, paddingVertical: space.md },
  contactName: createFlexStyle(120),
});
