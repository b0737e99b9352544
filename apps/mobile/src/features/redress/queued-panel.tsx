import type { StoredRequest } from '@consumer-safety/core/redress/stored-request';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { queue, send } from '../../data/redress/redress.ts';
import { useUploadProgress } from '../../data/redress/upload.ts';
import { Button } from '../../ui/button.tsx';
import { Block, Column } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { useTheme } from '../../ui/theme.ts';
import { toast } from '../../ui/toast.tsx';
import { strings } from './strings.ts';

export function QueuedPanel({ request }: { request: StoredRequest }): ReactNode {
  const t = strings.useT();
  const { colors } = useTheme();
  const progress = useUploadProgress(request.localId);
  const percent = Math.round((progress ?? 0) * 100);
  const { cancelling = false, unanswered = 0 } = request.sending ?? {};

  async function cancel(): Promise<void> {
    const after = await queue.cancel(request.localId);
    if (after?.caseNumber) toast(t('tooLate'));
    void send('due');
  }

  return (
    <Column gap={8}>
      <Block tone="caution" role="status">
        <Text variant="heading" color="caution">
          {progress === undefined ? t('notSentYet') : t('sending', { percent })}
        </Text>
        {progress !== undefined && (
          <View
            role="progressbar"
            aria-label={t('sending', { percent })}
            aria-valuenow={percent}
            style={{ height: 6, borderRadius: 3, width: `${percent}%`, backgroundColor: colors.caution }}
          />
        )}
        <Text>{t(cancelling ? 'cancelling' : 'queuedHint')}</Text>
        {unanswered > 0 && progress === undefined && !cancelling && <Text>{t('mayHaveArrived')}</Text>}
      </Block>
      {progress === undefined && !cancelling && (
        <Button kind="tinted" label={t('sendNow')} onPress={() => send('all')} />
      )}
      <Button kind="quiet" label={t('cancelSending')} onPress={cancel} />
    </Column>
  );
}
