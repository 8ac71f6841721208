import { companies, type StoredCompany } from '../companies/tables';
import type { Db } from '../db/connect';
import { InputError } from '../input-error';

export async function selectCompany(db: Db, code: string | undefined): Promise<StoredCompany> {
  const allCompanies = await db.select().from(companies).orderBy(companies.code);
  if (allCompanies.length === 0) throw new InputError('No company exists. Create one with: admin company add');

  const [company, ...others] = allCompanies.filter((candidate) => code === undefined || candidate.code === code);
  if (company && others.length === 0) return company;
  throw new InputError(`--company must be one of: ${allCompanies.map((candidate) => candidate.code).join(', ')}`);
}
