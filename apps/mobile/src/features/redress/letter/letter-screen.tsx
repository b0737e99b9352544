import type { Letter } from '@consumer-safety/core/letters/letter';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { openLetter } from '../../../data/redress/use-letter.ts';
import { type ScreenProps, useNavigator } from '../../../navigation/routes.ts';
import { Screen } from '../../../ui/screen.tsx';
import { ErrorState, LoadingState } from '../../../ui/states.tsx';
import { LetterEditor } from './letter-editor.tsx';
import { strings } from './strings.ts';

export function LetterScreen({ route }: ScreenProps<'Letter'>): ReactNode {
  const t = strings.useT();
  const navigator = useNavigator();
  const [opened, setOpened] = useState<Letter | 'failed'>();

  async function open(): Promise<void> {
    const letter = await openLetter(route.params ?? {});
    // With its id in the address, a reloaded page returns to the same letter.
    navigator.setParams({ id: letter.id, kind: letter.kind });
    setOpened(letter);
  }

  const start = useEffectEvent(() => void open().catch(() => setOpened('failed')));
  useEffect(() => start(), []);

  if (typeof opened === 'object') return <LetterEditor opened={opened} />;
  return <Screen title={t('title')}>{opened === 'failed' ? <ErrorState onRetry={open} /> : <LoadingState />}</Screen>;
}
