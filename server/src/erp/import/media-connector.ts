import type { BatchFile, FileConnector, MediaEntry } from './connector';

export const MEDIA_DIRECTORIES = ['images', 'attachments', 'documents'];

/** A file name cannot hold the slash of a code such as `1/2-GAS`. */
const decodeItemCode = (text: string) => text.replace(/%2F/gi, '/');

export function parseMediaFile({ name: file, path: content }: BatchFile): MediaEntry | null {
  const [, itemCode, name] = /(?:^|\/)attachments\/([^/]+)\/(.+)$/i.exec(file) ?? [];
  if (itemCode && name) return { kind: 'attachment', file, content, itemCode: decodeItemCode(itemCode), name };
  const [, imageCode] = /(?:^|\/)images\/(.+)\.(?:jpe?g|png|webp|gif)$/i.exec(file) ?? [];
  if (imageCode) return { kind: 'image', file, content, itemCode: decodeItemCode(imageCode) };
  const [, pdfName] = /(?:^|\/)documents\/(.+\.pdf)$/i.exec(file) ?? [];
  return pdfName ? { kind: 'document-pdf', file, content, name: pdfName } : null;
}

export const mediaConnector: FileConnector = {
  acceptsFile: (file) => parseMediaFile(file) !== null,
  readEntries: (files) => files.flatMap((file) => parseMediaFile(file) ?? []),
};
