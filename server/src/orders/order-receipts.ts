// A receipt proves that the server stored an order with a given author and content. A restore can lose the order and
// the assignment of its customer, but not the secret that signs receipts, which is in every backup.
import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Db } from '../db/connect';
import { installation } from '../pull/tables';

export async function readReceiptSecret(db: Db): Promise<string> {
  const [row] = await db.select({ secret: installation.secret }).from(installation);
  if (!row) throw new Error('Table installation has no row');
  return row.secret;
}

export const signReceipt = (contentHash: string, secret: string): string =>
  `${contentHash}.${createHmac('sha256', secret).update(`receipt.${contentHash}`).digest('base64url')}`;

/** Returns the content hash that `receipt` was signed for, or undefined if its signature is invalid. */
export function verifyReceipt(receipt: string, secret: string): string | undefined {
  const [contentHash = ''] = receipt.split('.');
  const expected = Buffer.from(signReceipt(contentHash, secret));
  const actual = Buffer.from(receipt);
  return actual.length === expected.length && timingSafeEqual(actual, expected) ? contentHash : undefined;
}
