import type { Situation } from '../guidance/situation.ts';

/** What a message says, and the signs of it, all of which must be found. Korean is matched with its spaces removed. */
export type Sign = [says: Situation, ...signs: RegExp[]];

export const MONEY_BACK =
  /환불|환급|반품|철회|취소|해지|해약|돌려받|안돌려|돌려보[내낼]|무르|무를|물리고|후회|[맘음]에안들|(?:hate|don t (?:like|want)) it|get my money|regret|refund|\breturn|cancel|withdraw|money back|(?:send|take|get) .{0,12}back|get out of|cool(?:ing)?.?off|change[d]? my mind/;
const WITHDRAWS = /철회|취소|무르|cancel|withdraw|cool(?:ing)?.?off/;
const CLOSED = /폐업|먹튀|문을?닫|망[했해한]|부도|휴업|야반|closed|shut|bankrupt|out of business|went (?:bust|under)/;
const CLUB =
  /헬스|필라테스|요가(?!매트|복)|[피휘]트니스|피티|\bpt\b|수영장|골프(?:연습|레슨)|레슨|수강|강습|태권도|체육관|크로스핏|학원|독서실|스터디카페|인강|학습지|\bgym|pilates|yoga(?! mat)|fitness|personal train|hagwon|academy|language (?:course|school)|(?:korean|dance|swim\w*|art) (?:class|course)|lessons/;
const ONGOING =
  /렌[탈털]|회원권|멤버십|가입비|회비|정기권|이용권|\d회(?:권|패키지|끊|결제)|결혼(?:정보|중개)|리딩방|산후조리|rental (?:contract|plan)|purifier.{0,20}(?:contract|rental)|membership|\d+ sessions|matchmak/;
const QUITS = new RegExp(`${MONEY_BACK.source}|그만|중도|위약금|quit|want out|leav(?:e|ing)`);
const FAULTY =
  /고장|침수|먹통|[줄금]이?(?:생[겼겨]|[갔가]서)|꺼[져짐졌]|소음|누수|멈[춰췄]|(?:충전|전원|냉동|냉장|탈수|터치)[이가]?안|안돌아|찢어[졌져]|터[졌져]|뜯어[졌져]|부러[졌져]|\bdied\b|cracked|ripped(?! (?:me |us )?off)|\btorn\b|fell apart|keeps (?:turning|shutting|freez)|won t (?:charge|start)|불량|수리.{0,6}(?:안|거[부절])|\ba\/?s ?(?:[를가도]|안)|물이?[새샌]|leaks|won t fix|refus\w+ to (?:repair|fix)|하자(?!더|고|마)|결함|파손|깨[져졌진]|망가|작동.{0,2}안|(?:바람|소리|화면|온수|물)[이가]?안나|안켜|안돼서|가품|짝퉁|faulty|defect|broken|\bbroke\b|damaged|(?:stopped|not|isn t|doesn t|won t) (?:work|turn|heat|cool|charg|spin)|warranty|\bis locked|\bfake\b|counterfeit/;
const NOT_AS_DESCRIBED =
  /(?:사진|광고|설명|주문|상세|계약|색|사이즈).{0,8}(?:달라|다르|다른|달랐)|오배송|다른(?:걸|거|게|물건|상품|색).{0,4}(?:보[냈내]|왔|와서)|빠져서?왔|missing from the (?:box|order)|not as (?:described|advertised|pictured)|different (?:from|to|than)|wrong (?:item|size|colou?r)|someone else s (?:item|order)|nothing like/;
const NEVER_CAME =
  /안[와오왔옵온]|오지않|미배송|발송.{0,2}안|배송.{0,3}(?:안[돼되해]|지연|준비)|못받|안보내|never (?:came|arriv|got|receiv|ship|deliver|(?:showed|turned) up)|(?:not|hasn t|didn t|haven t) (?:yet )?(?:arriv|come|been deliver|receiv|ship)/;
const WRONGED =
  /안[줘주준해돌나]|못받|거[절부]|분쟁|피해|손[실해]|부정|억울|어디|배상|보상|청구|달라|많이|민원|깎|삭감|refus|den(?:y|ied)|reject|won t|disput|charg|complain|lost|mis.?sold/;
const INSURANCE = /보험|실비|실손|진단[금비]|고지의무|insur|policy/;
const POST = /우체국|등기|korea post|post office|\bems\b/;
const PARCEL_HARM =
  /분실|파손|도난|없어[졌져요]|사라[졌져]|잃어버|깨[져졌]|부[서숴]|망가|lost|missing|damaged|broke|crushed/;

