import { eq } from 'drizzle-orm';
import type { Db } from '../db/connect';
import { companies, type StoredCompany } from './tables';

export async function getCompany(db: Db, companyId: number): Promise<StoredCompany> {
  const [company] = await db.select().from(companies).where(eq(companies.id, companyId));
  if (!company) throw new Error(`No company has id ${companyId}`);
  return company;
}
