import { hashContent } from '../../media/media-store';
import type { BatchFile, FeedPart, FileConnector } from '../import/connector';
import type { FeedName } from '../import/feeds';
import { BrokenFileError } from '../import/problems';
import { findNamedFeed, isPartialFileName, type SheetFormat } from './mapping';
import { findMapping } from './saved-mappings';
import { openMappedParts, openStandardPart } from './sheet-parts';

export const isSheetFile = (file: BatchFile): boolean => /\.(csv|tsv|txt|xlsx)$/i.test(file.name);

const unmappedMessage = {
  en: 'The file is not named after a feed and has no saved mapping. Upload it once under Imports in the office.',
  it: 'Il file non ha il nome di un flusso né un abbinamento salvato. Caricalo una volta in Importazioni.',
};

/** Reads CSV files and workbooks. `defaults` apply where a file's saved mapping says nothing. */
export function createSheetConnector(defaults: SheetFormat & { partial?: boolean }): FileConnector {
  return {
    acceptsFile: isSheetFile,
    async *readEntries(files, { db }, company) {
      const parts: FeedPart[] = [];
      const inputsByFeed = new Map<FeedName, string>();
      for (const file of files) {
        const saved = await findMapping(db, company.id, file.name);
        const feed = findNamedFeed(file.name);
        const partial = Boolean(defaults.partial || saved?.partial || isPartialFileName(file.name));
        const settings = { ...defaults, ...saved, partial };
        try {
          let fileParts: FeedPart[] = [];
          if (saved) fileParts = await openMappedParts(file, { ...settings, targets: saved.targets });
          else if (feed) fileParts = [await openStandardPart(file, feed, settings)];
          else
            yield { kind: 'problem', problem: { file: file.name, row: null, column: null, message: unmappedMessage } };

          const input = JSON.stringify([await hashContent(file.path), settings, company.timeZone]);
          for (const part of fileParts)
            inputsByFeed.set(part.feed, (inputsByFeed.get(part.feed) ?? '') + part.source + input);
          parts.push(...fileParts);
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
