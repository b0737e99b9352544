import type { SourceStatus } from '@consumer-safety/core/api/sources';
import type { ReactNode } from 'react';
import { formatDay } from '../../i18n/format.ts';
import { defineStrings, useLanguage } from '../../i18n/strings.ts';
import { Text } from '../../ui/text.tsx';

const strings = defineStrings('coverage', { upTo: ['{{source}}: {{day}} 자료까지', '{{source}}: up to {{day}}'] });

/** Which sources were searched, and how far each reaches. Every "none" comes with this. */
export function Coverage({ sources }: { sources: SourceStatus[] }): ReactNode {
  const t = strings.useT();
  const language = useLanguage();
  const lines = sources.map(({ publisher, newestAt }) =>
    newestAt ? t('upTo', { source: publisher[language], day: formatDay(newestAt, language) }) : publisher[language],
  );
  return (
    <Text variant="caption" color="muted">
      {lines.join('\n')}
    </Text>
  );
}
