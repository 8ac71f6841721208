import type { Decimal } from '@aco/domain/decimal';
import { limits } from '@aco/domain/limits';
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

const fail = (problem: EntryProblem): Result<never> => ({ ok: false, problem });

/** With a case barcode, `qty` counts cases. */
async function createAddition(
  db: Db,
  matches: ExactMatch[],
  code: string,
  qty?: Decimal,
): Promise<Result<ItemAddition>> {
  const [match] = matches;
  if (!match) return fail({ code: 'unknown-code', itemCode: code });
  const candidates = matches.filter(({ kind }) => kind === match.kind).map(({ itemCode }) => itemCode);
  if (candidates.length > 1) return fail({ code: 'ambiguous-code', candidates });

  const { itemCode } = match;
  if (match.kind !== 'packBarcode') return { ok: true, value: { itemCode, qty } };
  const [item] = await db.select({ packQty: items.packQty }).from(items).where(eq(items.code, itemCode));
  const packQty = Big(item?.packQty ?? 0);
  return { ok: true, value: { itemCode, qty: packQty.gt(0) ? packQty.times(qty ?? 1).toFixed() : qty } };
}

async function parseLine(db: Db, line: string, groupSeparator: string): Promise<Result<ItemAddition>> {
  if (line.length > MAX_LINE_LENGTH) return fail({ code: 'unknown-code', itemCode: line.slice(0, limits.codeLength) });
  const lineMatches = await findExactMatches(db, line);
  const [, code, qtyText] = codeAndQtyPattern.exec(line) ?? [];
  // A code may itself end in a number after a space. Only a literal match counts: `VT-12 3` must not mean `VT-123`.
  if (!code || !qtyText || lineMatches[0]?.kind === 'code') {
    const [firstWord = ''] = line.split(/[\s;]/);
    const hasInvalidQty = lineMatches.length === 0 && (await findExactMatches(db, firstWord)).length > 0;
    return hasInvalidQty ? fail({ code: 'invalid-qty' }) : createAddition(db, lineMatches, line);
  }

  const qty = readTypedNumber(qtyText, 'qty', groupSeparator);
  if (qty.reads === 'ambiguous')
    return fail({ code: 'ambiguous-qty', asDecimal: qty.asDecimal, asThousands: qty.asThousands });
  if (qty.reads !== 'number') return fail({ code: 'invalid-qty' });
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
  if (lines.length > limits.orderLines) return [{ text, ...fail({ code: 'too-many-lines' }) }];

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