/** The first that fits is taken, so crime comes first and the particular before the general. */
export const DISPUTE_SIGNS: Sign[] = [
  [
    { dispute: 'fraud', fraud: 'shopping' },
    /사기(?:[당를꾼치쳤인라야예에같]|피해|신고|사이트|쇼핑몰|$|\W)|잠수|잠적|가짜(?:쇼핑몰|사이트)|돈만(?:받|먹|챙)|(?:사이트|쇼핑몰|판매자).{0,3}(?:없어[졌져]|사라[졌져]|폐쇄)|(?:shop|site|store|seller) (?:is|was|looks) fake|(?:입금|송금|(?:돈|수수료|보증금|선금|예약금)[을를]?보냈).{0,14}(?:연락|차단|탈퇴|사라)|fraud|scam|fake (?:shop|site|store)|ghosted|blocked me|deleted (?:his|her|their) account|(?:seller|shop|account|site).{0,24}(?:vanished|disappeared)/,
  ],
  [
    { dispute: 'medical' },
    /의료(?:과실|사고|분쟁)|오진|재수술|(?:임플란트|수술|시술|병원|치과|피부과|레이저|성형|의사|라[식섹]|필러|보톡스|한의원).*(?:과실|부작용|감각|잘못|소송|실수|후유증|책임|나빠|악화|흉터)|malpractice|misdiagnos|(?:surgery|operation|hospital|dentist|doctor|clinic).*(?:wrong|fault|\bsue|botched|mistake)|botched|(?:dermatologist|surgeon|dentist|doctor|clinic).{0,20}(?:burn|damaged|scarred|ruined)/,
  ],
  [{ dispute: 'medicine' }, /약(?![관정속])|medic|drug|pills?\b/, /부작용|side.?effect/],
  [
    { dispute: 'car', newCar: true },
    /새차|신차|레몬법|new car|lemon law/,
    /고[쳤치]|수리|결함|하자|꺼[져짐]|입고|레몬|repair|defect|again|stall|lemon/,
  ],
  [{ dispute: 'car' }, /중고차|자동차|차량|\bcar\b/, /하자|결함|고장|침수|사고차|속[았아]|defect|broke|faulty|flood/],
  [
    { dispute: 'privacy' },
    /개인정보|정보.{0,2}(?:유출|털|샜)|personal (?:data|information|details)|data (?:leak|breach)|\bleaked\b.{0,12}\b(?:my|it)\b|명의도용|identity theft|opened .{0,24} in my name/,
  ],
  [
    { dispute: 'lease' },
    /전세(?!계|기)|월세|집주인|임대인|(?:원룸|오피스텔|방|집|이사|계약만료).{0,8}보증금|관리비|(?:flat|apartment).{0,40}\bowner|landl(?:ord|ady)|jeonse|(?:flat|apartment|room|rent).{0,16}deposit/,
  ],
  [{ dispute: 'cancel', contract: 'prepaid-plan' }, /상조|funeral plan/],
  [
    { dispute: 'cancel', contract: 'distributor' },
    /다단계|multi.?level|\bmlm\b/,
    /판매원.{0,3}(?:가입|등록)|사업자로|distributor|joined/,
  ],
  [{ dispute: 'cancel', contract: 'multi-level' }, /다단계|multi.?level|\bmlm\b/],
  [{ dispute: 'gym', closed: true }, CLUB, CLOSED],
  [{ dispute: 'not-delivered', closed: true }, CLOSED, /할부|항변|instal+ment/],
  [{ dispute: 'not-delivered', payment: 'card-instalments' }, /항변/],
  [{ dispute: 'gym' }, CLUB, QUITS],
  [{ dispute: 'finance', postOffice: true }, POST, /보험|예금|적금|insur|savings/],
  [{ dispute: 'finance', contract: 'insurance' }, /보험(?!금|아니)|insurance|my policy/, WITHDRAWS],
  [{ dispute: 'finance', contract: 'loan' }, /대출|\bloan/, WITHDRAWS],
  [{ dispute: 'finance', claim: true }, INSURANCE, /보험금|진단[비금]|고지의무|수술비|실비|실손|\bclaim|\bpay/],
  [
    { dispute: 'finance' },
    /카드|\bcard\b/,
    /모르[게는].{0,4}결제|안[한쓴].{0,3}결제|unauthori[sz]ed|(?:charges?|payments?) (?:that )?i (?:didn t|did not|never|don t)/,
  ],
  [
    { dispute: 'finance' },
    /보험(?!아니)|대출|은행|증권|펀드|카드사|카드.{0,4}(?:부정|도용)|insur|\bloan|\bbank\b(?<!power bank)|card (?:issuer|company)/,
    WRONGED,
  ],
  [
    { dispute: 'content' },
    /게임(?!기)|현질|웹툰|앱결제|인앱|아이템|로블록스|스트리밍|넷플릭스|티빙|유튜브|멜론|netflix|youtube|spotify|\bgames?\b(?! console)|in.?app|webtoon|roblox|robux|streaming/,
    /결제|현질|환불|정지|해지|빠져나|[샀질]|charge|spent|bought|refund|purchase|banned/,
  ],
  [
    { dispute: 'telecom' },
    /개통|통신사|요금제|통신[요비]|소액결제|로밍|(?:폰|인터넷(?!으로|에서|쇼핑)).{0,10}(?:요금|약정|위약금)|phone (?:bill|plan|contract)|internet (?:bill|contract|provider)|(?:carrier|mobile provider|phone company).{0,16}(?:charg|bill)|roaming|phone (?:shop|store).{0,30}(?:added|signed|plan|contract)|\b(?:skt?|kt|lg ?u)\b.{0,30}(?:charg|bill|plan|contract|wants|penalt|fee)/,
  ],
  [{ dispute: 'ongoing', closed: true }, ONGOING, CLOSED],
  [{ dispute: 'ongoing' }, ONGOING, QUITS],
  [{ dispute: 'parcel', postOffice: true }, POST, PARCEL_HARM],
  [{ dispute: 'parcel' }, /택배(?!받|로받)|소포|courier|parcel/, PARCEL_HARM],
  [
    { dispute: 'food' },
    /(?:벌레|이물|머리카락|곰팡이|유리조각|플라스틱조각|쇳조각|수세미|담배꽁초|손톱|비닐|철사|바퀴|애벌레|구더기).{0,8}(?:나[옴왔와온]|있|신고|발견|들어|[폈피])|상한(?:음식|우유|고기|걸)|상했|식중독|불량식품|found .{0,24} in (?:my|the|a)\b|(?:\bbug|cockroach|maggot|insect|mou?ld|hair|worm) (?:in|on)\b|foreign object|food poisoning|spoiled|mou?ldy/,
  ],
  [
    { dispute: 'injury' },
    /다[쳤쳐친]|화상|불이?[났나]|화재|폭발|injur|\bhurt|burn|\bfire\b|explod/,
    /배상|보상|치료비|청구|compensat|damages|medical bills/,
  ],
];

