export function shorten(text: string, length: number): string {
  if (text.length <= length) return text;
  // A cut may land inside a surrogate pair.
  return `${text
    .slice(0, length - 1)
    .replace(/[\uD800-\uDBFF]$/, '')
    .trimEnd()}…`;
}
