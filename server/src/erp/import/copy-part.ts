import { pipeline } from 'node:stream/promises';
import { from as copyFrom } from 'pg-copy-streams';
import type { Connection } from '../../db/connect';
import type { CellFormat } from '../cells/cell';
import type { FeedPart } from './connector';
import { feeds } from './feeds';
import { BrokenFileError, type ProblemList } from './problems';
import { createRowReader } from './row-reader';
import { getMatchColumns } from './row-rules';
import { registerMatchColumns, type Stage } from './stage';

const COPY_NULL = '\\N';
const COPY_SPECIAL = /[\\\t\n\r]/;
const COPY_ESCAPES: Record<string, string> = { '\\': '\\\\', '\t': '\\t', '\n': '\\n', '\r': '\\r' };

export function encodeCopyValue(value: string | null | undefined): string {
  if (typeof value !== 'string') return COPY_NULL;
  if (value === '' || !COPY_SPECIAL.test(value)) return value;
  return value.replace(new RegExp(COPY_SPECIAL, 'g'), (character) => COPY_ESCAPES[character] ?? character);
}

function getHeader(part: FeedPart, column: string | null): string | null {
  const source = column === null ? undefined : part.columns[column];
  return source && 'header' in source ? source.header : column;
}

interface CopyOptions {
  timeZone: string;
  problems: ProblemList;
  onRows: (rowCount: number) => void;
}

/** Checks a part's rows and streams them into the stage's table. Bad rows go in too, marked by a `match_index`. */
export async function copyPart(
  connection: Connection,
  stage: Stage,
  part: FeedPart,
  options: CopyOptions,
): Promise<void> {
  const { file, fileIndex = 0, mode } = part;
  const partIndex = stage.parts.push({ file, fileIndex, mode, columnNames: Object.keys(part.columns) }) - 1;
  const columnNames = feeds[part.feed].columns.map((column) => column.name);
  const readRow = createRowReader(part, options.timeZone);
  let formats: Record<string, CellFormat> | undefined;
  let rowCount = 0;
  let badRowCount = 0;

  async function* encodeChunks() {
    for await (const rows of part.chunks) {
      let text = '';
      const feedRows = part.rowFilter ? rows.filter(part.rowFilter) : rows;
      for (const row of feedRows) {
        let parsed = readRow(row, formats);
        if (parsed.isAmbiguous && !formats) {
          formats = await part.resolveFormats();
          parsed = readRow(row, formats);
        }
        let matchIndex = COPY_NULL;
        if (parsed.problems.length > 0) {
          const { badLineCount = 1 } = row;
          badRowCount += badLineCount;
          rowCount += badLineCount - 1;
          matchIndex = String(registerMatchColumns(stage, getMatchColumns(part.feed, parsed.values)));
          for (const { column, message } of parsed.problems) {
            options.problems.add({ file, row: row.number, column: getHeader(part, column), message });
          }
        }
        const encodedValues = columnNames.map((name) => encodeCopyValue(parsed.values[name]));
        text += `${partIndex}\t${row.number}\t${matchIndex}\t${encodedValues.join('\t')}\n`;
      }
      rowCount += rows.length;
      options.onRows(rows.length);
      if (text) yield text;
    }
  }

  await pipeline(encodeChunks, connection.$client.query(copyFrom(`copy ${stage.tableName} from stdin`)));
  if (part.isWholeFile && badRowCount * 2 > rowCount) {
    throw new BrokenFileError(file, {
      en: `Most rows are bad (${badRowCount} of ${rowCount}), so the file is not trusted.`,
      it: `La maggior parte delle righe è errata (${badRowCount} su ${rowCount}): il file non è attendibile.`,
    });
  }
}
