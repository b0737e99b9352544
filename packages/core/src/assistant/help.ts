import type { Bilingual } from '../values/language.ts';

/** A button under an answer: a number to call, a page to open, or one of the app's screens. */
export type Action = `tel:${string}` | `https://${string}` | 'check' | 'form' | 'requests' | 'search' | 'redress';

export interface Help {
  id: string;
  /** All must be found. Korean is matched with its spaces removed. */
  signs: RegExp[];
  text: Bilingual;
  actions: Action[];
  /** Whether similar harm cases are worth showing. */
  cases?: boolean;
}

const MONEY_BACK = /환불|환급|반품|철회|취소|해지|돌려받|무르|refund|return|cancel|withdraw|money back/;
const CALL_1372: Action = 'tel:1372';

function help(id: string, signs: RegExp[], ko: string, en: string, actions: Action[], cases?: boolean): Help {
  return { id, signs, text: { ko, en }, actions, cases };
}

/** Fixed answers. The first whose signs are all found is given, so the particular come before the general. */
export const HELP: Help[] = [
  help(
    'medicine-recall',
    [
      /약(?!관)|심박|임플란트|medic|pills?|tablets|prescri|implant|pacemaker/,
      /회수|리콜|recall/,
      /끊|중단|계속|먹어도|먹고있|복용|어떡|어떻게|stop|taking|\bmy\b|what do i/,
    ],
    '처방받은 약은 혼자 판단해 끊지 마세요. 오늘 의사나 약사에게 먼저 물어보세요. 회수는 보통 특정 제조번호만 대상이니, 약의 이름과 제조번호를 공고와 비교해 보세요.',
    'Do not stop a prescribed medicine on your own: ask a doctor or pharmacist today. A recall usually covers only some lots, so compare the product name and lot number with the notice.',
    ['search'],
  ),
  help(
    'lot',
    [/소비기한|유통기한|제조번호|제조일|로트|\blot\b|batch|use.?by|best before|expiry date/, /회수|리콜|대상|recall/],
    '날짜나 제조번호만으로는 알 수 없어요. 제품 이름이나 바코드를 알려 주세요. 공고를 찾으면 거기에 적힌 제조번호와 날짜를 내 제품과 비교하면 돼요.',
    'A date or a lot alone is not enough. Give me the product name or its barcode, and then compare yours with the lots and dates in the notice.',
    ['check', 'search'],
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
    'certification',
    [/kc|인증|certif/],
    'KC 인증을 받은 제품도 나중에 리콜될 수 있어요. 인증번호를 입력하면 인증 상태와 리콜을 함께 확인해 드려요.',
    'A product with a KC certificate can still be recalled. Enter its number, and the app checks both the certificate and recalls.',
    ['check'],
  ),
  help(
    'own-car',
    [/\bvin\b|차대번호|차량번호|번호판|licen[cs]e plate|내차.{0,3}리콜|my car.{0,12}recall/],
    '내 차가 리콜 대상인지는 자동차리콜센터(car.go.kr)에서 차량번호나 차대번호로 조회하세요. 그 번호는 이 기기 밖으로 보내지 않아요. 차종 이름으로는 여기서도 찾을 수 있어요.',
    'Look up your own car by plate or VIN at the Automobile Recall Center (car.go.kr). That number never leaves this device. Here you can search by model.',
    ['https://www.car.go.kr', 'search'],
  ),
  help(
    'lemon',
    [/새차|신차|레몬법|new car|lemon/, /고[쳤치]|수리|결함|하자|꺼[져짐]|또|repair|defect|again|stall|lemon|레몬/],
    '주행 중 위험할 수 있는 증상이면 운행을 멈추고 점검받으세요. 인도 후 1년, 20,000km 안에 중대한 하자가 두 번 수리하고도 재발하면 교환이나 환불을 요구할 수 있는 제도가 있어요. 제작사에 하자재발 통보를 꼭 하고, 자동차안전·하자심의위원회에 문의하세요(자동차관리법 제47조의2).',
    'If the fault could be dangerous on the road, stop driving and have it checked. Where a major defect recurs after two repairs, within one year and 20,000 km, an exchange or refund can be demanded. You must notify the maker that it recurred (하자재발 통보). Then ask the Motor Vehicle Safety and Defect Review Committee (Motor Vehicle Management Act, article 47-2).',
    ['https://adr.katri.or.kr'],
  ),
  help(
    'medical',
    [
      /의료(?:과실|사고|분쟁)|오진|(?:임플란트|수술|시술|병원|치과).*(?:과실|부작용|감각|잘못|소송)|malpractice|misdiagnos|(?:surgery|hospital|dentist|doctor).*(?:wrong|fault|sue|botched)/,
    ],
    '과실이 있는지나 소송 결과는 제가 판단할 수 없어요. 증상은 먼저 진료를 받아 확인하고 진료 기록을 받아 두세요. 한국의료분쟁조정중재원(1670-2545)이 이런 분쟁을 맡아요.',
    'I cannot judge fault or predict a result. Have the symptom examined, and get your medical records. The Korea Medical Dispute Mediation and Arbitration Agency (1670-2545) takes these disputes.',
    ['tel:1670-2545', 'https://www.k-medi.or.kr'],
    true,
  ),
  help(
    'ruling',
    [
      /소송하면|이기[죠나겠]|이길|승소|불법(?:이죠|인가|맞)|위법|법적(?:으로|책임)|판사|liable|judge|\bsue\b|illegal|will i win|legally/,
    ],
    '책임이 누구에게 있는지나 받을 금액은 제가 판단할 수 없어요. 1372 소비자상담센터나 대한법률구조공단(132)의 무료 상담을 이용하세요.',
    'I cannot decide who is liable, or what sum is due. Ask the 1372 consumer line, or the Korea Legal Aid Corporation on 132, whose advice is free.',
    [CALL_1372, 'tel:132'],
  ),
  help(
    'wages',
    [/월급|임금|급여|알바비|퇴직금|salary|wages?\b|paycheck|severance/],
    '임금은 소비자 문제가 아니라 노동 문제라서 이 앱으로는 신청할 수 없어요. 고용노동부 상담(1350)이나 대한법률구조공단(132)에 문의해 보세요.',
    'Pay is a labour matter, not a consumer one, so it cannot be filed here. Try the Ministry of Employment and Labor on 1350, or free legal advice on 132.',
    ['tel:1350', 'tel:132'],
  ),
  help(
    'lost-case',
    [/접수번호|비밀?번|case number|passcode/, /몰라|모르|잃어|까먹|잊|lost|forg[eo]t/],
    '휴대전화를 잃어버려도 사건은 취소되지 않아요. 비밀번호는 저장하지 않아 알려 드릴 수 없으니, 신청을 받은 기관이나 1372에 본인 확인을 거쳐 문의하세요.',
    'Losing your phone does not cancel the case. The passcode is not stored, so I cannot show it. Ask the body that took the case, or 1372.',
    [CALL_1372, 'requests'],
  ),
  help(
    'decision',
    [/조정(?:결정|안)|결정서|mediation (?:decision|proposal)/],
    '소비자분쟁조정위원회의 결정은 받은 날부터 15일 안에 답해야 하고, 가만히 있으면 수락한 것으로 봐요. 양쪽이 수락하면 재판상 화해와 같은 효력이 생겨요(소비자기본법 제67조). 금융, 통신, 주택임대차 조정은 기간과 규칙이 달라요.',
    'You have 15 days from receiving a Consumer Dispute Settlement Commission decision to answer, and silence counts as acceptance. Once both sides accept, it has the force of a court settlement (Framework Act on Consumers, article 67). Finance, telecom and housing mediation follow other rules.',
    [CALL_1372],
  ),
  help(
    'duration',
    [/소비자원|소보원|피해구제|분쟁조정|consumer agency|redress|mediation|complaint/, /얼마나|며칠|기간|오래|how long/],
    '피해구제는 접수 후 30일, 합의가 안 되면 분쟁조정에 다시 30일이 기준이에요. 둘 다 연장될 수 있어요(소비자기본법 제58조, 제66조).',
    'Redress takes 30 days as a rule and, if there is no agreement, mediation another 30. Both can be extended (Framework Act on Consumers, articles 58 and 66).',
    ['requests'],
  ),
  help(
    'track',
    [
      /진행상황|처리상황|접수번호|(?:신청|접수|민원).{0,6}(?:조회|어떻게됐|결과)|track|status of my|my (?:case|request|complaint)\b/,
    ],
    '내 신청에서 진행 상황을 볼 수 있어요. 다른 기기에서 낸 신청은 접수번호와 비밀번호로 불러오세요.',
    'You can follow it under My requests. Add one from another phone with its case number and passcode.',
    ['requests'],
  ),
  help(
    'letter',
    [/내용증명|certified (?:mail|letter)|notice letter/],
    '내용증명에는 양쪽의 이름과 주소, 계약 내용, 요구 사항, 날짜를 적어요. 같은 문서 세 부를 봉투에 넣지 말고 우체국에 가져가세요. 앱이 대신 보내 주지는 않아요.',
    "Certified mail (내용증명) states both parties' names and addresses, the facts of the contract, your demand and the date. Take three copies, unsealed, to a post office. The app does not send it for you.",
    ['redress'],
  ),
  help(
    'smishing',
    [
      /문자|스미싱|링크|\btext\b|\bsms\b|\blink\b/,
      /링크|스미싱|url|link/,
      /진짜|맞[나아는]|눌러|수상|스미싱|택배|관세|과태료|real|legit|scam|click|fee|customs/,
    ],
    '진짜인지는 제가 확인할 수 없어요. 링크를 열거나 돈을 내지 말고, 그 기관의 공식 번호로 직접 확인하세요. 수상한 문자는 118에 물어보세요.',
    'I cannot tell whether it is real. Do not open the link or pay. Contact the sender on its official number, and ask 118 about the message.',
    ['tel:118'],
  ),
  help(
    'privacy',
    [/개인정보|personal (?:data|information)|data (?:leak|breach)/],
    '개인정보 유출이나 오남용은 개인정보분쟁조정위원회(1833-6972, kopico.go.kr)가 조정하고, 침해 신고는 118이 받아요. 받은 통지와 화면을 보관하세요.',
    'The Personal Information Dispute Mediation Committee (1833-6972, kopico.go.kr) mediates leaks and misuse, and 118 takes reports. Keep any notice that you got.',
    ['tel:1833-6972', 'tel:118'],
  ),
  help(
    'fraud',
    [/사기|잠수|가짜쇼핑몰|입금.{0,12}(?:연락|차단)|fraud|scam|fake shop|vanished|ghosted|blocked me/],
    '돈만 받고 사라졌다면 경찰 사이버범죄 신고시스템(ecrm.police.go.kr)에 신고하세요. 이체 내역과 대화, 판매 글을 보관하세요. 물건 거래 사기는 계좌 지급정지가 안 될 수 있어요.',
    'If they took the money and vanished, report it to the police at ecrm.police.go.kr. Keep the transfer slip, the chat and the listing. For fraud in a sale, the account may not be frozen.',
    ['https://ecrm.police.go.kr', 'tel:112'],
  ),
  help(
    'private-sale',
    [/중고거래|개인(?:간|거래|판매)|당근|번개장터|private seller|second.?hand (?:app|deal|seller)/],
    '개인끼리의 거래에는 청약철회 규정이 적용되지 않아요. 전자문서·전자거래분쟁조정위원회(ecmc.or.kr)에 조정을 신청할 수 있고, 사기라면 경찰에 신고하세요.',
    'The statutory right to withdraw does not apply between private people. The E-Commerce Mediation Committee (전자문서·전자거래분쟁조정위원회, ecmc.or.kr) takes these disputes. If it was fraud, go to the police.',
    ['https://www.ecmc.or.kr', 'tel:1661-5714'],
  ),
  help(
    'housing',
    [/전세|월세|집주인|임대인|landlord|jeonse/],
    '보증금과 집 임대차 분쟁은 주택임대차분쟁조정위원회가 맡아요. 대한법률구조공단(132)에서 무료로 상담받을 수 있어요. 계약서와 이체 내역, 해지 통지를 보관하세요.',
    'Deposits and other disputes over a home lease go to the Housing Lease Dispute Mediation Committee. Advice on 132 is free. Keep the lease, the transfers and your notice.',
    ['tel:132', 'https://www.hldcc.or.kr'],
  ),
  help(
    'instalments',
    [/할부|항변|instal+ment/, /폐업|먹튀|문.{0,2}닫|망[했해]|항변|안[와오]|closed|shut|bankrupt|stop/],
    '카드사에 서면으로 할부항변권을 행사할 수 있어요. 20만 원 이상을 3회 이상 나눠 내는 경우에, 아직 내지 않은 할부금만 해당돼요(할부거래법 제16조). 알리지 않고 그냥 연체하지는 마세요.',
    'You can give the card company written notice to stop the instalments (할부항변권). It needs a price of 200,000 won or more in three or more payments, and covers only those not yet paid (Instalment Transactions Act, article 16). Do not simply stop paying.',
    ['redress', 'tel:1332'],
    true,
  ),
  help(
    'gym',
    [
      /헬스|필라테스|요가|피트니스|휘트니스|회원권|\bpt\b|\bgym|pilates|yoga/,
      new RegExp(`${MONEY_BACK.source}|그만|quit`),
    ],
    '한 달 이상 이어지는 계약은 언제든 해지할 수 있어요(방문판매법 제31조). 환급액은 낸 돈에서 이용한 날의 요금과 총액의 10%를 뺀 금액으로 어림해요. 해지는 도착한 날부터 효력이 생기니 지금 날짜가 남게 글로 알리세요.',
    'A contract of a month or more can be ended at any time (Door-to-Door Sales Act, article 31). As an estimate, the refund is what you paid, less the days used, less 10% of the total. Notice counts from the day it arrives, so give it now, dated and in writing.',
    ['redress', CALL_1372],
    true,
  ),
  help(
    'subscription',
    [/구독|무료체험|정기결제|자동결제|free trial|subscription/],
    '무료에서 유료로 바꾸거나 요금을 올리려면 미리 동의를 받아야 해요(전자상거래법 제13조). 먼저 해지하고 결제 내역과 화면을 보관한 뒤 환급을 요청하세요. 안 되면 1372와 상담하세요.',
    'A business needs your consent before a free service turns paid or its price rises (E-Commerce Act, article 13). Cancel, keep the records and ask for a refund. If that fails, call 1372.',
    [CALL_1372, 'form'],
    true,
  ),
  help(
    'prepaid',
    [/상조|funeral plan/],
    '상조는 계약서를 받은 날부터 14일 안에 서면으로 철회할 수 있어요(할부거래법 제24조). 그 뒤에도 해지할 수 있지만 일부가 공제돼요.',
    'You can withdraw from a prepaid funeral plan in writing within 14 days of getting the contract (Instalment Transactions Act, article 24). You can cancel later too, with a deduction.',
    [CALL_1372, 'redress'],
    true,
  ),
  help(
    'game',
    [/게임|현질|웹툰|앱결제|인앱|\bgame|in.?app|webtoon/, /결제|현질|환불|[샀질]|charge|spent|bought|refund|purchase/],
    '먼저 앱 마켓이나 게임사에 취소를 요청하세요. 보호자 동의 없는 미성년자의 계약은 취소할 수 있는 경우가 있어요(민법 제5조). 안 되면 콘텐츠분쟁조정위원회(1588-2594)나 통신분쟁조정위원회에 신청할 수 있어요.',
    "Ask the app store or the publisher first. A minor's contract made without a guardian's consent may be cancellable (Civil Act, article 5). After that, there is the Content Dispute Resolution Committee (1588-2594) or the Telecommunications Dispute Mediation Committee.",
    ['tel:1588-2594', 'https://www.kcdrc.kr'],
    true,
  ),
  help(
    'telecom',
    [
      /개통|통신사|요금제|(?:폰|인터넷).{0,10}(?:요금|약정|위약금)|phone (?:bill|plan|contract)|internet (?:bill|contract)|carrier charg/,
    ],
    '통신 계약과 요금 분쟁은 통신분쟁조정위원회(tdrc.kr)가 맡아요. 가입 신청서와 청구서, 안내받은 내용을 보관하고 통신사에 먼저 글로 요구하세요.',
    'Disputes over a phone or internet contract go to the Telecommunications Dispute Mediation Committee (tdrc.kr). Keep the contract and the bills, and write to the carrier first.',
    ['https://www.tdrc.kr', 'form'],
    true,
  ),
  help(
    'finance',
    [/보험|대출|은행|증권|카드사|insur|\bloan|my bank/],
    '보험, 은행, 카드, 대출 분쟁은 금융감독원(1332)이 맡아요. 약관과 거절 통지를 보관하세요. 보험은 증권을 받고 15일(청약 후 30일 이내), 대출은 14일 안에 철회할 수도 있어요(금융소비자보호법 제46조).',
    'Disputes over insurance, banks, cards and loans go to the Financial Supervisory Service (1332). Keep the terms and the refusal. Insurance can also be withdrawn within 15 days of the policy and 30 of applying, and a loan within 14 (Financial Consumer Protection Act, article 46).',
    ['tel:1332', 'form'],
    true,
  ),
  help(
    'food',
    [
      /벌레|이물|머리카락|곰팡이|상한|유리조각|\bbug\b|insect|mou?ld|foreign object|hair in/,
      /나[옴왔와]|있|신고|발견|found|\bin (?:my|the)|report/,
    ],
    '부정·불량식품은 1399에 신고하세요. 식품과 이물, 포장을 버리지 말고 보관하세요. 신고로는 환불을 받지 못하니 환불은 판매자나 1372에 요청하세요.',
    'Report bad food on 1399. Keep the food, the object and the pack. A report brings no refund: ask the seller or 1372 for that.',
    ['tel:1399', CALL_1372],
    true,
  ),
  help(
    'abroad',
    [
      /직구|해외(?:사이트|쇼핑|판매|구매)|알리익스|테무|아마존|overseas (?:shop|site|seller|order)|foreign (?:shop|site|seller)|from abroad|aliexpress|temu|amazon/,
      new RegExp(`${MONEY_BACK.source}|안[와오]|답.{0,2}없|연락|arriv|never came|no (?:reply|answer)`),
    ],
    '판매자가 외국에 있으면 국제거래 소비자포털(crossborder.kca.go.kr)에 상담을 신청하세요. 카드로 냈다면 카드사에 차지백을 문의하세요. 보통 거래일부터 120일 안팎의 기한이 있어요. 국내의 7일 철회는 적용되지 않을 수 있어요.',
    "For a seller abroad, apply to the Cross-Border Consumer Portal (crossborder.kca.go.kr). If you paid by card, ask the issuer about a chargeback, which has a time limit, often about 120 days. Korea's 7-day withdrawal may not apply.",
    ['https://crossborder.kca.go.kr'],
    true,
  ),
  help(
    'door',
    [
      /방문판매|방판|집에(?:찾아)?[온와]|찾아[온와]|홍보관|전화(?:권유|로권|가와|와서)|텔레마케팅|다단계|door|cold call|telemarket|came to (?:our|my|the)|phoned me/,
      /[샀사산]|계약|구[입매]|철회|환불|취소|sign|bought|sold|cancel|refund|withdraw|sale/,
    ],
    '방문판매와 전화 권유 판매는 계약서를 받은 날, 물건이 더 늦게 왔다면 그날부터 14일 안에 철회할 수 있어요(방문판매법 제8조). 지금 판매자에게 서면으로 알리세요. 상담 신청만으로는 기간이 멈추지 않아요. 확인하려고 뜯은 것은 괜찮지만 이미 쓴 부분은 제외될 수 있어요.',
    'For a doorstep or cold-call sale you can withdraw within 14 days of getting the contract, or the goods if they came later (Door-to-Door Sales Act, article 8). Send the seller written notice now: a complaint does not stop the clock. Opening it to check is no bar, though what was used may be. For an interpreter, call 043-880-5400.',
    ['redress', CALL_1372],
    true,
  ),
  help(
    'online',
    [/인터넷|온라인|쇼핑몰|홈쇼핑|택배|배송|online|internet|delivered|website/, MONEY_BACK],
    '온라인 구매는 보통 물건을 받은 날부터 7일 안에 철회할 수 있어요(전자상거래법 제17조). 단순 변심이면 반품비는 소비자가 내요. 사용한 물건이나 주문 제작품 등은 예외가 있고, 계약서를 받지 못했다면 기간이 늦게 시작될 수 있어요.',
    'You can normally withdraw from an online order within 7 days of delivery (E-Commerce Act, article 17). If you changed your mind, you pay for the return. There are exceptions, such as used or made-to-order goods, and the period can start later if you got no contract.',
    ['redress', CALL_1372],
    true,
  ),
  help(
    'shop',
    [/매장|가게|백화점|마트에서|오프라인|in (?:a|the) (?:shop|store)|in.?store/, MONEY_BACK],
    '매장에서 일시불로 산 물건은 단순 변심으로 환불받을 일반적인 권리가 따로 정해져 있지 않아요. 매장의 환불 방침을 확인하세요. 하자가 있는 경우와 할부로 산 경우는 별개예요.',
    "For goods paid for at once in a shop there is no general right to change your mind. The shop's own policy applies. A defect, or buying in instalments, is a separate matter.",
    [CALL_1372],
    true,
  ),
  help(
    'refund',
    [MONEY_BACK],
    '어떻게 사셨나요? 온라인은 보통 7일(전자상거래법 제17조), 방문판매나 전화 권유는 14일(방문판매법 제8조) 안에 철회할 수 있고, 매장 구매는 달라요. 먼저 판매자에게 글로 요구하세요.',
    'How did you buy it? Online it is normally 7 days (E-Commerce Act, article 17), at the door or by a sales call 14 (Door-to-Door Sales Act, article 8), and a shop is different. Ask the seller in writing first.',
    ['redress', CALL_1372],
    true,
  ),
  help(
    'blind',
    [/시각장애|눈이안보|앞이안보|blind|low vision|can ?t see/],
    '바코드를 찍지 않아도 돼요. 제품 이름을 입력하거나 받아쓰기로 말해서 검색할 수 있어요. 1372에 전화로 물어볼 수도 있어요.',
    'You do not need the barcode. Search by the product name, typed or dictated. You can also ask 1372 by phone.',
    ['search', CALL_1372],
  ),
  help(
    'human',
    [
      /상담원|상담사|사람[이과]|통화|전화번호|연락처|소보원|1372|human|real person|phone number|(?:talk|speak) to|interpreter/,
    ],
    '1372 소비자상담센터에서 상담원과 통화할 수 있어요. 대체로 평일 9시부터 18시까지예요.',
    'You can talk to a counsellor on 1372, usually on weekdays from 9 to 6. With an interpreter, call 043-880-5400.',
    [CALL_1372, 'tel:043-880-5400'],
  ),
  help(
    'file',
    [/접수|신청|신고|민원|complain|\bfile\b|report/],
    '대화로는 접수되지 않아요. 신청서에서 내용을 확인하고 직접 제출해 주세요.',
    'Nothing is filed from this chat. Please fill in the request form and submit it yourself.',
    ['form'],
  ),
];
