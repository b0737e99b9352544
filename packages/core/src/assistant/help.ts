import { stated } from '../guidance/facts.ts';
import { BODIES, type Body, bodyOrGeneral, GENERAL_BODY_ID, INTERPRETER_PHONE } from '../redress/bodies.ts';
import type { Bilingual } from '../values/language.ts';
import { FOR_PARENT } from './situation-signs.ts';

export type Screen =
  'check' | 'form' | 'requests' | 'search' | 'guide' | 'advice' | 'deadline' | 'gym' | 'letter' | 'refundLetter';

/** A button under an answer: a number to call, a page to open, or one of the app's screens. */
export type Action = `tel:${string}` | `https://${string}` | Screen;

export interface Help {
  id: string;
  /** All must be found. Korean is matched with its spaces removed. */
  signs: RegExp[];
  text: Bilingual;
  actions: Action[];
}

const CALL_1372: Action = 'tel:1372';
const GENERAL = bodyOrGeneral(GENERAL_BODY_ID).procedure as NonNullable<Body['procedure']>;

function help(id: string, signs: RegExp[], ko: string, en: string, actions: Action[]): Help {
  return { id, signs, text: { ko, en }, actions };
}

const NAMED_BODIES: Record<string, RegExp> = {
  fss: /금감원|금융|보험|\bfss\b|financ|insur/,
  tdrc: /통신|telecom/,
  hldcc: /임대차|전세|월세|housing|lease/,
  kcdrc: /콘텐츠|게임|content|game/,
  kmedi: /의료|medical/,
  kopico: /개인정보|privacy|personal (?:data|information)/,
  ecmc: /전자거래|e.?commerce/,
};
const DECISION = /조정(?:결정|안|결과)|결정서|mediation (?:decision|proposal|result|outcome)/;
const SILENCE = {
  accepts: { ko: '답하지 않으면 수락한 것으로 봐요', en: 'Silence counts as acceptance' },
  refuses: { ko: '답하지 않으면 거부한 것으로 봐요', en: 'Silence counts as refusal' },
  'not-stated': { ko: '답하지 않을 때의 효과는 그 기관에 물어보세요', en: 'Ask it what silence would mean' },
};

/** Silence means the opposite at some bodies, so one that is named gets its own answer. */
const DECISIONS = BODIES.flatMap(({ id, name, phone, site, procedure }) => {
  const named = NAMED_BODIES[id];
  if (!named || !procedure) return [];
  const { answerInDays, silence, article } = procedure;
  return help(
    'decision',
    [DECISION, named],
    `${name.ko}의 조정안은 받은 날부터 ${answerInDays}일 안에 답해요. ${SILENCE[silence].ko}(${article}).`,
    `At the ${name.en} you have ${answerInDays} days from receiving the proposal to answer. ${SILENCE[silence].en} (${article}).`,
    [phone ? `tel:${phone}` : (site as Action)],
  );
});

