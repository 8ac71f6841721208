import { dayIn } from '@aco/domain/days';
import { limits } from '@aco/domain/limits';
import { and, desc, eq, type SQL } from 'drizzle-orm';
import type { StoredCompany } from '../companies/tables';
import type { Context } from '../context';
import { addMilliseconds, HOUR_MS } from '../durations';
import { liveConnectors } from './connections/live-connectors';
import { listUnconfirmedExports } from './connections/unconfirmed-exports';
import { findUnresolvedRefusal } from './import/refused-runs';
import { importRuns } from './import/tables';

export interface ImportAlert {
  kind: 'importRefused' | 'importHeld' | 'importStopped' | 'exportBlocked' | 'exportUnconfirmed';
  /** The same for repeats of one problem, such as a broken file that arrives every 15 minutes of one day. */
  incidentId: string;
  officePath: string;
}

/** Lists what is currently wrong with the company's imports and live connectors. */
export async function listImportAlerts(context: Context, company: StoredCompany): Promise<ImportAlert[]> {
  const { db, now } = context;
  const selectLatestRun = (condition?: SQL) =>
    db
      .select({ id: importRuns.id, status: importRuns.status, finishedAt: importRuns.finishedAt })
      .from(importRuns)
      .where(and(eq(importRuns.companyId, company.id), condition))
      .orderBy(desc(importRuns.sequence))
      .limit(1);
  const describeRun = (run: { id: string; finishedAt: Date }) => ({
    incidentId: dayIn(company.timeZone, run.finishedAt),
    officePath: `/office/imports/runs/${run.id}`,
  });

  const alerts: ImportAlert[] = [];
  const [latestRun] = await selectLatestRun();
  const refusedRun = latestRun?.status === 'refused' ? latestRun : await findUnresolvedRefusal(context, company.id);
  if (refusedRun) alerts.push({ kind: 'importRefused', ...describeRun(refusedRun) });

  const [heldRun] = await selectLatestRun(eq(importRuns.status, 'held'));
  if (heldRun) alerts.push({ kind: 'importHeld', ...describeRun(heldRun) });

  const { lastImportAt } = company;
  if (lastImportAt && lastImportAt < addMilliseconds(now(), -limits.staleAfterHours * HOUR_MS)) {
    alerts.push({ kind: 'importStopped', incidentId: lastImportAt.toISOString(), officePath: '/office/imports' });
  }
  const unconfirmed = await listUnconfirmedExports(context, company);
  const latestUnconfirmed = [...unconfirmed.customers, ...unconfirmed.orders].at(-1);
  if (latestUnconfirmed) {
    alerts.push({
      kind: 'exportUnconfirmed',
      incidentId: latestUnconfirmed.id,
      officePath: '/office/connections/unconfirmed',
    });
  }
  for (const connector of liveConnectors) alerts.push(...(await connector.listAlerts({ db, now }, company)));
  return alerts;
}
