import type { Certificate } from '@consumer-safety/core/check/certification';
import { joinPresent } from '../kit/record.ts';
import { Row } from '../kit/row.ts';
import { askSafetyKorea, SAFETY_KOREA_HOST, SAFETY_KOREA_KEY } from '../portals/safety-korea.ts';
import { recordFor, statusOfState } from './certificates.ts';
import { kcNumberIn, REGISTRY_KEEP_HOURS, type RegistryLookup } from './registry.ts';

/** The record has no last day of validity, and no one field for the holder. */
function toCertificate(row: Row): Certificate {
  const stateText = row.text('certState');
  const [maker, importer] = [row.text('makerName'), row.text('importerName')];
  return {
    number: row.required('certNum'),
    status: statusOfState(stateText),
    stateText,
    type: joinPresent(' ', 'KC', row.text('certDiv')?.split('>').at(-1)?.trim()),
    holder: row.text('importDiv') === '제조' ? (maker ?? importer) : (importer ?? maker),
    productName: joinPresent(' · ', row.text('modelName'), row.text('productName')),
  };
}

export const safetyKoreaRegistry: RegistryLookup = {
  id: 'kr-safetykorea-kc',
  name: '제품안전정보센터 (Safety Korea)',
  hosts: [SAFETY_KOREA_HOST],
  keyName: SAFETY_KOREA_KEY,
  rate: { questions: 10, seconds: 5 },
  keepHours: REGISTRY_KEEP_HOURS,
  questionFor: kcNumberIn,
  async ask(number, { http, key }) {
    const rows = await askSafetyKorea(http, key, 'cert/certificationList.json', ['certNum', number]);
    return recordFor(
      number,
      rows.map(([, fields]) => toCertificate(new Row(fields))),
    );
  },
};
