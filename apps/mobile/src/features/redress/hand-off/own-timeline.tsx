import { hasEnded } from '@consumer-safety/core/redress/case-status';
import { withoutLastEntry } from '@consumer-safety/core/redress/hand-off';
import type { StoredRequest } from '@consumer-safety/core/redress/stored-request';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { changeRequest } from '../../../data/redress/request-store.ts';
import { Button } from '../../../ui/button.tsx';
import { Row } from '../../../ui/layout.tsx';
import { ConfirmSheet } from '../../../ui/sheet.tsx';
import { Text } from '../../../ui/text.tsx';
import { FiledButton } from './filed-sheet.tsx';
import { NewsSheet } from './news-sheet.tsx';
import { strings } from './strings.ts';

/** The controls of a timeline that the person keeps. */
export function OwnTimeline({ request }: { request: StoredRequest }): ReactNode {
  const t = strings.useT();
  const [sheet, setSheet] = useState<'news' | 'undo'>();
  const close = (): void => setSheet(undefined);
  return (
    <>
      {!hasEnded(request.status) && (
        <>
          <Text variant="detail" color="muted">
            {t('ownHint')}
          </Text>
          <Button glyph={Plus} label={t('addNews')} onPress={() => setSheet('news')} />
        </>
      )}
      <Row wrap gap={0} style={{ justifyContent: 'center' }}>
        <FiledButton request={request} />
        <Button small kind="plain" label={t('undo')} onPress={() => setSheet('undo')} />
      </Row>
      {sheet === 'news' && <NewsSheet request={request} onClose={close} />}
      {sheet === 'undo' && (
        <ConfirmSheet
          destructive
          title={t('undo')}
          message={t(request.history.length > 1 ? 'undoWarning' : 'undoFiling')}
          confirmLabel={t('undo')}
          onConfirm={() => changeRequest(request.localId, withoutLastEntry)}
          onClose={close}
        />
      )}
    </>
  );
}
