import { copyText } from './clipboard.ts';

export async function shareText(text: string): Promise<'offered' | 'copied'> {
  if (!navigator.share) {
    await copyText(text);
    return 'copied';
  }
  await navigator.share({ text }).catch((error: Error) => {
    const closedTheSheet = error.name === 'AbortError';
    if (!closedTheSheet) throw error;
  });
  return 'offered';
}
