import { bodyOrGeneral, GENERAL_BODY_ID } from '@consumer-safety/core/redress/bodies';
import FilePen from 'lucide-react-native/icons/file-pen';
import FileText from 'lucide-react-native/icons/file-text';
import Mail from 'lucide-react-native/icons/mail';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { common } from '../../i18n/common.ts';
import { useLanguage } from '../../i18n/strings.ts';
import { useNavigator } from '../../navigation/routes.ts';
import { Column, Section } from '../../ui/layout.tsx';
import { MenuRow } from '../../ui/menu-row.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Page, Screen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { GuidanceRows } from '../guidance/guidance-rows.tsx';
import { BodyContacts } from './body-contacts.tsx';
import { strings as letter } from './letter/strings.ts';
import { strings } from './strings.ts';

export function RedressScreen(): ReactNode {
  const t = strings.useT();
  const language = useLanguage();
  const navigator = useNavigator();
  const general = bodyOrGeneral(GENERAL_BODY_ID);
  return (
    <Screen title={t('title')}>
      <Page>
        <Text variant="display" level={2}>
          {t('headline')}
        </Text>
        <Column>
          <GuidanceRows />
          <MenuRow
            glyph={FilePen}
            tone="accent"
            label={t('newRequest')}
            detail={t('newRequestDetail')}
            onPress={() => navigator.navigate('RequestForm')}
          />
          <MenuRow
            glyph={Mail}
            tone="accent"
            label={letter.t('title')}
            detail={letter.t('entryDetail')}
            onPress={() => navigator.navigate('Letter')}
          />
          <MenuRow
            glyph={FileText}
            label={common.t('requests')}
            detail={t('myRequestsDetail')}
            onPress={() => navigator.popTo('Tabs', { screen: 'Requests' })}
          />
          <MenuRow glyph={Scale} label={t('similarCases')} onPress={() => navigator.navigate('Cases')} />
        </Column>
        <Notice tone="caution" text={t('notWithdrawal')} />
        <Section title={general.name[language]}>
          <BodyContacts body={general} />
        </Section>
      </Page>
    </Screen>
  );
}
