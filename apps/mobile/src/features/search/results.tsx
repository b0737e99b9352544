import type { SearchRequest } from '@consumer-safety/core/api/search';
import type { ContentType, Scope } from '@consumer-safety/core/content/vocabulary';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import { Fragment, type ReactNode } from 'react';
import { type ItemList, useItemList } from '../../data/content/use-item-list.ts';
import { vocabulary } from '../../i18n/vocabulary.ts';
import { useNavigator } from '../../navigation/routes.ts';
import { Button } from '../../ui/button.tsx';
import { Column } from '../../ui/layout.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Page } from '../../ui/screen.tsx';
import { ErrorState, LoadingState } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import { ContentNotices } from '../content/content-notices.tsx';
import { ItemListView } from '../content/item-list.tsx';
import { ItemRow } from '../content/item-row.tsx';
import { GroupTitle, NoResults } from './no-results.tsx';
import { strings } from './strings.ts';

const GROUP_SIZE = 3;

interface ResultsProps {
  q: string;
  sort: SearchRequest['sort'];
  /** What goes above the results and scrolls with them. */
  header: ReactNode;
}

function Reading({ q, list: { reading, rows, offline } }: { q: string; list: ItemList }): ReactNode {
  const t = strings.useT();
  const searched = reading?.searched ?? q;
  if (rows.length === 0) return null;
  return (
    <Column inset gap={8}>
      {reading?.corrected ? (
        <Notice tone="accent" text={t('corrected', { searched })} />
      ) : (
        searched !== q.toLowerCase() && (
          <Text variant="detail" color="muted">
            {t('resultsFor', { searched })}
          </Text>
        )
      )}
      {offline && (
        <Text variant="detail" color="caution">
          {t('savedOnly')}
        </Text>
      )}
    </Column>
  );
}

export function ResultsOfType({
  q,
  sort,
  scope,
  type,
  header,
}: ResultsProps & { type: ContentType; scope?: Scope }): ReactNode {
  const list = useItemList({ q, sort, scope: type === 'recall' ? scope : undefined, type: [type] });
  return (
    <ItemListView
      list={list}
      header={
        <>
          {header}
          <Reading q={q} list={list} />
        </>
      }
      empty={<NoResults type={type} offline={Boolean(list.offline)} />}
    />
  );
}

function useGroup(
  request: SearchRequest,
  type: ContentType,
  scope?: Scope,
): { type: ContentType; scope?: Scope; title: string; list: ItemList } {
  const list = useItemList({ ...request, type: [type], scope, limit: GROUP_SIZE });
  return { type, scope, list, title: scope ? strings.t(scope) : vocabulary.t(type) };
}

/** Each group is fetched on its own, so that thousands of recalls abroad bury neither a Korean one nor a harm case. */
export function GroupedResults({
  q,
  sort,
  header,
  onMore,
}: ResultsProps & { onMore(type: ContentType, scope?: Scope): void }): ReactNode {
  const t = strings.useT();
  const navigator = useNavigator();
  const groups = [
    useGroup({ q, sort }, 'recall', 'domestic'),
    useGroup({ q, sort }, 'recall', 'overseas'),
    useGroup({ q, sort }, 'safety'),
    useGroup({ q, sort }, 'prevention'),
    useGroup({ q, sort }, 'comparison'),
    useGroup({ q, sort }, 'case'),
  ];
  const lists = groups.map(({ list }) => list);
  const offline = lists.find((list) => list.offline)?.offline;
  const found = groups.filter(({ list }) => list.rows.length > 0);

  function body(): ReactNode {
    if (lists.some(({ status }) => status === 'loading')) return <LoadingState />;
    if (lists.some(({ status }) => status === 'failed'))
      return <ErrorState onRetry={() => Promise.all(lists.map((list) => list.refresh()))} />;
    if (found.length === 0) return <NoResults offline={Boolean(offline)} />;
    return found.map(({ type, scope, title, list }, index) => (
      <Fragment key={title}>
        <GroupTitle text={title} />
        {(index === 0 || list.reading?.searched !== found[0]?.list.reading?.searched) && <Reading q={q} list={list} />}
        {list.rows.map((row) => (
          <ItemRow key={row.id} row={row} highlights={list.reading?.highlights} />
        ))}
        {list.more !== 'none' && (
          <Column inset>
            <Button small kind="quiet" label={t('more', { type: title })} onPress={() => onMore(type, scope)} />
          </Column>
        )}
      </Fragment>
    ));
  }

  return (
    <Page edgeToEdge>
      {header}
      <ContentNotices offline={offline} />
      {body()}
      <Column inset style={{ paddingTop: 16 }}>
        <Button
          small
          kind="plain"
          glyph={BellPlus}
          label={t('save')}
          onPress={() => navigator.navigate('Products', { unlisted: { name: q } })}
        />
      </Column>
    </Page>
  );
}
