import { encodeDecimal } from '@aco/server/erp/tryton/rpc/values';
import type { AdminClient } from './admin-client';

async function createUnits(admin: AdminClient) {
  const category = await admin.getId('product.uom.category', 'name', 'Units');
  const box = { name: 'Box of 12', symbol: 'box', category, factor: 12, rate: 0.083333333333, rounding: 1, digits: 0 };
  return {
    piece: await admin.getId('product.uom', 'symbol', 'u'),
    kilogram: await admin.getId('product.uom', 'symbol', 'kg'),
    box: await admin.create('product.uom', box),
  };
}

async function createPriceLists(admin: AdminClient, products: Record<string, number>, foodCategory: number) {
  const createList = (name: string, lines: object[], values = {}) =>
    admin.create('product.price_list', { name, lines: [['create', lines]], ...values });
  return {
    wholesale: await createList('Wholesale', [
      { product: products['VT-120'], quantity: 10, formula: 'unit_price * 0.7' },
      { category: foodCategory, quantity: 30, formula: 'unit_price * 0.65 * 0.9' },
      { quantity: 100, formula: 'unit_price * 0.75' },
      { formula: 'unit_price * 0.8' },
    ]),
    bySaleUnit: await createList(
      'By sale unit',
      [
        { product: products.WINE, quantity: 5, formula: 'list_price - 0.35' },
        { product: products.CHEESE, quantity: 2.5, formula: 'unit_price / 1.15' },
        { product: products.CHEESE, quantity: 1, formula: 'unit_price * 0.97' },
      ],
      { unit: 'product_sale' },
    ),
    taxIncluded: await createList(
      'Retail',
      [
        { quantity: 24, formula: 'unit_price * 1.2' },
        { category: foodCategory, formula: 'unit_price * 1.35' },
      ],
      { tax_included: true },
    ),
  };
}

export async function seedCatalog(admin: AdminClient, { accounts, taxes }) {
  const units = await createUnits(admin);

  async function createCategory(name: string, tax: number) {
    const accountCategory = await admin.create('product.category', {
      name: `${name} accounts`,
      accounting: true,
      account_revenue: accounts.revenue,
      account_expense: accounts.expense,
      customer_taxes: [['add', [tax]]],
    });
    const id = await admin.create('product.category', { name });
    return { id, values: { account_category: accountCategory, categories: [['add', [id]]] } };
  }
  const hardware = await createCategory('Hardware', taxes.standard);
  const food = await createCategory('Food', taxes.reduced);

  const templateDefaults = {
    type: 'goods',
    salable: true,
    default_uom: units.piece,
    sale_uom: units.piece,
    ...hardware.values,
  };
  const products: Record<string, number> = {};
  async function createProduct(code: string, name: string, price: string, values = {}) {
    const template = await admin.create('product.template', {
      ...templateDefaults,
      name,
      list_price: encodeDecimal(price),
      products: [],
      ...values,
    });
    products[code] = await admin.create('product.product', { template, suffix_code: code });
  }
  await createProduct('VT-120', 'Vite 120', '10');
  await createProduct('WASHER', 'Rondella', '0.0345');
  await createProduct('VALVE', 'Valvola', '12.40');
  await createProduct('PASTA', 'Penne', '10.25', food.values);
  await createProduct('WINE', 'Barbera', '3.3333', { ...food.values, sale_uom: units.box });
  await createProduct('CHEESE', 'Grana', '14.99', {
    ...food.values,
    default_uom: units.kilogram,
    sale_uom: units.kilogram,
  });
  // No test orders OIL, so its stock stays as seeded.
  await createProduct('OIL', 'Olio', '7', { ...food.values, sale_uom: units.box });
  await createProduct('COMMISSION', 'Provvigione', '0', { type: 'service', salable: false });
  await admin.create('product.identifier', { product: products['VT-120'], type: 'ean', code: '4006381333931' });

  return { units, products, templateDefaults, priceLists: await createPriceLists(admin, products, food.id) };
}
