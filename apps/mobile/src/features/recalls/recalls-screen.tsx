import { type Category, RECALL_CATEGORIES, SCOPES, type Scope } from '@consumer-safety/core/content/vocabulary';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { useItemList } from '../../data/content/use-item-list.ts';
import { common } from '../../i18n/common.ts';
import { formatDay } from '../../i18n/format.ts';
import { useLanguage } from '../../i18n/strings.ts';
import { vocabulary } from '../../i18n/vocabulary.ts';
import { useNavigator } from '../../navigation/routes.ts';
import { IconButton } from '../../ui/button.tsx';
import { Chip } from '../../ui/chips.tsx';
import { Row } from '../../ui/layout.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Segments } from '../../ui/segments.tsx';
import { CategoryFilter } from '../content/category-filter.tsx';
import { ItemListView } from '../content/item-list.tsx';
import { type Period, PeriodSheet } from './period-sheet.tsx';
import { strings } from './strings.ts';

export function RecallsScreen(): ReactNode {
  const t = strings.useT();
  const language = useLanguage();
  const navigator = useNavigator();
  const [scope, setScope] = useState<Scope>();
  const [category, setCategory] = useState<Category>();
  const [period, setPeriod] = useState<Period>({});
  const [choosingPeriod, setChoosingPeriod] = useState(false);
  const request = { scope, category: category && [category], ...period };
  const list = useItemList({ type: ['recall'], ...request });
  const dates = [period.from, period.to].map((day) => (day ? formatDay(day, language) : ''));
  const limited = Boolean(period.from ?? period.to);

  return (
    <Screen
      title={t('title')}
      actions={
        <IconButton
          glyph={Search}
          label={t('search')}
          onPress={() => navigator.navigate('Search', { type: 'recall' })}
        />
      }
    >
      <Segments
        label={t('scope')}
        choices={[
          { value: undefined, label: common.t('all') },
          ...SCOPES.map((value) => ({ value, label: vocabulary.t(value) })),
        ]}
        value={scope}
        onChange={setScope}
      />
      <CategoryFilter categories={RECALL_CATEGORIES} value={category} onChange={setCategory} />
      <ItemListView
        key={JSON.stringify(request)}
        list={list}
        header={
          <Row inset>
            <Chip
              role="button"
              glyph={CalendarDays}
              selected={limited}
              label={limited ? dates.join(' ~ ') : t('anyTime')}
              onPress={() => setChoosingPeriod(true)}
            />
          </Row>
        }
      />
      {choosingPeriod && <PeriodSheet period={period} onChange={setPeriod} onClose={() => setChoosingPeriod(false)} />}
    </Screen>
  );
}
