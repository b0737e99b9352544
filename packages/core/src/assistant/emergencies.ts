import { FIRST_STEPS, type FirstSteps } from './first-steps.ts';

export interface Emergency extends FirstSteps {
  id: keyof typeof FIRST_STEPS;
}

interface Rule extends Pick<Emergency, 'id'> {
  /** All must be found. Korean is matched with its spaces removed. */
  signs: RegExp[];
}

// What has happened, or may have. 삼키면 and "if swallowed" ask about a danger, and are left to NOT_NOW.
const SWALLOWED =
  /삼[켰켯켜킨킴켓]|먹[었엇은어고음는네더]|깨물|머[겄것]|드[셨셧신]|마[셨셧신셔]|꿀꺽|넘[겼긴]|들이[켰켜]|핥|빨[았고아]|씹[었고어]|입에[넣물서]|[코귀](?:구멍|속)?에|목에|없어[졌진져]|사라[졌진]|안보[여이]|모자[라란]|swal+ow?|\bate\b|\beaten\b|\beating\b|\bdrank\b|\bdrunk\b|ingest|gulp|lick|chew|\bbit\b|\bsip|in (?:his|her|their|the|my \w+) (?:mouth|nose|ear)|up (?:his|her|their) nose|missing|can ?t find|\btook\b|got into/;
const BATTERY = /건전지|전지|[배베밧빳][터테]리|[밧빠빳배]데리|단추형|batter(?:y|ies)|(?:coin|button) cell|cr20\d\d/;
const DEVICE =
  /건전지|전지|[배베밧빳][터테]리|[밧빠빳배]데리|충전|킥보드|노트북|폰|파워뱅크|batter(?:y|ies)|power ?bank|charg|scooter|e ?bike|laptop|phone/;

const RULES: Rule[] = [
  {
    id: 'crisis',
    signs: [
      /죽고[싶시십]|죽어버리|죽을[래까]|자살|살기싫|그만살|사는(?:게|것이?)의미가?없|살의미|못살겠|없어지고싶|죽는게[낫나]|can ?t go on|살고싶지않|살이유|목숨을?끊|(?:다|삶을|인생)끝내|사라지고싶|극단적(?:인)?(?:선택|생각)|뛰어내리|kill myself|suicid|wan(?:t to|na) die|end (?:my life|it all)|(?:don ?t|do not) want to (?:live|be alive)|no (?:reason|point) (?:to|in) liv|better off dead|(?:hurt|harm) myself/,
    ],
  },
  {
    id: 'battery-swallowed',
    signs: [BATTERY, SWALLOWED],
  },
  {
    id: 'object-swallowed',
    signs: [/자석|네오디뮴|수정토|워터비즈|개구리알|물구슬|magnet|water ?bead|orbeez|gel (?:bead|ball)/, SWALLOWED],
  },
  {
    id: 'allergy',
    signs: [
      /(?:입술|목|혀|얼굴|눈).{0,8}(?:붓|부[어었엇풀]|퉁퉁)|아나필|(?:lips?|throat|tongue|face|eyes).{0,24}(?:swell|swollen|closing|puff|tight)|swollen (?:lips?|throat|tongue|face)|anaphyla/,
    ],
  },
  {
    id: 'gas',
    signs: [
      /[가까개]스.{0,3}(?:냄새|[새샌샘]|누출)|smells? (?:of |like )?gas|gas (?:smell|leak|is leak)|(?:일산화탄소|\bco|monoxide).{0,16}(?:울[려리]|going off|beep)|(?=.*(?:보일러|난로|히터|연탄|번개탄|숯|boiler|heater|stove|charcoal))(?=.*(?:어지[럽러]|머리가?아[파프]|두통|메스[껍꺼]|울렁|구토|토할|dizzy|headache|nause|light ?headed|feel(?:ing)? sick))/,
    ],
  },
  {
    id: 'poison',
    signs: [
      /세제|세정제|락스|표백제|유연제|살충제|농약|부동액|워셔액|소독제|방향제|디퓨저|제습제|아세톤|니코틴|액상|쥐약|화학|(?:약|수면제|타이레놀|해열제|진통제).{0,8}(?:한통|한병|한꺼번|많이|잔뜩|여러|몽땅|과다|\d\d알)|(?:할머니|할아버지|엄마|아빠|어른|내|제)[가-힣]{0,3}약을?|detergent|bleach|laundry pod|tide pod|dishwasher (?:tab|pod)|cleaner|cleaning|pesticide|antifreeze|chemical|poison|sanitizer|vape (?:juice|liquid)|(?:too many|bottle of|bunch of|handful of|grandma.{0,3}|my) .{0,14}(?:pills|tablets|tylenol|meds)/,
      SWALLOWED,
    ],
  },
  {
    id: 'formula-illness',
    signs: [
      /분유|formula/,
      /토[해하했를]|구토|설사|열이?[나높]|고열|처[져지졌]|늘어[져지졌]|혈변|아[파프]|vomit|throwing up|diarrh|fever|limp|floppy|letharg|\bsick\b|\bill\b/,
    ],
  },
  {
    id: 'life',
    signs: [
      /숨을?이?(?:잘)?(?:안|못)[쉬셔쉼]|숨쉬기.{0,3}(?:힘|어려)|숨이?[막차]|호흡.{0,3}(?:곤란|없|안|멈)|의식.{0,2}(?:없|잃)|기절|쓰러[졌져지]|경련|발작|경기를|목에.{0,6}걸[려렸린]|기도가?막|켁켁|캑캑|파래[졌져]|새파[래랗]|반응이?없|안깨|감전[됐되당돼]|피가?.{0,3}안멈|과다복용|데[였었여어](?:요|어|는|서|다)|화상을?입[었어]|깔[렸려]|목[이에].{0,4}(?:감[겼겨]|졸[렸려])|물에빠[졌져]|손가락.{0,4}(?:잘[렸려]|절단)|피[가를](?:많이|철철)|scalded|badly burn|(?:fell|tipped(?: over)?) on(?:to)? (?:my|our|the|him|her)|trapped under|bleeding (?:badly|a lot|heavily)|strangl(?:ed|ing)|around (?:his|her|their) neck|drowning|(?<!카드를?|돈을?)삼[켰켯켓]|삼킨[거것]|chok(?:ing|ed|es)(?! hazard| risk)|(?:not|stopped|isn ?t|can ?t|cannot|trouble|difficulty|struggling to|hard to) breath|unconscious|unresponsive|passed out|collapsed|won ?t wake|seizure|convuls|turn(?:ing|ed) blue|overdos|electrocuted|won ?t stop bleeding|swal+owed/,
    ],
  },
  {
    id: 'car',
    signs: [
      /브레이크.{0,5}(?:안[들듣먹밟잡돼되]|먹통|밀[려리])|(?:차|본넷|보닛|엔진룸?)에?서.{0,4}(?:연기|불)|급발진.{0,3}(?:중|해요)|brakes? (?:are |is |just |have )?(?:not work|aren ?t work|don ?t work|won ?t|fail(?:ed|ing)|gone|stopped)|no brakes|(?:car|engine|hood|bonnet).{0,16}(?:smoking|on fire)|smoke.{0,24}(?:car|engine|hood|bonnet)/,
    ],
  },
  {
    id: 'fire',
    signs: [
      /연기.{0,3}(?:나[요고는와]|나$|남|났|납|올라|피어|자욱)|불이?(?:났|낫|붙|나요|나고|남|번[져지])|불꽃.{0,2}[튀나]|타는냄새|탄내|타고있|스파크|터[졌졋]|폭발[했함]|쉭|치익|smoking|smoke (?:is |s )?(?:coming|pouring|from|everywhere)|on fire|caught fire|catching fire|flames|hissing|sparking|burning|exploded/,
    ],
  },
  {
    id: 'battery-swollen',
    signs: [
      DEVICE,
      /부[풀푼]|빵빵|볼록|불룩|배불|뜨[겁거]|swollen|swell|bulg|puff|(?:very|really|too|super|extremely) hot/,
    ],
  },
  {
    id: 'scam',
    signs: [
      /피싱|원격.{0,3}(?:앱|제어|조종)|remote (?:access|control) app|사기[꾼범]|검찰|검사라|금감원|금융감독원이|경찰이라|수사관|사칭|대환대출|안전계좌|scam|phishing|prosecutor|pretend|claim(?:ed|ing) to be|fake (?:police|bank)|said (?:he|she|they) (?:was|were)/,
      /보[냈냇내낸]|송금|이체|입금|당[했한]|[깔설][았치]|알려[줬주]|\bsent\b|wired|transfer|\bpaid\b|gave|installed|scammed/,
    ],
  },
  {
    id: 'threat',
    signs: [
      /협박|위협|안나[가간]|나가[지질]않|버티고|못나가게|안보내[줘주]|문을?[막잠]|가[뒀둬두]|때[리릴]|가만안|죽[이인]겠|threat|(?:won ?t|will not|refus\w+ to|not) leav|won ?t let (?:me|us|her|him) (?:leave|go|out)|blocking the|locked (?:me|us)/,
      /판매|영업|업자|사장|직원|기사|사람|아저씨|남자|집|협박|위협|계약|sales|seller|\bman\b|guy|\bhe\b|\bshe\b|they|staff|someone|threat/,
    ],
  },
];

