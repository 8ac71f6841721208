import type { PdfFonts } from '@aco/domain/pdf/fonts';
import type { Formats } from '../../i18n/formats';
import type { Account } from '../session/account';

export interface ExportedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface ExportJob {
  account: Account;
  formats: Formats;
  loadFonts: () => Promise<PdfFonts>;
  /** Awaited between units of work, with `progress` from 0 to 1. Rejects once the export is cancelled. */
  checkpoint: (progress: number) => Promise<void>;
}

const TIME_SLICE_MS = 50;

/** Creates a `checkpoint` that reports progress and yields to the event loop once per time slice. */
export function createCheckpoint(signal: AbortSignal, onProgress: (progress: number) => void): ExportJob['checkpoint'] {
  let sliceStartTime = 0;
  return async (progress) => {
    if (performance.now() - sliceStartTime >= TIME_SLICE_MS) {
      onProgress(progress);
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartTime = performance.now();
    }
    if (signal.aborted) throw new Error('The export was aborted');
  };
}

/** At four UTF-8 bytes a character, a name of three parts stays under the file systems' limit of 255 bytes. */
const MAX_NAME_PART_LENGTH = 40;

/** Keeps only characters that are safe in a file name on every platform. */
export function buildFileName(parts: readonly string[], extension: string): string {
  const safeParts = parts.map((part) =>
    Array.from(part.replace(/[^\p{L}\p{N}-]+/gu, ' '))
      .slice(0, MAX_NAME_PART_LENGTH)
      .join('')
      .trim(),
  );
  return `${safeParts.filter(Boolean).join(' - ')}.${extension}`;
}
