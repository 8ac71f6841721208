import { daysBetween, type Day } from '@aco/domain/days';
import type { Decimal } from '@aco/domain/decimal';
import { roundToOrderableQty, getSmallestQty } from '@aco/domain/quantities';
import type { Buyer } from '../customers/find-customer';
import type { Db } from '../db/store';
import { saleTo } from '../prices/terms';
import type { Account } from '../session/account';
import { readCatalogRows, type CatalogRow } from './catalog-rows';
import { readPurchaseSummaries, type PurchaseSummary } from './purchase-summaries';

const MAX_USUAL_ITEMS = 300;
const MIN_PURCHASES_FOR_INTERVAL = 3;
/** An item is due once this multiple of its mean reorder interval has passed. */
const DUE_INTERVAL_FACTOR = 1.25;
/** After this many days without a purchase, an item counts as discontinued by the customer instead of due. */
const MAX_DUE_AGE_DAYS = 365;

export interface UsualItem extends CatalogRow, Omit<PurchaseSummary, 'getLastNetPrice'> {
  lastNetPrice: Decimal | null;
  isDue: boolean;
  /** `lastQty` rounded up to the item's current minimum and multiple. */
  reorderQty: Decimal;
}

function isReorderDue({ purchaseCount, firstDate, lastDate }: PurchaseSummary, today: Day): boolean {
  if (purchaseCount < MIN_PURCHASES_FOR_INTERVAL) return false;
  const meanIntervalDays = daysBetween(firstDate, lastDate) / (purchaseCount - 1);
  const elapsedDays = daysBetween(lastDate, today);
  return elapsedDays > meanIntervalDays * DUE_INTERVAL_FACTOR && elapsedDays <= MAX_DUE_AGE_DAYS;
}

/** Returns the active items that `customer` has bought or ordered, the most frequent first. */
export async function readUsualItems(db: Db, account: Account, customer: Buyer, today: Day): Promise<UsualItem[]> {
  const sale = { ...saleTo(account, customer), today };
  const summariesByCode = await readPurchaseSummaries(db, account, customer);
  const itemCodes = [...summariesByCode]
    .sort(([, a], [, b]) => b.purchaseCount - a.purchaseCount || daysBetween(a.lastDate, b.lastDate))
    .slice(0, MAX_USUAL_ITEMS)
    .map(([itemCode]) => itemCode);

  return (await readCatalogRows(db, sale, itemCodes)).flatMap((row) => {
    const summary = summariesByCode.get(row.item.code);
    if (!summary || !row.item.active) return [];
    const reorderQty = summary.lastQty ? roundToOrderableQty(row.item, summary.lastQty) : getSmallestQty(row.item);
    const { getLastNetPrice, ...purchases } = summary;
    return { ...row, ...purchases, lastNetPrice: getLastNetPrice(), reorderQty, isDue: isReorderDue(summary, today) };
  });
}