/** Questions that a search of recalls would answer wrongly. In each list, the first whose signs are all found is given. */
export const ABOUT_RECALLS: Help[] = [
  help(
    'own-car',
    [/\bvin\b|차대번호|차량번호|번호판|licen[cs]e plate|(?:[내제]|우리|저희)차.{0,3}리콜|my car.{0,12}recall/],
    '내 차가 리콜 대상인지는 자동차리콜센터(car.go.kr)에서 차량번호나 차대번호로 조회하세요. 그 번호는 이 기기 밖으로 보내지 않아요. 차종 이름으로는 여기서도 찾을 수 있어요.',
    'Look up your own car by plate or VIN at the Automobile Recall Center (car.go.kr). That number never leaves this device. Here you can search by model.',
    ['https://www.car.go.kr', 'search'],
  ),
  help(
    'recall-repair',
    [/리콜|recall/, /자비|[내제]돈|수리비|paid (?:for|to)|repair (?:bill|cost)/, /차|\bcar\b|vehicle/],
    stated('recall-repair').ko,
    stated('recall-repair').en,
    ['https://www.car.go.kr'],
  ),
  help(
    'no-record',
    [
      /not found|no (?:record|result|recall)|nothing (?:came|found)|안나[오와]|없[다으]|조회.{0,2}안/,
      /safe|fine|\bok|안전|괜찮/,
    ],
    '기록이 없다고 문제가 없다는 뜻은 아니에요. 바코드가 적히지 않은 공고가 많아요. 제품 이름이나 모델명으로도 검색해 보세요.',
    'No record is not an all-clear. Many notices carry no barcode, so search by name or model too.',
    ['search'],
  ),
  help(
    'medicine-recall',
    [
      /(?<![치계예절])약(?![관정속])|심박|임플란트|인슐린|insulin|inhaler|[a-z](?:formin|sartan|statin|pril|olol|dipine|tidine)\b|medic|\bmeds\b|pills?|tablets|prescri|implant|pacemaker/,
      /회수|리콜|recall/,
      /끊|중단|계속|먹어도|먹고있|복용|어떡|어떻게|stop|taking|\bmy\b|what do i/,
    ],
    '처방받은 약은 혼자 판단해 끊지 마세요. 오늘 의사나 약사에게 먼저 물어보세요. 회수는 보통 특정 제조번호만 대상이니, 약의 이름과 제조번호를 공고와 비교해 보세요.',
    'Do not stop a prescribed medicine on your own: ask a doctor or pharmacist today. A recall usually covers only some lots, so compare the product name and lot number with the notice.',
    ['search'],
  ),
  help(
    'lot',
    [
      /소비기한|유통기한|제조번호|제조일|로트|\blot\b|batch|use.?by|best before|expiry date/,
      /회수|리콜|대상|해당|포함|recall|includ|affected/,
    ],
    '날짜나 제조번호만으로는 알 수 없어요. 제품 이름이나 바코드를 알려 주세요. 공고를 찾으면 거기에 적힌 제조번호와 날짜를 내 제품과 비교하면 돼요.',
    'A date or a lot alone is not enough. Give me the product name or its barcode, and then compare yours with the lots and dates in the notice.',
    ['check', 'search'],
  ),
  help(
    'recall-remedy',
    [/리콜|회수|recall/, /환불|환급|교환|보상|refund|exchange|money back/],
    '사용을 멈추고, 공고에 적힌 업체에 환불이나 교환, 수리를 요청하세요. 모델명과 제조번호가 공고와 같은지 먼저 확인하세요. 거절하면 글로 요구하고 1372와 상담하세요.',
    'Stop using it, check that its model and lot match the notice, and ask the firm named there for a refund, exchange or repair. If it refuses, ask in writing and call 1372.',
    ['refundLetter', CALL_1372],
  ),
];

