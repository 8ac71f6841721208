import Big from 'big.js';
import type { Day } from './days';
import { canonical, sum, type Decimal } from './decimal';
import type { Receivable } from './records/ledger';

type Owed = Pick<Receivable, 'amount' | 'paid'>;

export const outstanding = ({ amount, paid }: Owed): Decimal => canonical('money', Big(amount).minus(paid));

export const balanceOf = (receivables: readonly Owed[]): Decimal =>
  canonical('money', sum(receivables.map(outstanding)));

/** A credit note is never overdue. */
export const isOverdue = (receivable: Owed & Pick<Receivable, 'dueDate'>, today: Day): boolean =>
  receivable.dueDate < today && Big(receivable.amount).gt(0) && Big(receivable.paid).lt(receivable.amount);