/** A service that went wrong, which has cases and a body but no goods to send back. */
export const SERVICE_SIGNS: Sign[] = [
  [
    { dispute: 'other' },
    /세탁[소을물맡]|이[사삿](?:업체|짐|하다|중)|포장이사|항공|비행기|여행사|펜션|숙소|렌[터트]카|예식장|웨딩|인테리어|미용실|정비소|dry clean|laundry|moving company|movers|airline|flight|travel agen|(?:car rental|rental car)|wedding|hair salon|mechanic/,
  ],
];

/** What went wrong with a purchase, where no sector claims it. */
export const PURCHASE_SIGNS: Sign[] = [
  [{ dispute: 'not-delivered' }, NEVER_CAME, /주문|직구|배송|택배|결제|[샀산]|물건|상품|order|bought|paid|package/],
  [{ dispute: 'defect' }, NOT_AS_DESCRIBED],
  [{ dispute: 'defect' }, FAULTY],
  [{ dispute: 'cancel' }, MONEY_BACK],
  [{ dispute: 'cancel' }, /단순변심|마지막날|deadline|last day/],
];

/** How it was bought, and from whom. */
export const SALE_SIGNS: Sign[] = [
  [
    { channel: 'online', seller: 'private' },
    /중고거래|중고나라|개인(?:간|거래|판매|한테|에게)|당근(?:마켓|에서|거래|으로)|번개장터|private (?:seller|person|sale)|second.?hand (?:app|deal|seller)|karrot|danggeun|facebook marketplace/,
  ],
  [{ channel: 'online' }, /구매대행|buying agent/],
  [
    { channel: 'online', seller: 'abroad' },
    /직구|(?:해외|외국|미국|중국|일본)(?:사이트|쇼핑|판매|구매|업체|에서(?:주문|산|샀))|알리(?:익스|에서)|테무|쉬인|아마존|이베이|아이허브|타오바오|아고다|에어비앤비|익스피디아|airbnb|expedia|부킹닷컴|(?:overseas|foreign|\bus|american|chinese|japanese|international) (?:shop|store|(?:web)?site|seller|order)|from (?:abroad|overseas|china|the us)|aliexpress|\btemu|shein|amazon|ebay|iherb|taobao|agoda|booking\.com/,
  ],
  [
    { channel: 'phone' },
    /전화(?:권유|판매|로권|가와|가왔|와서|받고|로가입하라|로.{0,12}(?:권유|하라고|사라고))|over the phone|텔레마케|cold.?call|telemarket|sales call|(?:phoned|rang|called) (?:me|us|my)\b/,
  ],
  [
    { channel: 'door' },
    /방문(?:판매|영업|사원)|영업사원|방판|천막|(?:공짜|무료|효도)관광|경로당|집(?:에|으로)(?:찾아)?[온와]|찾아[온와]|홍보관|떴다방|체험방|길(?:거리)?에서|노상|외판|door.?to.?door|doorstep|(?:our|my|the|her|his|their) door|(?:came to|sold .{0,40} at) (?:our|my|the|her|his) (?:house|home|flat|apartment)|(?:stopped|approached) .{0,12}street|(?:pressured|talked) into .{0,30}street/,
  ],
  [
    { channel: 'online' },
    /인터넷|온라인|쇼핑몰|홈쇼핑|라이브방송|라방|택배|배송|앱(?:에서|으로)|쿠팡|네이버|스마트스토어|지마켓|g마켓|11번가|옥션|무신사|에이블리|지그재그|오늘의집|컬리|인스타|online|internet|delivered|website|coupang|naver|gmarket|musinsa|instagram|home shopping/,
  ],
  [
    { channel: 'shop' },
    /매장|가게|백화점|아울렛|마트에서|대리점|시장에서|오프라인|(?:in|at) (?:a|the) (?:\w+ )?(?:shop|store|mall)|in.?store|in person/,
  ],
];

