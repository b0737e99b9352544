import { defineStrings } from '../../i18n/strings.ts';

export const strings = defineStrings('redress', {
  title: ['피해구제', 'Redress'],
  headline: ['산 물건이나 서비스에\n문제가 있나요?', 'A problem with something you paid for?'],
  notWithdrawal: [
    '상담이나 피해구제를 신청해도 계약이 철회되지는 않아요. 철회 기간이 지나기 전에 판매자에게 먼저 글로 알리세요.',
    'Filing a request does not withdraw you from a contract. Tell the seller in writing first, before the withdrawal period ends.',
  ],
  newRequest: ['신청서 쓰기', 'Write a request'],
  newRequestDetail: ['상담 또는 피해구제', 'Counselling or redress'],
  myRequestsDetail: ['작성 중인 글과 진행 상황', 'Drafts and progress'],
  similarCases: ['다른 사람들의 사례 보기', "Read other people's cases"],
  call: ['{{phone}} 전화하기', 'Call {{phone}}'],
  interpreterOf: ['한국소비자원의 외국인 상담 전화', "The Korea Consumer Agency's line for foreigners"],
  interpreter: ['외국어 상담 {{phone}}', 'With an interpreter: {{phone}}'],
  openSite: ['기관 누리집 열기', "Open the body's website"],
  practice: ['연습: 실제로 접수된 것은 없어요.', 'Practice: nothing was filed.'],
  practiceAhead: [
    '연습 모드예요. 제출해도 실제 기관에는 접수되지 않아요.',
    'Practice: nothing will be filed with a real body.',
  ],

  draft: ['작성 중', 'Draft'],
  queued: ['전송 대기', 'Queued'],
  prepared: ['준비됨, 미접수', 'Prepared, not filed'],
  submitted: ['제출됨', 'Submitted'],
  received: ['접수됨', 'Received'],
  in_progress: ['처리 중', 'In progress'],
  closed: ['종결', 'Closed'],
  rejected: ['반려', 'Rejected'],
  documents_requested: ['서류 요청', 'Documents requested'],
  mediation: ['분쟁조정', 'Mediation'],
  decision: ['조정 결정, 답변 필요', 'Decision awaiting your answer'],
  selfTracked: ['직접 기록', 'Kept by you'],
  practiceBadge: ['연습', 'Practice'],
  untitled: ['제목 없는 신청', 'Untitled request'],
  emptyTitle: ['아직 신청 내역이 없어요', 'No requests yet'],
  emptyHint: [
    '상담이나 피해구제를 신청하면 여기에서 진행 상황을 볼 수 있어요.',
    'When you ask for counselling or redress, you can follow it here.',
  ],
  refreshFailed: ['최신 상태를 확인하지 못했어요.', 'Could not get the latest status.'],

  request: ['신청 내역', 'Request'],
  gone: ['이 기기에 없는 신청이에요', 'This request is not on this device'],
  goneHint: ['접수번호와 비밀번호로 다시 불러올 수 있어요.', 'You can add a filed case by its number and passcode.'],
  filed: ['신청을 보냈어요', 'Your request was sent'],
  notSentYet: ['아직 보내지 못했어요', 'Not sent yet'],
  sending: ['보내는 중 {{percent}}%', 'Sending {{percent}}%'],
  queuedHint: [
    '이 기기에 저장했어요. 연결되면 자동으로 보내요. 접수번호가 나와야 접수된 거예요.',
    'It is saved on this device and goes as soon as there is a connection. It is filed only once you see a case number.',
  ],
  mayHaveArrived: [
    '기관에 도착했을 수도 있지만 답을 받지 못했어요. 다시 보내도 두 번 접수되지는 않아요.',
    'It may have arrived, but no answer came back. Sending it again cannot file it twice.',
  ],
  cancelling: [
    '취소하는 중이에요. 기관에 도착하지 않은 것이 확인되면 작성 중으로 돌아가요.',
    'Cancelling. It returns to a draft once the body confirms that it did not arrive.',
  ],
  refused: ['기관이 받지 않았어요: {{message}}', 'The body did not accept it: {{message}}'],
  'missing-file': [
    '첨부 파일 "{{message}}"이(가) 없어서 보내지 못했어요. 전송을 취소하고 다시 첨부해 주세요.',
    'The attachment "{{message}}" is missing, so nothing was sent. Cancel, and attach it again.',
  ],
  'missing-passcode': [
    '이 기기에 비밀번호 정보가 없어서 보낼 수 없어요. 전송을 취소하고 다시 제출해 주세요.',
    'This device no longer has the passcode, so it cannot be sent. Cancel, and submit it again.',
  ],
  'already-filed': [
    '기관에 이미 접수되어 있지만 이 기기에서는 열 수 없어요. 다시 신청하지 말고 기관에 접수번호를 문의해 주세요.',
    'The body already has this request, but this device cannot open it. Do not file it again: ask the body for the case number.',
  ],
  'other-backend': [
    '연습용 서버와 실제 서버 사이에는 신청을 주고받지 않아요. 이 신청은 지금의 서버로 보내지 않아요.',
    'Practice and real requests are never mixed, so this one is not sent to the current server.',
  ],
  'no-access': [
    '이 기기에서는 조회 권한이 없어요. 접수번호와 비밀번호로 다시 불러와 주세요.',
    'This device can no longer follow the case. Add it again with its number and passcode.',
  ],
  sendNow: ['지금 보내기', 'Send now'],
  cancelSending: ['전송 취소', 'Cancel sending'],
  tooLate: ['이미 접수되어 취소하지 못했어요.', 'It had already been filed, so it could not be cancelled.'],
  continueDraft: ['이어서 쓰기', 'Continue the draft'],
  caseNumber: ['접수번호', 'Case number'],
  body: ['접수 기관', 'Receiving body'],
  copy: ['접수번호 복사', 'Copy the case number'],
  saveReceipt: ['접수증 저장', 'Save a receipt'],
  receiptHint: [
    '휴대전화를 잃어버려도 접수번호와 비밀번호가 있으면 조회할 수 있어요. 접수증에 비밀번호는 적지 않아요.',
    'With the case number and your passcode you can follow the case even if this phone is lost. The receipt leaves the passcode out.',
  ],
  result: ['처리 결과', 'Result'],
  timeline: ['진행 상황', 'Progress'],
  due: ['기한 {{day}}', 'Due {{day}}'],
  checkedAt: ['{{time}}에 확인했어요', 'Checked {{time}}'],
  whatYouSent: ['신청 내용', 'Your request'],
  delete: ['이 기기에서 삭제', 'Delete from this device'],
  deleteDraft: [
    '작성한 내용, 첨부 파일과 이 신청에서 쓴 통지서를 지워요. 되돌릴 수 없어요.',
    'This deletes what you wrote, its attachments and its letter. It cannot be undone.',
  ],
  deleteOwn: [
    '사건은 기관에서 계속 진행돼요. 직접 적은 기록, 첨부 파일과 통지서는 되살릴 수 없어요.',
    'The case stays open at the body. Your own timeline, the attachments and the letter cannot be brought back.',
  ],
  deleteFiled: [
    '사건은 기관에서 계속 진행돼요. 다시 보려면 접수번호와 비밀번호가 필요해요.',
    'The case stays open at the body. You will need its number and passcode to see it again.',
  ],

  addCase: ['접수번호로 불러오기', 'Add a case by number'],
  addCaseHint: [
    '다른 기기에서 낸 신청도 접수번호와 비밀번호로 볼 수 있어요.',
    'Follow a request from another phone with its case number and passcode.',
  ],
  passcode: ['비밀번호', 'Passcode'],
  track: ['조회하기', 'Track'],
  needNumber: ['접수번호를 적어 주세요.', 'Enter the case number.'],
  passcodeLength: ['비밀번호는 6~12자예요.', 'A passcode has 6 to 12 characters.'],
  wrong: [
    '접수번호나 비밀번호가 맞지 않아요. 남은 횟수: {{tries}}',
    'The case number or the passcode is wrong. Tries left: {{tries}}',
  ],
  locked: [
    '다섯 번 틀려서 조회가 잠겼어요. {{minutes}}분 뒤에 다시 해 주세요.',
    'Tracking is locked after five wrong tries. Try again in {{minutes}} min.',
  ],
  'no-body': [
    '앱으로 낸 신청의 접수번호는 kca-처럼 기관 약자로 시작해요. 기관에 직접 낸 신청은 그 기관에서 조회해 주세요. 남은 횟수: {{tries}}',
    'The number of a case filed through the app starts with its body, such as kca-. For a case that you filed yourself, ask the body. Tries left: {{tries}}',
  ],
  trackFailed: [
    '기관에 연결하지 못했어요. 횟수에는 포함되지 않아요.',
    'The body could not be reached. This does not count as a try.',
  ],
  trackNotConnected: [
    '이 기관은 앱에 연결되어 있지 않아요. 기관에 직접 문의해 주세요.',
    'This body is not connected to the app. Please ask it directly.',
  ],
});
