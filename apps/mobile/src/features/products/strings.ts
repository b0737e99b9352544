import { defineStrings } from '../../i18n/strings.ts';

export const strings = defineStrings('products', {
  title: ['내 제품', 'My products'],
  emptyTitle: ['쓰고 있는 제품을 저장해 보세요', 'Save what you own'],
  emptyHint: [
    '새 리콜이 나오면 이 기기 안에서 맞춰 보고 알려 드려요. 목록은 밖으로 보내지 않아요.',
    'New recalls are compared with them on this device, and you are told of a match. The list is never sent anywhere.',
  ],
  add: ['제품 추가', 'Add a product'],
  scan: ['바코드로 추가', 'Add by barcode'],
  name: ['브랜드와 제품명', 'Brand and product name'],
  nameHint: [
    '예: 브랜드 + 유모차, 자동차는 차종과 연식',
    'Such as a brand and "stroller". For a car, its model and year.',
  ],
  nameRequired: ['제품 이름을 적어 주세요.', 'Enter the name of the product.'],
  tooGeneral: [
    '종류만으로는 알림을 드릴 수 없어요. 브랜드나 모델명을 함께 적어 주세요.',
    'A kind of product alone cannot be watched. Add its brand or model.',
  ],
  noPlates: ['차량번호나 차대번호 대신 차종과 연식을 적어 주세요.', 'Enter the model and year, not the plate or VIN.'],
  code: ['바코드 또는 인증번호 (선택)', 'Barcode or certificate number (optional)'],
  badCode: ['바코드나 인증번호가 아닌 것 같아요.', 'This does not look like a barcode or a certificate number.'],
  purchaseDate: ['구입일 (선택)', 'Purchase date (optional)'],
  badDate: ['오늘까지의 날짜를 2026. 1. 5.처럼 적어 주세요.', 'Write a date up to today, like 2026-01-05.'],
  receipt: ['영수증 (선택)', 'Receipt (optional)'],
  hasReceipt: ['영수증 있음', 'Receipt saved'],
  discardTitle: ['저장하지 않고 닫을까요?', 'Close without saving?'],
  discardHint: ['적은 내용은 남지 않아요.', 'What you entered will be lost.'],
  discard: ['저장하지 않고 닫기', 'Discard'],
  save: ['저장', 'Save'],
  checking: ['받아 둔 리콜과 맞춰 보는 중', 'Comparing with the recalls on this device'],
  unchecked: [
    '리콜 목록을 아직 받지 못해 확인하지 못했어요. 받는 대로 맞춰 볼게요.',
    'Could not check yet: there is no recall list on this device. It will be compared once there is.',
  ],
  none: [
    '받아 둔 목록에서는 찾지 못했어요. 문제가 없다는 뜻은 아니에요.',
    'No match in the list on this device. This is not an all-clear.',
  ],
  sources: ['맞춰 본 출처', 'Sources compared'],
  covers: [
    '저장할 때는 국내 리콜과, 바코드나 인증번호가 적힌 해외 리콜을 확인해요. 그 뒤로는 새로 나오는 모든 리콜과 맞춰 봐요. 앱이 닫혀 있을 때의 알림은 휴대전화가 허락할 때만 와서 늦을 수 있어요.',
    'Saving checks domestic recalls, and overseas ones that give a barcode or certificate number. After that, every new recall is compared. Alerts while the app is closed are best effort: the phone decides when they run.',
  ],
  searchOnline: ['전체 리콜에서 검색', 'Search all recalls online'],
  remove: ['삭제: {{name}}', 'Delete {{name}}'],
  removeHint: ['이 제품의 알림과 영수증도 함께 지워져요.', 'Its alerts and its receipt are deleted too.'],
  delete: ['삭제', 'Delete'],
  showAll: ['{{number}}건 모두 보기', 'Show all {{number}}'],
});
