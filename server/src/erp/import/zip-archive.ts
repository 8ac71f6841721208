import { once } from 'node:events';
import { utimes, writeFile } from 'node:fs/promises';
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
  /** Writes the entry to `outputPath` with its own modification time, which decides between overlapping exports. */
  extractEntry: (name: string, outputPath: string) => Promise<void>;
  close: () => void;
}

const messages = {
  unreadable: {
    en: 'The file is cut off, damaged, encrypted, unsafe, or not what its extension says. Export it again.',
    it: 'Il file è troncato, danneggiato, cifrato, non sicuro o diverso da quanto dice l’estensione. Esportalo di nuovo.',
  },
  tooManyEntries: {
    en: 'The file is over the limit of 500,000 entries.',
    it: 'Il file supera il limite di 500.000 elementi.',
  },
  tooLarge: {
    en: 'The file is over the limit of 1 GB when unpacked.',
    it: 'Il file decompresso supera il limite di 1 GB.',
  },
  unreadableEntry: (name: string) => ({
    en: `Inside the file, ${quoteValue(name)} is missing, damaged, protected by a password or compressed in an unsupported way.`,
    it: `All’interno del file, ${quoteValue(name)} manca, è danneggiato, è protetto da password o usa una compressione non supportata.`,
  }),
};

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
    if (zip.entryCount > MAX_ENTRY_COUNT) throw new BrokenFileError(file.name, messages.tooManyEntries);
    await once(zip, 'end');
  } catch (error) {
    zip?.on('error', () => {}).close();
    throw error instanceof BrokenFileError ? error : new BrokenFileError(file.name, messages.unreadable);
  }

  const close = zip.close.bind(zip);
  const openReadStream = promisify(zip.openReadStream.bind(zip));
  if ([...entries.values()].reduce((total, entry) => total + entry.uncompressedSize, 0) > MAX_UNPACKED_BYTES) {
    close();
    throw new BrokenFileError(file.name, messages.tooLarge);
  }

  function getEntry(name: string): Entry {
    const entry = entries.get(name);
    if (!entry) throw new BrokenFileError(file.name, messages.unreadableEntry(name));
    return entry;
  }

  async function* readEntry(name: string): AsyncGenerator<Buffer> {
    const entry = getEntry(name);
    try {
      let checksum = 0;
      for await (const bytes of (await openReadStream(entry)) as AsyncIterable<Buffer>) {
        checksum = crc32(bytes, checksum);
        yield bytes;
      }
      if (checksum !== entry.crc32) throw new Error(`${name} fails its checksum`);
    } catch {
      throw new BrokenFileError(file.name, messages.unreadableEntry(name));
    }
  }

  async function extractEntry(name: string, outputPath: string): Promise<void> {
    await writeFile(outputPath, readEntry(name));
    const modifiedAt = getEntry(name).getLastModDate();
    await utimes(outputPath, modifiedAt, modifiedAt);
  }

  const names = [...entries.keys()].filter((name) => !name.endsWith('/'));
  const getUnpackedSize = (name: string) => entries.get(name)?.uncompressedSize ?? 0;
  return { names, getUnpackedSize, readEntry, extractEntry, close };
}
