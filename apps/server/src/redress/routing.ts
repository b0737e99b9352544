import { Refusal } from '@consumer-safety/core/api/refusal';
import { EnvelopeSchema } from '@consumer-safety/core/api/requests';
import { findBody, GENERAL_BODY_ID } from '@consumer-safety/core/redress/bodies';
import { readCaseNumber } from '@consumer-safety/core/redress/case-number';
import { parseOrRefuse } from '@consumer-safety/service/api';
import { badParameter } from '@consumer-safety/service/bad-parameter';
import { unauthorised } from '@consumer-safety/service/exchange';
import type { Fields } from '@consumer-safety/service/fields';

/** Each connected body's intake, by the body's id. */
type Addresses = Map<string, string>;

function addressOf(addresses: Addresses, bodyId: string): string {
  const body = findBody(bodyId);
  if (!body) throw badParameter('bodyId', 'is not in /bodies');
  const address = addresses.get(bodyId);
  if (address) return address;
  const message = `${body.name.en} is not connected, and nothing was filed. Contact it at ${body.site}`;
  throw new Refusal(409, 'not_connected', message);
}

/** Names the mode and the body outright, so that the intake can refuse what is not meant for it. */
export function routed(addresses: Addresses, practice: boolean, fields: unknown): { address: string; fields: Fields } {
  const { bodyId = GENERAL_BODY_ID, ...envelope } = parseOrRefuse(EnvelopeSchema, fields);
  if ((envelope.practice ?? practice) !== practice)
    throw new Refusal(409, 'wrong_mode', `This server takes only ${practice ? 'practice' : 'real'} requests.`);
  return { address: addressOf(addresses, bodyId), fields: { ...(fields as Fields), bodyId, practice } };
}

export function caseUrl(addresses: Addresses, typed = ''): string {
  // With a mistyped prefix, no body may be shown the proof.
  const { caseNumber, bodyId } = readCaseNumber(typed);
  if (!bodyId || !/^[\p{L}\d][\p{L}\d _-]{0,99}$/u.test(caseNumber)) throw unauthorised();
  return `${addressOf(addresses, bodyId)}/requests/${encodeURIComponent(caseNumber)}`;
}
