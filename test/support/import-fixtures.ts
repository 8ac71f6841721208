import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { crc32, deflateRawSync } from 'node:zlib';
import { dumpFeed, type DumpName } from '@aco/server/erp/dump-feed';
import type { ImportResult } from '@aco/server/erp/import/import-result';
import Papa from 'papaparse';
import sharp from 'sharp';
import { afterAll, beforeAll } from 'vitest';
import type { FeedRow, Feeds } from './feed-files';
import { startTestEnvironment, type TestEnvironment } from './test-environment';

/** Shares one server among the tests of a file. The returned function adds a company, and imports `feeds` into it. */
export function useImportCompanies() {
  let environment: TestEnvironment;
  let companyCount = 0;
  beforeAll(async () => {
    environment = await startTestEnvironment({ feeds: {} });
  });
  afterAll(() => environment.stop());

  return async (feeds: Feeds = {}) => {
    companyCount += 1;
    const tenant = await environment.createCompany(`company${companyCount}`, 'Acme Srl', feeds);

    async function dumpText(name: DumpName) {
      let text = '';
      await dumpFeed(environment.context.db, tenant.company.id, name, (page) => (text += page));
      return text;
    }
    const readRows = async (name: DumpName) =>
      Papa.parse<Record<string, string>>(await dumpText(name), { header: true, delimiter: ',', skipEmptyLines: true })
        .data;
    /** Returns the stored rows in key order, each as its values of `columns` joined by a space. */
    const readColumns = async (name: DumpName, ...columns: string[]) =>
      (await readRows(name)).map((row) => columns.map((column) => row[column]).join(' '));

    return { ...environment, ...tenant, dumpText, readRows, readColumns };
  };
}

export function writeBatchFile(directory: string, name: string, content: string | Buffer) {
  const path = join(directory, name);
  writeFileSync(path, content);
  return { name, path };
}

export const listProblemLocations = ({ problems }: ImportResult) =>
  problems.map(({ file, row, column }) => [file, row, column]);

export const createRows = (rowCount: number, createRow: (index: number) => FeedRow) =>
  Array.from({ length: rowCount }, (_, index) => createRow(index));

export const createItems = (itemCount: number, fields: FeedRow = {}) =>
  createRows(itemCount, (index) => ({ code: `I${index}`, name: `Item ${index}`, base_price: '10.00', ...fields }));

export const createPng = (width: number, height: number, background = '#0b5578') =>
  sharp({ create: { width, height, channels: 4, background } })
    .png()
    .toBuffer();

interface ZipOptions {
  /** Falsifies each entry's size. */
  declaredSize?: number;
  /** The modification date of an entry, as `YYYY-MM-DD`, by its name. */
  modifiedDays?: Record<string, string>;
}

function encodeDosDate(day = '1980-01-01'): number {
  const [year, month, dayOfMonth] = day.split('-').map(Number);
  return ((year - 1980) << 9) | (month << 5) | dayOfMonth;
}

/** Writes a ZIP without checking names or sizes, as no ZIP library would. */
export function createZip(
  files: Record<string, string | Buffer>,
  { declaredSize, modifiedDays }: ZipOptions = {},
): Buffer {
  const encode = (byteCount: number, ...values: number[]) =>
    values.map((value) => {
      const bytes = Buffer.alloc(byteCount);
      bytes.writeUIntLE(value, 0, byteCount);
      return bytes;
    });
  let entries = Buffer.alloc(0);
  let directory = Buffer.alloc(0);
  for (const [fileName, content] of Object.entries(files)) {
    const name = Buffer.from(fileName);
    const deflated = deflateRawSync(content);
    const size = declaredSize ?? Buffer.byteLength(content);
    const header = [
      ...encode(2, 20, 0x800, 8, 0, encodeDosDate(modifiedDays?.[fileName])),
      ...encode(4, crc32(content), deflated.length, size),
      ...encode(2, name.length, 0),
    ];
    directory = Buffer.concat([
      directory,
      ...encode(4, 0x02014b50),
      ...encode(2, 20),
      ...header,
      ...encode(2, 0, 0, 0),
      ...encode(4, 0, entries.length),
      name,
    ]);
    entries = Buffer.concat([entries, ...encode(4, 0x04034b50), ...header, name, deflated]);
  }
  const entryCount = Object.keys(files).length;
  const end = [
    ...encode(4, 0x06054b50),
    ...encode(2, 0, 0, entryCount, entryCount),
    ...encode(4, directory.length, entries.length),
    ...encode(2, 0),
  ];
  return Buffer.concat([entries, directory, ...end]);
}
