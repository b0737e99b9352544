import type { HarmCase } from '@consumer-safety/core/content/item';
import type { Category, OutcomeType } from '@consumer-safety/core/content/vocabulary';

export type SampleCase = [
  category: Category,
  outcomeType: OutcomeType,
  title: string,
  summary: string,
  answer: Pick<HarmCase, 'counselling' | 'outcome'>,
];

export const CASES: SampleCase[] = [
  [
    'leisure',
    'redress',
    '헬스장 중도 해지 환불 거부',
    '1년 회원권을 끊고 두 달 뒤 이사하게 되었는데, 할인 상품이라 환불이 안 된다고 해요.',
    {
      counselling: '한 달 이상 이어지는 계약은 언제든 해지할 수 있다고 안내했어요.',
      outcome: '이용한 날의 요금과 위약금 10%를 뺀 금액을 돌려받았어요.',
    },
  ],
  [
    'online',
    'counselling',
    '세일 상품이라며 반품을 거절한 쇼핑몰',
    '코트를 받고 사흘 뒤 반품을 요청했더니 세일 상품은 안 된다고 해요.',
    { counselling: '세일 상품도 7일 안에는 청약을 철회할 수 있어요. 판매자에게 글로 알리세요.' },
  ],
  [
    'goods',
    'mediation',
    '세탁소에서 분실한 코트의 배상',
    '맡긴 코트를 세탁소가 잃어버리고 세탁비만 돌려주겠다고 해요.',
    {
      counselling: '인수증과 구입 영수증을 준비하도록 안내했어요.',
      outcome: '입은 기간을 고려해 구입가의 60%를 배상하도록 조정했어요.',
    },
  ],
  [
    'travel',
    'redress',
    '항공권 취소 수수료 과다 청구',
    '출발 넉 달 전에 취소했는데 운임의 절반을 수수료로 뗐어요.',
    { outcome: '여행사가 발권 수수료만 빼고 돌려주기로 합의했어요.' },
  ],
  [
    'finance',
    'mediation',
    '설명받지 못한 조항을 이유로 한 보험금 거절',
    '수술 뒤 보험금을 청구하자 가입할 때 듣지 못한 면책 조항을 들어 거절했어요.',
    { outcome: '설명했다는 기록이 없어 보험금을 지급하도록 조정했어요.' },
  ],
  [
    'health',
    'mediation',
    '임플란트 시술 뒤 계속되는 통증',
    '시술 뒤 입술 감각이 돌아오지 않아 치료비를 요구했어요.',
    { outcome: '추가 치료비와 위자료 일부를 지급하도록 조정했어요.' },
  ],
  [
    'telecom',
    'redress',
    '해지한 인터넷 요금이 계속 청구된 경우',
    '전화로 해지했는데 여섯 달 동안 요금이 빠져나갔어요.',
    { outcome: '통화 기록이 확인되어 전액 돌려받았어요.' },
  ],
  [
    'education',
    'counselling',
    '온라인 강의 중도 해지',
    '1년 강의를 한 달 듣고 해지하려는데 사은품 값을 물어내라고 해요.',
    { counselling: '계약서에 사은품 가격이 적혀 있는지 확인하고, 해지 의사를 글로 남기세요.' },
  ],
  [
    'housing',
    'redress',
    '인테리어 공사 뒤 생긴 누수',
    '욕실 공사 한 달 뒤 아랫집으로 물이 샜어요.',
    { outcome: '업체가 무상으로 다시 시공했어요.' },
  ],
  [
    'vehicles',
    'redress',
    '침수 이력을 알리지 않은 중고차',
    '정비소에서 침수 흔적을 발견했어요.',
    { outcome: '차를 돌려주고 구입 대금을 환급받았어요.' },
  ],
  [
    'food',
    'counselling',
    '과자 속 이물에 이가 깨진 경우',
    '과자를 먹다가 돌 조각을 씹었어요.',
    { counselling: '이물과 포장, 진단서를 보관하고 제조사에 치료비를 청구하세요.' },
  ],
  [
    'other',
    'counselling',
    '결혼중개 계약 해지',
    '만남을 한 번도 갖지 않았는데 가입비를 돌려주지 않아요.',
    { counselling: '해지 의사를 내용증명으로 보내고 계약서의 환급 기준을 확인하세요.' },
  ],
];
