import { textStyles } from '@aco/domain/pdf/pdf-writer';
import { startTable } from '@aco/domain/pdf/table';
import { decimalKinds, type Decimal } from '@aco/domain/decimal';
import { vatRateOf, type Price } from '@aco/domain/pricing';
import { getSmallestQty } from '@aco/domain/quantities';
import type { Item } from '@aco/domain/records/catalog';
import { forEachRow, readPricedItems, type CatalogSelection } from './catalog-selection';
import type { ExportedFile, ExportJob } from './export-job';
import { buildPdf } from './pdf/page-layout';
import { buildCatalogHeader, describePromotion } from './price-texts';
import { getExportTranslator } from './texts';

/** As wide as a digit. */
const FIGURE_SPACE = '\u2007';
const { scale: MAX_DECIMALS, shown: MIN_DECIMALS } = decimalKinds.price;

/** Pads right-aligned `text` so that prices with different numbers of decimals line up on the separator. */
const padDecimals = (text: string, decimalCount: number = MIN_DECIMALS) =>
  text + FIGURE_SPACE.repeat(MAX_DECIMALS - decimalCount);

export function buildPriceListPdf(job: ExportJob, selection: CatalogSelection): Promise<ExportedFile> {
  const t = getExportTranslator(job);
  const { formats } = job;
  const priceOnRequest = { text: padDecimals(t('priceOnRequest')), style: textStyles.muted };

  function formatPrice(price: Decimal) {
    const text = formats.priceAmount(price);
    return padDecimals(text, /\d+$/.exec(text)?.[0].length);
  }

  // Most items share these two cells, and decimal arithmetic is slow without a JIT.
  const termCellsByKey = new Map<string, string[]>();
  function getTermCells(item: Item): string[] {
    const key = [item.minQty, item.qtyMultiple, item.packQty, item.vatRate, item.unit].join();
    const cells = termCellsByKey.get(key) ?? [
      job.formats.unitQuantity(getSmallestQty(item), item.unit),
      formats.percent(vatRateOf(item, selection.sale)),
    ];
    termCellsByKey.set(key, cells);
    return cells;
  }

  const notesByPromotionEnd = new Map<string | undefined, string>();
  function getPromotionNote(price: Price | null): string {
    const note = notesByPromotionEnd.get(price?.promotionEnds) ?? describePromotion(job, price);
    notesByPromotionEnd.set(price?.promotionEnds, note);
    return note;
  }

  return buildPdf(job, buildCatalogHeader(job, t('priceList'), selection), async (writer) => {
    const appendRow = startTable(writer, [
      { title: t('code'), width: 80 },
      { title: t('item') },
      { title: t('minQty'), width: 58, isFigure: true },
      { title: t('vat'), width: 38, isFigure: true },
      { title: padDecimals(t('netPrice')), width: 104, isFigure: true, style: textStyles.strong },
    ]);
    await forEachRow(job, selection, readPricedItems, ({ item, price }) =>
      appendRow([
        item.code,
        { text: item.name, note: getPromotionNote(price) },
        ...getTermCells(item),
        price ? formatPrice(price.net) : priceOnRequest,
      ]),
    );
  });
}
