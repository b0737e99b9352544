import { defineStrings } from '../../../i18n/strings.ts';

export const strings = defineStrings('requestForm', {
  title: ['신청서', 'Request form'],
  saved: ['자동 저장됨', 'Saved'],
  saveFailed: [
    '작성 중인 내용을 저장하지 못했어요. 기기의 저장 공간을 확인해 주세요.',
    'What you typed could not be saved. Check the free space on this device.',
  ],
  kind: ['신청 종류', 'Type of request'],
  counselling: ['상담', 'Counselling'],
  redress: ['피해구제', 'Redress'],
  counsellingHint: [
    '어떻게 하면 좋을지 조언을 받아요. 보통 첫 단계예요.',
    'Advice on what to do. This is the usual first step.',
  ],
  redressHint: [
    '기관이 사실을 조사하고 사업자에게 합의를 권고해요.',
    'The body looks into the facts and recommends a settlement.',
  ],
  purchase: ['무엇을 샀나요', 'The purchase'],
  seller: ['판매자', 'Seller'],
  product: ['상품 또는 서비스', 'Product or service'],
  purchaseDate: ['구입일', 'Purchase date'],
  dateHint: ['예: 2026. 1. 5. 또는 어제', 'Such as 2026-01-05, or yesterday'],
  amount: ['금액', 'Amount'],
  amountHint: ['예: 35,000원 또는 3만 5천원', 'In won, such as 35,000'],
  channel: ['구입 방법', 'How you bought it'],
  shop: ['매장', 'In a shop'],
  online: ['온라인', 'Online'],
  phone: ['전화 권유', 'By phone'],
  door: ['방문 판매', 'Door-to-door'],
  deliveryDate: ['받은 날', 'Delivery date'],
  deliveryHint: [
    '상품과 계약서 중 늦게 받은 날. 받지 못했으면 비워 두세요.',
    'When the goods or the contract arrived, whichever was later. Leave it empty if nothing came.',
  ],
  payment: ['결제 방법', 'How you paid'],
  once: ['일시불', 'In one payment'],
  'card-instalments': ['카드 할부', 'Card instalments'],
  'other-instalments': ['그 밖의 할부', 'Other instalments'],
  story: ['무슨 일이 있었나요', 'What happened'],
  description: ['피해 내용', 'Description'],
  descriptionHint: ['20자 이상 4,000자 이하 (지금 {{length}}자)', '20 to 4,000 characters ({{length}} so far)'],
  desiredOutcome: ['원하는 해결', 'Desired outcome'],
  outcomeHint: ['예: 전액 환불', 'Such as a full refund'],
  hasHealthDetails: ['진단, 치료 등 건강에 관한 내용이 있어요', 'This includes health details, such as a diagnosis'],
  looksLikeHealth: [
    '건강에 관한 내용이 있는 것 같아요. 그렇다면 위에 표시해 주세요. 건강 정보는 따로 동의를 받아요.',
    'This may include health details. If so, tick the box above: they need a consent of their own.',
  ],
  applicant: ['신청인', 'About you'],
  applicantName: ['이름', 'Your name'],
  contact: ['연락처', 'Phone or e-mail'],
  forAnother: ['부모님 등 다른 사람을 대신해 신청해요', 'I am filing for someone else, such as a parent'],
  onBehalfOf: ['피해를 본 사람의 이름과 관계', 'Their name, and how you are related'],
  onBehalfHint: [
    '그분의 동의를 받아 주세요. 기관이 위임장을 요청할 수 있어요.',
    'Get their agreement first. The body may ask for a letter of authority.',
  ],
  earlierCase: ['이전 상담 접수번호', 'Earlier counselling case'],

  attachments: ['첨부 파일', 'Attachments'],
  attachmentsHint: [
    'JPEG, PNG, PDF를 5개까지, 하나에 10MB까지. 사진의 위치 정보는 지우고 보내요.',
    'Up to 5 JPEG, PNG or PDF files of 10 MB each. Location data is removed from photos.',
  ],

  body: ['받는 기관', 'Who receives it'],
  changeBody: ['다른 기관 고르기', 'Choose another body'],
  oneBody: [
    '같은 일을 두 기관에 신청하면 먼저 낸 사건이 끝날 수 있어요.',
    'Filing the same matter with a second body can end the first case.',
  ],
  notConnected: [
    '이 기관은 앱에 연결되어 있지 않아요. 여기서 신청 자료를 준비한 뒤, 전화나 누리집으로 직접 접수해 주세요.',
    'This body is not connected to the app. Prepare your case file here, then file it yourself by phone or on its website.',
  ],
  connectionUnknown: [
    '인터넷에 연결되지 않아 이 기관에 앱으로 보낼 수 있는지 아직 몰라요. 직접 접수할 신청 자료는 지금 준비할 수 있어요.',
    'With no connection yet, the app cannot tell whether it can send to this body. You can still prepare a case file to file yourself.',
  ],
  fileMyself: ['앱으로 보내지 않고 직접 접수할게요', 'I will file it myself, not through the app'],
  prepare: ['신청 자료 준비하기', 'Prepare my case file'],
  prepareAnyway: ['그런 번호가 아니에요, 계속', 'It is neither: go on'],

  passcodeTitle: ['조회용 비밀번호', 'Passcode for tracking'],
  passcode: ['비밀번호', 'Passcode'],
  passcodeAgain: ['비밀번호 확인', 'Passcode again'],
  passcodeHint: [
    '6~12자. 저장하지 않아서 다시 볼 수 없으니 꼭 기억해 주세요.',
    '6 to 12 characters. It is never stored or shown again, so remember it.',
  ],
  passcodeLength: ['비밀번호는 6~12자로 정해 주세요.', 'The passcode must have 6 to 12 characters.'],
  passcodeMismatch: ['비밀번호가 서로 달라요.', 'The two passcodes differ.'],

  submit: ['제출하기', 'Submit'],
  submitFailed: ['저장하지 못해서 제출되지 않았어요.', 'It could not be saved, so it was not submitted.'],
  sensitiveTitle: ['민감한 번호가 있는 것 같아요', 'This seems to contain a sensitive number'],
  sensitive: [
    '주민등록번호나 카드번호처럼 보이는 숫자가 있어요. 신청에는 필요하지 않으니 지우는 것이 좋아요.',
    'Something looks like a resident or card number. The body does not need it, so it is best removed.',
  ],
  sendAnyway: ['그런 번호가 아니에요, 제출', 'It is neither: submit'],

  required: ['꼭 필요한 항목이에요.', 'This is required.'],
  invalid: ['다시 확인해 주세요.', 'Please check this.'],
  tooLong: ['너무 길어요. 조금 줄여 주세요.', 'This is too long. Please shorten it.'],
  amountRange: [
    '0원부터 1억 원까지 신청할 수 있어요. 더 큰 금액은 1372로 전화해 상담하세요.',
    'The amount must be from 0 to 100,000,000 won. For more, call 1372.',
  ],
  future: ['구입일은 오늘보다 뒤일 수 없어요.', 'The purchase date cannot be in the future.'],
  deliveryInFuture: [
    '받은 날은 오늘보다 뒤일 수 없어요. 아직 받지 않았으면 비워 두세요.',
    'The delivery date cannot be in the future. Leave it empty if nothing has come yet.',
  ],
  tooOld: [
    '10년 안의 구입만 신청할 수 있어요. 더 오래된 일은 1372로 전화해 상담하세요.',
    'The purchase must be within the last 10 years. For an older one, call 1372.',
  ],
  descriptionLength: ['20자 이상 4,000자 이하로 적어 주세요.', 'The description must have 20 to 4,000 characters.'],
  badContact: [
    '연락받을 전화번호나 이메일 주소를 적어 주세요.',
    'Enter a phone number or an e-mail address that reaches you.',
  ],
  consent: ['동의해야 제출할 수 있어요.', 'This consent is needed to submit.'],
  unreadDate: ['정확한 날짜를 2026. 1. 5.처럼 적어 주세요.', 'Write the exact date, like 2026-01-05.'],
  unreadAmount: [
    '실제로 낸 총금액을 원화로, 35,000원처럼 적어 주세요.',
    'Write the total that you were billed, in won, like 35,000.',
  ],
});
