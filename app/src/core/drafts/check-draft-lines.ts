import type { Sale } from '@aco/domain/pricing';
import { groupByItemCode } from '@aco/domain/terms-by-item';
import type { Db } from '../db/store';
import type { Account } from '../session/account';
import { readFact } from '../session/facts';
import { repriceLines, type LineChange } from './reprice-lines';
import { reviewLines, type ReviewedLine } from './review-lines';
import type { DraftLine } from './tables';

interface LineCheck {
  reviewed: ReviewedLine;
  outdated: LineChange[];
  /** The inputs of the check, as JSON: those of the whole draft, and the draft's lines for the same item. */
  draftKey: string;
  itemKey: string;
}

/** By line id. */
export type LineCheckCache = Map<number, LineCheck>;

/** Checks only the lines whose inputs differ from those in `cache`, so that one edit does not reprice a long order. */
export async function checkDraftLines(
  db: Db,
  account: Account,
  sale: Sale,
  lines: readonly DraftLine[],
  cache: LineCheckCache,
): Promise<LineCheck[]> {
  const draftKey = JSON.stringify([await readFact(db, 'mirrorRevision'), account.profile().hasStock, sale]);
  const getItemLines = groupByItemCode(lines);
  const getItemKey = (line: DraftLine) => JSON.stringify(getItemLines(line.itemCode));
  const changedLines = lines.filter((line) => {
    const cached = cache.get(line.id);
    return cached?.draftKey !== draftKey || cached.itemKey !== getItemKey(line);
  });
  const itemLines = [...new Set(changedLines.map((line) => line.itemCode))].flatMap(getItemLines);

  const { reviewed: reviewedLines, termsByItem } = await reviewLines(db, account, sale, itemLines);
  for (const reviewed of reviewedLines) {
    const { line } = reviewed;
    const { changes } = repriceLines([line], { termsByItem, sale, keepOverrides: true });
    cache.set(line.id, { reviewed, outdated: changes, draftKey, itemKey: getItemKey(line) });
  }
  return lines.flatMap((line) => cache.get(line.id) ?? []);
}
