import { readStatement } from '../../core/documents/statement';
import { useProfile, useToday } from '../../hooks/account';
import { useQuery } from '../../hooks/use-query';
import { useTexts } from '../../i18n';
import { Badge, Column, LoadingState, Row, Screen, Text } from '../../ui';
import { LedgerSection } from './ledger-section';
import { SettingsSection } from './settings-section';
import { SignOutButton } from './sign-out-button';
import { SyncSection } from './sync-section';
import { accountTexts } from './texts';

export function AccountScreen() {
  const t = useTexts(accountTexts);
  const { user, company } = useProfile();
  const today = useToday();
  const statement = useQuery(
    async (db) => (user.role === 'customer' ? readStatement(db, user.customerCode, today) : null),
    [user, today],
  );

  // A balance that arrived after the buttons would move them from under a finger.
  if (user.role === 'customer' && !statement) {
    return (
      <Screen title={t('title')}>
        <LoadingState />
      </Screen>
    );
  }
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
      {statement && <LedgerSection customerCode={user.customerCode} statement={statement} />}
      <SyncSection />
      <SettingsSection />
      <SignOutButton />
    </Screen>
  );
}
