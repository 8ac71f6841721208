import { z } from 'zod';
import type { RecordName } from '../records/all';
import { profile } from './auth';

export const PULL_PATH = '/pull';

export const pullRequest = z.object({
  /** From the last page's `pull-cursor` header; null for a first download. */
  cursor: z.string().max(20_000).nullable(),
  /** How much is waiting in the device's outbox, for the office's list of devices. */
  pending: z.int().min(0).max(1_000_000).default(0),
});

export const pullEnd = z.object({ profile, serverTime: z.iso.datetime(), lastImportAt: z.iso.datetime().nullable() });
export type PullEnd = z.infer<typeof pullEnd>;

/**
 * A page of the pull is lines of `[step, record, data]`, to be carried out in order:
 *
 * - `reset`: drop everything pulled so far.
 * - `forget`: drop every row of these customers. `data` is rows of one customer code.
 * - `delete`: `data` is rows of the record's key fields.
 * - `put`: `data` is rows of all the record's fields, in their listed order. A decimal is its scaled integer.
 * - `more` ends a page that another must follow.
 * - `done` ends the last page, and `data` is a `pullEnd`. Only now do the steps add up to a state that the server had.
 */
type PullStep = 'reset' | 'forget' | 'delete' | 'put' | 'more' | 'done';

export const pullLine = (step: PullStep, record: RecordName | '' = '', dataJson = 'null'): string =>
  `["${step}","${record}",${dataJson}]\n`;

export interface PullLineHead {
  step: string;
  record: string;
}

/** Reads only the head of a line, since a device leaves the rows to SQLite. */
export function headOf(line: string): PullLineHead {
  const [, step = '', record = ''] = /^\["(\w+)","(\w*)",/.exec(line) ?? [];
  return { step, record };
}
