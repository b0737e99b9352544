import { defineStrings } from '../../i18n/strings.ts';

export const strings = defineStrings('home', {
  search: ['제품이나 브랜드 검색', 'Search a product or brand'],
  scanTitle: ['이 제품, 리콜됐을까요?', 'Is this product recalled?'],
  scanHint: ['바코드나 KC 번호로 바로 확인해요', 'Check it by barcode or KC number'],
  chat: ['챗봇', 'Chatbot'],
  recalls: ['리콜', 'Recalls'],
  compare: ['비교', 'Compare'],
  safety: ['안전 정보', 'Safety'],
  prevention: ['피해 예방', 'Prevention'],
  certification: ['인증 확인', 'Certification'],
  redress: ['피해구제', 'Redress'],
  cases: ['피해 사례', 'Cases'],
  products: ['내 제품', 'My products'],
  latest: ['최신 소식', 'Latest'],
  forYou: ['관심 분야 소식', 'For your interests'],
  editInterests: ['관심 분야 설정', 'Edit interests'],
});
