import { roles as allRoles, staffRoles } from '@aco/domain/records/company';
import { AccountScreen } from '../features/account/account-screen';
import { CommissionsScreen } from '../features/stats/commissions-screen';
import { StatsScreen } from '../features/stats/stats-screen';
import { ChangePasswordScreen } from '../features/account/change-password-screen';
import { RenewSessionScreen } from '../features/sign-in/sign-in-screen';
import { CartScreen } from '../features/orders/cart-screen';
import { OrderScreen } from '../features/orders/order-screen';
import { OrdersScreen } from '../features/orders/orders-screen';
import { useCartBadge, useOrdersBadge } from '../features/orders/use-badges';
import { CustomerScreen } from '../features/customers/customer-screen';
import { CustomersScreen } from '../features/customers/customers-screen';
import { NewCustomerScreen } from '../features/customers/new-customer-screen';
import { useCustomersBadge } from '../features/customers/use-customers-badge';
import { DocumentsScreen } from '../features/documents/documents-screen';
import { StatementScreen } from '../features/documents/statement-screen';
import { CatalogScreen } from '../features/catalog/catalog-screen';
import { FastEntryScreen } from '../features/catalog/fast-entry/fast-entry-screen';
import { ItemScreen } from '../features/catalog/item/item-screen';
import { PresentationScreen } from '../features/catalog/presentation/presentation-screen';
import { UsualItemsScreen } from '../features/catalog/usual-items/usual-items-screen';
import { NewTourScreen } from '../features/tours/new-tour-screen';
import { ToursScreen } from '../features/tours/tours-screen';
import type { Routes, TabRoutes } from '../hooks/routes';
import { createLazyScreen } from './lazy-screen';
import type { ScreenDefinition, TabDefinition } from './screen-definition';

// The map, gesture and animation libraries are a third of the app's code, and only these screens use them.
const MapScreen = createLazyScreen(async () => (await import('./map-screens')).MapScreen);
const TourScreen = createLazyScreen(async () => (await import('./map-screens')).TourScreen);

const customerRoles = ['customer'] as const;

export const tabScreens: { [Name in keyof TabRoutes]?: TabDefinition } = {
  Map: { component: MapScreen, path: 'map', roles: staffRoles },
  Stats: { component: StatsScreen, path: 'stats', roles: staffRoles },
  Orders: { component: OrdersScreen, path: 'orders', roles: staffRoles, useBadge: useOrdersBadge },
  Cart: { component: CartScreen, path: 'cart', roles: customerRoles, useBadge: useCartBadge },
  MyOrders: { component: OrdersScreen, path: 'my-orders', roles: customerRoles, useBadge: useOrdersBadge },
  Customers: { component: CustomersScreen, path: 'customers', roles: staffRoles, useBadge: useCustomersBadge },
  Catalog: { component: CatalogScreen, path: 'catalog', roles: allRoles },
  MyAccount: { component: AccountScreen, path: 'my-account', roles: customerRoles },
};

export const stackScreens: { [Name in keyof Routes]?: ScreenDefinition } = {
  Tours: { component: ToursScreen, path: 'tours', roles: staffRoles },
  NewTour: { component: NewTourScreen, path: 'new-tour', roles: staffRoles },
  Tour: { component: TourScreen, path: 'tour', roles: staffRoles },
  Commissions: { component: CommissionsScreen, path: 'commissions', roles: staffRoles },
  ChangePassword: { component: ChangePasswordScreen, path: 'change-password', roles: allRoles },
  RenewSession: { component: RenewSessionScreen, path: 'renew-session', roles: allRoles, hidesBackButton: true },
  Order: { component: OrderScreen, path: 'order', roles: allRoles },
  Customer: { component: CustomerScreen, path: 'customer', roles: staffRoles },
  NewCustomer: { component: NewCustomerScreen, path: 'new-customer', roles: staffRoles },
  Documents: { component: DocumentsScreen, path: 'documents', roles: allRoles },
  Statement: { component: StatementScreen, path: 'statement', roles: allRoles },
  Item: { component: ItemScreen, path: 'item', roles: allRoles },
  UsualItems: { component: UsualItemsScreen, path: 'usual-items', roles: allRoles },
  FastEntry: { component: FastEntryScreen, path: 'fast-entry', roles: allRoles },
  // No role navigates to it: the root navigator shows it in presentation mode.
  Presentation: { component: PresentationScreen, path: 'presentation', roles: [], hidesBackButton: true },
  Account: { component: AccountScreen, path: 'account', roles: staffRoles },
};
