import type { StoredCompany } from '../companies/tables';
import type { Context } from '../context';

/** What a command's action works with. It connects on the first `getContext` call, so `--help` needs no database. */
export interface AdminCli {
  getContext(): Promise<Context>;
  /** The company named by `--company`, or the only one. */
  getCompany(): Promise<StoredCompany>;
}
