/** Markdown that shows exactly this text, with a paragraph for each line. */
export function asMarkdown(text: string): string {
  return text
    .replace(/[\\`*_[\]<>#|&]/g, '\\$&')
    .replace(/^(\d*)([-+=~.)])/gm, '$1\\$2')
    .replaceAll('\n', '\n\n');
}
