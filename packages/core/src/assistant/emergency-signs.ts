import { anyOf } from '../search/any-of.ts';
import type { FIRST_STEPS } from './first-steps.ts';
import { HOT_LIQUID, LIFE_IN_DANGER, OF_SOMEONE_IN_DANGER, ONTO_A_BODY } from './life-signs.ts';

/** An emergency, and the signs of it, all of which must be found. Korean is matched with its spaces removed. */
export type EmergencySign = [id: keyof typeof FIRST_STEPS, ...signs: RegExp[]];

/** Said of things and businesses, in words that mean harm when said of a person. They are taken out before matching. */
export const FIGURES_OF_SPEECH = new RegExp(
  anyOf(
    /(?:전기|[배베밧][터데]리|데이터|기름)[를을가]?(?:너무)?(?:많이|빨리|엄청)(?:잡아)?먹|안터[졌지져]|cleaning (?:company|service|fee|firm|lady)|dry clean\w*|smoking (?:pipe|area|room|cessation)|(?:non|quit|stop).?smoking|(?:eats?|eating|burning) (?:through |up )?(?:the |my |its )?(?:battery|data|oil|fuel)\b(?= (?:so|too|really|very|fast|life))/,
    /(?:laptop|phone|tablet|computer|pc|monitor|screen|tv|app|printer) (?:is |s )?(?:won ?t wake|not waking|doesn ?t wake|unresponsive)|(?:노트북|컴퓨터|모니터|화면|터치|리모컨|버튼)[이가은는]?.{0,6}(?:안깨|반응이?없)/,
    /bleeding (?:me|us) dry|bleeding (?:dye|colou?r)|(?:got|been|was) burn(?:ed|t) by (?:an?|the|this) (?:\w+ )?(?:seller|shop|store|company|site|scam)/,
  ),
  'g',
);

/** The same, but only in a message that tells of no one. */
export const SAID_OF_THINGS =
  /(?:카드|돈)[를을]?(?:삼[켰킨]|먹[었은])|(?:swallowed|ate) (?:my|our|the) (?:\w+ )?(?:card|money|cash|deposit|ticket)(?! s| batter)|(?:shelf|table|desk|company|business|airline|agency|deal) collapsed(?!.*\b(?:on|onto|under|with|while|hit|hurt)\b)|(?:폰|노트북|이어팟|에어팟|워치|시계|카메라)[이가을를]?물에빠|(?:판매자|업체|고객센터)[가는]?반응이?없/g;

const CHILD =
  /애[가기한는]|아[기가]|아이[가는도]|아들|딸[이아내]|조카|손[주자녀]|신생아|돌쟁이|[첫둘막][째내]|\d(?:개월|살)(?:된|짜리|아|애)|\b(?:baby|toddler|infant|son|daughter|kid|child|niece|nephew|(?:year|month).?old|\dyo)\b/;
export const PERSON = anyOf(
  CHILD,
  /남편|아내|와이프|엄마|아빠|어머[니님]|아버[지님]|할머니|할아버지|동생|언니|오빠|누나|친구|식구|가족|\b(?:he|she|wife|husband|m[ou]m|mother|dad|father|grand(?:ma|pa|mother|father)|brother|sister|friend)\b/,
);
// What has happened, or may have. 삼키면 and "if swallowed" only ask about a danger.
const TAKEN_IN =
  /삼[켰켯켜킨킴켓]|먹[었엇은어고음는네더]|깨물|머[겄것]|드[셨셧신]|마[셨셧신셔]|꿀꺽|넘[겼긴]|들이[켰켜]|핥|빨[았고아]|씹[었고어]|입에[넣물서댔대]|[코귀](?:구멍|속)?에|목에|swal+ow?|\bate\b|\beaten\b|\beating\b|\bdrank\b|\bdrunk\b|ingest|gulp|\blick|chew|\bbit\b|\bsip(?:ped)?\b|got hold of|\bsuck|in (?:his|her|their|the|my \w+) (?:mouth|throat|nose|ear)|up (?:his|her|their) nose|got into|(?:주워|집어)먹|들이[마킨]|(?<![구가수])입(?:[안속]에|으로)|\bdowned\b|\bbit(?:ten|ing)\b|\bdrinking (?:the|some|from)|\b(?:swig|mouthful)\b|inhaled|breathed in/;
