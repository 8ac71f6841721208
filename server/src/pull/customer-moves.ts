import { sql } from 'drizzle-orm';
import { currentXid } from '../db/columns';
import type { Db } from '../db/connect';

/** Must follow any write to `customers`, in the same transaction: devices learn from it which customers came or went. */
export async function noteCustomerMoves(db: Db, companyId: number): Promise<void> {
  await db.execute(sql`
    insert into customer_agents (company_id, agent_code, customer_code, "current")
    select ${companyId}, agent_code, customer_code, assigned.is_current is not null
    from (
      select agent_code, code as customer_code, true as is_current
      from customers where company_id = ${companyId} and agent_code <> ''
    ) assigned
    full join (
      select agent_code, customer_code, true as is_current
      from customer_agents where company_id = ${companyId} and "current"
    ) noted using (agent_code, customer_code)
    where assigned.is_current is distinct from noted.is_current
    on conflict (company_id, agent_code, customer_code) do update set "current" = excluded."current", xid = ${currentXid}`);
}
