import { useProfile } from '../../hooks/account';
import { useTexts } from '../../i18n';
import { Badge, Column, Row, Screen, Text } from '../../ui';
import { CustomerLedgerLinks } from '../../widgets/customer-ledger-links';
import { SettingsSection } from './settings-section';
import { SignOutButton } from './sign-out-button';
import { SyncSection } from './sync-section';
import { accountTexts } from './texts';

export function AccountScreen() {
  const t = useTexts(accountTexts);
  const { user, company } = useProfile();
  return (
    <Screen title={t('title')} maxContentWidth={640}>
      <Column gap="sm">
        <Column>
          <Text variant="title">{user.name || user.email}</Text>
          {user.name !== '' && user.name !== user.email && <Text color="muted">{user.email}</Text>}
        </Column>
        <Row gap="sm" wrap>
          <Badge tone="accent" label={t(user.role)} />
          <Badge label={company.name} />
        </Row>
      </Column>
      {user.role === 'customer' && <CustomerLedgerLinks customerCode={user.customerCode} />}
      <SyncSection />
      <SettingsSection />
      <SignOutButton />
    </Screen>
  );
}
