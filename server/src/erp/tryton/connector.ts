import { dayIn } from '@aco/domain/days';
import type { LiveConnector } from '../connections/live-connectors';
import { findTrytonConnection, TRYTON_OFFICE_PATH } from './connections';
import { runTrytonExchange } from './exchange';

export const trytonConnector: LiveConnector = {
  runExchange: runTrytonExchange,
  async listAlerts({ db, now }, company) {
    const connection = await findTrytonConnection(db, company.id);
    if (!connection?.exportIssues.length) return [];
    return [{ kind: 'exportBlocked', incidentId: dayIn(company.timeZone, now()), officePath: TRYTON_OFFICE_PATH }];
  },
};
