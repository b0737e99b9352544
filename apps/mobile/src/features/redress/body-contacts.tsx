import type { Office } from '@consumer-safety/core/guidance/offices';
import { GENERAL_BODY_ID, INTERPRETER_PHONE } from '@consumer-safety/core/redress/bodies';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Languages from 'lucide-react-native/icons/languages';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useLanguage } from '../../i18n/strings.ts';
import { openLink } from '../../platform/open-link.ts';
import { Column } from '../../ui/layout.tsx';
import { MenuRow } from '../../ui/menu-row.tsx';
import { steady } from '../../ui/steady.tsx';
import { dotted } from '../content/describe.ts';
import { strings } from './strings.ts';

/** The official ways to reach a body. */
export const BodyContacts = steady(function BodyContacts({ body }: { body: Office }): ReactNode {
  const t = strings.useT();
  const language = useLanguage();
  const { phone, site } = body;
  return (
    <Column>
      {phone && (
        <MenuRow
          glyph={Phone}
          tone="accent"
          label={t('call', { phone })}
          detail={body.hours?.[language]}
          onPress={() => openLink(`tel:${phone}`)}
        />
      )}
      {language === 'en' && (
        <MenuRow
          glyph={Languages}
          tone="accent"
          label={t('call', { phone: INTERPRETER_PHONE })}
          detail={dotted(t('interpreter'), body.id !== GENERAL_BODY_ID && t('interpreterOf'))}
          onPress={() => openLink(`tel:${INTERPRETER_PHONE}`)}
        />
      )}
      {site && (
        <MenuRow
          glyph={ExternalLink}
          tone="accent"
          label={t('openSite')}
          detail={dotted(site.replace('https://', ''), body.siteUnconfirmed && t('siteUnconfirmed'))}
          onPress={() => openLink(site)}
        />
      )}
    </Column>
  );
});
