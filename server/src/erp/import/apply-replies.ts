import { sql } from 'drizzle-orm';
import type { StoredCompany } from '../../companies/tables';
import { answerNewCustomer } from '../../customers/answer-new-customer';
import type { Db } from '../../db/connect';
import { answerOrder } from '../../orders/answer-order';
import { feeds } from './feeds';
import { quoteValue, type Message, type ProblemList } from './problems';
import type { StageOutcome } from './publish-stage';
import type { Stage } from './stage';

type Reply = {
  part_index: number;
  row_number: number;
  id: string;
  status: 'accepted' | 'rejected';
  code: string;
  reason: string;
};

function describeRefusal(error: string, id: string): Message {
  const value = quoteValue(id);
  return error === 'not-found'
    ? {
        en: `Nothing with the id ${value} was sent to the ERP.`,
        it: `Nulla con l’id ${value} è stato inviato al gestionale.`,
      }
    : {
        en: `${value} is not waiting for this reply: it was answered otherwise, taken back, or not yet approved.`,
        it: `${value} non attende questa risposta: ne ha già avuta un’altra, è stato ritirato o non è ancora approvato.`,
      };
}

/** Applies a stage of order or customer replies. A reply that was applied before changes nothing. */
export async function applyReplies(
  transaction: { db: Db; now: () => Date },
  company: StoredCompany,
  stage: Stage,
  problems: ProblemList,
): Promise<StageOutcome> {
  // Some ERPs send all their replies each time. Skipping the applied ones here avoids locking every past order.
  const isApplied = sql`exists (
    select from orders where company_id = ${company.id} and orders.id = reply.id and orders.status = reply.status
      and reply.code in ('', orders.erp_number))`;
  const { rows } = await transaction.db.execute<Reply>(sql`
    select * from ${stage.table} reply (part_index, row_number, match_index, id, status, code, reason)
    where not ${isApplied} order by part_index, row_number`);

  function applyReply({ id, status, code, reason }: Reply) {
    return stage.feed === 'order_replies'
      ? answerOrder(transaction, company, id, status === 'accepted' ? { status, erpNumber: code } : { status, reason })
      : answerNewCustomer(
          transaction,
          company,
          id,
          status === 'accepted' ? { status, erpCode: code } : { status, reason },
        );
  }

  let changed = 0;
  for (const reply of rows) {
    const result = await applyReply(reply);
    if (result.ok) {
      changed += Number(result.changed);
    } else {
      const file = stage.parts[reply.part_index]?.file ?? '';
      const column = feeds[stage.feed].key[0] ?? null;
      problems.add({ file, row: reply.row_number, column, message: describeRefusal(result.error, reply.id) });
    }
  }
  return { added: 0, changed, removed: 0, holds: [] };
}
