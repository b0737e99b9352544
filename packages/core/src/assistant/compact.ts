/** Text as the signs are matched against it: lower case, and Korean without the spaces that people place as they like. */
export function compactOf(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/['’]/g, ' ')
    .replace(/(?<=[가-힣])\s+(?=[가-힣\d])|(?<=\d)\s+(?=[가-힣])/g, '');
}
