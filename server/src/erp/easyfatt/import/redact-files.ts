import { randomUUID } from 'node:crypto';
import { mkdir, rename, rm, stat, utimes, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { BatchFile } from '../../import/connector';
import { listDirectoryFiles } from '../../import/list-batch-files';
import { parseMediaFile } from '../../import/media-connector';
import { BrokenFileError } from '../../import/problems';
import { openZipArchive } from '../../import/zip-archive';
import { readXmlRecords } from '../../xml/read-xml-records';
import { serializeElement, serializeOpeningTag, XML_DECLARATION } from '../../xml/write-xml';
import { createElement, getText, type XmlElement } from '../../xml/xml-element';
import { createFileSource } from '../../xml/xml-source';
import { findEasyfattRoot, hasXmlExtension, PURCHASE_TYPES } from '../format';

/** Batches ignore a name with this extension. */
const createTemporaryPath = (siblingPath: string) => join(dirname(siblingPath), `${randomUUID()}.tmp`);

const removeSupplierElements = (element: XmlElement): XmlElement => ({
  ...element,
  children: element.children.filter(({ name }) => !name.includes('Supplier')).map(removeSupplierElements),
});

async function* serializeRedacted(file: BatchFile): AsyncGenerator<string> {
  let root = createElement('', '');
  let listName: string | undefined;
  const records = readXmlRecords(createFileSource(file), ['Product', 'Document'], (element) => (root = element));
  for await (const { element, parent } of records) {
    if (parent.name !== listName) {
      yield listName ? `  </${listName}>\n` : `${XML_DECLARATION}${serializeOpeningTag(root)}\n`;
      listName = parent.name;
      yield `  <${listName}>\n`;
    }
    if (!PURCHASE_TYPES.includes(getText(element, 'DocumentType')))
      yield serializeElement(removeSupplierElements(element), 2);
  }
  yield listName ? `  </${listName}>\n</${root.name}>\n` : XML_DECLARATION + serializeElement(root, 0);
}

/** A broken file is cut before its fault, so that it stays broken. */
async function redactXmlFile(file: BatchFile, errors: BrokenFileError[]): Promise<void> {
  const temporaryPath = createTemporaryPath(file.path);
  await writeFile(temporaryPath, serializeRedacted(file)).catch((error: unknown) => collectError(error, errors));
  // The modification time decides between overlapping exports.
  const { atime, mtime } = await stat(file.path);
  await utimes(temporaryPath, atime, mtime);
  await rename(temporaryPath, file.path);
}

/** Replaces a ZIP that holds an Easyfatt file with a directory of the same name. */
async function redactZipFile(file: BatchFile, errors: BrokenFileError[]): Promise<void> {
  const archive = await openZipArchive(file);
  const outputDirectory = createTemporaryPath(file.path);
  try {
    if (!archive.names.some(hasXmlExtension)) return;
    let hasEasyfattFile = false;
    for (const name of archive.names) {
      // `openZipArchive` has refused names that lead out of the directory.
      const entry = { name, path: join(outputDirectory, name) };
      await mkdir(dirname(entry.path), { recursive: true });
      await archive.extractEntry(name, entry.path);
      if (!findEasyfattRoot(entry)) continue;
      hasEasyfattFile = true;
      await redactXmlFile(entry, errors);
    }
    if (!hasEasyfattFile) return;
    await rm(file.path);
    await rename(outputDirectory, file.path);
  } catch (error) {
    // A file that cannot be checked is deleted.
    await rm(file.path, { force: true });
    errors.push(error instanceof BrokenFileError ? error : new BrokenFileError(file.name, unpackFailure));
  } finally {
    archive.close();
    await rm(outputDirectory, { recursive: true, force: true });
  }
}

const unpackFailure = { en: 'The ZIP cannot be unpacked.', it: 'Impossibile decomprimere lo ZIP.' };

function collectError(error: unknown, errors: BrokenFileError[]): void {
  if (!(error instanceof BrokenFileError)) throw error;
  errors.push(error);
}

/** Removes suppliers, purchase costs and purchase documents from the Easyfatt files in `directory`, in place. */
export async function redactDirectory(directory: string): Promise<BrokenFileError[]> {
  const errors: BrokenFileError[] = [];
  for (const file of await listDirectoryFiles(directory)) {
    if (findEasyfattRoot(file)) {
      await redactXmlFile(file, errors);
    } else if (/\.zip$/i.test(file.name) && !parseMediaFile(file)) {
      await redactZipFile(file, errors).catch((error: unknown) => collectError(error, errors));
    }
  }
  return errors;
}
