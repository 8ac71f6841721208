import { Asset } from 'expo-asset';

/** Offline, the service worker's precache answers the request. */
export async function readAsset(assetModule: number): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(assetModule).uri);
  if (!response.ok) throw new Error(`GET ${response.url} returned status ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}
