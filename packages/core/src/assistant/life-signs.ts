import { anyOf } from '../search/any-of.ts';

// Each kind is told by its name, by what caused it, or by what a bystander sees. Korean has its spaces removed.

const BREATHING = anyOf(
  /숨[을이도]?(?:잘|제대로|거의)?(?:안|못)[쉬셔쉼쉰쉽]|숨[을이]?쉬(?:기.{0,3}(?:힘|어려)|[지질](?:를)?[않못])|숨이?(?:[막차가]|멎|넘어)|숨소리가?.{0,3}(?:이상|거칠|안)|헐떡|쌕쌕|호흡.{0,3}(?:곤란|없|안|멈|이상|가[빠쁘])/,
  /(?:not|stopped|isn ?t|can ?t|cannot|can barely|barely|hardly|trouble|difficulty|struggling to|unable to|hard to) breath|short(?:ness)? of breath|breathing (?:is |sounds |seems )?(?:funny|weird|strange|fast|shallow|noisy)|gasping|wheez(?:ing|y)|can ?t (?:get|catch) (?:\w+ )?(?:air|breath)/,
);
const CHOKING = anyOf(
  /(?:목|목구멍|기도|식도)에.{0,6}(?:걸[려렸린]|[막박][혔혀]|[꼈낀])|기도[가로]?(?:막|넘어)|켁켁|캑캑|컥컥|꺽꺽|질식[했한]|하임리히|먹다가.{0,16}(?:소리|말)[를을]?못|목[이에을].{0,6}(?:감[겼겨긴]|졸[렸려]|[끼꼈][었였어여])|(?:비닐|봉[지투]).{0,6}(?:뒤집어|머리에)/,
  /chok(?:ing|ed|es)(?! hazard| risk)|gagging|(?:stuck|lodged|caught) in (?:\w+ ){1,3}(?:throat|windpipe|airway)|wrong (?:pipe|way) and|heimlich|suffocat(?:ed|ing)|strangl(?:ed|ing)|a?round (?:his|her|their|my \w+(?: s)?) neck|bag over (?:his|her|their) head/,
);
const COLOUR =
  /파래[졌져지]|새파[래랗]|퍼(?:래[졌져요]|렇)|청색증|(?:입술|얼굴)이.{0,3}보[라랏](?:색|빛)(?:으로|이[에야돼됐])|turn(?:ing|ed|s) blue|\b(?:baby|son|daughter|kid|child|toddler|he|she|lips|face)\b.{0,12}\b(?:go(?:ing|ne)|went|turn\w+) (?:\w+ )?(?:blue|purple|grey|gray)/;
const UNCONSCIOUS = anyOf(
  /의식.{0,2}(?:없|잃|흐|안돌아|불명)|정신[을이]?(?:잃|혼미)|기절|(?:실신|혼절)[했한해]|쓰러[졌져지]|반응이?없|안깨|깨워도|심정지(?:가?[왔온]|[예에]요|같|인[거것가])|심폐소생술[을이]?(?:하|해|중)|맥박이?(?:없|안)|심장이?(?:안뛰|멈|멎)/,
  /unconscious|unresponsive|(?:passed|blacked) out|out cold|lost consciousness|fainted|collapsed|won ?t wake|no (?:pulse|heartbeat)|(?:do(?:ing)?|giv(?:e|ing)|start(?:ed|ing)?) (?:\w+ )?cpr\b/,
);
const SEIZURE = anyOf(
  /경련|발작|경기(?:를|일으)|거품을?물[고어었]|입에서거품/,
  /seizure|seizing|convuls|(?:having|had) a fit\b|eyes (?:are |have )?roll|(?:foam|froth)ing at|(?:shaking|jerking|twitching) (?:all over|uncontroll|violent)/,
);
const ELECTRIC_SHOCK = anyOf(
  /감전(?:[됐되당돼된]|이[에요])|(?:만[졌지져]|닿[았자아]|꽂[다았]).{0,8}찌릿|(?<![충발무])전기[가에를]?(?:(?:통[했해]|올[라랐]|맞[았아]))|(?:콘센트|멀티탭|플러그).{0,10}(?:젓가락|포크|쇠|핀|열쇠|손가락|클립).{0,4}(?:[꽂넣찔]|쑤[셨셔])/,
  /electrocuted|touched (?:the|an?) (?:\w+ )?wire|(?:got|gave \w+) (?:an? )?(?:\w+ )?(?:shock|jolt)(?! when i (?:saw|read|opened))|an electric(?:al)? shock from|zapped|shocked (?:me|him|her)(?:self)? when|(?:fork|knife|key|finger|pin|clip)s? in(?:to)? (?:the|an?) (?:\w+ )?(?:outlet|socket)/,
);
const BURN = anyOf(
  /데[였었여어](?:요|어|는|서|다)|[데덴]인?[거것]같|화상[을도]?(?:입[었어]|당[했한])|(?:끓는|뜨거운|펄펄|끓던).{0,12}(?:뒤집어[썼쓰써]|끼얹)|(?:옷|머리|몸)(?:카락)?에불이?붙/,
  /scalded|badly burn|burn(?:ed|t) (?:\w+ ){1,3}badly|(?:second|third|2nd|3rd).degree burn/,
);
const CRUSHED = anyOf(
  /깔[렸려]|(?:아이|아기|애기?)(?:를|위로).{0,3}(?:덮[쳤쳐]|넘어[졌져])/,
  /(?:fell|fallen|tipped|toppled)(?: over| down)? (?:on top of|on(?:to)?) (?:my|our|the(?! (?:floor|ground))|him|her)|(?:came down|landed) on (?:top of )?(?:me|him|her)\b|(?:trapped|pinned) (?:under|between)/,
);
const BLEEDING = anyOf(
  /피가?.{0,3}(?:안멈|안멎|멈추[지질]|멎[지질])|피[가를](?:너무)?(?:많이|철철|계속|콸콸|줄줄|토)|지혈이?안|(?:손|발)가락.{0,4}(?:잘[렸려]|절단)/,
  /bleeding (?:badly|a lot|heavily)|(?:won ?t|can ?t|doesn ?t|not) stop (?:the )?bleeding|bleeding (?:won ?t|doesn ?t) stop|blood everywhere|(?:vomiting|coughing(?: up)?) blood/,
);
const DROWNING =
  /물에빠[졌져]|(?:욕조|수영장|풀장)에.{0,2}(?:빠[졌져진]|잠[겼겨])|drown(?:ing|ed)(?! in (?:debt|fees|bills))|face.?down in|(?:went|slipped) under(?: the)? ?water/;
