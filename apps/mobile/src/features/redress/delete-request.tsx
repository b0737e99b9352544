import type { StoredRequest } from '@consumer-safety/core/redress/stored-request';
import { type ReactNode, useState } from 'react';
import { deleteRequest } from '../../data/redress/redress.ts';
import { useNavigator } from '../../navigation/routes.ts';
import { Button } from '../../ui/button.tsx';
import { ConfirmSheet } from '../../ui/sheet.tsx';
import { strings } from './strings.ts';

export function DeleteRequest({ request }: { request: StoredRequest }): ReactNode {
  const t = strings.useT();
  const navigator = useNavigator();
  const [confirming, setConfirming] = useState(false);
  return (
    <>
      <Button small kind="plain" label={t('delete')} onPress={() => setConfirming(true)} />
      {confirming && (
        <ConfirmSheet
          destructive
          title={t('delete')}
          message={t(request.selfTracked ? 'deleteOwn' : request.caseNumber ? 'deleteFiled' : 'deleteDraft')}
          confirmLabel={t('delete')}
          onConfirm={() => deleteRequest(request).then(navigator.goBack)}
          onClose={() => setConfirming(false)}
        />
      )}
    </>
  );
}
