import * as f from '@aco/domain/records/fields';
import { z } from 'zod';
import { recordAudit } from '../../audit/record-audit';
import type { Context } from '../../context';
import { createFeedPart } from '../../erp/import/connector';
import { feeds } from '../../erp/import/feeds';
import { runImport } from '../../erp/import/run-import';
import { getSheetSource } from '../../erp/sheets/mapping';
import { deleteMapping, listMappings } from '../../erp/sheets/saved-mappings';
import type { Server } from '../../http/server-type';
import { getTexts, redirectWithNotice, sendPage } from '../send-page';
import { getAdmin } from '../session';
import type { StartJob } from './import-jobs';
import { getRunPath } from './run-table';
import { MappingListPage, MAPPINGS_PATH, SavedMappingPage } from './saved-mapping-pages';
import { importTexts } from './texts';

const deletion = z.object({ key: f.name.schema, withdrawRows: z.string().optional() });

/** A deletion that names no column matches every row of its source. */
const ALL_ROWS = [{}];

export function registerSavedMappingPages(server: Server, context: Context, startJob: StartJob): void {
  server.get(
    '/imports/mappings',
    { schema: { querystring: z.object({ key: z.string().optional() }) } },
    async (request, reply) => {
      const mappings = await listMappings(context.db, getAdmin(request).company.id);
      const selected = mappings.find(({ key }) => key === request.query.key);
      return sendPage(
        reply,
        selected ? <SavedMappingPage saved={selected} /> : <MappingListPage mappings={mappings} />,
      );
    },
  );

  server.post('/imports/mappings/delete', { schema: { body: deletion } }, async (request, reply) => {
    const admin = getAdmin(request);
    const { key, withdrawRows } = request.body;
    const mapping = await deleteMapping(context.db, admin.company.id, key);
    if (mapping) await recordAudit(context.db, admin, { action: 'mapping-changed', subjectName: key });
    if (!mapping || !withdrawRows)
      return redirectWithNotice(reply, MAPPINGS_PATH, getTexts(request, importTexts).mappingDeleted);

    const parts = mapping.targets
      .filter(({ feed }) => feeds[feed].record)
      .map(({ feed }) => createFeedPart({ feed, source: getSheetSource(key), mode: 'delete', file: key }, ALL_ROWS));
    const jobPath = startJob(admin.company.id, 'publishing', async (onProgress) => {
      const options = { confirm: true, channel: 'office', actor: admin.user.email, onProgress };
      return getRunPath((await runImport(context, admin.company, parts, options)).runId);
    });
    return reply.redirect(jobPath, 303);
  });
}
