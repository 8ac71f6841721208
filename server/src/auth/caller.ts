import type { User } from '@aco/domain/protocol/auth';
import type { StoredCompany } from '../companies/tables';

/** Who makes an API request, as the database says at that moment. */
export interface Caller {
  user: User;
  company: StoredCompany;
  sessionId: string;
}
