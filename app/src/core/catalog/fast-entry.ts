import type { Decimal } from '@aco/domain/decimal';
import { limits } from '@aco/domain/limits';
import { getSmallestQty, type Packing } from '@aco/domain/quantities';
import { readTypedNumber } from '@aco/domain/typed-number';
import Big from 'big.js';
import { eq } from 'drizzle-orm';
import type { CustomerRef } from '../customers/find-customer';
import type { Db } from '../db/store';
import { items } from '../db/tables';
import { addItems, type ItemAddition } from '../drafts/add-items';
import type { DraftProblem } from '../drafts/draft-result';
import type { DraftLine } from '../drafts/tables';
import type { Account } from '../session/account';
import { findExactMatches, type ExactMatch } from './exact-match';

export type ParseProblem =
  | { code: 'unknown-code'; itemCode: string }
  | { code: 'ambiguous-code'; candidates: string[] }
  | { code: 'invalid-qty' }
  | { code: 'ambiguous-qty'; asDecimal: Decimal; asThousands: Decimal };

export type EntryProblem = ParseProblem | DraftProblem;
type Result<Value> = { ok: true; value: Value } | { ok: false; problem: EntryProblem };
export type EntryResult = Result<DraftLine> & { text: string };

/** `VT-120 3`, `VT-120;2,5`, `VT-120,3`, `VT-120 x3`, `VT-120*3`, or two cells pasted from a spreadsheet. */
const codeAndQtyPattern = /^(.+?)(?:\s*[;,*×]\s*|\s+(?:x\s*)?)([\d.,]+)$/i;
const MAX_LINE_LENGTH = 2 * limits.codeLength;

const createFailure = (problem: EntryProblem): Result<never> => ({ ok: false, problem });

/** Converts `packCount` to units. An undefined result adds one step, which also satisfies the item's minimum. */
function convertPackCount(item: Packing, packCount: Decimal | undefined): Decimal | undefined {
  const packQty = Big(item.packQty ?? 0);
  const isStepOnePack = packQty.eq(getSmallestQty({ ...item, minQty: null }));
  if (packQty.lte(0) || (packCount === undefined && isStepOnePack)) return packCount;
  return packQty.times(packCount ?? 1).toFixed();
}

/** With a case barcode, `qty` counts cases. */
async function createAddition(
  db: Db,
  matches: ExactMatch[],
  code: string,
  qty?: Decimal,
): Promise<Result<ItemAddition>> {
  const [match] = matches;
  if (!match) return createFailure({ code: 'unknown-code', itemCode: code });
  const candidates = matches.filter(({ kind }) => kind === match.kind).map(({ itemCode }) => itemCode);
  if (candidates.length > 1) return createFailure({ code: 'ambiguous-code', candidates });

  const { itemCode } = match;
  if (match.kind !== 'packBarcode') return { ok: true, value: { itemCode, qty } };
  const [item] = await db.select().from(items).where(eq(items.code, itemCode));
  return { ok: true, value: { itemCode, qty: item && convertPackCount(item, qty) } };
}

/** Parses a line that has no quantity. */
async function parseCode(db: Db, line: string): Promise<Result<ItemAddition>> {
  const [firstWord = ''] = line.split(/[\s;]/);
  const matches = await findExactMatches(db, firstWord);
  if (firstWord === line) return createAddition(db, matches, line);
  return createFailure(matches.length > 0 ? { code: 'invalid-qty' } : { code: 'unknown-code', itemCode: line });
}

/** A code may itself contain a separator. Punctuation must match here, or `VT-12 3` would mean `VT-123`. */
async function findLiteralMatches(db: Db, text: string): Promise<ExactMatch[]> {
  const matches = await findExactMatches(db, text);
  return matches.filter(({ itemCode }) => itemCode.toUpperCase() === text.toUpperCase());
}

/** Whether `text` is an item's code followed by a number, as before the last cell of `VT-12;3;8,00`. */
async function isCodeWithNumber(db: Db, text: string): Promise<boolean> {
  const [, code = ''] = codeAndQtyPattern.exec(text) ?? [];
  return (await findExactMatches(db, code)).length > 0 && (await findLiteralMatches(db, text)).length === 0;
}

async function parseLine(db: Db, line: string, groupSeparator: string): Promise<Result<ItemAddition>> {
  if (line.length > MAX_LINE_LENGTH)
    return createFailure({ code: 'unknown-code', itemCode: line.slice(0, limits.codeLength) });
  const lineMatches = await findLiteralMatches(db, line);
  if (lineMatches.length > 0) return createAddition(db, lineMatches, line);

  const [, code, qtyText] = codeAndQtyPattern.exec(line) ?? [];
  if (!code || !qtyText) return parseCode(db, line);
  if (await isCodeWithNumber(db, code)) return createFailure({ code: 'invalid-qty' });
  const qty = readTypedNumber(qtyText, 'qty', groupSeparator);
  if (qty.reads === 'ambiguous')
    return createFailure({ code: 'ambiguous-qty', asDecimal: qty.asDecimal, asThousands: qty.asThousands });
  if (qty.reads !== 'number') return createFailure({ code: 'invalid-qty' });
  return createAddition(db, await findExactMatches(db, code), code, qty.value);
}

/**
 * Adds each `code [quantity]` line of `text` to the customer's current draft, in one transaction. `code` is an item
 * code or a barcode. Returns one result per non-blank line; a refused line does not stop the others.
 */
export async function addEntryLines(
  account: Account,
  customerRef: CustomerRef,
  text: string,
  groupSeparator: string,
): Promise<EntryResult[]> {
  const lines = text
    .split(/[\r\n]+/)
    .map((line) => line.trim())
    .filter(Boolean);
  if (lines.length > limits.orderLines) return [{ text, ...createFailure({ code: 'too-many-lines' }) }];

  const parsedLines: (Result<ItemAddition> & { text: string })[] = [];
  await account.store.read(async (db) => {
    for (const line of lines) parsedLines.push({ text: line, ...(await parseLine(db, line, groupSeparator)) });
  });
  const additions = parsedLines.flatMap((line) => (line.ok ? [line.value] : []));
  const additionResults = await addItems(account, { customerRef }, additions);
  return parsedLines.flatMap((line) => {
    const result = line.ok ? additionResults.shift() : line;
    return result ? [{ ...result, text: line.text }] : [];
  });
}
