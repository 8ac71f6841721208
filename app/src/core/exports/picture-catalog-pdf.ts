import { drawImage, type PdfImage } from '@aco/domain/pdf/images';
import { contentArea, textStyles, type PdfWriter } from '@aco/domain/pdf/pdf-writer';
import { joinParts } from '@aco/domain/pdf/page-frame';
import { getSmallestQty } from '@aco/domain/quantities';
import { readCatalogRows, type CatalogRow } from '../catalog/catalog-rows';
import { forEachRow, type CatalogSelection } from './catalog-selection';
import type { ExportedFile, ExportJob } from './export-job';
import { buildPdf } from './pdf/page-layout';
import { buildCatalogHeader, describePromotion } from './price-texts';
import { getExportTranslator } from './texts';

const COLUMN_COUNT = 4;
const GAP = 14;
const TILE_WIDTH = (contentArea.width - GAP * (COLUMN_COUNT - 1)) / COLUMN_COUNT;
const TILE_HEIGHT = 185;
const PICTURE_HEIGHT = 82;

function drawTile(writer: PdfWriter, job: ExportJob, x: number, { item, price }: CatalogRow, image: PdfImage | null) {
  const t = getExportTranslator(job);
  const column = { x, width: TILE_WIDTH };
  writer.drawRule({ ...column, y: writer.y });
  const pictureBox = { ...column, y: writer.y + 8, height: PICTURE_HEIGHT };
  if (!drawImage(writer, image, pictureBox)) writer.fillBox(pictureBox, 'canvas');

  let y = writer.drawText(item.name, { ...column, y: pictureBox.y + PICTURE_HEIGHT + 6 }, textStyles.strong, 3);
  const minQty = getSmallestQty(item);
  writer.drawLine(
    joinParts([item.code, minQty !== '1' && `${t('minQty')} ${job.formats.unitQuantity(minQty, item.unit)}`]),
    { ...column, y },
    textStyles.note,
  );
  y += 13;
  if (!price) return writer.drawLine(t('priceOnRequest'), { ...column, y }, textStyles.muted);
  const priceText = job.formats.price(price.net) + (item.unit && ` / ${item.unit}`);
  writer.drawLine(priceText, { ...column, y }, { size: 11, bold: true, color: 'accent' });
  writer.drawLine(describePromotion(job, price), { ...column, y: y + 16 }, { ...textStyles.note, color: 'good' });
}

export function buildPictureCatalogPdf(job: ExportJob, selection: CatalogSelection): Promise<ExportedFile> {
  const header = buildCatalogHeader(job, getExportTranslator(job)('catalog'), selection);
  return buildPdf(job, header, (writer, loadImage) =>
    forEachRow(job, selection, readCatalogRows, async (row, rowIndex) => {
      const columnIndex = rowIndex % COLUMN_COUNT;
      if (columnIndex === 0 && rowIndex > 0) writer.y += TILE_HEIGHT;
      writer.ensureSpace(TILE_HEIGHT);
      const x = contentArea.left + columnIndex * (TILE_WIDTH + GAP);
      drawTile(writer, job, x, row, await loadImage('thumbnails', row.imageHash));
    }),
  );
}
