import type { Decimal } from '@aco/domain/decimal';
import { getSmallestQty, stepQty } from '@aco/domain/quantities';
import type { Account } from '../session/account';
import { refuseWith, succeedWith, type DraftResult } from './draft-result';
import { editLine, type LineContext, type LineTarget } from './edit-line';
import { applyQuantity, createLine, getPacking } from './price-line';
import { deleteLine, type RemovedLine } from './remove-line';
import { saveLine } from './save-line';
import type { DraftLine } from './tables';

interface SteppedLine {
  line: DraftLine;
  removed: RemovedLine | null;
}

async function saveQuantity(
  { db, draftId, sale, line, terms }: LineContext,
  qty: Decimal,
): Promise<DraftResult<DraftLine>> {
  const changed = applyQuantity(line ?? createLine(terms.item, sale), qty, terms, sale);
  return changed.ok ? saveLine(db, draftId, changed.value) : changed;
}

/** Adds the line if the item is not in the draft yet. */
export function setQuantity(account: Account, target: LineTarget, qty: Decimal): Promise<DraftResult<DraftLine>> {
  return editLine(account, target, (context) => saveQuantity(context, qty));
}

/** One press of Add, plus or minus. A step below the smallest quantity removes the line; `restoreLine` undoes that. */
export function stepQuantity(
  account: Account,
  target: LineTarget,
  direction: 1 | -1,
): Promise<DraftResult<SteppedLine>> {
  return editLine<SteppedLine>(account, target, async (context) => {
    const { db, line, terms } = context;
    if (!line && direction < 0) return refuseWith('line-not-found');
    const steppedQty = line && stepQty(getPacking(line.kind, terms.item), line.qty, direction);
    if (line && steppedQty === null) return succeedWith({ line, removed: await deleteLine(db, line) });
    const saved = await saveQuantity(context, steppedQty ?? getSmallestQty(terms.item));
    return saved.ok ? succeedWith({ line: saved.value, removed: null }) : saved;
  });
}
