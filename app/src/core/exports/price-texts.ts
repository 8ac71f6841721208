import { joinParts, type InfoBlock } from '@aco/domain/pdf/page-frame';
import type { Price } from '@aco/domain/pricing';
import type { CatalogSelection, ExportSale } from './catalog-selection';
import type { ExportJob } from './export-job';
import { describeCustomer, type PdfHeader } from './pdf/page-layout';
import { getExportTranslator } from './texts';

/** '' unless `price` is a promotion. */
export const describePromotion = (job: ExportJob, price: Price | null): string =>
  price?.promotionEnds ? getExportTranslator(job)('promotionUntil', { day: job.formats.day(price.promotionEnds) }) : '';

export function buildPricesForBlock(job: ExportJob, { customer }: ExportSale): InfoBlock {
  const t = getExportTranslator(job);
  return { label: t('pricesFor'), lines: customer ? describeCustomer(job, customer) : [t('basePrices')] };
}

export function buildCatalogHeader(
  job: ExportJob,
  title: string,
  { sale, filter, itemCodes }: CatalogSelection,
): PdfHeader {
  const t = getExportTranslator(job);
  const { formats, account } = job;
  const filterSummary = joinParts([
    filter.category,
    filter.searchText.trim() && `“${filter.searchText.trim()}”`,
    filter.minPrice && t('priceFrom', { price: formats.price(filter.minPrice) }),
    filter.maxPrice && t('priceTo', { price: formats.price(filter.maxPrice) }),
    filter.inStockOnly && t('inStock'),
    filter.promotionsOnly && t('promotions'),
  ]);
  const priceTerms = t('priceTerms', { currency: account.profile().company.currency });
  return {
    title,
    subject: sale.customer?.name ?? '',
    date: sale.today,
    blocks: [
      buildPricesForBlock(job, sale),
      { label: t('selection'), lines: [t('items', { count: itemCodes.length }), filterSummary, priceTerms] },
    ],
  };
}
