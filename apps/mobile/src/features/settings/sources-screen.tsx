import type { SourceStatus } from '@consumer-safety/core/api/sources';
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
import { OfflineNotice } from '../content/content-notices.tsx';
import { strings } from './strings.ts';

function Source({ source }: { source: SourceStatus }): ReactNode {
  const t = strings.useT();
  const language = useLanguage();
  const loaded = source.records > 0;
  return (
    <Section title={source.publisher[language]}>
      <Row wrap>
        <Badge label={t(loaded ? 'loaded' : 'notConnected')} tone={loaded ? 'accent' : 'neutral'} />
      </Row>
      <Facts
        facts={[
          [t('records'), loaded && formatNumber(source.records)],
          [t('newest'), source.newestAt !== null && formatDay(source.newestAt, language)],
          [t('updated'), source.updatedAt !== null && formatInstant(source.updatedAt, language)],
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
          .sort((a, b) => Math.sign(b.records) - Math.sign(a.records))
          .map((source) => (
            <Source key={source.id} source={source} />
          ))}
      </Page>
    </Screen>
  );
}
