import { defineStrings } from '../../../i18n/strings.ts';

export const strings = defineStrings('caseClock', {
  next: ['다음 단계', 'What happens next'],
  counselling: [
    '상담원의 답변을 기다려요. 상담은 정해진 기한을 확인하지 못했어요. 해결되지 않으면 피해구제를 신청할 수 있어요.',
    'A counsellor will reply. We know of no legal time limit for counselling. If it settles nothing, you can ask for redress.',
  ],
  waiting: [
    '기관이 내용을 검토하고 연락해요. 언제까지인지는 기관에 물어보세요.',
    'The body looks at your case and contacts you. Ask it how long that takes.',
  ],
  settling: [
    '기관이 사실을 확인하고 합의를 권고해요. 피해구제는 접수하고 {{days}}일 안에 합의되지 않으면 분쟁조정으로 넘어가요.',
    'The body looks into the facts and recommends a settlement. A redress request not settled within {{days}} days goes on to mediation.',
  ],
  deciding: [
    '위원회가 조정안을 내요. 법으로 정한 기간은 {{days}}일이에요.',
    'The committee proposes a decision. The law gives it {{days}} days.',
  ],
  mayTakeLonger: [
    '기관이 알리고 기간을 늘리거나, 기간을 더 늦게부터 셀 수 있어요.',
    'The body may extend this with notice, or count it from a later day.',
  ],
  expectedBy: ['{{day}}까지 예상', 'Expected by {{day}}'],
  bodyLate: [
    '예상한 날이 지났어요. 기관에 진행 상황을 물어보세요.',
    'That day has passed. Ask the body where things stand.',
  ],

  answer: ['조정 결정에 답해 주세요', 'Answer the decision'],
  by: ['{{day}}까지', 'By {{day}}'],
  daysLeft: ['{{days}}일 남았어요', '{{days}} days left'],
  oneDayLeft: ['하루 남았어요', '1 day left'],
  lastDay: ['오늘이 마지막 날이에요', 'Today is the last day'],
  passed: ['기한이 지난 것 같아요', 'The day seems to have passed'],
  askNow: ['지금 기관에 연락해 확인해 보세요.', 'Contact the body now to check.'],
  accepts: [
    '답하지 않으면 수락한 것으로 봐요. 받아들이지 않으려면 기한 안에 기관에 알려야 해요.',
    'At this body, silence means that you accept. To refuse, you must tell it in time.',
  ],
  refuses: [
    '답하지 않으면 거부한 것으로 봐요. 받아들이려면 기한 안에 기관에 알려야 해요.',
    'At this body, silence means that you refuse. To accept, you must tell it in time.',
  ],
  'not-stated': [
    '답하지 않을 때 어떻게 되는지는 확인하지 못했어요. 기관에 물어보고 기한 안에 답하세요.',
    'We could not confirm what silence means at this body. Ask it, and answer in time.',
  ],
  counted: [
    '결정을 받은 날부터 {{days}}일이에요. 결정이 기록된 날부터 셌으니, 결정서의 날짜를 확인하세요.',
    'You have {{days}} days from receiving the decision. We counted from its day on the timeline, so check the notice.',
  ],
  binding: [
    '양쪽이 수락하면 재판상 화해와 같은 효력이 있어요. 사업자가 거부하면 법원으로 갈 수 있어요.',
    'Accepted by both sides, it has the force of a court settlement. If the seller refuses, you can go to court.',
  ],
  answerThere: [
    '답은 결정서에 적힌 방법으로 기관에 직접 보내세요. 앱으로는 보낼 수 없어요.',
    'Give your answer to the body itself, as its notice says. The app cannot send it.',
  ],
  remind: ['기한 전에 알려 주세요', 'Remind me before then'],
  reminderTitle: ['조정 결정에 답할 기한이 다가와요', 'The day to answer a decision is near'],
  notification: [
    '기한이 다가오면 오전 9시(한국 시간)에 알려 드릴게요.',
    'We will remind you at 9:00, Korean time, as it nears.',
  ],
  calendar: ['내려받은 파일을 열면 달력에 알림이 생겨요.', 'Open the downloaded file to add it to your calendar.'],
  refused: [
    '알림이 꺼져 있어요. 기기 설정에서 허용해 주세요.',
    'Notifications are off. Allow them in your device’s settings.',
  ],
  general: ['일반적인 정보예요. {{article}}, {{day}} 기준.', 'General information. {{article}}, as of {{day}}.'],

  documentsAsked: ['기관이 서류를 요청했어요', 'The body asked for documents'],
  sendThere: [
    '기관이 알려 준 방법으로 직접 보내고, 보낸 뒤에 기록해 주세요.',
    'Send them as the body told you, then add an update.',
  ],
  documents: ['추가 서류', 'Further documents'],
  documentsHint: [
    '한 번에 5개까지 보낼 수 있어요. 보내기를 누르기 전에는 기관에 가지 않아요.',
    'Up to 5 files at a time. Nothing goes to the body until you send it.',
  ],
  sendDocuments: ['서류 보내기', 'Send the documents'],
  sentAt: ['{{time}}에 보냄', 'Sent {{time}}'],
  documentsSent: ['서류를 보냈어요.', 'The documents were sent.'],
  documentsUnsent: [
    '기관의 답을 받지 못해서 아직 보낸 것이 아니에요. 파일은 그대로 있으니 연결을 확인하고 다시 보내 주세요.',
    'No answer came, so these do not count as sent. They are kept here: check your connection and send them again.',
  ],
  documentGone: [
    '"{{message}}" 파일이 없어요. 삭제하고 다시 첨부해 주세요.',
    '"{{message}}" is missing. Remove it, and attach it again.',
  ],
  healthInFiles: ['이 서류에 건강에 관한 내용이 있어요', 'These include health details'],
  owedDocuments: ['서류 요청', 'Documents needed'],

  toRedress: ['피해구제로 이어서 신청', 'Turn this into a redress request'],
  toRedressDetail: ['쓴 내용과 첨부 파일을 그대로 가져가요', 'What you wrote and attached carries over'],
  letterDetail: ['신청만으로는 계약이 철회되지 않아요', 'A request alone does not withdraw you from a contract'],
});
