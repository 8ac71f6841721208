import { refreshCustomerSearch } from '../customers/search-index';
import { refreshCatalog } from '../catalog/refresh-catalog';
import { refreshMediaRevision } from '../files/media-revision';
import type { Refresh } from './changes';

/** Everything that is worked out from the mirror so that screens stay fast, in the order in which it is refreshed. */
export const derived: Refresh[] = [refreshCatalog, refreshMediaRevision, refreshCustomerSearch];
