import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** The bytes of a file that is bundled with the app. In a release build this needs no connection. */
export async function readAsset(asset: string): Promise<Uint8Array> {
  const { localUri, uri } = await Asset.fromModule(asset).downloadAsync();
  return new File(localUri ?? uri).bytes();
}
