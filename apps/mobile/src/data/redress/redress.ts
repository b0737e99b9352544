import { proofName, tokenName } from '@consumer-safety/core/redress/ports';
import { Queue } from '@consumer-safety/core/redress/queue';
import { filesOf, type StoredRequest } from '@consumer-safety/core/redress/stored-request';
import { Tracking } from '@consumer-safety/core/redress/tracking';
import { defineStrings } from '../../i18n/strings.ts';
import { keptFiles } from '../../platform/kept-files';
import { notifications } from '../../platform/notifications';
import { reminders } from '../../platform/reminders';
import { forgetGuidance } from '../guidance/reminders.ts';
import { syncConnections } from './directory.ts';
import { deleteLetters } from './letters.ts';
import { ports } from './ports.ts';

// A lock screen shows these to anyone, so they name no product or seller.
const strings = defineStrings('caseNews', {
  title: ['신청에 새 소식이 있어요', 'There is news of your request'],
  urgent: ['신청에 기한이 있는 새 소식이 있어요', 'Your request needs something from you'],
  body: ['앱에서 진행 상황을 확인해 주세요.', 'Open the app to see what changed.'],
});

const NEEDS_THE_PERSON: unknown[] = ['documents_requested', 'decision'];
const AFTER_FAILED_WRITE_MS = 30_000;

export const queue = new Queue(ports);
export const tracking = new Tracking(ports);

let timer: ReturnType<typeof setTimeout> | undefined;

/** Sends what is queued, and keeps a timer for the next try: a background task cannot run as often as the first tries need. */
export async function send(which: 'due' | 'all'): Promise<void> {
  const waitMs = await queue.sendDue(which).catch(() => AFTER_FAILED_WRITE_MS);
  clearTimeout(timer);
  if (waitMs !== undefined) timer = setTimeout(() => void send('due'), waitMs);
}

/** Asks about each open case that is due, and rejects if any could not be asked about. */
export function refreshDue(onNews: (request: StoredRequest) => unknown = () => {}): Promise<void> {
  return ports.exclusively('refresh', async () => {
    const results = await Promise.allSettled(
      (await tracking.due()).map(async (request) => {
        const news = await tracking.refresh(request);
        if (news) await onNews(news);
      }),
    );
    for (const result of results) if (result.status === 'rejected') throw result.reason;
  });
}

export async function sendAndRefresh(): Promise<void> {
  const notify = ({ localId, history }: StoredRequest): Promise<void> =>
    notifications.show({
      id: `request-${localId}`,
      title: strings.t(NEEDS_THE_PERSON.includes(history.at(-1)?.stage) ? 'urgent' : 'title'),
      body: strings.t('body'),
      path: `requests/${localId}`,
    });
  await Promise.all([refreshDue(notify).finally(syncConnections), send('all')]);
}

export const answerReminderId = ({ localId }: StoredRequest): string => `answer-${localId}`;

export async function deleteRequest(request: StoredRequest): Promise<void> {
  await ports.requests.update(request.localId, () => undefined);
  await Promise.all([
    ports.secrets.delete(proofName(request)),
    ports.secrets.delete(tokenName(request)),
    ...filesOf(request).map(({ file }) => keptFiles.remove(file)),
    reminders.cancel(answerReminderId(request)),
    deleteLetters(({ requestId }) => requestId === request.localId),
  ]);
}

/** Resolves to how many were kept: one that was on its way may be a case whose number the person has never seen. */
export async function deleteAllRequests(): Promise<number> {
  let kept = 0;
  await deleteLetters(() => true);
  for (const request of await ports.requests.all()) {
    if (request.status === 'queued' && (await queue.cancel(request.localId))?.status !== 'draft') kept++;
    else await deleteRequest(request);
  }
  await forgetGuidance();
  return kept;
}
