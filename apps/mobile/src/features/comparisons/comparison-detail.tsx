import type { Comparison } from '@consumer-safety/core/content/item';
import type { ReactNode } from 'react';
import { formatDay } from '../../i18n/format.ts';
import { useLanguage } from '../../i18n/strings.ts';
import { Facts } from '../../ui/facts.tsx';
import { LongText } from '../../ui/long-text.tsx';
import { Notice } from '../../ui/notice.tsx';
import { ComparisonTable } from './comparison-table.tsx';
import { strings } from './strings.ts';

export function ComparisonDetail({ comparison }: { comparison: Comparison }): ReactNode {
  const t = strings.useT();
  const language = useLanguage();
  return (
    <>
      <Facts
        facts={[
          [t('productType'), comparison.productType],
          [t('surveyedBy'), comparison.sourceBody],
          [t('surveyedOn'), comparison.surveyDate ? formatDay(comparison.surveyDate, language) : t('notStated')],
        ]}
      />
      {comparison.body !== '' && <LongText text={comparison.body} />}
      {comparison.rows.length > 0 ? <ComparisonTable comparison={comparison} /> : <Notice text={t('noTable')} />}
    </>
  );
}
