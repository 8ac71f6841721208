import { pullLine } from '@aco/domain/protocol/pull';
import { recordNames, type RecordName } from '@aco/domain/records/all';
import type { Role } from '@aco/domain/records/company';
import type { Place } from './cursor';
import { readDeletes, readPuts, type Window } from './read-rows';
import { shareOf } from './visibility';

const PAGE_ROWS = 10_000;
const PAGE_CHARACTERS = 2_000_000;

/** Records whose rows can be long are read a few at a time, so that a page stays near its size. */
const rowsAtOnce: Partial<Record<RecordName, number>> = { items: 2_500, orders: 100, tours: 500 };

interface Part {
  step: 'delete' | 'put';
  record: RecordName;
  /** The same rows go to every user of the role. */
  shared: boolean;
}

/** The order in which a window is sent. Deletions come first, since a deleted row may have been added again. */
export function partsOf(role: Role, firstDownload: boolean): Part[] {
  const puts = recordNames
    .flatMap((record): Part[] => {
      const share = shareOf(record, role);
      return share ? [{ step: 'put', record, shared: firstDownload && !share.rows && !share.masks }] : [];
    })
    .toSorted((a, b) => Number(b.shared) - Number(a.shared));
  return firstDownload ? puts : [...puts.map((part): Part => ({ ...part, step: 'delete' })), ...puts];
}

export const windowStart: Place = { part: 0, after: null, rowsSent: 0 };

function openingLine({ changes }: Window): string {
  if (!changes) return pullLine('reset');
  return changes.moved.length > 0 ? pullLine('forget', '', JSON.stringify(changes.moved.map((code) => [code]))) : '';
}

/** One page of a window, and where the next starts; null if the window is finished. Shared parts get pages of their own. */
export async function fillPage(window: Window, from: Place): Promise<{ text: string; next: Place | null }> {
  const parts = partsOf(window.viewer.role, !window.changes);
  let text = from.part === 0 && !from.after ? openingLine(window) : '';
  let room = PAGE_ROWS;
  let place = from;

  for (let part = parts[place.part]; part; part = parts[place.part]) {
    const full = room === 0 || text.length > PAGE_CHARACTERS;
    if (full || part.shared !== parts[from.part]?.shared) return { text, next: place };

    const limit = Math.min(room, rowsAtOnce[part.record] ?? room);
    const read = part.step === 'put' ? readPuts : readDeletes;
    const rows = await read(window, part.record, place.after, limit);
    if (rows) text += pullLine(part.step, part.record, rows.json);
    room -= rows?.count ?? 0;
    place =
      rows?.count === limit
        ? { part: place.part, after: rows.last, rowsSent: place.rowsSent + limit }
        : { ...windowStart, part: place.part + 1 };
  }
  return { text, next: null };
}