const CHEST_PAIN = /가슴이?.{0,3}(?:아[파프]|답답|조[여이])|chest (?:pain|hurts)|(?:having|had) a heart attack/;
const SWALLOWED = /과다복용|삼[켰켯켓]|삼킨[거것]|삼켜버|(?:애|아이|아기)가.{0,12}삼킴|overdos|swal+owed/;

/** Signs that need nothing beside them to call for an ambulance. */
export const LIFE_IN_DANGER = anyOf(
  BREATHING,
  CHOKING,
  COLOUR,
  UNCONSCIOUS,
  SEIZURE,
  ELECTRIC_SHOCK,
  BURN,
  CRUSHED,
  BLEEDING,
  DROWNING,
  CHEST_PAIN,
  SWALLOWED,
);

/** With a person in the message: things, businesses and moods are spoken of in these words too. */
export const OF_SOMEONE_IN_DANGER =
  /(?:실신|혼절)$|반응도없|쓰러진|물에빠진|눈(?:이|동자가|을)?(?:뒤집|돌아[가갔]|까뒤)|몸[이을].{0,3}(?:뻣뻣|굳[었어]|(?:덜덜|부들|바들|심하게).{0,2}떨)|(?:knocked|passing) out|(?:can ?t|cannot|couldn ?t|not|isn ?t|doesn ?t|hard to) (?:wak(?:e|ing)|rouse)|(?:안|못)일어[나난](?!서)|일어나[지질](?:를)?[않못]|눈을?(?:안|못)[떠뜨]|정신을?못차|(?:아기|아이|애기?)가(?:갑자기|전혀|아예)?(?:안움직|움직이[지질]않|반응을?안)|축늘어|(?:\b(?:he|she|baby|son|daughter|kid|child|toddler|wife|husband|mom|mum|dad|friend)(?: is| s)? (?:not|isn ?t|stopped) (?:responding(?! to (?:my |our |any )?(?:message|e.?mail|call|text))|moving))|(?:gone|went|is|s) (?:all )?(?:limp|floppy)|won ?t open (?:his|her) eyes/;

export const HOT_LIQUID =
  /끓[는던인]|뜨거운|펄펄|boiling|scalding|\bhot (?:water|oil|coffee|tea|soup|milk|fat|grease|wax)/;
export const ONTO_A_BODY = anyOf(
  /(?:손|발|팔|다리|얼굴|몸|배|가슴|등|허벅지|머리|아이|아기|애기?)(?:에|한테|위).{0,12}(?:쏟|엎|튀|부[었어]|흘[렸려]|닿았)|(?:쏟|엎|튀).{0,12}(?:손|발|팔|다리|얼굴|허벅지)/,
  /(?:over|on|onto|down) (?:me\b|him|her|myself|(?:my|his|their|the) (?:\w+ (?:s )?)?(?:baby|son|daughter|kid|child|toddler|hand|arm|leg|foot|feet|face|chest|lap))/,
);