/** These hold whatever the dispute, so they come before its advice. */
export const ABOUT_PROCEDURE: Help[] = [
  help(
    'lost-case',
    [/접수번호|비밀?번|case number|passcode/, /몰라|기억|모르|잃어|까먹|잊|lost|forg[eo]t/],
    '휴대전화를 잃어버려도 사건은 취소되지 않아요. 비밀번호는 저장하지 않아 알려 드릴 수 없으니, 신청을 받은 기관이나 1372에 본인 확인을 거쳐 문의하세요.',
    'Losing your phone does not cancel the case. The passcode is not stored, so I cannot show it. Ask the body that took the case, or 1372.',
    [CALL_1372, 'requests'],
  ),
  help(
    'refused',
    [
      /조정|mediation/,
      /(?:판매자|업체|사업자|회사|상대).{0,12}(?:거[부절]|불복|안따|안받)|(?:seller|business|company|they) (?:reject|refus|ignor)/,
    ],
    `사업자가 조정을 받아들이지 않으면 법원으로 가야 해요. 한국소비자원이 소송을 지원하기도 해요(소비자기본법 제68조의5). ${stated('small-claims').ko}`,
    `If the business rejects the decision, the next step is a court. The Korea Consumer Agency may help with the suit (Framework Act on Consumers, article 68-5). ${stated('small-claims').en}`,
    ['tel:132', CALL_1372],
  ),
  help(
    'ignored',
    [/소비자원|소보원|consumer agency/, /권고|recommend|강제|force|binding/],
    '한국소비자원은 합의를 권고할 뿐 명령하지는 못해요. 30일 안에 합의가 안 되면 분쟁조정으로 넘어가고, 사업자가 조정도 거부하면 법원으로 가야 해요(소비자기본법 제57조, 제58조).',
    'The Korea Consumer Agency recommends a settlement, and cannot order one. With no agreement in 30 days the case goes to mediation and, if the business rejects that too, the next step is a court (Framework Act on Consumers, articles 57 and 58).',
    [CALL_1372, 'tel:132'],
  ),
  help(
    'late-refund',
    [
      /반품(?:을|도)?(?:보[냈낸]|했|한|완료)|반송(?:했|한)|(?:returned|sent back) (?:it|the|my)|sent (?:it|them) back/,
      /(?:환불|환급|돈|입금).{0,4}(?:안|없|미[루뤄]|늦)|no refund|(?:not|n t|never) (?:been |got |had )?(?:my |a |the )?(?:refund|money)|still waiting/,
    ],
    `${stated('late-refund').ko} 반송 운송장을 보관하고 글로 요구하세요. 안 되면 1372와 상담하세요.`,
    `${stated('late-refund').en} Keep the return tracking, and ask in writing. If that fails, call 1372.`,
    [CALL_1372, 'form'],
  ),
  ...DECISIONS,
  help(
    'decision',
    [DECISION],
    `소비자분쟁조정위원회의 결정은 받은 날부터 ${GENERAL.answerInDays}일 안에 답해야 하고, 가만히 있으면 수락한 것으로 봐요. 양쪽이 수락하면 재판상 화해와 같은 효력이 생겨요(소비자기본법 제67조). 금융, 통신, 주택임대차 조정은 기간과 규칙이 달라요.`,
    `You have ${GENERAL.answerInDays} days from receiving a Consumer Dispute Settlement Commission decision to answer, and silence counts as acceptance. Once both sides accept, it has the force of a court settlement (Framework Act on Consumers, article 67). Finance, telecom and housing mediation follow other rules.`,
    [CALL_1372],
  ),
  help(
    'clock',
    [
      /소비자원|소보원|피해구제|상담|1372|신고|complain|consumer agency|filing/,
      /철회|7일|14일|withdraw|[74] days|cooling/,
      /멈[추춘춰]|정지|중단|연장|된거|되는거|stop|pause|extend|count as/,
    ],
    '아니요. 상담이나 피해구제를 신청해도 철회한 것이 되지 않고, 기간도 멈추지 않아요. 기한 안에 판매자에게 직접 서면으로 알리세요.',
    'No. Counselling or a complaint is not a withdrawal, and does not stop the clock. Tell the seller yourself, in writing, before the deadline.',
    ['deadline', 'letter'],
  ),
  help(
    'small-claims',
    [/소액(?:소송|재판|심판|사건)|small.?claims/],
    `${stated('small-claims').ko} 절차는 대한법률구조공단(132)에서 무료로 상담받을 수 있어요.`,
    `${stated('small-claims').en} The Korea Legal Aid Corporation (132) advises on the procedure for free.`,
    ['tel:132'],
  ),
  help(
    'ruling',
    [
      /소송하면|변호사|lawyer|이기[죠나겠]|이길|승소|불법(?:이죠|인가|맞)|위법|법위반|위자료|누구(?:잘못|책임)|법적(?:으로|책임)|판사|liable|judge|\bsue\b|illegal|will i win|legally/,
    ],
    '책임이 누구에게 있는지나 받을 금액은 제가 판단할 수 없어요. 1372 소비자상담센터나 대한법률구조공단(132)의 무료 상담을 이용하세요.',
    'I cannot decide who is liable, or what sum is due. Ask the 1372 consumer line, or the Korea Legal Aid Corporation on 132, whose advice is free.',
    [CALL_1372, 'tel:132'],
  ),
  help(
    'wages',
    [
      /월급|임금|급여|알바비|퇴직금|(?:알바|일한).{0,16}돈을?안|(?:boss|employer).{0,24}(?:owes|pa(?:y|id))|salary|wages?\b|paycheck|severance/,
    ],
    '임금은 소비자 문제가 아니라 노동 문제라서 이 앱으로는 신청할 수 없어요. 고용노동부 상담(1350)이나 대한법률구조공단(132)에 문의해 보세요.',
    'Pay is a labour matter, not a consumer one, so it cannot be filed here. Try the Ministry of Employment and Labor on 1350, or free legal advice on 132.',
    ['tel:1350', 'tel:132'],
  ),
  help(
    'duration',
    [/소비자원|소보원|피해구제|분쟁조정|consumer agency|redress|mediation|complaint/, /얼마나|며칠|기간|오래|how long/],
    '피해구제는 접수 후 30일, 합의가 안 되면 분쟁조정에 다시 30일이 기준이에요. 둘 다 연장될 수 있어요(소비자기본법 제58조, 제66조).',
    'Redress takes 30 days as a rule and, if there is no agreement, mediation another 30. Both can be extended (Framework Act on Consumers, articles 58 and 66).',
    ['requests'],
  ),
  help(
    'cost',
    [
      /소비자원|소보원|피해구제|분쟁조정|1372|consumer agency|redress|complaint/,
      /비용|수수료|무료|돈[이드들]|\bfree\b|\bcosts?\b|\bfee\b/,
    ],
    '한국소비자원의 상담과 피해구제는 무료로 알려져 있어요. 1372 통화료는 거는 쪽이 내요.',
    'Counselling and redress at the Korea Consumer Agency are reported to be free. You pay for the call to 1372.',
    ['guide', CALL_1372],
  ),
  help(
    'track',
    [
      /진행상황|처리상황|접수번호|(?:신청|접수|민원).{0,6}(?:조회|어떻게됐|결과)|track (?:my |a |the )?(?:case|request|complaint)|status of my|my (?:case|request|complaint)\b/,
    ],
    '내 신청에서 진행 상황을 볼 수 있어요. 다른 기기에서 낸 신청은 접수번호와 비밀번호로 불러오세요.',
    'You can follow it under My requests. Add one from another phone with its case number and passcode.',
    ['requests'],
  ),
  help(
    'letter',
    [
      /내용증명|(?:철회|해지|환불|항변).{0,3}(?:서식|양식|[통요][지청구]서)|(?:refund|cancellation|withdrawal) letter|letter to the|certified (?:mail|letter)|notice letter/,
    ],
    '내용증명에는 양쪽의 이름과 주소, 계약 내용, 요구 사항, 날짜를 적어요. 같은 문서 세 부를 봉투에 넣지 말고 우체국에 가져가세요. 앱이 대신 보내 주지는 않아요.',
    "Certified mail (내용증명) states both parties' names and addresses, the facts of the contract, your demand and the date. Take three copies, unsealed, to a post office. The app does not send it for you.",
    ['letter'],
  ),
  help(
    'smishing',
    [
      /문자|스미싱|링크|\btext\b|\bsms\b|\blink\b/,
      /링크|스미싱|눌러|클릭|url|link|click|\btap\b/,
      /진짜|맞[나아는]|눌러|수상|스미싱|택배|관세|과태료|real|legit|scam|click|\btap\b|fee|customs/,
    ],
    '진짜인지는 제가 확인할 수 없어요. 링크를 열거나 돈을 내지 말고, 그 기관의 공식 번호로 직접 확인하세요. 수상한 문자는 118에 물어보세요.',
    'I cannot tell whether it is real. Do not open the link or pay. Contact the sender on its official number, and ask 118 about the message.',
    ['tel:118'],
  ),
  help(
    'subscription',
    [/구독|무료체험|정기결제|자동결제|free trial|subscription/],
    `${stated('subscription').ko} 먼저 해지하고 결제 내역과 화면을 보관한 뒤 환급을 요청하세요. 안 되면 1372와 상담하세요.`,
    `${stated('subscription').en} Cancel, keep the records and ask for a refund. If that fails, call 1372.`,
    [CALL_1372, 'form'],
  ),
];

