import { defineStrings } from './strings.ts';

/** The names of the content's types, categories, scopes and kinds of notice, keyed by their values. */
export const vocabulary = defineStrings('vocabulary', {
  recall: ['리콜', 'Recall'],
  comparison: ['비교 정보', 'Comparison'],
  safety: ['안전 정보', 'Safety'],
  prevention: ['피해 예방', 'Prevention'],
  case: ['피해 사례', 'Harm case'],

  food: ['식품', 'Food'],
  goods: ['공산품', 'Manufactured goods'],
  medicines: ['의약품', 'Medicines'],
  cosmetics: ['화장품', 'Cosmetics'],
  devices: ['의료기기', 'Medical devices'],
  vehicles: ['자동차', 'Vehicles'],
  finance: ['금융·계약', 'Finance/contracts'],
  online: ['온라인 쇼핑', 'Online shopping'],
  health: ['보건·의료', 'Health care'],
  education: ['교육·문화', 'Education'],
  telecom: ['정보통신', 'Telecom'],
  travel: ['여행·운송', 'Travel'],
  housing: ['주거', 'Housing'],
  leisure: ['레저·스포츠', 'Leisure'],
  other: ['기타', 'Other'],

  domestic: ['국내', 'Domestic'],
  overseas: ['해외', 'Overseas'],

  'sales-ban': ['판매 중지', 'Sales ban'],
  warning: ['주의보', 'Warning'],
  withdrawn: ['공고 철회', 'Notice withdrawn'],
});
