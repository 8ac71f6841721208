import { defaultCatalogFilter } from '../../app/src/core/catalog/catalog-filter';
import { readCatalogPage } from '../../app/src/core/catalog/catalog-page';
import { findCustomer } from '../../app/src/core/customers/find-customer';
import { searchCustomers } from '../../app/src/core/customers/search-customers';
import { customers } from '../../app/src/core/db/tables';
import { saleTo } from '../../app/src/core/prices/terms';
import { listInactiveCustomers } from '../../app/src/core/stats/inactive-customers';
import { getPeriodRange, LAST_12_MONTHS } from '../../app/src/core/stats/periods';
import { readRanking } from '../../app/src/core/stats/rankings';
import { readTurnover } from '../../app/src/core/stats/turnover';
import type { TestDevice } from '../support/test-device';

/** Runs the screens' queries that read derived tables, which each pull updates incrementally. */
export const readDerivedViews = ({ account, read }: TestDevice, today: string) =>
  read(async (db) => {
    const [firstCustomer] = await db.select().from(customers).orderBy(customers.code).limit(1);
    const sale = { ...saleTo(account, await findCustomer(db, firstCustomer?.code ?? '')), today };
    const readCatalog = (filter) => readCatalogPage(db, sale, { ...defaultCatalogFilter, ...filter }, 0);
    const salesFilter = { ...getPeriodRange(LAST_12_MONTHS, today), agentCode: '', category: '' };
    return {
      itemsByName: await readCatalog({}),
      itemsByPrice: await readCatalog({ sort: 'priceAscending' }),
      itemSearch: await readCatalog({ searchText: 'caffe' }),
      customerList: await searchCustomers(db, { text: '', today, limit: 1_000 }),
      customerSearch: await searchCustomers(db, { text: 'rossi', today, limit: 1_000 }),
      turnover: await readTurnover(db, salesFilter, today),
      topCustomers: await readRanking(db, 'customer', salesFilter, 100),
      topItems: await readRanking(db, 'item', salesFilter, 100),
      inactiveCustomers: await listInactiveCustomers(db, { agentCode: '', today }, 100),
    };
  });
