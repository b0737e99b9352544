import { BODIES, type Body } from '@consumer-safety/core/redress/bodies';
import Landmark from 'lucide-react-native/icons/landmark';
import { type ReactNode, useState } from 'react';
import { useLanguage } from '../../../i18n/strings.ts';
import { Button } from '../../../ui/button.tsx';
import { Block, Column, Section } from '../../../ui/layout.tsx';
import { MenuRow } from '../../../ui/menu-row.tsx';
import { Sheet } from '../../../ui/sheet.tsx';
import { steady } from '../../../ui/steady.tsx';
import { Text } from '../../../ui/text.tsx';
import { strings } from './strings.ts';

export const BodyChoice = steady(function BodyChoice({
  body,
  onChange,
}: {
  body: Body;
  onChange(bodyId: string): void;
}): ReactNode {
  const t = strings.useT();
  const language = useLanguage();
  const [choosing, setChoosing] = useState(false);
  return (
    <Section title={t('body')}>
      <Block tone="accent" gap={4}>
        <Text variant="heading">{body.name[language]}</Text>
        <Text variant="detail">{body.takes[language]}</Text>
      </Block>
      <Button small kind="plain" label={t('changeBody')} onPress={() => setChoosing(true)} />
      {choosing && (
        <Sheet title={t('body')} onClose={() => setChoosing(false)}>
          <Text variant="detail" color="muted">
            {t('oneBody')}
          </Text>
          <Column>
            {BODIES.map(({ id, name, takes }) => (
              <MenuRow
                key={id}
                glyph={Landmark}
                tone={id === body.id ? 'accent' : 'neutral'}
                label={name[language]}
                detail={takes[language]}
                onPress={() => {
                  setChoosing(false);
                  onChange(id);
                }}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </Section>
  );
});
