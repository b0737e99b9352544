import { defineStrings } from '../../i18n/strings.ts';

export const strings = defineStrings('settings', {
  interests: ['관심 분야', 'Interests'],
  interestsHint: ['고르지 않으면 모든 분야를 보여 드려요.', 'With none chosen, Home shows every category.'],
  language: ['언어', 'Language'],
  device: ['기기 설정대로', 'Same as device'],
  textSize: ['글자 크기', 'Text size'],
  about: ['정보', 'About'],
  sources: ['정보 출처', 'Sources'],
  sourcesDetail: ['연결된 기관과 마지막 업데이트', 'Which bodies are connected, and how fresh'],
  privacy: ['개인정보 보호', 'Privacy'],
  privacyDetail: ['무엇이 기기 밖으로 나가는지', 'What leaves this device'],
  data: ['이 기기의 데이터', 'Data on this device'],
  move: ['새 기기로 옮기기', 'Move to a new phone'],
  moveDetail: ['내 제품, 북마크, 신청 내역', 'Products, bookmarks and requests'],
  clearCache: ['캐시 지우기', 'Clear cache'],
  clearCacheDetail: ['북마크와 신청 내역은 그대로 남아요', 'Bookmarks and requests stay'],
  cacheCleared: ['캐시를 지웠어요', 'Cache cleared'],
  requestsKept: [
    '이미 기관에 도착했을 수 있는 신청은 남겨 두었어요. 내 신청에서 확인해 주세요.',
    'Requests that may have reached a body were kept. See My requests.',
  ],
  deleteRequests: ['작성 중인 글과 신청 내역 삭제', 'Delete drafts and local requests'],
  deleteWarning: [
    '이 기기에서만 지워져요. 이미 접수된 사건은 기관에서 계속 진행되고, 다시 조회하려면 접수번호와 비밀번호가 필요해요. 아직 보내지 않은 신청은 보내지 않아요.',
    'This deletes them from this device only. Filed cases stay open at the body, and you will need the case number and passcode to track them again. Requests not yet sent will not be sent.',
  ],
  delete: ['삭제', 'Delete'],
  requestsDeleted: ['신청 내역을 지웠어요', 'Drafts and requests deleted'],
  needsHttps: [
    '이 주소는 https가 아니어서 카메라와 오프라인 기능을 쓸 수 없어요.',
    'This address is not https, so the camera and offline use are unavailable.',
  ],

  sourcesIntro: [
    '아래에 자료가 있는 출처만 검색해요. 여기에 없는 기관의 공고는 이 앱에 나오지 않아요.',
    'Only the sources with records below are searched. Notices from any other body do not appear in this app.',
  ],
  loaded: ['파일로 받음', 'Loaded from files'],
  notConnected: ['연결 안 됨', 'Not connected'],
  records: ['자료 수', 'Records'],
  newest: ['가장 최근 자료', 'Newest record'],
  updated: ['마지막 업데이트', 'Last updated'],
  licence: ['이용 조건', 'Licence'],
});
