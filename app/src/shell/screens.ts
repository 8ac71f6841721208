import { roles as allRoles } from '@aco/domain/records/company';
import { AccountScreen } from '../features/account/account-screen';
import type { Routes, TabRoutes } from '../hooks/routes';
import type { ScreenDefinition, TabDefinition } from './screen-definition';

const staffRoles = ['manager', 'agent'] as const;
const customerRoles = ['customer'] as const;

export const tabScreens: { [Name in keyof TabRoutes]?: TabDefinition } = {
  MyAccount: { component: AccountScreen, path: 'my-account', roles: customerRoles },
};

export const stackScreens: { [Name in keyof Routes]?: ScreenDefinition } = {
  Account: { component: AccountScreen, path: 'account', roles: staffRoles },
};
