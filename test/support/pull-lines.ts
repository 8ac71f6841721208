// Fills a device's store through the real pull code without a server, for property tests and benchmarks.
import { dayIn } from '@aco/domain/days';
import { isDecimalKind, toScaled } from '@aco/domain/decimal';
import { pullLine } from '@aco/domain/protocol/pull';
import { recordType, type RecordName } from '@aco/domain/records/all';
import type { Store } from '../../app/src/core/db/store';
import { applyStagedSteps } from '../../app/src/core/sync/apply';
import { stagePage } from '../../app/src/core/sync/staging';

/** Encodes `rows` as the server does. */
export function encodePullLine(step: 'put' | 'delete', record: RecordName, rows: readonly object[]): string {
  const { fields, key } = recordType(record);
  const fieldNames = step === 'put' ? Object.keys(fields) : key;
  const encodeRow = (row: object) =>
    fieldNames.map((name) => {
      const value = (row as Record<string, string | null>)[name] ?? null;
      const kind = fields[name]?.kind ?? '';
      return value !== null && isDecimalKind(kind) ? toScaled(kind, value) : value;
    });
  return pullLine(step, record, JSON.stringify(rows.map(encodeRow)));
}

export const applyPullLines = (store: Store, lines: Iterable<string>, today = dayIn('Europe/Rome', new Date())) =>
  store.write(async (db) => {
    await stagePage(db, lines, 'cursor');
    await applyStagedSteps(db, today);
  });
