import type { Bilingual } from '../values/language.ts';
import type { Dispute } from './disputes.ts';
import type { Situation } from './situation.ts';

const TEXTS = {
  contract: ['계약서나 주문 내역', 'The contract or order'],
  payment: ['영수증, 카드 명세서 같은 결제 증빙', 'Proof of payment, such as a receipt or card statement'],
  seller: ['상대방의 이름(상호)과 주소', 'The other side’s name and address'],
  messages: ['날짜가 보이는 문자, 채팅, 이메일', 'Messages, chats and e-mails, with their dates'],
  demand: ['무엇을 요구했는지 적은 글', 'What you asked for, in writing'],
  listing: ['살 때의 상품 페이지 화면', 'The listing as it was when you bought'],
  delivery: ['배송 조회 화면', 'The delivery tracking'],
  unboxing: ['상자를 열 때 찍은 사진', 'Photos of the unboxing'],
  withdrawal: ['철회를 알린 메시지와 반송 운송장', 'Your withdrawal message and the return tracking'],
  photos: ['하자가 보이는 사진이나 영상', 'Photos or video of the defect'],
  plate: ['모델명과 일련번호 사진', 'A photo of the model and serial number'],
  repairs: ['보증서와 수리 내역 전부', 'The warranty and every repair record'],
  product: ['제품 자체. 버리거나 넘겨주지 마세요', 'The product itself: don’t throw it out or hand it over'],
  scene: ['사고 현장 사진', 'Photos of the scene'],
  diagnosis: ['진단서와 치료비 영수증', 'A medical certificate and the bills'],
  fire: ['불이 났다면 소방서의 화재증명원', 'After a fire, the fire station’s certificate (화재증명원)'],
  food: ['남은 음식과 이물질', 'What is left of the food, and the foreign object'],
  pack: ['제조번호와 날짜가 보이는 포장', 'The pack, with its lot and date'],
  receivedOn: ['계약서를 받은 날을 알 수 있는 자료', 'Anything that shows the day the contract arrived'],
  leaflet: ['전단지와 통화 기록', 'The leaflet and the call log'],
  unopened: ['뜯지 않은 상품과 사은품', 'The unopened goods and any gifts'],
  terms: ['환불 규정', 'The refund terms'],
  attendance: ['이용 시작일과 출석 기록', 'The start date and your attendance'],
  termination: ['날짜가 보이는 해지 통보', 'Your dated notice ending the contract'],
  instalments: ['남은 할부금이 보이는 명세서', 'A statement showing the instalments left'],
  closure: ['휴업·폐업 안내문이나 현장 사진', 'The closure notice, or a photo of the premises'],
  handover: ['차를 인도받은 날과 주행거리', 'The day the car was delivered, and its mileage'],
  repairOrders: ['날짜가 적힌 정비 명세서 전부', 'Every repair order, with its dates'],
  recurrence: ['제작사에 보낸 하자재발 통보서', 'Your notice to the maker that the defect came back'],
  application: ['가입 신청서와 약관', 'The application form and the terms'],
  bills: ['청구서나 거래 내역', 'Bills or statements'],
  recording: ['가입할 때의 통화 녹음', 'The recording of the sales call'],
  refusal: ['회사가 거절한 답변서', 'The company’s refusal letter'],
  records: ['진료 기록과 영상 자료', 'Medical records and images'],
  consent: ['수술·시술 동의서', 'The consent form'],
  prescription: ['처방전과 남은 약', 'The prescription and what is left of the medicine'],
  waybill: ['물품 가액이 적힌 운송장', 'The waybill, with the declared value'],
  value: ['물건값을 알 수 있는 자료', 'Proof of what the item was worth'],
  box: ['상자 사진과 택배사에 알린 날짜', 'Photos of the box, and the day you told the carrier'],
  movePhotos: ['입주할 때와 나갈 때의 사진', 'Photos from moving in and moving out'],
  breach: ['유출 통지나 화면 캡처', 'The breach notice, or screenshots'],
  transfer: ['이체 확인증과 받은 사람의 계좌', 'The transfer slip and the payee’s account'],
  chat: ['대화 내용 전체', 'The whole conversation'],
  post: ['판매 글이나 받은 링크, 그 주소', 'The listing or link, and its address'],
} satisfies Record<string, [ko: string, en: string]>;

export type EvidenceId = keyof typeof TEXTS;

export interface Evidence {
  id: EvidenceId;
  text: Bilingual;
}

const ALWAYS: EvidenceId[] = ['contract', 'payment', 'seller', 'messages', 'demand'];

const BY_DISPUTE: Record<Dispute, EvidenceId[]> = {
  cancel: [],
  'not-delivered': [],
  defect: ['photos', 'plate', 'repairs'],
  injury: ['product', 'scene', 'diagnosis', 'fire'],
  food: ['food', 'pack', 'diagnosis'],
  gym: ['terms', 'attendance', 'termination'],
  ongoing: ['terms', 'bills', 'termination'],
  finance: ['application', 'bills', 'recording', 'refusal'],
  telecom: ['application', 'bills', 'recording', 'refusal'],
  content: ['terms', 'bills'],
  medical: ['records', 'consent', 'diagnosis'],
  medicine: ['prescription', 'records', 'diagnosis'],
  privacy: ['breach'],
  car: ['handover', 'repairOrders'],
  parcel: ['waybill', 'value', 'box'],
  lease: ['movePhotos', 'termination'],
  fraud: ['transfer', 'chat', 'post'],
  other: [],
  'not-consumer': [],
};

const ABOUT_GOODS: (Dispute | undefined)[] = [undefined, 'cancel', 'not-delivered', 'defect'];

function ofPurchase({ dispute, channel, seller, contract }: Situation): EvidenceId[] {
  if (!ABOUT_GOODS.includes(dispute)) return [];
  if (channel === 'door' || channel === 'phone' || contract === 'multi-level') {
    return dispute === 'not-delivered' || dispute === 'defect' ? ['leaflet'] : ['receivedOn', 'leaflet', 'unopened'];
  }
  if (channel !== 'online' && seller !== 'abroad') return [];
  if (dispute === 'not-delivered') return ['listing', 'delivery'];
  return ['listing', 'delivery', 'unboxing', ...(dispute === 'cancel' ? (['withdrawal'] as const) : [])];
}

/** What usually helps in this kind of dispute, the most particular first. It is practice: no statute prescribes it. */
export function evidenceFor(situation: Situation): Evidence[] {
  const { dispute, payment, closed, newCar } = situation;
  const ids = new Set<EvidenceId>([...(dispute ? BY_DISPUTE[dispute] : []), ...ofPurchase(situation)]);
  if (closed) ids.add('closure');
  if (newCar) ids.add('recurrence');
  if (payment && payment !== 'once') ids.add('instalments');
  if (dispute !== 'fraud') for (const id of ALWAYS) ids.add(id);
  return [...ids].map((id) => ({ id, text: { ko: TEXTS[id][0], en: TEXTS[id][1] } }));
}
