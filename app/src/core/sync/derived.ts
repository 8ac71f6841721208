import { refreshCustomerSearch } from '../customers/search-index';
import { refreshCatalog } from '../catalog/refresh-catalog';
import { refreshMediaRevision } from '../files/media-revision';
import { refreshTurnover, subtractChangedSales } from '../stats/refresh-turnover';
import { refreshCachedDocuments } from '../documents/document-cache';
import { refreshTourCustomers } from '../tours/refresh-tour-customers';
import type { Refresh } from './changes';
import { refreshMirrorRevision } from './mirror-revision';

/** Runs while the mirror still has its old rows, for aggregates that are updated by difference. */
export const beforeApply: Refresh[] = [subtractChangedSales];

/** Everything that is worked out from the mirror so that screens stay fast, in the order in which it is refreshed. */
export const derived: Refresh[] = [
  refreshTurnover,
  refreshMediaRevision,
  refreshCatalog,
  refreshMirrorRevision,
  refreshCachedDocuments,
  refreshCustomerSearch,
  refreshTourCustomers,
];
