import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { i18n } from './strings.ts';

test('every text has both languages, with the same values in them', () => {
  const source = join(__dirname, '..');
  for (const name of readdirSync(source, { recursive: true }).filter((each) => /(?<!\.test|\.web)\.tsx?$/.test(each))) {
    if (readFileSync(join(source, name), 'utf8').includes('= defineStrings(')) require(join(source, name));
  }
  const shapeOf = (language) =>
    Object.entries(i18n.getDataByLanguage(language)).flatMap(([namespace, texts]) =>
      Object.entries(texts).map(([key, text]) => [namespace, key, text.trim() !== '', text.match(/{{\w+}}/g)?.sort()]),
    );
  expect(shapeOf('ko').length).toBeGreaterThan(400);
  expect(shapeOf('en')).toEqual(shapeOf('ko'));
  expect(shapeOf('ko').filter(([, , written]) => !written)).toEqual([]);

  const wordsOf = (language) =>
    Object.values(i18n.getDataByLanguage(language)).flatMap((texts) =>
      Object.values(texts).map((text) => text.replace(/{{\w+}}|^(?:English|한국어)$/g, '')),
    );
  // A text that was left untranslated, or a pair in the wrong order. A language may go by its own name.
  expect(wordsOf('ko').filter((text) => /[a-z]{3}/.test(text) && !/[가-힣]/.test(text))).toEqual([]);
  expect(wordsOf('en').filter((text) => /[가-힣]/.test(text) && !/[a-z]/i.test(text))).toEqual([]);
});
