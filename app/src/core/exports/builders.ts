// The lazily loaded entry point. A static import of it would put jsPDF and the spreadsheet writer in the first bundle.
import type { CatalogFormat } from './catalog-formats';
import { buildCatalogSpreadsheet } from './catalog-spreadsheet';
import { buildPictureCatalogPdf } from './picture-catalog-pdf';
import { buildPriceListPdf } from './price-list-pdf';

export { buildCommissionStatementPdf } from './commission-statement-pdf';
export { buildItemSheetPdf } from './item-sheet-pdf';
export { buildOrderCopyPdf } from './order-copy-pdf';
export { buildStatementPdf } from './statement-pdf';

export const catalogBuilders: Record<CatalogFormat, typeof buildPriceListPdf> = {
  priceList: buildPriceListPdf,
  pictureCatalog: buildPictureCatalogPdf,
  spreadsheet: buildCatalogSpreadsheet,
};
