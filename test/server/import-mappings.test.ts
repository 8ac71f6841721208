import { guessTarget, guessTargets, openUnmappedSheet } from '@aco/server/erp/sheets/guess-mapping';
import { getMappingKey } from '@aco/server/erp/sheets/mapping';
import { saveMapping } from '@aco/server/erp/sheets/saved-mappings';
import { describe, expect, test } from 'vitest';
import { useImportCompanies, writeBatchFile } from '../support/import-fixtures';

const createCompany = useImportCompanies();

describe('a mapping', () => {
  const itemSheet =
    'Cod.;Descrizione;Listino 1;Listino 2;Q.tà giacenza;Obsoleto\nA;Ancora;8,00;7,20;5;no\nB;Bullone;2,00;;;sì\n';

  async function createMappedCompany() {
    const tenant = await createCompany();
    const sheet = await openUnmappedSheet(writeBatchFile(tenant.createDirectory(), 'Prodotti.csv', itemSheet), {});
    await saveMapping(tenant.context, tenant.company.id, 'prodotti', { targets: guessTargets(sheet) });
    return tenant;
  }

  test('fills several feeds from one file, with no row for an empty price or stock cell', async () => {
    const { importFeeds, readColumns } = await createMappedCompany();
    expect((await importFeeds({ 'Prodotti_2027-01-04.csv': itemSheet })).problems).toEqual([]);
    expect(await readColumns('items', 'name', 'active')).toEqual(['Ancora yes', 'Bullone no']);
    expect(await readColumns('stock', 'item_code', 'warehouse_code', 'on_hand')).toEqual(['A MAIN 5']);
    expect(await readColumns('price_list_rows', 'price_list', 'price')).toEqual([
      'Listino 1 8.00',
      'Listino 1 2.00',
      'Listino 2 7.20',
    ]);
  });

  test('refuses a file that has lost a mapped column', async () => {
    const { importFeeds } = await createMappedCompany();
    const result = await importFeeds({ 'prodotti.csv': itemSheet.replace('Obsoleto', 'Note') });
    expect(result).toMatchObject({ status: 'refused', problems: [{ column: 'Obsoleto' }] });
  });

  test('is asked for when a file is not named after a feed', async () => {
    const { importFeeds } = await createCompany();
    expect((await importFeeds({ 'prodotti.csv': itemSheet })).problems[0].message.en).toMatch(/no saved mapping/);
  });

  test.each([
    ['export/Articoli (2).XLSX', 'articoli'],
    ['20270104_0930_articoli.partial.csv', 'articoli'],
    ['export_produit_2.csv', 'export_produit_2'],
  ])('of %s is saved as %s', (fileName, expectedKey) => {
    expect(getMappingKey(fileName)).toBe(expectedKey);
  });

  test.each([
    [
      'Cod.;Denominazione;Cap;Partita Iva\n1;Rossi;00184;',
      'customers',
      { code: 'Cod.', name: 'Denominazione', postcode: 'Cap' },
    ],
    ['Id;Nome;Cliente;Codice cliente;Città\n1;Rossi;1;CU1;Roma', 'customers', { code: 'Codice cliente', name: 'Nome' }],
    [
      'External ID;Nome;Costo;Prezzo di Vendita;Riferimento interno\np1;Vite;1;2;',
      'items',
      { code: 'External ID', base_price: 'Prezzo di Vendita' },
    ],
    [
      'Rif.;Titolo;Prezzo base;Prezzo unitario (netto)\nA;Vite;HT;8.00',
      'items',
      { base_price: 'Prezzo unitario (netto)' },
    ],
    ['OrderDate;ProductKey;ResellerKey;Sales;Cost\n2027/01/04;1;2;57.68;40', 'sales_lines', { amount: 'Sales' }],
    ['Cliente;Numero;Data;Scadenza;Importo\nC1;7;04/01/2027;31/01/2027;10', 'receivables', { due_date: 'Scadenza' }],
  ])('for %j is guessed as %s', async (content, feed, headers) => {
    const file = writeBatchFile((await createCompany()).createDirectory(), 'export.csv', content);
    const columns = Object.fromEntries(Object.entries(headers).map(([column, header]) => [column, { header }]));
    expect(guessTargets(await openUnmappedSheet(file, {}))).toMatchObject([{ feed, columns }]);
  });
});

describe('a customer sheet', () => {
  const HEADER = 'Cod.;Denominazione;Categoria;Sconti\n';

  async function openCustomerSheet(rows: string) {
    const tenant = await createCompany();
    const sheet = await openUnmappedSheet(writeBatchFile(tenant.createDirectory(), 'clienti.csv', HEADER + rows), {});
    const targets = guessTargets(sheet);
    await saveMapping(tenant.context, tenant.company.id, 'clienti', { targets });
    return { ...tenant, sheet, targets, importSheet: () => tenant.importFeeds({ 'clienti.csv': HEADER + rows }) };
  }

  test('gives a standing discount to each customer that has one', async () => {
    const { importSheet, readColumns } = await openCustomerSheet('1;Rossi;Bar;10+5%\n2;Neri;Bar;\n3;Bruni;Bar;0,00\n');
    await importSheet();
    expect(await readColumns('discounts', 'customer_code', 'discount')).toEqual(['1 10+5']);
  });

  const discountTarget = {
    feed: 'discounts',
    columns: { customer_code: { header: 'Cod.' }, discount: { header: 'Sconti' } },
  };

  test('has its discount column mapped even if the sampled rows leave it empty', async () => {
    expect((await openCustomerSheet('1;Rossi;Bar;\n')).targets).toContainEqual(discountTarget);
  });

  test('has a discount column of other text left unmapped', async () => {
    expect((await openCustomerSheet('1;Rossi;Bar;Gold\n')).targets).toMatchObject([{ feed: 'customers' }]);
  });

  test('maps only the customer and the discount when the discounts feed is added', async () => {
    const { sheet, targets } = await openCustomerSheet('1;Rossi;Bar;10+5%\n');
    expect(guessTarget(sheet, 'discounts', targets[0])).toEqual(discountTarget);
  });

  test.each([
    ['customer_prices', 'item_code'],
    ['agents', 'code'],
  ] as const)('does not offer its code to %s as %s', async (feed, column) => {
    const { sheet, targets } = await openCustomerSheet('1;Rossi;Bar;\n');
    expect(guessTarget(sheet, feed, targets[0]).columns).not.toHaveProperty(column);
  });

  test('without discounts is not refused for one misaligned row', async () => {
    const { importSheet } = await openCustomerSheet('1;Rossi\n2;Neri;Bar;\n3;Bruni;Bar;\n');
    expect(await importSheet()).toMatchObject({ status: 'published', problems: [{ row: 2 }] });
  });
});
