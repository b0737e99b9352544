import type { Language } from '../values/language.ts';
import { allNames, strokesOf } from './concept-names.ts';

const MAX_SUGGESTIONS = 7;

/** Names that start as the text does, stroke by stroke, so that a half-typed syllable already counts: 윰 leads to 유모차. */
export function suggest(text: string, language: Language): { name: string; translation: string }[] {
  const typed = text.normalize('NFC').toLowerCase().replace(/\s/g, '');
  if (typed === '') return [];
  const strokes = strokesOf(typed);
  const starting = allNames()
    .filter(
      (name) =>
        !['hazard', 'trait'].includes(name.concept.kind) &&
        (name.strokes.startsWith(strokes) || (typed.length > 1 && name.initials?.startsWith(typed))),
    )
    .map((name) => ({ ...name, isLabel: Object.values(name.concept.label).includes(name.text) }))
    .sort((a, b) => Number(b.isLabel) - Number(a.isLabel) || a.key.length - b.key.length);
  const shown: typeof starting = [];
  for (const name of starting) {
    if (shown.length === MAX_SUGGESTIONS) break;
    if (!shown.some(({ concept, text: other }) => concept === name.concept || other === name.text)) shown.push(name);
  }
  return shown.map(({ text: name, concept: { label } }) => ({
    name,
    translation: label[language] === name ? label[language === 'ko' ? 'en' : 'ko'] : label[language],
  }));
}
