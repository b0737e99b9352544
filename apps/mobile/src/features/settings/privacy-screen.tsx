import type { ReactNode } from 'react';
import { defineStrings } from '../../i18n/strings.ts';
import { Section } from '../../ui/layout.tsx';
import { Page, Screen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { strings as settings } from './strings.ts';

const strings = defineStrings('privacy', {
  stays: ['기기 안에만 있어요', 'Stays on this device'],
  staysText: [
    '북마크, 내 제품, 작성 중인 신청서, 챗봇에 쓴 문장은 이 기기에만 저장돼요. 계정도 이용 분석도 없어요.',
    'Bookmarks, your products, drafts and what you write to the chatbot are kept only here. There is no account and no analytics.',
  ],
  sent: ['검색할 때 보내요', 'Sent when you search'],
  sentText: [
    '검색어, 관심 분야, 바코드와 인증번호는 이 앱의 서버로 보내요. 누구인지 알 수 있는 값은 붙이지 않고 기록도 남기지 않아요. 바코드와 인증번호는 조회 기관에 전달될 수 있어요. 전화번호, 주민등록번호, 카드번호, 차량번호, 이메일은 보내기 전에 지워요.',
    "Search terms, interests, barcodes and certificate numbers go to this app's server, with no identifier and no log. A code may be passed on to a registry. Phone, resident, card and plate numbers and e-mail addresses are removed first.",
  ],
  filed: ['신청할 때만 보내요', 'Sent only when you file'],
  filedText: [
    '이름과 연락처, 신청 내용, 첨부 파일은 동의한 기관에만 전달돼요. 이 앱의 서버는 전달만 하고 저장하지 않아요. 사진의 위치 정보는 미리 지워요.',
    "Your name, contact, request and attachments go only to the body that you consented to. This app's server passes them on and stores nothing. Location data is removed from photos.",
  ],
});

const PARTS = ['stays', 'sent', 'filed'] as const;

export function PrivacyScreen(): ReactNode {
  const t = strings.useT();
  return (
    <Screen title={settings.t('privacy')}>
      <Page>
        {PARTS.map((part) => (
          <Section key={part} title={t(part)}>
            <Text>{t(`${part}Text`)}</Text>
          </Section>
        ))}
      </Page>
    </Screen>
  );
}
