import { resolve } from 'node:path';
import type { StoredCompany } from '../companies/tables';
import type { Context } from '../context';

/**
 * The ERP writes to `in` and reads from `out`. Files pass from `in` through `collecting` and `processing` to `done`.
 * `held` keeps batches that await a decision, and `tmp` uploads and unpacked ZIPs.
 */
type ErpDirectoryName = 'in' | 'collecting' | 'processing' | 'done' | 'out' | 'held' | 'tmp';

export const getErpDirectory = (context: Context, company: StoredCompany, name: ErpDirectoryName): string =>
  resolve(context.dataDir, company.code, 'erp', name);
