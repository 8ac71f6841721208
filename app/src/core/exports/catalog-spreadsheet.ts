import { canonical, type Decimal } from '@aco/domain/decimal';
import { palettes } from '@aco/domain/palette';
import { vatRateOf, type Sale } from '@aco/domain/pricing';
import { smallestQty } from '@aco/domain/quantities';
import { printedPageHeaderFooter } from 'write-excel-file/features';
import writeXlsxFile, { type Cell, type Row } from 'write-excel-file/universal-single-thread';
import type { CatalogRow } from '../catalog/catalog-rows';
import { forEachCatalogRow, type CatalogSelection } from './catalog-selection';
import { buildFileName, type ExportedFile, type ExportJob } from './export-job';
import { getExportTranslator } from './texts';

const MAX_ITEMS_PER_SHEET = 5_000;

// The text format keeps `0042` and `=1+1` as text even after someone edits the cell.
const createTextCell = (value: string): Cell => (value ? { value, type: String, format: '@' } : null);

// Exact, because a stored decimal has at most 15 digits.
const createNumberCell = (value: Decimal, format?: string): Cell => ({ value: Number(value), type: Number, format });

function defineColumns(
  job: ExportJob,
  sale: Sale,
): { title: string; width: number; isFigure?: boolean; createCell: (row: CatalogRow) => Cell }[] {
  const t = getExportTranslator(job);
  const priceOnRequest: Cell = { value: t('priceOnRequest'), align: 'right' };
  return [
    { title: t('code'), width: 16, createCell: ({ item }) => createTextCell(item.code) },
    { title: t('item'), width: 52, createCell: ({ item }) => createTextCell(item.name) },
    { title: t('category'), width: 24, createCell: ({ item }) => createTextCell(item.category) },
    { title: t('barcode'), width: 17, createCell: ({ item }) => createTextCell(item.barcode) },
    { title: t('unit'), width: 8, createCell: ({ item }) => createTextCell(item.unit) },
    { title: t('minQty'), width: 11, isFigure: true, createCell: ({ item }) => createNumberCell(smallestQty(item)) },
    {
      title: t('netPrice'),
      width: 18,
      isFigure: true,
      createCell: ({ price }) =>
        price ? createNumberCell(canonical('price', price.net), '#,##0.00####') : priceOnRequest,
    },
    {
      title: `${t('vat')} %`,
      width: 8,
      isFigure: true,
      createCell: ({ item }) => createNumberCell(vatRateOf(item, sale)),
    },
    {
      title: t('promotionEnd'),
      width: 17,
      isFigure: true,
      createCell: ({ price }) =>
        price?.promotionEnds ? { value: new Date(price.promotionEnds), format: 'yyyy-mm-dd' } : null,
    },
  ];
}

export async function buildCatalogSpreadsheet(job: ExportJob, selection: CatalogSelection): Promise<ExportedFile> {
  const t = getExportTranslator(job);
  const { company } = job.account.profile();
  const { customer, today } = selection.sale;
  const columns = defineColumns(job, selection.sale);

  const itemRows: Row[] = [];
  await forEachCatalogRow(job, selection, (row) => {
    itemRows.push(columns.map(({ createCell }) => createCell(row)));
  });
  await job.checkpoint(1);

  const { accent, onAccent } = palettes.light;
  const headerRows: Row[] = [
    [{ value: company.name, format: '@', fontWeight: 'bold', fontSize: 14 }],
    [
      `${t('pricesFor')}: ${customer?.name ?? t('basePrices')} · ${job.formats.day(today)} · ${t('priceTerms', { currency: company.currency })}`,
    ],
    columns.map(({ title, isFigure }) => ({
      value: title,
      align: isFigure ? 'right' : 'left',
      fontWeight: 'bold',
      textColor: onAccent,
      backgroundColor: accent,
    })),
  ];
  const sheetCount = Math.max(Math.ceil(itemRows.length / MAX_ITEMS_PER_SHEET), 1);
  const sheets = Array.from({ length: sheetCount }, (_, index) => ({
    sheet: sheetCount === 1 ? t('catalog') : `${t('catalog')} ${index + 1}`,
    data: headerRows.concat(itemRows.slice(index * MAX_ITEMS_PER_SHEET, (index + 1) * MAX_ITEMS_PER_SHEET)),
    columns: columns.map(({ width }) => ({ width })),
    stickyRowsCount: headerRows.length,
    orientation: 'landscape' as const,
    printedPageFooter: { right: t('page', { page: '&P', pageCount: '&N' }) },
  }));

  return {
    name: buildFileName([t('catalog'), customer?.name ?? '', today], 'xlsx'),
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    bytes: new Uint8Array(await writeXlsxFile(sheets, { features: [printedPageHeaderFooter] }).toArrayBuffer()),
  };
}
