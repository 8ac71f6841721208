import type { StoredCompany } from '../companies/tables';
import type { Db } from '../db/connect';
import { answerNewCustomer } from './answer-new-customer';
import type { ErpCustomer } from './erp-vat-numbers';
import type { StoredNewCustomer } from './find-new-customer';

/**
 * A restore can lose the ERP's reply, which would make a submission the duplicate of the customer created from it.
 * Links it if `duplicates`, the coded customers with its VAT number, is one customer of the same agent.
 * Returns that customer's code, or null if nothing was linked.
 */
export async function linkRestoredCustomer(
  transaction: { db: Db; now: () => Date },
  company: StoredCompany,
  { id, agentCode, restoreState }: StoredNewCustomer,
  duplicates: readonly ErpCustomer[],
): Promise<string | null> {
  const [duplicate] = duplicates;
  if (!restoreState || !duplicate || duplicates.length > 1) return null;
  // A manager's submission may have no agent.
  if (agentCode && agentCode !== duplicate.agentCode) return null;
  await answerNewCustomer(transaction, company, id, { status: 'linked', erpCode: duplicate.code });
  return duplicate.code;
}
