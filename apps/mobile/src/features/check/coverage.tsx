import type { SourceStatus } from '@consumer-safety/core/api/sources';
import { isStale } from '@consumer-safety/core/check/source-coverage';
import { dayInSeoul } from '@consumer-safety/core/values/day';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { type ReactNode, useState } from 'react';
import { formatDay } from '../../i18n/format.ts';
import { defineStrings, useLanguage } from '../../i18n/strings.ts';
import { Button } from '../../ui/button.tsx';
import { LongText } from '../../ui/long-text.tsx';
import { Notice } from '../../ui/notice.tsx';

// More would push the answer off the screen. Korean sources come first.
const MAX_NAMED = 2;

const strings = defineStrings('coverage', {
  upTo: ['{{source}}: {{day}} 자료까지', '{{source}}: up to {{day}}'],
  behind: [
    '자료를 다 받지 못한 출처가 있어서 빠진 리콜이 있을 수 있어요.',
    'Some sources are not up to date, so a recall may be missing.',
  ],
  neverLoaded: ['{{source}}: 아직 받지 못해 찾아보지 못함', '{{source}}: not searched, not loaded yet'],
  since: ['{{source}}: {{day}} 이후 받지 못함', '{{source}}: not updated since {{day}}'],
  ageUnknown: ['{{source}}: 언제 받았는지 알 수 없음', '{{source}}: last update unknown'],
  loading: ['{{source}}: 지난 공고를 받는 중', '{{source}}: older notices still loading'],
  partial: ['{{source}}: 일부 품목만 받는 중', '{{source}}: only some categories'],
  others: ['{{number}}곳 더 보기', 'Show {{number}} more'],
});

/** Warns of the sources that may lack a notice, or were not searched at all. */
export function StaleSources({ sources }: { sources: SourceStatus[] }): ReactNode {
  const t = strings.useT();
  const language = useLanguage();
  const [showsAll, setShowsAll] = useState(false);
  const lines = sources.flatMap((status) => {
    const source = status.publisher[language];
    if (status.neverLoaded) return t('neverLoaded', { source });
    const day = status.updatedAt && formatDay(dayInSeoul(Date.parse(status.updatedAt)), language);
    if (day && isStale(status, Date.now())) return t('since', { source, day });
    if (status.sync?.loading) return t('loading', { source });
    if (status.sync?.setup === 'ready' && status.sync.missingKeys.length > 0) return t('partial', { source });
    return status.stale ? t('ageUnknown', { source }) : [];
  });
  if (lines.length === 0) return null;
  const named = showsAll ? lines : lines.slice(0, MAX_NAMED);
  const number = lines.length - named.length;
  return (
    <Notice tone="caution" glyph={ClockAlert} text={[t('behind'), ...named].join('\n• ')}>
      {number > 0 && <Button small kind="plain" label={t('others', { number })} onPress={() => setShowsAll(true)} />}
    </Notice>
  );
}

/** Which sources were searched, and how far each reaches. Every "none" comes with this. */
export function Coverage({ sources }: { sources: SourceStatus[] }): ReactNode {
  const t = strings.useT();
  const language = useLanguage();
  const lines = sources
    .filter(({ neverLoaded }) => !neverLoaded)
    .map(({ publisher, newestAt }) =>
      newestAt ? t('upTo', { source: publisher[language], day: formatDay(newestAt, language) }) : publisher[language],
    );
  return <LongText variant="caption" color="muted" text={lines.join('\n')} />;
}
