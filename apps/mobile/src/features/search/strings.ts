import { defineStrings } from '../../i18n/strings.ts';

export const strings = defineStrings('search', {
  title: ['검색', 'Search'],
  placeholder: ['제품, 브랜드, 모델명', 'Product, brand or model'],
  clear: ['검색어 지우기', 'Clear the search'],
  type: ['종류', 'Type'],
  order: ['최신순과 정확도순을 바꿔요', 'Switches between newest and best match'],
  scope: ['리콜을 발표한 곳', 'Where the recall was issued'],
  domestic: ['국내 리콜', 'Domestic recalls'],
  overseas: ['해외 리콜', 'Overseas recalls'],
  everywhere: ['국내·해외', 'Everywhere'],
  newest: ['최신순', 'Newest'],
  relevance: ['정확도순', 'Best match'],
  introTitle: ['무엇을 찾으세요?', 'What are you looking for?'],
  introHint: [
    '한국어로 검색해도 해외 리콜까지 찾아 드려요.',
    'Search in English or Korean: notices in both languages are found.',
  ],
  examples: ['분유,유모차,보조배터리,헬스장 환불', 'baby formula,stroller,power bank,gym refund'],
  resultsFor: ['"{{searched}}" 검색 결과', 'Results for "{{searched}}"'],
  corrected: [
    '입력한 그대로는 결과가 없어 "{{searched}}"(으)로 찾았어요.',
    'Nothing matched as typed. These are results for "{{searched}}".',
  ],
  more: ['{{type}} 더 보기', 'More: {{type}}'],
  noResults: ['검색 결과 없음', 'No results'],
  noResultsHint: [
    '아래 출처에는 없어요. 문제가 없다는 뜻은 아니니 더 짧게, 또는 다른 이름으로도 찾아보세요.',
    'Nothing in the sources below. That is not an all-clear: try fewer words, or another name.',
  ],
  noSavedHint: [
    '서버에 연결하지 못해 저장된 항목만 찾아봤어요. 연결되면 다시 검색해 주세요.',
    'The server could not be reached, so only saved items were searched. Search again when you are online.',
  ],
  savedOnly: ['저장된 항목만 찾아봤어요.', 'Only saved items were searched.'],
  newestItems: ['검색어와 관계없는 최신 항목', 'Newest items, unrelated to your search'],
  removed: [
    '전화번호 같은 개인정보는 빼고 검색했어요.',
    'Personal details, such as a phone number, were left out of the search.',
  ],
  save: ['내 제품에 저장하고 알림 받기', 'Save to My products for alerts'],
});
