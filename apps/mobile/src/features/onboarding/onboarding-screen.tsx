import type { Interest } from '@consumer-safety/core/content/vocabulary';
import Languages from 'lucide-react-native/icons/languages';
import { type ReactNode, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { savePreferences } from '../../data/preferences.ts';
import { common } from '../../i18n/common.ts';
import { defineStrings, useLanguage } from '../../i18n/strings.ts';
import { Button } from '../../ui/button.tsx';
import { Column } from '../../ui/layout.tsx';
import { Page, Screen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { InterestChips, toggled } from './interest-chips.tsx';

const strings = defineStrings('onboarding', {
  question: ['어떤 소식을\n먼저 보여 드릴까요?', 'What should we\nshow you first?'],
  hint: [
    '고른 분야의 리콜과 안전 정보를 홈에 모아 드려요. 설정에서 언제든 바꿀 수 있어요.',
    'Home gathers the recalls and safety notes for what you choose. You can change this in Settings.',
  ],
  privacy: ['가입도 로그인도 필요 없어요.', 'No account, no sign-in.'],
  continue: ['계속', 'Continue'],
  skip: ['건너뛰기', 'Skip'],
  otherLanguage: ['English', '한국어'],
});

export function OnboardingScreen(): ReactNode {
  const t = strings.useT();
  const language = useLanguage();
  const [interests, setInterests] = useState<Interest[]>([]);
  const { bottom } = useSafeAreaInsets();
  return (
    <Screen
      tab
      title={common.t('appName')}
      actions={
        <Button
          small
          kind="plain"
          glyph={Languages}
          label={t('otherLanguage')}
          onPress={() => savePreferences({ language: language === 'ko' ? 'en' : 'ko' })}
        />
      }
      footer={
        <Column gap={4} style={{ paddingBottom: bottom }}>
          <Button label={t('continue')} onPress={() => savePreferences({ interests, onboarded: true })} />
          <Button small kind="plain" label={t('skip')} onPress={() => savePreferences({ onboarded: true })} />
        </Column>
      }
    >
      <Page>
        <Column gap={10} style={{ paddingTop: 16 }}>
          <Text variant="display" level={2}>
            {t('question')}
          </Text>
          <Text color="muted">{t('hint')}</Text>
        </Column>
        <InterestChips value={interests} onToggle={(interest) => setInterests(toggled(interests, interest))} />
        <Text variant="detail" color="muted">
          {t('privacy')}
        </Text>
      </Page>
    </Screen>
  );
}
