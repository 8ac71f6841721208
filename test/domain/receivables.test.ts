import { dayIn } from '@aco/domain/days';
import { balanceOf, isOverdue } from '@aco/domain/receivables';
import { expect, test } from 'vitest';

const invoice = { amount: '100.00', paid: '40.00', dueDate: '2027-03-31' };
const creditNote = { amount: '-25.00', paid: '0.00', dueDate: '2027-03-31' };

test.each([
  ['2027-03-31T08:00:00Z', false],
  ['2027-03-31T22:30:00Z', true],
])('in Rome at %s, overdue is %s for an invoice due on 31 March', (instant, expected) => {
  expect(isOverdue(invoice, dayIn('Europe/Rome', new Date(instant)))).toBe(expected);
});

test('a credit note is never overdue', () => {
  expect(isOverdue(creditNote, '2028-01-01')).toBe(false);
});

test('a paid invoice is not overdue', () => {
  expect(isOverdue({ ...invoice, paid: '100.00' }, '2028-01-01')).toBe(false);
});

test('a credit note lowers the balance', () => {
  expect(balanceOf([invoice, creditNote])).toBe('35.00');
});