export const PAYMENT_SIGNS: Sign[] = [
  [{ payment: 'once' }, /일시불|현금|할부(?:는|가)?아니|(?<!\d)2개월할부|\bcash\b|in full/],
  [{ payment: 'card-instalments' }, /할부|instal+ment|paying monthly/],
];

export const BOUGHT = /[샀산]|사[셨오왔]|계약|구[입매]|가입|결제|sign|bought|\bbuy|sold|agreed|sale\b|charged/;
export const FOR_PARENT =
  /엄마|아빠|어머[니님]|아버[지님]|부모님|할머니|할아버지|장인어른|장모|\b(?:mum|mom|mother|dad|father|parents?|grand\w+)\b/;

/** Someone's own story, as against a few words to search for, such as "faulty mask". */
export const TOLD =
  /(?:[요다죠까데네음임줘듯옴남]|[안못]함|나감|[했됐났졌]어|[하되나]나|[한된난][대다])[\s.!?~;ㅠㅜㅋ]*$|[는인한]데|환불|어떡|어떻게|\b(?:i|my|we|our|they|it|is|was|sent|sold|won t|refus\w+)\b/;
/** A grievance against a business, of whatever kind. */
export const GRIEVANCE =
  /안[해줘주준]|안(?:된대|돼요|들어[와오])|못[해한준]|모른척|나몰라|무시|잠수|연락.{0,2}(?:안|없|두절)|불가|떠넘|[더또]내라|요구하|두번결제|이중결제|중복결제|알고보니|말[이을](?:달라|바[꿔꾸])|ignor|no.?show|never (?:showed|turned)|twice|my fault|wants? (?:me to pay|[₩\d])|keeping my|took my|not (?:answer|respond|reply)|거[부절]|바가지|억울|피해|배상|보상|위약금|수수료|청구|망가뜨|훼손|분실|잃어버|속[았아]|책임|refus|won t|overcharg|charged|ripped|cheated|ruined|scratched|damaged|\blost\b|compensat|\bfee\b|owes?\b/;
/** Something is not as it should be, whatever it is. */
export const AMISS = /(?<![보편불])안[가-힣]|못[가-힣]|없[어다대네는]|[반나]만왔|\b(?:never|not|no|only)\b|n t\b/;
export const BUSINESS =
  /업체|업자|사장|기사|센터|본사|예약|주문|샀|\border|\bbought|\bbook(?:ed|ing)|deposit|회사|판매|사업자|가게|매장|고객센터|결제|계약|company|seller|shop|store|business|provider|contract|\bpaid\b/;
/** A question for the recalls, however it was bought. */
export const ASKS_IF_SAFE = /괜찮|안전|써도|먹[어여]도|인증|\bkc|\bsafe\b|\bok(?:ay)? to\b/;
