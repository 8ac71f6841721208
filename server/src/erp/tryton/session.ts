import { z } from 'zod';
import type { Language } from '../../i18n/languages';
import { logIn, type TrytonClient } from './rpc/client';
import { codeRecord, idRecord, nameRecord } from './rpc/values';
import type { TrytonSettings } from './tables';
import { TrytonError } from './tryton-error';

/** A client, with the properties of the Tryton installation that the connector depends on. */
export interface TrytonSession {
  client: TrytonClient;
  company: { id: number; name: string; partyId: number; currencyId: number };
  /** Where sales ship from: the user's current warehouse, or else the oldest. */
  warehouseId: number | null;
  customerCategoryId: number | null;
  /** The number of decimals of a unit price. */
  priceDigits: number;
  /** The language of Tryton's own error messages, which the connector's rejection reasons follow. */
  language: Language;
}

const saleFieldsByModule = { sale_price_list: 'price_list', commission: 'agent' };

const permissionsByModel = {
  'party.party': 'create',
  'sale.sale': 'create',
  'product.product': 'read',
  'product.price_list': 'read',
  'stock.move': 'read',
  'account.invoice': 'read',
  'account.move.line': 'read',
  'commission.agent.selection': 'create',
  commission: 'read',
} as const;

/** Modules are detected by their fields, because only an administrator may list them. */
async function checkModules(client: TrytonClient): Promise<void> {
  const fields = await client.search(
    'ir.model.field',
    [['model.model', '=', 'sale.sale']],
    idRecord.extend(nameRecord.shape),
  );
  const missingModules = Object.entries(saleFieldsByModule)
    .filter(([, fieldName]) => !fields.some((field) => field.name === fieldName))
    .map(([moduleName]) => moduleName);
  if (missingModules.length > 0) throw new TrytonError('missing-modules', missingModules.join(', '));
}

/** Tryton reports a missing permission as a business error, which would otherwise reject every order. */
async function checkAccess(client: TrytonClient): Promise<void> {
  const accessSchema = z.record(z.string(), z.object({ read: z.coerce.boolean(), create: z.coerce.boolean() }));
  const access = await client.call('ir.model.access.get_access', [Object.keys(permissionsByModel)], accessSchema);
  const deniedModels = Object.entries(permissionsByModel)
    .filter(([model, permission]) => !access[model]?.[permission])
    .map(([model]) => model);
  if (deniedModels.length > 0) throw new TrytonError('missing-access', deniedModels.join(', '));
}

async function readCompany(client: TrytonClient, expectedCurrency: string): Promise<TrytonSession['company']> {
  const id = client.userContext.company;
  if (typeof id !== 'number') throw new TrytonError('missing-company');
  const schema = z.object({
    'party.': idRecord.extend(nameRecord.shape),
    'currency.': idRecord.extend(codeRecord.shape),
  });
  const { 'party.': party, 'currency.': currency } = await client.readOne('company.company', id, schema);
  if (currency.code !== expectedCurrency) throw new TrytonError('other-currency', currency.code);
  return { id, name: party.name, partyId: party.id, currencyId: currency.id };
}

async function findWarehouseId(client: TrytonClient): Promise<number | null> {
  if (typeof client.userContext.warehouse === 'number') return client.userContext.warehouse;
  const [warehouse] = await client.search('stock.location', [['type', '=', 'warehouse']], idRecord);
  return warehouse?.id ?? null;
}

async function getCategoryId(client: TrytonClient, name: string): Promise<number> {
  const [category] = await client.search('party.category', [['name', '=', name]], idRecord);
  if (!category) throw new TrytonError('unknown-category', name);
  return category.id;
}

async function readPriceDigits(client: TrytonClient): Promise<number> {
  // `digits` is JSON text such as `[16, 4]`.
  const schema = z.object({ unit_price: z.object({ digits: z.string() }) });
  const fields = await client.call('sale.line.fields_get', [['unit_price']], schema);
  return z.tuple([z.int(), z.int()]).parse(JSON.parse(fields.unit_price.digits))[1];
}

/** Logs in, checks that the installation suits a company that works in `currency`, runs `work` and logs out. */
export async function withTrytonSession<Result>(
  settings: TrytonSettings,
  currency: string,
  work: (session: TrytonSession) => Result | Promise<Result>,
): Promise<Result> {
  const client = await logIn(settings);
  try {
    await checkModules(client);
    await checkAccess(client);
    return await work({
      client,
      company: await readCompany(client, currency),
      warehouseId: await findWarehouseId(client),
      customerCategoryId: settings.customerCategory ? await getCategoryId(client, settings.customerCategory) : null,
      priceDigits: await readPriceDigits(client),
      language: client.userContext.language === 'it' ? 'it' : 'en',
    });
  } finally {
    await client.logOut();
  }
}
