import type { ContentType } from '@consumer-safety/core/content/vocabulary';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useItemList } from '../../data/content/use-item-list.ts';
import { Band } from '../../ui/layout.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import { MARGIN } from '../../ui/theme.ts';
import { ItemRow } from '../content/item-row.tsx';
import { SearchedSources } from './searched-sources.tsx';
import { strings } from './strings.ts';

const NEWEST_COUNT = 5;

export function GroupTitle({ text }: { text: string }): ReactNode {
  return (
    <Text variant="title" level={2} style={{ paddingHorizontal: MARGIN, paddingTop: 16, paddingBottom: 4 }}>
      {text}
    </Text>
  );
}

export function NoResults({ type, offline }: { type?: ContentType; offline: boolean }): ReactNode {
  const t = strings.useT();
  const newest = useItemList({ type: type && [type], limit: NEWEST_COUNT });
  return (
    <>
      <EmptyState glyph={SearchX} title={t('noResults')} hint={t(offline ? 'noSavedHint' : 'noResultsHint')}>
        {!offline && <SearchedSources />}
      </EmptyState>
      {newest.rows.length > 0 && <Band />}
      {newest.rows.length > 0 && <GroupTitle text={t('newestItems')} />}
      {newest.rows.map((row) => (
        <ItemRow key={row.id} row={row} />
      ))}
    </>
  );
}
