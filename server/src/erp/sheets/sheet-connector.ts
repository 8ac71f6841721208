import { statSync } from 'node:fs';
import { hashContent } from '../../media/media-store';
import type { BatchFile, FeedPart, FileConnector } from '../import/connector';
import type { FeedName } from '../import/feeds';
import { BrokenFileError } from '../import/problems';
import { getMappingKey, type SheetFormat, type SheetMapping } from './mapping';
import { readMappingsByKey } from './saved-mappings';
import { openSheetParts } from './sheet-parts';

export const isSheetFile = (file: BatchFile): boolean => /\.(csv|tsv|txt|xlsx)$/i.test(file.name);

const unmappedMessage = {
  en: 'The file is not named after a feed and has no saved mapping. Upload it once under Imports in the office.',
  it: 'Il file non ha il nome di un flusso né un abbinamento salvato. Caricalo una volta in Importazioni.',
};

export interface ReadOptions {
  /** Withdraws nothing. */
  partial?: boolean;
  /** Applies where a file's mapping says nothing. */
  format?: SheetFormat;
  /** Mappings that take precedence over the saved ones, as while the office previews an upload. */
  mappings?: [key: string, mapping: SheetMapping][];
}

const sortOldestFirst = (files: BatchFile[]) =>
  files
    .map((file) => ({ ...file, modifiedMs: statSync(file.path).mtimeMs }))
    .sort((a, b) => a.modifiedMs - b.modifiedMs);

/** Reads CSV files and workbooks. */
export function createSheetConnector({ partial, format, mappings }: ReadOptions): FileConnector {
  return {
    acceptsFile: isSheetFile,
    async *readEntries(files, { db }, company) {
      const mappingsByKey = await readMappingsByKey(db, company.id, mappings);
      const parts: FeedPart[] = [];
      const inputsByFeed = new Map<FeedName, string>();
      for (const [fileIndex, file] of sortOldestFirst(files).entries()) {
        const mapping = mappingsByKey.get(getMappingKey(file.name));
        if (mapping?.targets.length === 0) continue;
        try {
          const fileParts = await openSheetParts(file, mapping, { ...format, partial });
          if (fileParts.length === 0) {
            yield { kind: 'problem', problem: { file: file.name, row: null, column: null, message: unmappedMessage } };
          }
          const input = JSON.stringify([await hashContent(file.path), { ...format, ...mapping }, company.timeZone]);
          for (const { feed, source, mode } of fileParts) {
            inputsByFeed.set(feed, [inputsByFeed.get(feed), source, mode, input].join());
          }
          parts.push(...fileParts.map((part) => ({ ...part, fileIndex })));
        } catch (error) {
          if (!(error instanceof BrokenFileError)) throw error;
          yield { kind: 'refusal', problem: error.problem };
        }
      }
      for (const part of parts) {
        yield { ...part, fingerprint: await hashContent(Buffer.from(inputsByFeed.get(part.feed) ?? '')) };
      }
    },
  };
}
