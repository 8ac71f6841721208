import { createHmac } from 'node:crypto';
import { PROTOCOL } from '@aco/domain/protocol/endpoint';
import { recordNames } from '@aco/domain/records/all';
import type { Snapshot } from './snapshot';
import type { Viewer } from './visibility';

/** An older cursor may have missed tombstones that were cleaned up. */
export const CURSOR_DAYS = 60;

/** Where a page starts within a window: a part, and the sort values of the last row sent from it. */
export interface Place {
  part: number;
  after: unknown[] | null;
  rowsSent: number;
}

/** A window is everything written after `since` and by `until`. A first download has no `since`. */
export interface Cursor {
  since: Snapshot | null;
  unfinished?: { until: Snapshot; place: Place };
}

/** A cursor is good only for the viewer and the epoch that it was signed for. */
export interface CursorKey {
  secret: string;
  epoch: string;
  viewer: Viewer;
}

const signatureOf = (payload: string, { secret, epoch, viewer }: CursorKey) =>
  createHmac('sha256', secret)
    .update(JSON.stringify([PROTOCOL, recordNames, epoch, viewer, payload]))
    .digest('base64url');

export function writeCursor(cursor: Cursor, key: CursorKey): string {
  const payload = Buffer.from(JSON.stringify(cursor)).toString('base64url');
  return `${payload}.${signatureOf(payload, key)}`;
}

/** Any cursor that cannot be continued reads as the start of a first download. */
export function readCursor(text: string | null, key: CursorKey, current: Snapshot): Cursor {
  const [payload = '', signature] = text?.split('.') ?? [];
  if (signature !== signatureOf(payload, key)) return { since: null };

  const cursor = JSON.parse(Buffer.from(payload, 'base64url').toString()) as Cursor;
  const oldest = cursor.since ?? cursor.unfinished?.until ?? current;
  const expired = current.at - oldest.at > CURSOR_DAYS * 86_400_000;
  return expired || oldest.xmax > current.xmax ? { since: null } : cursor;
}
