import { distance } from 'fastest-levenshtein';
import { nameKey } from '../../kit/cells/choices.ts';

export const REQUIRED_COLUMNS = ['type', 'title', 'category', 'sourceBody'];

/** Each field of the content format, and the other names that its column may have. A row number is no id. */
const COLUMNS: Record<string, string[]> = {
  id: ['관리번호', '식별자', '아이디'],
  sourceId: [],
  type: ['유형', '종류', '자료유형'],
  title: ['제목'],
  category: ['분류', '분야', '카테고리', '품목분류'],
  sourceBody: ['기관', '기관명', '발표기관', '제공기관', '출처', '출처기관'],
  sourceUrl: ['원문', '원문주소', '원문링크', '링크', '출처URL', '원문URL', 'url', 'link'],
  publishedAt: ['공표일', '공표일자', '게시일', '발표일', '등록일', '날짜', 'date', 'published'],
  language: ['언어'],
  body: ['본문', '내용', '상세내용'],
  imageUrl: ['사진', '이미지', '사진주소', '이미지주소', '이미지URL', 'image'],
  tags: ['태그', '검색어', '키워드'],
  scope: ['국내외', '국내외구분', '국내해외', '범위'],
  productName: ['제품명', '상품명', '품명'],
  maker: ['제조사', '제조사명', '제조업체', '업체명', '사업자명', 'manufacturer'],
  modelOrLot: ['모델', '모델명', '제조번호', '모델제조번호', '모델명제조번호', 'model', 'lot'],
  hazard: ['위해내용', '위해', '결함내용', '리콜사유', '회수사유'],
  remedy: ['조치', '조치방법', '조치내용', '리콜방법', '소비자행동요령'],
  country: ['발표국가'],
  startedAt: ['리콜개시일', '리콜시작일'],
  barcodes: ['바코드', '바코드번호', '유통표준코드', 'barcode', 'gtin', 'ean', 'upc'],
  possibleBarcodes: [],
  otherCodes: [],
  certNumbers: ['인증번호', 'KC인증번호', 'certNumber'],
  severity: ['위해등급', '회수등급', '심각도'],
  noticeKind: ['공표종류', '조치구분'],
  withdrawn: ['철회', '철회여부'],
  jointUrl: [],
  productType: ['품목', '비교품목'],
  surveyDate: ['조사일', '조사일자'],
  criteria: ['평가항목', '비교항목'],
  rows: [],
  product: ['비교제품'],
  scores: ['평가결과', '비교결과'],
  price: ['가격'],
  checkedAt: ['확인일'],
  translations: [],
  summary: ['요약', '사건개요', '질문'],
  counselling: ['상담내용', '답변', 'counseling'],
  outcomeType: ['처리구분', '처리유형'],
  outcome: ['처리결과', '결과'],
};

export const FIELD_NAMES = Object.keys(COLUMNS);

const FIELDS = new Map(
  Object.entries(COLUMNS).flatMap(([field, names]) => [field, ...names].map((name) => [nameKey(name), field] as const)),
);

/** Forms add hints to their headers, as in "공표일(YYYY-MM-DD)". */
export function fieldOfColumn(header: string): string | undefined {
  return FIELDS.get(nameKey(header)) ?? FIELDS.get(nameKey(header.normalize('NFKC').replace(/\(.*\)|\[.*\]/s, '')));
}

/** Losing one of these unseen would make a product check miss the recall. */
const CODE_COLUMNS = ['barcodes', 'certNumbers', 'modelOrLot'];

/** The code column that an unknown header seems to mean. */
export function codeColumnLike(header: string): string | undefined {
  const key = nameKey(header);
  const resembles = (name: string): boolean =>
    name.length >= (/[가-힣]/.test(name) ? 3 : 5) &&
    (key.includes(name) || (key[0] === name[0] && distance(key.normalize('NFD'), name.normalize('NFD')) <= 1));
  return [...FIELDS].find(([name, field]) => CODE_COLUMNS.includes(field) && resembles(name))?.[1];
}
