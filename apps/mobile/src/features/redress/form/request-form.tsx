import { situationOfDraft } from '@consumer-safety/core/guidance/draft-situation';
import { MAX_ATTACHMENTS } from '@consumer-safety/core/redress/attachment';
import { bodyOrGeneral } from '@consumer-safety/core/redress/bodies';
import { prepared } from '@consumer-safety/core/redress/hand-off';
import { proofOf } from '@consumer-safety/core/redress/passcode';
import { formOf, mayHoldHealthDetails, sensitiveNumbersIn } from '@consumer-safety/core/redress/read-draft';
import type { StoredRequest } from '@consumer-safety/core/redress/stored-request';
import { CONSENT_VERSION } from '@consumer-safety/core/redress/vocabulary';
import { type ReactNode, useState } from 'react';
import { useConnections } from '../../../data/redress/directory.ts';
import { queue, send } from '../../../data/redress/redress.ts';
import { changeRequest } from '../../../data/redress/request-store.ts';
import { useDraft } from '../../../data/redress/use-draft.ts';
import { today } from '../../../data/today.ts';
import { useNavigator } from '../../../navigation/routes.ts';
import { notifications } from '../../../platform/notifications';
import { Button } from '../../../ui/button.tsx';
import { Checkbox } from '../../../ui/checkbox.tsx';
import { Section } from '../../../ui/layout.tsx';
import { Notice } from '../../../ui/notice.tsx';
import { Page, Screen } from '../../../ui/screen.tsx';
import { ConfirmSheet } from '../../../ui/sheet.tsx';
import { Text } from '../../../ui/text.tsx';
import { TextField } from '../../../ui/text-field.tsx';
import { toast } from '../../../ui/toast.tsx';
import { TypingFirst } from '../../../ui/typing-first.tsx';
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
  const reachable = connections?.connected.includes(body.id) ?? false;
  const [filesItself, setFilesItself] = useState(false);
  const connected = reachable && !filesItself;

  // Neither is ever saved with the draft. A consent holds for one recipient, so another body or mode clears it.
  const [passcodes, setPasscodes] = useState<Passcodes>({ passcode: '', passcodeAgain: '' });
  const recipient = `${body.id} ${connections?.practice}`;
  const [consented, setConsented] = useState<{ recipient: string; given: Given }>();
  const given = consented?.recipient === recipient ? consented.given : {};
  const fields = useFields(() => formErrors(draft, connected ? { consents: given, passcodes } : undefined));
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
      // Now is when a person sees why the app would notify them.
      notifications.askPermission().catch(() => undefined);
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

  async function prepare(): Promise<void> {
    editor.edit(() => ({}));
    await editor.save();
    await changeRequest(request.localId, prepared);
    navigator.replace('Request', { id: request.localId });
  }

  const finish = connected ? submit : prepare;

  function check(): unknown {
    return fields.check() && (sensitiveNumbersIn(draft).length > 0 ? setWarning(true) : finish());
  }

  const passcodeField = (name: keyof Passcodes): ReactNode => (
    <TextField
      label={t(name)}
      hint={name === 'passcode' ? t('passcodeHint') : undefined}
      secureTextEntry
      autoComplete="off"
      autoCapitalize="none"
      value={passcodes[name]}
      onChangeText={(text) => setPasscodes((typed) => ({ ...typed, [name]: text }))}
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
          {connections !== undefined && (
            <Button label={t(connected ? 'submit' : 'prepare')} busy={busy} onPress={check} />
          )}
        </>
      }
    >
      <TypingFirst>
        <Page>
          {request.problem?.code === 'refused' && (
            <Notice tone="danger" text={redress.t('refused', { message: request.problem.message ?? '' })} />
          )}
          {connections?.practice && connected && <Notice tone="caution" text={redress.t('practiceAhead')} />}
          {connections !== undefined && !reachable && (
            <Notice tone="caution" text={t(connections ? 'notConnected' : 'connectionUnknown')} />
          )}
          <DraftFields
            draft={draft}
            fields={fields}
            asksAboutHealth={connected && !draft.hasHealthDetails && mayHoldHealthDetails(draft, body.id)}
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
          {reachable && <Checkbox label={t('fileMyself')} checked={filesItself} onChange={setFilesItself} />}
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
      </TypingFirst>
      {warning && (
        <ConfirmSheet
          destructive
          title={t('sensitiveTitle')}
          message={t('sensitive')}
          confirmLabel={t(connected ? 'sendAnyway' : 'prepareAnyway')}
          onConfirm={finish}
          onClose={() => setWarning(false)}
        />
      )}
    </Screen>
  );
}
