import { canonical } from '@aco/domain/decimal';
import { vatRateOf, type Sale } from '@aco/domain/pricing';
import { getSmallestQty } from '@aco/domain/quantities';
import { forEachRow, readPricedItems, type CatalogSelection, type PricedItemRow } from './catalog-selection';
import { buildFileName, type ExportedFile, type ExportJob } from './export-job';
import { getExportTranslator } from './texts';
import { XLSX_MIME_PREFIX } from './xlsx-parts';
import { XlsxWriter, type XlsxCell } from './xlsx-writer';

const MAX_ITEMS_PER_SHEET = 5_000;

interface SheetColumn {
  title: string;
  width: number;
  isFigure?: boolean;
  createCell: (row: PricedItemRow) => XlsxCell;
}

function defineColumns(job: ExportJob, sale: Sale): SheetColumn[] {
  const t = getExportTranslator(job);
  const priceOnRequest: XlsxCell = { text: t('priceOnRequest'), style: 'rightAligned' };
  return [
    { title: t('code'), width: 16, createCell: ({ item }) => ({ text: item.code }) },
    { title: t('item'), width: 52, createCell: ({ item }) => ({ text: item.name }) },
    { title: t('category'), width: 24, createCell: ({ item }) => ({ text: item.category }) },
    { title: t('barcode'), width: 17, createCell: ({ item }) => ({ text: item.barcode }) },
    { title: t('unit'), width: 8, createCell: ({ item }) => ({ text: item.unit }) },
    { title: t('minQty'), width: 11, isFigure: true, createCell: ({ item }) => ({ number: getSmallestQty(item) }) },
    {
      title: t('netPrice'),
      width: 18,
      isFigure: true,
      createCell: ({ price }) => (price ? { number: canonical('price', price.net), style: 'price' } : priceOnRequest),
    },
    { title: `${t('vat')} %`, width: 8, isFigure: true, createCell: ({ item }) => ({ number: vatRateOf(item, sale) }) },
    {
      title: t('promotionEnd'),
      width: 17,
      isFigure: true,
      createCell: ({ price }) => ({ day: price?.promotionEnds ?? '' }),
    },
  ];
}

export async function buildCatalogSpreadsheet(job: ExportJob, selection: CatalogSelection): Promise<ExportedFile> {
  const t = getExportTranslator(job);
  const { company } = job.account.profile();
  const { customer, today } = selection.sale;
  const columns = defineColumns(job, selection.sale);
  const subtitleParts = [
    `${t('pricesFor')}: ${customer?.name ?? t('basePrices')}`,
    job.formats.day(today),
    t('priceTerms', { currency: company.currency }),
  ];
  const writer = new XlsxWriter({
    columnWidths: columns.map(({ width }) => width),
    headerRows: [
      [{ text: company.name, style: 'title' }],
      [{ text: subtitleParts.join(' · ') }],
      columns.map(({ title, isFigure }) => ({ text: title, style: isFigure ? 'figureHeader' : 'header' })),
    ],
    footer: t('page', { page: '&P', pageCount: '&N' }),
  });

  await forEachRow(job, selection, readPricedItems, (row, rowIndex) => {
    if (rowIndex > 0 && rowIndex % MAX_ITEMS_PER_SHEET === 0) writer.startSheet();
    writer.appendRow(columns.map(({ createCell }) => createCell(row)));
  });

  return {
    name: buildFileName([t('catalog'), customer?.name ?? '', today], 'xlsx'),
    mimeType: `${XLSX_MIME_PREFIX}.sheet`,
    bytes: writer.finishWorkbook(t('catalog')),
  };
}
