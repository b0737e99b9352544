import type { Category } from '@consumer-safety/core/content/vocabulary';
import type { ReactNode } from 'react';
import { common } from '../../i18n/common.ts';
import { vocabulary } from '../../i18n/vocabulary.ts';
import { Choices } from '../../ui/chips.tsx';
import { strings } from './strings.ts';

interface CategoryFilterProps {
  categories: readonly Category[];
  value: Category | undefined;
  onChange(category: Category | undefined): void;
}

export function CategoryFilter({ categories, value, onChange }: CategoryFilterProps): ReactNode {
  const term = vocabulary.useT();
  const choices = [
    { value: undefined, label: common.t('all') },
    ...categories.map((each) => ({ value: each, label: term(each) })),
  ];
  return <Choices scrolls label={strings.t('category')} choices={choices} value={value} onChange={onChange} />;
}
