import { randomUUID } from 'node:crypto';
import { createLogger } from '@aco/server/create-logger';
import { getExportChannel } from '@aco/server/erp/connections/export-channel';
import { findTrytonConnection, TRYTON_OFFICE_PATH } from '@aco/server/erp/tryton/connections';
import { expect, onTestFinished, test } from 'vitest';
import { createOfficeClient } from '../../support/office-client';
import { useSharedEnvironment } from '../../support/use-shared-environment';
import { MOCK_PASSWORD, startTrytonMock } from './tryton-mock';

const logLines: string[] = [];
const log = createLogger('trace', { write: (line) => logLines.push(line) });
const getEnvironment = useSharedEnvironment({ feeds: {}, context: { log } });

async function openOffice() {
  const { context, createCompany } = getEnvironment();
  const { company, createUser } = await createCompany(`c${randomUUID().slice(0, 8)}`, 'Acme Srl', {});
  const office = await createOfficeClient(await createUser('admin'));
  const tryton = await startTrytonMock();
  onTestFinished(tryton.stop);
  return {
    office,
    tryton,
    submitSettings: (changes = {}) => office.submitForm(TRYTON_OFFICE_PATH, { ...tryton.settings, ...changes }),
    findConnection: () => findTrytonConnection(context.db, company.id),
    getChannel: () => getExportChannel(context.db, company.id),
  };
}

test('saving a working connection makes Tryton the export channel', async () => {
  const { submitSettings, getChannel } = await openOffice();
  expect((await submitSettings()).html).toContain('Connected to Acme in Tryton');
  expect(await getChannel()).toBe('tryton');
});

test('settings that fail the check are not saved', async () => {
  const { submitSettings, findConnection } = await openOffice();
  expect((await submitSettings({ password: 'incorrect' })).html).toContain(
    'Tryton refused the user name or the password',
  );
  expect(await findConnection()).toBeUndefined();
});

test('the check names a missing module', async () => {
  const { tryton, submitSettings } = await openOffice();
  tryton.records['ir.model.field'] = [{ id: 1, name: 'price_list' }];
  expect((await submitSettings()).html).toContain('Activate these modules in Tryton: commission.');
});

test('the check warns of tax rounding per line', async () => {
  const { office, tryton, submitSettings } = await openOffice();
  await submitSettings();
  tryton.records['account.configuration'][0].tax_rounding = 'line';
  expect((await office.submitForm(`${TRYTON_OFFICE_PATH}/check`)).html).toContain('Tryton rounds taxes per line');
});

test('an empty password keeps the saved one', async () => {
  const { submitSettings, findConnection } = await openOffice();
  await submitSettings();
  await submitSettings({ password: '', confirmsOrders: '' });
  expect(await findConnection()).toMatchObject({ password: MOCK_PASSWORD, confirmsOrders: false });
});

test('another address needs the password again', async () => {
  const { tryton, submitSettings } = await openOffice();
  await submitSettings();
  expect((await submitSettings({ url: `${tryton.url}/other`, password: '' })).html).toContain(
    'Enter the password for this address',
  );
});

test('the password appears in no page and no log line', async () => {
  const { office, tryton, submitSettings } = await openOffice();
  const pages = [
    await submitSettings({ url: tryton.url.replace('//', `//user:${MOCK_PASSWORD}@`) }),
    await submitSettings(),
  ];
  tryton.stop();
  pages.push(
    await submitSettings(),
    await office.submitForm('/office/run-now'),
    await office.getPage('/office/activity'),
  );
  expect(pages.map((page) => page.status)).toEqual([422, 200, 422, 200, 200]);
  expect(JSON.stringify([pages, logLines])).not.toContain(MOCK_PASSWORD);
});

test('Run now does not report success while Tryton is down', async () => {
  const { office, tryton, submitSettings } = await openOffice();
  await submitSettings();
  tryton.stop();
  expect((await office.submitForm('/office/run-now')).html).toContain('Some of the ERP’s data was not imported');
});

test('Tryton cannot be chosen as the export channel before it is set up', async () => {
  const { office, getChannel } = await openOffice();
  await office.submitForm('/office/connections/export-channel', { channel: 'tryton' });
  expect(await getChannel()).toBe('directory');
});

test('disconnecting deletes the settings and returns orders to the directory', async () => {
  const { office, submitSettings, findConnection, getChannel } = await openOffice();
  await submitSettings();
  await office.submitForm(`${TRYTON_OFFICE_PATH}/disconnect`);
  expect(await findConnection()).toBeUndefined();
  expect(await getChannel()).toBe('directory');
});
