import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

export async function readAsset(assetModule: number): Promise<Uint8Array> {
  // In a release build this copies the asset out of the app package, and uses no network.
  const { localUri, name } = await Asset.fromModule(assetModule).downloadAsync();
  if (!localUri) throw new Error(`Asset "${name}" has no localUri after downloadAsync`);
  return new File(localUri).bytes();
}
