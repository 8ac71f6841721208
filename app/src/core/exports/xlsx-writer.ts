import { daysBetween, type Day } from '@aco/domain/days';
import type { Decimal } from '@aco/domain/decimal';
import { strToU8, Zip, ZipDeflate } from 'fflate';
import { concatBytes } from './concat-bytes';
import { buildWorkbookParts, cellStyleIndexes, escapeXml, SHEET_NAMESPACE, type CellStyle } from './xlsx-parts';

export type XlsxCell = { text: string; style?: CellStyle } | { number: Decimal; style?: CellStyle } | { day: Day };

interface SheetLayout {
  columnWidths: readonly number[];
  /** The first rows of the sheet, which stay visible while it scrolls. */
  headerRows: readonly XlsxCell[][];
  /** Printed on every page. `&P` is the page number and `&N` the page count. */
  footer: string;
}

const COLUMN_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const MAX_BUFFER_LENGTH = 65_536;
const SERIAL_DATE_EPOCH = '1899-12-30';

function serializeCell(cell: XlsxCell, reference: string): string {
  if ('day' in cell) {
    const serialDate = daysBetween(SERIAL_DATE_EPOCH, cell.day);
    return cell.day && serializeCell({ number: String(serialDate), style: 'date' }, reference);
  }
  if ('number' in cell) {
    return `<c r="${reference}" s="${cellStyleIndexes[cell.style ?? 'general']}"><v>${cell.number}</v></c>`;
  }
  const attributes = `r="${reference}" s="${cellStyleIndexes[cell.style ?? 'text']}" t="inlineStr"`;
  return cell.text && `<c ${attributes}><is><t xml:space="preserve">${escapeXml(cell.text)}</t></is></c>`;
}

/**
 * Writes a workbook of up to 26 columns and compresses its rows as they arrive. The XLSX libraries that run on Hermes
 * serialize and compress a whole workbook in one call, which blocks the JavaScript thread for seconds.
 */
export class XlsxWriter {
  private readonly chunks: Uint8Array[] = [];
  private readonly archive = new Zip((error, chunk) => {
    if (error) throw error;
    this.chunks.push(chunk);
  });
  private readonly layout: SheetLayout;
  private sheetEntry: ZipDeflate | undefined;
  private sheetCount = 0;
  private rowCount = 0;
  private buffer = '';

  constructor(layout: SheetLayout) {
    this.layout = layout;
    this.startSheet();
  }

  startSheet(): void {
    const { columnWidths, headerRows } = this.layout;
    this.endSheet();
    this.sheetCount += 1;
    this.sheetEntry = this.addEntry(`xl/worksheets/sheet${this.sheetCount}.xml`);
    this.rowCount = 0;
    const pane = `<pane ySplit="${headerRows.length}" topLeftCell="A${headerRows.length + 1}" activePane="bottomLeft" state="frozen"/>`;
    const columns = columnWidths.map(
      (width, index) => `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`,
    );
    this.buffer =
      `<worksheet xmlns="${SHEET_NAMESPACE}"><sheetPr><pageSetUpPr fitToPage="1"/></sheetPr>` +
      `<sheetViews><sheetView workbookViewId="0">${pane}</sheetView></sheetViews>` +
      `<sheetFormatPr defaultRowHeight="19" customHeight="1"/><cols>${columns.join('')}</cols><sheetData>`;
    for (const cells of headerRows) this.appendRow(cells);
  }

  appendRow(cells: readonly XlsxCell[]): void {
    this.rowCount += 1;
    const cellsXml = cells.map((cell, index) => serializeCell(cell, COLUMN_LETTERS.charAt(index) + this.rowCount));
    this.buffer += `<row r="${this.rowCount}">${cellsXml.join('')}</row>`;
    if (this.buffer.length < MAX_BUFFER_LENGTH) return;
    this.sheetEntry?.push(strToU8(this.buffer));
    this.buffer = '';
  }

  /** Returns the file. Its sheets are called `sheetName`, followed by their number if there are several. */
  finishWorkbook(sheetName: string): Uint8Array {
    this.endSheet();
    const sheetNames = Array.from({ length: this.sheetCount }, (_, index) =>
      this.sheetCount === 1 ? sheetName : `${sheetName} ${index + 1}`,
    );
    for (const [path, xml] of Object.entries(buildWorkbookParts(sheetNames))) {
      this.addEntry(path).push(strToU8(xml), true);
    }
    this.archive.end();
    return concatBytes(this.chunks);
  }

  private addEntry(path: string): ZipDeflate {
    const entry = new ZipDeflate(path);
    this.archive.add(entry);
    entry.push(strToU8('<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n'));
    return entry;
  }

  private endSheet(): void {
    const closingXml =
      '</sheetData><pageSetup paperSize="9" orientation="landscape" fitToHeight="0"/>' +
      `<headerFooter><oddFooter>${escapeXml(`&R${this.layout.footer}`)}</oddFooter></headerFooter></worksheet>`;
    this.sheetEntry?.push(strToU8(this.buffer + closingXml), true);
  }
}
