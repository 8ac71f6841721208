import type { BatchFile } from '../import/connector';
import { BrokenFileError } from '../import/problems';
import type { ZipArchive } from '../import/zip-archive';
import { createXmlParser, type XmlHandlers } from '../xml/xml-parser';
import { MAX_XML_BYTES } from '../xml/xml-source';

/** Parses one XML part of a workbook, and yields the byte count of each chunk after parsing it. */
export async function* parseXmlPart(file: BatchFile, archive: ZipArchive, partName: string, handlers: XmlHandlers) {
  const parser = createXmlParser(file.name, handlers);
  const decoder = new TextDecoder();
  for await (const bytes of archive.readEntry(partName)) {
    parser.write(decoder.decode(bytes, { stream: true }));
    yield bytes.length;
  }
  parser.close();
}

/** Collects a string's text runs, leaving out phonetic hints, and decodes escapes such as `_x000D_`. */
export function createTextCollector() {
  let collected = '';
  let isPhonetic = false;
  return {
    onOpen(name: string) {
      if (name === 'rPh') isPhonetic = true;
    },
    onClose(name: string, text: string) {
      if (name === 'rPh') isPhonetic = false;
      if (name === 't' && !isPhonetic) collected += text;
    },
    takeText(): string {
      const text = collected.replace(/_x([0-9A-F]{4})_/g, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));
      collected = '';
      return text.replace(/\r\n?/g, '\n');
    },
  };
}

export interface Workbook {
  /** The visible sheets, in order. */
  sheets: { name: string; partName: string }[];
  sharedStrings: string[];
  /** The number format of each cell style. */
  numberFormats: string[];
  uses1904Dates: boolean;
}

/** Only the built-in formats that change what a number means. */
const BUILT_IN_FORMATS = {
  9: '0%',
  10: '0.00%',
  14: 'mm-dd-yy',
  15: 'd-mmm-yy',
  16: 'd-mmm',
  17: 'mmm-yy',
  22: 'm/d/yy',
};

/** Reads everything in a workbook except its sheets' cells. */
export async function readWorkbook(file: BatchFile, archive: ZipArchive): Promise<Workbook> {
  const workbook: Workbook = { sheets: [], sharedStrings: [], numberFormats: [], uses1904Dates: false };
  async function parsePart(partName: string, handlers: XmlHandlers): Promise<void> {
    if (!archive.names.includes(partName)) return;
    // Unlike a sheet, these parts are kept in memory.
    if (archive.getUnpackedSize(partName) > MAX_XML_BYTES) {
      throw new BrokenFileError(file.name, {
        en: 'The workbook’s text is over the limit of 200 MB. Save it as CSV.',
        it: 'Il testo della cartella di lavoro supera il limite di 200 MB. Salvala come CSV.',
      });
    }
    const chunks = parseXmlPart(file, archive, partName, handlers);
    while (!(await chunks.next()).done);
  }

  const partNamesById = new Map<string | undefined, string>();
  await parsePart('xl/_rels/workbook.xml.rels', {
    onOpen: (_, { Id, Target = '' }) =>
      partNamesById.set(Id, Target.startsWith('/') ? Target.slice(1) : `xl/${Target}`),
  });
  await parsePart('xl/workbook.xml', {
    onOpen(element, { name = '', state = 'visible', date1904, 'r:id': id }) {
      if (element === 'workbookPr' && (date1904 === '1' || date1904 === 'true')) workbook.uses1904Dates = true;
      if (element === 'sheet' && state === 'visible')
        workbook.sheets.push({ name, partName: partNamesById.get(id) ?? '' });
    },
  });

  const formatsById = new Map(Object.entries(BUILT_IN_FORMATS));
  let isInCellStyles = false;
  await parsePart('xl/styles.xml', {
    onOpen(element, { numFmtId = '', formatCode = '' }) {
      if (element === 'numFmt') formatsById.set(numFmtId, formatCode);
      if (element === 'cellXfs') isInCellStyles = true;
      if (element === 'xf' && isInCellStyles) workbook.numberFormats.push(formatsById.get(numFmtId) ?? '');
    },
  });

  const collector = createTextCollector();
  await parsePart('xl/sharedStrings.xml', {
    onOpen: (element) => collector.onOpen(element),
    onClose(element, text) {
      collector.onClose(element, text);
      if (element === 'si') workbook.sharedStrings.push(collector.takeText());
    },
  });
  return workbook;
}
