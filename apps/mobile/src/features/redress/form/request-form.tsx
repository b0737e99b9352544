import { situationOfDraft } from '@consumer-safety/core/guidance/draft-situation';
import { MAX_ATTACHMENTS } from '@consumer-safety/core/redress/attachment';
import { bodyOrGeneral } from '@consumer-safety/core/redress/bodies';
import { proofOf } from '@consumer-safety/core/redress/passcode';
import { formOf, sensitiveNumbersIn } from '@consumer-safety/core/redress/read-draft';
import type { StoredRequest } from '@consumer-safety/core/redress/stored-request';
import { CONSENT_VERSION } from '@consumer-safety/core/redress/vocabulary';
import { type ReactNode, useState } from 'react';
import { useConnections } from '../../../data/redress/directory.ts';
import { queue, send } from '../../../data/redress/redress.ts';
import { useDraft } from '../../../data/redress/use-draft.ts';
import { today } from '../../../data/today.ts';
import { useNavigator } from '../../../navigation/routes.ts';
import { Button } from '../../../ui/button.tsx';
import { Section } from '../../../ui/layout.tsx';
import { Notice } from '../../../ui/notice.tsx';
import { Page, Screen } from '../../../ui/screen.tsx';
import { ConfirmSheet } from '../../../ui/sheet.tsx';
import { Text } from '../../../ui/text.tsx';
import { TextField } from '../../../ui/text-field.tsx';
import { toast } from '../../../ui/toast.tsx';
import { EvidenceChecklist } from '../../guidance/evidence-checklist.tsx';
import { FormDeadline } from '../../guidance/form-deadline.tsx';
import { BodyContacts } from '../body-contacts.tsx';
import { DeleteRequest } from '../delete-request.tsx';
import { SavedMark } from '../saved-mark.tsx';
import { strings as redress } from '../strings.ts';
import { AttachmentPicker } from './attachment-picker.tsx';
import { BodyChoice } from './body-choice.tsx';
import { Consents, type Given } from './consents.tsx';
import { DraftFields } from './draft-fields.tsx';
import { formErrors, type Passcodes } from './form-errors.ts';
import { strings } from './strings.ts';
import { useFields } from './use-fields.ts';

export function RequestForm({ request, isNew }: { request: StoredRequest; isNew: boolean }): ReactNode {
  const t = strings.useT();
  const navigator = useNavigator();
  const connections = useConnections();
  const editor = useDraft(request);
  const { draft, attachments, bodyId } = editor.value;
  const body = bodyOrGeneral(bodyId);
  const situation = situationOfDraft(draft, body.id, today());
  const connected = connections?.connected.includes(body.id) ?? false;

  // Neither is ever saved with the draft. A consent holds for one recipient, so another body or mode clears it.
  const [passcodes, setPasscodes] = useState<Passcodes>({ passcode: '', passcodeAgain: '' });
  const recipient = `${body.id} ${connections?.practice}`;
  const [consented, setConsented] = useState<{ recipient: string; given: Given }>();
  const given = consented?.recipient === recipient ? consented.given : {};
  const fields = useFields(formErrors(draft, given, passcodes));
  const [warning, setWarning] = useState(false);
  const [busy, setBusy] = useState(false);

  async function submit(): Promise<void> {
    setBusy(true);
    try {
      const consents = {
        ...given,
        health: draft.hasHealthDetails || undefined,
        version: CONSENT_VERSION,
        at: new Date().toISOString(),
      };
      editor.edit(() => ({}));
      await editor.save();
      await queue.submit(request.localId, {
        form: { ...formOf(draft, today()), consents },
        proof: proofOf(passcodes.passcode),
        bodyId: body.id,
        practice: connections?.practice ?? false,
      });
      void send('due');
      navigator.replace('Request', { id: request.localId, unlisted: { justSent: true } });
    } catch {
      toast(t('submitFailed'));
      setBusy(false);
    }
  }

  async function writeWithdrawal(): Promise<void> {
    editor.edit(() => ({}));
    await editor.save();
    navigator.push('Letter', { kind: 'withdrawal', request: request.localId });
  }

  function check(): unknown {
    return fields.check() && (sensitiveNumbersIn(draft).length > 0 ? setWarning(true) : submit());
  }

  const passcodeField = (name: keyof Passcodes): ReactNode => (
    <TextField
      label={t(name)}
      hint={name === 'passcode' ? t('passcodeHint') : undefined}
      secureTextEntry
      autoComplete="off"
      autoCapitalize="none"
      value={passcodes[name]}
      onChangeText={(text) => setPasscodes({ ...passcodes, [name]: text })}
      {...fields.of(name)}
    />
  );

  return (
    <Screen
      title={t('title')}
      actions={editor.saving === 'saved' && <SavedMark />}
      footer={
        <>
          {editor.saving === 'failed' && <Notice tone="danger" text={t('saveFailed')} />}
          {connected && <Button label={t('submit')} busy={busy} onPress={check} />}
        </>
      }
    >
      <Page>
        {request.problem?.code === 'refused' && (
          <Notice tone="danger" text={redress.t('refused', { message: request.problem.message ?? '' })} />
        )}
        {connections?.practice && <Notice tone="caution" text={redress.t('practiceAhead')} />}
        {connections !== undefined && !connected && (
          <Notice tone="caution" text={t(connections ? 'notConnected' : 'connectionUnknown')} />
        )}
        <DraftFields
          draft={draft}
          fields={fields}
          onChange={(change) => editor.edit((value) => ({ draft: { ...value.draft, ...change } }))}
          deadline={<FormDeadline answers={situation} onLetter={writeWithdrawal} />}
          attachments={
            <>
              <EvidenceChecklist
                answers={situation}
                onChange={(gathered) =>
                  editor.edit(({ draft: now }) => ({ draft: { ...now, answers: { ...now.answers, gathered } } }))
                }
              />
              <Section title={t('attachments')}>
                <Text variant="detail" color="muted">
                  {t('attachmentsHint')}
                </Text>
                <AttachmentPicker
                  attachments={attachments}
                  limit={MAX_ATTACHMENTS}
                  onBusy={setBusy}
                  onChange={(change) => editor.edit((value) => ({ attachments: change(value.attachments) }))}
                />
              </Section>
            </>
          }
        />
        <BodyChoice body={body} onChange={(id) => editor.edit(() => ({ bodyId: id }))} />
        {connected ? (
          <>
            <Section title={t('passcodeTitle')} gap={16}>
              {passcodeField('passcode')}
              {passcodeField('passcodeAgain')}
            </Section>
            <Consents
              body={body}
              withHealth={draft.hasHealthDetails}
              given={given}
              fields={fields}
              onChange={(next) => setConsented({ recipient, given: next })}
            />
          </>
        ) : (
          <BodyContacts body={body} />
        )}
        {(!isNew || editor.saving === 'saved') && <DeleteRequest request={{ ...request, attachments }} />}
      </Page>
      {warning && (
        <ConfirmSheet
          destructive
          title={t('sensitiveTitle')}
          message={t('sensitive')}
          confirmLabel={t('sendAnyway')}
          onConfirm={submit}
          onClose={() => setWarning(false)}
        />
      )}
    </Screen>
  );
}
