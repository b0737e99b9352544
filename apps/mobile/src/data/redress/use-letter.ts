import { situationOfDraft } from '@consumer-safety/core/guidance/draft-situation';
import { LETTER_KINDS, type Letter, newLetter } from '@consumer-safety/core/letters/letter';
import {
  fieldsFromDraft,
  fieldsFromSituation,
  likelyKind,
  withBlanksFilled,
} from '@consumer-safety/core/letters/prefill';
import { newId } from '../../platform/random.ts';
import { currentSituation } from '../guidance/situation.ts';
import { type Autosaved, changedIn, useAutosave } from '../storage/use-autosave.ts';
import { today } from '../today.ts';
import { letters } from './letters.ts';
import { requestStore } from './request-store.ts';

/** The stored letter that the address names, or a new one, which is stored only once it is typed in or used. */
export async function openLetter(address: { id?: string; kind?: string; request?: string }): Promise<Letter> {
  const kind = LETTER_KINDS.find((each) => each === address.kind);
  const request = address.request ? await requestStore.get(address.request) : undefined;
  const all = await letters.read();
  const stored =
    all.find(({ id }) => id === address.id) ?? (request && all.find(({ requestId }) => requestId === request.localId));
  const situation = request ? situationOfDraft(request.draft, request.bodyId, today()) : await currentSituation.read();
  const fields = request ? fieldsFromDraft(request.draft, situation) : fieldsFromSituation(situation);
  if (!stored)
    return { ...newLetter(newId(), kind ?? likelyKind(situation), fields, Date.now()), requestId: request?.localId };

  const opened = { ...stored, kind: kind ?? stored.kind };
  // An address with an id is a reload, which must not bring back what the person has cleared.
  if (!request || address.id) return opened;
  const filled = { ...opened, fields: withBlanksFilled(stored.fields, fields) };
  await letters.update((now) => now.map((each) => (each.id === filled.id ? filled : each)));
  return filled;
}

export function useLetter(letter: Letter): Autosaved<Letter> {
  return useAutosave(letter, async (now, written) => {
    await letters.update((all) => {
      const stored = all.find(({ id }) => id === letter.id) ?? written;
      const merged = {
        ...stored,
        kind: now.kind,
        fields: { ...stored.fields, ...changedIn(now.fields, written.fields) },
        edits: { ...stored.edits, ...changedIn(now.edits, written.edits) },
        updatedAt: Date.now(),
      };
      return [merged, ...all.filter(({ id }) => id !== letter.id)];
    });
    return true;
  });
}
