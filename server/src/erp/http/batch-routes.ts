import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { refusal } from '@aco/domain/protocol/endpoint';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Context } from '../../context';
import { HttpRefusal, sendRefusal } from '../../http/refusals';
import type { Server } from '../../http/server-type';
import { getErpDirectory } from '../erp-directories';
import { importBatch } from '../import/import-batch';
import { buildImportReport, importReport } from '../import/import-report';
import { BrokenFileError } from '../import/problems';
import { saveUploadedFiles } from '../save-uploaded-files';
import { sheetFormat } from '../sheets/mapping';
import { erpRouteSchema, getErpCaller } from './require-api-key';

const STATUS_CODES = { published: 200, held: 409, refused: 422 } as const;

const schema = {
  ...erpRouteSchema,
  summary: 'Import CSV files, workbooks, ZIPs and media as one batch',
  description: 'Answers 200 if the batch was published, 409 if it is held, and 422 if it was refused.',
  consumes: ['multipart/form-data'],
  // Strict, because a misspelt `dry_run` or `partial` would otherwise publish a full batch.
  querystring: z
    .strictObject({
      dry_run: z.stringbool(),
      partial: z.stringbool(),
      confirm: z.stringbool(),
      encoding: sheetFormat.shape.encoding,
      decimal_mark: sheetFormat.shape.decimalMark,
      date_order: sheetFormat.shape.dateOrder,
    })
    .partial(),
  response: { 200: importReport, 409: importReport, 422: importReport, '4xx': refusal },
};

/** The body is streamed to disk, so it is documented without being validated. */
const swaggerTransform: typeof jsonSchemaTransform = (route) =>
  jsonSchemaTransform({ ...route, schema: { ...route.schema, body: z.object({ file: z.array(z.file()) }) } });

export function registerBatchRoutes(server: Server, context: Context): void {
  server.post('/erp/batches', { schema, config: { swaggerTransform } }, async (request, reply) => {
    const { company, keyName } = getErpCaller(request);
    const {
      dry_run: dryRun,
      partial,
      confirm,
      encoding,
      decimal_mark: decimalMark,
      date_order: dateOrder,
    } = request.query;
    const options = {
      dryRun,
      partial,
      confirm,
      format: { encoding, decimalMark, dateOrder },
      channel: 'http',
      actor: keyName,
    };
    const directory = join(getErpDirectory(context, company, 'tmp'), randomUUID());

    async function importUpload() {
      try {
        await saveUploadedFiles(request, directory);
        return await importBatch(context, company, [directory], options);
      } finally {
        await rm(directory, { recursive: true, force: true });
      }
    }

    try {
      const result = await importUpload();
      reply.code(STATUS_CODES[result.status]);
      return buildImportReport(result);
    } catch (error) {
      if (!(error instanceof BrokenFileError)) throw error;
      return sendRefusal(reply, new HttpRefusal(400, 'invalid-request', error.message));
    }
  });
}
