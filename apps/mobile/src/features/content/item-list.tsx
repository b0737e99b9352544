import type { ListRow } from '@consumer-safety/core/content/list-row';
import Inbox from 'lucide-react-native/icons/inbox';
import { type ReactNode, useCallback } from 'react';
import { ActivityIndicator } from 'react-native';
import type { ItemList } from '../../data/content/use-item-list.ts';
import { common } from '../../i18n/common.ts';
import { LongList } from '../../platform/long-list';
import { Button } from '../../ui/button.tsx';
import { Column } from '../../ui/layout.tsx';
import { EmptyState, ErrorState, LoadingState } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import { ContentNotices } from './content-notices.tsx';
import { ItemRow } from './item-row.tsx';
import { strings } from './strings.ts';

interface ItemListViewProps {
  list: ItemList;
  header?: ReactNode;
  /** For a list that is ready and has no rows. */
  empty?: ReactNode;
  renderRow?(row: ListRow, previous: ListRow | undefined): ReactNode;
}

const idOf = (row: ListRow): string => row.id;

function NoRows({ list, empty }: ItemListViewProps): ReactNode {
  const t = strings.useT();
  if (list.status === 'loading') return <LoadingState />;
  if (list.status === 'failed') return <ErrorState onRetry={list.refresh} />;
  if (empty) return empty;
  if (list.offline) return <EmptyState glyph={Inbox} title={t('emptyOfflineTitle')} hint={t('emptyOfflineHint')} />;
  return <EmptyState glyph={Inbox} title={t('emptyTitle')} hint={t('emptyHint')} />;
}

function Footer({ list }: { list: ItemList }): ReactNode {
  const t = strings.useT();
  return (
    <Column inset style={{ paddingVertical: 16 }}>
      {list.more === 'loading' && <ActivityIndicator aria-label={common.t('loading')} />}
      {list.more === 'failed' && <Button small kind="tinted" label={t('moreFailed')} onPress={list.loadMore} />}
      {list.more === 'none' && list.offline && list.rows.length > 0 && (
        <Text variant="detail" color="muted" centered>
          {t('endOfSaved')}
        </Text>
      )}
    </Column>
  );
}

/** A paged list with its notices and its loading, empty and failed states. Give it a `key` to start again at the top. */
export function ItemListView({ list, header, empty, renderRow }: ItemListViewProps): ReactNode {
  const highlights = list.reading?.highlights;
  const plainRow = useCallback((row: ListRow) => <ItemRow row={row} highlights={highlights} />, [highlights]);
  return (
    <LongList
      rows={list.rows}
      keyOf={idOf}
      renderRow={renderRow ?? plainRow}
      onEndReached={() => list.more === 'available' && list.loadMore()}
      onRefresh={list.refresh}
      header={
        <>
          {header}
          <ContentNotices offline={list.offline} />
        </>
      }
      empty={<NoRows list={list} empty={empty} />}
      footer={<Footer list={list} />}
    />
  );
}
