import type { ContentItem } from '@consumer-safety/core/content/item';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { useLanguage } from '../../i18n/strings.ts';
import { openLink } from '../../platform/open-link.ts';
import { Button } from '../../ui/button.tsx';
import { Facts } from '../../ui/facts.tsx';
import { Column } from '../../ui/layout.tsx';
import { bodyOf, dateOf } from './describe.ts';
import { strings } from './strings.ts';

export function ItemSource({ item }: { item: ContentItem }): ReactNode {
  const t = strings.useT();
  const language = useLanguage();
  const { sourceUrl } = item;
  return (
    <Column gap={16}>
      <Facts
        facts={[
          [t('source'), bodyOf(item)],
          [t('date'), dateOf(item, language)],
        ]}
      />
      {sourceUrl && (
        <Button
          kind="quiet"
          role="link"
          glyph={ExternalLink}
          label={t('original')}
          onPress={() => openLink(sourceUrl)}
        />
      )}
    </Column>
  );
}
