import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { getExactPosition, type MapCustomer } from '../../core/map/pins';
import { useReadOnly } from '../../hooks/account';
import { useStartOrder } from '../../hooks/use-start-order';
import { defineTexts, useTexts } from '../../i18n';
import { Button, Column, Row } from '../../ui';
import { ContactActions } from '../contact-actions';

const texts = defineTexts({
  en: { openCard: 'Open card', startOrder: 'Start order' },
  it: { openCard: 'Apri scheda', startOrder: 'Nuovo ordine' },
});

interface CustomerActionsProps {
  customer: MapCustomer;
  /** Called before another screen opens, so that an enclosing sheet can close. */
  onLeave?: () => void;
}

/** Call, Email, Navigate, Open card and Start order. */
export function CustomerActions({ customer, onLeave }: CustomerActionsProps) {
  const { ref, name, phone, email, pin } = customer;
  const t = useTexts(texts);
  const navigation = useNavigation();
  const startOrder = useStartOrder();
  const isReadOnly = useReadOnly();

  function handleOpenCard() {
    onLeave?.();
    navigation.navigate('Customer', { customer: ref });
  }

  function handleStartOrder() {
    onLeave?.();
    startOrder(ref);
  }

  return (
    <Column gap="sm">
      <ContactActions
        name={name}
        phone={phone}
        email={email}
        address={customer}
        exactPosition={getExactPosition(pin)}
      />
      <Row gap="sm" wrap>
        <Button label={t('openCard')} onPress={handleOpenCard} style={styles.button} />
        <Button label={t('startOrder')} disabled={isReadOnly} onPress={handleStartOrder} style={styles.button} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
