import { CONNECTIONS_PATH } from '../../../office/connections/connections-page';
import { connectionTexts } from '../../../office/connections/texts';
import { RunTable, type RunSummary } from '../../../office/imports/run-table';
import { Button, Hint, Notice, Section } from '../../../office/kit/blocks';
import { Checkbox, FieldGrid, Form, InputField } from '../../../office/kit/form';
import { Page } from '../../../office/kit/page';
import { Table } from '../../../office/kit/table';
import { useFormats, useTexts } from '../../../office/page-state';
import { TRYTON_OFFICE_PATH } from '../connections';
import type { ExportIssue, IssueCause, NetAndVat } from '../tables';
import type { VisibleSettings } from './settings-form';
import { trytonTexts } from './texts';

export interface FormState {
  settings: VisibleSettings;
  invalidFields?: PropertyKey[];
  /** Why the connection check of `settings` failed. */
  failure?: string;
}

interface TrytonPageProps extends FormState {
  isConfigured: boolean;
  issues: ExportIssue[];
  runs: RunSummary[];
}

function IssueSection({ issues }: TrytonPageProps) {
  const texts = useTexts(trytonTexts);
  const { formatMoney } = useFormats();
  const formatTotals = ({ net, vat }: NetAndVat) => texts.totals(formatMoney(net), formatMoney(vat));

  function describeCause(cause: IssueCause): string {
    switch (cause.code) {
      case 'totals-differ':
        return texts.totalsDiffer(cause.saleNumber, formatTotals(cause.expected), formatTotals(cause.actual));
      case 'sale-missing':
        return texts.saleMissing;
      case 'call-failed':
        return texts.callFailed(cause.detail);
    }
  }

  const renderIssue = ({ kind, id, label, cause }: ExportIssue) => (
    <>
      <a href={`/office/${kind}/${id}`}>{label}</a>
      <Hint>{describeCause(cause)}</Hint>
    </>
  );
  return (
    <Section title={texts.issues}>
      <Table label={texts.issues} columns={[{ header: texts.subject, render: renderIssue }]} rows={issues} />
    </Section>
  );
}

function SettingsSection({ settings, invalidFields = [], isConfigured }: TrytonPageProps) {
  const texts = useTexts(trytonTexts);
  const getFieldProps = (name: keyof typeof texts.fields) => {
    const { label, hint, error } = texts.fields[name];
    return { name, label, hint, error: invalidFields.includes(name) ? error : undefined, autocomplete: 'off' };
  };
  return (
    <Section title={texts.settings} intro={texts.settingsIntro}>
      <Form action={TRYTON_OFFICE_PATH}>
        <FieldGrid>
          <InputField {...getFieldProps('url')} type="url" value={settings.url} required />
          <InputField {...getFieldProps('database')} value={settings.database} autocapitalize="none" required />
          <InputField {...getFieldProps('username')} value={settings.username} autocapitalize="none" required />
          <InputField
            {...getFieldProps('password')}
            type="password"
            autocomplete="new-password"
            hint={isConfigured ? texts.fields.password.hint : undefined}
            required={!isConfigured}
          />
          <InputField {...getFieldProps('customerCategory')} value={settings.customerCategory} />
        </FieldGrid>
        <Checkbox label={texts.confirmsOrders} name="confirmsOrders" checked={settings.confirmsOrders} />
        <Button variant="primary">{texts.save}</Button>
      </Form>
    </Section>
  );
}

export function TrytonPage(props: TrytonPageProps) {
  const { isConfigured, failure, issues, runs } = props;
  const texts = useTexts(trytonTexts);
  const parent = { href: CONNECTIONS_PATH, label: useTexts(connectionTexts).title };
  const actions = isConfigured && (
    <>
      <Form action={`${TRYTON_OFFICE_PATH}/check`}>
        <Button>{texts.check}</Button>
      </Form>
      <Form action="/office/run-now">
        <Button>{texts.runNow}</Button>
      </Form>
    </>
  );
  return (
    <Page title="Tryton" intro={texts.summary} parent={parent} actions={actions}>
      {failure && (
        <Notice tone="bad">
          {failure} {texts.notSaved}
        </Notice>
      )}
      {issues.length > 0 && <IssueSection {...props} />}
      <SettingsSection {...props} />
      {runs.length > 0 && (
        <Section title={texts.latestRuns}>
          <RunTable runs={runs} />
        </Section>
      )}
      {isConfigured && (
        <Section title={texts.disconnect} intro={texts.disconnectIntro}>
          <Form action={`${TRYTON_OFFICE_PATH}/disconnect`}>
            <Button variant="danger">{texts.disconnect}</Button>
          </Form>
        </Section>
      )}
    </Page>
  );
}
