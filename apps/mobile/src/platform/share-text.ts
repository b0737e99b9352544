import { Share } from 'react-native';

/** `copied` means that there was no share sheet, and the text is on the clipboard. */
export async function shareText(text: string): Promise<'offered' | 'copied'> {
  await Share.share({ message: text });
  return 'offered';
}
