import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Context } from '../../context';
import type { BatchFile } from '../../erp/import/connector';
import { BrokenFileError } from '../../erp/import/problems';
import { guessTargets, openUnmappedSheet } from '../../erp/sheets/guess-mapping';
import { getMappingKey, type SheetFormat, type SheetMapping } from '../../erp/sheets/mapping';
import { isWorkbook, type Sheet } from '../../erp/sheets/open-sheet';
import { listSheetNames } from '../../erp/sheets/read-xlsx';
import { readMappingsByKey } from '../../erp/sheets/saved-mappings';
import type { Server } from '../../http/server-type';
import { sendNotFound } from '../error-page';
import { idParams } from '../id-params';
import { sendPage } from '../send-page';
import { fitTarget, listMissingColumns, mappingBody, parseSettings, parseTargets } from './mapping-form';
import { MappingPage, type InspectedFile } from './mapping-page';
import { getMappingPath, getUploadPath } from './upload-page';
import type { Upload } from './uploads';

const params = idParams.extend({ fileIndex: z.coerce.number().int() });

async function inspectFile(file: BatchFile, format: SheetFormat): Promise<InspectedFile> {
  const inspected: InspectedFile = { file, sheetNames: [] };
  try {
    if (isWorkbook(file)) inspected.sheetNames = await listSheetNames(file);
    inspected.sheet = await openUnmappedSheet(file, format);
  } catch (error) {
    if (!(error instanceof BrokenFileError)) throw error;
    inspected.problem = error.problem.message;
  }
  return inspected;
}

/** Starts from the existing mapping, unless the file no longer has the columns that it needs. */
function getInitialTargets(sheet: Sheet, existing: SheetMapping | undefined) {
  const targets = existing?.targets.map((target) => fitTarget(sheet, target)) ?? [];
  return targets.length > 0 && listMissingColumns(targets.slice(0, 1)).length === 0 ? targets : guessTargets(sheet);
}

export function registerMappingPages(
  server: Server,
  { db }: Context,
  getUpload: (request: FastifyRequest) => Upload,
): void {
  server.get('/files/:fileIndex', { schema: { params } }, async (request, reply) => {
    const upload = getUpload(request);
    const file = upload.sheetFiles[request.params.fileIndex];
    if (!file) return sendNotFound(reply);

    const existing = (await readMappingsByKey(db, upload.company.id, upload.mappings)).get(getMappingKey(file.name));
    const inspected = await inspectFile(file, existing ?? {});
    const mapping = { ...existing, targets: inspected.sheet ? getInitialTargets(inspected.sheet, existing) : [] };
    return sendPage(
      reply,
      <MappingPage
        {...inspected}
        action={getMappingPath(upload, request.params.fileIndex)}
        mapping={mapping}
        missingColumns={[]}
      />,
    );
  });

  server.post('/files/:fileIndex', { schema: { params, body: mappingBody } }, async (request, reply) => {
    const upload = getUpload(request);
    const file = upload.sheetFiles[request.params.fileIndex];
    if (!file) return sendNotFound(reply);

    const acceptMapping = (mapping: SheetMapping) => {
      upload.mappings.set(getMappingKey(file.name), mapping);
      upload.preview = undefined;
      return reply.redirect(getUploadPath(upload), 303);
    };
    if (request.body.action === 'ignore') return acceptMapping({ targets: [] });

    const settings = parseSettings(request.body);
    const inspected = await inspectFile(file, settings);
    const { targets, isComplete } = inspected.sheet
      ? parseTargets(request.body, inspected.sheet)
      : { targets: [], isComplete: false };
    const mapping = { ...settings, targets };
    const missingColumns = isComplete ? listMissingColumns(targets) : [];
    if (isComplete && missingColumns.length === 0) return acceptMapping(mapping);
    return sendPage(
      reply,
      <MappingPage
        {...inspected}
        action={getMappingPath(upload, request.params.fileIndex)}
        mapping={mapping}
        missingColumns={missingColumns}
      />,
    );
  });
}
