import { useRoute, type RouteProp } from '@react-navigation/native';
import type { Routes, TabRoutes } from './routes';

type AllRoutes = Routes & TabRoutes;

/** The parameters of the enclosing screen. A link may omit any of them: `useRouteParams<'Item'>()?.item ?? ''`. */
export function useRouteParams<Name extends keyof AllRoutes>(): Partial<AllRoutes[Name]> | undefined {
  return useRoute<RouteProp<AllRoutes>>().params as AllRoutes[Name];
}
