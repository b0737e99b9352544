import type { ContentItem } from '@consumer-safety/core/content/item';
import { SAMPLE_SOURCE_ID } from '@consumer-safety/core/content/vocabulary';
import SearchX from 'lucide-react-native/icons/search-x';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useLanguageTools } from '../../data/content/load-language-tools.ts';
import { useItem } from '../../data/content/use-item.ts';
import { common } from '../../i18n/common.ts';
import { useLanguage } from '../../i18n/strings.ts';
import { vocabulary } from '../../i18n/vocabulary.ts';
import { type ScreenProps, useNavigator } from '../../navigation/routes.ts';
import { shareText } from '../../platform/share-text';
import { Button, IconButton } from '../../ui/button.tsx';
import { Column } from '../../ui/layout.tsx';
import { Page, Screen } from '../../ui/screen.tsx';
import { EmptyState, ErrorState, LoadingState } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import { toast } from '../../ui/toast.tsx';
import { ArticleDetail } from '../articles/article-detail.tsx';
import { BookmarkButton } from '../bookmarks/bookmark-button.tsx';
import { CaseDetail } from '../cases/case-detail.tsx';
import { ComparisonDetail } from '../comparisons/comparison-detail.tsx';
import { OtherNotices } from '../recalls/other-notices.tsx';
import { RecallDetail } from '../recalls/recall-detail.tsx';
import { OfflineNotice, PracticeNotice } from './content-notices.tsx';
import { bodyOf, dateOf, dotted } from './describe.ts';
import { ItemBadges } from './item-badges.tsx';
import { ItemSource } from './item-source.tsx';
import { RecallLabels } from './recall-labels.tsx';
import { sharedText } from './share-text.ts';
import { strings } from './strings.ts';

const LONGEST_LARGE_TITLE = 40;

function Detail({ item }: { item: ContentItem }): ReactNode {
  if (item.type === 'recall') return <RecallDetail recall={item} />;
  if (item.type === 'comparison') return <ComparisonDetail comparison={item} />;
  return item.type === 'case' ? <CaseDetail harmCase={item} /> : <ArticleDetail article={item} />;
}

export function ItemScreen({ route }: ScreenProps<'Item'>): ReactNode {
  const t = strings.useT();
  const language = useLanguage();
  const navigator = useNavigator();
  const state = useItem(route.params.id);
  const tools = useLanguageTools();

  if (state.status !== 'ready') {
    return (
      <Screen title={common.t('appName')}>
        {state.status === 'loading' && <LoadingState />}
        {state.status === 'failed' && <ErrorState onRetry={state.retry} />}
        {state.status === 'missing' && (
          <EmptyState glyph={SearchX} title={t('missingTitle')} hint={t('missingHint')}>
            <Button small kind="tinted" label={t('search')} onPress={() => navigator.replace('Search')} />
          </EmptyState>
        )}
      </Screen>
    );
  }

  const { item, savedAt } = state;
  // Worked out here, so that a saved copy has them too.
  const labels = item.language !== language && tools?.labelItem(item);
  const title = ('translations' in item && item.translations?.[language]?.title) || item.title;
  const otherBodies = (item.type === 'recall' && item.alsoIn?.map(({ sourceBody }) => sourceBody)) || [];
  async function share(): Promise<void> {
    if ((await shareText(sharedText(item, language))) === 'copied') toast(common.t('copied'));
  }

  return (
    <Screen
      title={vocabulary.t(item.type === 'recall' ? (item.noticeKind ?? 'recall') : item.type)}
      actions={
        <>
          <BookmarkButton item={item} />
          <IconButton glyph={Share2} label={t('share')} onPress={share} />
        </>
      }
    >
      <Page>
        {savedAt !== undefined && Number.isFinite(savedAt) && <OfflineNotice updatedAt={savedAt} />}
        {item.sourceId === SAMPLE_SOURCE_ID && <PracticeNotice />}
        <Column gap={8}>
          <ItemBadges item={item} />
          {labels && <RecallLabels labels={labels} />}
          <Text selectable variant={title.length > LONGEST_LARGE_TITLE ? 'title' : 'display'} level={2}>
            {title}
          </Text>
          <Text variant="detail" color="muted">
            {dotted(...new Set([bodyOf(item), ...otherBodies]), dateOf(item, language))}
          </Text>
        </Column>
        <Detail item={item} />
        <ItemSource item={item} />
        {item.type === 'recall' && <OtherNotices notices={item.alsoIn} />}
      </Page>
    </Screen>
  );
}
