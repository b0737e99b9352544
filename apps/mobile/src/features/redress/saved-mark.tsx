import type { ReactNode } from 'react';
import { Text } from '../../ui/text.tsx';
import { strings } from './form/strings.ts';

/** In a screen's bar, once what was typed is on disk. */
export function SavedMark(): ReactNode {
  return (
    <Text variant="caption" color="muted" style={{ paddingRight: 10 }}>
      {strings.useT()('saved')}
    </Text>
  );
}
