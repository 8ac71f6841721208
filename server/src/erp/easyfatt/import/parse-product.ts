import { compile } from 'html-to-text';
import type { FeedRecord } from '../../import/connector';
import { findElement, getText, listChildren, type XmlElement } from '../../xml/xml-element';

// Values pass through as text, so the importer checks them as it checks a spreadsheet's. No supplier element is read.

export const catalogFeeds = ['items', 'item_specs', 'price_list_rows', 'stock'] as const;
type ProductRecords = Record<(typeof catalogFeeds)[number], FeedRecord[]>;

export interface CatalogOptions {
  priceListNames: string[];
  warehouseCode: string;
}

const convertHtmlToText = compile({
  wordwrap: false,
  preserveNewlines: true,
  limits: { maxDepth: 64 },
  selectors: [
    { selector: 'img', format: 'skip' },
    { selector: 'a', format: 'inline' },
  ],
});

const MAX_HTML_LENGTH = 50_000;

/** Plain `Notes` may be internal, and customers read the description. Notes in HTML were written for a web shop. */
function readDescription(product: XmlElement): string {
  const notes = getText(product, 'Notes');
  const html =
    getText(product, 'DescriptionHtml') || getText(product, 'DescriptionHTML') || (/^<[a-z]/i.test(notes) ? notes : '');
  return (
    html &&
    convertHtmlToText(html.slice(0, MAX_HTML_LENGTH))
      .replace(/\n{3,}/g, '\n\n')
      .trim()
  );
}

function parseItem(product: XmlElement): FeedRecord {
  const extraBarcodes = listChildren(findElement(product, 'ExtraBarcodes'), 'Barcode');
  const packBarcode = extraBarcodes.find(({ attributes }) => Number(attributes.PackageQty) > 1);
  return {
    code: getText(product, 'Code'),
    name: getText(product, 'Description') || getText(product, 'Code'),
    description: readDescription(product),
    category: getText(product, 'Category'),
    unit: getText(product, 'Um'),
    base_price: getText(product, 'NetPrice1'),
    vat_rate: findElement(product, 'Vat')?.attributes.Perc,
    barcode: getText(product, 'Barcode'),
    pack_qty: packBarcode?.attributes.PackageQty,
    pack_barcode: getText(packBarcode),
  };
}

/** The labels are Easyfatt's own, and so in Italian like the rest of its data. */
function listSpecs(product: XmlElement): FeedRecord[] {
  function formatMeasure(elementNames: string[], unitElementName: string): string {
    const values = elementNames.map((name) => getText(product, name)).filter((value) => Number(value) > 0);
    return values.length > 0 ? `${values.join(' × ').replaceAll('.', ',')} ${getText(product, unitElementName)}` : '';
  }
  const valuesByLabel = {
    Sottocategoria: getText(product, 'Subcategory'),
    Produttore: getText(product, 'ProducerName'),
    Dimensioni: formatMeasure(['NetSizeX', 'NetSizeY', 'NetSizeZ'], 'SizeUm'),
    'Peso netto': formatMeasure(['NetWeight'], 'WeightUm'),
    'Peso lordo': formatMeasure(['GrossWeight'], 'WeightUm'),
  };
  return Object.entries(valuesByLabel).flatMap(([label, value]) => (value ? [{ label, value }] : []));
}

/** Easyfatt leaves out a quantity of zero. `AvailableQty` is already net of what customers have ordered. */
function listStock(product: XmlElement, warehouseCode: string): FeedRecord[] {
  const available = getText(product, 'AvailableQty');
  const isManaged = getText(product, 'ManageWarehouse') || String(available !== '');
  if (isManaged !== 'true') return [];
  return [{ warehouse_code: warehouseCode, on_hand: available, incoming: getText(product, 'OrderedQty') }];
}

export function parseProduct(product: XmlElement, { priceListNames, warehouseCode }: CatalogOptions): ProductRecords {
  const code = getText(product, 'Code');
  const addItemCode = (records: FeedRecord[]) =>
    code ? records.map((record) => ({ item_code: code, ...record })) : [];
  const prices = priceListNames
    .map((name, index) => ({ price_list: name, price: getText(product, `NetPrice${index + 1}`) }))
    .filter(({ price }) => Number(price) !== 0);
  return {
    items: [parseItem(product)],
    item_specs: addItemCode(listSpecs(product)),
    price_list_rows: addItemCode(prices),
    stock: addItemCode(listStock(product, warehouseCode)),
  };
}
