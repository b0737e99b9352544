import { certKey } from '@consumer-safety/core/values/cert-number';
import type { Http } from '../kit/http.ts';
import { allRows } from '../kit/live.ts';
import { joinPresent } from '../kit/record.ts';
import { Row } from '../kit/row.ts';
import { UnreadableInput } from '../kit/source.ts';
import { type XmlFields, xmlRows } from '../kit/xml-rows.ts';
import { portalError } from '../portals/error-codes.ts';
import { REGISTRY_KEEP_HOURS, type RegistryLookup, radioNumberIn } from './registry.ts';

const HOST = 'emsit.go.kr';
const FOUND = '0000';
const NOT_FOUND = '0001';

/** The fields sit directly under a root whose name is not documented. */
async function call(http: Http, operation: string, mtlCefNo: string): Promise<Row | undefined> {
  const address = `https://${HOST}/openapi/service/AuthenticationInfoService/${operation}.do`;
  const envelope: XmlFields = {};
  await allRows(xmlRows(await http.get(address, { query: { mtlCefNo } }), { row: '', envelope }));
  if (envelope.resultCode === NOT_FOUND) return undefined;
  if (envelope.resultCode !== FOUND) throw portalError('국립전파연구원', envelope.resultCode, {});
  return new Row(envelope);
}

export const radioRegistry: RegistryLookup = {
  id: 'kr-rra',
  name: '국립전파연구원 (National Radio Research Agency)',
  hosts: [HOST],
  rate: { questions: 5, seconds: 5 },
  keepHours: REGISTRY_KEEP_HOURS,
  questionFor: radioNumberIn,
  async ask(number, { http }) {
    const record = await call(http, 'getAuthInfo', number);
    if (!record) return undefined;
    if (certKey(record.required('mtlCefNo')) !== certKey(number)) {
      throw new UnreadableInput('it answered about another number');
    }
    // The record has no state, so that it exists does not make it valid.
    const certified = (await call(http, 'getAuthStatus', number))?.text('authYn');
    return {
      number: record.required('mtlCefNo'),
      status: certified === 'Y' ? 'certified' : 'unknown',
      stateText: certified && `인증 여부 ${certified}`,
      type: 'KC 방송통신기자재 적합성평가',
      holder: record.text('bsmNm'),
      productName: joinPresent(' · ', record.text('matlBscMdlNm'), record.text('matlDerivMdlNm'), record.text('mtlNm')),
    };
  },
};
