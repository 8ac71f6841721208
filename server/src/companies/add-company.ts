import { company } from '@aco/domain/records/company';
import * as f from '@aco/domain/records/fields';
import Big from 'big.js';
import { z } from 'zod';
import type { Context } from '../context';
import { InputError } from '../input-error';
import { companies, exportFormats, type StoredCompany } from './tables';

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

const percentage = f.percent.schema.refine(
  (value) => Big(value).gte(0) && Big(value).lte(100),
  'Expected a percentage from 0 to 100',
);

export const companySettings = z.object({
  ...f.shapeOf(company),
  // The code is also the name of the company's directory.
  code: z.string().regex(/^[a-z0-9][a-z0-9_-]{0,39}$/, 'Expected 1 to 40 lower-case letters, digits, - or _'),
  name: f.name.schema.refine((name) => name.trim(), 'Expected a name'),
  country: z.string().regex(/^[A-Z]{2}$/, 'Expected an ISO 3166 country code, such as IT'),
  currency: z.string().regex(/^[A-Z]{3}$/, 'Expected an ISO 4217 currency code, such as EUR'),
  timeZone: z.string().refine(isTimeZone, 'Expected an IANA time zone, such as Europe/Rome'),
  defaultVatRate: percentage,
  maxDiscountPct: percentage,
  exportFormat: z.enum(exportFormats),
});

export type CompanySettings = z.infer<typeof companySettings>;
export type CompanyInput = Pick<CompanySettings, 'code' | 'name'> & Partial<CompanySettings>;

const defaultSettings: Omit<CompanySettings, 'code' | 'name'> = {
  vatNumber: '',
  address: '',
  city: '',
  postcode: '',
  province: '',
  country: 'IT',
  email: '',
  phone: '',
  logoHash: '',
  currency: 'EUR',
  timeZone: 'Europe/Rome',
  defaultVatRate: '22',
  maxDiscountPct: '100',
  assignablePriceLists: [],
  exportFormat: 'json',
};

/** Throws a `ZodError` if `input` is invalid, and an `InputError` if its code is in use. */
export async function addCompany({ db }: Context, input: CompanyInput): Promise<StoredCompany> {
  const settings = companySettings.parse({ ...defaultSettings, ...input });
  const [added] = await db.insert(companies).values(settings).onConflictDoNothing().returning();
  if (!added) throw new InputError(`A company with code ${settings.code} already exists`);
  return added;
}
