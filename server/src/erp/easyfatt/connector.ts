import { statSync } from 'node:fs';
import type { BatchFile, FileConnector } from '../import/connector';
import { CATALOG_ROOT, DOCUMENTS_ROOT, findEasyfattRoot } from './format';
import { readCatalog } from './import/read-catalog';
import { readDocuments } from './import/read-documents';
import { redactDirectory } from './import/redact-files';
import { readSettings } from './settings';

/** Of a document that several exports have, the first one read counts. */
const sortNewestFirst = (files: BatchFile[]) =>
  files.toSorted((a, b) => statSync(b.path).mtimeMs - statSync(a.path).mtimeMs);

export const easyfattConnector: FileConnector = {
  acceptsFile: (file) => findEasyfattRoot(file) !== undefined,
  async *readEntries(files, { db }, company) {
    const selectFiles = (rootName: string) => files.filter((file) => findEasyfattRoot(file) === rootName);
    const { priceListNames } = await readSettings(db, company.id);
    for (const file of selectFiles(CATALOG_ROOT)) yield* readCatalog(file, priceListNames);
    yield* readDocuments(sortNewestFirst(selectFiles(DOCUMENTS_ROOT)), db, company);
  },
  redactDirectory,
};
