import { defineStrings } from '../../../i18n/strings.ts';

export const strings = defineStrings('letter', {
  title: ['통지서 쓰기', 'Write a letter'],
  letters: ['통지서', 'Letters'],
  entryDetail: ['청약철회, 해지, 환불, 할부금 중지', 'Withdraw, end a contract, get a refund or stop instalments'],
  continueSaved: ['쓰던 통지서 이어 쓰기', 'Continue your saved letter'],

  kind: ['무엇을 알릴까요', 'What the letter does'],
  withdrawal: ['청약철회', 'Withdraw'],
  termination: ['계약 해지', 'End a contract'],
  refund: ['환불 요청', 'Ask for a refund'],
  instalments: ['할부금 중지', 'Stop instalments'],
  withdrawalHint: [
    '글로 하는 철회는 보낸 날 효력이 생겨요. 기간이 끝나기 전에 보내세요.',
    'A written withdrawal takes effect on the day you send it. Send it before the period ends.',
  ],
  terminationHint: [
    '헬스장처럼 한 달 이상 이어지는 계약은 언제든 끝낼 수 있고, 위약금이 붙을 수 있어요. 통지가 도착한 날 효력이 생겨요.',
    'A contract of a month or more, such as a gym, can be ended at any time, perhaps with a penalty. It ends on the day the notice arrives.',
  ],
  refundHint: [
    '하자가 있거나 리콜된 상품의 환불을 판매자에게 요청해요.',
    'Asks the seller to refund a defective or recalled product.',
  ],
  instalmentsHint: [
    '카드사에 보내요. 아직 내지 않은 할부금만 멈출 수 있어요. 카드사가 7영업일 안에 서면으로 거절하지 않으면 받아들인 것으로 봐요.',
    'Goes to the card company, and stops unpaid instalments only. If it does not refuse in writing within 7 business days, it counts as accepted.',
  ],

  ground: ['이유', 'Why'],
  'changed-mind': ['마음이 바뀌었어요', 'I changed my mind'],
  'not-as-described': ['광고·계약과 달라요', 'Not as described'],
  leaving: ['그만 이용할래요', 'I want to leave'],
  'not-supplied': ['폐업했거나 받지 못했어요', 'Closed, or not supplied'],
  defect: ['하자가 있어요', 'It is defective'],
  recall: ['리콜됐어요', 'It was recalled'],
  ended: ['철회·해지했어요', 'I withdrew or ended it'],

  deal: ['거래 종류', 'Kind of deal'],
  dealHint: ['종류에 따라 글에 적는 조문이 달라져요.', 'This decides which law the letter cites.'],
  'deal-business': ['일반 상품·서비스', 'Ordinary goods or services'],
  'deal-abroad': ['외국 판매자', 'Seller abroad'],
  'deal-private': ['개인 간 거래', 'Private seller'],
  'deal-prepaid-plan': ['상조 등 선불식', 'Prepaid plan'],
  'deal-multi-level': ['다단계 구매', 'Multi-level customer'],
  'deal-distributor': ['다단계 판매원', 'Multi-level distributor'],
  'deal-insurance': ['보험', 'Insurance'],
  'deal-loan': ['대출', 'Loan'],
  'deal-investment': ['투자 상품', 'Investment'],
  otherDeal: ['보험, 상조, 해외 구매 등인가요?', 'Insurance, a prepaid plan, a seller abroad?'],

  sender: ['보내는 사람', 'From'],
  senderName: ['계약한 사람의 이름', 'Name on the contract'],
  senderAddress: ['보내는 사람 주소', 'Sender’s address'],
  senderContact: ['연락처 (선택)', 'Phone or e-mail (optional)'],
  agent: ['대신 보내는 사람 (선택)', 'Who is acting for them (optional)'],
  agentHint: [
    '부모님 등을 도울 때 내 이름과 관계를 적어요. 서명은 계약한 분이 해요.',
    'If you are helping a parent or someone else: your name and relation. They sign it themselves.',
  ],
  recipient: ['받는 곳', 'To'],
  seller: ['판매자', 'Seller'],
  sellerAddress: ['판매자 주소', 'Seller’s address'],
  sellerAddressHint: [
    '계약서, 영수증이나 쇼핑몰 맨 아래의 사업자 정보에 있어요.',
    'Look on the contract, the receipt or the foot of the shop’s site.',
  ],
  lender: ['카드사 또는 할부금융사', 'Card company or lender'],
  lenderAddress: ['카드사 주소', 'Card company’s address'],
  tellBoth: [
    '카드 할부를 철회할 때는 판매자와 카드사 모두에게 보내요.',
    'To withdraw from card instalments, send it to both the seller and the card company.',
  ],
  tellLender: [
    '캐피탈사 같은 할부금융사에 갚고 있다면 그곳에도 보내요. 판매자에게 직접 낸다면 비워 두세요.',
    'If you repay a lender, send it to them too. If you pay the seller itself, leave the lender empty.',
  ],
  story: ['덧붙일 사실 (선택)', 'Facts to add (optional)'],
  storyHint: [
    '언제 무슨 일이 있었는지 짧게 적어요. 적은 그대로 들어가요.',
    'Briefly, what happened and when. It goes in as you type it, and is not translated.',
  ],

  preview: ['보낼 글', 'The letter'],
  previewHint: [
    '문단마다 고쳐 쓸 수 있어요.',
    'Only the Korean is sent. The English under each part is its meaning, for you.',
  ],
  edit: ['{{number}}번 문단 고치기', 'Edit paragraph {{number}}'],
  paragraph: ['{{number}}번 문단', 'Paragraph {{number}}'],
  editHint: ['모두 지우면 이 문단을 빼요.', 'Empty it to leave the paragraph out.'],
  done: ['다 고쳤어요', 'Done'],
  restore: ['원래 문구로', 'Restore the wording'],
  removed: ['뺀 문단이에요.', 'This paragraph is left out.'],
  edited: [
    '직접 고친 문단이에요. 위의 답을 바꿔도 바뀌지 않아요.',
    'You edited this, so it no longer follows your answers above. The original meant:',
  ],

  blanks: [
    '비어 있는 항목은 빈칸으로 나와요. 보내기 전에 입력하거나 손으로 채워 주세요.',
    'Empty fields are left as blanks. Type them in, or fill them in by hand, before you send it.',
  ],
  sensitive: [
    '주민등록번호나 카드번호처럼 보이는 숫자가 있어요. 통지서에는 적지 마세요.',
    'Something looks like a resident or card number. Leave those out of a letter.',
  ],
  'no-article': [
    '구입 방법과 결제 방법에 맞는 철회 조문이 없어서, 조문 없이 취소를 요청하는 글이 돼요. 1372에서 상담할 수 있어요.',
    'With how you bought and paid, we know of no article to cite, so the letter only asks to cancel. You can ask 1372.',
  ],
  'small-instalments': [
    '할부거래법의 이 권리는 가격이 카드 할부는 20만 원, 그 밖의 할부는 10만 원 이상일 때 적용돼요.',
    'This right under the instalment law applies from a price of ₩200,000 by card, or ₩100,000 with another lender.',
  ],
  'paid-at-once': [
    '일시불에는 멈출 할부금이 없어요. 2개월 이상, 3번 이상 나눠 내는 경우에 쓰는 글이에요.',
    'One payment leaves no instalments to stop. This letter is for 3 or more payments over 2 or more months.',
  ],
  abroad: [
    '외국 판매자에게는 한국 법이 적용되지 않을 수 있어요. 판매자의 이메일이나 문의 창구로 보내고, 카드사에 차지백도 물어보세요.',
    'Korean law may not reach a seller abroad. Use its e-mail or help desk, and ask your card issuer about a chargeback.',
  ],

  savePdf: ['PDF로 저장', 'Save as PDF'],
  copyText: ['글 복사', 'Copy as text'],
  copyEnglish: ['영문으로 복사', 'Copy in English'],

  howToSend: ['내용증명으로 보내는 법', 'Sending it as certified mail (내용증명)'],
  step1: [
    'A4 용지에 {{copies}}부를 인쇄하고 서명하세요. 받는 곳, 우체국, 내가 한 부씩 가져요.',
    'Print {{copies}} copies on A4 and sign them: one for each recipient, one for the post office and one for you.',
  ],
  step2: [
    '봉투의 이름과 주소를 통지서와 똑같이 쓰세요. 봉투는 붙이지 않고 가져가요.',
    'Write the names and addresses on the envelope exactly as in the letter. Leave it unsealed.',
  ],
  step3: [
    '우체국 창구에서 내용증명으로 보내 달라고 하세요. 도착한 날도 남기려면 배달증명을 물어보세요. 인터넷으로 보내는 방법도 있어요.',
    'At a post office counter, ask for 내용증명 (naeyong jeungmyeong). To have the day of arrival on record too, ask about 배달증명. There is also an online service.',
  ],
  step4: [
    '내 몫의 사본과 영수증을 보관하세요. 접수한 뒤에는 고칠 수 없고, 우체국은 3년 동안 보관해요.',
    'Keep your copy and the receipt. Nothing can be corrected once it is accepted, and the post office keeps its copy for 3 years.',
  ],
  notSentYet: [
    '아직 보낸 것은 아니에요. 보내는 법은 화면 맨 아래에 있어요.',
    'It has not been sent yet. How to send it is at the foot of this screen.',
  ],
  notSent: [
    '앱은 통지서를 보내지 않아요. 우체국이 증명하기 전까지는 초안이에요.',
    'The app does not send this letter. It is a draft until the post office certifies it.',
  ],
  general: [
    '일반적인 정보이고 법률 자문이 아니에요. 우편법 시행규칙 제46~54조와 글에 적힌 조문은 {{day}} 기준이에요.',
    'General information, not legal advice. 우편법 시행규칙 articles 46 to 54, and the articles in the letter, as of {{day}}.',
  ],
  delete: ['이 통지서 삭제', 'Delete this letter'],
  deleteWarning: [
    '이 통지서에 입력한 내용을 지워요. 되돌릴 수 없어요.',
    'This deletes what you typed for this letter. It cannot be undone.',
  ],
});
