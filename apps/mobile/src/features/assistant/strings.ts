import { defineStrings } from '../../i18n/strings.ts';

export const strings = defineStrings('assistant', {
  title: ['챗봇', 'Chatbot'],
  greeting: [
    '리콜, 인증, 환불에 대해 물어보세요. 이 앱의 자료와 정해진 안내로만 답하고, 법률 판단은 하지 않아요. 쓴 문장은 이 기기 밖으로 보내지 않아요.',
    "Ask about recalls, certification or refunds. I answer only from this app's content and fixed help, and give no legal rulings. Your sentences stay on this device.",
  ],
  standing: ['다쳤거나 위험하면 먼저 119에 전화하세요.', 'If anyone is hurt or in danger, call 119 first.'],
  field: ['질문을 적어 주세요', 'Type your question'],
  send: ['보내기', 'Send'],
  clear: ['대화 지우기', 'Clear the conversation'],
  check: ['리콜 확인', 'Check recall'],
  form: ['피해 신청', 'File complaint'],
  requests: ['신청 조회', 'Track request'],
  search: ['검색하기', 'Search'],
  guide: ['환불 도움 받기', 'Help with a refund'],
  advice: ['할 일 보기', 'See what to do'],
  deadline: ['기한 계산하기', 'Count the deadline'],
  gym: ['환급액 계산하기', 'Estimate the refund'],
  letter: ['통지서 쓰기', 'Write a letter'],
  refundLetter: ['환불 요청서 쓰기', 'Write a refund letter'],
  general: ['일반적인 정보이고 법률 판단이 아니에요.', 'General information, not a ruling.'],
  call: ['{{phone}} 전화하기', 'Call {{phone}}'],
  emergency: ['먼저 이렇게 하세요', 'Do this first'],
  personal: [
    '주민등록번호나 전화번호 같은 개인정보는 여기에 적지 마세요. 저장하거나 보내지 않고 지웠어요.',
    'Please do not type a resident number, phone number or the like here. It was removed, and neither kept nor sent.',
  ],
  removed: ['(개인정보를 지웠어요)', '(personal details removed)'],
  readAs: ['"{{text}}"(으)로 읽었어요.', 'I read that as "{{text}}".'],
  code: ['리콜과 인증을 확인해 드릴게요.', 'Here is the check for recalls and certification.'],
  openCheck: ['확인 결과 보기', 'See the result'],
  recall: [
    '"{{q}}" 관련 공고예요. 모델명과 일련번호, 제조번호, 날짜를 내 제품과 비교해 보세요.',
    'These notices match "{{q}}". Compare the model, serial number, lot and date with yours.',
  ],
  other: ['"{{q}}" 관련 자료예요.', 'Here is what I have on "{{q}}".'],
  noRecall: [
    '아래 출처에서는 "{{q}}" 공고를 찾지 못했어요. 문제가 없다는 뜻은 아니니 다른 이름이나 바코드로도 확인해 보세요.',
    'I found no notice for "{{q}}" in the sources below. That is not an all-clear: try another name, or the barcode.',
  ],
  noOther: ['"{{q}}"에 대한 자료가 없어요.', 'I have nothing on "{{q}}".'],
  offline: [
    '서버에 연결하지 못해 저장된 항목만 찾아봤어요.',
    'The server could not be reached, so only saved items were searched.',
  ],
  ifUrgent: [
    '제가 잘못 알아들었을 수 있어요. 다쳤거나 위험하면 119에, 사기나 위협이면 112에 먼저 전화하세요.',
    'I may have misunderstood. If anyone is hurt or in danger, call 119 first. For a scam or a threat, call 112.',
  ],
  unknown: [
    '답을 찾지 못했어요. 저는 리콜과 인증 확인, 환불과 피해구제를 도와드릴 수 있어요. 검색도 해 보세요.',
    'I have no answer for that. I can help with recalls, certification, refunds and complaints. You could also try a search.',
  ],
});
