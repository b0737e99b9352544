import { hasEnded } from '@consumer-safety/core/redress/case-status';
import { withoutLastEntry } from '@consumer-safety/core/redress/hand-off';
import type { StoredRequest } from '@consumer-safety/core/redress/stored-request';
import { type ReactNode, useState } from 'react';
import { changeRequest } from '../../../data/redress/request-store.ts';
import { Button } from '../../../ui/button.tsx';
import { Row } from '../../../ui/layout.tsx';
import { ConfirmSheet } from '../../../ui/sheet.tsx';
import { Text } from '../../../ui/text.tsx';
import { FiledButton } from './filed-sheet.tsx';
import { NewsButton } from './news-sheet.tsx';
import { strings } from './strings.ts';

/** The controls of a timeline that the person keeps. */
export function OwnTimeline({ request }: { request: StoredRequest }): ReactNode {
  const t = strings.useT();
  const [undoing, setUndoing] = useState(false);
  return (
    <>
      {!hasEnded(request.status) && (
        <>
          <Text variant="detail" color="muted">
            {t('ownHint')}
          </Text>
          <NewsButton key={request.history.length} request={request} />
        </>
      )}
      <Row wrap gap={0} style={{ justifyContent: 'center' }}>
        <FiledButton request={request} />
        <Button small kind="plain" label={t('undo')} onPress={() => setUndoing(true)} />
      </Row>
      {undoing && (
        <ConfirmSheet
          destructive
          title={t('undo')}
          message={t(request.history.length > 1 ? 'undoWarning' : 'undoFiling')}
          confirmLabel={t('undo')}
          onConfirm={() => changeRequest(request.localId, withoutLastEntry)}
          onClose={() => setUndoing(false)}
        />
      )}
    </>
  );
}
