import { isDecimalKind } from '@aco/domain/decimal';
import type { FeedPart } from '../import/connector';
import { feeds, type FeedColumn } from '../import/feeds';

/** The indexes in a file's rows of a feed's columns, by kind. A text column is any that is not decimal. */
export type ColumnIndexes = Record<'requiredText' | 'optionalText' | 'name' | 'money', number[]>;

export function groupColumnIndexes({ feed, columns }: Pick<FeedPart, 'feed' | 'columns'>): ColumnIndexes {
  const listIndexes = (predicate: (column: FeedColumn) => boolean) =>
    feeds[feed].columns.filter(predicate).flatMap(({ name }) => {
      const source = columns[name];
      return source && 'index' in source ? source.index : [];
    });
  return {
    requiredText: listIndexes(({ field, required }) => required && !isDecimalKind(field.kind)),
    optionalText: listIndexes(({ field, required }) => !required && !isDecimalKind(field.kind)),
    name: listIndexes(({ name }) => name === 'name'),
    money: listIndexes(({ field }) => field.kind === 'money' || field.kind === 'price'),
  };
}
