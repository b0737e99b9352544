import { BODIES, findBody } from '@consumer-safety/core/redress/bodies';
import type { Environment } from '@consumer-safety/service/http-service';

const PREFIX = 'INTAKE_URL_';

/** The address of each connected body's intake, from settings such as `INTAKE_URL_KCA`. */
export function intakeAddresses(env: Environment): Map<string, string> {
  const addresses = new Map<string, string>();
  for (const [name, address] of Object.entries(env)) {
    if (!name.startsWith(PREFIX) || !address) continue;
    const body = findBody(name.slice(PREFIX.length).toLowerCase());
    if (!body)
      throw new Error(`${name} names no body. The bodies are: ${BODIES.map(({ id }) => id.toUpperCase()).join(', ')}.`);
    // Requests hold names, contacts and passcode proofs.
    if (!/^(?:https:\/\/|http:\/\/(?:127\.0\.0\.1|localhost|\[::1\])(?:[:/]|$))/.test(address)) {
      throw new Error(`${name} must be an https address, or an http one on this machine.`);
    }
    addresses.set(body.id, address.replace(/\/+$/, ''));
  }
  return addresses;
}
