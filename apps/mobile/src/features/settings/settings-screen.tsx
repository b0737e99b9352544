import Eraser from 'lucide-react-native/icons/eraser';
import Landmark from 'lucide-react-native/icons/landmark';
import Lock from 'lucide-react-native/icons/lock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash2 from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { preferences, savePreferences, usePreferences } from '../../data/preferences.ts';
import { loadRedress } from '../../data/redress/load-redress.ts';
import { clearCache } from '../../data/sync.ts';
import { common } from '../../i18n/common.ts';
import { useNavigator } from '../../navigation/routes.ts';
import { IS_SECURE_CONTEXT } from '../../platform/offline-shell';
import { Choices } from '../../ui/chips.tsx';
import { Section } from '../../ui/layout.tsx';
import { MenuRow } from '../../ui/menu-row.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Page, Screen } from '../../ui/screen.tsx';
import { ConfirmSheet } from '../../ui/sheet.tsx';
import { Text } from '../../ui/text.tsx';
import { toast } from '../../ui/toast.tsx';
import { InterestChips, toggled } from '../onboarding/interest-chips.tsx';
import { strings } from './strings.ts';

const TEXT_SIZES = [1, 1.2, 1.5, 2].map((value) => ({ value, label: `${value * 100}%` }));

export function SettingsScreen(): ReactNode {
  const t = strings.useT();
  const navigator = useNavigator();
  const { interests, language, textScale } = usePreferences();
  const [confirming, setConfirming] = useState(false);
  const languages = [
    { value: undefined, label: t('device') },
    { value: 'ko', label: '한국어' },
    { value: 'en', label: 'English' },
  ] as const;

  async function deleteRequests(): Promise<void> {
    const kept = await (await loadRedress()).deleteAllRequests();
    toast(t(kept > 0 ? 'requestsKept' : 'requestsDeleted'));
  }

  return (
    <Screen tab title={common.t('settings')}>
      <Page>
        {!IS_SECURE_CONTEXT && <Notice tone="caution" text={t('needsHttps')} />}
        <Section title={t('interests')}>
          <Text variant="detail" color="muted">
            {t('interestsHint')}
          </Text>
          <InterestChips
            value={interests}
            onToggle={(interest) =>
              preferences.update((old) => ({ ...old, interests: toggled(old.interests, interest) }))
            }
          />
        </Section>
        <Section title={t('language')}>
          <Choices
            label={t('language')}
            choices={languages}
            value={language}
            onChange={(value) => savePreferences({ language: value })}
          />
        </Section>
        <Section title={t('textSize')}>
          <Choices
            label={t('textSize')}
            choices={TEXT_SIZES}
            value={textScale}
            onChange={(value) => savePreferences({ textScale: value })}
          />
        </Section>
        <Section title={t('about')}>
          <MenuRow
            glyph={Landmark}
            label={t('sources')}
            detail={t('sourcesDetail')}
            onPress={() => navigator.navigate('Sources')}
          />
          <MenuRow
            glyph={Lock}
            label={t('privacy')}
            detail={t('privacyDetail')}
            onPress={() => navigator.navigate('Privacy')}
          />
        </Section>
        <Section title={t('data')}>
          <MenuRow
            glyph={Smartphone}
            label={t('move')}
            detail={t('moveDetail')}
            onPress={() => navigator.navigate('Move')}
          />
          <MenuRow
            glyph={Eraser}
            label={t('clearCache')}
            detail={t('clearCacheDetail')}
            onPress={() => clearCache().then(() => toast(t('cacheCleared')))}
          />
          <MenuRow glyph={Trash2} tone="danger" label={t('deleteRequests')} onPress={() => setConfirming(true)} />
        </Section>
      </Page>
      {confirming && (
        <ConfirmSheet
          destructive
          title={t('deleteRequests')}
          message={t('deleteWarning')}
          confirmLabel={t('delete')}
          onConfirm={deleteRequests}
          onClose={() => setConfirming(false)}
        />
      )}
    </Screen>
  );
}
