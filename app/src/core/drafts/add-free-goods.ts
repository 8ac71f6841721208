import type { Decimal } from '@aco/domain/decimal';
import { freeGoodsFit } from '@aco/domain/order-check';
import type { Account } from '../session/account';
import { refuseWith, type DraftResult } from './draft-result';
import { editLine, type LineTarget } from './edit-line';
import { applyQuantity, createLine } from './price-line';
import { readItemLines } from './read-draft';
import { saveException } from './save-exception';
import { saveLine } from './save-line';
import type { DraftLine } from './tables';

/** Adds a free line of the target's item. A quantity beyond the discount limit needs an `exceptionReason`. */
export function addFreeGoods(
  account: Account,
  target: LineTarget,
  { qty, exceptionReason }: { qty: Decimal; exceptionReason?: string },
): Promise<DraftResult<DraftLine>> {
  return editLine(account, target, async ({ db, draftId, sale, line, terms }) => {
    if (sale.role === 'customer') return refuseWith('staff-only');
    if (line && line.unit !== terms.item.unit) return refuseWith('unit-changed');
    const freeLine = applyQuantity(createLine(terms.item, sale, 'free'), qty, terms, sale);
    if (!freeLine.ok) return freeLine;
    const itemLines = await readItemLines(db, draftId, [terms.item.code]);
    if (freeGoodsFit([...itemLines, freeLine.value], terms, sale)) return saveLine(db, draftId, freeLine.value);
    if (!exceptionReason?.trim()) return refuseWith('free-goods-over-limit');
    return saveException(db, draftId, freeLine.value, exceptionReason);
  });
}
