import { getDocumentAsync } from 'expo-document-picker';

export async function scanChosenPicture(): Promise<AsyncIterable<string[]> | undefined> {
  const file = (await getDocumentAsync({ type: 'image/*', base64: false })).assets?.[0]?.file;
  return file && (await import('./camera.web.tsx')).readPicture(file);
}
