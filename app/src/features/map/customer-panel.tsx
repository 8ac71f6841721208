import { formatAddress } from '@aco/domain/contact-links';
import type { MapCustomer } from '../../core/map/pins';
import { useProfile, useReadOnly } from '../../hooks/account';
import { useTexts } from '../../i18n';
import { Badge, Button, Row } from '../../ui';
import { OverdueBadge } from '../../widgets/customer-status';
import { CustomerActions } from '../../widgets/map/customer-actions';
import { MapPanel } from './map-panel';
import { mapTexts } from './texts';
import type { PinPlacement } from './use-pin-placement';

interface CustomerPanelProps {
  customer: MapCustomer;
  placement: PinPlacement;
  onClose: () => void;
}

export function CustomerPanel({ customer, placement, onClose }: CustomerPanelProps) {
  const { name, pin, overdue } = customer;
  const t = useTexts(mapTexts);
  const isReadOnly = useReadOnly();
  const { country } = useProfile().company;

  if (placement.hint) {
    const saveButton = (
      <Button variant="primary" label={t('savePin')} loading={placement.save.isRunning} onPress={placement.save.run} />
    );
    return (
      <MapPanel
        key="placement"
        title={name}
        subtitle={t(placement.hint)}
        footer={saveButton}
        onClose={placement.cancel}
      />
    );
  }
  return (
    <MapPanel key={customer.ref} title={name} subtitle={formatAddress(customer, country)} onClose={onClose}>
      <Row gap="xs" wrap>
        <Badge icon={pin ? 'map-pin' : 'map-pin-off'} label={t(pin?.precision ?? 'notOnMap')} />
        {overdue && <OverdueBadge />}
      </Row>
      <CustomerActions customer={customer} />
      <Button
        variant="plain"
        icon="locate-fixed"
        label={t('setPin')}
        disabled={isReadOnly}
        loading={placement.start.isRunning}
        onPress={placement.start.run}
      />
    </MapPanel>
  );
}
