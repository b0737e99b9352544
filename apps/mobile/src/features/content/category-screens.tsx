import {
  CATEGORIES,
  type Category,
  type ContentType,
  RECALL_CATEGORIES,
} from '@consumer-safety/core/content/vocabulary';
import { type ReactNode, useState } from 'react';
import { useItemList } from '../../data/content/use-item-list.ts';
import { vocabulary } from '../../i18n/vocabulary.ts';
import { Screen } from '../../ui/screen.tsx';
import { CategoryFilter } from './category-filter.tsx';
import { ItemListView } from './item-list.tsx';
import { strings } from './strings.ts';

function CategoryScreen({
  title,
  type,
  categories,
}: {
  title: string;
  type: ContentType;
  categories: readonly Category[];
}): ReactNode {
  const [category, setCategory] = useState<Category>();
  const list = useItemList({ type: [type], category: category && [category] });
  return (
    <Screen title={title}>
      <CategoryFilter categories={categories} value={category} onChange={setCategory} />
      <ItemListView key={category} list={list} />
    </Screen>
  );
}

export function SafetyScreen(): ReactNode {
  return <CategoryScreen title={vocabulary.useT()('safety')} type="safety" categories={RECALL_CATEGORIES} />;
}

export function PreventionScreen(): ReactNode {
  return (
    <CategoryScreen
      title={vocabulary.useT()('prevention')}
      type="prevention"
      categories={['finance', 'online', 'goods']}
    />
  );
}

export function CasesScreen(): ReactNode {
  return <CategoryScreen title={strings.useT()('cases')} type="case" categories={CATEGORIES} />;
}
