import { BARCODE_LABELS } from '../values/barcode.ts';
import { isHangul } from './tokens.ts';

const words = (text: string): Set<string> => new Set(text.split(/\s+/));

/** Words that ask the question, and do not say what it is about. */
const FILLER =
  words(`a an the is are was were be been has have had do does did my our your this that these those it its i im we me you
  any some on of for about in at to from with by and or but if so there what which who how can could should would will please tell show find
  check search look up know want need get got give just still ever recently latest new recall recalls recalled recalling safe unsafe ok okay
  dangerous product products item items bought buy purchased use used using worried worry problem problems issue issues news info information
  old her his us whats anything something one ones affected covered own not no wont dont cant they them their when after last week month year ago
  우리 저희 내 제 제가 내가 나 저 애 애가 아이 집 이 그 이거 그거 이것 이런 그런 거 것 건 게 좀 혹시 요즘 최근 지금 어제 오늘 예전 무슨 어떤 뭐 뭐가 왜 어떻게 어디 또는 및
  ${BARCODE_LABELS.filter((label) => !label.includes(' ')).join(' ')} domestic overseas korean 국내 해외 외국 한국 미국 유럽 캐나다
  제품 상품 물건 대상 여부 관련 정보 소식 목록 문제 사례 방법 경우 중고 선물 산 샀던 쓰는 쓰던 먹는 먹던 먹이는 받은 있는 없는 안 못 수 때 중 후 전 다 더 너무 같은`);

const ASKING =
  /^(?:리콜|회수|판매중지|괜찮|걱정|안전[한하해]|위험[한하해]|궁금|알려|찾아|보여|조회|검색|확인|구매[한했]|구입[한했])/;
const VERB_ENDING =
  /(?:[어아해돼에예세나가까데네래대게고지줘봐워려져서]요|니다|니까|[는은인건한던]데|다가|면서|[는은한인]지|[을할될]까|[어아해]서|[했됐었았]다|[했됐었았]어|[있없맞]어|[하되다라]는|[하되]던|려고|[어아해]도|으면|[했됐었았있없][나니냐고]|죠|줘|뭐야)$/;
// 하다 and 되다 make a verb of a noun, and the noun is the point: 파손됐어요, 직구한.
const MADE_VERB =
  /^(.{2,}?)(?:[했됐][가-힣]*|[하되][다고는던면려지기나어][가-힣]*|[해돼][요서도줘주야][가-힣]*|[한된할될](?:[거건게지까데][가-힣]*)?|받[고은을았아으는][가-힣]*|당[한했][가-힣]*|인[가데지][가-힣]*|입니[다까]|이?[에예]요)$/;
const PARTICLE =
  /^(.{2,}?)(?:들)?(?:에서[는도]?|에게|한테|으로[는도]?|부터|까지|처럼|보다|이랑|하고|이나|에[는도]?|[이가은는을를의도만로와과랑들])$/;

/** What the word may be without its particle or ending, the likeliest first. */
export function stemsOf(word: string): string[] {
  const oneSyllable = /^(.)(?:에서|[이가은는을를도])$/.exec(word)?.[1];
  const bare = PARTICLE.exec(word)?.[1];
  return [MADE_VERB.exec(word)?.[1], bare, bare && word.slice(0, -1), oneSyllable].filter(
    (stem, index, stems): stem is string => stem !== undefined && stems.indexOf(stem) === index,
  );
}

export function isFiller(word: string): boolean {
  if (!isHangul(word)) return FILLER.has(word);
  return FILLER.has(word) || ASKING.test(word) || stemsOf(word).some((stem) => stem.length > 1 && FILLER.has(stem));
}

export function isVerb(word: string): boolean {
  return VERB_ENDING.test(word) && !MADE_VERB.test(word);
}

/** A particle that follows a Latin word or a number, as in TV가. */
export function isParticle(word: string): boolean {
  return PARTICLE.exec(`가가${word}`)?.[1] === '가가';
}
