import { readFile } from 'node:fs/promises';
import type { BatchEntry, BatchFile } from '../import/connector';
import { BrokenFileError } from '../import/problems';
import { reportInvalidDocument } from '../sales-documents/document-problems';
import { findEmbeddedPdf } from '../sales-documents/embedded-pdf';
import type { SalesDocument } from '../sales-documents/sales-document';
import { readXmlRecords, type XmlRecord } from '../xml/read-xml-records';
import { getText, listChildren, type XmlElement } from '../xml/xml-element';
import { checkXmlSize, createBufferSource, createFileSource, type XmlSource } from '../xml/xml-source';
import { messages } from './messages';
import { findGeneralData, parseBody, type InvoiceFile } from './parse-body';
import { parseHeader } from './parse-header';
import { unwrapSignature } from './unwrap-signature';

const HEADER = 'FatturaElettronicaHeader';
const BODY = 'FatturaElettronicaBody';
const ORDINARY_ROOT = 'FatturaElettronica';
const SIMPLIFIED_ROOT = 'FatturaElettronicaSemplificata';
const MAX_BUFFERED_RECORDS = 100;

async function openSource(file: BatchFile): Promise<XmlSource> {
  if (!/\.p7m$/i.test(file.name)) return createFileSource(file);
  checkXmlSize(file);
  return createBufferSource(file.name, unwrapSignature(file.name, await readFile(file.path)));
}

/** Nothing is taken from a broken file, so it is parsed to its end first. A large lot is then parsed again, not kept. */
async function readCheckedRecords(source: XmlSource): Promise<XmlRecord[] | AsyncIterable<XmlRecord>> {
  function checkRoot({ name }: XmlElement): void {
    if (name !== ORDINARY_ROOT && name !== SIMPLIFIED_ROOT)
      throw new BrokenFileError(source.fileName, messages.unrelatedXml(name));
  }
  const readRecords = () => readXmlRecords(source, [HEADER, BODY], checkRoot);
  const records: XmlRecord[] = [];
  for await (const record of readRecords()) if (records.length < MAX_BUFFERED_RECORDS) records.push(record);
  if (records[0]?.element.name !== HEADER || records[1]?.element.name !== BODY) {
    throw new BrokenFileError(source.fileName, messages.incomplete);
  }
  return records.length < MAX_BUFFERED_RECORDS ? records : readRecords();
}

async function readBody(body: XmlElement, invoiceFile: InvoiceFile): Promise<(SalesDocument | BatchEntry)[]> {
  const { file } = invoiceFile;
  try {
    const document = parseBody(body, invoiceFile);
    const attachments = listChildren(body, 'Allegati').map((attachment) => getText(attachment, 'Attachment'));
    const pdf = await findEmbeddedPdf(file, attachments);
    return pdf ? [pdf, { ...document, pdf: pdf.name }] : [document];
  } catch (error) {
    return [reportInvalidDocument(error, { file, number: getText(findGeneralData(body), 'Numero') })];
  }
}

/** Yields the company's sales documents in `files`, their attached PDFs, and a problem for everything else. */
export async function* readInvoices(
  files: BatchFile[],
  { company, matchItem }: Pick<InvoiceFile, 'company' | 'matchItem'>,
): AsyncGenerator<SalesDocument | BatchEntry> {
  for (const file of files) {
    try {
      let invoiceFile: InvoiceFile | undefined;
      for await (const { element, root } of await readCheckedRecords(await openSource(file))) {
        if (!invoiceFile || element.name === HEADER) {
          const buyer = parseHeader(file.name, element, company);
          invoiceFile = { file: file.name, company, matchItem, buyer, isSimplified: root.name === SIMPLIFIED_ROOT };
        } else {
          yield* await readBody(element, invoiceFile);
        }
      }
    } catch (error) {
      if (!(error instanceof BrokenFileError)) throw error;
      yield { kind: 'problem', problem: error.problem };
    }
  }
}
