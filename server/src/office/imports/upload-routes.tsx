import type { FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import type { Context } from '../../context';
import { DAY_MS } from '../../durations';
import { BrokenFileError } from '../../erp/import/problems';
import type { Server } from '../../http/server-type';
import { idParams } from '../id-params';
import { listQuery } from '../kit/pagination';
import { getTexts, redirectWithNotice, sendPage } from '../send-page';
import { getAdmin } from '../session';
import type { StartJob } from './import-jobs';
import { IMPORTS_PATH } from './imports-layout';
import { registerMappingPages } from './mapping-routes';
import { getRunPath } from './run-table';
import { importTexts } from './texts';
import { getMappingPath, getUploadPath, UploadPage } from './upload-page';
import {
  deleteUploadFiles,
  importUpload,
  listUploadedSheets,
  publishUpload,
  receiveUpload,
  type Upload,
} from './uploads';

type Uploads = LRUCache<string, Upload>;

const getUpload = (request: FastifyRequest) => request.getDecorator<Upload>('upload');

/** The pages of one upload, whose paths are relative to `/imports/uploads/:id`. */
function registerReviewPages(server: Server, context: Context, startJob: StartJob, uploads: Uploads): void {
  server.decorateRequest('upload', null);
  server.addHook('preHandler', async (request, reply) => {
    const upload = uploads.get(idParams.safeParse(request.params).data?.id ?? '');
    if (upload?.company.id !== getAdmin(request).company.id) {
      return redirectWithNotice(reply, IMPORTS_PATH, getTexts(request, importTexts).uploadExpired, 'info');
    }
    if (upload.publishJobPath) return reply.redirect(upload.publishJobPath, 303);
    request.setDecorator('upload', upload);
  });

  function startPreview(upload: Upload): NonNullable<Upload['preview']> {
    const preview: NonNullable<Upload['preview']> = {
      jobPath: startJob(upload.company.id, 'checking', async (onProgress) => {
        const result = await importUpload(context, upload, { dryRun: true, onProgress });
        preview.result = result;
        return getUploadPath(upload);
      }),
    };
    return preview;
  }

  server.get('/', { schema: { querystring: listQuery } }, async (request, reply) => {
    const upload = getUpload(request);
    const sheets = await listUploadedSheets(context, upload);
    const unmapped = sheets.find((sheet) => !sheet.feeds);
    if (unmapped) return reply.redirect(getMappingPath(upload, unmapped.index), 303);

    upload.preview ??= startPreview(upload);
    const { result, jobPath } = upload.preview;
    if (!result) return reply.redirect(jobPath, 303);
    return sendPage(reply, <UploadPage upload={upload} sheets={sheets} preview={result} page={request.query.page} />);
  });

  server.post('/publish', (request, reply) => {
    const upload = getUpload(request);
    if (!upload.preview?.result) return reply.redirect(getUploadPath(upload), 303);
    upload.publishJobPath = startJob(upload.company.id, 'publishing', async (onProgress) => {
      const { runId } = await publishUpload(context, getAdmin(request), upload, onProgress);
      await deleteUploadFiles(upload);
      return getRunPath(runId);
    });
    return reply.redirect(upload.publishJobPath, 303);
  });

  server.post('/discard', async (request, reply) => {
    uploads.delete(getUpload(request).id);
    await deleteUploadFiles(getUpload(request));
    return redirectWithNotice(reply, IMPORTS_PATH, getTexts(request, importTexts).discarded);
  });

  registerMappingPages(server, context, getUpload);
}

export async function registerUploadPages(server: Server, context: Context, startJob: StartJob): Promise<void> {
  // After a restart the admin uploads again. The scheduled run deletes the files of abandoned uploads.
  const uploads: Uploads = new LRUCache({ max: 200, ttl: DAY_MS });

  server.post('/imports/uploads', async (request, reply) => {
    try {
      const upload = await receiveUpload(context, getAdmin(request).company, request);
      uploads.set(upload.id, upload);
      return reply.redirect(getUploadPath(upload), 303);
    } catch (error) {
      if (!(error instanceof BrokenFileError)) throw error;
      const { file, message } = error.problem;
      return redirectWithNotice(reply, IMPORTS_PATH, `${file}: ${getTexts(request, message)}`, 'bad');
    }
  });

  await server.register((scope: Server) => registerReviewPages(scope, context, startJob, uploads), {
    prefix: '/imports/uploads/:id',
  });
}
