import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { FastifyRequest } from 'fastify';
import { recordAudit } from '../../audit/record-audit';
import type { StoredCompany } from '../../companies/tables';
import type { Context } from '../../context';
import { getErpDirectory } from '../../erp/erp-directories';
import type { BatchFile } from '../../erp/import/connector';
import type { FeedName } from '../../erp/import/feeds';
import { importBatch, redactBatchDirectory } from '../../erp/import/import-batch';
import type { ImportResult } from '../../erp/import/import-result';
import { listBatchFiles } from '../../erp/import/list-batch-files';
import { parseMediaFile } from '../../erp/import/media-connector';
import { BrokenFileError } from '../../erp/import/problems';
import type { RunOptions } from '../../erp/import/run-import';
import { saveUploadedFiles } from '../../erp/save-uploaded-files';
import { getMappingKey, type SheetMapping } from '../../erp/sheets/mapping';
import { readMappingsByKey, saveMapping } from '../../erp/sheets/saved-mappings';
import { isSheetFile } from '../../erp/sheets/sheet-connector';
import { openSheetParts } from '../../erp/sheets/sheet-parts';
import type { Admin } from '../session';

/** Files that an admin has uploaded and not yet published. */
export interface Upload {
  id: string;
  company: StoredCompany;
  directory: string;
  sheetFiles: BatchFile[];
  otherFileCount: number;
  /** Edited for this upload. They are saved when it is published, so no scheduled run uses an untested one. */
  mappings: Map<string, SheetMapping>;
  /** The dry run with the current `mappings`. */
  preview?: { jobPath: string; result?: ImportResult };
  /** The progress page, once publishing has started. */
  publishJobPath?: string;
}

const getFilesDirectory = (directory: string) => join(directory, 'files');

export const deleteUploadFiles = ({ directory }: Pick<Upload, 'directory'>): Promise<void> =>
  rm(directory, { recursive: true, force: true });

export async function receiveUpload(
  context: Context,
  company: StoredCompany,
  request: FastifyRequest,
): Promise<Upload> {
  const id = randomUUID();
  const directory = join(getErpDirectory(context, company, 'tmp'), id);
  try {
    await saveUploadedFiles(request, getFilesDirectory(directory));
    const [redactionError] = await redactBatchDirectory(getFilesDirectory(directory));
    if (redactionError) throw redactionError;
    const files = await listBatchFiles([getFilesDirectory(directory)], join(directory, 'unpacked'));
    const sheetFiles = files.filter((file) => isSheetFile(file) && !parseMediaFile(file));
    return {
      id,
      company,
      directory,
      sheetFiles,
      otherFileCount: files.length - sheetFiles.length,
      mappings: new Map(),
    };
  } catch (error) {
    await deleteUploadFiles({ directory });
    throw error;
  }
}

export interface UploadedSheet {
  index: number;
  name: string;
  /** Null while the file needs a mapping: it has none, or its columns no longer fit the saved one. */
  feeds: FeedName[] | null;
}

export async function listUploadedSheets({ db }: Context, upload: Upload): Promise<UploadedSheet[]> {
  const savedMappings = await readMappingsByKey(db, upload.company.id);

  async function listFeeds(file: BatchFile): Promise<FeedName[] | null> {
    const edited = upload.mappings.get(getMappingKey(file.name));
    if (edited) return edited.targets.map(({ feed }) => feed);
    const saved = savedMappings.get(getMappingKey(file.name));
    try {
      const parts = await openSheetParts(file, saved);
      return saved || parts.length > 0 ? parts.map(({ feed }) => feed) : null;
    } catch (error) {
      if (error instanceof BrokenFileError) return null;
      throw error;
    }
  }

  const sheets: UploadedSheet[] = [];
  for (const [index, file] of upload.sheetFiles.entries())
    sheets.push({ index, name: file.name, feeds: await listFeeds(file) });
  return sheets;
}

export const importUpload = (context: Context, upload: Upload, options: RunOptions): Promise<ImportResult> =>
  importBatch(context, upload.company, [getFilesDirectory(upload.directory)], {
    ...options,
    mappings: [...upload.mappings],
  });

export async function publishUpload(
  context: Context,
  admin: Admin,
  upload: Upload,
  onProgress: RunOptions['onProgress'],
): Promise<ImportResult> {
  // The admin confirms only a hold that the preview has shown.
  const confirm = upload.preview?.result?.status === 'held';
  const result = await importUpload(context, upload, {
    confirm,
    channel: 'office',
    actor: admin.user.email,
    onProgress,
  });
  if (result.status === 'refused') return result;

  for (const [key, mapping] of upload.mappings) {
    await saveMapping(context, upload.company.id, key, mapping);
    await recordAudit(context.db, admin, { action: 'mapping-changed', subjectName: key });
  }
  if (result.status === 'published') {
    const subjectName = upload.sheetFiles.map(({ name }) => name).join(', ');
    await recordAudit(context.db, admin, {
      action: confirm ? 'import-confirmed' : 'import-published',
      subjectId: result.runId,
      subjectName,
    });
  }
  return result;
}
