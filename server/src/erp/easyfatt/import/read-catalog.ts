import { createFeedPart, type BatchFile, type FeedPart, type WriteMode } from '../../import/connector';
import { BrokenFileError, quoteValue } from '../../import/problems';
import { readXmlRecords, type XmlRecord } from '../../xml/read-xml-records';
import { getText, type XmlElement } from '../../xml/xml-element';
import { createFileSource } from '../../xml/xml-source';
import { EASYFATT } from '../settings';
import { catalogFeeds, parseProduct, type CatalogOptions } from './parse-product';

const GROUP_SIZE = 1_000;

/** Easyfatt names the warehouse only if there are several. */
const DEFAULT_WAREHOUSE = 'Magazzino';

interface Catalog extends CatalogOptions {
  fileName: string;
  isFull: boolean;
}

const createModeError = (fileName: string, mode: string) =>
  new BrokenFileError(
    fileName,
    {
      en: `The mode ${quoteValue(mode)} is unknown or does not fit the lists of products in the file.`,
      it: `La modalità ${quoteValue(mode)} è sconosciuta o non corrisponde agli elenchi di prodotti del file.`,
    },
    { column: 'Mode' },
  );

export const isDeletedProduct = ({ parent }: XmlRecord): boolean => parent.name === 'DeletedProducts';

/** A problem's row is the product's position in the file, which is `firstRowNumber` for the first of `products`. */
function* createParts(catalog: Catalog, products: XmlRecord[], firstRowNumber: number): Generator<FeedPart> {
  const parsedProducts = products.map((product) =>
    isDeletedProduct(product) ? null : parseProduct(product.element, catalog),
  );
  const codes = products.map(({ element }) => getText(element, 'Code')).filter(Boolean);
  for (const feed of catalogFeeds) {
    const getOrigin = (mode: WriteMode) => ({ feed, mode, source: EASYFATT, file: catalog.fileName });
    const records = parsedProducts.flatMap((parsed) => parsed?.[feed] ?? []);
    const rowNumbers = parsedProducts.flatMap(
      (parsed, index) => parsed?.[feed].map(() => firstRowNumber + index) ?? [],
    );
    yield createFeedPart(getOrigin(catalog.isFull ? 'full' : 'partial'), records, rowNumbers);
    if (catalog.isFull) continue;

    // This withdraws deleted products, and the prices, stock and specifications that updated ones no longer have.
    const deletions = codes.map((code) => (feed === 'items' ? { code } : { item_code: code }));
    yield createFeedPart(getOrigin('delete'), deletions, firstRowNumber);
  }
}

/** Throws a `BrokenFileError` for a faulty file, since part of a full catalog would withdraw the rest. */
export async function* readCatalog(file: BatchFile, priceListNames: string[]): AsyncGenerator<FeedPart> {
  const catalog: Catalog = { fileName: file.name, priceListNames, isFull: true, warehouseCode: DEFAULT_WAREHOUSE };
  function readRoot({ attributes }: XmlElement): void {
    const mode = attributes.Mode?.toLowerCase() || 'full';
    if (mode !== 'full' && mode !== 'incremental') throw createModeError(file.name, mode);
    catalog.isFull = mode === 'full';
    catalog.warehouseCode = attributes.Warehouse || DEFAULT_WAREHOUSE;
  }

  const group: XmlRecord[] = [];
  let firstRowNumber = 1;
  for await (const product of readXmlRecords(createFileSource(file), ['Product'], readRoot)) {
    if (catalog.isFull && product.parent.name !== 'Products') throw createModeError(file.name, 'full');
    if (group.push(product) < GROUP_SIZE) continue;
    yield* createParts(catalog, group.splice(0), firstRowNumber);
    firstRowNumber += GROUP_SIZE;
  }
  yield* createParts(catalog, group, firstRowNumber);
}
