import { drawImage, type PdfImage } from '@aco/domain/pdf/images';
import { contentArea, textStyles, type PdfWriter } from '@aco/domain/pdf/pdf-writer';
import { startTable } from '@aco/domain/pdf/table';
import { joinParts } from '@aco/domain/pdf/page-frame';
import { vatRateOf } from '@aco/domain/pricing';
import { getSmallestQty } from '@aco/domain/quantities';
import { readItemDetail, type ItemDetail } from '../catalog/item-detail';
import type { ExportSale } from './catalog-selection';
import type { ExportedFile, ExportJob } from './export-job';
import { buildPdf } from './pdf/page-layout';
import { buildPricesForBlock, describePromotion } from './price-texts';
import { getExportTranslator } from './texts';

const PICTURE_SIZE = 170;

function drawSummary(writer: PdfWriter, job: ExportJob, { item, price }: ItemDetail, image: PdfImage | null) {
  const t = getExportTranslator(job);
  const hasPicture = drawImage(writer, image, {
    x: contentArea.left,
    y: writer.y,
    width: PICTURE_SIZE,
    height: PICTURE_SIZE,
  });
  const x = contentArea.left + (hasPicture ? PICTURE_SIZE + 24 : 0);
  const column = { x, width: contentArea.right - x };
  const priceText = price ? job.formats.price(price.net) + (item.unit && ` / ${item.unit}`) : t('priceOnRequest');

  let y = writer.drawText(
    joinParts([item.code, item.category]),
    { ...column, y: writer.y + (hasPicture ? 24 : 0) },
    textStyles.muted,
    3,
  );
  y = writer.drawText(item.name, { ...column, y }, { size: 16, bold: true }, 12);
  y = writer.drawText(priceText, { ...column, y: y + 10 }, textStyles.title, 2);
  y = writer.drawText(describePromotion(job, price), { ...column, y }, { ...textStyles.strong, color: 'good' }, 1);
  y = writer.drawText(
    t('priceTerms', { currency: job.account.profile().company.currency }),
    { ...column, y },
    textStyles.note,
    1,
  );
  writer.y = Math.max(y, writer.y + (hasPicture ? PICTURE_SIZE : 0));
}

function appendProperties(writer: PdfWriter, heading: string, properties: { label: string; value: string }[]) {
  const filledProperties = properties.filter(({ value }) => value !== '');
  if (filledProperties.length === 0) return;
  writer.appendHeading(heading);
  writer.drawRule({ x: contentArea.left, y: writer.y, width: contentArea.width });
  const appendRow = startTable(writer, [{ width: PICTURE_SIZE + 19, style: textStyles.muted }, {}]);
  for (const { label, value } of filledProperties) appendRow([label, value]);
}

export async function buildItemSheetPdf(job: ExportJob, sale: ExportSale, itemCode: string): Promise<ExportedFile> {
  const t = getExportTranslator(job);
  const { formats } = job;
  const detail = await job.account.store.read((db) => readItemDetail(db, sale, itemCode));
  if (!detail) throw new Error(`No item has itemCode "${itemCode}"`);
  const { item, imageHash, priceTiers, specs } = detail;

  const header = {
    title: t('itemSheet'),
    subject: item.code,
    date: sale.today,
    blocks: [buildPricesForBlock(job, sale)],
  };
  return buildPdf(job, header, async (writer, loadImage) => {
    drawSummary(
      writer,
      job,
      detail,
      (await loadImage('pictures', imageHash)) ?? (await loadImage('thumbnails', imageHash)),
    );
    if (item.description) {
      writer.appendHeading(t('description'));
      writer.appendParagraph(item.description, { size: 10 });
    }
    if (priceTiers.some(({ qty }) => qty !== getSmallestQty(item))) {
      const tiers = priceTiers.map(({ qty, price }) => ({
        label: t('fromQty', { quantity: job.formats.unitQuantity(qty, item.unit) }),
        value: formats.price(price.net),
      }));
      appendProperties(writer, t('netPrice'), tiers);
    }
    appendProperties(writer, t('technicalSheet'), specs);
    appendProperties(writer, t('details'), [
      { label: t('minQty'), value: job.formats.unitQuantity(getSmallestQty(item), item.unit) },
      {
        label: t('pack'),
        value:
          item.packQty && item.packQty !== '0'
            ? joinParts([item.packName, job.formats.unitQuantity(item.packQty, item.unit)])
            : '',
      },
      { label: t('vat'), value: formats.percent(vatRateOf(item, sale)) },
      { label: t('barcode'), value: item.barcode },
    ]);
  });
}
