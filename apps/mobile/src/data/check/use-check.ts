import { type CheckReply, CheckReplySchema } from '@consumer-safety/core/api/check';
import type { CodeReading } from '@consumer-safety/core/check/read-code';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { callApi } from '../api/client.ts';
import { checkOnDevice } from './check-on-device.ts';

export type Checkable = Exclude<CodeReading, { kind: 'vehicle' | 'nothing' }>;

export interface CheckState {
  /** Undefined while there is nothing to say yet. */
  reply?: CheckReply;
  /** `device`: the backend failed, or was not asked. `waiting`: this is the device's answer, and the backend's is coming. */
  from: 'backend' | 'device' | 'waiting';
  retry(): unknown;
}

/** Only the code itself is sent: not the lot or serial number that a scan may also hold. */
export function textOf(code: Checkable): string {
  return code.kind === 'barcode' ? code.digits : code.kind === 'certificate' ? code.number : code.text;
}

// Long enough for an answer that was prepared during typing to outlast the reach for the button.
const PREPARED_MS = 20_000;

export const deviceCheck = (code: Checkable) =>
  queryOptions({ queryKey: ['saved', 'check', textOf(code)], queryFn: () => checkOnDevice(code), gcTime: PREPARED_MS });

export function useCheck(code: Checkable, maySend: boolean): CheckState {
  const text = textOf(code);
  const remote = useQuery({
    queryKey: ['content', 'check', text],
    queryFn: () => callApi('/check', CheckReplySchema, { params: { code: text } }),
    enabled: maySend,
    gcTime: 0,
  });
  const unanswered = !maySend || remote.errorUpdateCount > 0;
  const local = useQuery({
    ...deviceCheck(code),
    // The backend knows every recall's name, and the device only those of its index.
    enabled: code.kind !== 'name' || unanswered,
  });

  const retry = (): unknown => Promise.all([maySend && remote.refetch(), local.refetch()]);
  if (remote.data) return { reply: remote.data, from: 'backend', retry };
  if (unanswered) return { reply: local.data, from: 'device', retry };
  // A hit is worth showing at once. "None" waits for the backend, which may know better.
  return { reply: local.data?.recalls.items.length ? local.data : undefined, from: 'waiting', retry };
}
