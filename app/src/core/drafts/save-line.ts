import { limits } from '@aco/domain/limits';
import { lineTotal } from '@aco/domain/order-totals';
import type { OrderLine } from '@aco/domain/records/orders';
import { eq } from 'drizzle-orm';
import type { Db } from '../db/store';
import { refuseWith, succeedWith, type DraftResult } from './draft-result';
import { draftLines, type DraftLine } from './tables';

/** A line that has an `id` only if it is stored already. */
export type EditableLine = OrderLine & { id?: number };

const INSERT_BATCH_SIZE = 200;

const toRow = (draftId: string, line: EditableLine) => ({ ...line, draftId, total: lineTotal(line) });

export const toOrderLine = ({ id, draftId, total, ...line }: DraftLine): OrderLine => line;

export async function saveLine(db: Db, draftId: string, line: EditableLine): Promise<DraftResult<DraftLine>> {
  const { id, ...row } = toRow(draftId, line);
  if (id !== undefined) {
    await db.update(draftLines).set(row).where(eq(draftLines.id, id));
    return succeedWith({ ...row, id });
  }
  const lineCount = await db.$count(draftLines, eq(draftLines.draftId, draftId));
  if (lineCount >= limits.orderLines) return refuseWith('too-many-lines');
  return succeedWith(await db.insert(draftLines).values(row).returning().get());
}

/** Makes `lines` the draft's only lines. Those with an `id` keep their position. */
export async function replaceLines(db: Db, draftId: string, lines: readonly EditableLine[]): Promise<void> {
  await db.delete(draftLines).where(eq(draftLines.draftId, draftId));
  for (let start = 0; start < lines.length; start += INSERT_BATCH_SIZE) {
    const batch = lines.slice(start, start + INSERT_BATCH_SIZE);
    await db.insert(draftLines).values(batch.map((line) => toRow(draftId, line)));
  }
}
