import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useProfile } from '../hooks/account';
import type { TabRoutes } from '../hooks/routes';
import { TabScreenFrame } from './screen-frames';
import { tabScreens } from './screens';
import { TabBar, tabIcons, useHasTabRail } from './tab-bar';

const Tabs = createBottomTabNavigator<TabRoutes>();
const tabNames = Object.keys(tabIcons) as (keyof TabRoutes)[];

export function TabNavigator() {
  const { role } = useProfile().user;
  const hasRail = useHasTabRail();
  return (
    <Tabs.Navigator
      backBehavior="history"
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <TabScreenFrame>{children}</TabScreenFrame>}
      screenOptions={{ headerShown: false, tabBarPosition: hasRail ? 'left' : 'bottom' }}
    >
      {tabNames.map((name) => {
        const screen = tabScreens[name];
        return screen?.roles.includes(role) && <Tabs.Screen key={name} name={name} component={screen.component} />;
      })}
    </Tabs.Navigator>
  );
}
