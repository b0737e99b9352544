import { MAX_ATTACHMENTS } from '@consumer-safety/core/redress/attachment';
import { bodyOrGeneral } from '@consumer-safety/core/redress/bodies';
import type { Attachment, StoredRequest } from '@consumer-safety/core/redress/stored-request';
import { CONSENT_VERSION } from '@consumer-safety/core/redress/vocabulary';
import { type ReactNode, useState } from 'react';
import { sendDocuments, type Unsent } from '../../../data/redress/documents.ts';
import { changeRequest } from '../../../data/redress/request-store.ts';
import { formatInstant } from '../../../i18n/format.ts';
import { useLanguage } from '../../../i18n/strings.ts';
import { Button } from '../../../ui/button.tsx';
import { Checkbox } from '../../../ui/checkbox.tsx';
import { Column, Section } from '../../../ui/layout.tsx';
import { Notice } from '../../../ui/notice.tsx';
import { Text } from '../../../ui/text.tsx';
import { toast, toastFailure } from '../../../ui/toast.tsx';
import { AttachmentPicker } from '../form/attachment-picker.tsx';
import { Consent } from '../form/consents.tsx';
import { strings as form } from '../form/strings.ts';
import { useFields } from '../form/use-fields.ts';
import { strings as redress } from '../strings.ts';
import { strings } from './strings.ts';

function reasonOf({ code, message = '' }: Unsent): string {
  return code === 'missing-file' ? strings.t('documentGone', { message }) : redress.t(code, { message });
}

/** Further files for an open case at a connected body. */
export function Documents({ request }: { request: StoredRequest }): ReactNode {
  const t = strings.useT();
  const language = useLanguage();
  const { localId, documents = [] } = request;
  const unsent = documents.filter(({ sent }) => !sent);
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string>();
  const [health, setHealth] = useState({ included: false, consented: false });
  const fields = useFields([['health', health.included && !health.consented && form.t('consent')]]);

  function change(picked: (unsent: Attachment[]) => Attachment[]): void {
    changeRequest(localId, ({ documents: all = [], ...rest }) => ({
      ...rest,
      documents: [...all.filter(({ sent }) => sent), ...picked(all.filter(({ sent }) => !sent))],
    })).catch(() => toastFailure(() => change(picked)));
  }

  async function send(): Promise<void> {
    if (!fields.check()) return;
    setBusy(true);
    const consents = { health: true, version: CONSENT_VERSION, at: new Date().toISOString() };
    const reason = await sendDocuments(request, health.included ? consents : undefined).then(
      (refusal) => refusal && reasonOf(refusal),
      () => t('documentsUnsent'),
    );
    setBusy(false);
    setProblem(reason);
    if (reason) return;
    setHealth({ included: false, consented: false });
    toast(t('documentsSent'));
  }

  return (
    <Section title={t('documents')}>
      {documents.map(
        ({ file, label, sent }) =>
          sent && (
            <Column key={file}>
              <Text>{label}</Text>
              <Text variant="caption" color="muted">
                {t('sentAt', { time: formatInstant(sent.at, language) })}
              </Text>
            </Column>
          ),
      )}
      <Text variant="detail" color="muted">
        {t('documentsHint')}
      </Text>
      <AttachmentPicker attachments={unsent} limit={MAX_ATTACHMENTS} onBusy={setBusy} onChange={change} />
      {unsent.length > 0 && (
        <>
          {!request.draft.hasHealthDetails && (
            <Checkbox
              label={t('healthInFiles')}
              checked={health.included}
              onChange={(included) => setHealth({ included, consented: false })}
            />
          )}
          {health.included && (
            <Consent
              kind="health"
              body={bodyOrGeneral(request.bodyId)}
              checked={health.consented}
              onChange={(consented) => setHealth({ included: true, consented })}
              {...fields.of('health')}
            />
          )}
          {problem && <Notice tone="danger" text={problem} />}
          <Button label={t('sendDocuments')} busy={busy} onPress={send} />
        </>
      )}
    </Section>
  );
}
