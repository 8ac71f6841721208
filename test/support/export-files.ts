import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { defaultCatalogFilter, type CatalogFilter } from '../../app/src/core/catalog/catalog-filter';
import { searchCatalog } from '../../app/src/core/catalog/search-catalog';
import { findCustomer } from '../../app/src/core/customers/find-customer';
import { createCheckpoint, type ExportJob } from '../../app/src/core/exports/export-job';
import { saleTo } from '../../app/src/core/prices/terms';
import type { Account } from '../../app/src/core/session/account';
import { createFormats } from '../../app/src/i18n/formats';
import { resolveLocale } from '../../app/src/i18n/locale';
import type { Language } from '../../app/src/i18n/texts';

const readFont = (weight: string) =>
  readFile(createRequire(import.meta.url).resolve(`@expo-google-fonts/noto-sans/${weight}/NotoSans_${weight}.ttf`));

interface ExportJobOptions {
  language?: Language;
  signal?: AbortSignal;
  onProgress?: (progress: number) => void;
}

export function createExportJob(
  account: Account,
  { language = 'en', signal = new AbortController().signal, onProgress = () => {} }: ExportJobOptions = {},
): ExportJob {
  return {
    account,
    formats: createFormats(resolveLocale([], language), account.profile().company.currency),
    loadFonts: async () => ({ normal: await readFont('400Regular'), bold: await readFont('600SemiBold') }),
    checkpoint: createCheckpoint(signal, onProgress),
  };
}

/** The catalog selection that the export sheet would make for this customer and filter. */
export function selectCatalog(account: Account, customerCode: string, filterOverrides: Partial<CatalogFilter> = {}) {
  const filter = { ...defaultCatalogFilter, ...filterOverrides };
  return account.store.read(async (db) => {
    const customer = await findCustomer(db, customerCode);
    const sale = { ...saleTo(account, customer), customer };
    return { sale, filter, itemCodes: await searchCatalog(db, sale, filter) };
  });
}
