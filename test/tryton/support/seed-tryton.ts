import { dayIn } from '@aco/domain/days';
import { createAdminClient } from './admin-client';
import { seedAccounting } from './seed-accounting';
import { seedCatalog } from './seed-catalog';
import { seedParties } from './seed-parties';
import { seedTransactions } from './seed-transactions';

/** The connector's user, which has only the groups that the documentation asks for. */
export const connectorLogin = { username: 'field-sales', password: 'quick-brown-fxe123' };

async function createCompanyAndUser(address) {
  const admin = await createAdminClient(address);
  const company = await admin.create('company.company', {
    party: await admin.create('party.party', { code: 'ACME', name: 'Acme Srl' }),
    currency: await admin.create('currency.currency', { name: 'Euro', code: 'EUR', symbol: '€' }),
    cancel_invoice_out: true,
  });
  const membership = { companies: [['add', [company]]], company };
  await admin.write('res.user', await admin.getId('res.user', 'login', 'admin'), membership);

  const groupNames = ['Sales', 'Account', 'Commission Administration'];
  const groups = (await admin.search('res.group', [['name', 'in', groupNames]])).map((group) => group.id);
  const { username, password } = connectorLogin;
  await admin.create('res.user', {
    name: 'Field sales',
    login: username,
    password,
    groups: [['add', groups]],
    ...membership,
  });
  return company;
}

/** Fills an empty Tryton database, and returns the ids of what it created. */
export async function seedTryton(address: { url: string; database: string }) {
  const company = await createCompanyAndUser(address);
  // A new session has the company in its context.
  const admin = await createAdminClient(address);
  const today = dayIn('UTC', new Date());
  const accounting = await seedAccounting(admin, company, today);
  const catalog = await seedCatalog(admin, accounting);
  const parties = await seedParties(admin, { ...accounting, ...catalog });
  const seed = { company, today, ...accounting, ...catalog, ...parties };
  await seedTransactions(admin, seed);
  return seed;
}
