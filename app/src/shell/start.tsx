import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createStore, Provider } from 'jotai';
import type { Platform } from '../hooks/platform';
import { App } from './app';

export function startApp(platform: Platform): void {
  void preventAutoHideAsync();
  // Created outside the tree: Android remounts the root when it recreates the activity, and the account stays open.
  const atomStore = createStore();
  registerRootComponent(() => (
    <Provider store={atomStore}>
      <App platform={platform} />
    </Provider>
  ));
}
