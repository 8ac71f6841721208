import { MAP_TILES_PATH } from '@aco/domain/protocol/map';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import type { StyleSpecification } from '@maplibre/maplibre-react-native';
import { useAssets } from 'expo-asset';
import { useEffect, useMemo, useState } from 'react';
import { getOutlineUri, refreshBaseMap } from '../../core/map/base-map';
import { getTileDirectory, getTileFileTemplate } from '../../core/map/download-area';
import { readFact } from '../../core/session/facts';
import { useAccount, useStatus } from '../../hooks/account';
import { usePlatform } from '../../hooks/platform';
import { useQuery } from '../../hooks/use-query';
import { useScheme } from '../../ui';
import { createBaseStyle } from './base-style';

export interface BaseMapState {
  /** Null while loading, and if `isUnavailable`. */
  style: StyleSpecification | null;
  hasStreets: boolean;
  /** True if the outline cannot be downloaded, or the device cannot draw maps. */
  isUnavailable: boolean;
  markUnavailable: () => void;
}

/** Undefined while loading, and null if the download failed. `countries` is null if the device has no outline yet. */
function useOutlineUri(countries: string | null | undefined, isOffline: boolean): string | null | undefined {
  const account = useAccount();
  const [uri, setUri] = useState<string | null>();
  useEffect(() => {
    if (countries === undefined) return;
    let isCurrent = true;
    async function loadUri() {
      if (countries) return getOutlineUri(account, countries);
      // A successful refresh changes `countries`, which runs this effect again.
      return (await refreshBaseMap(account)) ? undefined : null;
    }
    loadUri().then(
      (loadedUri) => isCurrent && setUri(loadedUri),
      (error) => isCurrent && account.device.reportFault(error),
    );
    return () => {
      isCurrent = false;
    };
  }, [account, countries, isOffline]);
  return uri;
}

export function useBaseMap(): BaseMapState {
  const account = useAccount();
  const scheme = useScheme();
  const { resolveTiles } = usePlatform().map;
  const [hasFailed, setFailed] = useState(false);
  const [fonts, fontError] = useAssets([Inter_400Regular, Inter_600SemiBold]);
  const isOffline = useStatus(({ trouble }) => trouble === 'offline' || trouble === 'unreachable');
  const baseMap = useQuery((db) => readFact(db, 'baseMap'), []);
  const area = useQuery((db) => readFact(db, 'mapArea'), []);
  const outlineUri = useOutlineUri(baseMap && baseMap.countries, isOffline);
  const tileSet = baseMap?.streets ?? null;

  const streets = useMemo(() => {
    if (!tileSet) return null;
    const { version, maxZoom } = tileSet;
    const remote = { template: `${account.serverUrl}${MAP_TILES_PATH}/${version}/{z}/{x}/{y}`, maxZoom };
    const downloaded = area
      ? { directory: getTileDirectory(account), template: getTileFileTemplate(area.version), maxZoom: area.maxZoom }
      : null;
    return { ...tileSet, ...resolveTiles({ remote, downloaded, isOffline }) };
  }, [account, tileSet, area, isOffline, resolveTiles]);

  const style = useMemo(() => {
    const [regular, strong] = fonts?.map((font) => font.localUri ?? font.uri) ?? [];
    if (!outlineUri || !regular || !strong || hasFailed) return null;
    return createBaseStyle({ scheme, outlineUri, fontUris: { regular, strong }, streets });
  }, [scheme, outlineUri, fonts, streets, hasFailed]);

  return {
    style,
    hasStreets: tileSet !== null,
    isUnavailable: hasFailed || outlineUri === null || fontError !== undefined,
    markUnavailable: () => setFailed(true),
  };
}