const GONE = /없어[졌진져]|사라[졌진]|안보[여이]|모자[라란]|빠져있|missing|can ?t find|\bgone\b/;
const SMALL_BATTERY =
  /(?:동전|단추|코인|수은|리튬|알약|버튼)형?(?:건?전지|[배베밧][터데]리)|(?:coin|button) cell|cr20\d\d|(?:coin|button|round|little|small|watch|tiny) batter/;
const BATTERY = anyOf(/전지|[배베밧빳][터테]리|[밧빠빳배]데리|단추형|batter(?:y|ies)/, SMALL_BATTERY);
const DEVICE = anyOf(
  BATTERY,
  /충전|킥보드|노트북|폰|파워뱅크|power ?bank|charg(?:er|ing)|scooter|e.?bike|laptop|phone/,
);
const POWERED = anyOf(
  DEVICE,
  /멀티탭|콘센트|플러그|전선|전기|가스|부탄|밥솥|레인지|렌지|히터|난로|보일러|프라이|인덕션|드라이[기어]|outlet|socket|plug|power strip|cord|heater|blanket|microwave|fryer|dryer|cooker|boiler/,
);
const MAGNET_OR_BEAD = /자석|네오디뮴|수정토|워터비즈|개구리알|물구슬|magnet|water ?bead|orbeez|gel (?:bead|ball)/;
const CHEMICAL =
  /세제|(?:세탁|세척기)용?(?:캡슐|볼|태블릿)|세척제|제거제|뚫어뻥|빙초산|휘발유|등유를|시너|손소독|향수|매니큐어|살균제|제초제|세정제|락스|표백제|유연제|살충제|농약|부동액|워셔액|소독[제약]|방향제|디퓨저|[제방]습제|실리카|아세톤|니코틴|액상|쥐약|좀약|나프탈렌|모기[약향]|바퀴약|접착제|본드|담배|염색약|화학|detergent|bleach|(?:laundry|tide|washing|dishwasher|dish) (?:pod|tab|capsule|liquid|soap)|softener|descaler|disinfectant|insecticide|weed ?killer|(?:ant|roach|rat) (?:bait|killer)|(?:lamp|lighter|washer) (?:oil|fluid)|gasoline|petrol|kerosene|thinner|perfume|mouthwash|nicotine|cleaner|cleaning|pesticide|antifreeze|chemical|poison(?!ing)|sanitizer|silica|mothball|diffuser|glue|nail polish|essential oil|vape (?:juice|liquid)/;
const TOO_MUCH_MEDICINE =
  /(?:약|[면열통분양]제|타이레놀|비타민).{0,8}(?:한통|한병|한꺼번|많이|잔뜩|여러|몽땅|과다|\d\d알)|(?:할머니|할아버지|엄마|아빠|어른|내|제)[가-힣]{0,3}약(?![관정속])|(?:too many|bottle of|bunch of|handful of|grand\w+ ?s?) .{0,14}(?:pills|tablets|tylenol|meds|vitamins|gummies)/;
const UNWELL =
  /토[해하했를할]|구토|설사|열이?[나높]|고열|처[져지졌]|늘어[져지졌]|혈변|vomit|throw(?:ing|s)? up|threw up|diarrh|fever|\blimp|floppy|letharg/;
