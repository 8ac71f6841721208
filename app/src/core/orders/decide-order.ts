import type { BodyOf } from '@aco/domain/protocol/endpoint';
import { decideOrder } from '@aco/domain/protocol/orders';
import type { Account } from '../session/account';

type DecisionOutcome = 'decided' | 'already-decided' | 'read-only' | 'unreachable';

/** A manager's decision needs a connection: a queued one could conflict with another manager's or with a take-back. */
export async function sendDecision(account: Account, decision: BodyOf<typeof decideOrder>): Promise<DecisionOutcome> {
  if (account.isReadOnly()) return 'read-only';
  const answer = await account.api.call(decideOrder, decision);
  const isAlreadyDecided = 'refusal' in answer && answer.refusal.error === 'order-not-held';
  if (!answer.ok && !isAlreadyDecided) return 'unreachable';
  await account.sync();
  return answer.ok ? 'decided' : 'already-decided';
}
