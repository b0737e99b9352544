// Joiners, direction marks and variation selectors have no shape of their own.
const SHAPELESS = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]|[\uFE00-\uFE0F]/g;

/** The text as a font can draw it. A character that it lacks becomes a box, and is added to `unprintable`. */
export function printable(text: string, has: (codePoint: number) => boolean, unprintable: Set<string>): string {
  const tidy = text
    .normalize('NFC')
    .replace(/\r\n?|[\v\f\u0085\u2028\u2029]/g, '\n')
    .replace(SHAPELESS, '')
    .replace(/[^\S\n]/g, ' ');
  return [...tidy]
    .map((character) => {
      const code = character.codePointAt(0) ?? 0;
      if (character === '\n' || (code >= 0x20 && has(code))) return character;
      unprintable.add(character);
      return '□';
    })
    .join('');
}