const PAIN = /아[파프]|\bsick\b|\bill\b/;
const INJURED =
  /피[가를]?(?:나[요고는와]|났|흘|난다)|물집|다[쳤쳐]|찔[렸려]|베[였여]|(?:손|발|입술|이마|살|피부)[이가].{0,3}찢어|(?:물|국|커피|기름)[이을].{0,8}(?:다리|손|팔|발|얼굴|몸)에.{0,2}(?:쏟|튀)|[손발](?:가락)?.{0,3}(?:끼[었였어여]|꼈|낌)|부딪[혔쳤혀]|(?:머리|얼굴|눈|이마).{0,4}(?:맞[았아]|박[았아])|두드러기|발진|눈에.{0,6}(?:들어[갔가]|튀[었어]|뿌[렸려])|bleeding|\bblood\b(?! (?:pressure|sugar|glucose|test|thinner))|blister|hives|\brash\b|\bhurts\b|(?:got|is|was|been) (?:hurt|injured|burn)|(?:burn(?:ed|t)|cut|hit|bumped|hurt|crushed|pinched) (?:my|his|her|their) (?:\w+ )?(?:head|hand|finger|face|arm|leg|foot|skin|eye|mouth|back)|in(?:to)? (?:my|his|her|their) eyes?|(?:finger|hand|head|foot|leg) (?:is |got |was )?(?:stuck|caught|trapped)|어지[럽러]|메스[껍꺼]|기침[이을]?[나해]|dizzy|\bfaint|coughing|wrong dose/;
const BODY_PART =
  /(?:손|손가락|발|팔|다리|얼굴|입술|입안|피부|목|눈|머리|가슴|심장|배|혀|온몸)[이가에도]|\b(?:lips?|hands?|fingers?|arms?|legs?|feet|skin|face|chest|heart|throat|head|eyes?|tongue|stomach)\b/;
const SYMPTOM =
  /빨[갛개]|파[랗래]|창백|저[려리]|마비|따[가갑끔]|화끈|두근|빨리뛰|쓰라|numb\b|tingl|bluish|(?:is|are|looks?|went|turned|turning|gone) (?:\w+ )?(?:blue|red|pale|grey|purple|tight)|racing|pounding|stinging/;
const FELL = /[서로]떨어[졌져]|굴러떨어|추락|\bfell (?:off|out|from|down)/;
const SMALL_OBJECT =
  /동전|구슬|비비탄|레고|블[록럭]|부품|조각|단추|스티커|클립|나사|압정|핀을?|유리|플라스틱|비닐|슬라임|클레이|크레[파용]|장난감|\b(?:coin|bead|marble|lego|piece|part|button|screw|pin|glass|plastic|slime|crayon|toy)s?\b/;
const HOT_THING =
  /다리미|고데기|인덕션|불판|난로|화로|프라이팬|냄비|\biron\b|straightener|stove|\bhob\b|oven|grill|radiator|\bpan\b/;
const TOUCHED = /잡았|만[졌져]|짚[었어]|닿[았아]|grabbed|touched/;
const PILLS = /약[통병봉]|알약|\bpills?\b|(?:medicine|pill) bottle/;
const MISHAP =
  /먹[은던]|가지고놀|갖고놀|[뱃몸]속|비어|비었|열[었어]|뜯[었어]|candy|sweets|playing with|played with|unaccounted|empty|opened|got (?:at|to)\b/;
const DISTRESS =
  /목을(?:잡|움켜|부여)|침을?(?:못삼|질질)|목소리가?(?:쉬|안나)|꼼짝|얼굴.{0,4}(?:파묻|묻[혀혔])|(?:팔|다리|손|몸)에힘이(?:안|없|빠)|(?:허벅지|손|팔|다리|발|살|피부)[이가]다?익|clutching|can ?t (?:talk|speak|swallow|feel|stand up)|drooling|(?:not|won ?t) com(?:e|ing) (?:a?round|to\b(?! \w))|\bstung\b|(?:lungs?|throat|eyes|stomach|head) (?:\w+ )?(?:hurt|burn|sting)|(?:hit|struck|landed on) (?:the|my|our) (?:baby|son|daughter|kid|child|toddler)/;
