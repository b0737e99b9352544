import type { Certification } from '@consumer-safety/core/api/check';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { formatDay, formatInstant } from '../../i18n/format.ts';
import { useLanguage } from '../../i18n/strings.ts';
import { openLink } from '../../platform/open-link.ts';
import { Button } from '../../ui/button.tsx';
import { Facts } from '../../ui/facts.tsx';
import { Section } from '../../ui/layout.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Text } from '../../ui/text.tsx';
import type { ColorName } from '../../ui/theme.ts';
import { dotted } from '../content/describe.ts';
import { strings } from './strings.ts';

const INKS: Partial<Record<Certification['status'], ColorName>> = {
  revoked: 'danger',
  suspended: 'danger',
  expired: 'caution',
  unknown: 'caution',
};

export function CertificationAnswer({ certification }: { certification: Certification }): ReactNode {
  const t = strings.useT();
  const language = useLanguage();
  const { status, registry, checkedAt, practice } = certification;
  const record = 'number' in certification ? certification : undefined;
  const noted =
    status === 'certified' || status === 'not_found' || status === 'needs_number' || status === 'unavailable';
  return (
    <Section title={t('certification')}>
      {practice && <Notice tone="caution" text={t('practiceRegistry')} />}
      <Text variant="title" color={INKS[status]}>
        {t(status === 'unavailable' ? 'certUnavailable' : status)}
      </Text>
      {noted && (
        <Text variant="detail" color="muted">
          {t(`${status}Note`)}
        </Text>
      )}
      {record?.sibling && <Notice tone="caution" text={t('siblingRecord')} />}
      <Facts
        facts={[
          [t('number'), record?.number],
          [t('type'), record?.type],
          [t('holder'), record?.holder],
          [t('product'), record?.productName],
          [t('validUntil'), record?.validUntil && formatDay(record.validUntil, language)],
          [t('stateText'), record?.stateText],
          [t('source'), dotted(registry, checkedAt && formatInstant(checkedAt, language))],
        ]}
      />
      {status === 'unavailable' && (
        <Button
          small
          kind="quiet"
          role="link"
          glyph={ExternalLink}
          label={t('openRegistry')}
          onPress={() => openLink('https://www.safetykorea.kr')}
        />
      )}
    </Section>
  );
}
