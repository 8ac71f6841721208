import { palettes } from '@aco/domain/palette';
import type { Role } from '@aco/domain/records/company';
import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useAtomValue } from 'jotai';
import { useMemo, type ComponentType, type ReactElement } from 'react';
import { FirstDownloadScreen } from '../features/sign-in/first-download-screen';
import { InvitationScreen, ResetPasswordScreen } from '../features/sign-in/set-password-screen';
import { SignInScreen } from '../features/sign-in/sign-in-screen';
import { accountAtom, useOptionalProfile } from '../hooks/account';
import { useIsPresenting } from '../hooks/presentation-mode';
import type { Routes } from '../hooks/routes';
import { useScheme } from '../ui';
import { linking } from './linking';
import { StackScreenFrame } from './screen-frames';
import { stackScreens } from './screens';
import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator<Routes>();

const shellComponents: { [Name in keyof Routes]?: ComponentType } = {
  SignIn: SignInScreen,
  FirstDownload: FirstDownloadScreen,
  Tabs: TabNavigator,
};

/** The first route is the initial one. A route that is not listed cannot be reached, even by its URL. */
function listRouteNames(isSignedIn: boolean, role: Role | undefined, isPresenting: boolean): (keyof Routes)[] {
  if (!isSignedIn) return ['SignIn'];
  if (!role) return ['FirstDownload'];
  if (isPresenting) return ['Presentation', 'Item'];
  const stackNames = Object.keys(stackScreens) as (keyof Routes)[];
  return ['Tabs', ...stackNames.filter((name) => stackScreens[name]?.roles.includes(role))];
}

function renderScreenFrame({ route, children }: { route: { name: keyof Routes }; children: ReactElement }) {
  if (route.name === 'Tabs') return children;
  const definition = stackScreens[route.name];
  const hasBackButton = definition !== undefined && !definition.hidesBackButton;
  return <StackScreenFrame hasBackButton={hasBackButton}>{children}</StackScreenFrame>;
}

function createNavigationTheme(scheme: 'light' | 'dark'): Theme {
  const { accent, canvas, ink, rule, bad } = palettes[scheme];
  const colors = { primary: accent, background: canvas, card: canvas, text: ink, border: rule, notification: bad };
  return { ...DefaultTheme, dark: scheme === 'dark', colors };
}

export function RootNavigator() {
  const scheme = useScheme();
  const theme = useMemo(() => createNavigationTheme(scheme), [scheme]);
  const account = useAtomValue(accountAtom);
  const role = useOptionalProfile()?.user.role;
  const isPresenting = useIsPresenting();
  return (
    <NavigationContainer theme={theme} linking={linking} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreenFrame}>
        {/* A new key discards the open screens, so that none outlives its user, role or mode. */}
        <Stack.Group navigationKey={[account?.userId, role, isPresenting].join()}>
          {listRouteNames(account !== null, role, isPresenting).map((name) => {
            const component = shellComponents[name] ?? stackScreens[name]?.component;
            return component && <Stack.Screen key={name} name={name} component={component} />;
          })}
        </Stack.Group>
        {/* These show the signed-in user's email, which may be what ends a presentation. */}
        {!isPresenting && <Stack.Screen name="Invitation" component={InvitationScreen} />}
        {!isPresenting && <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
