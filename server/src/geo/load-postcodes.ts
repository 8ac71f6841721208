import { open } from 'node:fs/promises';
import * as f from '@aco/domain/records/fields';
import { eq, sql } from 'drizzle-orm';
import Papa from 'papaparse';
import { z } from 'zod';
import { companies } from '../companies/tables';
import type { Context } from '../context';
import { InputError } from '../input-error';
import { getPostcodeKey, getTownKey } from './match-keys';
import { refreshPins } from './refresh-pins';
import { postcodes } from './tables';

const INSERT_BATCH_SIZE = 2_000;
const MAX_LISTED_LINES = 20;

const numberText = z
  .string()
  .min(1)
  .transform((text) => Number(text.replace(',', '.')));
const postcodeRow = z.object({
  country: z.string().regex(/^[A-Z]{2}$/),
  postcode: f.code.schema.transform(getPostcodeKey).refine(Boolean),
  town: f.name.schema.transform(getTownKey),
  lat: numberText.pipe(f.latitude.schema),
  lng: numberText.pipe(f.longitude.schema),
});
type PostcodeRow = z.output<typeof postcodeRow>;

interface PostcodeReport {
  countries: string[];
  rowCount: number;
  skippedCount: number;
  /** The first `MAX_LISTED_LINES` skipped lines, counted from 1. */
  skippedLineNumbers: number[];
}

/** The first tab, semicolon or comma, which follows the country code, is the delimiter of `line`. */
function splitLine(line: string): string[] {
  const delimiter = /[\t;,]/.exec(line)?.[0] ?? ',';
  // GeoNames does not quote cells, so a quote in its files is part of a name.
  if (delimiter === '\t' && !line.startsWith('"')) return line.split(delimiter);
  return Papa.parse<string[]>(line, { delimiter }).data.flat();
}

/** Reads GeoNames' columns, with or without a header. `row` is undefined for an invalid line. */
async function* readRows(path: string): AsyncGenerator<{ lineNumber: number; row: PostcodeRow | undefined }> {
  let lineNumber = 0;
  try {
    for await (const line of (await open(path)).readLines()) {
      lineNumber += 1;
      if (!line.trim() || /^\W*country/i.test(line)) continue;
      const cells = splitLine(line.trim());
      const [country, postcode, town] = cells;
      yield { lineNumber, row: postcodeRow.safeParse({ country, postcode, town, lat: cells[9], lng: cells[10] }).data };
    }
  } catch (error) {
    throw new InputError(`Cannot read ${path}: ${(error as Error).message}`, { cause: error });
  }
}

export function describeSkippedLines({ skippedCount, skippedLineNumbers }: PostcodeReport): string {
  if (skippedCount === 0) return 'Invalid lines: 0';
  const ellipsis = skippedCount > skippedLineNumbers.length ? ', …' : '';
  return `Invalid lines: ${skippedCount} (line numbers: ${skippedLineNumbers.join(', ')}${ellipsis})`;
}

/** Replaces the postcodes of each country in the file at `path`, then geocodes every company's customers again. */
export async function loadPostcodes({ db, geocoder }: Context, path: string): Promise<PostcodeReport> {
  const report: PostcodeReport = { countries: [], rowCount: 0, skippedCount: 0, skippedLineNumbers: [] };
  await db.transaction(async (transaction) => {
    const batch: PostcodeRow[] = [];
    const flushBatch = () =>
      transaction.execute(sql`
        insert into ${postcodes}
        select * from json_populate_recordset(null::${postcodes}, ${JSON.stringify(batch.splice(0))})
        on conflict do nothing`);
    for await (const { lineNumber, row } of readRows(path)) {
      if (!row) {
        report.skippedCount += 1;
        if (report.skippedCount <= MAX_LISTED_LINES) report.skippedLineNumbers.push(lineNumber);
        continue;
      }
      if (!report.countries.includes(row.country)) {
        report.countries.push(row.country);
        await transaction.delete(postcodes).where(eq(postcodes.country, row.country));
      }
      report.rowCount += 1;
      batch.push(row);
      if (batch.length === INSERT_BATCH_SIZE) await flushBatch();
    }
    if (report.rowCount <= report.skippedCount) {
      throw new InputError(
        `${path} is not an unzipped GeoNames postal code file: expected country, postcode and town in columns 1 to 3, latitude and longitude in columns 10 and 11. ${describeSkippedLines(report)}`,
      );
    }
    if (batch.length > 0) await flushBatch();
  });

  for (const company of await db.select().from(companies)) {
    await db.transaction((transaction) => refreshPins(transaction, geocoder, company));
  }
  return report;
}
