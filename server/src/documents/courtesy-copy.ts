import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { formatAddress } from '@aco/domain/contact-links';
import type { PdfImage } from '@aco/domain/pdf/images';
import { drawFooters, drawInfoBlocks, drawLetterhead, joinParts, type PageFrame } from '@aco/domain/pdf/page-frame';
import { contentArea, PdfWriter, textStyles } from '@aco/domain/pdf/pdf-writer';
import { COURTESY_COPY_KEYWORD } from '@aco/domain/protocol/documents';
import type { ErpDocument } from '@aco/domain/records/ledger';
import { eq } from 'drizzle-orm';
import type { Caller } from '../auth/caller';
import { users } from '../auth/tables';
import type { StoredCompany } from '../companies/tables';
import type { Context } from '../context';
import { findCodedCustomer } from '../customers/find-coded-customer';
import type { Db } from '../db/connect';
import { getFormats } from '../i18n/formats';
import { getMediaPath } from '../media/media-store';
import { appendCourtesyCopyBody } from './courtesy-copy-body';
import { courtesyCopyTexts, type CourtesyCopyTexts } from './courtesy-copy-texts';
import type { DocumentContent } from './document-content';

const readFont = (weight: string) =>
  readFile(createRequire(import.meta.url).resolve(`@expo-google-fonts/noto-sans/${weight}/NotoSans_${weight}.ttf`));

async function readLogo(context: Context, company: StoredCompany): Promise<PdfImage | null> {
  const path = getMediaPath(context, company, 'thumbnails', company.logoHash);
  return company.logoHash && existsSync(path) ? { alias: 'logo', bytes: new Uint8Array(await readFile(path)) } : null;
}

async function describeCustomer(
  db: Db,
  company: StoredCompany,
  code: string,
  texts: CourtesyCopyTexts,
): Promise<string[]> {
  const customer = await findCodedCustomer(db, company.id, code);
  if (!customer) return [code];
  const { name, vatNumber, taxCode } = customer;
  const identifiers = joinParts([vatNumber && texts.vatNumber(vatNumber), taxCode && texts.taxCode(taxCode)]);
  return [name, formatAddress(customer, company.country), identifiers];
}

function appendDisclaimer(writer: PdfWriter, text: string): void {
  const { left, width } = contentArea;
  writer.fillBox({ x: left, y: writer.y, width, height: 24 }, 'accentSoft');
  writer.drawLine(
    text,
    { x: left + 8, y: writer.y + 5.5, width: width - 16 },
    { ...textStyles.strong, color: 'accent' },
  );
  writer.y += 38;
}

/** Builds the PDF that stands in for a document's original, in the language of the caller's account. */
export async function buildCourtesyCopy(
  context: Context,
  { company, user }: Caller,
  document: ErpDocument,
  content: DocumentContent,
): Promise<Buffer> {
  const [account] = await context.db.select({ language: users.language }).from(users).where(eq(users.id, user.id));
  const language = account?.language ?? 'en';
  const texts = courtesyCopyTexts[language];
  const formats = getFormats(language, company);
  const frame: PageFrame = {
    company,
    title: texts.title,
    subject: `${texts.types[document.type]} ${document.number}`,
    formattedDate: formats.formatDay(document.date),
    formatVatNumber: texts.vatNumber,
    formatPageNumber: texts.page,
  };

  const writer = new PdfWriter({ normal: await readFont('400Regular'), bold: await readFont('600SemiBold') });
  writer.document.setProperties({ keywords: COURTESY_COPY_KEYWORD });
  drawLetterhead(writer, frame, await readLogo(context, company));
  appendDisclaimer(writer, texts.disclaimer);
  drawInfoBlocks(writer, [
    { label: texts.customer, lines: await describeCustomer(context.db, company, document.customerCode, texts) },
    { label: texts.document, lines: [frame.subject, frame.formattedDate] },
  ]);
  appendCourtesyCopyBody(writer, { document, content, texts, formats });
  drawFooters(writer, frame);
  return Buffer.from(writer.document.output('arraybuffer'));
}
