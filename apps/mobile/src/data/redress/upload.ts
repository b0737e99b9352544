import type { Attachment } from '@consumer-safety/core/redress/stored-request';
import { useSyncExternalStore } from 'react';
import type * as v from 'valibot';
import { keptFiles } from '../../platform/kept-files';
import { apiUrl, readAnswer } from '../api/client.ts';

// A slow upload may take minutes. Only one that makes no progress is given up.
const SILENCE_LIMIT_MS = 40_000;

const progress = new Map<string, number>();
const listeners = new Set<() => void>();

function report(localId: string, fraction: number | undefined): void {
  if (fraction === undefined) progress.delete(localId);
  else progress.set(localId, fraction);
  for (const listener of listeners) listener();
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** From 0 to 1 while this request's upload is under way. */
export function useUploadProgress(localId: string): number | undefined {
  return useSyncExternalStore(subscribe, () => progress.get(localId));
}

interface Upload {
  localId: string;
  path: string;
  fields: object;
  attachments: Attachment[];
  token?: string;
}

/** XMLHttpRequest, because fetch reports no progress. */
export async function upload<T>(
  { localId, path, fields, attachments, token }: Upload,
  schema: v.GenericSchema<unknown, T>,
): Promise<T> {
  const form = new FormData();
  form.append('request', JSON.stringify(fields));
  for (const { file, mime } of attachments) form.append('attachments', await keptFiles.formPart(file, mime));

  const call = new XMLHttpRequest();
  let timer: ReturnType<typeof setTimeout> | undefined;
  function progressed(fraction: number): void {
    clearTimeout(timer);
    timer = setTimeout(() => call.abort(), SILENCE_LIMIT_MS);
    report(localId, fraction);
  }

  try {
    await new Promise((resolve, reject) => {
      call.onload = resolve;
      call.onerror = call.onabort = (): void => reject(new Error('The upload got no answer.'));
      call.upload.onprogress = ({ loaded, total }): void => progressed(total > 0 ? loaded / total : 0);
      call.open('POST', apiUrl(path));
      if (token) call.setRequestHeader('authorization', `Bearer ${token}`);
      progressed(0);
      call.send(form);
    });
    return readAnswer(schema, call.status, call.responseText, call.getResponseHeader('retry-after'));
  } finally {
    clearTimeout(timer);
    report(localId, undefined);
  }
}
