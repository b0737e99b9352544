import { type Bytes, UnreadableInput } from './source.ts';

export async function* utf8Text(bytes: Bytes): AsyncGenerator<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  try {
    for await (const chunk of bytes) yield decoder.decode(chunk, { stream: true });
    yield decoder.decode();
  } catch (error) {
    if ((error as { code?: string }).code !== 'ERR_ENCODING_INVALID_ENCODED_DATA') throw error;
    throw new UnreadableInput(
      'it is not UTF-8 text: it has another encoding (such as CP949 or UTF-16), is cut short, or is a binary file',
    );
  }
}
