import { passwordLinkPaths } from '@aco/domain/protocol/passwords';
import type { LinkingOptions } from '@react-navigation/native';
import type { Routes } from '../hooks/routes';
import type { ScreenDefinition } from './screen-definition';
import { stackScreens, tabScreens } from './screens';

/** Keeps the app's URLs apart from the API's, which has `/orders` and `/customers` too. */
const PATH_PREFIX = 'app/';

const mapToPaths = (screens: Record<string, ScreenDefinition>) =>
  Object.fromEntries(Object.entries(screens).map(([name, { path }]) => [name, PATH_PREFIX + path]));

export const linking: LinkingOptions<Routes> = {
  prefixes: ['agentcatalog://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: mapToPaths(tabScreens) },
      ...mapToPaths(stackScreens),
      SignIn: `${PATH_PREFIX}sign-in`,
      FirstDownload: `${PATH_PREFIX}download`,
      Invitation: passwordLinkPaths.invitation,
      ResetPassword: passwordLinkPaths.reset,
    },
  },
};
