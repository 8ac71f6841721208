import { canonical, isDecimalKind } from '@aco/domain/decimal';
import type { FeedColumn } from './feeds';

/** A row of hand-written SQL, by column name. */
export type StoredRow = Record<string, string | number | boolean | null>;

/** Formats a stored value as in a feed file. */
export function formatStoredValue(row: StoredRow, { name, field }: Pick<FeedColumn, 'name' | 'field'>): string {
  const value = row[name];
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  const text = String(value ?? '');
  return text && isDecimalKind(field.kind) ? canonical(field.kind, text) : text;
}
