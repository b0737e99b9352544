import type { Recall } from '@consumer-safety/core/content/item';
import type { ReactNode } from 'react';
import { useLanguage } from '../../i18n/strings.ts';
import { vocabulary } from '../../i18n/vocabulary.ts';
import { useNavigator } from '../../navigation/routes.ts';
import { Button } from '../../ui/button.tsx';
import { Notice } from '../../ui/notice.tsx';
import { dateOf, dotted } from '../content/describe.ts';
import { strings } from './strings.ts';

/** Lists show a recall once, so this is the way to what the other bodies say of it. */
export function OtherNotices({ notices }: { notices: Recall['alsoIn'] }): ReactNode {
  const t = strings.useT();
  const language = useLanguage();
  const navigator = useNavigator();
  if (!notices) return null;
  return (
    <Notice text={t('alsoIn')}>
      {notices.map((notice) => (
        <Button
          key={notice.id}
          small
          kind="tinted"
          role="link"
          label={dotted(notice.sourceBody, dateOf(notice, language), notice.withdrawn && vocabulary.t('withdrawn'))}
          onPress={() => navigator.push('Item', { id: notice.id })}
        />
      ))}
    </Notice>
  );
}
