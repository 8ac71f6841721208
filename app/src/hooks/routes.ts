import type { NavigatorScreenParams } from '@react-navigation/native';

/** A tab's selection is a parameter, so that links, Back and reload keep the place on wide screens. */
export type TabRoutes = {
  Catalog: { item?: string } | undefined;
  Customers: { customer?: string } | undefined;
  Orders: { order?: string; customer?: string } | undefined;
  Map: { customer?: string } | undefined;
  Stats: undefined;
  Cart: undefined;
  MyOrders: { order?: string } | undefined;
  MyAccount: undefined;
};

/** Items are named by code, orders and tours by id, customers by ERP code or, while pending, by id. */
export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  SignIn: undefined;
  FirstDownload: undefined;
  Invitation: { token?: string } | undefined;
  ResetPassword: { token?: string } | undefined;
  RenewSession: undefined;
  Account: undefined;
  ChangePassword: undefined;
  Item: { item: string };
  /** A draft opens in the editor, a submitted order read-only. */
  Order: { order: string };
  /** These three act on the active customer. */
  FastEntry: undefined;
  UsualItems: undefined;
  Presentation: undefined;
  Customer: { customer: string };
  /** With `customer`, corrects that pending or rejected customer. */
  NewCustomer: { customer?: string } | undefined;
  Documents: { customer: string };
  Statement: { customer: string };
  Tours: undefined;
  NewTour: undefined;
  Tour: { tour: string };
  Commissions: { agent?: string } | undefined;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation learns the app's routes
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}
