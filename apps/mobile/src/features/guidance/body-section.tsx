import type { RightBody } from '@consumer-safety/core/guidance/right-body';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactNode } from 'react';
import { useLanguage } from '../../i18n/strings.ts';
import { openLink } from '../../platform/open-link.ts';
import { Column } from '../../ui/layout.tsx';
import { MenuRow } from '../../ui/menu-row.tsx';
import { Text } from '../../ui/text.tsx';
import { BodyContacts } from '../redress/body-contacts.tsx';
import { strings } from './strings.ts';

interface BodySectionProps {
  right: RightBody;
  /** Absent where the screen's own headline has just named the body. */
  lead?: string;
  children?: ReactNode;
}

export function BodySection({
  right: { body, reason, also, takesRequests },
  lead,
  children,
}: BodySectionProps): ReactNode {
  const t = strings.useT();
  const language = useLanguage();
  const unknown = takesRequests && (!body.phone ? 'noPhone' : !body.hours && 'hoursUnknown');
  return (
    <Column gap={10}>
      {lead && (
        <Column gap={2}>
          <Text variant="detail" strong color="accent">
            {lead}
          </Text>
          <Text variant="title" level={2}>
            {body.name[language]}
          </Text>
        </Column>
      )}
      {language === 'en' && (
        <Text selectable variant="detail" color="muted">
          {body.name.ko}
        </Text>
      )}
      <Text>{reason[language]}</Text>
      <Column>
        {children}
        <BodyContacts body={body} />
        {also?.phone && (
          <MenuRow
            glyph={Megaphone}
            label={t('alsoTell', { body: also.name[language], phone: also.phone })}
            detail={also.takes[language]}
            onPress={() => openLink(`tel:${also.phone}`)}
          />
        )}
      </Column>
      {unknown && (
        <Text variant="detail" color="muted">
          {t(unknown)}
        </Text>
      )}
      {(['takes', 'doesNotTake'] as const).map((name) => (
        <Column key={name} gap={2}>
          <Text variant="detail" strong>
            {t(name)}
          </Text>
          <Text variant="detail" color="muted">
            {body[name][language]}
          </Text>
        </Column>
      ))}
    </Column>
  );
}
