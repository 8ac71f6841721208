import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { CustomerRef } from '../../core/customers/find-customer';
import { findMapCustomer, listUnpinnedRefs, readPinCollection } from '../../core/map/pins';
import { useToday } from '../../hooks/account';
import type { TabRoutes } from '../../hooks/routes';
import { useCustomerSearch } from '../../hooks/use-customer-search';
import { useQuery } from '../../hooks/use-query';
import { useRouteParams } from '../../hooks/use-route-params';
import { useTexts } from '../../i18n';
import { IconButton, LoadingState, Screen, useBreakpoint, useIsLandscapePhone } from '../../ui';
import { CustomerPicker } from '../../widgets/customer-picker';
import { useBaseMap } from '../../widgets/map/use-base-map';
import { MapContent } from './map-content';
import { mapTexts } from './texts';

export function MapScreen() {
  const t = useTexts(mapTexts);
  const navigation = useNavigation<BottomTabNavigationProp<TabRoutes, 'Map'>>();
  const today = useToday();
  const baseMap = useBaseMap();
  const search = useCustomerSearch();
  const [isSearching, setSearching] = useState(false);
  const breakpoint = useBreakpoint();
  // On a phone in landscape, a panel under the map would leave no map.
  const isLandscapePhone = useIsLandscapePhone();
  const showsList = breakpoint === 'wide' || isLandscapePhone || baseMap.isUnavailable;

  const { overdueOnly } = search;
  const selectedRef = useRouteParams<'Map'>()?.customer ?? '';
  const selected = useQuery((db) => findMapCustomer(db, selectedRef, today), [selectedRef, today]);
  const pins = useQuery((db) => readPinCollection(db, today, overdueOnly), [today, overdueOnly]);
  const unpinnedRefs = useQuery((db) => listUnpinnedRefs(db), []);
  const selectCustomer = useCallback((customer?: CustomerRef) => navigation.setParams({ customer }), [navigation]);

  const searchButton = <IconButton icon="search" label={t('search')} onPress={() => setSearching(true)} />;
  return (
    <Screen title={t('title')} scroll={false} actions={!showsList && searchButton}>
      {pins && unpinnedRefs && selected !== undefined ? (
        <MapContent
          baseMap={baseMap}
          pins={pins}
          unpinnedRefs={unpinnedRefs}
          selected={selected}
          search={search}
          showsList={showsList}
          onSelect={selectCustomer}
        />
      ) : (
        <LoadingState />
      )}
      {isSearching && <CustomerPicker onSelect={selectCustomer} onClose={() => setSearching(false)} />}
    </Screen>
  );
}
