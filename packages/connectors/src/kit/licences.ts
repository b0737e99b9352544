import type { Bilingual } from '@consumer-safety/core/values/language';

export const KOREAN_OPEN_DATA: Bilingual = {
  ko: '공공데이터포털 공개 자료',
  en: 'Open data from the Korean public data portal',
};

export const KOREAN_API_TERMS: Bilingual = {
  ko: '기관의 Open API 이용약관에 따름',
  en: "Under the publisher's open API terms",
};

const UK_CREDIT = 'Contains public sector information licensed under the Open Government Licence v3.0';

export const UK_OPEN_GOVERNMENT: Bilingual = { ko: UK_CREDIT, en: UK_CREDIT };
