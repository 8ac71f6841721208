import type { StoredCompany } from '../../companies/tables';
import type { Context } from '../../context';
import type { DocumentDetail } from '../../documents/tables';
import type { MediaContent } from '../../media/media-store';
import type { Cell, CellFormat } from '../cells/cell';
import type { FeedName } from './feeds';
import type { BrokenFileError, Message, Problem } from './problems';

/**
 * - `full`: a complete snapshot. Stored rows of the same source that it lacks are withdrawn.
 * - `partial`: adds and changes rows. Columns that it lacks keep their stored values.
 * - `add-only`: adds the rows, or documents, that no source has supplied yet.
 * - `delete`: withdraws the rows of the same source that match all of its columns, unless the batch lists them.
 */
export type WriteMode = 'full' | 'partial' | 'add-only' | 'delete';

/**
 * The source of rows that are inferred from documents. They are replaced when another source supplies the same customer,
 * document or sale, so the order of arrival does not matter.
 */
export const PROVISIONAL_SOURCE = 'provisional';

/** Joins the names of the first and the last file in the `file` of a part that has several. */
export const FILE_RANGE_SEPARATOR = ' … ';

export interface FeedRow {
  number: number;
  cells: Cell[];
  /** Sets the row aside. `cells` then holds only those that are certainly in the right column. */
  defect?: Message;
  /** How many bad rows this one counts as, if its `defect` spans several lines of the file. */
  badLineCount?: number;
}

/** Where a feed's column comes from: a cell of each row, or one fixed value. `negate` swaps yes and no. */
export type ColumnSource = { index: number; header: string; negate?: boolean } | { value: string };

/** Rows of one feed. All parts of a batch with the same feed and source count as one file. */
export interface FeedPart {
  kind: 'rows';
  feed: FeedName;
  /** Owns the rows: only the same source withdraws them. */
  source: string;
  mode: WriteMode;
  /** Names the origin in problems and in the log. */
  file: string;
  /** Orders the batch's files from oldest to newest. Sales lines that a newer file repeats are counted once. */
  fileIndex?: number;
  columns: Record<string, ColumnSource>;
  chunks: AsyncIterable<FeedRow[]> | Iterable<FeedRow[]>;
  /** Selects this feed's rows in a file that fills several feeds. The others count as good rows for `isWholeFile`. */
  rowFilter?: (row: FeedRow) => boolean;
  /** Called at the first ambiguous cell, such as `1.234`. Returns the format of each feed column. */
  resolveFormats: () => Promise<Record<string, CellFormat>>;
  /** Whether a majority of bad rows refuses the batch. */
  isWholeFile: boolean;
  /** Identifies all of the batch's input for this feed. If it was the last one published, the rows are not read. */
  fingerprint?: string;
}

export type PartOrigin = Pick<FeedPart, 'feed' | 'source' | 'mode' | 'file'>;

export type MediaEntry = { file: string; content: MediaContent } & (
  | { kind: 'image'; itemCode: string }
  | { kind: 'attachment'; itemCode: string; name: string }
  | { kind: 'document-pdf'; name: string }
);

/** What courtesy copies print. */
export interface DocumentDetailsEntry {
  kind: 'document-details';
  /** The part of `documents` that has the same documents. */
  origin: PartOrigin;
  details: DocumentDetail[];
}

/** Names in the log a ZIP or live ERP that the files came from, which ends the alert of a run that could not read it. */
interface ContainerEntry {
  kind: 'container';
  name: string;
}

/** Names every file of the batch, whereas the `file` of a part may stand for many. */
interface InputFilesEntry {
  kind: 'input-files';
  names: string[];
}

/** A `problem` is reported and the batch goes on; a `refusal` keeps the whole batch from being published. */
export type BatchEntry =
  | FeedPart
  | MediaEntry
  | DocumentDetailsEntry
  | ContainerEntry
  | InputFilesEntry
  | { kind: 'problem' | 'refusal'; problem: Problem };

export interface BatchFile {
  /** Relative to the directory or ZIP that it came in, with forward slashes. */
  name: string;
  path: string;
  /** The ZIP that it came in, if any. */
  archiveName?: string;
}

/** Translates one file format. A live connector has no files, and hands its entries straight to `runImport`. */
export interface FileConnector {
  acceptsFile: (file: BatchFile) => boolean | Promise<boolean>;
  readEntries: (
    files: BatchFile[],
    context: Context,
    company: StoredCompany,
  ) => AsyncIterable<BatchEntry> | BatchEntry[];
  /**
   * Removes what must never be stored from the files of this format in `directory`, which the server is about to keep.
   * Returns an error for each file that was cut at a fault.
   */
  redactDirectory?: (directory: string) => Promise<BrokenFileError[]>;
}

/** Values by feed column. Decimals have a point, days are `YYYY-MM-DD`, and flags are `yes` or `no`. */
export type FeedRecord = Record<string, Cell | null | undefined>;

/**
 * Builds a part from records in memory. A large feed is yielded as many parts of a few thousand records.
 * `rowNumbers` is the number of the first record, or that of each.
 */
export function createFeedPart(
  origin: PartOrigin,
  records: readonly FeedRecord[],
  rowNumbers: number | readonly number[] = 1,
): FeedPart {
  const names = [...new Set(records.flatMap((record) => Object.keys(record)))];
  const rows = records.map((record, index) => ({
    number: typeof rowNumbers === 'number' ? rowNumbers + index : (rowNumbers[index] ?? 0),
    cells: names.map((name) => record[name] ?? ''),
  }));
  return {
    kind: 'rows',
    ...origin,
    columns: Object.fromEntries(names.map((header, index) => [header, { index, header }])),
    chunks: [rows],
    resolveFormats: () => Promise.resolve(Object.fromEntries(names.map((name) => [name, { decimalMark: 'point' }]))),
    isWholeFile: false,
  };
}
