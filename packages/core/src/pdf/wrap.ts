/** Breaks between words, as Korean is set, and inside a word only where it is wider than a whole line. */
export function wrap(text: string, width: number, widthOf: (character: string) => number): string[] {
  const measure = (part: string): number => [...part].reduce((sum, character) => sum + widthOf(character), 0);
  return text.split('\n').flatMap((paragraph) => {
    const lines: string[] = [];
    let line = '';
    let used = 0;
    function end(): void {
      lines.push(line.trimEnd());
      line = '';
      used = 0;
    }
    for (const word of paragraph.match(/[^ ]+ *| +/g) ?? []) {
      const wide = measure(word.trimEnd());
      if (used + wide > width && wide <= width) end();
      for (const character of word) {
        if (character !== ' ' && line !== '' && used + widthOf(character) > width) end();
        line += character;
        used += widthOf(character);
      }
    }
    end();
    return lines;
  });
}
