import type { BatchFile } from '../import/connector';
import { readXmlHead } from '../xml/xml-source';

export const CATALOG_ROOT = 'EasyfattProducts';
export const DOCUMENTS_ROOT = 'EasyfattDocuments';

/** The `Creator` of the order files that this server writes. */
export const OWN_CREATOR = 'Agent Catalog Order';

/** Carries an order's id into Easyfatt, and back in its exports. */
export const ORDER_ID_ELEMENT = 'CustomField4';

/** `DocumentType` of a customer's order, and the default. */
export const ORDER_TYPE = 'C';

/** Orders to suppliers, arrivals of goods, self-invoices and suppliers' quotes. */
export const PURCHASE_TYPES = ['E', 'H', 'M', 'S'];

export const hasXmlExtension = (fileName: string): boolean => /\.(def)?xml$/i.test(fileName);

/** Returns the name of the root element if `file` is one of Easyfatt's. */
export function findEasyfattRoot(file: BatchFile): string | undefined {
  if (!hasXmlExtension(file.name)) return undefined;
  return /<(?:\w+:)?(EasyfattProducts|EasyfattDocuments)\b/.exec(readXmlHead(file))?.[1];
}
