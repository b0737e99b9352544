import { defineStrings } from './strings.ts';

export const common = defineStrings('common', {
  appName: ['소비자 안전', 'Consumer Safety'],
  back: ['뒤로', 'Back'],
  close: ['닫기', 'Close'],
  cancel: ['취소', 'Cancel'],
  retry: ['다시 시도', 'Try again'],
  all: ['전체', 'All'],
  loading: ['불러오는 중', 'Loading'],
  loadFailed: ['불러오지 못했어요', 'Could not load this'],
  loadFailedHint: ['인터넷 연결을 확인하고 다시 시도해 주세요.', 'Check your connection and try again.'],
  actionFailed: ['처리하지 못했어요. 다시 시도해 주세요.', 'That did not work. Please try again.'],
  copied: ['복사했어요', 'Copied'],
  home: ['홈', 'Home'],
  bookmarks: ['북마크', 'Bookmarks'],
  requests: ['내 신청', 'My requests'],
  settings: ['설정', 'Settings'],
});
