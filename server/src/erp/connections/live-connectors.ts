import type { StoredCompany } from '../../companies/tables';
import type { Context } from '../../context';
import type { ImportResult } from '../import/import-result';
import type { ImportAlert } from '../list-import-alerts';
import { trytonConnector } from '../tryton/connector';

/** A connector to an ERP that the server calls. Both functions return `[]` for a company that has not set it up. */
export interface LiveConnector {
  /** Runs on the schedule and on "Run now". The caller holds the company's exchange lock. */
  runExchange: (context: Context, company: StoredCompany) => Promise<ImportResult[]>;
  /** Shown on the office's overview and mailed to the admins. */
  listAlerts: (context: Pick<Context, 'db' | 'now'>, company: StoredCompany) => Promise<ImportAlert[]>;
}

export const liveConnectors: LiveConnector[] = [trytonConnector];
