import { randomUUID } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../../../context';
import { getErpDirectory } from '../../erp-directories';
import { getErpCaller } from '../../http/require-api-key';
import type { BatchFile } from '../../import/connector';
import { MAX_XML_BYTES } from '../../xml/xml-source';

const limits = { fileSize: MAX_XML_BYTES, files: 1, fields: 20, fieldSize: 1_000 };

/** Writes the request's file to `path`, and returns its name: the field `fileName`, or else that of the upload. */
async function saveFilePart(request: FastifyRequest, path: string): Promise<string | null> {
  let uploadName: string | null = null;
  let declaredName = '';
  for await (const part of request.parts({ limits })) {
    if (part.type === 'file') {
      await writeFile(path, part.file);
      uploadName = part.file.truncated ? null : (part.filename ?? '');
    } else if (part.fieldname === 'fileName') {
      declaredName = String(part.value);
    }
  }
  return uploadName === null ? null : declaredName || uploadName;
}

/** Saves the file of a multipart request as `storedName`, and deletes it once `createReply` has handled it. */
export async function receiveFile(
  context: Context,
  request: FastifyRequest,
  storedName: string,
  createReply: (file: BatchFile) => Promise<string>,
): Promise<string> {
  const directory = join(getErpDirectory(context, getErpCaller(request).company, 'tmp'), randomUUID());
  const path = join(directory, storedName);
  try {
    await mkdir(directory, { recursive: true });
    const name = await saveFilePart(request, path).catch((error: unknown) => {
      if (error instanceof Error && 'syscall' in error) throw error;
      return null;
    });
    return name === null
      ? 'Il file manca, è arrivato incompleto o supera i 200 MB.'
      : await createReply({ name, path });
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}
