import type { ReactNode } from 'react';
import { Text as Span } from 'react-native';
import { useTheme } from './theme.ts';

const patterns = new WeakMap<string[], RegExp>();

function patternOf(words: string[]): RegExp {
  // Longest first, and a Latin word only from its start, so that "cot" marks nothing in "apricot".
  const spellings = [...words]
    .sort((a, b) => b.length - a.length)
    .map(
      (word) =>
        (/^[a-z]/.test(word) ? '\\b' : '') + word.replace(/[.*+?^${}()|[\]\\]/g, '\\$&').replace(/[ -]/g, '[ -]?'),
    );
  const pattern = patterns.get(words) ?? new RegExp(spellings.join('|'), 'gi');
  patterns.set(words, pattern);
  return pattern;
}

/** A text with the words that were searched for marked. It goes inside a Text. */
export function Marked({ text, words }: { text: string; words?: string[] }): ReactNode {
  const { accent, accentSoft } = useTheme().colors;
  if (!words?.length) return text;
  const parts: ReactNode[] = [];
  let end = 0;
  for (const { 0: found, index } of text.matchAll(patternOf(words))) {
    parts.push(
      text.slice(end, index),
      <Span key={index} style={{ color: accent, backgroundColor: accentSoft }}>
        {found}
      </Span>,
    );
    end = index + found.length;
  }
  return [...parts, text.slice(end)];
}
