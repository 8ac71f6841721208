import { useRoute, type RouteProp } from '@react-navigation/native';
import type { Routes, TabRoutes } from './routes';

type AllRoutes = Routes & TabRoutes;

/** The parameters of the enclosing screen: `useRouteParams<'Item'>().item`. */
export function useRouteParams<Name extends keyof AllRoutes>(): AllRoutes[Name] {
  return useRoute<RouteProp<AllRoutes>>().params as AllRoutes[Name];
}
