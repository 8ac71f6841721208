import type { ChainProblem } from '@aco/domain/discount-chain';
import type { QtyProblem } from '@aco/domain/quantities';

type ProblemCode =
  | ChainProblem
  | 'read-only'
  | 'staff-only'
  | 'draft-not-found'
  | 'order-not-found'
  | 'line-not-found'
  | 'customer-not-found'
  | 'item-not-found'
  | 'unit-changed'
  | 'price-on-request'
  | 'price-not-positive'
  | 'below-floor'
  | 'free-goods-over-limit'
  | 'invalid-text'
  | 'too-many-lines'
  | 'no-lines'
  | 'exception-reason-missing'
  | 'delivery-date-past'
  | 'order-too-large'
  | 'already-exported';

export type DraftProblem = QtyProblem | { code: ProblemCode };

/** A refused operation has written nothing. */
export type DraftResult<Value = null> = { ok: true; value: Value } | { ok: false; problem: DraftProblem };

export const succeedWith = <Value>(value: Value): DraftResult<Value> => ({ ok: true, value });

export const refuseWith = (code: ProblemCode): DraftResult<never> => ({ ok: false, problem: { code } });
