import { SAMPLE_SOURCE_ID } from '@consumer-safety/core/content/vocabulary';
import { isDay } from '@consumer-safety/core/values/day';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import ExternalLink from 'lucide-react-native/icons/external-link';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { memo, type ReactNode, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { type Checkable, textOf, useCheck } from '../../data/check/use-check.ts';
import { useSlow } from '../../data/content/use-slow.ts';
import { common } from '../../i18n/common.ts';
import { formatDay } from '../../i18n/format.ts';
import { useLanguage } from '../../i18n/strings.ts';
import { useNavigator } from '../../navigation/routes.ts';
import { openLink } from '../../platform/open-link.ts';
import { Button } from '../../ui/button.tsx';
import { Facts } from '../../ui/facts.tsx';
import { Section } from '../../ui/layout.tsx';
import { Notice } from '../../ui/notice.tsx';
import { PracticeNotice } from '../content/content-notices.tsx';
import { dotted } from '../content/describe.ts';
import { CertificationAnswer } from './certification-answer.tsx';
import { RecallAnswer } from './recall-answer.tsx';
import { strings } from './strings.ts';

/** Recalls first, since a recall outranks a certificate; then certification; then what the product is. */
export const CheckResult = memo(function CheckResult({
  code,
  scanned,
}: {
  code: Checkable;
  scanned: boolean;
}): ReactNode {
  const t = strings.useT();
  const language = useLanguage();
  const navigator = useNavigator();
  const [maySend, setMaySend] = useState(scanned || code.kind !== 'barcode' || !code.maybePersonal);
  const { reply, from, retry } = useCheck(code, maySend);
  const slow = useSlow(!reply || from === 'waiting');
  const waiting = slow && <ActivityIndicator size="large" aria-label={common.t('loading')} />;
  if (!reply) return waiting;

  const { product, certification, recalls } = reply;
  const name = product
    ? [product.brand, product.name].filter(Boolean).join(' ')
    : 'number' in certification
      ? certification.productName
      : undefined;
  const { sourceUrl, updatedAt = '' } = product ?? {};
  const owned = code.kind === 'name' ? { name: code.text } : { name, code: textOf(code) };
  return (
    <>
      {code.kind === 'barcode' && !code.whole && <Notice tone="caution" text={t('checkDigits')} />}
      {!maySend && (
        <Notice tone="accent" text={t('askBeforeSending')}>
          <Button small label={t('send')} onPress={() => setMaySend(true)} />
        </Notice>
      )}
      {maySend && from === 'device' && recalls.outcome !== 'unavailable' && (
        <Notice tone="caution" glyph={WifiOff} text={t('onDevice')}>
          <Button small kind="plain" label={common.t('retry')} onPress={retry} />
        </Notice>
      )}
      {recalls.sources.some(({ id }) => id === SAMPLE_SOURCE_ID) && <PracticeNotice />}
      <RecallAnswer code={code} reply={reply} onRetry={retry} />
      {from === 'waiting' ? waiting : maySend && <CertificationAnswer certification={certification} />}
      {product && (
        <Section title={t('facts')}>
          <Facts
            facts={[
              [t('product'), product.name],
              [t('brand'), product.brand],
              [t('source'), dotted(product.source, isDay(updatedAt) ? formatDay(updatedAt, language) : updatedAt)],
            ]}
          />
          {sourceUrl && (
            <Button
              small
              kind="quiet"
              role="link"
              glyph={ExternalLink}
              label={t('openFactsSource')}
              onPress={() => openLink(sourceUrl)}
            />
          )}
        </Section>
      )}
      <Button
        kind="quiet"
        glyph={BellPlus}
        label={t('save')}
        onPress={() => navigator.navigate('Products', { unlisted: owned })}
      />
    </>
  );
});
