import type { CheckReply } from '@consumer-safety/core/api/check';
import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import type { Checkable } from '../../data/check/use-check.ts';
import { common } from '../../i18n/common.ts';
import { formatDay } from '../../i18n/format.ts';
import { useLanguage } from '../../i18n/strings.ts';
import { useNavigator } from '../../navigation/routes.ts';
import { Button } from '../../ui/button.tsx';
import { Facts } from '../../ui/facts.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Block } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { TONES } from '../../ui/theme.ts';
import { Coverage, StaleSources } from './coverage.tsx';
import { RecallHit } from './recall-hit.tsx';
import { strings } from './strings.ts';

const LOOKS = {
  match: { tone: 'danger', glyph: TriangleAlert },
  possible: { tone: 'caution', glyph: CircleHelp },
  withdrawn: { tone: 'caution', glyph: CircleHelp },
  none: { tone: 'neutral', glyph: SearchX },
  unchecked: { tone: 'caution', glyph: CloudOff },
} as const;

const FIRST_HITS = 3;

function answerOf({ outcome, items }: CheckReply['recalls']): keyof typeof LOOKS {
  if (items.length === 0) return outcome === 'none' ? 'none' : 'unchecked';
  const standing = items.filter(({ withdrawn }) => !withdrawn);
  if (standing.length === 0) return 'withdrawn';
  return standing.some(({ reason }) => reason === 'code') ? 'match' : 'possible';
}

export function RecallAnswer({
  code,
  reply,
  onRetry,
}: {
  code: Checkable;
  reply: CheckReply;
  onRetry(): unknown;
}): ReactNode {
  const t = strings.useT();
  const language = useLanguage();
  const navigator = useNavigator();
  const [showsAll, setShowsAll] = useState(false);
  const { items, sources } = reply.recalls;
  const answer = answerOf(reply.recalls);
  const { tone, glyph } = LOOKS[answer];
  const ink = tone === 'neutral' ? 'ink' : TONES[tone].ink;
  const { lot, expiry } = code.kind === 'barcode' ? code : {};
  const name = code.kind === 'name' ? code.text : reply.product?.name;
  return (
    <>
      {answer !== 'match' && <StaleSources sources={sources} />}
      <Block tone={tone} role="status">
        <Icon glyph={glyph} size={28} color={ink} />
        <Text variant="title" color={ink} level={2}>
          {t(answer)}
        </Text>
        <Text>{t(answer === 'none' && code.kind === 'name' ? 'noneByNameHint' : `${answer}Hint`)}</Text>
        {answer === 'none' && <Coverage sources={sources} />}
        {answer === 'unchecked' && <Button small label={common.t('retry')} onPress={onRetry} />}
        {answer !== 'match' && answer !== 'unchecked' && (
          <Button small label={t('searchName')} onPress={() => navigator.push('Search', { q: name, type: 'recall' })} />
        )}
      </Block>
      {(lot ?? expiry) && (
        <Facts
          facts={[
            [t('yourLot'), lot],
            [t('yourDate'), expiry && formatDay(expiry, language)],
          ]}
        />
      )}
      {items.slice(0, showsAll ? undefined : FIRST_HITS).map((hit) => (
        <RecallHit key={hit.id} hit={hit} lot={lot} />
      ))}
      {!showsAll && items.length > FIRST_HITS && (
        <Button kind="quiet" label={t('showAll', { number: items.length })} onPress={() => setShowsAll(true)} />
      )}
    </>
  );
}
