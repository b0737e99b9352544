import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useDeferredValue, useEffect } from 'react';
import { useLanguageTools } from '../../data/content/load-language-tools.ts';
import { useLanguage } from '../../i18n/strings.ts';
import { Chip } from '../../ui/chips.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { MenuRow } from '../../ui/menu-row.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { steady } from '../../ui/steady.tsx';
import { strings } from './strings.ts';

interface SuggestionsProps {
  text: string;
  onChoose(text: string): void;
}

const SuggestionList = steady(function SuggestionList({ text, onChoose }: SuggestionsProps): ReactNode {
  const t = strings.useT();
  const language = useLanguage();
  const tools = useLanguageTools();
  const typed = text.trim();
  // First use builds tables and compiles patterns, which must not wait for the first key.
  useEffect(() => {
    tools?.suggest('ㄱ', language);
    tools?.findEmergency('가');
  }, [tools, language]);
  if (typed === '') {
    return (
      <EmptyState glyph={Search} title={t('introTitle')} hint={t('introHint')}>
        <Row wrap style={{ justifyContent: 'center', rowGap: 2 }}>
          {t('examples')
            .split(',')
            .map((example) => (
              <Chip key={example} role="button" selected={false} label={example} onPress={() => onChoose(example)} />
            ))}
        </Row>
      </EmptyState>
    );
  }
  const suggestions = tools?.suggest(typed, language) ?? [];
  return (
    <Column inset>
      {!suggestions.some(({ name }) => name === typed) && (
        <MenuRow glyph={Search} tone="accent" label={typed} onPress={() => onChoose(typed)} />
      )}
      {suggestions.map(({ name, translation }, place) => (
        // biome-ignore lint/suspicious/noArrayIndexKey: a row that only changes its words is quicker than a new one.
        <MenuRow key={place} glyph={Search} label={name} detail={translation} onPress={() => onChoose(name)} />
      ))}
    </Column>
  );
});

/** From the lexicon on the device: nothing is sent while a person types. A key shows in the box first, and these follow. */
export function Suggestions({ text, onChoose }: SuggestionsProps): ReactNode {
  return <SuggestionList text={useDeferredValue(text)} onChoose={onChoose} />;
}
