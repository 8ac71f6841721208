import * as f from '@aco/domain/records/fields';
import { z } from 'zod';
import { feeds, isSheetFeedName, type SheetFeedName } from '../../erp/import/feeds';
import { guessTarget, guessTargets } from '../../erp/sheets/guess-mapping';
import { sheetFormat, type MappedColumn, type MappingTarget, type SheetMapping } from '../../erp/sheets/mapping';
import type { Sheet } from '../../erp/sheets/open-sheet';
import { foldName } from '../../erp/sheets/sheet-row';

const MAX_TARGETS = 30;

const omitEmptyFields = (fields: Record<string, string>) =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => value.trim()));

/**
 * For the target with index N, `feed.N` is the chosen feed and `shownFeed.N` the one whose columns the form shows.
 * `column.N.<name>` is an encoded header, and `value.N.<name>` a fixed value.
 */
export const mappingBody = z.record(z.string(), f.name.schema).transform(omitEmptyFields);
type MappingFields = z.output<typeof mappingBody>;

export const encodeHeader = (header: string, negate = false): string => `${negate ? '-' : '+'}${header}`;

export function parseSettings(fields: MappingFields): Omit<SheetMapping, 'targets'> {
  return { ...sheetFormat.catch({}).parse(fields), partial: Boolean(fields.partial) };
}

function parseTarget(fields: MappingFields, index: number, feed: SheetFeedName): MappingTarget {
  const columns: Record<string, MappedColumn> = {};
  for (const { name } of feeds[feed].columns) {
    const encoded = fields[`column.${index}.${name}`];
    const value = fields[`value.${index}.${name}`];
    if (encoded) columns[name] = { header: encoded.slice(1), negate: encoded.startsWith('-') };
    else if (value) columns[name] = { value: value.trim() };
  }
  return { feed, columns };
}

/** Respells the target's headers as `sheet` has them, and drops those that it lacks. */
export function fitTarget(sheet: Sheet, { feed, columns }: MappingTarget): MappingTarget {
  const entries = Object.entries(columns).flatMap(([name, column]): [string, MappedColumn][] => {
    if ('value' in column) return [[name, column]];
    const header = sheet.headers.find((each) => foldName(each) === foldName(column.header));
    return header ? [[name, { ...column, header }]] : [];
  });
  return { feed, columns: Object.fromEntries(entries) };
}

/** Applies the submitted form. `isComplete` is false if it has produced targets that the admin has not seen yet. */
export function parseTargets(fields: MappingFields, sheet: Sheet): { targets: MappingTarget[]; isComplete: boolean } {
  // Another encoding or sheet gives other headers.
  if (fields.shownSource !== getSourceId(parseSettings(fields)))
    return { targets: guessTargets(sheet), isComplete: false };

  const { action, addedFeed = '' } = fields;
  const targets: MappingTarget[] = [];
  let isComplete = action === 'save';
  for (let index = 0; index < MAX_TARGETS; index += 1) {
    const feed = fields[`feed.${index}`] ?? '';
    if (!isSheetFeedName(feed) || action === `remove.${index}`) continue;
    const isShown = feed === fields[`shownFeed.${index}`];
    targets.push(isShown ? fitTarget(sheet, parseTarget(fields, index, feed)) : guessTarget(sheet, feed, targets[0]));
    isComplete &&= isShown;
  }
  if (action === 'add' && isSheetFeedName(addedFeed) && targets.length < MAX_TARGETS)
    targets.push(guessTarget(sheet, addedFeed, targets[0]));
  return { targets, isComplete };
}

export const getSourceId = ({ encoding = 'utf-8', sheetName }: Pick<SheetMapping, 'encoding' | 'sheetName'>): string =>
  `${encoding}:${sheetName ?? ''}`;

/** Lists the required columns that have no source, as `<target index>.<column name>`. */
export const listMissingColumns = (targets: MappingTarget[]): string[] =>
  targets.flatMap(({ feed, columns }, index) =>
    feeds[feed].columns
      .filter(({ name, required }) => required && !columns[name])
      .map(({ name }) => `${index}.${name}`),
  );
