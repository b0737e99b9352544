import type { SourceStatus } from '@consumer-safety/core/api/sources';
import { isStale } from '@consumer-safety/core/check/source-coverage';
import type { ReactNode } from 'react';
import { useSources } from '../../data/content/use-sources.ts';
import { formatDay, formatInstant, formatNumber } from '../../i18n/format.ts';
import { useLanguage } from '../../i18n/strings.ts';
import { Badge } from '../../ui/badge.tsx';
import { Facts } from '../../ui/facts.tsx';
import { Row, Section } from '../../ui/layout.tsx';
import { Page, Screen } from '../../ui/screen.tsx';
import { ErrorState, LoadingState } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import type { Tone } from '../../ui/theme.ts';
import { OfflineNotice } from '../content/content-notices.tsx';
import { strings } from './strings.ts';

type State = 'stale' | 'failing' | 'firstLoad' | 'inPart' | 'fresh' | 'loaded' | 'notConnected';

/** In the order of the list, which starts with what a reader should beware of. */
const STATE_TONES: Record<State, Tone> = {
  stale: 'caution',
  failing: 'caution',
  firstLoad: 'caution',
  inPart: 'caution',
  fresh: 'accent',
  loaded: 'accent',
  notConnected: 'neutral',
};

function statesOf(source: SourceStatus): State[] {
  const { sync, records } = source;
  const synced = Boolean(sync?.lastSuccessAt);
  const troubles = [
    isStale(source, Date.now()) && 'stale',
    sync?.failing && 'failing',
    sync?.loading && 'firstLoad',
    records > 0 && sync?.setup === 'ready' && sync.missingKeys.length > 0 && 'inPart',
  ].filter(Boolean) as State[];
  if (troubles.length > 0) return troubles;
  if (synced && sync?.setup === 'ready') return ['fresh'];
  return [records > 0 && !synced ? 'loaded' : 'notConnected'];
}

const placeOf = (source: SourceStatus): number => Object.keys(STATE_TONES).indexOf(statesOf(source)[0] ?? '');

function Source({ source }: { source: SourceStatus }): ReactNode {
  const t = strings.useT();
  const language = useLanguage();
  const { lastFailure, failing, nextRunAt, refused } = source.sync ?? {};
  const failure =
    lastFailure && [formatInstant(lastFailure.at, language), t(lastFailure.kind), failing ? [] : t('recovered')].flat();
  return (
    <Section title={source.publisher[language]}>
      <Row wrap>
        {statesOf(source).map((state) => (
          <Badge key={state} label={t(state)} tone={STATE_TONES[state]} />
        ))}
      </Row>
      <Facts
        facts={[
          [t('records'), source.records > 0 && formatNumber(source.records)],
          [t('newest'), source.newestAt !== null && formatDay(source.newestAt, language)],
          [t('updated'), source.updatedAt !== null && formatInstant(source.updatedAt, language)],
          [t('unread'), refused && formatNumber(refused.rows)],
          [t('lastFailure'), failure?.join('\n')],
          [
            t('nextRun'),
            nextRunAt && Date.parse(nextRunAt) > Date.now() ? formatInstant(nextRunAt, language) : undefined,
          ],
        ]}
      />
      <Text variant="caption" color="muted">
        {t('licence')}: {source.licence[language]}
      </Text>
    </Section>
  );
}

export function SourcesScreen(): ReactNode {
  const t = strings.useT();
  const { sources, savedAt, failed, retry } = useSources();
  if (!sources)
    return <Screen title={t('sources')}>{failed ? <ErrorState onRetry={retry} /> : <LoadingState />}</Screen>;
  return (
    <Screen title={t('sources')}>
      <Page>
        {failed && <OfflineNotice updatedAt={savedAt ?? null} />}
        <Text color="muted">{t('sourcesIntro')}</Text>
        {[...sources]
          .sort((a, b) => placeOf(a) - placeOf(b))
          .map((source) => (
            <Source key={source.id} source={source} />
          ))}
      </Page>
    </Screen>
  );
}
