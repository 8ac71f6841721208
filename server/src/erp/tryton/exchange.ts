import { dayIn } from '@aco/domain/days';
import type { StoredCompany } from '../../companies/tables';
import type { Context } from '../../context';
import type { ImportResult } from '../import/import-result';
import { runImport } from '../import/run-import';
import { readAgentIndex, type AgentIndex } from './agents';
import { findTrytonConnection, TRYTON } from './connections';
import { exportToTryton } from './export/export-to-tryton';
import { importFromTryton } from './import/import-from-tryton';
import { TRYTON_LABEL } from './import/snapshot';
import { withTrytonSession, type TrytonSession } from './session';
import type { TrytonConnection } from './tables';
import { createTaxResolver, type TaxResolver } from './taxes';
import { TrytonError } from './tryton-error';

/** What the steps of one run share. */
export interface Exchange {
  context: Context;
  company: StoredCompany;
  connection: TrytonConnection;
  session: TrytonSession;
  agentIndex: AgentIndex;
  resolveTaxes: TaxResolver;
}

/** Does nothing for a company without a Tryton connection. A failure of Tryton is logged as a refused import. */
export async function runTrytonExchange(context: Context, company: StoredCompany): Promise<ImportResult[]> {
  const connection = await findTrytonConnection(context.db, company.id);
  if (!connection) return [];
  try {
    return await withTrytonSession(connection, company.currency, async (session) => {
      const agentIndex = await readAgentIndex(session, dayIn(company.timeZone, context.now()));
      const exchange = { context, company, connection, session, agentIndex, resolveTaxes: createTaxResolver(session) };
      // Orders go first, so that they do not wait for the import and the imported stock includes them.
      await exportToTryton(exchange);
      return [await importFromTryton(exchange)];
    });
  } catch (error) {
    if (!(error instanceof TrytonError)) throw error;
    const problem = { file: TRYTON_LABEL, row: null, column: null, message: error.description };
    return [await runImport(context, company, [{ kind: 'refusal', problem }], { channel: TRYTON })];
  }
}
