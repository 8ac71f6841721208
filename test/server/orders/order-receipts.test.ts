import { signReceipt, verifyReceipt } from '@aco/server/orders/order-receipts';
import { expect, test } from 'vitest';

test('a receipt yields the content hash that it was signed for', () => {
  expect(verifyReceipt(signReceipt('hash', 'secret'), 'secret')).toBe('hash');
});

test.each([
  ['another secret', signReceipt('hash', 'other')],
  ['a replaced hash', signReceipt('hash', 'secret').replace('hash', 'hush')],
  ['no signature', 'hash'],
])('a receipt with %s is invalid', (_description, receipt) => {
  expect(verifyReceipt(receipt, 'secret')).toBeUndefined();
});
