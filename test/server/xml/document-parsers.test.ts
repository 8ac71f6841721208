import { sum } from '@aco/domain/decimal';
import { parseDocument } from '@aco/server/erp/easyfatt/import/parse-document';
import { parseProduct } from '@aco/server/erp/easyfatt/import/parse-product';
import { DEFAULT_PRICE_LIST_NAMES } from '@aco/server/erp/easyfatt/settings';
import { parseBody, type InvoiceFile } from '@aco/server/erp/fatturapa/parse-body';
import { readXmlRecords } from '@aco/server/erp/xml/read-xml-records';
import { createBufferSource } from '@aco/server/erp/xml/xml-source';
import Big from 'big.js';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildDocument, buildProduct, buildRow } from './easyfatt-fixtures';
import { buildBody, buildLine, buildXml } from './invoice-fixtures';

const runOptions = { seed: 20270108, numRuns: 100 };
const amountArbitrary = fc.integer({ min: 1, max: 10_000_000 }).map((cents) => Big(cents).div(100).toFixed(2));
const amountsArbitrary = fc.array(amountArbitrary, { minLength: 1, maxLength: 9 });

async function parseElement(content) {
  const source = createBufferSource('test.xml', Buffer.from(buildXml({ root: { record: content } })));
  return (await readXmlRecords(source, ['record']).next()).value.element;
}

describe('an e-invoice', () => {
  const invoiceFile = { company: { currency: 'EUR' }, matchItem: (codes) => codes[0].value } as InvoiceFile;
  const parseInvoice = async (body, isSimplified = false) =>
    parseBody(await parseElement(body), { ...invoiceFile, isSimplified });
  const parseLine = async (fields) =>
    (await parseInvoice(buildBody({}, { DettaglioLinee: buildLine(fields) }))).content.lines[0];

  test('takes its declared total over its VAT summary', async () => {
    expect((await parseInvoice(buildBody({ ImportoTotaleDocumento: '29.82' }))).total).toBe('29.82');
  });

  test.each([
    ['TD02', 'invoice'],
    ['TD05', 'invoice'],
    ['TD24', 'invoice'],
    ['TD04', 'credit_note'],
  ])('of type %s is read as %s', async (TipoDocumento, expectedType) => {
    expect((await parseInvoice(buildBody({ TipoDocumento }))).type).toBe(expectedType);
  });

  test.each([
    [{ TipoDocumento: 'TD17' }, 'not a sale'],
    [{ Divisa: 'USD' }, 'Its currency is “USD”'],
    [{ Data: '2027-02-30' }, 'not a date'],
    [{ Numero: '' }, 'required'],
    [{ ImportoTotaleDocumento: '1.234,50' }, 'not a number'],
  ])('with %o is refused', async (general, reason) => {
    await expect(parseInvoice(buildBody(general))).rejects.toThrow(reason);
  });

  test('keeps percentage discounts as a chain', async () => {
    const ScontoMaggiorazione = ['35.00', '10.00'].map((Percentuale) => ({ Tipo: 'SC', Percentuale }));
    expect(await parseLine({ ScontoMaggiorazione })).toMatchObject({ unitPrice: '8.00', discount: '35+10' });
  });

  test('applies amounts and surcharges to the price in turn', async () => {
    const ScontoMaggiorazione = [
      { Tipo: 'SC', Importo: '1.00' },
      { Tipo: 'MG', Percentuale: '10.00' },
    ];
    expect(await parseLine({ ScontoMaggiorazione })).toMatchObject({ unitPrice: '7.70', discount: '' });
  });

  test.each([{ Aliquota: '22.00' }, { Imposta: '22.00' }])(
    'in the simplified format has VAT removed by %o',
    async (DatiIVA) => {
      const body = buildBody({ TipoDocumento: 'TD07' }, {}, { DatiBeniServizi: { Importo: '122.00', DatiIVA } });
      expect(await parseInvoice(body, true)).toMatchObject({
        total: '122.00',
        content: { lines: [{ amount: '100.00' }] },
      });
    },
  );

  test('that is a credit note is negative, whichever sign it is written with', async () => {
    const property = fc.asyncProperty(amountsArbitrary, fc.constantFrom('', '-'), async (amounts, sign) => {
      const net = sum(amounts).toFixed(2);
      const goods = {
        DettaglioLinee: amounts.map((amount) => buildLine({ PrezzoTotale: sign + amount })),
        DatiRiepilogo: { ImponibileImporto: sign + net, Imposta: '0.00' },
      };
      expect(await parseInvoice(buildBody({ TipoDocumento: 'TD04' }, goods))).toMatchObject({
        total: `-${net}`,
        content: { lines: amounts.map((amount) => ({ amount: `-${amount}`, qty: '-3' })) },
      });
    });
    await fc.assert(property, runOptions);
  });

  test('that is a credit note keeps a discount line opposite to the others', async () => {
    const DettaglioLinee = ['20.00', '-5.00'].map((PrezzoTotale) => buildLine({ PrezzoTotale }));
    const { content } = await parseInvoice(buildBody({ TipoDocumento: 'TD04' }, { DettaglioLinee }));
    expect(content.lines.map((line) => line.amount)).toEqual(['-20.00', '5.00']);
  });
});