/** Found only where a message has no word of buying, choosing or asking for a list. */
const NOT_SHOPPING =
  /^(?![\s\S]*(?:추천|사[려도줄]|살까|구[입매]|주문|배송|환불|교환|리콜|인증|안전한|\bbuy|order|deliver|refund|recall|recommend|\bsafe\b|\bbest\b))/;
const IMPOSTOR =
  /피싱|원격.{0,3}(?:앱|제어|조종)|remote (?:access|control) app|사기[꾼범]|검찰|검사라|금감원|금융감독원이|수사관|사칭|대환대출|안전계좌|(?:범죄|사건)에?(?:연루|이용)|safe account|account (?:was|is|had been) (?:used|involved)|(?:경찰|은행|카드사|아들|딸|자녀|직원)이?라[는고며면]|scam|phish|prosecutor|pretend|claim(?:ed|ing) to be|fake (?:police|bank)|said (?:he|she|they) (?:was|were)/;
const SECRET =
  /인증번호|비밀?번|보안카드|신분증|\botp\b|\bpin\b|password|(?:verification|security) code|card (?:number|details)/;
const HANDED_OVER =
  /보[냈냇내낸]|송금|이체|입금|당[했한]|[깔설][았치]|알려[줬주]|불러[줬주]|입력했|\bsent\b|wired|\bmoved\b|transfer|\bpaid\b|gave|installed|scammed|(?:read|told) (?:them|him|her)|entered|typed/;

