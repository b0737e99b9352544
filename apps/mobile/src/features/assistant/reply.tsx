import type { SearchRequest } from '@consumer-safety/core/api/search';
import type { Plan } from '@consumer-safety/core/assistant/plan';
import type { Language } from '@consumer-safety/core/values/language';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useItemList } from '../../data/content/use-item-list.ts';
import { common } from '../../i18n/common.ts';
import { useNavigator } from '../../navigation/routes.ts';
import { Button } from '../../ui/button.tsx';
import { Block, Column } from '../../ui/layout.tsx';
import { Notice } from '../../ui/notice.tsx';
import { ErrorState } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import { MARGIN } from '../../ui/theme.ts';
import { ItemRow } from '../content/item-row.tsx';
import { SimilarCases } from '../guidance/similar-cases.tsx';
import { SearchedSources } from '../search/searched-sources.tsx';
import { Actions } from './actions.tsx';
import { EmergencyCard } from './emergency-card.tsx';
import { strings } from './strings.ts';

export function Bubble({ text, children }: { text: string; children?: ReactNode }): ReactNode {
  return (
    <Block style={{ marginRight: 24, borderTopLeftRadius: 4 }}>
      <Text selectable>{text}</Text>
      {children}
    </Block>
  );
}

/** With `aside`, the links only accompany another answer, and finding none is not worth a word. */
function Links({
  request,
  language,
  aside,
}: {
  request: SearchRequest;
  language: Language;
  aside?: boolean;
}): ReactNode {
  const list = useItemList(request);
  const say = (key: Parameters<typeof strings.t>[0]): string =>
    strings.t(key, { q: list.reading?.searched || request.q || '' }, language);
  if (aside && list.rows.length === 0) return null;
  if (list.status === 'loading') return <ActivityIndicator aria-label={common.t('loading')} />;
  if (list.status === 'failed') return <ErrorState onRetry={list.refresh} />;

  const ofRecalls = request.type?.includes('recall');
  return (
    <Column gap={8}>
      {list.offline && <Notice tone="caution" text={say('offline')} />}
      {list.rows.length === 0 ? (
        <Bubble text={say(ofRecalls && !list.offline ? 'noRecall' : 'noOther')}>
          {ofRecalls && !list.offline && <SearchedSources />}
        </Bubble>
      ) : (
        <Bubble text={say(ofRecalls ? 'recall' : 'other')} />
      )}
      <View style={{ marginHorizontal: -MARGIN }}>
        {list.rows.slice(0, request.limit).map((row) => (
          <ItemRow key={row.id} row={row} highlights={list.reading?.highlights} />
        ))}
      </View>
      {!aside && <Actions actions={['search', 'guide']} language={language} q={request.q} />}
    </Column>
  );
}

export function Reply({ plan: { answer, urgent, language, readAs, hadPersonal } }: { plan: Plan }): ReactNode {
  const navigator = useNavigator();
  const say = (key: Parameters<typeof strings.t>[0]): string => strings.t(key, { text: readAs ?? '' }, language);
  const emergency = answer.kind === 'emergency' ? answer.emergency : urgent;
  return (
    <Column gap={8}>
      {emergency && <EmergencyCard emergency={emergency} language={language} />}
      {answer.kind === 'emergency' && answer.emergency.id === 'hurt' && (
        <Actions actions={['guide']} language={language} />
      )}
      {hadPersonal && <Notice tone="caution" text={say('personal')} />}
      {!emergency && (answer.kind === 'unknown' || (answer.kind === 'search' && answer.guessed)) && (
        <Notice text={say('ifUrgent')}>
          <Actions actions={['tel:119', 'tel:112']} language={language} />
        </Notice>
      )}
      {readAs && <Bubble text={say('readAs')} />}
      {answer.kind === 'code' && (
        <Bubble text={say('code')}>
          <Button
            small
            label={say('openCheck')}
            onPress={() => navigator.push('Check', { unlisted: { code: answer.code } })}
          />
        </Bubble>
      )}
      {answer.kind === 'help' && <Bubble text={answer.text} />}
      {answer.kind === 'help' && <Actions actions={answer.actions} language={language} />}
      {answer.kind === 'advice' && (
        <>
          <Bubble text={answer.text}>
            <Text variant="caption" color="muted">
              {say('general')}
            </Text>
          </Bubble>
          <Actions actions={answer.actions} language={language} answers={answer.situation} />
          {answer.actions.includes('advice') && (
            <View style={{ paddingTop: 8 }}>
              <SimilarCases answers={answer.situation} language={language} />
            </View>
          )}
        </>
      )}
      {'search' in answer && answer.search && (
        <Links request={answer.search} language={language} aside={answer.kind === 'help'} />
      )}
      {answer.kind === 'unknown' && <Bubble text={say('unknown')} />}
      {answer.kind === 'unknown' && <Actions actions={['search', 'guide', 'tel:1372']} language={language} />}
    </Column>
  );
}
