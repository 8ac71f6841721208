import type { BodyOf } from '@aco/domain/protocol/endpoint';
import { decideOrder } from '@aco/domain/protocol/orders';
import type { Account } from '../session/account';

type DecisionOutcome = 'decided' | 'already-decided' | 'held-for-office' | 'read-only' | 'unreachable';

const outcomesByRefusal: Partial<Record<string, DecisionOutcome>> = {
  'order-not-held': 'already-decided',
  'order-held-for-office': 'held-for-office',
};

/** A manager's decision needs a connection: a queued one could conflict with another manager's or with a take-back. */
export async function sendDecision(account: Account, decision: BodyOf<typeof decideOrder>): Promise<DecisionOutcome> {
  if (account.isReadOnly()) return 'read-only';
  const answer = await account.api.call(decideOrder, decision);
  const refusedOutcome = 'refusal' in answer ? outcomesByRefusal[answer.refusal.error] : undefined;
  if (!answer.ok && !refusedOutcome) return 'unreachable';
  await account.sync();
  return refusedOutcome ?? 'decided';
}