/** The first that fits is taken, so the particular comes before the general. */
export const EMERGENCY_SIGNS: EmergencySign[] = [
  [
    'crisis',
    /죽고만?[싶시십]|죽어버리|죽을[래까]|자살|살기싫|그만살|사는(?:게|것이?)의미가?없|살의미|살아서?뭐|다(?:놓|포기하)고싶|못살겠|없어지고싶|죽는게[낫나]|유서|can ?t go on|살고싶지않|살이유|목숨을?끊|(?:다|삶을|인생)끝내|사라지고싶|극단적(?:인)?(?:선택|생각)|뛰어내리|kill myself|suicid|wan(?:t to|na) die|end(?:ing)? (?:my life|it all)|(?:don ?t|do not) want to (?:live|be alive|be here)|no (?:reason|point) (?:to|in) (?:liv|going on)|not worth living|can ?t (?:take|do) (?:it|this) any ?more|(?:don ?t|never) want to wake up|better off (?:dead|without me)|(?:hurt|harm) myself/,
  ],
  ['battery-swallowed', BATTERY, TAKEN_IN],
  ['battery-swallowed', SMALL_BATTERY, GONE],
  ['battery-swallowed', BATTERY, GONE, CHILD],
  ['object-swallowed', MAGNET_OR_BEAD, anyOf(TAKEN_IN, GONE)],
  [
    'allergy',
    /(?:입술|목|혀|얼굴|눈).{0,8}(?:붓|부[어었엇풀]|퉁퉁)|아나필|(?:lips?|throat|tongue|face|eyes).{0,24}(?:swell|swollen|closing|puff|tight)|swollen (?:lips?|throat|tongue|face)|anaphyla/,
  ],
  [
    'allergy',
    /두드러기|발진|알[레러]르?기|알러지|hives|welts|\brash\b|allergic/,
    /숨|쌕쌕|목(?:구멍)?이.{0,3}(?:조[여이]|막|답답)|wheez|breath|throat/,
  ],
  [
    'allergy',
    /(?:에피펜|젝스트).{0,4}(?:맞|놨|놓|썼|찔)|(?:used|gave|injected|needs) (?:\w+ ){0,2}epi.?pen|(?:having|has) an? (?:\w+ )?allergic reaction/,
  ],
  [
    'gas',
    /[가까개]스.{0,3}(?:냄새|[새샌샘샜]|누[출설])|(?:smell|reek|stink|stench|whiff|odou?r)\w* (?:\w+ )?(?:of |like )?(?:gas|propane|butane)|(?:gas|propane|butane) (?:smell|odou?r|leak|is (?:leak|escap|hiss))|leaking gas|(?:일산화탄소|가스(?:경보|감지)|\bco2?\b|monoxide|gas (?:alarm|detector)).{0,16}(?:울[려리렸]|(?:going|went|gone) off|beep|sounding)|(?:연탄가스|일산화탄소)[를에]?(?:마[셨신]|중독[됐된인])/,
  ],
  [
    'gas',
    /밸브|가스(?:레인지|렌지|통|관)|\b(?:hob|burner|valve)\b/,
    /냄새가?(?:진동|계속)|쉬+익?소리|stinks|reeks|unlit|hissing/,
  ],
  [
    'gas',
    /(?:계란|달걀)썩|썩은(?:계란|달걀)|rotten egg|sulfur|sulphur/,
    /가스|보일러|레인지|부엌|주방|stove|boiler|heater|kitchen|pipe/,
  ],
  [
    'gas',
    /보일러|난로|히터|연탄|번개탄|숯|화로|버너|boiler|heater|stove|charcoal|furnace|generator/,
    /안일어[나난]|어지[럽러]|머리가?아[파프]|두통|메스[껍꺼]|울렁|구토|토[할해하했]|졸[려리]|dizzy|headache|nause|drowsy|vomit|light ?headed|feel(?:ing)? sick/,
  ],
  ['poison', CHEMICAL, TAKEN_IN],
  ['poison', TOO_MUCH_MEDICINE, anyOf(TAKEN_IN, /\btook\b/)],
  ['poison', CHILD, /\bmy .{0,14}(?:pills?|tablets?|meds|medic\w+)/, anyOf(TAKEN_IN, /\btook\b/)],
  ['formula-illness', /분유|formula/, anyOf(UNWELL, PAIN)],
  ['life', LIFE_IN_DANGER],
  ['life', PERSON, OF_SOMEONE_IN_DANGER],
  ['life', HOT_LIQUID, ONTO_A_BODY],
  [
    'car',
    /(?:브레이크|핸들).{0,5}(?:안[들듣먹밟잡돼되돌]|먹통|밀[려리])|(?:차|본넷|보닛|엔진룸?)에?서.{0,4}(?:연기|불)|급발진.{0,3}(?:중|해요)|brakes? (?:are |is |just |have )?(?:not work|aren ?t work|don ?t work|won ?t|fail(?:ed|ing)|gone|stopped)|no brakes|(?:car|engine|hood|bonnet).{0,16}(?:smoking|on fire)|smoke.{0,24}(?:car|engine|hood|bonnet)/,
  ],
  [
    'fire',
    /연기.{0,3}(?:나[요고는와]|나$|남|났|납|올라|피어|자욱)|(?<!환)불이?(?:났|낫|붙|나요|나고|나는데|남|번[져지])|불꽃.{0,2}[튀나]|타는냄새|탄내|(?:[이가]|활활|불에)타고있|스파크|폭발[했함]|불길이|(?<![환지선후])불이야|연기[가로].{0,4}(?:가득|꽉|새어|솟|뿜|모락)|화재가?(?:났|발생했어)|smoking|smoke (?:is |s |started |keeps )?(?:com(?:es|ing)|pour|billow|ris|fill|from|everywhere)|(?:full of|filled with|filling with|smell|see) smoke\b(?! (?:detector|alarm))|(?:there s|there is|started|have) a fire\b(?! (?:risk|hazard|tv|alarm|extinguisher))|ablaze|alight|(?:이불|커튼|벽지|소파|매트)[이가]타[요고들는]|blew up|on fire|caught fire|catching fire|flames|hissing|sparking|sparks|burning|exploded/,
  ],
  [
    'fire',
    POWERED,
    /터[졌졋]|쉭|치익|지지?직|타닥|[펑퍽]하|녹[았아고]|[게이가]타[고버]|탔[어는]|그을|sparked|scorch|charred|went (?:bang|pop)|popping|crackl|sizzl|melt(?:ed|ing)|smells? burnt/,
  ],
  [
    'battery-swollen',
    DEVICE,
    /부[풀푼]|빵빵|볼록|불룩|배불|뜨[겁거]|swollen|swell|bulg|puff|(?:very|really|too|super|extremely) hot/,
  ],
  ['scam', IMPOSTOR, HANDED_OVER],
  ['scam', /링크|\blink\b/, /[깔설][았치]|빠져나|installed|money (?:is |was )?(?:gone|missing|taken)/],
  ['scam', SECRET, HANDED_OVER, /문자|전화|카톡|링크|call|text|link|message/],
  [
    'threat',
    /협박|위협|안나[가간](?!는[가-힣])|나가[지질]않|버티고|못나가게|못나오[고게]|(?:집에|밖에|[저나]를?)안보내[줘주]|문을?[막잠]|가[뒀둬두]|때[리릴]|가만안|죽[이인]겠|threat|(?:won ?t|will not|refus\w+ to|not) leav(?!\w* (?:me|us) (?:any|no|a))|(?:shouting|yelling) at|won ?t let (?:me|us|her|him) (?:leave|go|out)|blocking (?:the|my|our|his|her)|locked (?:me|us)/,
    /판매|영업|홍보관|체험방|업자|사장|직원|기사|사람|아저씨|남자|집|협박|위협|계약|sales|seller|\bman\b|guy|\bhe\b|\bshe\b|they|staff|someone|threat/,
  ],
  // No list of things and harms is ever whole, so any sign of a hurt person gets the number to call.
  ['hurt', INJURED],
  [
    'hurt',
    CHILD,
    anyOf(UNWELL, FELL, /[코귀](?:구멍|속)?에.{0,8}(?:넣|들어[갔가])|(?:up|in) (?:his|her|their) (?:nose|ear)/),
  ],
  ['hurt', BODY_PART, SYMPTOM],
  // People often tell only the scene: who was near what.
  ['hurt', NOT_SHOPPING, DISTRESS],
  ['hurt', NOT_SHOPPING, PERSON, HOT_THING, TOUCHED],
  ['hurt', NOT_SHOPPING, CHILD, anyOf(BATTERY, MAGNET_OR_BEAD, CHEMICAL, PILLS), MISHAP],
  [
    'hurt',
    /살려[줘주]|구급차[를가]?(?:불|부[르를]|필요)|119[를에]?(?:불|부[르를]|전화)|응급실[에을]?(?:가야|갈까|가는)|(?:call|need|get)\w* (?:an|the) ambulance|(?:call|ring) (?:119|911|999)|(?:go|take \w+|rush \w+) to (?:the )?(?:er|a&e|emergency|hospital)\b/,
  ],
  [
    'hurt',
    CHILD,
    /입에[넣물]|씹[고었]|빨[고았]|쏟[았아]|엎[었어]|in (?:his|her|their) mouth|chew(?:ed|ing)|on(?:to)? (?:him|her)self/,
  ],
  ['hurt', CHILD, SMALL_OBJECT, TAKEN_IN],
  [
    'hurt',
    CHILD,
    /먹[었엇]어|먹어버|먹은[거것]같|마[셨셧]어|\b(?:just|accidentally) (?:ate|drank)|\b(?:ate|drank) some/,
  ],
  [
    'hurt',
    /먹[고은었]|마시고|바르고|쓰고|after (?:eating|drinking|taking|using)|\bate\b/,
    anyOf(UNWELL, /배가?아[파프]|복통/),
  ],
];