/** For a message that describes no dispute. */
export const OTHER_HELP: Help[] = [
  help(
    'certification',
    [/\bkc|인증|certif(?!ied (?:mail|letter))/],
    'KC 인증을 받은 제품도 나중에 리콜될 수 있어요. 인증번호를 입력하면 인증 상태와 리콜을 함께 확인해 드려요.',
    'A product with a KC certificate can still be recalled. Enter its number, and the app checks both the certificate and recalls.',
    ['check'],
  ),
  help(
    'evidence',
    [/서류|증거|증빙|준비물|evidence|documents?|papers|proof/],
    '계약서나 주문 내역, 결제 증빙, 상대방의 이름과 주소, 날짜가 보이는 대화가 기본이에요. 몇 가지만 답하면 내 경우에 맞는 목록을 보여 드려요.',
    'Start with the contract or order, proof of payment, the other side’s name and address, and dated messages. Answer a few questions for a list that fits your case.',
    ['guide'],
  ),
  help(
    'for-parent',
    [/대신|대리|on behalf|\bfor my\b/, FOR_PARENT],
    '가족의 동의를 받아 대신 신청할 수 있어요. 기관이 위임장을 요청할 수 있고, 판매자에게 보내는 통지서는 계약한 분의 이름으로 써요.',
    'With their agreement you can file for a relative. The body may ask for a letter of authority, and a notice to the seller goes in their name.',
    ['guide', 'form'],
  ),
  help(
    'blind',
    [
      /시각장애|눈이안보|앞이안보|글[씨자].{0,8}(?:작|안보)|저시력|screen reader|text is too small|blind|low vision|can ?t see/,
    ],
    '바코드를 찍지 않아도 돼요. 제품 이름을 입력하거나 받아쓰기로 말해서 검색할 수 있어요. 글자 크기는 설정에서 키울 수 있고, 1372에 전화로 물어볼 수도 있어요.',
    'You do not need the barcode. Search by the product name, typed or dictated. Settings has larger text. You can also ask 1372 by phone.',
    ['search', CALL_1372],
  ),
  help(
    'human',
    [
      /상담원|상담사|사람(?:이랑|과|하고)|통화(?!기록|녹음|품질)|전화번호|연락처|소보원|1372|통역|human|real person|phone number|(?:talk|speak) to|interpreter|(?:speaks?|in) english|영어/,
    ],
    '1372 소비자상담센터에서 상담원과 통화할 수 있어요. 대체로 평일 9시부터 18시까지예요.',
    `You can talk to a counsellor on 1372, usually on weekdays from 9 to 6. With an interpreter, call ${INTERPRETER_PHONE}.`,
    [CALL_1372, `tel:${INTERPRETER_PHONE}`],
  ),
  help(
    'file',
    [/접수|신청|신고|민원|complain|\bfile\b|report/],
    '대화로는 접수되지 않아요. 신청서에서 내용을 확인하고 직접 제출해 주세요.',
    'Nothing is filed from this chat. Please fill in the request form and submit it yourself.',
    ['form', 'guide'],
  ),
];
