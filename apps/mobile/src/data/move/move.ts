import { LetterSchema } from '@consumer-safety/core/letters/letter';
import { proofName, tokenName } from '@consumer-safety/core/redress/ports';
import { filesOf, type StoredRequest, StoredRequestSchema } from '@consumer-safety/core/redress/stored-request';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import * as v from 'valibot';
import { keptFiles } from '../../platform/kept-files';
import { secrets } from '../../platform/secrets';
import { addBookmarks, BookmarkSchema, bookmarks } from '../bookmarks.ts';
import { goBackTo, ProgressSchema, readProgress } from '../check/recall-index.ts';
import { ProductSchema, products } from '../products/products.ts';
import { letters } from '../redress/letters.ts';
import { requestStore } from '../redress/request-store.ts';
import { seal, unseal } from './sealed-file.ts';

/** One line of JSON, and then the bytes of each of `files` in turn. */
const ContentsSchema = v.object({
  products: v.array(ProductSchema),
  comparedTo: v.optional(ProgressSchema),
  bookmarks: v.array(BookmarkSchema),
  requests: v.array(
    v.object({ request: StoredRequestSchema, token: v.optional(v.string()), proof: v.optional(v.string()) }),
  ),
  letters: v.optional(v.array(LetterSchema), []),
  files: v.array(v.object({ name: v.pipe(v.string(), v.regex(/^[\w-]+\.\w+$/)), size: v.number() })),
});

type Contents = v.InferOutput<typeof ContentsSchema>;

const NEWLINE = 0x0a;

/** The other phone may send it at any time, so a cancel on either must ask the intake. */
function shared(request: StoredRequest): StoredRequest {
  const { sending } = request;
  return sending ? { ...request, sending: { ...sending, unanswered: sending.unanswered + 1 } } : request;
}

/** A queued request keeps its client id and proof, so that both phones sending it still make one case. */
export async function exportEverything(passphrase: string): Promise<Uint8Array<ArrayBuffer>> {
  for (const { localId, status } of await requestStore.all()) {
    if (status === 'queued') await requestStore.update(localId, (request) => request && shared(request));
  }
  // Read before the products, so that it never claims more than their matches show.
  const comparedTo = await readProgress();
  const [owned, saved, stored] = await Promise.all([products.read(), bookmarks.read(), requestStore.all()]);
  const requests = await Promise.all(
    stored.map(async (request) => ({
      request,
      token: await secrets.get(tokenName(request)),
      proof: await secrets.get(proofName(request)),
    })),
  );
  const files: { name: string; bytes: Uint8Array }[] = [];
  for (const { file: name } of [...owned.flatMap(({ receipt }) => receipt ?? []), ...stored.flatMap(filesOf)]) {
    if ((await keptFiles.size(name)) !== undefined) files.push({ name, bytes: await keptFiles.read(name) });
  }
  const contents: Contents = {
    products: owned,
    comparedTo,
    bookmarks: saved,
    requests,
    letters: await letters.read(),
    files: files.map(({ name, bytes }) => ({ name, size: bytes.length })),
  };
  return seal(
    concatBytes(utf8ToBytes(`${JSON.stringify(contents)}\n`), ...files.map(({ bytes }) => bytes)),
    passphrase,
  );
}

/** Adds what this phone lacks and replaces nothing, so it can be repeated. Throws `UnopenableFile`. */
export async function importEverything(
  file: Uint8Array,
  passphrase: string,
): Promise<Record<'products' | 'bookmarks' | 'requests', number>> {
  const bytes = await unseal(file, passphrase);
  let at = bytes.indexOf(NEWLINE) + 1;
  const contents = v.parse(ContentsSchema, JSON.parse(new TextDecoder().decode(bytes.subarray(0, at))));
  for (const { name, size } of contents.files) {
    await keptFiles.write(name, bytes.slice(at, at + size));
    at += size;
  }
  for (const { request, token, proof } of contents.requests) {
    if (await requestStore.get(request.localId)) continue;
    if (token) await secrets.set(tokenName(request), token);
    if (proof) await secrets.set(proofName(request), proof);
    await requestStore.update(request.localId, () => request);
  }
  await letters.update((all) => [
    ...all,
    ...contents.letters.filter(({ id }) => !all.some((known) => known.id === id)),
  ]);
  await addBookmarks(contents.bookmarks);
  await products.update((all) => [
    ...all,
    ...contents.products.filter(({ id }) => !all.some((known) => known.id === id)),
  ]);
  // The index lacks most overseas recalls, so those published between the two phones must come as changes.
  if (contents.comparedTo && contents.products.length > 0) await goBackTo(contents.comparedTo);
  return {
    products: contents.products.length,
    bookmarks: contents.bookmarks.length,
    requests: contents.requests.length,
  };
}
