import type { Context } from '../context';
import type { Server } from '../http/server-type';
import { registerAccessPages } from './accounts/access-routes';
import { registerAccountListPage } from './accounts/account-list-page';
import { registerAccountPages } from './accounts/account-routes';
import { registerActivityPage } from './activity/activity-page';
import { registerCompanyPage } from './company/company-routes';
import { registerCustomerSuggestions } from './customers/customer-code-field';
import { registerCustomerListPage } from './customers/customer-list-page';
import { registerCustomerPage } from './customers/customer-routes';
import { registerConnectionPages } from './connections/connection-routes';
import { registerImportPages } from './imports/routes';
import { registerOrderListPage } from './orders/order-list-page';
import { registerOrderPage } from './orders/order-routes';
import { registerOverviewPage } from './overview/overview-routes';

/** The routes that need an admin's session. Their paths are relative to `/office`. */
export const pageRegistrars: ((server: Server, context: Context) => void | Promise<void>)[] = [
  registerOverviewPage,
  registerOrderListPage,
  registerOrderPage,
  registerCustomerListPage,
  registerCustomerPage,
  registerCustomerSuggestions,
  registerImportPages,
  registerConnectionPages,
  registerAccountListPage,
  registerAccountPages,
  registerAccessPages,
  registerCompanyPage,
  registerActivityPage,
];
