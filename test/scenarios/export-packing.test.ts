import ExcelJS from 'exceljs';
import { jsPDF } from 'jspdf';
import { describe, expect, test } from 'vitest';
import { compressPdf } from '../../app/src/core/exports/pdf/compress-pdf';
import { XlsxWriter } from '../../app/src/core/exports/xlsx-writer';
import { readPdfPages } from '../support/read-pdf';

describe('compressPdf', () => {
  const source = new jsPDF().text('First', 10, 10).addPage().text('xref endstream', 10, 10).output();
  const compressSource = async () => Buffer.from(await compressPdf(source, async () => {}));

  test('compresses every page', async () => {
    const file = (await compressSource()).toString('latin1');

    expect(file.match(/FlateDecode/g)).toHaveLength(2);
  });

  test('keeps text that reads as PDF syntax', async () => {
    expect(await readPdfPages(await compressSource())).toEqual(['First', 'xref endstream']);
  });

  // PDF readers silently rebuild a wrong table, so reading the text does not check it.
  test('points each cross-reference entry at its object', async () => {
    const file = (await compressSource()).toString('latin1');

    const table = file.slice(Number(/startxref\n(\d+)/.exec(file)[1]));
    const objectNumbers = table.match(/\d{10}(?= 00000 n)/g).map((offset) => parseInt(file.slice(Number(offset))));
    expect(table).toMatch(/^xref\n/);
    expect(objectNumbers).toEqual(objectNumbers.map((_, index) => index + 1));
  });

  test('stops when a checkpoint rejects', async () => {
    await expect(compressPdf(source, () => Promise.reject(new Error('aborted')))).rejects.toThrow('aborted');
  });
});

describe('XlsxWriter', () => {
  async function writeAndReadCell(cell) {
    const writer = new XlsxWriter({ columnWidths: [10], headerRows: [[{ text: 'Title' }]], footer: '' });
    writer.appendRow([cell]);
    const workbook = await new ExcelJS.Workbook().xlsx.load(writer.finishWorkbook('Catalog').buffer);
    return workbook.getWorksheet('Catalog').getCell('A2').value;
  }

  test('writes a day as a date', async () => {
    expect(await writeAndReadCell({ day: '2027-03-31' })).toEqual(new Date('2027-03-31'));
  });

  test('keeps XML syntax, outer spaces and emoji as text', async () => {
    expect(await writeAndReadCell({ text: ' </t> & "🔩" ' })).toBe(' </t> & "🔩" ');
  });

  test('drops the control characters that XML forbids', async () => {
    expect(await writeAndReadCell({ text: 'A\u0001\u000bB' })).toBe('AB');
  });
});
