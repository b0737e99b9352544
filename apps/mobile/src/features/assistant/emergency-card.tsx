import type { FirstSteps } from '@consumer-safety/core/assistant/first-steps';
import type { Language } from '@consumer-safety/core/values/language';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { openLink } from '../../platform/open-link.ts';
import { Button } from '../../ui/button.tsx';
import { Block } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { strings } from './strings.ts';

export function EmergencyCard({
  emergency: { call, steps },
  language,
}: {
  emergency: FirstSteps;
  language: Language;
}): ReactNode {
  return (
    <Block tone="danger" role="alert" gap={10}>
      <Text variant="title" color="danger" level={2}>
        {strings.t('emergency', undefined, language)}
      </Text>
      <Button
        kind="danger"
        glyph={Phone}
        label={strings.t('call', { phone: call }, language)}
        onPress={() => openLink(`tel:${call}`)}
      />
      {steps[language].map((step, index) => (
        <Text key={step}>
          {index + 1}. {step}
        </Text>
      ))}
    </Block>
  );
}
