import type { Labels } from '@consumer-safety/core/content/labels';
import type { ReactNode } from 'react';
import { useLanguage } from '../../i18n/strings.ts';
import { Text } from '../../ui/text.tsx';
import { dotted } from './describe.ts';

/** What a notice in another language is about, in the reader's own: 유모차 · 추락 위험. */
export function RecallLabels({ labels: { productLabel, hazardLabel } }: { labels: Labels }): ReactNode {
  const language = useLanguage();
  // A vehicle part can be both the product and the fault.
  const text = dotted(...new Set([productLabel?.[language], hazardLabel?.[language]]));
  return text === '' ? null : (
    <Text strong color="accent">
      {text.charAt(0).toUpperCase() + text.slice(1)}
    </Text>
  );
}
