import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

export interface Picked {
  uri: string;
  name?: string;
  size?: number;
}

export class CameraRefused extends Error {}

// Enough to read a receipt, and it keeps a 50-megapixel photo under the limit of size.
const LONGEST_SIDE = 4096;

export async function pickDocuments(types: string[], multiple: boolean): Promise<Picked[]> {
  return (await getDocumentAsync({ type: types, multiple, base64: false })).assets ?? [];
}

export async function pickPhotos(from: 'camera' | 'library', limit: number): Promise<Picked[]> {
  if (from === 'camera' && !(await requestCameraPermissionsAsync()).granted) throw new CameraRefused();
  const { assets } = await (from === 'camera'
    ? launchCameraAsync()
    : launchImageLibraryAsync({ allowsMultipleSelection: limit > 1, selectionLimit: limit }));
  return (assets ?? []).map(({ uri, fileName, fileSize }) => ({ uri, name: fileName ?? undefined, size: fileSize }));
}

/** Draws a picture afresh, which converts HEIC, applies its rotation, and leaves its location and other metadata behind. */
export async function redrawPicture(uri: string, format: 'jpeg' | 'png'): Promise<string> {
  let picture = await ImageManipulator.manipulate(uri).renderAsync();
  // A long screenshot is narrow already, and shrinking it would make its text unreadable.
  if (
    Math.min(picture.width, picture.height) > LONGEST_SIDE / 2 &&
    Math.max(picture.width, picture.height) > LONGEST_SIDE
  ) {
    const side = picture.width > picture.height ? 'width' : 'height';
    picture = await ImageManipulator.manipulate(uri)
      .resize({ [side]: LONGEST_SIDE })
      .renderAsync();
  }
  return (
    await picture.saveAsync({
      format: format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG,
      compress: format === 'png' ? 1 : 0.88,
    })
  ).uri;
}
