import type { StoredUser } from '../../auth/tables';
import { Badge, Button, ButtonLink, EmptyState, Notice, Section } from '../kit/blocks';
import { CopyField, Form } from '../kit/form';
import { Page } from '../kit/page';
import { Table, type Column } from '../kit/table';
import { useFormats, usePageState, useTexts } from '../page-state';
import { AccountForm, type AccountFormState } from './account-form';
import type { Device } from './account-queries';
import { accountTexts } from './texts';

const deliveryTones = { sent: 'good', failed: 'warn', disabled: 'info' } as const;

export interface PasswordLink {
  url: string;
  delivery: keyof typeof deliveryTones;
}

export const getAccountPath = (userId: string): string => `/office/accounts/${userId}`;

export function AccountBadge({ user }: { user: StoredUser }) {
  const { states } = useTexts(accountTexts);
  if (user.disabled) return <Badge tone="neutral">{states.disabled}</Badge>;
  return user.passwordHash ? <Badge tone="good">{states.active}</Badge> : <Badge tone="info">{states.invited}</Badge>;
}

function DeviceSection({ devices }: { devices: Device[] }) {
  const texts = useTexts(accountTexts);
  const { formatInstant, formatNumber } = useFormats();
  const columns: Column<Device>[] = [
    { header: texts.device, render: (device) => device.deviceName || texts.unnamedDevice },
    { header: texts.orderSeries, render: (device) => device.orderSeries },
    { header: texts.signedIn, render: (device) => formatInstant(device.createdAt) },
    { header: texts.lastSync, render: (device) => device.lastSyncAt && formatInstant(device.lastSyncAt) },
    { header: texts.pendingCount, numeric: true, render: (device) => formatNumber(device.pendingCount) },
    {
      header: texts.access,
      numeric: true,
      render: (device) => (
        <ButtonLink variant="danger" href={`${getAccountPath(device.userId)}/devices/${device.id}/revoke`}>
          {texts.revoke}
        </ButtonLink>
      ),
    },
  ];
  return (
    <Section title={texts.devices}>
      {devices.length > 0 ? (
        <Table label={texts.devices} columns={columns} rows={devices} />
      ) : (
        <EmptyState text={texts.noDevices} />
      )}
    </Section>
  );
}

function AccountActions({ user }: { user: StoredUser }) {
  const texts = useTexts(accountTexts);
  const isOwnAccount = usePageState().admin?.user.id === user.id;
  const path = getAccountPath(user.id);
  if (user.disabled) {
    return (
      <Form action={`${path}/enable`}>
        <Button>{texts.enable}</Button>
      </Form>
    );
  }
  return (
    <>
      <Form action={`${path}/link`}>
        <Button>{user.passwordHash ? texts.newReset : texts.newInvitation}</Button>
      </Form>
      {!isOwnAccount && (
        <ButtonLink variant="danger" href={`${path}/disable`}>
          {texts.disable}
        </ButtonLink>
      )}
    </>
  );
}

interface AccountPageProps {
  user: StoredUser;
  form: AccountFormState;
  devices: Device[];
  link: PasswordLink | null;
}

export function AccountPage({ user, form, devices, link }: AccountPageProps) {
  const texts = useTexts(accountTexts);
  const linkLabels = user.passwordHash
    ? { label: texts.newReset, hint: texts.resetHint }
    : { label: texts.invitationLink, hint: texts.invitationHint };
  return (
    <Page
      title={user.name}
      intro={<AccountBadge user={user} />}
      parent={{ href: '/office/accounts', label: texts.title }}
      actions={<AccountActions user={user} />}
    >
      {link && (
        <Section>
          <Notice tone={deliveryTones[link.delivery]}>{texts.deliveries[link.delivery]}</Notice>
          <CopyField value={link.url} {...linkLabels} />
        </Section>
      )}
      <AccountForm action={getAccountPath(user.id)} submitLabel={texts.save} {...form} />
      {user.role !== 'admin' && <DeviceSection devices={devices} />}
    </Page>
  );
}

export function NewAccountPage({ form }: { form: AccountFormState }) {
  const texts = useTexts(accountTexts);
  return (
    <Page title={texts.newAccount} parent={{ href: '/office/accounts', label: texts.title }}>
      <AccountForm action="/office/accounts/new" submitLabel={texts.create} {...form} />
    </Page>
  );
}
