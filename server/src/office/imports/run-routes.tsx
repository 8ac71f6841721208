import { recordAudit } from '../../audit/record-audit';
import type { Context } from '../../context';
import { confirmHeldBatch } from '../../erp/import/import-batch';
import { closeHeldRun, findImportRun } from '../../erp/import/run-log';
import type { Server } from '../../http/server-type';
import { sendNotFound } from '../error-page';
import { idParams } from '../id-params';
import { listQuery, readPage } from '../kit/pagination';
import { getTexts, redirectWithNotice, sendPage } from '../send-page';
import { getAdmin } from '../session';
import type { StartJob } from './import-jobs';
import { IMPORTS_PATH } from './imports-layout';
import { RunListPage, RunPage } from './run-pages';
import { getRunPath, selectRunSummaries } from './run-table';
import { importTexts } from './texts';

export function registerRunPages(server: Server, context: Context, startJob: StartJob): void {
  const { db } = context;
  const schema = { params: idParams, querystring: listQuery };
  /** Held runs whose files are being read, which a second click must neither publish again nor discard. */
  const publishingRunIds = new Set<string>();

  async function findUndecidedRun(companyId: number, runId: string) {
    const run = await findImportRun(db, companyId, runId);
    return run?.status === 'held' && !publishingRunIds.has(runId) ? run : undefined;
  }

  server.get('/imports/runs', { schema: { querystring: listQuery } }, async (request, reply) => {
    const runs = await readPage(selectRunSummaries(db, getAdmin(request).company.id), request.query.page);
    return sendPage(reply, <RunListPage {...runs} />);
  });

  server.get('/imports/runs/:id', { schema }, async (request, reply) => {
    const run = await findImportRun(db, getAdmin(request).company.id, request.params.id);
    return run ? sendPage(reply, <RunPage run={run} page={request.query.page} />) : sendNotFound(reply);
  });

  server.post('/imports/runs/:id/publish', { schema }, async (request, reply) => {
    const admin = getAdmin(request);
    const run = await findUndecidedRun(admin.company.id, request.params.id);
    if (!run) return redirectWithNotice(reply, IMPORTS_PATH, getTexts(request, importTexts).notHeld, 'info');

    publishingRunIds.add(run.id);
    const jobPath = startJob(admin.company.id, 'publishing', async (onProgress) => {
      const options = { channel: 'office', actor: admin.user.email, onProgress };
      const result = await confirmHeldBatch(context, admin.company, run.id, options).finally(() =>
        publishingRunIds.delete(run.id),
      );
      await recordAudit(db, admin, {
        action: 'import-confirmed',
        subjectId: run.id,
        subjectName: run.files.join(', '),
      });
      return getRunPath(result.runId);
    });
    return reply.redirect(jobPath, 303);
  });

  server.post('/imports/runs/:id/discard', { schema }, async (request, reply) => {
    const admin = getAdmin(request);
    const texts = getTexts(request, importTexts);
    const run = await findUndecidedRun(admin.company.id, request.params.id);
    if (!run) return redirectWithNotice(reply, IMPORTS_PATH, texts.notHeld, 'info');

    await closeHeldRun(context, admin.company, run.id, 'discarded');
    await recordAudit(db, admin, { action: 'import-discarded', subjectId: run.id, subjectName: run.files.join(', ') });
    return redirectWithNotice(reply, IMPORTS_PATH, texts.discarded);
  });
}
