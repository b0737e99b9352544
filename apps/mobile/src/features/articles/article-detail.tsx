import type { Article } from '@consumer-safety/core/content/item';
import { GUIDES_SOURCE_ID } from '@consumer-safety/core/content/vocabulary';
import type { ReactNode } from 'react';
import { defineStrings, useLanguage } from '../../i18n/strings.ts';
import { Notice } from '../../ui/notice.tsx';
import { Markdown } from './markdown.tsx';

const strings = defineStrings('articles', {
  general: [
    '이 앱이 쓴 일반적인 안내예요. 의료나 법률 전문가의 판단을 대신하지 않아요.',
    'General information written for this app. It does not replace medical or legal advice.',
  ],
});

export function ArticleDetail({ article }: { article: Article }): ReactNode {
  const t = strings.useT();
  const language = useLanguage();
  return (
    <>
      <Markdown source={article.translations?.[language]?.body ?? article.body} />
      {article.sourceId === GUIDES_SOURCE_ID && <Notice text={t('general')} />}
    </>
  );
}
