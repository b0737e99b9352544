import type { Body } from '@consumer-safety/core/redress/bodies';
import { type ComponentProps, memo, type ReactNode } from 'react';
import { defineStrings, useLanguage } from '../../../i18n/strings.ts';
import { Checkbox } from '../../../ui/checkbox.tsx';
import { Block, Section } from '../../../ui/layout.tsx';
import { Text } from '../../../ui/text.tsx';
import type { Fields } from './use-fields.ts';

// A change to any of these texts needs a new CONSENT_VERSION.
const strings = defineStrings('consents', {
  title: ['개인정보 동의', 'Consents'],
  collection: ['[필수] 개인정보 수집·이용에 동의해요', '[Required] I consent to the collection and use of my data'],
  provision: ['[필수] 개인정보 제3자 제공에 동의해요', '[Required] I consent to my data being given to this body'],
  health: [
    '[필수] 건강 정보의 처리와 제공에 동의해요',
    '[Required] I consent to my health details being used and given',
  ],
  recipient: ['받는 곳: {{body}}', 'Recipient: {{body}}'],
  collectionPurpose: [
    '목적: 신청서 작성과 전달, 진행 상황 조회',
    'Purpose: to write and deliver the request, and to follow it',
  ],
  bodyPurpose: [
    '받는 곳의 목적: 소비자 상담, 피해구제와 분쟁조정',
    'Its purpose: consumer counselling, redress and mediation',
  ],
  items: [
    '항목: 이름, 연락처, 구입 내역, 신청 내용, 첨부 파일, 대신 신청하면 그 사람의 이름과 관계',
    "Items: name, contact, purchase details, the request, attachments and, if you file for another, that person's name and relation",
  ],
  healthItems: [
    '민감정보 항목: 신청 내용과 첨부 파일에 담긴 건강 정보',
    'Sensitive items: the health details in the request and its attachments',
  ],
  keptHere: [
    '보유 기간: 이 기기에서 삭제할 때까지. 앱의 서버에는 저장하지 않아요',
    "Kept: on this device until you delete it. The app's server stores nothing",
  ],
  keptThere: [
    '보유 기간: 받는 곳이 개인정보 처리방침에 정해 공개한 기간',
    'Kept: for the period in the privacy policy that the recipient publishes',
  ],
  refusal: [
    '동의하지 않을 수 있어요. 그러면 앱으로는 신청할 수 없고, 기관에 직접 문의할 수 있어요.',
    'You may refuse. You then cannot file through the app, but can still contact the body yourself.',
  ],
});

export type ConsentKind = 'collection' | 'provision' | 'health';
export type Given = Partial<Record<ConsentKind, boolean>>;

const TERMS = {
  collection: ['collectionPurpose', 'items', 'keptHere', 'refusal'],
  provision: ['recipient', 'bodyPurpose', 'items', 'keptThere', 'refusal'],
  health: ['recipient', 'bodyPurpose', 'healthItems', 'keptThere', 'refusal'],
} as const;

// The law asks that these stand out.
const PROMINENT: readonly string[] = ['recipient', 'bodyPurpose', 'healthItems', 'keptHere', 'keptThere'];

interface ConsentProps extends Omit<ComponentProps<typeof Checkbox>, 'label'> {
  kind: ConsentKind;
  body: Body;
}

const Terms = memo(function Terms({ kind, body }: Pick<ConsentProps, 'kind' | 'body'>): ReactNode {
  const t = strings.useT();
  const language = useLanguage();
  return (
    <Block gap={4}>
      {TERMS[kind].map((term) => (
        <Text
          key={term}
          variant="detail"
          strong={PROMINENT.includes(term)}
          color={PROMINENT.includes(term) ? 'ink' : 'muted'}
        >
          {t(term, { body: body.name[language] })}
        </Text>
      ))}
    </Block>
  );
});

/** One consent: its terms, and its own box. */
export function Consent({ kind, body, ...box }: ConsentProps): ReactNode {
  return (
    <>
      <Terms kind={kind} body={body} />
      <Checkbox label={strings.useT()(kind)} {...box} />
    </>
  );
}

interface ConsentsProps {
  body: Body;
  withHealth: boolean;
  given: Given;
  fields: Fields;
  onChange(given: Given): void;
}

export function Consents({ body, withHealth, given, fields, onChange }: ConsentsProps): ReactNode {
  const t = strings.useT();
  const kinds: ConsentKind[] = withHealth ? ['collection', 'provision', 'health'] : ['collection', 'provision'];
  return (
    <Section title={t('title')}>
      {kinds.map((kind) => (
        <Consent
          key={kind}
          kind={kind}
          body={body}
          checked={given[kind] ?? false}
          {...fields.of(`consents.${kind}`)}
          onChange={(checked) => onChange({ ...given, [kind]: checked })}
        />
      ))}
    </Section>
  );
}
