import { canonical, type Decimal } from '@aco/domain/decimal';
import { readChain } from '@aco/domain/discount-chain';
import { isBelowFloor } from '@aco/domain/order-check';
import { resolvePrice, type ItemTerms, type Sale } from '@aco/domain/pricing';
import { checkQty, getSmallestQty } from '@aco/domain/quantities';
import type { Item } from '@aco/domain/records/catalog';
import Big from 'big.js';
import { eq } from 'drizzle-orm';
import type { Db } from '../db/store';
import { priceLists } from '../db/tables';
import { readTerms, saleTo } from '../prices/terms';
import type { Account } from '../session/account';
import { refuseWith, succeedWith, type DraftResult } from './draft-result';
import { resolveTarget } from './edit-draft';
import { editLine, findLine, type LineTarget } from './edit-line';
import { createLine, priceLine } from './price-line';
import { saveException } from './save-exception';
import { saveLine, type EditableLine } from './save-line';
import type { DraftLine } from './tables';

interface PriceInput {
  /** A typed price is net: it clears the standing discount. If omitted, the resolved price applies. */
  unitPrice?: Decimal;
  /** A chain as typed, such as `35 + 10`. If omitted, the standing discount applies, or none on a typed price. */
  discount?: string;
}

/** A line with all that is needed to price it. */
export interface LinePricing {
  line: EditableLine;
  terms: ItemTerms<Item>;
  sale: Sale;
  /** The name of the customer's price list. Empty if there is none, and for a customer user, who receives no names. */
  priceListName: string;
}

/** Uses `target.newLineQty` if it is orderable, and the smallest quantity otherwise. */
function createNewLine(item: Item, sale: Sale, target: LineTarget) {
  const qty = 'itemCode' in target ? target.newLineQty : undefined;
  return { ...createLine(item, sale), qty: qty && !checkQty(item, qty) ? qty : getSmallestQty(item) };
}

async function readPriceListName(db: Db, code: string): Promise<string> {
  const [priceList] = await db.select().from(priceLists).where(eq(priceLists.code, code));
  return priceList ? priceList.name || code : '';
}

/** For an item that is not in the draft, `line` is the one that Add would create. Null if the item is withdrawn. */
export async function readLinePricing(db: Db, account: Account, target: LineTarget): Promise<LinePricing | null> {
  const { draftId, customer } = await resolveTarget(db, target);
  const line = draftId ? await findLine(db, draftId, target) : null;
  const itemCode = 'itemCode' in target ? target.itemCode : line?.itemCode;
  const terms = itemCode === undefined ? undefined : (await readTerms(db, customer, [itemCode])).get(itemCode);
  if (!terms) return null;
  const sale = saleTo(account, customer);
  const newLine = createNewLine(terms.item, sale, target);
  const priceListName = await readPriceListName(db, customer?.priceList ?? '');
  return { line: line ?? priceLine(newLine, terms, sale) ?? newLine, terms, sale, priceListName };
}

/** The line that `input` would give. It writes nothing, so the price edit calls it at every keystroke. */
export function previewPrice(
  { line, terms, sale }: Omit<LinePricing, 'priceListName'>,
  { unitPrice, discount }: PriceInput,
): DraftResult<{ line: EditableLine; belowFloor: boolean }> {
  if (line.unit !== terms.item.unit) return refuseWith('unit-changed');
  if (unitPrice !== undefined && Big(unitPrice).lte(0)) return refuseWith('price-not-positive');
  const chain = readChain(discount ?? '');
  if (!chain.ok) return refuseWith(chain.problem);
  const overrides = {
    unitPrice: canonical('price', unitPrice ?? line.unitPrice),
    priceOverridden: unitPrice !== undefined,
    discount: chain.chain,
    discountOverridden: discount !== undefined,
  };
  const priced = priceLine({ ...line, ...overrides }, terms, sale);
  if (!priced) return refuseWith('price-on-request');
  return succeedWith({ line: priced, belowFloor: isBelowFloor(priced, resolvePrice(terms, sale, line.qty)) });
}

/** Adds the line if the item is not in the draft yet. A net price below the floor needs an `exceptionReason`. */
export function setPrice(
  account: Account,
  target: LineTarget,
  input: PriceInput & { exceptionReason?: string },
): Promise<DraftResult<DraftLine>> {
  return editLine(account, target, async ({ db, draftId, sale, line, terms }) => {
    if (sale.role === 'customer') return refuseWith('staff-only');
    if (line?.kind === 'free') return refuseWith('line-not-found');
    const preview = previewPrice({ line: line ?? createNewLine(terms.item, sale, target), terms, sale }, input);
    if (!preview.ok) return preview;
    if (!preview.value.belowFloor) return saveLine(db, draftId, preview.value.line);
    if (!input.exceptionReason?.trim()) return refuseWith('below-floor');
    return saveException(db, draftId, preview.value.line, input.exceptionReason);
  });
}
