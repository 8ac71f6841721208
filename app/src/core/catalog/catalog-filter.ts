import type { Decimal } from '@aco/domain/decimal';

export const catalogSorts = ['name', 'code', 'priceAscending', 'priceDescending'] as const;
export type CatalogSort = (typeof catalogSorts)[number];

export interface CatalogFilter {
  searchText: string;
  /** Null for all categories. */
  category: string | null;
  /** Inclusive bounds on the net price. Either one excludes items whose price is on request. */
  minPrice: Decimal | null;
  maxPrice: Decimal | null;
  inStockOnly: boolean;
  promotionsOnly: boolean;
  sort: CatalogSort;
}

export const defaultCatalogFilter: CatalogFilter = {
  searchText: '',
  category: null,
  minPrice: null,
  maxPrice: null,
  inStockOnly: false,
  promotionsOnly: false,
  sort: 'name',
};

export const hasPriceRange = (filter: CatalogFilter): boolean => filter.minPrice !== null || filter.maxPrice !== null;

export const sortsByPrice = ({ sort }: CatalogFilter): boolean =>
  sort === 'priceAscending' || sort === 'priceDescending';

/** Search text and sort order are not counted. */
export const countActiveFilters = (filter: CatalogFilter): number =>
  [filter.category !== null, hasPriceRange(filter), filter.inStockOnly, filter.promotionsOnly].filter(Boolean).length;