describe('an Easyfatt document', () => {
  const parseLines = async (fields) =>
    parseDocument(await parseElement(buildDocument(fields)), { file: 'a', type: 'invoice' }, () => '').content.lines;

  test('with prices that include VAT has lines that add up to its taxable amount', async () => {
    const property = fc.asyncProperty(amountsArbitrary, async (amounts) => {
      const lines = await parseLines({
        PricesIncludeVat: 'true',
        Rows: { Row: amounts.map((Total) => buildRow({ Total })) },
      });
      expect(sum(lines.map((line) => line.amount)).toFixed(2)).toBe(sum(amounts).div('1.22').toFixed(2));
    });
    await fc.assert(property, runOptions);
  });

  test.each([
    ['20+5.5%', '75.60'],
    ['100%', '0.00'],
  ])('computes a missing row total with the discount %s', async (Discounts, amount) => {
    expect(await parseLines({ Rows: { Row: buildRow({ Total: undefined, Discounts }) } })).toMatchObject([{ amount }]);
  });

  test('has its shipping charge as a line', async () => {
    expect((await parseLines({ CostAmount: '7.5' })).at(-1)).toMatchObject({ itemCode: '', amount: '7.50' });
  });
});

describe('an Easyfatt product', () => {
  const options = { priceListNames: DEFAULT_PRICE_LIST_NAMES, warehouseCode: 'W' };
  const parseRecords = async (fields) => parseProduct(await parseElement(buildProduct(fields)), options);

  test('has a row for each of its nine prices that is not zero', async () => {
    const pricesArbitrary = fc.array(fc.oneof(amountArbitrary, fc.constantFrom('', '0')), {
      minLength: 9,
      maxLength: 9,
    });
    const property = fc.asyncProperty(pricesArbitrary, async (prices) => {
      const records = await parseRecords(
        Object.fromEntries(prices.map((price, index) => [`NetPrice${index + 1}`, price])),
      );
      const expected = prices.map((price, index) => ({ price, price_list: `Listino ${index + 1}` }));
      expect(records.price_list_rows).toMatchObject(expected.filter(({ price }) => price.includes('.')));
    });
    await fc.assert(property, runOptions);
  });

  test.each([
    [{ DescriptionHtml: '<p>Caff&egrave;<br><b>forte</b><script>x()</script></p>' }, 'Caffè\nforte'],
    [{ Notes: '<p>For the shop</p>' }, 'For the shop'],
    [{ Notes: 'Bought at 4.20' }, ''],
  ])('with %o has the description %j', async (fields, description) => {
    expect((await parseRecords(fields)).items[0].description).toBe(description);
  });
});
