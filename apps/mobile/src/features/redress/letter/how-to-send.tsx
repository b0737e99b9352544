import { FACTS_CHECKED_ON } from '@consumer-safety/core/redress/bodies';
import type { ReactNode } from 'react';
import { formatDay } from '../../../i18n/format.ts';
import { useLanguage } from '../../../i18n/strings.ts';
import { Section } from '../../../ui/layout.tsx';
import { Notice } from '../../../ui/notice.tsx';
import { Text } from '../../../ui/text.tsx';
import { Steps } from '../steps.tsx';
import { strings } from './strings.ts';

export function HowToSend({ recipients }: { recipients: number }): ReactNode {
  const t = strings.useT();
  return (
    <Section title={t('howToSend')} gap={12}>
      <Steps steps={[t('step1', { copies: recipients + 2 }), t('step2'), t('step3'), t('step4')]} />
      <Notice text={t('notSent')} />
      <Text variant="caption" color="muted">
        {t('general', { day: formatDay(FACTS_CHECKED_ON, useLanguage()) })}
      </Text>
    </Section>
  );
}
