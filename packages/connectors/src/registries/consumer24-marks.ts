import type { Certificate } from '@consumer-safety/core/check/certification';
import type { CodeReading } from '@consumer-safety/core/check/read-code';
import { Row } from '../kit/row.ts';
import { UnreadableInput } from '../kit/source.ts';
import { CONSUMER24_API, CONSUMER24_HOST, CONSUMER24_PAGE_SIZE, readConsumer24 } from '../portals/consumer24.ts';
import { recordFor, statusOfState } from './certificates.ts';
import { kcNumberIn, REGISTRY_KEEP_HOURS, type RegistryLookup, radioNumberIn } from './registry.ts';

/** Each mark's kind in the API and its name, then the other words that a person may put before its number. */
const OTHER_MARKS: [kind: string, name: string, ...words: string[]][] = [
  ['01', '환경표지', '환경마크'],
  ['02', '환경성적표지'],
  ['05', '의료기관 인증', '의료기관'],
  ['06', '어린이 기호식품 품질인증', '어린이기호식품'],
  ['07', '소비자중심경영(CCM)', 'CCM', '소비자중심경영'],
  ['08', '수산물 품질인증', '수산물'],
  ['09', '행복드림표지'],
  ['10', 'HACCP', '해썹'],
  ['11', '건강기능식품 GMP', 'GMP'],
  ['12', '전통식품 품질인증', '전통식품'],
  ['13', '의료기기 GMP', 'GMP'],
  ['14', '술 품질인증', '술품질'],
  ['15', '친환경농산물', '친환경', '유기농', '무농약'],
];

const squeezed = (text: string): string => text.replace(/\s/g, '').toUpperCase();

/** These numbers have no shape of their own. A bare one could be any mark's, and a mark's name before it says whose. */
function markNumberIn(code: CodeReading, words: string[]): string | undefined {
  if (code.kind === 'barcode') return !code.whole && code.digits.length < 12 ? code.digits : undefined;
  if (code.kind !== 'name') return undefined;
  const text = squeezed(code.text);
  const bare = /^제(\d[\d-]{0,19})호$|^(\d[\d-]{3,19})호?$/.exec(text);
  if (bare) return bare[1] ?? bare[2];
  return words
    .map(squeezed)
    .filter((word) => text.startsWith(word))
    .map((word) => /^(?:인증)?(?:번호)?:?제?((?:[A-Z]{1,6}-?)?\d[\dA-Z-]{0,19})호?$/.exec(text.slice(word.length))?.[1])
    .find(Boolean);
}

function toCertificate(row: Row, type: string): Certificate {
  const stateText = row.text('crtfcSttus');
  const ends = row.text('crtfcEndde');
  const validUntil = row.sideDay('crtfcEndde');
  const status = statusOfState(stateText);
  return {
    number: row.required('crtfcNo'),
    // A last day that cannot be read may have passed.
    status: status === 'certified' && /\d/.test(ends ?? '') && !validUntil ? 'unknown' : status,
    stateText,
    type,
    holder: row.text('entrpsNm'),
    productName: row.text('productNm'),
    validUntil,
  };
}

function markRegistry(kind: string, type: string, questionFor: RegistryLookup['questionFor']): RegistryLookup {
  return {
    id: `kr-consumer24-mark-${kind}`,
    name: '소비자24 (Consumer24)',
    hosts: [CONSUMER24_HOST],
    keyName: `CONSUMER24_MARK_KEY_${kind}`,
    rate: { questions: 10, seconds: 5 },
    keepHours: REGISTRY_KEEP_HOURS,
    questionFor,
    async ask(number, { http, key }) {
      const query = { serviceKey: key, pageNo: 1, cntPerPage: CONSUMER24_PAGE_SIZE, crtfcNo: number };
      const { rows, total = 0 } = await readConsumer24(await http.get(`${CONSUMER24_API}/crtfcs/${kind}`, { query }));
      const record = recordFor(
        number,
        rows.map(([, fields]) => toCertificate(new Row(fields), type)),
      );
      if (!record && total > rows.length) throw new UnreadableInput('the number may be on a later page of its matches');
      return record;
    },
  };
}

export const consumer24Kc: RegistryLookup = markRegistry('03', 'KC', kcNumberIn);
export const consumer24Radio: RegistryLookup = markRegistry('04', 'KC 방송통신기자재 적합성평가', radioNumberIn);
export const consumer24Marks: RegistryLookup[] = OTHER_MARKS.map(([kind, name, ...words]) =>
  markRegistry(kind, name, (code) => markNumberIn(code, [name, ...words])),
);
