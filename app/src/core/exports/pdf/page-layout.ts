import { formatAddress } from '@aco/domain/contact-links';
import type { Day } from '@aco/domain/days';
import {
  drawFooters,
  drawInfoBlocks,
  drawLetterhead,
  joinParts,
  type InfoBlock,
  type PageFrame,
} from '@aco/domain/pdf/page-frame';
import { PdfWriter } from '@aco/domain/pdf/pdf-writer';
import type { Customer } from '@aco/domain/records/customers';
import { buildFileName, type ExportedFile, type ExportJob } from '../export-job';
import { getExportTranslator } from '../texts';
import { compressPdf } from './compress-pdf';
import { createImageLoader, type ImageLoader } from './image-loader';

export interface PdfHeader {
  title: string;
  /** The customer, agent or item, for the footer and the file name. */
  subject: string;
  date: Day;
  blocks: InfoBlock[];
}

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

/** Builds a PDF with the letterhead and footers that all exports share. `drawBody` continues from the cursor. */
export async function buildPdf(
  job: ExportJob,
  header: PdfHeader,
  drawBody: (writer: PdfWriter, loadImage: ImageLoader) => Promise<void>,
): Promise<ExportedFile> {
  await job.checkpoint(0);
  const writer = new PdfWriter(await job.loadFonts(), { compress: false });
  const loadImage = createImageLoader(job.account);
  const t = getExportTranslator(job);
  const frame: PageFrame = {
    company: job.account.profile().company,
    title: header.title,
    subject: header.subject,
    formattedDate: job.formats.day(header.date),
    formatVatNumber: (vatNumber) => t('vatNumber', { vatNumber }),
    formatPageNumber: (page, pageCount) => t('page', { page, pageCount }),
  };
  drawLetterhead(writer, frame, await loadImage('thumbnails', frame.company.logoHash));
  drawInfoBlocks(writer, header.blocks);
  await drawBody(writer, loadImage);
  drawFooters(writer, frame);
  return {
    name: buildFileName([header.title, header.subject, header.date], 'pdf'),
    mimeType: 'application/pdf',
    bytes: await compressPdf(writer.document.output(), () => job.checkpoint(1)),
  };
}
