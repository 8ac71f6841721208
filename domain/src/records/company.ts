import { z } from 'zod';
import { address } from './customers';
import * as f from './fields';

export const roles = ['manager', 'agent', 'customer'] as const;
export const staffRoles = ['manager', 'agent'] as const;

/** Who uses the app. Admins work in the back office only. */
export type Role = (typeof roles)[number];

/** The company's settings that devices need. */
export const company = {
  code: f.code,
  name: f.name,
  vatNumber: f.code,
  ...address,
  email: f.name,
  phone: f.name,
  /** The logo is stored and served like an item's picture. */
  logoHash: f.code,
  currency: f.code,
  timeZone: f.code,
  defaultVatRate: f.percent,
  /** How far staff may go below a list or base price. */
  maxDiscountPct: f.percent,
  /** The price lists that an agent may give to a new customer; empty for all of them. */
  assignablePriceLists: f.json(z.array(f.code.schema)),
};
export type Company = f.RowOf<typeof company>;
