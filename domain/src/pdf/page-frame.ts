import { formatAddress } from '../contact-links';
import type { Company } from '../records/company';
import { drawImage, fitImage, type PdfImage } from './images';
import { contentArea, textStyles, type PdfWriter } from './pdf-writer';

/** A labelled column under the letterhead. Empty lines are skipped, and so is a block that has no others. */
export interface InfoBlock {
  label: string;
  lines: string[];
}

/** What the letterhead and the footers show, in the reader's language. */
export interface PageFrame {
  company: Company;
  title: string;
  /** The customer, agent or item. */
  subject: string;
  formattedDate: string;
  formatVatNumber: (vatNumber: string) => string;
  formatPageNumber: (page: number, pageCount: number) => string;
}

const TITLE_WIDTH = 200;
const COLUMN_GAP = 16;
const FOOTER_Y = contentArea.bottom + 18;

export const joinParts = (parts: readonly (string | false | null)[]): string => parts.filter(Boolean).join(' · ');

export function drawLetterhead(writer: PdfWriter, frame: PageFrame, logo: PdfImage | null): void {
  const { company, title, formattedDate } = frame;
  const { left, right, top, width } = contentArea;

  const logoSize = fitImage(writer, logo, { width: 96, height: 50 });
  if (logoSize) drawImage(writer, logo, { x: left, y: top, ...logoSize });
  const x = left + (logoSize ? logoSize.width + 12 : 0);
  const column = { x, width: right - TITLE_WIDTH - COLUMN_GAP - x };
  let y = writer.drawText(company.name, { ...column, y: top }, textStyles.heading, 2);
  const { vatNumber, phone, email } = company;
  for (const line of [
    formatAddress(company, company.country),
    vatNumber && frame.formatVatNumber(vatNumber),
    joinParts([phone, email]),
  ]) {
    y = writer.drawText(line, { ...column, y }, textStyles.note, 2);
  }

  const titleColumn = { x: right - TITLE_WIDTH, width: TITLE_WIDTH };
  writer.drawLine(title, { ...titleColumn, y: top - 4 }, textStyles.title, 'right');
  writer.drawLine(formattedDate, { ...titleColumn, y: top + 24 }, textStyles.muted, 'right');

  writer.y = Math.max(y, top + (logoSize?.height ?? 0), top + 38) + 12;
  writer.drawRule({ x: left, y: writer.y, width }, 'accent', 1.25);
  writer.y += 14;
}

export function drawInfoBlocks(writer: PdfWriter, allBlocks: InfoBlock[]): void {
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

export function drawFooters(writer: PdfWriter, frame: PageFrame): void {
  const { company, title, subject, formattedDate } = frame;
  const pageCount = writer.document.getNumberOfPages();
  const summary = joinParts([title, formattedDate, company.name, subject]);
  const footer = { x: contentArea.left, y: FOOTER_Y, width: contentArea.width };
  for (let page = 1; page <= pageCount; page++) {
    writer.document.setPage(page);
    writer.drawText(summary, { ...footer, width: footer.width - 90 }, textStyles.note, 1);
    writer.drawLine(frame.formatPageNumber(page, pageCount), footer, textStyles.note, 'right');
  }
}
