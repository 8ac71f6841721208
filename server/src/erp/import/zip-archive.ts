import { once } from 'node:events';
import { promisify } from 'node:util';
import { crc32 } from 'node:zlib';
import yauzl, { type Entry, type Options, type ZipFile } from 'yauzl';
import type { BatchFile } from './connector';
import { BrokenFileError, quoteValue } from './problems';

const MAX_UNPACKED_BYTES = 1024 ** 3;
const MAX_ENTRY_COUNT = 500_000;

export interface ZipArchive {
  /** The names of the files, without directories. */
  names: string[];
  getUnpackedSize: (name: string) => number;
  readEntry: (name: string) => AsyncGenerator<Buffer>;
  close: () => void;
}

function createArchiveError(file: BatchFile, cause: unknown): BrokenFileError {
  const reason = quoteValue(cause instanceof Error ? cause.message : String(cause));
  return new BrokenFileError(file.name, {
    en: `The file is cut off, encrypted, unsafe, or not what its extension says: ${reason}.`,
    it: `Il file è troncato, cifrato, non sicuro o diverso da quanto dice l’estensione: ${reason}.`,
  });
}

/**
 * Opens a ZIP or a workbook. yauzl refuses entry names that are absolute or contain `..`, and entries that unpack to
 * more than their declared size.
 */
export async function openZipArchive(file: BatchFile): Promise<ZipArchive> {
  const entries = new Map<string, Entry>();
  let zip: ZipFile | undefined;
  try {
    zip = await promisify<string, Options, ZipFile>(yauzl.open)(file.path, { autoClose: false });
    zip.on('entry', (entry: Entry) => entries.set(entry.fileName, entry));
    if (zip.entryCount > MAX_ENTRY_COUNT) throw new Error(`more than ${MAX_ENTRY_COUNT} entries`);
    await once(zip, 'end');
  } catch (error) {
    zip?.on('error', () => {}).close();
    throw createArchiveError(file, error);
  }

  const close = zip.close.bind(zip);
  const openReadStream = promisify(zip.openReadStream.bind(zip));
  if ([...entries.values()].reduce((total, entry) => total + entry.uncompressedSize, 0) > MAX_UNPACKED_BYTES) {
    close();
    throw new BrokenFileError(file.name, {
      en: 'The file is over the limit of 1 GB when unpacked.',
      it: 'Il file decompresso supera il limite di 1 GB.',
    });
  }

  async function* readEntry(name: string): AsyncGenerator<Buffer> {
    try {
      const entry = entries.get(name);
      if (!entry) throw new Error(`${name} is missing`);
      let checksum = 0;
      for await (const bytes of (await openReadStream(entry)) as AsyncIterable<Buffer>) {
        checksum = crc32(bytes, checksum);
        yield bytes;
      }
      if (checksum !== entry.crc32) throw new Error(`${name} fails its checksum`);
    } catch (error) {
      throw createArchiveError(file, error);
    }
  }
  const getUnpackedSize = (name: string) => entries.get(name)?.uncompressedSize ?? 0;
  return { names: [...entries.keys()].filter((name) => !name.endsWith('/')), getUnpackedSize, readEntry, close };
}
