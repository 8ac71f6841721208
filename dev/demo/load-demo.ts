import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { dayIn } from '@aco/domain/days';
import { addUser } from '@aco/server/auth/add-user';
import { users } from '@aco/server/auth/tables';
import { addCompany } from '@aco/server/companies/add-company';
import { getCompany } from '@aco/server/companies/get-company';
import { companies, type StoredCompany } from '@aco/server/companies/tables';
import type { Context } from '@aco/server/context';
import { orders } from '@aco/server/db/tables';
import { importBatch } from '@aco/server/erp/import/import-batch';
import { storeImage } from '@aco/server/media/store-image';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { demoAccounts } from './accounts';
import { demoCompany, logoSvg } from './company';
import { defaultOptions, type DemoOptions, type DemoSize } from './options';
import { addDemoOrders } from './orders';
import { writeDemoFeeds } from './write-feeds';

async function ensureCompany(context: Context): Promise<StoredCompany> {
  const [existing] = await context.db.select().from(companies).where(eq(companies.code, demoCompany.code));
  if (existing) return existing;

  const company = await addCompany(context, demoCompany);
  const logo = await storeImage(context, company, await sharp(Buffer.from(logoSvg)).png().toBuffer());
  if (!logo.ok) throw new Error(`The demo logo was refused: ${logo.problem}`);
  await context.db.update(companies).set({ logoHash: logo.hash }).where(eq(companies.id, company.id));
  return getCompany(context.db, company.id);
}

async function importFeeds(context: Context, company: StoredCompany, options: DemoOptions): Promise<void> {
  const feedDirectory = await mkdtemp(join(tmpdir(), 'aco-demo-'));
  try {
    writeDemoFeeds(feedDirectory, options);
    // Another day or size can withdraw enough rows for the batch to be held.
    const { status, problems } = await importBatch(context, company, [feedDirectory], { confirm: true });
    if (status !== 'published' || problems.length > 0) {
      throw new Error(`The demo import was ${status}, with problems ${JSON.stringify(problems.slice(0, 5))}`);
    }
  } finally {
    await rm(feedDirectory, { recursive: true });
  }
}

async function ensureUsers(context: Context, company: StoredCompany) {
  const listUsers = () => context.db.select().from(users).where(eq(users.companyId, company.id));
  const existingEmails = (await listUsers()).map((user) => user.email);
  const missingAccounts = demoAccounts.filter((account) => !existingEmails.includes(account.email));
  await Promise.all(missingAccounts.map((account) => addUser(context, company, { ...account, language: 'en' })));
  return listUsers();
}

/** Creates the demo company, or brings its ERP data up to today. What users have entered is kept. */
export async function loadDemo(context: Context, size: Partial<DemoSize> = {}) {
  const company = await ensureCompany(context);
  const options = { ...defaultOptions, ...size, today: dayIn(company.timeZone, context.now()) };
  await importFeeds(context, company, options);
  const demoUsers = await ensureUsers(context, company);
  const orderCount = await context.db.$count(orders, eq(orders.companyId, company.id));
  if (orderCount === 0) await addDemoOrders(context, company, demoUsers, options);
  return { company, accounts: demoAccounts };
}
