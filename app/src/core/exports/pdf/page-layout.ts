import { formatAddress } from '@aco/domain/contact-links';
import type { Day } from '@aco/domain/days';
import type { Customer } from '@aco/domain/records/customers';
import { buildFileName, type ExportedFile, type ExportJob } from '../export-job';
import { getExportTranslator } from '../texts';
import { createImageLoader, drawImage, fitImage, type ImageLoader, type PdfImage } from './images';
import { contentArea, PdfWriter, textStyles } from './pdf-writer';

/** A labelled column under the letterhead. Empty lines are skipped, and so is a block that has no others. */
export interface InfoBlock {
  label: string;
  lines: string[];
}

export interface PdfHeader {
  title: string;
  /** The customer, agent or item, for the footer and the file name. */
  subject: string;
  date: Day;
  blocks: InfoBlock[];
}

const TITLE_WIDTH = 200;
const COLUMN_GAP = 16;
const FOOTER_Y = contentArea.bottom + 18;

export const joinParts = (parts: readonly (string | false | null)[]): string => parts.filter(Boolean).join(' · ');

export function describeCustomer(job: ExportJob, customer: Customer): string[] {
  const t = getExportTranslator(job);
  const { name, code, vatNumber } = customer;
  return [
    name,
    formatAddress(customer, job.account.profile().company.country),
    joinParts([code, vatNumber && t('vatNumber', { vatNumber })]),
  ];
}

export function buildAsOfBlock(job: ExportJob): InfoBlock {
  const { dataAsOf, clockOffset } = job.account.status.get();
  return {
    label: getExportTranslator(job)('asOf'),
    lines: dataAsOf === null ? [] : [job.formats.dateTime(dataAsOf + clockOffset)],
  };
}

function drawLetterhead(writer: PdfWriter, job: ExportJob, { title, date }: PdfHeader, logo: PdfImage | null) {
  const t = getExportTranslator(job);
  const { company } = job.account.profile();
  const { left, right, top, width } = contentArea;

  const logoSize = fitImage(writer, logo, { width: 96, height: 50 });
  if (logoSize) drawImage(writer, logo, { x: left, y: top, ...logoSize });
  const x = left + (logoSize ? logoSize.width + 12 : 0);
  const column = { x, width: right - TITLE_WIDTH - COLUMN_GAP - x };
  let y = writer.drawText(company.name, { ...column, y: top }, textStyles.heading, 2);
  const { vatNumber, phone, email } = company;
  for (const line of [
    formatAddress(company, company.country),
    vatNumber && t('vatNumber', { vatNumber }),
    joinParts([phone, email]),
  ]) {
    y = writer.drawText(line, { ...column, y }, textStyles.note, 2);
  }

  const titleColumn = { x: right - TITLE_WIDTH, width: TITLE_WIDTH };
  writer.drawLine(title, { ...titleColumn, y: top - 4 }, textStyles.title, 'right');
  writer.drawLine(job.formats.day(date), { ...titleColumn, y: top + 24 }, textStyles.muted, 'right');

  writer.y = Math.max(y, top + (logoSize?.height ?? 0), top + 38) + 12;
  writer.drawRule({ x: left, y: writer.y, width }, 'accent', 1.25);
  writer.y += 14;
}

function drawInfoBlocks(writer: PdfWriter, allBlocks: InfoBlock[]) {
  const blocks = allBlocks.filter(({ lines }) => lines.some(Boolean));
  const stride = (contentArea.width + COLUMN_GAP) / blocks.length;
  const blockBottoms = blocks.map(({ label, lines }, blockIndex) => {
    const column = { x: contentArea.left + blockIndex * stride, width: stride - COLUMN_GAP };
    const [firstLine = '', ...otherLines] = lines.filter(Boolean);
    let y = writer.drawText(label, { ...column, y: writer.y }, textStyles.label, 1) + 2;
    y = writer.drawText(firstLine, { ...column, y }, { size: 10, bold: true }, 6);
    for (const line of otherLines) y = writer.drawText(line, { ...column, y }, textStyles.muted, 6);
    return y;
  });
  writer.y = Math.max(writer.y, ...blockBottoms) + 18;
}

function drawFooters(writer: PdfWriter, job: ExportJob, { title, subject, date }: PdfHeader) {
  const t = getExportTranslator(job);
  const pageCount = writer.document.getNumberOfPages();
  const summary = joinParts([title, job.formats.day(date), job.account.profile().company.name, subject]);
  const footer = { x: contentArea.left, y: FOOTER_Y, width: contentArea.width };
  for (let page = 1; page <= pageCount; page++) {
    writer.document.setPage(page);
    writer.drawText(summary, { ...footer, width: footer.width - 90 }, textStyles.note, 1);
    writer.drawLine(t('page', { page, pageCount }), footer, textStyles.note, 'right');
  }
}

/** Builds a PDF with the letterhead and footers that all exports share. `drawBody` continues from the cursor. */
export async function buildPdf(
  job: ExportJob,
  header: PdfHeader,
  drawBody: (writer: PdfWriter, loadImage: ImageLoader) => Promise<void>,
): Promise<ExportedFile> {
  await job.checkpoint(0);
  const writer = new PdfWriter(await job.loadFonts());
  const loadImage = createImageLoader(job.account);
  drawLetterhead(writer, job, header, await loadImage('thumbnails', job.account.profile().company.logoHash));
  drawInfoBlocks(writer, header.blocks);
  await drawBody(writer, loadImage);
  drawFooters(writer, job, header);
  await job.checkpoint(1);
  return {
    name: buildFileName([header.title, header.subject, header.date], 'pdf'),
    mimeType: 'application/pdf',
    bytes: new Uint8Array(writer.document.output('arraybuffer')),
  };
}
