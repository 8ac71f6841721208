import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type {} from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { BrokenFileError } from './import/problems';

const limits = { fileSize: 2 * 1024 ** 3, files: 20_000, parts: 20_100 };
const MAX_SEGMENT_BYTES = 240;

/** Keeps the directories of a file name, without any that lead upwards. A loose picture or PDF gets its directory. */
function getRelativePath(fileName: string): string {
  const segments = fileName
    .replace(/\p{Cc}/gu, '')
    .split(/[\\/]/)
    .filter((segment) => !/^\.*$/.test(segment));
  if (segments.length > 8 || segments.some((segment) => Buffer.byteLength(segment) > MAX_SEGMENT_BYTES)) {
    throw new BrokenFileError(fileName.slice(0, 60), {
      en: 'The file name is too long.',
      it: 'Il nome del file è troppo lungo.',
    });
  }
  if (segments.length === 1 && /\.(jpe?g|png|webp|gif)$/i.test(fileName)) segments.unshift('images');
  if (segments.length === 1 && /\.pdf$/i.test(fileName)) segments.unshift('documents');
  return segments.join('/');
}

async function writeFileParts(request: FastifyRequest, outputDirectory: string): Promise<void> {
  const savedNames = new Set<string>();
  await mkdir(outputDirectory, { recursive: true });
  for await (const { filename, file } of request.files({ limits, preservePath: true, throwFileSizeLimit: false })) {
    const name = getRelativePath(filename);
    if (!name) {
      file.resume();
      continue;
    }
    if (savedNames.has(name))
      throw new BrokenFileError(name, { en: 'Two files have this name.', it: 'Due file hanno questo nome.' });
    savedNames.add(name);
    await mkdir(dirname(join(outputDirectory, name)), { recursive: true });
    await writeFile(join(outputDirectory, name), file);
    if (file.truncated)
      throw new BrokenFileError(name, {
        en: 'The file is over the limit of 2 GB.',
        it: 'Il file supera il limite di 2 GB.',
      });
  }
}

/** The connection was lost, or one part's name is both a file and a directory of another part. */
const CLIENT_ERROR_CODES = ['ERR_STREAM_PREMATURE_CLOSE', 'ECONNRESET', 'EEXIST', 'EISDIR', 'ENOTDIR'];

/** Errors of the multipart parser have no code. */
const isMalformedUpload = ({ code }: NodeJS.ErrnoException) => code === undefined || CLIENT_ERROR_CODES.includes(code);

/** Streams the files of a multipart request into `outputDirectory`. Throws a `BrokenFileError` for a faulty upload. */
export async function saveUploadedFiles(request: FastifyRequest, outputDirectory: string): Promise<void> {
  try {
    await writeFileParts(request, outputDirectory);
  } catch (error) {
    if (!(error instanceof Error) || error instanceof BrokenFileError || !isMalformedUpload(error)) throw error;
    throw new BrokenFileError('Upload', {
      en: 'It was cut off or malformed. Send it again.',
      it: 'È troncato o non valido. Ripetilo.',
    });
  }
}
