import { hashContent } from '../../media/media-store';
import type { MediaEntry } from '../import/connector';

type PdfEntry = Extract<MediaEntry, { kind: 'document-pdf' }>;

/** Returns the first PDF among `base64Files`. It is named by its hash, so it can replace no other document's PDF. */
export async function findEmbeddedPdf(file: string, base64Files: string[]): Promise<PdfEntry | null> {
  for (const base64 of base64Files) {
    const content = Buffer.from(base64, 'base64');
    if (content.toString('latin1', 0, 5) !== '%PDF-') continue;
    return { kind: 'document-pdf', file, content, name: `embedded/${await hashContent(content)}.pdf` };
  }
  return null;
}
