import { setTimeout } from 'node:timers/promises';
import { recordAudit } from '../../audit/record-audit';
import type { StoredCompany } from '../../companies/tables';
import type { Context } from '../../context';
import { runErpExchange } from '../../erp/run-erp-exchange';
import type { Server } from '../../http/server-type';
import { getTexts, redirectWithNotice, sendPage } from '../send-page';
import { getAdmin } from '../session';
import { OverviewPage } from './overview-page';
import { readOverview } from './read-overview';
import { overviewTexts } from './texts';

/** Below the usual timeout of a reverse proxy. A longer exchange continues after the response. */
const RESPONSE_TIMEOUT_MS = 20_000;

const outcomeTones = {
  exchangeFinished: 'good',
  exchangeIncomplete: 'warn',
  exchangeFailed: 'bad',
} as const;
type ExchangeOutcome = keyof typeof outcomeTones;

export function registerOverviewPage(server: Server, context: Context): void {
  // Repeated clicks share one run, instead of each holding a database connection while it waits for the lock.
  const runningExchanges = new Map<number, Promise<ExchangeOutcome>>();
  server.addHook('onClose', () => Promise.all(runningExchanges.values()));

  async function runExchange(company: StoredCompany): Promise<ExchangeOutcome> {
    try {
      const results = await runErpExchange(context, company);
      return results.every(({ status }) => status === 'published') ? 'exchangeFinished' : 'exchangeIncomplete';
    } catch (error) {
      context.log.error({ err: error, companyId: company.id }, 'The ERP exchange failed');
      return 'exchangeFailed';
    } finally {
      runningExchanges.delete(company.id);
    }
  }

  server.get('/', async (request, reply) => {
    const { company } = getAdmin(request);
    const isExchangeRunning = runningExchanges.has(company.id);
    const overview = await readOverview(context, company);
    return sendPage(reply, <OverviewPage overview={overview} isExchangeRunning={isExchangeRunning} />);
  });

  server.post('/run-now', async (request, reply) => {
    const admin = getAdmin(request);
    await recordAudit(context.db, admin, { action: 'exchange-started' });
    const exchange = runningExchanges.get(admin.company.id) ?? runExchange(admin.company);
    runningExchanges.set(admin.company.id, exchange);

    const timeout = setTimeout(RESPONSE_TIMEOUT_MS, 'timeout' as const, { ref: false });
    const outcome = await Promise.race([exchange, timeout]);
    if (outcome === 'timeout') return reply.redirect('/office', 303);
    return redirectWithNotice(reply, '/office', getTexts(request, overviewTexts)[outcome], outcomeTones[outcome]);
  });
}
