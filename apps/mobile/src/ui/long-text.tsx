import { shorten } from '@consumer-safety/core/content/shorten';
import { type ReactNode, useState } from 'react';
import { defineStrings } from '../i18n/strings.ts';
import { Button } from './button.tsx';
import { Text, type TextProps } from './text.tsx';

const strings = defineStrings('longText', { more: ['전체 보기', 'Show all'], less: ['접기', 'Show less'] });

/** A publisher's text, folded when it would push the rest of the screen out of reach. */
export function LongText({ text, foldAt = 400, ...rest }: TextProps & { text: string; foldAt?: number }): ReactNode {
  const t = strings.useT();
  const [open, setOpen] = useState(false);
  // Hiding a line or two behind a button would cost more than it saves.
  const folds = text.length > foldAt * 1.4;
  return (
    <>
      <Text selectable {...rest}>
        {folds && !open ? shorten(text, foldAt) : text}
      </Text>
      {folds && (
        <Button
          small
          kind="plain"
          aria-expanded={open}
          label={t(open ? 'less' : 'more')}
          style={{ alignSelf: 'flex-start', paddingHorizontal: 0 }}
          onPress={() => setOpen(!open)}
        />
      )}
    </>
  );
}
