import { MAX_QUERY_LENGTH } from '@consumer-safety/core/api/search';
import { readCode } from '@consumer-safety/core/check/read-code';
import { CONTENT_TYPES, SCOPES, type Scope } from '@consumer-safety/core/content/vocabulary';
import { removePersonal } from '@consumer-safety/core/values/personal-numbers';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import { type ReactNode, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useLanguageTools } from '../../data/content/load-language-tools.ts';
import { common } from '../../i18n/common.ts';
import { useLanguage } from '../../i18n/strings.ts';
import { vocabulary } from '../../i18n/vocabulary.ts';
import { type ScreenProps, useNavigator } from '../../navigation/routes.ts';
import { Button } from '../../ui/button.tsx';
import { Choices } from '../../ui/chips.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Page, Screen } from '../../ui/screen.tsx';
import { Segments } from '../../ui/segments.tsx';
import { toast } from '../../ui/toast.tsx';
import { EmergencyCard } from '../assistant/emergency-card.tsx';
import { GroupedResults, ResultsOfType } from './results.tsx';
import { SearchBox } from './search-box.tsx';
import { strings } from './strings.ts';
import { Suggestions } from './suggestions.tsx';

export function SearchScreen({ route }: ScreenProps<'Search'>): ReactNode {
  const t = strings.useT();
  const language = useLanguage();
  const navigator = useNavigator();
  const tools = useLanguageTools();
  const q = removePersonal(String(route.params?.q ?? '').slice(0, MAX_QUERY_LENGTH)).text;
  const type = CONTENT_TYPES.find((each) => each === route.params?.type);
  const [text, setText] = useState(q);
  const [typing, setTyping] = useState(q === '');
  const [sort, setSort] = useState<'newest' | 'relevance'>('newest');
  const [scope, setScope] = useState<Scope>();
  const emergency = tools?.findEmergency(text);

  useEffect(() => {
    if (q === '') return;
    setText(q);
    setTyping(false);
  }, [q]);

  function submit(typed: string): void {
    const code = readCode(typed);
    if (code.kind !== 'name' && code.kind !== 'nothing') {
      navigator.push('Check', { unlisted: { code: typed } });
      return;
    }
    const { text: query, removed } = removePersonal(typed);
    if (removed.length > 0) toast(t('removed'));
    Keyboard.dismiss();
    setText(query);
    setTyping(query === '');
    navigator.setParams({ q: query || undefined });
  }

  const card = emergency && (
    <Column inset style={{ paddingVertical: 8 }}>
      <EmergencyCard emergency={emergency} language={language} />
    </Column>
  );
  const header = (
    <>
      {card}
      {type === 'recall' && (
        <Segments
          label={t('scope')}
          choices={[
            { value: undefined, label: t('everywhere') },
            ...SCOPES.map((value) => ({ value, label: vocabulary.t(value) })),
          ]}
          value={scope}
          onChange={setScope}
        />
      )}
      <Row style={{ justifyContent: 'flex-end', paddingRight: 6 }}>
        <Button
          small
          kind="plain"
          glyph={ArrowDownUp}
          label={t(sort)}
          accessibilityHint={t('order')}
          onPress={() => setSort(sort === 'newest' ? 'relevance' : 'newest')}
        />
      </Row>
    </>
  );

  function content(): ReactNode {
    if (typing) {
      return (
        <Page edgeToEdge>
          {card}
          <Suggestions text={text} onChoose={submit} />
        </Page>
      );
    }
    const key = `${q} ${sort} ${type} ${scope}`;
    if (type) return <ResultsOfType scope={scope} key={key} q={q} sort={sort} type={type} header={header} />;
    return (
      <GroupedResults
        key={key}
        q={q}
        sort={sort}
        header={header}
        onMore={(more, within) => {
          setScope(within);
          navigator.setParams({ type: more });
        }}
      />
    );
  }

  const box = (
    <SearchBox
      text={text}
      autoFocus={q === ''}
      onChange={(typed) => {
        setText(typed);
        setTyping(true);
      }}
      onSubmit={() => submit(text)}
    />
  );
  return (
    <Screen title={t('title')} bar={box}>
      <Choices
        scrolls
        label={t('type')}
        choices={[
          { value: undefined, label: common.t('all') },
          ...CONTENT_TYPES.map((value) => ({ value, label: vocabulary.t(value) })),
        ]}
        value={type}
        onChange={(value) => navigator.setParams({ type: value })}
      />
      {content()}
    </Screen>
  );
}
