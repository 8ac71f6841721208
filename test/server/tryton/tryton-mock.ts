import { encodeDecimal } from '@aco/server/erp/tryton/rpc/values';
import { startRpcServer } from '../../support/rpc-server';

export const MOCK_PASSWORD = 'secret-tryton-password';

const unit = { id: 1, symbol: 'u', factor: 1, rounding: 1 };

export const buildProduct = (id: number, code = `P${id}`) => ({
  id,
  code,
  name: `Product ${id}`,
  description: null,
  type: 'goods',
  account_category: 1,
  sale_price_uom: encodeDecimal('8'),
  'default_uom.': unit,
  'sale_uom.': unit,
  'categories.': [],
  'identifiers.': [],
});

const party = {
  id: 2,
  code: 'C0042',
  name: 'Rossi Srl',
  email: '',
  phone: '',
  mobile: '',
  sale_price_list: null,
  customer_tax_rule: null,
  addresses: [],
  'customer_tax_rule.': null,
  'customer_payment_term.': null,
  'tax_identifier.': null,
  'identifiers.': [],
  'addresses.': [],
};

/**
 * Starts the least Tryton that an exchange needs, for testing failures. Every sale totals 24.00 + 5.28, and a search
 * filters only by id and reference. What the calls mean is tested against the real Tryton, in `test/tryton`.
 */
export async function startTrytonMock() {
  const records = {
    'ir.model.field': [
      { id: 1, name: 'price_list' },
      { id: 2, name: 'agent' },
    ],
    'company.company': [{ id: 1, 'party.': { id: 1, name: 'Acme in Tryton' }, 'currency.': { id: 1, code: 'EUR' } }],
    'account.configuration': [{ id: 1, tax_rounding: 'document' }],
    'sale.configuration': [{ id: 1, sale_price_list: null }],
    'product.product': [buildProduct(1, 'VT-120')],
    'party.party': [party],
    'sale.sale': [],
  };
  const sales = records['sale.sale'];

  const createTransition =
    (state: string) =>
    ([id]) =>
      Object.assign(sales[id - 1], { state });
  const handlers = {
    'common.db.login': () => [1, 'session-key'],
    'common.db.logout': () => null,
    'model.res.user.get_preferences': () => ({ company: 1 }),
    'model.ir.model.access.get_access': (models) =>
      Object.fromEntries(models.map((model) => [model, { read: 1, create: 1 }])),
    'model.sale.line.fields_get': () => ({ unit_price: { digits: '[16, 4]' } }),
    'model.sale.line.on_change': () => [{ taxes: { add: [[0, { id: 1 }]] } }],
    'model.sale.sale.on_change': () => [{ tax_amount: encodeDecimal('220000') }],
    'model.sale.sale.write': ([id], values) => Object.assign(sales[id - 1], values),
    'model.sale.sale.quote': createTransition('quotation'),
    'model.sale.sale.confirm': createTransition('processing'),
    'model.sale.sale.cancel': createTransition('cancelled'),
    'model.sale.sale.create'([{ reference }]) {
      const id = sales.length + 1;
      sales.push({
        id,
        reference,
        number: `S${id}`,
        state: 'draft',
        untaxed_amount: encodeDecimal('24'),
        tax_amount: encodeDecimal('5.28'),
      });
      return [id];
    },
  };

  function getResult({ method, params }) {
    if (method in handlers) return handlers[method](...params);
    const [, model, operation] = /^model\.(.+)\.(read|search_read)$/.exec(method);
    const rows = records[model] ?? [];
    if (operation === 'read') return rows.filter((row) => params[0].includes(row.id));
    const [[domain, [, , afterId]], , limit] = params;
    const references = domain.find(([field]) => field === 'reference')?.[2];
    return rows
      .filter((row) => row.id > afterId && (!references || references.includes(row.reference)))
      .slice(0, limit);
  }

  const server = await startRpcServer(async ({ body }) => {
    const isRefused = body.method === 'common.db.login' && body.params[1].password !== MOCK_PASSWORD;
    return isRefused ? new Response('', { status: 401 }) : Response.json({ id: body.id, result: getResult(body) });
  });
  return {
    ...server,
    records,
    sales,
    /** The next call of `method` raises `error` and has no effect. */
    raiseOnce: (method: string, error: unknown[]) =>
      server.interceptOnce(method, () => Response.json({ id: 1, error })),
    settings: {
      url: server.url,
      database: 'acme',
      username: 'field-sales',
      password: MOCK_PASSWORD,
      customerCategory: '',
      confirmsOrders: true,
    },
  };
}
