import type { ApiKey } from '../../erp/connections/tables';
import { Badge, Button, DescriptionList, Hint, Section } from '../kit/blocks';
import { Checkbox, CopyField, FieldGrid, Form, InputField, SelectField, type SelectOption } from '../kit/form';
import { Page } from '../kit/page';
import { Table, type Column } from '../kit/table';
import { useFormats, usePageState, useTexts } from '../page-state';
import type { OfficeConnector } from './connectors';
import { connectionTexts } from './texts';

export const CONNECTIONS_PATH = '/office/connections';

export const builtInChannels = ['directory', 'http'] as const;

export interface ConnectorState {
  connector: OfficeConnector;
  isConfigured: boolean;
}

export interface ConnectionState {
  connectors: ConnectorState[];
  exportChannel: string;
  inDirectory: string;
  outDirectory: string;
  publicUrl: string;
  keys: ApiKey[];
  /** Set only on the first page after a key was created. */
  newSecret: string | null;
}

export const listConnectorChannels = (connectors: ConnectorState[]): SelectOption[] =>
  connectors.flatMap(({ connector: { exportChannel, title }, isConfigured }) =>
    exportChannel && isConfigured ? [{ value: exportChannel, label: title }] : [],
  );

function ConnectorSection({ connectors }: ConnectionState) {
  const texts = useTexts(connectionTexts);
  const { language } = usePageState();
  const columns: Column<ConnectorState>[] = [
    {
      header: texts.connector,
      render: ({ connector, isConfigured }) => (
        <>
          <a href={connector.officePath}>{connector.title}</a>{' '}
          {isConfigured && <Badge tone="good">{texts.configured}</Badge>}
          <Hint>{connector.summary[language]}</Hint>
        </>
      ),
    },
  ];
  return (
    <Section title={texts.connectorsTitle}>
      <Table label={texts.connectorsTitle} columns={columns} rows={connectors} />
    </Section>
  );
}

function ApiKeySection({ keys, publicUrl, exportChannel }: ConnectionState) {
  const texts = useTexts(connectionTexts);
  const { formatInstant } = useFormats();
  const renderRevokeForm = (key: ApiKey) => (
    <Form action={`${CONNECTIONS_PATH}/keys/${key.id}/revoke`}>
      <Button variant="danger" aria-label={texts.revokeKey(key.name)}>
        {texts.revoke}
      </Button>
    </Form>
  );
  const columns: Column<ApiKey>[] = [
    { header: texts.keyName, render: (key) => key.name },
    { header: texts.createdAt, render: (key) => formatInstant(key.createdAt) },
    { header: texts.lastUsedAt, render: (key) => (key.lastUsedAt ? formatInstant(key.lastUsedAt) : texts.never) },
    {
      header: texts.access,
      render: (key) => (key.revokedAt ? <Badge tone="neutral">{texts.revoked}</Badge> : renderRevokeForm(key)),
    },
  ];
  return (
    <Section title={texts.keysTitle} intro={texts.keysIntro}>
      <DescriptionList
        entries={[
          [texts.address, <code>{publicUrl}/erp/</code>],
          [texts.reference, <a href="/openapi.json">openapi.json</a>],
        ]}
      />
      {keys.length > 0 && <Table label={texts.keysTitle} columns={columns} rows={keys} />}
      <Form action={`${CONNECTIONS_PATH}/keys`}>
        <FieldGrid>
          <InputField
            label={texts.newKeyName}
            hint={texts.newKeyHint}
            name="name"
            maxLength={100}
            autocomplete="off"
            required
          />
        </FieldGrid>
        {exportChannel === 'directory' && <Checkbox label={texts.useForExport} name="useForExport" checked />}
        <Button>{texts.createKey}</Button>
      </Form>
    </Section>
  );
}

export function ConnectionsPage(state: ConnectionState) {
  const texts = useTexts(connectionTexts);
  const channelOptions = [
    ...builtInChannels.map((value) => ({ value, label: texts.channels[value] })),
    ...listConnectorChannels(state.connectors),
  ];
  return (
    <Page title={texts.title} intro={texts.intro}>
      {state.newSecret && (
        <Section>
          <CopyField label={texts.newKey} value={state.newSecret} hint={texts.newKeyNotice} />
        </Section>
      )}
      <ConnectorSection {...state} />
      <Section title={texts.exportTitle} intro={texts.exportIntro}>
        <Form action={`${CONNECTIONS_PATH}/export-channel`}>
          <div class="field-with-button">
            <SelectField label={texts.channel} name="channel" value={state.exportChannel} options={channelOptions} />
            <Button>{texts.save}</Button>
          </div>
        </Form>
      </Section>
      <Section title={texts.directoryTitle} intro={texts.directoryIntro}>
        <DescriptionList
          entries={[
            [texts.inDirectory, <code>{state.inDirectory}</code>],
            [texts.outDirectory, state.exportChannel === 'directory' && <code>{state.outDirectory}</code>],
          ]}
        />
      </Section>
      <ApiKeySection {...state} />
    </Page>
  );
}
