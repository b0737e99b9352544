import { Linking } from 'react-native';

/** Opens a web page or dials a number. An address of any other scheme is refused: publishers supply most of them. */
export async function openLink(address: string): Promise<void> {
  if (!/^(https?:\/\/|tel:)/i.test(address)) throw new Error('Only web and telephone links are opened.');
  await Linking.openURL(address);
}
