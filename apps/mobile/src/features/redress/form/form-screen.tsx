import { GENERAL_BODY_ID } from '@consumer-safety/core/redress/bodies';
import { newRequest, type StoredRequest } from '@consumer-safety/core/redress/stored-request';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { requestStore } from '../../../data/redress/request-store.ts';
import { copyAttachment } from '../../../data/storage/kept-attachments.ts';
import { type ScreenProps, useNavigator } from '../../../navigation/routes.ts';
import { newId } from '../../../platform/random.ts';
import { Screen } from '../../../ui/screen.tsx';
import { ErrorState, LoadingState } from '../../../ui/states.tsx';
import { RequestForm } from './request-form.tsx';
import { strings } from './strings.ts';

export function FormScreen({ route }: ScreenProps<'RequestForm'>): ReactNode {
  const t = strings.useT();
  const navigator = useNavigator();
  const [opened, setOpened] = useState<{ request: StoredRequest; isNew: boolean } | 'failed'>();

  async function open(): Promise<void> {
    const { id, unlisted } = route.params ?? {};
    const stored = id ? await requestStore.get(id) : undefined;
    if (stored && stored.status !== 'draft') return navigator.replace('Request', { id: stored.localId });
    const request =
      stored ?? newRequest({ localId: newId(), clientId: newId() }, GENERAL_BODY_ID, unlisted?.draft ?? {}, Date.now());
    // A copy, so that deleting the product or the request leaves the other's file.
    const evidence = !stored && unlisted?.evidence && (await copyAttachment(unlisted.evidence).catch(() => undefined));
    if (evidence) request.attachments.push(evidence);
    // With its id in the address, a reloaded page returns to the same draft.
    navigator.setParams({ id: request.localId });
    setOpened({ request, isNew: !stored });
  }

  const start = useEffectEvent(() => void open().catch(() => setOpened('failed')));
  useEffect(() => start(), []);

  if (typeof opened === 'object') return <RequestForm {...opened} />;
  return <Screen title={t('title')}>{opened === 'failed' ? <ErrorState onRetry={open} /> : <LoadingState />}</Screen>;
}
