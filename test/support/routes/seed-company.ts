import { randomUUID } from 'node:crypto';
import { addUser } from '@aco/server/auth/add-user';
import { startSession } from '@aco/server/auth/sessions';
import { officeSessions } from '@aco/server/auth/tables';
import { createSecret, hashSecret } from '@aco/server/auth/tokens';
import { companies } from '@aco/server/companies/tables';
import { createApiKey, listApiKeys } from '@aco/server/erp/connections/api-keys';
import { hashContent } from '@aco/server/media/media-store';
import { listDevices } from '@aco/server/office/accounts/account-queries';
import { eq } from 'drizzle-orm';
import { ROSSI_VAT_NUMBER, sampleCustomerDetails, UNUSED_VAT_NUMBER } from '../customer-fixtures';
import { TEST_PASSWORD, type TestEnvironment } from '../test-environment';
import { createMarkedFeeds, DOCUMENT_DAY, staffKinds, territories, type Territory } from './marked-feeds';
import { appCallerKinds, createMarkerFactory, type CallerKind, type MarkerFactory } from './markers';
import { callRoute, createRouteCaller, type RouteCaller } from './route-client';

const userFields = {
  manager: { role: 'manager' },
  agent: { role: 'agent', agentCode: 'A1' },
  otherAgent: { role: 'agent', agentCode: 'A2' },
  customer: { role: 'customer', customerCode: 'C1' },
  otherCustomer: { role: 'customer', customerCode: 'C2' },
} as const;

/** Submits an exportable order as `agent`, then a held order, a new customer and a tour, whose ids it returns. */
async function submitAgentRecords(server, agent: RouteCaller, { createText }: MarkerFactory, territory: Territory) {
  const { agentCode, customerCode, agentKind, customerKind } = territory;
  const ownStaff = ['manager', agentKind] as const;
  async function submitRecord(path: string, fields: object): Promise<string> {
    const id = randomUUID();
    const [response] = await callRoute(server, agent, `POST ${path}`, { json: { id, ...fields } });
    if (response.statusCode !== 200) throw new Error(`POST ${path} answered ${response.text}`);
    return id;
  }
  await submitRecord('/orders', {
    customerCode,
    notes: createText(`${customerCode} order notes`, [...ownStaff, customerKind]),
    lines: [{ itemCode: 'LISTED', qty: '1', unitPrice: '900.00' }],
  });
  const stop = { customer: customerCode, state: 'visited', revision: 1 };
  return {
    orderId: await submitRecord('/orders', {
      customerCode,
      number: createText(`${customerCode} order number`, [...ownStaff, customerKind]),
      exceptionReason: createText(`${customerCode} exception reason`, ownStaff),
      // Over the credit limit, so that the order's holds repeat the limit.
      lines: [{ itemCode: 'RESERVED', qty: '99999', unitPrice: '900.00' }],
    }),
    newCustomerId: await submitRecord('/customers', {
      ...sampleCustomerDetails,
      name: createText(`${agentCode} new customer`, ownStaff),
      vatNumber: agentKind === 'agent' ? UNUSED_VAT_NUMBER : ROSSI_VAT_NUMBER,
    }),
    tourId: await submitRecord('/tours', {
      date: DOCUMENT_DAY,
      revision: 1,
      deleted: false,
      stops: [{ ...stop, note: createText(`${agentCode} visit note`, ownStaff) }],
    }),
  };
}

/** Adds a company with a marker in every kind of record, and one signed-in caller of each kind. */
export async function seedCompany(environment: TestEnvironment, companyCode: string, companyDigit: number) {
  const { context, server, serverUrl } = environment;
  const factory = createMarkerFactory(companyCode, companyDigit);
  const { markers, createText, createDecimal } = factory;
  const feeds = await createMarkedFeeds(factory, `#00000${companyDigit}`);
  const companyName = createText('company name', appCallerKinds);
  const { company, importFeeds } = await environment.createCompany(companyCode, companyName, feeds);
  const pictureHash = await hashContent(feeds['images/RESERVED.png'] as Buffer);
  const maxDiscountPct = createDecimal('discount limit', staffKinds, 4, 6);
  await context.db.update(companies).set({ maxDiscountPct, logoHash: pictureHash }).where(eq(companies.id, company.id));

  const getCredentials = (name: string) => ({
    serverUrl,
    email: `${name.toLowerCase()}@${companyCode}.example`,
    password: TEST_PASSWORD,
  });
  const createBearerCaller = (kind: CallerKind, token: string) =>
    createRouteCaller(server, { companyCode, kind, token });

  const admin = await addUser(context, company, { ...getCredentials('admin'), role: 'admin' });
  const officeSecret = createSecret();
  const officeSession = { secretHash: hashSecret(officeSecret), userId: admin.id, expiresAt: new Date('2100-01-01') };
  /** Undoes a sign-out, without the cost of checking a password. */
  const restoreOfficeSession = () => context.db.insert(officeSessions).values(officeSession).onConflictDoNothing();
  await restoreOfficeSession();

  await createApiKey(context, company.id, createText('API key name', []));
  const [spareKey] = await listApiKeys(context.db, company.id);
  const callers: Record<string, RouteCaller> = {
    admin: await createRouteCaller(server, { companyCode, kind: 'admin' }, { office_session: officeSecret }),
    apiKey: await createBearerCaller('apiKey', await createApiKey(context, company.id, 'ERP')),
  };
  for (const kind of appCallerKinds) {
    const user = await addUser(context, company, { ...getCredentials(kind), ...userFields[kind] });
    callers[kind] = await createBearerCaller(kind, (await startSession(context, user, 'Phone')).accessToken);
  }

  const spareUserInput = { email: getCredentials('spare').email, name: createText('account name', []) };
  const spareUser = await addUser(context, company, { ...spareUserInput, role: 'manager' });
  await startSession(context, spareUser, createText('device name', []));
  const [spareDevice] = await listDevices(context, spareUser);

  const agentRecordIds = await submitAgentRecords(server, callers.agent, factory, territories[0]);
  await submitAgentRecords(server, callers.otherAgent, factory, territories[1]);
  const { runId: heldRunId } = await importFeeds({
    item_specs: [{ item_code: 'LISTED', label: createText('held row', []), value: 'Value' }],
  });

  const files = [{ name: 'warehouses.partial.csv', content: `code,name\nW2,${createText('uploaded row', [])}\n` }];
  const uploadResponses = await callRoute(server, callers.admin, 'POST /office/imports/uploads', { files });
  const [uploadId, jobId] = uploadResponses.map(({ headers }) => String(headers.location).split('/').at(-1));

  const targets = {
    ...agentRecordIds,
    userId: spareUser.id,
    userEmail: spareUser.email,
    deviceId: spareDevice.id,
    apiKeyId: spareKey.id,
    heldRunId,
    uploadId,
    jobId,
    pictureHash,
    attachmentHash: await hashContent(Buffer.from(feeds['attachments/RESERVED/sheet.txt'] as string)),
  };
  return { company, feeds, markers, callers, targets, importFeeds, getCredentials, restoreOfficeSession };
}

export type SeededCompany = Awaited<ReturnType<typeof seedCompany>>;
/** The records that requests name. The order, new customer and tour are those of the caller `agent`. */
export type RouteTargets = SeededCompany['targets'];
