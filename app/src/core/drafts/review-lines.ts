import type { Decimal } from '@aco/domain/decimal';
import { checkLine, freeGoodsFit } from '@aco/domain/order-check';
import type { ItemTerms, Sale } from '@aco/domain/pricing';
import type { Item } from '@aco/domain/records/catalog';
import type { Hold } from '@aco/domain/records/orders';
import { availableStock, exceedsStock } from '@aco/domain/stock';
import { groupByItemCode } from '@aco/domain/terms-by-item';
import { among } from '../db/among';
import type { Db } from '../db/store';
import { stock } from '../db/tables';
import { readTerms, saleTo } from '../prices/terms';
import type { Account } from '../session/account';
import { resolveTarget } from './edit-draft';
import { readItemLines, readLatestLines } from './read-draft';
import type { DraftLine } from './tables';

export const LATEST_LINES_PAGE_SIZE = 10;

export interface ReviewedLine {
  line: DraftLine;
  /** Null if the item was withdrawn. */
  item: Item | null;
  /** What a manager would have to approve about this line. */
  holds: Hold[];
  /** Set if the draft's total of the item exceeds the available stock. */
  stockWarning: { available: Decimal } | null;
}

/** `lines` must include every line that the draft has for their items. */
export async function reviewLines(
  db: Db,
  account: Account,
  sale: Sale,
  lines: readonly DraftLine[],
): Promise<{ reviewed: ReviewedLine[]; termsByItem: Map<string, ItemTerms<Item>> }> {
  const itemCodes = lines.map((line) => line.itemCode);
  const termsByItem = await readTerms(db, sale.customer, itemCodes);
  const showsStock = account.profile().hasStock && sale.role !== 'customer';
  const getStockLevels = groupByItemCode(await db.select().from(stock).where(among(stock.itemCode, itemCodes)));
  const getItemLines = groupByItemCode(lines);

  const reviewed = lines.map((line): ReviewedLine => {
    const { itemCode } = line;
    const terms = termsByItem.get(itemCode);
    const itemLines = getItemLines(itemCode);
    // Without the customer's terms, the device cannot check a price.
    const holds = sale.customer ? checkLine(line, terms, sale) : [];
    if (line.kind === 'free' && sale.customer && terms && !freeGoodsFit(itemLines, terms, sale)) {
      holds.push({ code: 'free-goods-over-limit', itemCode });
    }
    const available = availableStock(getStockLevels(itemCode));
    const quantities = itemLines.map((itemLine) => itemLine.qty);
    const stockWarning = showsStock && exceedsStock(quantities, available) ? { available } : null;
    return { line, item: terms?.item ?? null, holds, stockWarning };
  });
  return { reviewed, termsByItem };
}

/** The `limit` newest lines, newest first, at a cost that does not grow with the draft. */
export async function reviewLatestLines(
  db: Db,
  account: Account,
  draftId: string,
  limit: number,
): Promise<ReviewedLine[]> {
  const { customer } = await resolveTarget(db, { draftId });
  const itemCodes = (await readLatestLines(db, draftId, limit)).map((line) => line.itemCode);
  const lines = await readItemLines(db, draftId, itemCodes);
  const { reviewed } = await reviewLines(db, account, saleTo(account, customer), lines);
  return reviewed.reverse().slice(0, limit);
}
