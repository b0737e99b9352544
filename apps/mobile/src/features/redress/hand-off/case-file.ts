import { situationOfDraft } from '@consumer-safety/core/guidance/draft-situation';
import { evidenceFor } from '@consumer-safety/core/guidance/evidence';
import { BLANK, SIGN_HERE } from '@consumer-safety/core/letters/compose';
import type { Block, Paper } from '@consumer-safety/core/pdf/blocks';
import { bodyOrGeneral } from '@consumer-safety/core/redress/bodies';
import { isForAnother } from '@consumer-safety/core/redress/read-draft';
import { filesOf, type StoredRequest } from '@consumer-safety/core/redress/stored-request';
import type { Language } from '@consumer-safety/core/values/language';
import { today } from '../../../data/today.ts';
import { formatDay } from '../../../i18n/format.ts';
import type { Strings } from '../../../i18n/strings.ts';
import { keptFiles } from '../../../platform/kept-files';
import { strings as form } from '../form/strings.ts';
import { factsOf } from '../request-facts.ts';
import { strings as redress } from '../strings.ts';
import { strings } from './strings.ts';

/** The body reads Korean, so every label is Korean. An English reader gets the meaning after it. */
function labelling(language: Language) {
  const pair = (ko: string, en: string, between: string): string => (language === 'ko' ? ko : ko + between + en);
  const label = <Key extends string>({ t }: Strings<Key>, key: Key, between = '\n'): string =>
    pair(t(key, undefined, 'ko'), t(key, undefined, 'en'), between);
  return { pair, label };
}

function letterOfAuthority({ draft }: StoredRequest, language: Language): Block[] {
  const { label } = labelling(language);
  return [
    { type: 'new-page' },
    { type: 'title', text: label(strings, 'authority') },
    {
      type: 'table',
      rows: [
        [label(strings, 'principal'), draft.onBehalfOf],
        [label(strings, 'agent'), draft.applicantName],
        [label(form, 'seller'), draft.seller],
        [label(form, 'product'), draft.product],
      ],
    },
    { type: 'paragraph', text: label(strings, 'authorityText') },
    { type: 'note', text: label(strings, 'authorityNote') },
    { type: 'signature', text: `______년 ____월 ____일\n\n위임인  ${BLANK}  ${SIGN_HERE}` },
  ];
}

export async function caseFileOf(request: StoredRequest, language: Language): Promise<Paper> {
  const { draft, bodyId, caseNumber, practice } = request;
  const { pair, label } = labelling(language);
  const heading = (key: 'attached' | 'usualEvidence'): Block => ({ type: 'heading', text: label(strings, key, ' / ') });
  const english = factsOf(draft, 'en');
  const about: [string, string][] = [
    [label(redress, 'body'), bodyOrGeneral(bodyId).name.ko],
    [label(strings, 'kind'), label(form, draft.kind, ' / ')],
    [label(strings, 'writtenOn'), formatDay(today(), 'ko')],
  ];
  if (caseNumber) about.push([label(redress, 'caseNumber'), caseNumber]);
  const notes = [
    label(strings, 'paperNote'),
    practice && request.status !== 'prepared' && label(redress, 'practice'),
    draft.hasHealthDetails && label(strings, 'health', ' / '),
  ];
  const files = await Promise.all(
    filesOf(request).map(async ({ file, label: name, mime }, index) => ({
      type: 'file' as const,
      caption: strings.t('attachment', { number: index + 1, name }, 'ko'),
      failure: label(strings, 'leftOut'),
      mime,
      bytes: await keptFiles.read(file).catch(() => undefined),
    })),
  );

  return {
    title: strings.t('paperTitle', undefined, 'ko'),
    blocks: [
      { type: 'title', text: label(strings, 'paperTitle') },
      { type: 'note', text: notes.filter(Boolean).join('\n') },
      { type: 'table', rows: about },
      {
        type: 'table',
        rows: factsOf(draft, 'ko').map(([name, value], index) => [pair(name, english[index]?.[0] ?? '', '\n'), value]),
      },
      heading('attached'),
      { type: 'paragraph', text: files.map(({ caption }) => caption).join('\n') || label(strings, 'noneAttached') },
      heading('usualEvidence'),
      ...evidenceFor(situationOfDraft(draft, bodyId, today())).map(
        ({ id, text }): Block => ({
          type: 'item',
          marker: draft.answers?.gathered?.includes(id) ? '✓' : '□',
          text: pair(text.ko, text.en, '\n'),
        }),
      ),
      ...(isForAnother(draft) ? letterOfAuthority(request, language) : []),
      ...files,
    ],
  };
}
