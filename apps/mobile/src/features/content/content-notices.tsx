import { useIsFocused } from '@react-navigation/native';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactNode, useEffect } from 'react';
import { queryClient } from '../../data/api/query-client.ts';
import { useBackend } from '../../data/content/backend.ts';
import { OUT_OF_DATE_MS } from '../../data/content/cache.ts';
import { formatInstant } from '../../i18n/format.ts';
import { useLanguage } from '../../i18n/strings.ts';
import { Column } from '../../ui/layout.tsx';
import { Notice } from '../../ui/notice.tsx';
import { toastFailure } from '../../ui/toast.tsx';
import { strings } from './strings.ts';

/** Shown in place of an answer from the backend, with a toast that offers to ask again. */
export function OfflineNotice({ updatedAt }: { updatedAt: number | null }): ReactNode {
  const t = strings.useT();
  const language = useLanguage();
  const inFront = useIsFocused();
  useEffect(() => {
    if (inFront)
      toastFailure(() => queryClient.refetchQueries({ queryKey: ['content'], type: 'active' }), t('unreachable'));
  }, [inFront, t]);

  const since =
    updatedAt === null ? t('offlineNever') : t('offlineSince', { time: formatInstant(updatedAt, language) });
  const outOfDate = updatedAt !== null && Date.now() - updatedAt > OUT_OF_DATE_MS;
  return <Notice tone="caution" glyph={WifiOff} text={outOfDate ? `${since}\n${t('outOfDate')}` : since} />;
}

export function PracticeNotice(): ReactNode {
  return <Notice tone="caution" text={strings.useT()('practice')} />;
}

/** What a reader must know about the list below. */
export function ContentNotices({ offline }: { offline?: { updatedAt: number | null } }): ReactNode {
  const sample = useBackend()?.sample;
  if (!sample && !offline) return null;
  return (
    <Column inset gap={8} style={{ paddingVertical: 8 }}>
      {offline && <OfflineNotice updatedAt={offline.updatedAt} />}
      {sample && <PracticeNotice />}
    </Column>
  );
}
