/** The most items that each format takes. A file is built in memory, and these keep it within a phone's. */
export const maxItemCounts = { priceList: 50_000, pictureCatalog: 3_000, spreadsheet: 100_000 } as const;

export type CatalogFormat = keyof typeof maxItemCounts;
