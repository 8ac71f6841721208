import { lazy, Suspense, type ComponentType } from 'react';
import { LoadingState } from '../ui';

/** Returns a screen whose code is evaluated, and in a browser downloaded, when it is first opened. */
export function createLazyScreen(loadComponent: () => Promise<ComponentType>): ComponentType {
  const Component = lazy(async () => ({ default: await loadComponent() }));
  return function LazyScreen() {
    return (
      <Suspense fallback={<LoadingState />}>
        <Component />
      </Suspense>
    );
  };
}
