import type { BatchFile } from '../import/connector';
import { BrokenFileError, quoteValue } from '../import/problems';
import { foldName, type SheetRow } from './sheet-row';

/** The first rows of one sheet of a workbook, or of a CSV file under one of the possible delimiters. */
export interface Sample {
  rows: SheetRow[];
  sheetName?: string;
  delimiter?: string;
}

export interface ExpectedHeaders {
  known: string[];
  required: string[];
}

interface HeaderCandidate {
  sample: Sample;
  row: SheetRow;
  /** The row's distinct words, folded. */
  names: string[];
  knownCount: number;
  isComplete: boolean;
  splitRowCount: number;
}

/** The row with the most known names comes first, or else the row with the most words under the best delimiter. */
function rankCandidates(samples: Sample[], { known, required }: ExpectedHeaders): HeaderCandidate[] {
  const knownNames = new Set(known.map(foldName));
  const requiredNames = required.map(foldName);
  const candidates = samples.flatMap((sample) => {
    const splitRowCount = sample.rows.filter((row) => row.cells.length > 1).length;
    return sample.rows.map((row) => {
      const names = [...new Set(row.cells.filter((cell) => /\p{L}/u.test(String(cell))).map(foldName))];
      const knownCount = names.filter((name) => knownNames.has(name)).length;
      const isComplete = requiredNames.length > 0 && requiredNames.every((name) => names.includes(name));
      return {
        sample,
        row,
        names,
        splitRowCount,
        isComplete,
        knownCount: knownCount > 1 || isComplete ? knownCount : 0,
      };
    });
  });
  return candidates
    .filter(({ names }) => names.length > 0)
    .sort(
      (a, b) => b.knownCount - a.knownCount || b.splitRowCount - a.splitRowCount || b.names.length - a.names.length,
    );
}

export const findCsvHeader = (samples: Sample[], expected: ExpectedHeaders): HeaderCandidate | undefined =>
  rankCandidates(samples, expected)[0];

/** Chooses the sheet with the most known headers. Throws if another fits as well, since its rows would be lost. */
export function findWorkbookHeader(
  file: BatchFile,
  samples: Sample[],
  expected: ExpectedHeaders,
): HeaderCandidate | undefined {
  const headers = samples.flatMap((sample) => rankCandidates([sample], expected)[0] ?? []);
  const [header, ...others] = headers.sort(
    (a, b) => b.knownCount - a.knownCount || Number(b.isComplete) - Number(a.isComplete),
  );
  const duplicate = others
    .filter(({ knownCount, row, sample }) => knownCount === header?.knownCount && row !== sample.rows.at(-1))
    .find(({ isComplete, names }) => isComplete || names.join() === header?.names.join());
  if (!header || !duplicate) return header;

  const [first, second] = [header, duplicate].map(({ sample }) => quoteValue(sample.sheetName ?? ''));
  throw new BrokenFileError(file.name, {
    en: `The sheets ${first} and ${second} have the same columns. Choose one in the file’s mapping, or put all rows on one sheet.`,
    it: `I fogli ${first} e ${second} hanno le stesse colonne. Scegline uno nell’abbinamento del file, o metti tutte le righe in un foglio.`,
  });
}
