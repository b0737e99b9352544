import { extensionOf } from '@consumer-safety/core/redress/attachment';
import { bodyOrGeneral } from '@consumer-safety/core/redress/bodies';
import { reopened } from '@consumer-safety/core/redress/hand-off';
import type { Attachment, StoredRequest } from '@consumer-safety/core/redress/stored-request';
import type { ReactNode } from 'react';
import { changeRequest } from '../../../data/redress/request-store.ts';
import { useLanguage } from '../../../i18n/strings.ts';
import { useNavigator } from '../../../navigation/routes.ts';
import { keptFiles } from '../../../platform/kept-files';
import { saveFile } from '../../../platform/save-file';
import { Button } from '../../../ui/button.tsx';
import { Block, Section } from '../../../ui/layout.tsx';
import { Text } from '../../../ui/text.tsx';
import { BodyContacts } from '../body-contacts.tsx';
import { RunningDeadline } from '../case/running-deadline.tsx';
import { CopyFields } from './copy-fields.tsx';
import { SaveCaseFile } from './save-case-file.tsx';
import { strings } from './strings.ts';

/** Named by its number in the case file: a label is the person's own text, and may be no name for a file. */
async function saveOriginal({ file, mime }: Attachment, index: number): Promise<void> {
  await saveFile(`attachment-${index + 1}.${extensionOf(mime)}`, await keptFiles.read(file), mime);
}

/** All that a person needs to file a prepared request themselves. */
export function HandOff({ request }: { request: StoredRequest }): ReactNode {
  const t = strings.useT();
  const language = useLanguage();
  const navigator = useNavigator();
  const body = bodyOrGeneral(request.bodyId);

  async function edit(): Promise<void> {
    await changeRequest(request.localId, reopened);
    navigator.replace('RequestForm', { id: request.localId });
  }

  return (
    <>
      <Block tone="caution" role="status">
        <Text variant="heading" color="caution">
          {t('notFiled')}
        </Text>
        <Text>{t('notFiledHint', { body: body.name[language] })}</Text>
      </Block>
      <RunningDeadline request={request} />
      <Section title={t('saveStep')}>
        <Text variant="detail" color="muted">
          {t('saveHint')}
        </Text>
        <SaveCaseFile request={request} />
        {request.attachments.map((attachment, index) => (
          <Button
            key={attachment.file}
            small
            kind="plain"
            label={t('saveOriginal', { name: attachment.label })}
            onPress={() => saveOriginal(attachment, index)}
          />
        ))}
      </Section>
      <Section title={t('fileStep')}>
        <BodyContacts body={body} />
      </Section>
      <Section title={t('copyStep')}>
        <CopyFields draft={request.draft} />
        <Button small kind="plain" label={t('change')} onPress={edit} />
      </Section>
    </>
  );
}
