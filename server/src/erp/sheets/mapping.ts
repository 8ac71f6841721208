import { basename } from 'node:path';
import { z } from 'zod';
import { dateOrders, decimalMarks } from '../cells/cell';
import { sheetFeedNames, type SheetFeedName } from '../import/feeds';
import { encodings } from './read-csv';
import { foldName } from './sheet-row';

/** What a file cannot say about itself. */
export const sheetFormat = z.object({
  encoding: z.enum(encodings).optional(),
  decimalMark: z.enum(decimalMarks).optional(),
  dateOrder: z.enum(dateOrders).optional(),
  sheetName: z.string().max(100).optional(),
});
export type SheetFormat = z.infer<typeof sheetFormat>;

/** A column of the file, or one value for every row. `negate` swaps yes and no, as in "discontinued" for `active`. */
export type MappedColumn = { header: string; negate?: boolean } | { value: string };

/** One feed that a file fills. The same feed may be a target several times, once for each price column. */
export interface MappingTarget {
  feed: SheetFeedName;
  columns: Record<string, MappedColumn>;
}

export interface SheetMapping extends SheetFormat {
  /** Empty for a file that is to be ignored. */
  targets: MappingTarget[];
  /** The file lists only some rows, so it withdraws nothing. */
  partial?: boolean;
}

export const isPartialFileName = (fileName: string): boolean => /\.partial( ?\(\d+\))?\.\w+$/i.test(fileName);

/**
 * Identifies a recurring export by its file name, without what differs between two exports of it: the directory, the
 * extension, a date or timestamp, and the ` (2)` of a repeated download.
 */
export function getMappingKey(fileName: string): string {
  const stem = basename(fileName)
    .toLowerCase()
    .replace(/(\.partial)?( ?\(\d+\))?\.\w+$/, '');
  const timestamp =
    /[-_ .]*(20\d\d[-_.]?[01]\d[-_.]?[0-3]\d|[0-3]\d[-_.][01]\d[-_.]20\d\d)([-_ t]?\d\d([-_.:]?\d\d){1,2})?/;
  return stem.replace(timestamp, '').replace(/^[-_ .]+/, '') || stem;
}

/** The feed that a file is named after, if any. */
export const findNamedFeed = (fileName: string): SheetFeedName | undefined =>
  sheetFeedNames.find((feed) => foldName(feed) === foldName(getMappingKey(fileName)));

/** Each mapped file owns its rows, so two files may fill one feed without withdrawing each other's. */
export const getSheetSource = (mappingKey: string): string =>
  sheetFeedNames.some((feed) => foldName(feed) === foldName(mappingKey)) ? 'files' : `file:${mappingKey}`;