/** A question about a danger, a recall or the past. */
const NOT_NOW =
  /리콜|회수|예방|방지|않게|않도록|하려면|보관법|[다라]는제품|사례|뉴스|기사에|(?:삼키|먹으|마시|나)면|작년|지난[달해주]|[달년]전|배상|보상|환불|recall|prevent|avoid|hazard|\bif (?:a|my|the|you|it|someone|swallow)|what if|news|last (?:year|month|week)|(?:years?|months?) ago|compensat|refund|childproof/;
/** These outweigh it: someone who mentions the recall in the same breath is still in an emergency. */
const NOW =
  /방금|지금|막[삼먹]|살려|도와|어떡|어떻게해|삼[켰켯]|삼킨[거것]|[나붙]고있|숨을|의식|right now|\bjust\b|help|\b(?:is|are|s) (?:choking|smoking|on fire|not breath)|(?:baby|son|daughter|kid|child|toddler|he|she) (?:has |may have |might have )?swallowed/;

/** Checked before anything else, on the device. A needless card costs a second, and a missed one can cost a life. */
export function findEmergency(typed: string): Emergency | undefined {
  const text = typed
    .normalize('NFKC')
    .toLowerCase()
    .replace(/['’]/g, ' ')
    .replace(/(?<=[가-힣\d])\s+|\s+(?=[가-힣])/g, (gap, at: number, whole: string) =>
      /[a-z]/.test(whole[at + gap.length] ?? '') ? ' ' : '',
    );
  const rule = RULES.find(({ signs }) => signs.every((sign) => sign.test(text)));
  if (!rule || (rule.id !== 'crisis' && rule.id !== 'battery-swollen' && NOT_NOW.test(text) && !NOW.test(text)))
    return undefined;
  return { id: rule.id, ...FIRST_STEPS[rule.id] };
}
