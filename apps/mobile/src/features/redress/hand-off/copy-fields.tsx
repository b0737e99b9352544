import type { Draft } from '@consumer-safety/core/redress/stored-request';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { common } from '../../../i18n/common.ts';
import { useLanguage } from '../../../i18n/strings.ts';
import { copyText } from '../../../platform/clipboard.ts';
import { Button, IconButton } from '../../../ui/button.tsx';
import { Column, Row } from '../../../ui/layout.tsx';
import { LongText } from '../../../ui/long-text.tsx';
import { Text } from '../../../ui/text.tsx';
import { toast } from '../../../ui/toast.tsx';
import { dotted } from '../../content/describe.ts';
import { factsOf } from '../request-facts.ts';
import { strings } from './strings.ts';

const copy = (text: string): Promise<void> => copyText(text).then(() => toast(common.t('copied')));

/** The body's form is in Korean, so the values are too, and an English reader sees the Korean label to look for. */
export function CopyFields({ draft }: { draft: Draft }): ReactNode {
  const t = strings.useT();
  const labels = factsOf(draft, useLanguage()).map(([label]) => label);
  const facts = factsOf(draft, 'ko');
  return (
    <Column gap={8}>
      {facts.map(([korean, value], index) => {
        const name = labels[index] ?? korean;
        return (
          <Row key={korean} style={{ alignItems: 'flex-start' }}>
            <Column style={{ flex: 1 }}>
              <Text variant="caption" color="muted">
                {dotted(name, name !== korean && korean)}
              </Text>
              <LongText text={value} />
            </Column>
            <IconButton glyph={Copy} color="muted" label={t('copyField', { name })} onPress={() => copy(value)} />
          </Row>
        );
      })}
      <Button
        small
        kind="quiet"
        glyph={Copy}
        label={t('copyAll')}
        onPress={() => copy(facts.map((fact) => fact.join(': ')).join('\n'))}
      />
    </Column>
  );
}
